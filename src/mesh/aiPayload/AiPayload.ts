import type { NeighborEntry, RouteEntry } from '../../matter/threadTables';
import type { Diagnosis } from '../diagnosis/diagnoseDevices';
import type { DeviceSnapshot, LastKnownState, Link, Scan, WeakPoint } from '../model';

// Everything that a language model may learn about a scan; docs/privacy.md describes each field.
// An unknown value is omitted. A string that is neither an enum nor a name is an alias.

// These lists are the allowlist of fields that are copied unchanged: numbers and enums only.

export const DEVICE_FIELDS = [
  'category',
  'deviceKind',
  'role',
  'lqi',
  'rssi',
  'wifiRssi',
  'batteryPercent',
  'txAckRequestCount',
  'parentChangeCount',
  'uptimeSec',
  'rebootCount',
] as const;
export const LAST_KNOWN_FIELDS = ['role', 'lqi', 'batteryPercent'] as const;
export const NEIGHBOR_FIELDS = ['lqi', 'rssi', 'ageSec', 'frameErrorPercent'] as const;
export const ROUTE_FIELDS = ['pathCost', 'lqiIn', 'lqiOut'] as const;
export const LINK_FIELDS = ['lqiIn', 'lqiOut', 'rssiIn', 'rssiOut'] as const;

/** Any other `readError` is sent as `failed`. */
export const READ_ERROR_CODES = ['timeout', 'unreachable', 'refused', 'failed'] as const;

type CopiedFields<Source, Fields extends readonly (keyof Source)[]> = Partial<
  Pick<Source, Fields[number]>
>;

export interface PayloadNeighbor extends CopiedFields<NeighborEntry, typeof NEIGHBOR_FIELDS> {
  node: string;
}

export interface PayloadRoute extends CopiedFields<RouteEntry, typeof ROUTE_FIELDS> {
  node: string;
  nextHop?: string;
}

export interface PayloadLastKnown extends CopiedFields<LastKnownState, typeof LAST_KNOWN_FIELDS> {
  ageSec: number;
  parent?: string;
}

export interface PayloadNode extends CopiedFields<DeviceSnapshot, typeof DEVICE_FIELDS> {
  id: string;
  /** `name` and `room` are present only with `includeNames`. */
  name?: string;
  room?: string;
  isBorderRouter?: true;
  partition?: number;
  parent?: string;
  childCount?: number;
  txErrorRate?: number;
  faults?: string[];
  isUnanswered?: true;
  readError?: (typeof READ_ERROR_CODES)[number];
  likelyCause?: Diagnosis['cause'];
  lastKnown?: PayloadLastKnown;
  neighbors?: PayloadNeighbor[];
  routes?: PayloadRoute[];
}

interface PayloadPartition {
  id: number;
  network?: string;
  /** Present only with `includeNames`. */
  networkName?: string;
  channel?: number;
  leader?: string;
}

interface PayloadLink extends CopiedFields<Link, typeof LINK_FIELDS> {
  from: string;
  to: string;
}

interface PayloadWeakPoint extends Pick<WeakPoint, 'reason' | 'isRedundant'> {
  node: string;
  peer?: string;
}

export type TrimmedPart = 'neighborTables' | 'routeTables' | 'healthyChildren';

export interface AiPayload {
  scan: Pick<Scan, 'status' | 'unansweredCount'> & {
    accessoryCount: number;
    isDiscoveryComplete: boolean;
  };
  /** What was removed to fit the size limit. */
  trimmed: TrimmedPart[];
  partitions: PayloadPartition[];
  weakPoints: PayloadWeakPoint[];
  nodes: PayloadNode[];
  /** A parent link is described by its child's `parent`, `lqi` and `rssi`. */
  routerLinks: PayloadLink[];
}

export interface AiPayloadOptions {
  includeNames: boolean;
}
