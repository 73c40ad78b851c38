import { memo, type ReactElement, useMemo, useState } from 'react';
import { useStartScan } from '../../hooks/useStartScan';
import type { ScanAnalysis } from '../../mesh/diagnosis/analyzeSnapshot';
import { groupDevices } from '../../mesh/lists/groupDevices';
import { searchDevices } from '../../mesh/lists/searchDevices';
import type { DeviceCategory } from '../../mesh/model';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { ListToolbar } from '../ui/ListToolbar';
import { DeviceRow } from './DeviceRow';
import { SearchField } from './SearchField';

const GROUP_TITLES: Record<DeviceCategory, string> = {
  unknown: 'Never answered',
  threadDiag: 'Thread with diagnostics',
  threadHidden: 'Thread hiding diagnostics',
  matterWifi: 'Matter over Wi-Fi',
  homeOnly: 'Home system only',
  nonAccessory: 'Other mesh nodes',
};

export const DeviceList = memo(function DeviceList({
  analysis,
}: {
  analysis: ScanAnalysis;
}): ReactElement {
  const startScan = useStartScan();
  const [query, setQuery] = useState('');
  const allGroups = useMemo(() => groupDevices(analysis.snapshot.devices), [analysis]);
  const groups = allGroups.map(({ category, devices }) => ({
    key: category,
    title: GROUP_TITLES[category],
    items: searchDevices(devices, query),
  }));
  return (
    <>
      <ListToolbar>
        <SearchField query={query} onChange={setQuery} />
      </ListToolbar>
      {groups.some(({ items }) => items.length > 0) ? (
        <GroupedList
          groups={groups}
          getItemKey={({ deviceKey }) => deviceKey}
          renderItem={(device) => <DeviceRow device={device} analysis={analysis} />}
          scrollResetKey={query}
          onRefresh={startScan}
        />
      ) : (
        <EmptyState
          icon="magnify"
          title="No matching devices"
          message="Try part of a name, a nickname or a room."
        >
          <Button label="Show all devices" variant="tonal" onPress={() => setQuery('')} />
        </EmptyState>
      )}
    </>
  );
});
