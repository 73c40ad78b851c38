import { millisecondsInWeek } from 'date-fns/constants';

/** Returns a zone's total offset from UTC at an instant, in seconds. */
type UtcOffsetLookup = (unixMs: number) => number;

export interface OffsetPeriod {
  offsetSec: number;
  /** Null for the period that has already begun. */
  startMs: number | null;
  /** Null if no further change is known. */
  endMs: number | null;
}

/** A node's local time is UTC plus `zoneOffsetSec` plus the offset of the current DST period. */
interface TimeZonePlan {
  zoneOffsetSec: number;
  dstPeriods: OffsetPeriod[];
}

/** Five years of seasonal changes. A command has to fit in one IPv6 packet. */
const MAX_PERIOD_COUNT = 10;

/** A zone that keeps its offset for a year has no DST. */
const SEARCH_DURATION_MS = 53 * millisecondsInWeek;

/** Hermes has no API that lists a zone's transitions, so they are found by sampling and bisection. */
function findNextTransitionMs(getUtcOffsetSec: UtcOffsetLookup, fromMs: number): number | null {
  const offsetSec = getUtcOffsetSec(fromMs);
  let beforeMs = fromMs;
  while (getUtcOffsetSec(beforeMs + millisecondsInWeek) === offsetSec) {
    beforeMs += millisecondsInWeek;
    if (beforeMs > fromMs + SEARCH_DURATION_MS) return null;
  }
  let afterMs = beforeMs + millisecondsInWeek;
  while (afterMs - beforeMs > 1) {
    const middleMs = Math.floor((beforeMs + afterMs) / 2);
    if (getUtcOffsetSec(middleMs) === offsetSec) beforeMs = middleMs;
    else afterMs = middleMs;
  }
  return afterMs;
}

function listOffsetPeriods(getUtcOffsetSec: UtcOffsetLookup, nowMs: number): OffsetPeriod[] {
  const periods: OffsetPeriod[] = [];
  let startMs: number | null = null;
  do {
    const endMs = findNextTransitionMs(getUtcOffsetSec, startMs ?? nowMs);
    periods.push({ offsetSec: getUtcOffsetSec(startMs ?? nowMs), startMs, endMs });
    startMs = endMs;
  } while (startMs !== null && periods.length < MAX_PERIOD_COUNT);
  return periods;
}

/**
 * Splits a zone into a standard offset and DST periods. The standard offset is the lowest one
 * ahead, since a past one may be obsolete. A zone without DST still gets one period, because a
 * node with an empty DST list has no local time.
 */
export function planTimeZone(
  getUtcOffsetSec: UtcOffsetLookup,
  nowMs: number,
  maxDstEntryCount: number,
): TimeZonePlan {
  const periods = listOffsetPeriods(getUtcOffsetSec, nowMs);
  const zoneOffsetSec = Math.min(...periods.map(({ offsetSec }) => offsetSec));
  const dstPeriods = periods
    .slice(0, maxDstEntryCount)
    .map((period) => ({ ...period, offsetSec: period.offsetSec - zoneOffsetSec }));
  return { zoneOffsetSec, dstPeriods };
}
