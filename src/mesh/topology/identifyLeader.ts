import { getRouterRloc16 } from '../../matter/rloc16';
import type { PartitionScope } from './assignPartitions';
import { findMostFrequent } from './findMostFrequent';
import {
  hasStalePartitionId,
  type MeshNode,
  type NodeRegistry,
  type ReportingNode,
} from './NodeRegistry';

/** Lists the accessories whose LeaderRouterId refers to this partition. */
export function listLeaderVoters(
  registry: NodeRegistry,
  partition: PartitionScope,
): ReportingNode[] {
  return registry
    .listReportingNodes()
    .filter((node) => node.partition === partition && !hasStalePartitionId(node));
}

/**
 * In order of evidence: the LeaderRouterId of most routers, a router whose own role is leader,
 * and the LeaderRouterId of most children. The leader need not be an accessory or in any table.
 */
export function identifyLeader(registry: NodeRegistry, partition: PartitionScope): void {
  const findElectedRouter = (voters: ReportingNode[]): MeshNode | undefined => {
    const routerId = findMostFrequent(voters.map(({ report }) => report.leaderRouterId));
    if (routerId === null) return undefined;
    return registry.findOrAddRouter(partition, getRouterRloc16(routerId));
  };
  const voters = listLeaderVoters(registry, partition);
  const routers = voters.filter(({ report }) => report.claimsRouter);
  const leader =
    findElectedRouter(routers) ??
    routers.find(({ report }) => report.claimsLeader) ??
    findElectedRouter(voters);
  if (leader) leader.isLeader = true;
}
