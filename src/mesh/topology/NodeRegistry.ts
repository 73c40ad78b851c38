import type { BorderRouterRecord } from '../../matter/decodeBorderRouter';
import { formatRloc16 } from '../../matter/rloc16';
import type { NeighborEntry } from '../../matter/threadTables';
import type { PartitionScope } from './assignPartitions';
import type { ThreadReport } from './createThreadReports';

/** One physical Thread node. The steps of `buildMesh` fill it in. */
export interface MeshNode {
  accessoryId: string | null;
  report: ThreadReport | null;
  extAddress: string | null;
  partition: PartitionScope | null;
  rloc16: number | null;
  isRouter: boolean;
  isLeader: boolean;
  parent: MeshNode | null;
  /** The parent's neighbor table row for this child. */
  childEntry: NeighborEntry | null;
  borderRouter: BorderRouterRecord | null;
}

/** A node that answered and belongs to a known partition. */
export type ReportingNode = MeshNode & { report: ThreadReport; partition: PartitionScope };

/** How a table row names a node. */
export interface NodeReference {
  extAddress: string | null;
  rloc16: number;
}

/** An RLOC16 is unique only within one partition. */
export function formatLocatorKey(partition: PartitionScope, rloc16: number): string {
  return `${partition.partitionKey}:${formatRloc16(rloc16)}`;
}

export function getNodeKey(node: MeshNode): string {
  const { accessoryId, extAddress, partition, rloc16, borderRouter } = node;
  const stableKey = accessoryId ?? extAddress;
  if (stableKey !== null) return stableKey;
  if (partition && rloc16 !== null) return formatLocatorKey(partition, rloc16);
  return `borderRouter:${borderRouter?.name ?? ''}`;
}

/** Whether the node reports an earlier partition, to which its router IDs may also belong. */
export function hasStalePartitionId({ report, partition }: ReportingNode): boolean {
  return report.partitionId !== null && report.partitionId !== partition.partitionId;
}

/** Holds each physical node once, findable by any of its identifiers. */
export class NodeRegistry {
  readonly nodes: MeshNode[] = [];
  private readonly nodesByAccessoryId = new Map<string, MeshNode>();
  private readonly nodesByAddress = new Map<string, MeshNode>();
  private readonly routersByPartition = new Map<PartitionScope, Map<number, MeshNode>>();

  addNode(fields: Partial<MeshNode>): MeshNode {
    const node: MeshNode = {
      accessoryId: null,
      report: null,
      extAddress: null,
      partition: null,
      rloc16: null,
      isRouter: false,
      isLeader: false,
      parent: null,
      childEntry: null,
      borderRouter: null,
      ...fields,
    };
    this.nodes.push(node);
    if (node.accessoryId !== null) this.nodesByAccessoryId.set(node.accessoryId, node);
    if (node.extAddress !== null) this.setAddress(node, node.extAddress);
    return node;
  }

  setAddress(node: MeshNode, extAddress: string): void {
    node.extAddress = extAddress;
    this.nodesByAddress.set(extAddress, node);
  }

  markAsRouter(node: MeshNode, partition: PartitionScope, rloc16: number | null): MeshNode {
    Object.assign(node, { isRouter: true, partition, rloc16 });
    const routers = this.routersByPartition.get(partition) ?? new Map<number, MeshNode>();
    if (rloc16 !== null && !routers.has(rloc16)) routers.set(rloc16, node);
    this.routersByPartition.set(partition, routers);
    return node;
  }

  findByAccessoryId(accessoryId: string): MeshNode | undefined {
    return this.nodesByAccessoryId.get(accessoryId);
  }

  findByAddress(extAddress: string | null): MeshNode | undefined {
    return extAddress === null ? undefined : this.nodesByAddress.get(extAddress);
  }

  findRouterByRloc16(partition: PartitionScope, rloc16: number): MeshNode | undefined {
    return this.routersByPartition.get(partition)?.get(rloc16);
  }

  findOrAddRouter(partition: PartitionScope, rloc16: number): MeshNode {
    return (
      this.findRouterByRloc16(partition, rloc16) ??
      this.markAsRouter(this.addNode({}), partition, rloc16)
    );
  }

  /**
   * Finds a row's router by address, or by RLOC16 if the row has no address. Returns undefined for
   * a stale row, whose node is gone, a child or in another partition.
   */
  resolveRouter(partition: PartitionScope, reference: NodeReference): MeshNode | undefined {
    const node =
      reference.extAddress === null
        ? this.findRouterByRloc16(partition, reference.rloc16)
        : this.findByAddress(reference.extAddress);
    return node?.isRouter && node.partition === partition ? node : undefined;
  }

  listReportingNodes(): ReportingNode[] {
    return this.nodes.filter(
      (node): node is ReportingNode => node.report !== null && node.partition !== null,
    );
  }
}
