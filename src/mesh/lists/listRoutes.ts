import { sortBy } from 'es-toolkit/array';
import { getRouterRloc16 } from '../../matter/rloc16';
import { getLowerKnownValue, type RouteEntry } from '../../matter/threadTables';
import { isChild } from '../devices';
import type { DeviceSnapshot, Mesh } from '../model';
import { findTableDevice } from './findTableDevice';

type Forwarding =
  | { kind: 'parent' | 'throughParent' | 'noNextHop' }
  | { kind: 'direct'; quality: number | null }
  | { kind: 'indirect'; nextHopRloc16: number; nextHopDevice: DeviceSnapshot | undefined };

export type Route = Forwarding & {
  entry: RouteEntry;
  /** The destination, or undefined if the row matches no device of the scan. */
  device: DeviceSnapshot | undefined;
};

const KIND_ORDER: Route['kind'][] = ['parent', 'direct', 'indirect', 'throughParent', 'noNextHop'];

function createRoute(mesh: Mesh, owner: DeviceSnapshot, entry: RouteEntry): Route {
  const device = findTableDevice(mesh, owner, entry);
  // A child sends everything to its parent, whatever its NextHop and LinkEstablished say.
  if (isChild(owner)) {
    const kind = device?.deviceKey === owner.parentKey ? 'parent' : 'throughParent';
    return { entry, device, kind };
  }
  // On an established link, NextHop is only the best alternative.
  if (entry.isLinkEstablished) {
    const quality = getLowerKnownValue(entry.lqiIn, entry.lqiOut);
    return { entry, device, kind: 'direct', quality };
  }
  if (entry.nextHop === null) return { entry, device, kind: 'noNextHop' };
  const nextHopRloc16 = getRouterRloc16(entry.nextHop);
  const nextHopDevice = findTableDevice(mesh, owner, { extAddress: null, rloc16: nextHopRloc16 });
  return { entry, device, kind: 'indirect', nextHopRloc16, nextHopDevice };
}

/** Resolves the route table of `owner`, nearest first, without the row in which it lists itself. */
export function listRoutes(mesh: Mesh, owner: DeviceSnapshot): Route[] {
  const routes = (owner.routeTable ?? [])
    .filter(({ rloc16 }) => rloc16 !== owner.rloc16)
    .map((entry) => createRoute(mesh, owner, entry));
  return sortBy(routes, [({ kind }) => KIND_ORDER.indexOf(kind), ({ entry }) => entry.pathCost]);
}
