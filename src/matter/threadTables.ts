import { z } from 'zod';
import {
  decodeBoolean,
  decodeInteger,
  decodeStructList,
  decodeUint64Identifier,
  type Struct,
} from './decodeValue';
import { getRouterId, isRouterRloc16, MAX_RLOC16, MAX_ROUTER_ID } from './rloc16';

/** Matter allows an LQI up to 255, but Thread stacks report the link quality, 0 to 3. */
export const MAX_LINK_QUALITY = 3;

const MIN_RSSI_DBM = -127;

export const neighborEntrySchema = z.object({
  extAddress: z.string().nullable(),
  rloc16: z.number(),
  /** Seconds since the neighbor was last heard. A minimal child never resets it for its parent. */
  ageSec: z.number().nullable(),
  /** The quality of frames received from the neighbor. */
  lqi: z.number().nullable(),
  rssi: z.number().nullable(),
  frameErrorPercent: z.number().nullable(),
  messageErrorPercent: z.number().nullable(),
  isRxOnWhenIdle: z.boolean().nullable(),
  isFullThreadDevice: z.boolean().nullable(),
  isChild: z.boolean(),
});

export const routeEntrySchema = z.object({
  extAddress: z.string().nullable(),
  rloc16: z.number(),
  routerId: z.number(),
  /** The first router of the best indirect route, even where a direct link is cheaper. */
  nextHop: z.number().nullable(),
  /** The cost from `nextHop` onward. */
  pathCost: z.number().nullable(),
  lqiIn: z.number().nullable(),
  lqiOut: z.number().nullable(),
  ageSec: z.number().nullable(),
  isLinkEstablished: z.boolean(),
});

export type NeighborEntry = z.infer<typeof neighborEntrySchema>;
export type RouteEntry = z.infer<typeof routeEntrySchema>;

export function decodeRssi(value: unknown): number | null {
  return decodeInteger(value, MIN_RSSI_DBM, -1);
}

/** Returns the lower of two measurements, ignoring an unknown one. */
export function getLowerKnownValue(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.min(first, second);
}

const NeighborField = {
  extAddress: 0,
  age: 1,
  rloc16: 2,
  lqi: 5,
  averageRssi: 6,
  lastRssi: 7,
  frameErrorRate: 8,
  messageErrorRate: 9,
  rxOnWhenIdle: 10,
  fullThreadDevice: 11,
} as const;

function decodeNeighborEntry(row: Struct): NeighborEntry | null {
  const rloc16 = decodeInteger(row[NeighborField.rloc16], 0, MAX_RLOC16);
  if (rloc16 === null) return null;
  return {
    extAddress: decodeUint64Identifier(row[NeighborField.extAddress]),
    rloc16,
    ageSec: decodeInteger(row[NeighborField.age]),
    lqi: decodeInteger(row[NeighborField.lqi], 0, MAX_LINK_QUALITY),
    // Some firmware reports an implausibly strong average, such as -9 dBm beside a last -70 dBm.
    rssi: getLowerKnownValue(
      decodeRssi(row[NeighborField.averageRssi]),
      decodeRssi(row[NeighborField.lastRssi]),
    ),
    frameErrorPercent: decodeInteger(row[NeighborField.frameErrorRate], 0, 100),
    messageErrorPercent: decodeInteger(row[NeighborField.messageErrorRate], 0, 100),
    isRxOnWhenIdle: decodeBoolean(row[NeighborField.rxOnWhenIdle]),
    isFullThreadDevice: decodeBoolean(row[NeighborField.fullThreadDevice]),
    isChild: !isRouterRloc16(rloc16),
  };
}

const RouteField = {
  extAddress: 0,
  rloc16: 1,
  nextHop: 3,
  pathCost: 4,
  lqiIn: 5,
  lqiOut: 6,
  age: 7,
  allocated: 8,
  linkEstablished: 9,
} as const;

function decodeRouteEntry(row: Struct): RouteEntry | null {
  const rloc16 = decodeInteger(row[RouteField.rloc16], 0, MAX_RLOC16);
  if (rloc16 === null || !isRouterRloc16(rloc16) || row[RouteField.allocated] === false) {
    return null;
  }
  const isLinkEstablished = row[RouteField.linkEstablished] === true;
  return {
    extAddress: decodeUint64Identifier(row[RouteField.extAddress]),
    rloc16,
    routerId: getRouterId(rloc16),
    // NextHop 63 means none.
    nextHop: decodeInteger(row[RouteField.nextHop], 0, MAX_ROUTER_ID),
    pathCost: decodeInteger(row[RouteField.pathCost]),
    // A row without a link keeps stale qualities, and LQIOut 0 means not measured.
    lqiIn: isLinkEstablished ? decodeInteger(row[RouteField.lqiIn], 0, MAX_LINK_QUALITY) : null,
    lqiOut: isLinkEstablished ? decodeInteger(row[RouteField.lqiOut], 1, MAX_LINK_QUALITY) : null,
    ageSec: decodeInteger(row[RouteField.age]),
    isLinkEstablished,
  };
}

export function decodeNeighborTable(value: unknown): NeighborEntry[] | null {
  return decodeStructList(value, decodeNeighborEntry);
}

export function decodeRouteTable(value: unknown): RouteEntry[] | null {
  return decodeStructList(value, decodeRouteEntry);
}

/**
 * A router lists itself with no next hop, no link and an age of 0, and often without its address.
 * On a router-eligible child, a row of this form is the parent instead.
 */
export function isOwnRouteEntry(entry: RouteEntry): boolean {
  return entry.nextHop === null && !entry.isLinkEstablished && entry.ageSec === 0;
}
