import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MeshOverview } from '../components/graph/MeshOverview';
import { HistoryGate } from '../components/history/HistoryGate';
import { SavedScanActions } from '../components/history/SavedScanActions';
import { UnreadableScan } from '../components/history/UnreadableScan';
import { EmptyState } from '../components/ui/EmptyState';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { formatDateTime } from '../format/formatDate';
import { useScanAnalysis } from '../hooks/useScanAnalysis';
import type { RootScreenProps } from '../navigation/routes';

export function SavedScanScreen({ navigation, route }: RootScreenProps<'SavedScan'>): ReactElement {
  const { scanId, highlightKey } = route.params;
  const paddingBottom = useSafeAreaInsets().bottom;
  const { status, analysis } = useScanAnalysis(scanId);
  const startedAt = analysis?.snapshot.scan.startedAt;

  useLayoutEffect(() => {
    if (startedAt === undefined) return;
    navigation.setOptions({
      title: formatDateTime(startedAt),
      headerRight: () => <SavedScanActions scanId={scanId} />,
    });
  }, [navigation, scanId, startedAt]);

  function renderContent(): ReactElement {
    if (status === 'loading') return <ListSkeleton />;
    if (!analysis) return <UnreadableScan scanId={scanId} />;
    if (analysis.snapshot.scan.deviceCount === 0) {
      return (
        <EmptyState
          icon="home-search-outline"
          title="No accessories in this scan"
          message="The home had no accessories when it was scanned."
        />
      );
    }
    return (
      <View style={[styles.screen, { paddingBottom }]}>
        <MeshOverview
          analysis={analysis}
          scanId={scanId}
          highlightKey={highlightKey}
          onClearHighlight={() => navigation.setParams({ highlightKey: undefined })}
        />
      </View>
    );
  }

  return <HistoryGate>{renderContent()}</HistoryGate>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
