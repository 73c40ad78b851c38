import type { ReactElement } from 'react';
import { formatTimePhrase } from '../../format/formatDate';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function UnreadableScan({ scanId }: { scanId: string }): ReactElement {
  const navigation = useRootNavigation();
  const scan = useAppStore('snapshots', ({ scans }) => scans.find(({ id }) => id === scanId));
  const deleteFromHistory = useAppStore('history', (state) => state.deleteFromHistory);
  const subject = scan ? `The scan made ${formatTimePhrase(scan.startedAt)}` : 'It';
  const returnToHistory = (): void => navigation.popTo('History');
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="error"
      title="This scan could not be opened"
      message={`${subject} may be damaged. Your other scans are not affected.`}
    >
      <Button label="Back to History" onPress={returnToHistory} />
      <Button
        label="Delete this scan"
        variant="destructive"
        onPress={() => {
          returnToHistory();
          void deleteFromHistory(scanId);
        }}
      />
    </EmptyState>
  );
}
