import type { BorderRouterRecord } from '../../matter/decodeBorderRouter';
import type { PartitionScope } from './assignPartitions';
import type { NodeRegistry } from './NodeRegistry';

/** Returns the partition that `record` names, or else the only one of its network. */
function findPartition(
  { extPanId, partitionId }: BorderRouterRecord,
  partitions: PartitionScope[],
): PartitionScope | undefined {
  if (extPanId === null) return undefined;
  const candidates = partitions.filter((partition) => partition.extPanId === extPanId);
  if (candidates.length === 1) return candidates[0];
  return candidates.find((partition) => partition.partitionId === partitionId);
}

/** A partition has one leader, so the only record that advertises that role in it is that node. */
function matchAdvertisedLeader(
  registry: NodeRegistry,
  records: BorderRouterRecord[],
  partition: PartitionScope,
): void {
  const [record, ...otherRecords] = records.filter(
    ({ isAdvertisedLeader, partitionId }) =>
      isAdvertisedLeader && (partitionId === null || partitionId === partition.partitionId),
  );
  if (!record || otherRecords.length > 0) return;
  const { extAddress } = record;
  const matchedNode = registry.findByAddress(extAddress);
  const leader = registry.nodes.find((node) => node.isLeader && node.partition === partition);

  if (leader) {
    if (matchedNode || leader.borderRouter) return;
    leader.borderRouter = record;
    if (leader.extAddress === null && extAddress !== null) registry.setAddress(leader, extAddress);
  } else if (!matchedNode) {
    const node = registry.addNode({ extAddress, borderRouter: record, isLeader: true });
    registry.markAsRouter(node, partition, null);
  } else if (matchedNode.isRouter && matchedNode.partition === partition) {
    matchedNode.isLeader = true;
  }
}

/** Matches records by address, then by advertised leader role. The rest become nodes without links. */
export function matchBorderRouters(
  registry: NodeRegistry,
  records: BorderRouterRecord[],
  partitions: PartitionScope[],
): void {
  for (const record of records) {
    const node = registry.findByAddress(record.extAddress);
    if (node) node.borderRouter = record;
  }
  for (const partition of partitions) {
    const members = records.filter((record) => findPartition(record, partitions) === partition);
    matchAdvertisedLeader(registry, members, partition);
  }

  const matchedRecords = new Set(registry.nodes.map(({ borderRouter }) => borderRouter));
  for (const record of records.filter((candidate) => !matchedRecords.has(candidate))) {
    const partition = findPartition(record, partitions) ?? null;
    registry.addNode({ extAddress: record.extAddress, partition, borderRouter: record });
  }
}
