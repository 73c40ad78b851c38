import { usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN_STYLE, SCREEN_MARGIN } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

/** A full-size payload has about 7,000 lines, too many for one native text view. */
const LINES_PER_ROW = 20;

function listRows(json: string): string[] {
  const lines = JSON.stringify(JSON.parse(json), null, 2).split('\n');
  return chunk(lines, LINES_PER_ROW).map((rowLines) => rowLines.join('\n'));
}

interface PayloadPreviewProps {
  json: string;
  onClose: () => void;
}

/** Replaces the screen's content and leaves Analyze in reach. Going back closes it. */
export function PayloadPreview({ json, onClose }: PayloadPreviewProps): ReactElement {
  const { colors } = useTheme();
  const rows = useMemo(() => listRows(json), [json]);
  usePreventRemove(true, onClose);

  return (
    <View style={styles.fill}>
      <View
        role="toolbar"
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        <View style={[styles.column, styles.heading]}>
          <View style={styles.fill}>
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              Payload
            </AppText>
            <AppText variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              All that Analyze sends about your home
            </AppText>
          </View>
          <IconButton icon="close" label="Close preview" onPress={onClose} />
        </View>
      </View>
      <FlashList
        data={rows}
        renderItem={({ item }) => (
          <AppText selectable variant="mono" style={styles.column}>
            {item}
          </AppText>
        )}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { borderBottomWidth: 1 },
  column: { ...CONTENT_COLUMN_STYLE, paddingHorizontal: SCREEN_MARGIN },
  heading: { flexDirection: 'row', alignItems: 'center', paddingRight: 6, paddingVertical: 10 },
  list: { paddingVertical: 12 },
});
