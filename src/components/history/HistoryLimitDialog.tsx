import type { ReactElement } from 'react';
import { formatTimePhrase } from '../../format/formatDate';
import { useAppStore } from '../../hooks/useAppStore';
import { listHistoryScans, MAX_HISTORY_SCAN_COUNT } from '../../stores/createHistoryStore';
import { AppDialog } from '../ui/AppDialog';

export function HistoryLimitDialog(): ReactElement | null {
  const history = useAppStore('history', (state) => state);
  const oldestScan = useAppStore('snapshots', ({ scans }) => listHistoryScans(scans).at(-1));
  const { isLimitPromptVisible, replaceOldestScan, dismissLimitPrompt } = history;
  if (!isLimitPromptVisible || !oldestScan) return null;
  return (
    <AppDialog
      title="History is full"
      message={`History holds ${MAX_HISTORY_SCAN_COUNT} scans. To add this one, delete the oldest, made ${formatTimePhrase(oldestScan.startedAt)}. Otherwise your next scan replaces this one.`}
      actions={[
        { label: 'Keep oldest', onPress: dismissLimitPrompt },
        { label: 'Delete oldest', variant: 'destructive', onPress: () => void replaceOldestScan() },
      ]}
      onDismiss={dismissLimitPrompt}
    />
  );
}
