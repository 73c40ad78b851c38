import type { ReactElement } from 'react';
import { formatEntryName, formatNeighbor, formatRoute } from '../../format/formatTableEntry';
import { GLOSSARY } from '../../format/glossary';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import { getDisplayName } from '../../mesh/devices';
import { listNeighbors, type Neighbor } from '../../mesh/lists/listNeighbors';
import { listRoutes, type Route } from '../../mesh/lists/listRoutes';
import type { MeshGraph } from '../../mesh/MeshGraph';
import type { DeviceSnapshot } from '../../mesh/model';
import { ListRow } from '../ui/ListRow';
import { SignalReading } from '../ui/SignalReading';
import { AttributeRow } from './AttributeRow';
import { CollapsibleList } from './CollapsibleList';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { Section } from './Section';

/** A sleepy child can report the leader of a partition that no longer exists. */
function formatLeaderNote(device: DeviceSnapshot, graph: MeshGraph): string | undefined {
  const partition = graph.findPartition(device);
  const leader = graph.findDevice(partition?.leaderKey);
  if (!leader) return undefined;
  const name = getDisplayName(leader);
  return partition?.leaderRouterId === device.leaderRouterId
    ? `The leader is ${name}`
    : `Likely out of date: the leader is ${name}`;
}

export function RoutingSection({ device, analysis, scanId }: DeviceSectionProps): ReactElement {
  const { graph } = analysis;
  const openDevice = useOpenDevice(scanId);

  function getRowProps(row: Neighbor | Route): { title: string; onPress?: () => void } {
    const { device: peer, entry } = row;
    return {
      title: formatEntryName(peer, entry.rloc16),
      onPress: peer && (() => openDevice(peer.deviceKey)),
    };
  }

  function renderTable(
    label: string,
    explanation: string,
    rows: ReactElement[] | null,
  ): ReactElement {
    return rows ? (
      <CollapsibleList
        label={label}
        explanation={explanation}
        emptyText="None listed"
        rows={rows}
      />
    ) : (
      <AttributeRow device={device} label={label} explanation={explanation} value={null} />
    );
  }

  const neighborRows = listNeighbors(graph, device).map((neighbor, index) => (
    <ListRow
      key={index}
      {...getRowProps(neighbor)}
      subtitle={formatNeighbor(neighbor)}
      trailing={<SignalReading quality={neighbor.entry.lqi} rssi={neighbor.entry.rssi} />}
    />
  ));
  const routeRows = listRoutes(graph, device).map((route, index) => (
    <ListRow
      key={index}
      {...getRowProps(route)}
      subtitle={formatRoute(route)}
      trailing={route.kind === 'direct' && <SignalReading quality={route.quality} />}
    />
  ));
  return (
    <Section title="Routing">
      <AttributeRow
        device={device}
        label="Leader router ID"
        value={device.leaderRouterId}
        note={formatLeaderNote(device, graph)}
        explanation={GLOSSARY.leaderRouterId}
      />
      {renderTable('Neighbors', GLOSSARY.neighbors, device.neighbors && neighborRows)}
      {renderTable('Routes', GLOSSARY.routes, device.routeTable && routeRows)}
    </Section>
  );
}
