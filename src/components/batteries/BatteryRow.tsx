import type { ReactElement } from 'react';
import { getDeviceIcon } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { formatLastKnown } from '../../format/formatLastKnown';
import { formatPercent } from '../../format/formatMeasurement';
import { formatMissingValue } from '../../format/formatMissingValue';
import { joinDetails } from '../../format/joinText';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import { getDisplayName, isLowBattery } from '../../mesh/devices';
import type { DeviceSnapshot } from '../../mesh/model';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { BatteryLevel } from './BatteryLevel';

function getIconTone({ reachable, batteryPercent }: DeviceSnapshot): Tone {
  if (!reachable) return 'neutral';
  return isLowBattery(batteryPercent) ? 'error' : 'primary';
}

function formatLastKnownLevel({ lastKnownState }: DeviceSnapshot): string | null {
  if (!lastKnownState || lastKnownState.batteryPercent === null) return null;
  return formatLastKnown(formatPercent(lastKnownState.batteryPercent), lastKnownState);
}

export function BatteryRow({ device }: { device: DeviceSnapshot }): ReactElement {
  const openDevice = useOpenDevice();
  return (
    <ListRow
      icon={getDeviceIcon(device)}
      iconTone={getIconTone(device)}
      title={getDisplayName(device)}
      subtitle={joinDetails([device.room, device.batteryDescription])}
      note={formatLastKnownLevel(device)}
      trailing={
        device.batteryPercent === null ? (
          <AppText variant="secondary">{formatMissingValue(device)}</AppText>
        ) : (
          <BatteryLevel percent={device.batteryPercent} />
        )
      }
      onPress={() => openDevice(device.deviceKey)}
    />
  );
}
