import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../format/formatMeasurement';
import { useTheme } from '../../hooks/useTheme';
import { isLowBattery } from '../../mesh/devices';
import { AppText } from '../ui/AppText';

export function BatteryLevel({ percent }: { percent: number }): ReactElement {
  const { colors, tones } = useTheme();
  const isLow = isLowBattery(percent);
  const backgroundColor = tones[isLow ? 'error' : 'success'].stroke;
  return (
    <View style={styles.level}>
      <AppText variant="bodyStrong" tone={isLow ? 'error' : undefined}>
        {formatPercent(percent)}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  level: { alignItems: 'flex-end', gap: 5 },
  track: { width: 60, marginBottom: 5, borderRadius: 4, overflow: 'hidden' },
  fill: { height: 8 },
});
