import type { ReactElement } from 'react';
import { ChangeList } from '../components/compare/ChangeList';
import { HistoryGate } from '../components/history/HistoryGate';
import { UnreadableScan } from '../components/history/UnreadableScan';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { useScanAnalysis } from '../hooks/useScanAnalysis';
import type { RootScreenProps } from '../navigation/routes';

export function CompareScreen({ route }: RootScreenProps<'Compare'>): ReactElement {
  const { olderScanId, newerScanId } = route.params;
  const older = useScanAnalysis(olderScanId);
  const newer = useScanAnalysis(newerScanId);

  function renderContent(): ReactElement {
    if (older.status === 'unavailable') return <UnreadableScan scanId={olderScanId} />;
    if (newer.status === 'unavailable') return <UnreadableScan scanId={newerScanId} />;
    if (!older.analysis || !newer.analysis) return <ListSkeleton />;
    return <ChangeList older={older.analysis} newer={newer.analysis} />;
  }

  return <HistoryGate>{renderContent()}</HistoryGate>;
}
