import type { BorderRouterRecord } from '../../matter/decodeBorderRouter';
import type { PartitionScope } from './assignPartitions';
import type { NodeRegistry } from './NodeRegistry';

function isInPartition(record: BorderRouterRecord, partition: PartitionScope): boolean {
  return record.extPanId === partition.extPanId && record.partitionId === partition.partitionId;
}

/** A partition has one leader, so the only record that advertises that role in it is that node. */
function matchAdvertisedLeader(
  registry: NodeRegistry,
  records: BorderRouterRecord[],
  partition: PartitionScope,
): void {
  const [record, ...otherRecords] = records.filter(
    (candidate) => candidate.isAdvertisedLeader && isInPartition(candidate, partition),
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
  for (const partition of partitions) matchAdvertisedLeader(registry, records, partition);

  const matchedRecords = new Set(registry.nodes.map(({ borderRouter }) => borderRouter));
  for (const record of records.filter((candidate) => !matchedRecords.has(candidate))) {
    const networkPartitions = partitions.filter(
      ({ extPanId }) => extPanId !== null && extPanId === record.extPanId,
    );
    const partition =
      networkPartitions.length === 1
        ? networkPartitions[0]
        : networkPartitions.find((candidate) => isInPartition(record, candidate));
    const { extAddress } = record;
    registry.addNode({ extAddress, partition: partition ?? null, borderRouter: record });
  }
}
