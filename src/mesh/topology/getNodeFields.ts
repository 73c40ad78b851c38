import { maxBy } from 'es-toolkit/array';
import { formatRloc16 } from '../../matter/rloc16';
import { getLinkQuality, getPeerKey } from '../links';
import type { DeviceRole, DeviceSnapshot, Link } from '../model';
import { getNodeKey, type MeshNode } from './NodeRegistry';

function getRole({ isLeader, isRouter, report, childEntry, borderRouter }: MeshNode): DeviceRole {
  if (isLeader) return 'leader';
  if (isRouter) return 'router';
  if (report?.role) return report.role;
  if (childEntry?.isRxOnWhenIdle === false) return 'sleepyEndDevice';
  if (childEntry) return childEntry.isFullThreadDevice ? 'reed' : 'endDevice';
  return borderRouter ? 'borderRouter' : 'unknown';
}

function getDefaultName({ borderRouter, isRouter, rloc16 }: MeshNode): string {
  const noun = isRouter ? 'Router' : 'Child';
  return borderRouter?.name ?? (rloc16 === null ? noun : `${noun} ${formatRloc16(rloc16)}`);
}

/** A child's signal is that of its parent link; a router's, that of its best router link. */
function getSignalFields(node: MeshNode, links: Link[]): Partial<DeviceSnapshot> {
  const deviceKey = getNodeKey(node);
  const signals = links
    .filter(({ kind }) => kind === (node.isRouter ? 'routerRouter' : 'parentChild'))
    .map((link) => ({
      signalPeerKey: getPeerKey(link, deviceKey),
      lqi: getLinkQuality(link),
      rssi:
        link.fromKey === deviceKey ? (link.rssiIn ?? link.rssiOut) : (link.rssiOut ?? link.rssiIn),
    }));
  const bestQuality = Math.max(...signals.map(({ lqi }) => lqi ?? -1));
  const bestSignals = signals.filter(({ lqi }) => (lqi ?? -1) === bestQuality);
  return maxBy(bestSignals, ({ rssi }) => rssi ?? Number.MIN_SAFE_INTEGER) ?? {};
}

/** Returns the fields of a device that come from its position in the mesh. */
export function getNodeFields(node: MeshNode, links: Link[]): Partial<DeviceSnapshot> {
  const { report, partition, parent, borderRouter } = node;
  // An unread accessory that no table lists has only its last known address.
  if (!report && !partition && !borderRouter) return {};
  return {
    ...getSignalFields(node, links),
    ...(borderRouter && {
      isBorderRouter: true,
      deviceKind: 'borderRouter',
      manufacturer: borderRouter.vendorName,
      model: borderRouter.modelName,
      threadVersion: borderRouter.threadVersion,
    }),
    deviceKey: getNodeKey(node),
    name: getDefaultName(node),
    connection: 'thread',
    role: getRole(node),
    rloc16: node.rloc16,
    extAddress: node.extAddress,
    extPanId: partition?.extPanId ?? report?.extPanId ?? borderRouter?.extPanId ?? null,
    partitionId: partition?.partitionId ?? null,
    partitionKey: partition?.partitionKey ?? null,
    parentRloc16: parent?.rloc16 ?? null,
    parentKey: parent && getNodeKey(parent),
  };
}
