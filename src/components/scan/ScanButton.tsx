import { type ReactElement, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { formatAccessoryCount } from '../../format/formatCount';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import type { ScanProgress } from '../../services/scan/runScan';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Touchable } from '../ui/Touchable';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Scan and Stop replace each other, so each receives the second tap of a double tap on the other. */
function isDoubleTap(previousTapTimeMs: number): boolean {
  return performance.now() - previousTapTimeMs <= DOUBLE_TAP_INTERVAL_MS;
}

function formatProgress(progress: ScanProgress | null): string {
  if (!progress) return 'Opening your home…';
  return `${progress.readCount} of ${formatAccessoryCount(progress.totalCount)} read`;
}

/** Starts a scan. While one runs, it widens to carry the progress and Stop. */
export function ScanButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const { isScanning, progress, startScan, stopScan } = useAppStore('scan', (state) => state);
  const startTimeMs = useRef(-Infinity);
  const stopTimeMs = useRef(-Infinity);

  function handleScanPress(): void {
    if (isDoubleTap(stopTimeMs.current)) return;
    startTimeMs.current = performance.now();
    void startScan();
  }

  function handleStopPress(): void {
    if (isDoubleTap(startTimeMs.current)) return;
    stopTimeMs.current = performance.now();
    stopScan();
  }

  if (!isScanning) {
    return <Button label="Scan" icon="radar" onPress={handleScanPress} style={style} />;
  }

  const label = formatProgress(progress);
  const percent = progress ? (100 * progress.readCount) / Math.max(progress.totalCount, 1) : 0;
  const barColor = { backgroundColor: colors.onPrimary };
  const textProps = { color: 'onPrimary', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;
  return (
    <View role="toolbar" style={[styles.pill, { backgroundColor: colors.primary }, style]}>
      <View accessible role="progressbar" aria-label={label} style={styles.progress}>
        <AppText {...textProps} variant="bodyStrong">
          {label}
        </AppText>
        <View>
          <View style={[styles.bar, styles.track, barColor]} />
          <View style={[styles.bar, barColor, { width: `${percent}%` }]} />
        </View>
      </View>
      <Touchable onPress={handleStopPress} style={styles.stop}>
        <AppText {...textProps} variant="bodyStrong">
          Stop
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', width: '100%', maxWidth: 420, minHeight: 52, borderRadius: 26 },
  progress: { flex: 1, justifyContent: 'center', gap: 5, paddingLeft: 24, paddingVertical: 8 },
  bar: { height: 4, borderRadius: 2 },
  track: { position: 'absolute', width: '100%', opacity: 0.25 },
  stop: { justifyContent: 'center', paddingLeft: 16, paddingRight: 22 },
});
