import type { TypedFields, TypedValue } from '../attributes';
import { convertToEpochUs } from './epoch';
import type { OffsetPeriod } from './planTimeZone';
import { Granularity } from './timeCluster';

const SetUtcTimeField = { utcTime: 0, granularity: 1 } as const;
const TimeZoneField = { offset: 0, validAt: 1, name: 2 } as const;
const DstOffsetField = { offset: 0, validStarting: 1, validUntil: 2 } as const;

const EPOCH_START: TypedValue = { type: 'unsigned', value: 0 };

function encodeTime(unixMs: number): TypedValue {
  return { type: 'unsigned', value: convertToEpochUs(unixMs) };
}

/** SetTimeZone and SetDSTOffset each have one field, a list of structures. */
function encodeListCommand(entries: TypedFields[]): TypedFields {
  return { 0: { type: 'array', value: entries.map((value) => ({ type: 'structure', value })) } };
}

/** A node answers TimeNotAccepted to a granularity below its current one. */
export function encodeSetUtcTime(unixMs: number, currentGranularity: number): TypedFields {
  const granularity = Math.max(Granularity.seconds, currentGranularity);
  return {
    [SetUtcTimeField.utcTime]: encodeTime(unixMs),
    [SetUtcTimeField.granularity]: { type: 'unsigned', value: granularity },
  };
}

export function encodeSetTimeZone(zoneOffsetSec: number, zoneName: string): TypedFields {
  return encodeListCommand([
    {
      [TimeZoneField.offset]: { type: 'signed', value: zoneOffsetSec },
      [TimeZoneField.validAt]: EPOCH_START,
      [TimeZoneField.name]: { type: 'string', value: zoneName },
    },
  ]);
}

export function encodeSetDstOffset(periods: OffsetPeriod[]): TypedFields {
  return encodeListCommand(
    periods.map(({ offsetSec, startMs, endMs }) => ({
      [DstOffsetField.offset]: { type: 'signed', value: offsetSec },
      [DstOffsetField.validStarting]: startMs === null ? EPOCH_START : encodeTime(startMs),
      [DstOffsetField.validUntil]: endMs === null ? { type: 'null' } : encodeTime(endMs),
    })),
  );
}
