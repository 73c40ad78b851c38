import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import type { Change } from '../../mesh/comparison/Change';
import { MIN_BATTERY_DROP_POINTS } from '../../mesh/comparison/compareDevice';
import { compareSnapshots } from '../../mesh/comparison/compareSnapshots';
import type { ScanAnalysis } from '../../mesh/diagnosis/analyzeSnapshot';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { groupChanges } from './changeAppearances';
import { ChangeRow } from './ChangeRow';
import { ComparedScans } from './ComparedScans';

interface ChangeListProps {
  older: ScanAnalysis;
  newer: ScanAnalysis;
}

function NothingChanged(): ReactElement {
  return (
    <View style={styles.emptyState}>
      <EmptyState
        icon="equal"
        title="Nothing changed"
        message={`No change was found in devices, roles, parents, link quality or faults, and no battery dropped by ${MIN_BATTERY_DROP_POINTS} points or more.`}
      />
    </View>
  );
}

export function ChangeList({ older, newer }: ChangeListProps): ReactElement {
  const openOlderDevice = useOpenDevice(older.snapshot.scan.id);
  const openNewerDevice = useOpenDevice(newer.snapshot.scan.id);
  const groups = useMemo(
    () => groupChanges(compareSnapshots(older.snapshot, newer.snapshot).changes),
    [older, newer],
  );
  /** A removed device is only in the older scan. */
  const getAnalysis = (deviceKey: string): ScanAnalysis =>
    newer.graph.findDevice(deviceKey) ? newer : older;

  function renderChange(change: Change): ReactElement {
    const { deviceKey } = change;
    const openDevice = getAnalysis(deviceKey) === newer ? openNewerDevice : openOlderDevice;
    return (
      <ChangeRow
        change={change}
        getDevice={(key) => getAnalysis(key).graph.getDevice(key)}
        onPress={() => openDevice(deviceKey)}
      />
    );
  }

  return (
    <GroupedList
      groups={groups}
      getItemKey={(change) => JSON.stringify(change)}
      renderItem={renderChange}
      header={<ComparedScans older={older.snapshot.scan} newer={newer.snapshot.scan} />}
      footer={groups.length === 0 ? <NothingChanged /> : null}
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { marginTop: 72 },
});
