import type { ReactElement } from 'react';
import { DiscoveryErrorCallout } from '../components/scan/DiscoveryErrorCallout';
import { NetworkDetails } from '../components/summary/NetworkDetails';
import { Sheet } from '../components/ui/Sheet';
import { useScanAnalysis } from '../hooks/useScanAnalysis';
import type { RootScreenProps } from '../navigation/routes';

export function NetworksScreen({ navigation, route }: RootScreenProps<'Networks'>): ReactElement {
  const { scanId } = route.params;
  const { analysis } = useScanAnalysis(scanId);
  const discoveryError = analysis?.snapshot.scan.discoveryError;
  return (
    <Sheet title="Thread networks">
      {discoveryError && <DiscoveryErrorCallout discoveryError={discoveryError} />}
      {analysis?.networkNotices.map((notice, index) => (
        <NetworkDetails
          key={index}
          notice={notice}
          onOpenDevice={(deviceKey) => navigation.replace('Device', { deviceKey, scanId })}
        />
      ))}
    </Sheet>
  );
}
