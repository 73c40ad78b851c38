import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN_STYLE, SCREEN_MARGIN } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTheme } from '../../hooks/useTheme';
import type { Scan } from '../../mesh/model';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface CompareBarProps {
  scanCount: number;
  /** Newest first. */
  selectedScans: Scan[];
}

function formatInstruction({ scanCount, selectedScans }: CompareBarProps): string {
  if (scanCount === 1) return 'Scan again to compare';
  if (selectedScans.length === 0) return 'Select two scans';
  return selectedScans.length === 1 ? 'Select one more' : '2 scans selected';
}

export function CompareBar(props: CompareBarProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [newer, older] = props.selectedScans;
  const barColors = { backgroundColor: colors.surface, borderColor: colors.divider };

  function openComparison(): void {
    if (!older || !newer) return;
    navigation.navigate('Compare', { olderScanId: older.id, newerScanId: newer.id });
  }

  return (
    <View role="toolbar" style={[styles.bar, barColors, { paddingBottom }]}>
      <View style={styles.column}>
        <AppText
          aria-live="polite"
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.instruction}
        >
          {formatInstruction(props)}
        </AppText>
        <Button label="Compare" isDisabled={!older} onPress={openComparison} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  column: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  instruction: { flex: 1 },
});
