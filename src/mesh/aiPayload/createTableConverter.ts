import { getRouterRloc16 } from '../../matter/rloc16';
import type { NeighborEntry, RouteEntry } from '../../matter/threadTables';
import type { DeviceSnapshot } from '../model';
import {
  NEIGHBOR_FIELDS,
  type PayloadNeighbor,
  type PayloadNode,
  type PayloadRoute,
  ROUTE_FIELDS,
} from './AiPayload';
import type { AliasIndex } from './AliasIndex';
import { pickKnownFields } from './pickKnownFields';

type TableConverter = (device: DeviceSnapshot) => Pick<PayloadNode, 'neighbors' | 'routes'>;

/** An RLOC16 is unique only within its partition. */
function getScopedRloc16({ partitionKey }: DeviceSnapshot, rloc16: number): string {
  return `${partitionKey ?? ''}/${rloc16}`;
}

/**
 * Returns a function that replaces the addresses in a device's tables with aliases. It drops the
 * device's row for itself and rows that match no device.
 */
export function createTableConverter(
  devices: DeviceSnapshot[],
  aliases: AliasIndex,
): TableConverter {
  const aliasesByAddress = new Map<string, string>();
  for (const device of devices) {
    const { deviceKey, extAddress, rloc16 } = device;
    const alias = aliases.getNodeAlias(deviceKey);
    if (extAddress !== null) aliasesByAddress.set(extAddress, alias);
    if (rloc16 !== null) aliasesByAddress.set(getScopedRloc16(device, rloc16), alias);
  }

  function findPeerAlias(
    device: DeviceSnapshot,
    { extAddress, rloc16 }: NeighborEntry | RouteEntry,
  ): string | undefined {
    const alias = aliasesByAddress.get(extAddress ?? getScopedRloc16(device, rloc16));
    return alias === aliases.getNodeAlias(device.deviceKey) ? undefined : alias;
  }

  function convertNeighbor(device: DeviceSnapshot, entry: NeighborEntry): PayloadNeighbor[] {
    const node = findPeerAlias(device, entry);
    return node ? [{ node, ...pickKnownFields(entry, NEIGHBOR_FIELDS) }] : [];
  }

  function convertRoute(device: DeviceSnapshot, entry: RouteEntry): PayloadRoute[] {
    const node = findPeerAlias(device, entry);
    const nextHop =
      entry.nextHop === null
        ? undefined
        : aliasesByAddress.get(getScopedRloc16(device, getRouterRloc16(entry.nextHop)));
    return node ? [{ node, nextHop, ...pickKnownFields(entry, ROUTE_FIELDS) }] : [];
  }

  return (device) => ({
    neighbors: device.neighbors?.flatMap((entry) => convertNeighbor(device, entry)),
    routes: device.routeTable?.flatMap((entry) => convertRoute(device, entry)),
  });
}
