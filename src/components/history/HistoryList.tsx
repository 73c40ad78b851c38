import { groupBy, xor } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Scan } from '../../mesh/model';
import { MAX_HISTORY_SCAN_COUNT } from '../../stores/createHistoryStore';
import { Footnote } from '../ui/Footnote';
import { GroupedList, type ListGroup } from '../ui/GroupedList';
import { CompareBar } from './CompareBar';
import { HistoryNotice } from './HistoryNotice';
import { HistoryRow } from './HistoryRow';
import { SwipeToDelete } from './SwipeToDelete';

const MAX_SELECTION_COUNT = 2;

function groupByMonth(scans: Scan[]): ListGroup<Scan>[] {
  const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });
  const scansByMonth = groupBy(scans, ({ startedAt }) => monthFormat.format(new Date(startedAt)));
  return Object.entries(scansByMonth).map(([title, items]) => ({ key: title, title, items }));
}

/** `scans` is newest first. */
export function HistoryList({ scans }: { scans: Scan[] }): ReactElement {
  const navigation = useRootNavigation();
  const deleteFromHistory = useAppStore('history', (state) => state.deleteFromHistory);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const hasSeveralHomes = new Set(scans.map(({ homeId }) => homeId)).size > 1;

  /** A third selection replaces the first. A scan that has been deleted no longer counts. */
  function toggleSelection(scanId: string): void {
    const existingIds = selectedIds.filter((id) => scans.some((scan) => scan.id === id));
    setSelectedIds(xor(existingIds, [scanId]).slice(-MAX_SELECTION_COUNT));
  }

  function renderRow(scan: Scan): ReactElement {
    const openScan = (): void => {
      if (revealedId !== scan.id) navigation.navigate('SavedScan', { scanId: scan.id });
    };
    const deleteScan = (): void => {
      setRevealedId(null);
      void deleteFromHistory(scan.id);
    };
    const changeReveal = (isRevealed: boolean): void => {
      if (isRevealed) setRevealedId(scan.id);
      else setRevealedId((id) => (id === scan.id ? null : id));
    };
    return (
      // The key keeps a recycled cell from inheriting another scan's swipe offset.
      <SwipeToDelete
        key={scan.id}
        isRevealed={revealedId === scan.id}
        onRevealChange={changeReveal}
        onDelete={deleteScan}
      >
        <HistoryRow
          scan={scan}
          isHomeNameVisible={hasSeveralHomes}
          isSelected={selectedIds.includes(scan.id)}
          onToggleSelection={() => toggleSelection(scan.id)}
          onPress={openScan}
          onLongPress={() => changeReveal(true)}
          onDelete={deleteScan}
        />
      </SwipeToDelete>
    );
  }

  return (
    <View style={styles.screen}>
      <GroupedList
        groups={groupByMonth(scans)}
        getItemKey={({ id }) => id}
        renderItem={renderRow}
        header={<HistoryNotice scanCount={scans.length} />}
        footer={
          <Footnote>
            {`${scans.length} of ${MAX_HISTORY_SCAN_COUNT} saved. Swipe a scan left to delete it.`}
          </Footnote>
        }
      />
      <CompareBar
        scanCount={scans.length}
        selectedScans={scans.filter(({ id }) => selectedIds.includes(id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
