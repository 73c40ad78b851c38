import type { ReactElement } from 'react';
import { DeviceDetail } from '../components/deviceDetail/DeviceDetail';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { useGoBack } from '../hooks/useGoBack';
import { useScanAnalysis } from '../hooks/useScanAnalysis';
import type { RootScreenProps } from '../navigation/routes';

export function DeviceScreen({ route }: RootScreenProps<'Device'>): ReactElement {
  const { deviceKey, scanId } = route.params;
  const goBack = useGoBack();
  const { status, analysis } = useScanAnalysis(scanId);
  if (status === 'loading') return <ListSkeleton />;

  const device = analysis?.graph.findDevice(deviceKey);
  if (analysis && device)
    return <DeviceDetail device={device} analysis={analysis} scanId={scanId} />;
  return (
    <EmptyState
      icon="help-network-outline"
      tone="neutral"
      title={analysis ? 'No longer in this scan' : 'This scan could not be opened'}
      message={
        analysis
          ? 'The scan did not find this device. It may have left your home or the mesh.'
          : 'It may have been deleted.'
      }
    >
      <Button label="Go back" variant="tonal" onPress={goBack} />
    </EmptyState>
  );
}
