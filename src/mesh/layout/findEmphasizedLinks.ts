import { sortBy } from 'es-toolkit/array';
import { isLeader, isRouter } from '../devices';
import { findUplinks, type Uplinks } from '../diagnosis/findUplinks';
import { isRouterLink } from '../links';
import type { MeshGraph } from '../MeshGraph';
import type { DeviceSnapshot, Link } from '../model';

/**
 * Returns the router links on likely paths. Routers that reach no matched border router take
 * their paths to the leader or, failing that, to the router with the most links.
 */
export function findEmphasizedLinks(graph: MeshGraph, borderRouterUplinks: Uplinks): Set<Link> {
  const uplinks = new Map(borderRouterUplinks);
  const getRootOrder = (device: DeviceSnapshot): number =>
    isLeader(device) ? -Infinity : -graph.listRouterLinks(device.deviceKey).length;
  const routers = graph.devices.filter((device) => isRouter(device) && !device.isBorderRouter);
  for (const { deviceKey } of sortBy(routers, [getRootOrder])) {
    if (uplinks.has(deviceKey)) continue;
    for (const [key, link] of findUplinks(graph, [deviceKey])) uplinks.set(key, link);
  }
  return new Set([...uplinks.values()].filter(isRouterLink));
}
