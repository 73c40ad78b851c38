import type { ReactElement } from 'react';
import { MeshOverview } from '../components/graph/MeshOverview';
import { HomeTab } from '../components/home/HomeTab';
import { formatAccessoryCount } from '../format/formatCount';
import { useAppStore } from '../hooks/useAppStore';
import { useScanAnalysis } from '../hooks/useScanAnalysis';
import type { Scan } from '../mesh/model';
import type { HomeScreenProps } from '../navigation/routes';

function formatScanStatus({ status, deviceCount, unansweredCount }: Scan): string {
  if (status === 'complete') return `Scan complete · ${formatAccessoryCount(deviceCount)}`;
  if (unansweredCount === 0) return 'Partial scan · some values missing';
  return `Partial scan · ${unansweredCount} did not answer`;
}

export function GraphScreen({ navigation, route }: HomeScreenProps<'Graph'>): ReactElement {
  const isScanning = useAppStore('scan', (state) => state.isScanning);
  const highlightedDevice = useScanAnalysis().analysis?.graph.findDevice(
    route.params?.highlightKey,
  );
  const highlightKey = isScanning ? undefined : highlightedDevice?.deviceKey;
  return (
    <HomeTab
      getSubtitle={({ snapshot }) => formatScanStatus(snapshot.scan)}
      introduction="See how your Thread accessories reach each other, and why one stops responding. The scan stays on this phone."
      isScanButtonHidden={highlightKey !== undefined}
    >
      {(analysis) => (
        <MeshOverview
          analysis={analysis}
          isDimmed={isScanning}
          highlightKey={highlightKey}
          onClearHighlight={() => navigation.setParams({ highlightKey: undefined })}
        />
      )}
    </HomeTab>
  );
}
