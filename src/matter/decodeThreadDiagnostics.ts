import { type ClusterAttributes, type ClusterIndex, listClusterInstances } from './attributes';
import { Cluster } from './clusters';
import {
  decodeInteger,
  decodeList,
  decodeOctets,
  decodeText,
  decodeUint64Identifier,
} from './decodeValue';
import { MAX_RLOC16, MAX_ROUTER_ID } from './rloc16';
import {
  decodeNeighborTable,
  decodeRouteTable,
  type NeighborEntry,
  type RouteEntry,
} from './threadTables';

export type ThreadRole = 'sleepyEndDevice' | 'endDevice' | 'reed' | 'router' | 'leader';

export interface ThreadDiagnostics {
  /** Null unless the node says that it is attached. */
  role: ThreadRole | null;
  channel: number | null;
  networkName: string | null;
  extPanId: string | null;
  meshLocalPrefix: string | null;
  partitionId: number | null;
  leaderRouterId: number | null;
  extAddress: string | null;
  rloc16: number | null;
  neighbors: NeighborEntry[] | null;
  routeTable: RouteEntry[] | null;
  parentChangeCount: number | null;
  txAckRequestCount: number | null;
  txErrorRate: number | null;
  txDataPollCount: number | null;
  faultCodes: number[] | null;
}

const Attribute = {
  channel: 0x00,
  routingRole: 0x01,
  networkName: 0x02,
  extendedPanId: 0x04,
  meshLocalPrefix: 0x05,
  neighborTable: 0x07,
  routeTable: 0x08,
  partitionId: 0x09,
  leaderRouterId: 0x0d,
  parentChangeCount: 0x15,
  txAckRequestedCount: 0x19,
  txAckedCount: 0x1a,
  txDataPollCount: 0x1d,
  activeNetworkFaults: 0x3e,
  extAddress: 0x3f,
  rloc16: 0x40,
} as const;

/** RoutingRole 0 (unspecified) and 1 (unassigned) are not attached. */
const ROLES_BY_CODE = new Map<unknown, ThreadRole>([
  [2, 'sleepyEndDevice'],
  [3, 'endDevice'],
  [4, 'reed'],
  [5, 'router'],
  [6, 'leader'],
]);

/** 8 bytes of a unique local address, usually after a prefix-length byte of 64. */
const MESH_LOCAL_PREFIX_PATTERN = /^(?:40)?(fd[0-9a-f]{14})$/;

function decodeMeshLocalPrefix(value: unknown): string | null {
  return decodeOctets(value)?.match(MESH_LOCAL_PREFIX_PATTERN)?.[1] ?? null;
}

/** The counters advance during a read, so `ackedCount` can exceed `requestCount`. */
function computeTxErrorRate(requestCount: number | null, ackedCount: number | null): number | null {
  if (requestCount === null || ackedCount === null || requestCount === 0) return null;
  return Math.max(0, requestCount - ackedCount) / requestCount;
}

/** A border router has the cluster on an application endpoint instead of the root. */
function findAttachedInstance(clusters: ClusterIndex): ClusterAttributes {
  const instances = listClusterInstances(clusters, Cluster.threadDiagnostics);
  const attached = instances.find(({ attributes }) =>
    ROLES_BY_CODE.has(attributes[Attribute.routingRole]),
  );
  return (attached ?? instances[0])?.attributes ?? {};
}

export function decodeThreadDiagnostics(clusters: ClusterIndex): ThreadDiagnostics {
  const attributes = findAttachedInstance(clusters);
  const txAckRequestCount = decodeInteger(attributes[Attribute.txAckRequestedCount]);
  const txAckedCount = decodeInteger(attributes[Attribute.txAckedCount]);
  return {
    role: ROLES_BY_CODE.get(attributes[Attribute.routingRole]) ?? null,
    channel: decodeInteger(attributes[Attribute.channel]),
    networkName: decodeText(attributes[Attribute.networkName]),
    extPanId: decodeUint64Identifier(attributes[Attribute.extendedPanId]),
    meshLocalPrefix: decodeMeshLocalPrefix(attributes[Attribute.meshLocalPrefix]),
    partitionId: decodeInteger(attributes[Attribute.partitionId]),
    leaderRouterId: decodeInteger(attributes[Attribute.leaderRouterId], 0, MAX_ROUTER_ID),
    extAddress: decodeUint64Identifier(attributes[Attribute.extAddress]),
    rloc16: decodeInteger(attributes[Attribute.rloc16], 0, MAX_RLOC16),
    neighbors: decodeNeighborTable(attributes[Attribute.neighborTable]),
    routeTable: decodeRouteTable(attributes[Attribute.routeTable]),
    parentChangeCount: decodeInteger(attributes[Attribute.parentChangeCount]),
    txAckRequestCount,
    txErrorRate: computeTxErrorRate(txAckRequestCount, txAckedCount),
    txDataPollCount: decodeInteger(attributes[Attribute.txDataPollCount]),
    // A known SDK defect fills this list with zeros when it is empty.
    faultCodes: decodeList(attributes[Attribute.activeNetworkFaults], (code) =>
      decodeInteger(code, 1),
    ),
  };
}
