import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLinkQuality } from '../../format/describeLinkQuality';
import { useTheme } from '../../hooks/useTheme';

const BAR_HEIGHTS = [7, 11, 15];

/** One filled bar per step of link quality. Quality 0 still shows one, to differ from unknown. */
export function SignalBars({ quality }: { quality: number | null }): ReactElement {
  const { colors, tones } = useTheme();
  const { label, tone } = describeLinkQuality(quality);
  const filledCount = quality === null ? 0 : Math.max(quality, 1);
  return (
    <View role="img" aria-label={`${label} signal`} style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => {
        const backgroundColor = index < filledCount ? tones[tone].stroke : colors.divider;
        return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1.5 },
});
