import type { ReactElement } from 'react';
import { formatDeviceNames } from '../../format/formatDeviceNames';
import { formatRole } from '../../format/formatRole';
import { joinDetails } from '../../format/joinText';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import { getDisplayName, isRouter } from '../../mesh/devices';
import { findOutageImpact } from '../../mesh/diagnosis/findOutageImpact';
import { sortByName } from '../../mesh/lists/sortByName';
import type { DeviceSnapshot } from '../../mesh/model';
import { ListRow } from '../ui/ListRow';
import { CollapsibleList } from './CollapsibleList';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { Section } from './Section';

export function OutageSection({
  device,
  analysis,
  scanId,
}: DeviceSectionProps): ReactElement | null {
  const openDevice = useOpenDevice(scanId);
  if (!isRouter(device)) return null;
  const { children, disconnectedDevices } = findOutageImpact(analysis.graph, device);

  function renderList(label: string, devices: DeviceSnapshot[], emptyText?: string): ReactElement {
    const sortedDevices = sortByName(devices);
    return (
      <CollapsibleList
        label={label}
        emptyText={emptyText}
        summary={formatDeviceNames(sortedDevices)}
        rows={sortedDevices.map((dependent) => (
          <ListRow
            key={dependent.deviceKey}
            title={getDisplayName(dependent)}
            subtitle={joinDetails([dependent.room, formatRole(dependent)])}
            onPress={() => openDevice(dependent.deviceKey)}
          />
        ))}
      />
    );
  }

  const hasNeighborTable = (device.neighbors ?? []).length > 0;
  const caveats = [
    !hasNeighborTable && 'It does not list its children, so some may be missing.',
    !disconnectedDevices &&
      'This scan does not show enough paths to tell what else would be cut off.',
  ];
  return (
    <Section title="If this router goes offline" footnote={caveats.filter(Boolean).join(' ')}>
      {renderList('Would need a new parent', children, hasNeighborTable ? 'None' : 'None known')}
      {disconnectedDevices && renderList('Others left with no known path', disconnectedDevices)}
    </Section>
  );
}
