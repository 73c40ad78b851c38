import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { AppDialog } from '../ui/AppDialog';
import { describeScanProblem } from './describeScanProblem';

/** Reports a blocked or failed scan while an earlier one stays on screen. */
export function ScanProblemDialog(): ReactElement | null {
  const { phone } = useServices();
  const hasScan = useAppStore('snapshots', (state) => state.latest !== null);
  const problem = useAppStore('scan', (state) => state.problem);
  const dismissProblem = useAppStore('scan', (state) => state.dismissProblem);
  // Before the first scan, every mounted tab shows the problem, and it is announced once from here.
  useAnnouncement(problem && !hasScan ? describeScanProblem(problem).title : null);
  if (!problem || !hasScan) return null;

  const { title, message } = describeScanProblem(problem);
  const openSettings = (): void => {
    dismissProblem();
    phone.openSystemSettings();
  };
  const actions =
    problem.reason === 'permissionDenied'
      ? [
          { label: 'Not now', onPress: dismissProblem },
          { label: 'Open Settings', onPress: openSettings },
        ]
      : [{ label: 'OK', onPress: dismissProblem }];
  return <AppDialog title={title} message={message} actions={actions} onDismiss={dismissProblem} />;
}
