import { sortBy } from 'es-toolkit/array';
import type { NeighborEntry } from '../../matter/threadTables';
import type { DeviceSnapshot, Mesh } from '../model';
import { findTableDevice } from './findTableDevice';

const RELATION_ORDER = ['parent', 'router', 'child', 'formerChild'] as const;

export interface Neighbor {
  entry: NeighborEntry;
  /** Undefined if the row matches no device of the scan. */
  device: DeviceSnapshot | undefined;
  relation: (typeof RELATION_ORDER)[number];
}

function createNeighbor(mesh: Mesh, owner: DeviceSnapshot, entry: NeighborEntry): Neighbor {
  const device = findTableDevice(mesh, owner, entry);
  if (!entry.isChild) {
    return { entry, device, relation: device?.deviceKey === owner.parentKey ? 'parent' : 'router' };
  }
  // A former parent keeps its row until the child times out.
  const hasMoved = device !== undefined && device.parentKey !== owner.deviceKey;
  return { entry, device, relation: hasMoved ? 'formerChild' : 'child' };
}

/** Resolves the neighbor table of `owner`: parent, routers, then children, strongest first. */
export function listNeighbors(mesh: Mesh, owner: DeviceSnapshot): Neighbor[] {
  const neighbors = (owner.neighbors ?? []).map((entry) => createNeighbor(mesh, owner, entry));
  return sortBy(neighbors, [
    ({ relation }) => RELATION_ORDER.indexOf(relation),
    ({ entry }) => -(entry.rssi ?? -Infinity),
  ]);
}
