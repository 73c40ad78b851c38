import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { isChild, isRouter } from '../../mesh/devices';
import type { Snapshot } from '../../mesh/model';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface SummaryStatsProps {
  snapshot: Snapshot;
  /** The Faults tab lists the weak points of the latest scan only. */
  isLatest: boolean;
}

export function SummaryStats({ snapshot, isLatest }: SummaryStatsProps): ReactElement {
  const { scan, devices, weakPoints } = snapshot;
  const navigation = useRootNavigation();
  const openLegend = (): void => navigation.navigate('Legend');
  const borderRouterCount = devices.filter(({ isBorderRouter }) => isBorderRouter).length;
  const stats = [
    { label: 'Routers', count: devices.filter(isRouter).length },
    { label: 'Children', count: devices.filter(isChild).length },
    { label: 'Border routers', count: scan.discoveryError ? null : borderRouterCount },
    {
      label: 'Weak points',
      count: weakPoints.length,
      tone: weakPoints.some(({ isRedundant }) => !isRedundant) ? ('error' as const) : undefined,
      onPress: isLatest ? () => navigation.navigate('Home', { screen: 'Faults' }) : undefined,
    },
  ];
  return (
    <View style={styles.row}>
      {stats.map(({ label, count, tone, onPress = openLegend }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${count ?? 'unknown'}`}
          onPress={onPress}
          style={styles.tile}
        >
          <AppText variant="title" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {count ?? '?'}
          </AppText>
          <AppText
            variant="secondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 6 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    minWidth: '21%',
    paddingHorizontal: 2,
    paddingVertical: 9,
  },
  label: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
});
