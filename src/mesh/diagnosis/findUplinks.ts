import { minBy } from 'es-toolkit/array';
import { getLinkQuality, getPeerKey, isRouterLink } from '../links';
import type { MeshGraph } from '../MeshGraph';
import type { Link } from '../model';

/** The first link of each device's least-cost path to a root, keyed by device. Roots have none. */
export type Uplinks = Map<string, Link>;

/** OpenThread's link costs, indexed by link quality. */
const COSTS_BY_QUALITY = [Infinity, 4, 2, 1];
const UNKNOWN_QUALITY_COST = 2;

/** A parent link is a child's only route, so it stays usable at any quality. */
function getLinkCost(link: Link): number {
  const quality = getLinkQuality(link);
  if (quality === null) return UNKNOWN_QUALITY_COST;
  return COSTS_BY_QUALITY[isRouterLink(link) ? quality : Math.max(quality, 1)] ?? Infinity;
}

export function isUsableLink(link: Link): boolean {
  return getLinkCost(link) < Infinity;
}

/** Dijkstra's algorithm from several roots at once. */
export function findUplinks(graph: MeshGraph, rootKeys: string[]): Uplinks {
  const uplinks: Uplinks = new Map();
  const costs = new Map(rootKeys.map((rootKey) => [rootKey, 0]));
  const getCost = (deviceKey: string): number => costs.get(deviceKey) ?? Infinity;
  const pendingKeys = new Set(rootKeys);

  for (let key = rootKeys[0]; key !== undefined; key = minBy([...pendingKeys], getCost)) {
    pendingKeys.delete(key);
    for (const link of graph.listLinks(key)) {
      const peerKey = getPeerKey(link, key);
      const cost = getCost(key) + getLinkCost(link);
      if (cost >= getCost(peerKey)) continue;
      costs.set(peerKey, cost);
      uplinks.set(peerKey, link);
      // Most devices are children, whose single link leads nowhere else.
      if (graph.listLinks(peerKey).length > 1) pendingKeys.add(peerKey);
    }
  }
  return uplinks;
}
