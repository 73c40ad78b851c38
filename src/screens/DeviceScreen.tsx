import type { ReactElement } from 'react';
import { DeviceActions } from '../components/actions/DeviceActions';
import { DetailHeading } from '../components/ui/DetailHeading';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { getDeviceIcon } from '../constants/icons';
import { useScanAnalysis } from '../hooks/useScanAnalysis';
import { getDisplayName } from '../mesh/devices';
import type { RootScreenProps } from '../navigation/routes';

export function DeviceScreen({ route }: RootScreenProps<'Device'>): ReactElement {
  const { deviceKey, scanId } = route.params;
  const device = useScanAnalysis(scanId).analysis?.graph.findDevice(deviceKey);
  if (!device) return <ListSkeleton />;
  return (
    <DetailHeading
      icon={getDeviceIcon(device)}
      title={getDisplayName(device)}
      footer={
        <DeviceActions
          device={device}
          isReadOnly={scanId !== undefined}
          onPressNickname={() => undefined}
        />
      }
    />
  );
}
