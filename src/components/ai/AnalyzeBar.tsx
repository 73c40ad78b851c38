import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN_STYLE, SCREEN_MARGIN } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { type LlmProvider, PROVIDER_NAMES } from '../../services/llm/llmProviders';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

const BAR_PADDING = 12;

interface AnalyzeBarProps {
  provider: LlmProvider;
  detail: string;
  isAnalyzing: boolean;
  isDisabled: boolean;
  onAnalyze: () => void;
  onCancel: () => void;
}

/** Cancel appears opposite Analyze, so that a double tap cannot abort a paid request. */
export function AnalyzeBar(props: AnalyzeBarProps): ReactElement {
  const { provider, detail, isAnalyzing, isDisabled, onAnalyze, onCancel } = props;
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, BAR_PADDING);
  return (
    <View
      role="toolbar"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <View style={[styles.row, { paddingBottom }]}>
        {isAnalyzing ? (
          <Button variant="tonal" label="Cancel" onPress={onCancel} style={styles.button} />
        ) : (
          <View accessible style={styles.text}>
            <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              Sends to {PROVIDER_NAMES[provider]}
            </AppText>
            <AppText variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {detail}
            </AppText>
          </View>
        )}
        <Button
          label="Analyze"
          isDisabled={isDisabled || isAnalyzing}
          onPress={onAnalyze}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  row: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: BAR_PADDING,
  },
  text: { flex: 1 },
  button: { minWidth: 128, paddingHorizontal: 16 },
});
