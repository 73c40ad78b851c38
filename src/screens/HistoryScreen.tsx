import type { ReactElement } from 'react';
import { EmptyHistory } from '../components/history/EmptyHistory';
import { HistoryGate } from '../components/history/HistoryGate';
import { HistoryList } from '../components/history/HistoryList';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { useAppStore } from '../hooks/useAppStore';
import { listHistoryScans } from '../stores/createHistoryStore';

export function HistoryScreen(): ReactElement {
  const { isLoaded, hasLoadFailed, scans, loadScans } = useAppStore('snapshots', (state) => state);

  function renderContent(): ReactElement {
    if (!isLoaded) return <ListSkeleton />;
    if (hasLoadFailed) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="History could not be opened"
          message="This phone’s storage could not be read. No scan has been deleted."
        >
          <Button label="Try again" onPress={() => void loadScans()} />
        </EmptyState>
      );
    }
    const historyScans = listHistoryScans(scans);
    return historyScans.length > 0 ? <HistoryList scans={historyScans} /> : <EmptyHistory />;
  }

  return <HistoryGate>{renderContent()}</HistoryGate>;
}
