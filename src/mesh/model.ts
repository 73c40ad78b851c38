import { z } from 'zod';
import { DEVICE_KINDS } from '../matter/deviceKinds';
import { neighborEntrySchema, routeEntrySchema } from '../matter/threadTables';

// These schemas are the stored and exported format; docs/export-format.md describes each field.
// Times are ISO 8601 strings. Extended addresses and extended PAN IDs are 16 lowercase hex digits.

const nullableNumber = z.number().nullable();
const nullableString = z.string().nullable();

const categorySchema = z.enum([
  'threadDiag',
  'threadHidden',
  'matterWifi',
  'homeOnly',
  'nonAccessory',
  'unknown',
]);

const roleSchema = z.enum([
  'leader',
  'router',
  'borderRouter',
  'reed',
  'endDevice',
  'sleepyEndDevice',
  'unknown',
]);

const deviceKindSchema = z.enum(DEVICE_KINDS).nullable();

export const scanSchema = z.object({
  id: z.string(),
  homeId: nullableString,
  homeName: nullableString,
  startedAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
  status: z.enum(['running', 'complete', 'partial', 'failed']),
  /** The network fields repeat those of the largest partition. */
  networkName: nullableString,
  extPanId: nullableString,
  leaderRouterId: nullableNumber,
  partitionId: nullableNumber,
  /** Counts accessories, not mesh nodes. */
  deviceCount: z.number(),
  unansweredCount: z.number(),
  weakPointCount: z.number(),
  /** Why border router discovery failed, or null if it succeeded. */
  discoveryError: z.enum(['permissionDenied', 'failed']).nullable(),
  savedToHistory: z.boolean(),
  aiResultId: nullableString,
});

const partitionSchema = z.object({
  partitionKey: z.string(),
  extPanId: nullableString,
  networkName: nullableString,
  channel: nullableNumber,
  partitionId: nullableNumber,
  leaderRouterId: nullableNumber,
  leaderKey: nullableString,
  /** How many accessories report `leaderRouterId` as their leader. */
  leaderVoteCount: z.number(),
});

const lastKnownStateSchema = z.object({
  readAt: z.iso.datetime(),
  extAddress: nullableString,
  category: categorySchema,
  deviceKind: deviceKindSchema,
  role: roleSchema,
  parentKey: nullableString,
  parentName: nullableString,
  lqi: nullableNumber,
  batteryPercent: nullableNumber,
});

const deviceSchema = z.object({
  id: z.string(),
  scanId: z.string(),
  /** The accessory ID, else the extended address, else the partition key and RLOC16. */
  deviceKey: z.string(),
  accessoryId: nullableString,
  name: z.string(),
  /** Always null in storage; `applyNicknames` sets it. */
  nickname: nullableString,
  room: nullableString,
  category: categorySchema,
  deviceKind: deviceKindSchema,
  connection: z.enum(['thread', 'wifi', 'ethernet', 'bridged']).nullable(),
  manufacturer: nullableString,
  model: nullableString,
  firmwareVersion: nullableString,
  threadVersion: nullableString,
  /** Whether the app can address the accessory over Matter: it is Matter and not bridged. */
  isMatterNode: z.boolean(),
  supportsIdentify: z.boolean(),
  /** `borderRouter` marks a border router that matches no mesh node. */
  role: roleSchema,
  isBorderRouter: z.boolean(),
  rloc16: nullableNumber,
  extAddress: nullableString,
  extPanId: nullableString,
  partitionId: nullableNumber,
  partitionKey: nullableString,
  parentRloc16: nullableNumber,
  parentKey: nullableString,
  /** `rssi` and `lqi` describe the link to this device: the parent or the best router neighbor. */
  signalPeerKey: nullableString,
  rssi: nullableNumber,
  lqi: nullableNumber,
  wifiRssi: nullableNumber,
  routeTable: z.array(routeEntrySchema).nullable(),
  neighbors: z.array(neighborEntrySchema).nullable(),
  leaderRouterId: nullableNumber,
  hasBattery: z.boolean(),
  batteryPercent: nullableNumber,
  batteryDescription: nullableString,
  /** An estimate from the poll counter; no attribute reports it. */
  sleepyPollMs: nullableNumber,
  idleDurationSec: nullableNumber,
  /** The fraction of frames that went unacknowledged since boot. */
  txErrorRate: nullableNumber,
  txAckRequestCount: nullableNumber,
  parentChangeCount: nullableNumber,
  uptimeSec: nullableNumber,
  rebootCount: nullableNumber,
  activeFaults: z.array(z.string()),
  reportsFaults: z.boolean(),
  /** False only for an accessory that did not answer. */
  reachable: z.boolean(),
  /** An error code. With `reachable`, the read ended early and some values are missing. */
  readError: nullableString,
  readAt: z.iso.datetime().nullable(),
  readDurationMs: nullableNumber,
  /** Set on an accessory that did not answer but did in an earlier scan. */
  lastKnownState: lastKnownStateSchema.nullable(),
});

const linkSchema = z.object({
  scanId: z.string(),
  /** In a `parentChild` link, `from` is the parent. */
  kind: z.enum(['routerRouter', 'parentChild']),
  fromKey: z.string(),
  toKey: z.string(),
  fromRloc16: nullableNumber,
  toRloc16: nullableNumber,
  /** The `In` values are measured at `from`, the `Out` values at `to`. */
  lqiIn: nullableNumber,
  lqiOut: nullableNumber,
  rssiIn: nullableNumber,
  rssiOut: nullableNumber,
});

const weakPointSchema = z.object({
  scanId: z.string(),
  reason: z.enum(['singleParentHub', 'lowLinkQuality', 'highErrorRate', 'isolatedRouter']),
  deviceKey: z.string(),
  rloc16: nullableNumber,
  /** The other end of a `lowLinkQuality` link. */
  peerKey: nullableString,
  /** Whether links of quality 2 or better also join the two ends. */
  isRedundant: z.boolean(),
  detail: z.string(),
});

export const snapshotSchema = z.object({
  scan: scanSchema,
  partitions: z.array(partitionSchema),
  devices: z.array(deviceSchema),
  links: z.array(linkSchema),
  weakPoints: z.array(weakPointSchema),
});

export type DeviceCategory = z.infer<typeof categorySchema>;
export type DeviceRole = z.infer<typeof roleSchema>;
export type Scan = z.infer<typeof scanSchema>;
export type Partition = z.infer<typeof partitionSchema>;
export type LastKnownState = z.infer<typeof lastKnownStateSchema>;
export type DeviceSnapshot = z.infer<typeof deviceSchema>;
export type Link = z.infer<typeof linkSchema>;
export type WeakPoint = z.infer<typeof weakPointSchema>;

/** One scan with everything that it found. */
export type Snapshot = z.infer<typeof snapshotSchema>;

export type Mesh = Pick<Snapshot, 'partitions' | 'devices' | 'links'>;
