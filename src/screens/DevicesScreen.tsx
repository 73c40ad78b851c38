import type { ReactElement } from 'react';
import { DeviceList } from '../components/devices/DeviceList';
import { HomeTab } from '../components/home/HomeTab';
import { formatAccessoryCount } from '../format/formatCount';

export function DevicesScreen(): ReactElement {
  return (
    <HomeTab
      title="Devices"
      getSubtitle={({ snapshot }) => formatAccessoryCount(snapshot.scan.deviceCount)}
      introduction="Scan to list every accessory with its room, its role in the mesh and its signal."
    >
      {(analysis) => <DeviceList analysis={analysis} />}
    </HomeTab>
  );
}
