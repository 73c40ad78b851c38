import { sortBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import { getDisplayName } from '../../mesh/devices';
import { getLinkQuality, getPeerKey } from '../../mesh/links';
import { ListRow } from '../ui/ListRow';
import { SignalReading } from '../ui/SignalReading';
import { CollapsibleList } from './CollapsibleList';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { Section } from './Section';

/** For a router whose own tables cannot be read, the links that other routers report to it. */
export function RouterLinkSection({
  device,
  analysis,
  scanId,
}: DeviceSectionProps): ReactElement | null {
  const { graph } = analysis;
  const openDevice = useOpenDevice(scanId);
  const links = graph.listRouterLinks(device.deviceKey);
  if (device.neighbors !== null || links.length === 0) return null;

  const rows = sortBy(links, [(link) => -(getLinkQuality(link) ?? 0)]).map((link) => {
    const peer = graph.getDevice(getPeerKey(link, device.deviceKey));
    return (
      <ListRow
        key={peer.deviceKey}
        title={getDisplayName(peer)}
        subtitle={peer.room ?? undefined}
        trailing={<SignalReading quality={getLinkQuality(link)} />}
        onPress={() => openDevice(peer.deviceKey)}
      />
    );
  });
  return (
    <Section title="Links">
      <CollapsibleList label="Routers that hear it" rows={rows} />
    </Section>
  );
}
