import { compact, groupBy } from 'es-toolkit/array';
import { getRouterRloc16 } from '../../matter/rloc16';
import type { NeighborEntry, RouteEntry } from '../../matter/threadTables';
import { findTableDevice } from '../lists/findTableDevice';
import type { DeviceSnapshot, Mesh } from '../model';
import {
  NEIGHBOR_FIELDS,
  type PayloadNeighbor,
  type PayloadNode,
  type PayloadRoute,
  ROUTE_FIELDS,
} from './AiPayload';
import type { AliasIndex } from './AliasIndex';
import { pickKnownFields } from './pickKnownFields';

type TableConverter = (owner: DeviceSnapshot) => Pick<PayloadNode, 'neighbors' | 'routes'>;

/**
 * Returns a function that replaces the addresses in a device's tables with aliases. It drops the
 * device's row for itself and rows that match no device.
 */
export function createTableConverter(mesh: Mesh, aliases: AliasIndex): TableConverter {
  const devicesByExtAddress = new Map(mesh.devices.map((device) => [device.extAddress, device]));
  const devicesByRloc16 = groupBy(mesh.devices, ({ rloc16 }) => String(rloc16));

  function findPeerAlias(
    owner: DeviceSnapshot,
    entry: Pick<NeighborEntry, 'extAddress' | 'rloc16'>,
  ): string | undefined {
    // Searching every device for every row would take quadratic time.
    const candidates = compact([
      devicesByExtAddress.get(entry.extAddress),
      ...(devicesByRloc16[entry.rloc16] ?? []),
    ]);
    const peer = findTableDevice({ ...mesh, devices: candidates }, owner, entry);
    return peer && peer !== owner ? aliases.getNodeAlias(peer.deviceKey) : undefined;
  }

  function convertNeighbor(owner: DeviceSnapshot, entry: NeighborEntry): PayloadNeighbor[] {
    const node = findPeerAlias(owner, entry);
    return node ? [{ node, ...pickKnownFields(entry, NEIGHBOR_FIELDS) }] : [];
  }

  function convertRoute(owner: DeviceSnapshot, entry: RouteEntry): PayloadRoute[] {
    const node = findPeerAlias(owner, entry);
    const nextHop =
      entry.nextHop === null
        ? undefined
        : findPeerAlias(owner, { extAddress: null, rloc16: getRouterRloc16(entry.nextHop) });
    return node ? [{ node, nextHop, ...pickKnownFields(entry, ROUTE_FIELDS) }] : [];
  }

  return (owner) => ({
    neighbors: owner.neighbors?.flatMap((entry) => convertNeighbor(owner, entry)),
    routes: owner.routeTable?.flatMap((entry) => convertRoute(owner, entry)),
  });
}
