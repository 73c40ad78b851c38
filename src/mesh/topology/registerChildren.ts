import { getParentRloc16, getRouterRloc16, isRouterRloc16 } from '../../matter/rloc16';
import { claimChildEntries } from './claimChildEntries';
import type { ThreadReport } from './createThreadReports';
import { findMostFrequent } from './findMostFrequent';
import {
  findObservations,
  isRecentEntry,
  type Observation,
  type ObservationIndex,
} from './indexObservations';
import {
  hasStalePartitionId,
  type MeshNode,
  type NodeReference,
  type NodeRegistry,
  type ReportingNode,
} from './NodeRegistry';

/**
 * A minimal device lists only its parent. A full Thread device lists other routers as neighbors
 * and omits its parent, which is instead the next hop of its routes.
 */
function findParentReference({ role, neighbors, routes }: ThreadReport): NodeReference | undefined {
  if (role === 'sleepyEndDevice' && neighbors.length === 1) return neighbors[0];
  if (routes.length === 1 && neighbors.length <= 1) return routes[0];
  const routerId = findMostFrequent(routes.map(({ nextHop }) => nextHop));
  return routerId === null ? undefined : { extAddress: null, rloc16: getRouterRloc16(routerId) };
}

function findParentInOwnTables(child: ReportingNode, registry: NodeRegistry): MeshNode | undefined {
  const reference = findParentReference(child.report);
  if (!reference) return undefined;
  if (reference.extAddress === null && hasStalePartitionId(child)) return undefined;
  return registry.resolveRouter(child.partition, reference);
}

/** A router ID can pass to another router, so the address that the child holds for it decides. */
function findParentByRloc16(
  { partition, report }: ReportingNode,
  parentRloc16: number,
  registry: NodeRegistry,
): MeshNode | undefined {
  const entry = report.routes.find(({ rloc16 }) => rloc16 === parentRloc16);
  return entry?.extAddress
    ? registry.resolveRouter(partition, entry)
    : registry.findOrAddRouter(partition, parentRloc16);
}

function findParent(
  child: ReportingNode,
  childObservations: Observation[],
  registry: NodeRegistry,
): MeshNode | undefined {
  if (child.rloc16 !== null) {
    return findParentByRloc16(child, getParentRloc16(child.rloc16), registry);
  }
  const claimedParent = findParentInOwnTables(child, registry);
  const [latest] = childObservations;
  if (!latest) return claimedParent;
  const latestObserver = registry.findByAccessoryId(latest.observer.accessoryId);
  if (!claimedParent) return latestObserver;

  // A former parent keeps its row until the child times out, which can take minutes.
  const isConfirmed = childObservations.some(({ observer }) => observer === claimedParent.report);
  const isRefuted =
    (claimedParent.report?.neighbors.length ?? 0) > 0 || isRecentEntry(latest.entry);
  return isConfirmed || !isRefuted ? claimedParent : latestObserver;
}

function attachReportingChild(
  child: ReportingNode,
  registry: NodeRegistry,
  index: ObservationIndex,
): void {
  const { rloc16 } = child.report;
  child.rloc16 = rloc16 !== null && !isRouterRloc16(rloc16) ? rloc16 : null;
  const observations = findObservations(index, child.extAddress).filter(
    ({ entry }) => entry.isChild,
  );
  const parent = findParent(child, observations, registry);
  if (!parent?.partition) return;
  child.parent = parent;
  child.partition = parent.partition;
  child.childEntry = observations.find(({ observer }) => observer === parent.report)?.entry ?? null;
  child.rloc16 ??= child.childEntry?.rloc16 ?? null;
}

/** Attaches a child that is known only from a router's row. The most recent row comes first. */
function attachObservedChild({ observer, entry }: Observation, registry: NodeRegistry): void {
  const { extAddress, rloc16 } = entry;
  const parent = registry.findByAccessoryId(observer.accessoryId);
  // A row without an address could be any of the parent's accessories.
  if (!parent?.isRouter || !parent.partition || extAddress === null) return;
  const child = registry.findByAddress(extAddress) ?? registry.addNode({ extAddress });
  if (child.isRouter || child.parent) return;
  Object.assign(child, { parent, partition: parent.partition, rloc16, childEntry: entry });
}

/** Gives every child that any table proves a node and, where the evidence names one, a parent. */
export function registerChildren(
  registry: NodeRegistry,
  observations: Observation[],
  index: ObservationIndex,
): void {
  for (const node of registry.listReportingNodes()) {
    if (!node.isRouter) attachReportingChild(node, registry, index);
  }
  const claimedEntries = claimChildEntries(registry);
  for (const observation of observations) {
    const { entry } = observation;
    if (entry.isChild && !claimedEntries.has(entry)) attachObservedChild(observation, registry);
  }
}
