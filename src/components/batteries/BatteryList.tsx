import { memo, type ReactElement, useState } from 'react';
import { useStartScan } from '../../hooks/useStartScan';
import { LOW_BATTERY_PERCENT } from '../../mesh/devices';
import { type BatteryFilter, listBatteryDevices } from '../../mesh/lists/listBatteryDevices';
import type { DeviceSnapshot } from '../../mesh/model';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { ListToolbar } from '../ui/ListToolbar';
import { SegmentedControl } from '../ui/SegmentedControl';
import { BatteryRow } from './BatteryRow';
import { describeEmptyBatteryList } from './describeEmptyBatteryList';

const FILTER_OPTIONS: { value: BatteryFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'low', label: `<${LOW_BATTERY_PERCENT}%` },
  { value: 'unknown', label: 'Unknown' },
];

const TITLES_BY_FILTER: Record<BatteryFilter, string> = {
  all: 'Lowest first',
  low: 'Replace or charge soon',
  unknown: 'No level reported',
};

export const BatteryList = memo(function BatteryList({
  devices,
}: {
  devices: DeviceSnapshot[];
}): ReactElement {
  const startScan = useStartScan();
  const [filter, setFilter] = useState<BatteryFilter>('all');
  if (listBatteryDevices(devices, 'all').length === 0) {
    return <EmptyState {...describeEmptyBatteryList('all', 0)} />;
  }

  const items = listBatteryDevices(devices, filter);
  return (
    <>
      <ListToolbar>
        <SegmentedControl
          label="Battery level"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </ListToolbar>
      {items.length > 0 ? (
        <GroupedList
          groups={[{ key: filter, title: TITLES_BY_FILTER[filter], items }]}
          getItemKey={({ deviceKey }) => deviceKey}
          renderItem={(device) => <BatteryRow device={device} />}
          scrollResetKey={filter}
          onRefresh={startScan}
        />
      ) : (
        <EmptyState
          {...describeEmptyBatteryList(filter, listBatteryDevices(devices, 'unknown').length)}
        />
      )}
    </>
  );
});
