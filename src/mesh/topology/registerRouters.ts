import { getParentRloc16, getRouterRloc16, isRouterRloc16 } from '../../matter/rloc16';
import type { PartitionScope } from './assignPartitions';
import { findObservations, type Observation, type ObservationIndex } from './indexObservations';
import {
  formatLocatorKey,
  hasStalePartitionId,
  type NodeReference,
  type NodeRegistry,
  type ReportingNode,
} from './NodeRegistry';

interface RouterReference extends NodeReference {
  partition: PartitionScope;
}

/** In order of evidence: its own address, another router's row, its own row, its leader ID. */
function findRouterRloc16(
  node: ReportingNode,
  registry: NodeRegistry,
  index: ObservationIndex,
): number | null {
  const { rloc16, ownRouteRloc16, claimsLeader, leaderRouterId } = node.report;
  if (rloc16 !== null && isRouterRloc16(rloc16)) return rloc16;
  const observation = findObservations(index, node.extAddress).find(
    ({ observer, entry }) =>
      !entry.isChild &&
      registry.findByAccessoryId(observer.accessoryId)?.partition === node.partition,
  );
  const leaderRloc16 =
    claimsLeader && leaderRouterId !== null ? getRouterRloc16(leaderRouterId) : null;
  return observation?.entry.rloc16 ?? ownRouteRloc16 ?? leaderRloc16;
}

/** Lists every table row that names a router, most reliable first. */
function listRouterReferences(
  registry: NodeRegistry,
  observations: Observation[],
): RouterReference[] {
  const references: RouterReference[] = [];
  const addReferences = (partition: PartitionScope, entries: NodeReference[]): void => {
    for (const { extAddress, rloc16 } of entries) {
      if (isRouterRloc16(rloc16)) references.push({ partition, extAddress, rloc16 });
    }
  };
  for (const { observer, entry } of observations) {
    const partition = registry.findByAccessoryId(observer.accessoryId)?.partition;
    if (partition) addReferences(partition, [entry]);
  }
  // Of a child with a stale partition ID, only a single row, which is its parent, is current.
  const reporters = registry
    .listReportingNodes()
    .filter((node) => !hasStalePartitionId(node) || node.report.routes.length <= 1);
  for (const { partition, report } of reporters) {
    if (!report.claimsRouter) addReferences(partition, report.neighbors);
  }
  for (const { partition, report } of reporters) addReferences(partition, report.routes);
  // A node whose RoutingRole still says child can have a router's RLOC16, or children of its own.
  for (const { partition, report, extAddress } of reporters) {
    const child = report.neighbors.find(({ isChild }) => isChild);
    const rloc16 = child ? getParentRloc16(child.rloc16) : report.rloc16;
    if (rloc16 !== null) addReferences(partition, [{ extAddress, rloc16 }]);
  }
  return references;
}

/** A demoted router stays in route tables for a while; the most recent evidence decides. */
function isKnownChild(
  extAddress: string,
  registry: NodeRegistry,
  index: ObservationIndex,
): boolean {
  const [latest] = findObservations(index, extAddress);
  if (latest) return latest.entry.isChild;
  const ownRloc16 = registry.findByAddress(extAddress)?.report?.rloc16 ?? null;
  return ownRloc16 !== null && !isRouterRloc16(ownRloc16);
}

function registerAddressedRouter(
  { partition, rloc16 }: RouterReference,
  extAddress: string,
  registry: NodeRegistry,
  index: ObservationIndex,
): void {
  const node = registry.findByAddress(extAddress);
  if (node?.isRouter || isKnownChild(extAddress, registry, index)) return;
  const router = registry.findRouterByRloc16(partition, rloc16);
  if (!router) {
    // This includes an accessory whose RoutingRole still says child.
    registry.markAsRouter(node ?? registry.addNode({ extAddress }), partition, rloc16);
  } else if (!node && router.extAddress === null) {
    registry.setAddress(router, extAddress);
  }
}

/** Gives every router that any table proves a node, a partition and an RLOC16. */
export function registerRouters(
  registry: NodeRegistry,
  observations: Observation[],
  index: ObservationIndex,
): void {
  for (const node of registry.listReportingNodes()) {
    if (!node.report.claimsRouter) continue;
    registry.markAsRouter(node, node.partition, findRouterRloc16(node, registry, index));
  }

  const references = listRouterReferences(registry, observations);
  // Router IDs that a node held before it moved; they are not routers of their own.
  const staleLocatorKeys = new Set<string>();
  for (const reference of references) {
    const { partition, extAddress, rloc16 } = reference;
    if (extAddress === null) continue;
    registerAddressedRouter(reference, extAddress, registry, index);
    if (!registry.findRouterByRloc16(partition, rloc16)) {
      staleLocatorKeys.add(formatLocatorKey(partition, rloc16));
    }
  }

  // A route table lists every allocated router ID, with no address for those out of range.
  for (const { partition, rloc16 } of references) {
    if (registry.findRouterByRloc16(partition, rloc16)) continue;
    if (staleLocatorKeys.has(formatLocatorKey(partition, rloc16))) continue;
    registry.findOrAddRouter(partition, rloc16);
  }
}
