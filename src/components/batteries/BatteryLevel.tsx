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
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
      </View>
      <AppText variant="bodyStrong" tone={isLow ? 'error' : undefined} style={styles.percent}>
        {formatPercent(percent)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  track: { width: 56, borderRadius: 4, overflow: 'hidden' },
  fill: { height: 8, borderRadius: 4 },
  percent: { minWidth: 44, textAlign: 'right' },
});
