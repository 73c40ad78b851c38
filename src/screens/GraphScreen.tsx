import { type ReactElement, useEffect } from 'react';
import { MeshOverview } from '../components/graph/MeshOverview';
import { HomeTab } from '../components/home/HomeTab';
import { formatAccessoryCount } from '../format/formatCount';
import { useAppStore } from '../hooks/useAppStore';
import type { Scan } from '../mesh/model';
import type { HomeScreenProps } from '../navigation/routes';

function formatScanStatus({ status, deviceCount, unansweredCount }: Scan): string {
  if (status === 'complete') return `Scan complete · ${formatAccessoryCount(deviceCount)}`;
  if (unansweredCount === 0) return 'Partial scan · some values missing';
  return `Partial scan · ${unansweredCount} did not answer`;
}

export function GraphScreen({ navigation, route }: HomeScreenProps<'Graph'>): ReactElement {
  const isScanning = useAppStore('scan', (state) => state.isScanning);
  const scanId = useAppStore('snapshots', (state) => state.latest?.scan.id);
  const highlightKey = isScanning ? undefined : route.params?.highlightKey;

  // A new scan may have no graph, and so no path bar through which to get the Scan button back.
  useEffect(() => navigation.setParams({ highlightKey: undefined }), [navigation, scanId]);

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
