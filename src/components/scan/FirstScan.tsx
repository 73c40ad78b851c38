import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { describeScanProblem } from './describeScanProblem';
import { DiscoveredBorderRouters } from './DiscoveredBorderRouters';
import { MeshIllustration } from './MeshIllustration';
import { ScanButton } from './ScanButton';

/** What a tab shows until a scan succeeds: the introduction, the progress, or what went wrong. */
export function FirstScan({ introduction }: { introduction: string }): ReactElement {
  const { phone } = useServices();
  const isScanning = useAppStore('scan', (state) => state.isScanning);
  const problem = useAppStore('scan', (state) => state.problem);

  if (problem) {
    return (
      <EmptyState {...describeScanProblem(problem)} tone="warning">
        {problem.reason === 'permissionDenied' && (
          <Button label="Open Settings" variant="tonal" onPress={phone.openSystemSettings} />
        )}
        <ScanButton />
        {'discovery' in problem && <DiscoveredBorderRouters discovery={problem.discovery} />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<MeshIllustration isAnimated={isScanning} />}
      title={isScanning ? 'Scanning your home' : 'No scan yet'}
      message={
        isScanning
          ? 'Each accessory is asked who it can hear. Battery accessories can take a few seconds to wake.'
          : introduction
      }
    >
      <ScanButton />
    </EmptyState>
  );
}
