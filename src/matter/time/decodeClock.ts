import { secondsInMinute } from 'date-fns/constants';
import { type ClusterIndex, getRootCluster } from '../attributes';
import { Cluster, FEATURE_MAP_ATTRIBUTE_ID } from '../clusters';
import { decodeInteger, hasBit } from '../decodeValue';
import { convertToUnixMs } from './epoch';
import { Granularity, TIME_ZONE_FEATURE_BIT, TimeAttribute } from './timeCluster';

export type TimeSource =
  'none' | 'unknown' | 'controller' | 'matterNode' | 'timeServer' | 'cloud' | 'satellite';

/** A node's clock and the phone's at the same instant. Times are ISO 8601 strings. */
export interface ClockReading {
  /** Null, like `driftSec`, if the clock is not set. */
  deviceTime: string | null;
  phoneTime: string;
  /** `deviceTime` minus `phoneTime`. */
  driftSec: number | null;
  /** Null if the node does not report it. */
  timeSource: TimeSource | null;
  granularity: number;
  /** Null without the TimeZone feature. `utcOffsetSec` is null while there is no local time. */
  timeZone: { utcOffsetSec: number | null; maxDstEntryCount: number } | null;
}

const MAX_TOLERATED_DRIFT_SEC = 60;
const MICROSECONDS_PER_MINUTE = 60_000_000;

/** TimeSourceEnum. Values 4 to 13 are variants of NTP, and 15 is PTP. */
const TIME_SOURCE_VALUES: [TimeSource, number[]][] = [
  ['none', [0]],
  ['controller', [2]],
  ['matterNode', [3]],
  ['timeServer', [4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 15]],
  ['cloud', [14]],
  ['satellite', [16]],
];

function decodeTimeSource(value: unknown): TimeSource | null {
  const enumValue = decodeInteger(value);
  if (enumValue === null) return null;
  return TIME_SOURCE_VALUES.find(([, values]) => values.includes(enumValue))?.[0] ?? 'unknown';
}

/** Rounds to minutes, because a node samples its clock once for each of the two attributes. */
function getUtcOffsetSec(utcTimeUs: number | null, localTimeUs: number | null): number | null {
  if (utcTimeUs === null || localTimeUs === null) return null;
  return Math.round((localTimeUs - utcTimeUs) / MICROSECONDS_PER_MINUTE) * secondsInMinute;
}

/** Returns null if the node has no clock. */
export function decodeClock(clusters: ClusterIndex, phoneTimeMs: number): ClockReading | null {
  const attributes = getRootCluster(clusters, Cluster.timeSynchronization);
  if (!(TimeAttribute.utcTime in attributes)) return null;
  const utcTimeUs = decodeInteger(attributes[TimeAttribute.utcTime]);
  const deviceTimeMs = utcTimeUs === null ? null : convertToUnixMs(utcTimeUs);
  const timeZone = {
    utcOffsetSec: getUtcOffsetSec(utcTimeUs, decodeInteger(attributes[TimeAttribute.localTime])),
    maxDstEntryCount: decodeInteger(attributes[TimeAttribute.dstOffsetListMaxSize], 1) ?? 1,
  };
  return {
    deviceTime: deviceTimeMs === null ? null : new Date(deviceTimeMs).toISOString(),
    phoneTime: new Date(phoneTimeMs).toISOString(),
    // Adding 0 turns -0 into 0.
    driftSec: deviceTimeMs === null ? null : Math.round((deviceTimeMs - phoneTimeMs) / 1000) + 0,
    timeSource: decodeTimeSource(attributes[TimeAttribute.timeSource]),
    granularity:
      decodeInteger(attributes[TimeAttribute.granularity], 0, Granularity.microseconds) ??
      Granularity.none,
    timeZone: hasBit(attributes[FEATURE_MAP_ATTRIBUTE_ID], TIME_ZONE_FEATURE_BIT) ? timeZone : null,
  };
}

export function isDriftExcessive(driftSec: number): boolean {
  return Math.abs(driftSec) > MAX_TOLERATED_DRIFT_SEC;
}
