import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeChange, type DeviceLookup } from '../../format/describeChange';
import { useTheme } from '../../hooks/useTheme';
import type { Change } from '../../mesh/comparison/Change';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SignalBars } from '../ui/SignalBars';
import { StatusPill } from '../ui/StatusPill';
import { getChangeAppearance } from './changeAppearances';

interface ChangeRowProps {
  change: Change;
  getDevice: DeviceLookup;
  onPress: () => void;
}

export function ChangeRow({ change, getDevice, onPress }: ChangeRowProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = getChangeAppearance(change);

  function renderIndicator(): ReactElement | null {
    switch (change.kind) {
      case 'linkQualityChanged':
        return (
          <View aria-hidden style={styles.signals}>
            <SignalBars quality={change.olderQuality} />
            <Icon name="arrow-right" color={colors.secondaryText} size={14} />
            <SignalBars quality={change.newerQuality} />
          </View>
        );
      case 'batteryDropped':
        return <StatusPill label={`−${change.olderPercent - change.newerPercent}`} tone={tone} />;
      case 'faultAdded':
      case 'weakPointAdded':
        return <StatusPill label="New" tone={tone} />;
      case 'faultCleared':
      case 'weakPointCleared':
        return <StatusPill label="Cleared" tone={tone} />;
      default:
        return null;
    }
  }

  return (
    <ListRow
      {...describeChange(change, getDevice)}
      icon={icon}
      iconTone={change.kind === 'leaderChanged' ? 'leader' : tone}
      trailing={renderIndicator()}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  signals: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
