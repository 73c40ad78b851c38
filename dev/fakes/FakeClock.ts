import { z } from 'zod';
import type { ClusterAttributes } from '../../src/matter/attributes';
import { FEATURE_MAP_ATTRIBUTE_ID } from '../../src/matter/clusters';
import { decodeInteger, hasBit } from '../../src/matter/decodeValue';
import { MatterStatus, TIME_NOT_ACCEPTED_STATUS } from '../../src/matter/statusCodes';
import { convertToEpochUs } from '../../src/matter/time/epoch';
import {
  Granularity,
  TIME_ZONE_FEATURE_BIT,
  TimeAttribute,
  TimeCommand,
} from '../../src/matter/time/timeCluster';
import { createRefusal } from './createRefusal';

const MICROSECONDS_PER_SECOND = 1_000_000;
const ADMIN_TIME_SOURCE = 2;

/** A capture may give UTCTime in this form, to script a drift that does not depend on the date. */
const scriptedDriftSchema = z.object({ driftSec: z.number() });

/** Tags: UTCTime, Granularity. */
const setUtcTimeSchema = z.object({ 0: z.int(), 1: z.int() });
/** Tags: Offset, ValidAt. */
const timeZoneListSchema = z.array(z.object({ 0: z.int(), 1: z.int() }));
/** Tags: Offset, ValidStarting, ValidUntil. */
const dstOffsetListSchema = z.array(z.object({ 0: z.int(), 1: z.int(), 2: z.int().nullable() }));

/** A running Time Synchronization cluster that answers commands as Matter's reference server does. */
export class FakeClock {
  private readonly attributes: ClusterAttributes;
  /** The node's time minus the host's. Null while the clock is not set. */
  private driftUs: number | null = null;

  constructor(attributes: ClusterAttributes) {
    this.attributes = attributes;
    const utcTime = attributes[TimeAttribute.utcTime];
    const script = scriptedDriftSchema.safeParse(utcTime).data;
    if (script) this.driftUs = script.driftSec * MICROSECONDS_PER_SECOND;
    else if (typeof utcTime === 'number') this.driftUs = utcTime - convertToEpochUs(Date.now());
  }

  readAttribute(attributeId: number): unknown {
    if (attributeId === TimeAttribute.utcTime) return this.getUtcTime();
    if (attributeId === TimeAttribute.localTime) return this.getLocalTime();
    return this.attributes[attributeId];
  }

  invokeCommand(commandId: number, fields: ClusterAttributes): void {
    const hasTimeZone = hasBit(this.attributes[FEATURE_MAP_ATTRIBUTE_ID], TIME_ZONE_FEATURE_BIT);
    if (commandId === TimeCommand.setUtcTime) this.setUtcTime(fields);
    else if (hasTimeZone && commandId === TimeCommand.setTimeZone) this.setTimeZone(fields[0]);
    else if (hasTimeZone && commandId === TimeCommand.setDstOffset) this.setDstOffset(fields[0]);
    else throw createRefusal(MatterStatus.unsupportedCommand);
  }

  private getUtcTime(): number | null {
    return this.driftUs === null ? null : convertToEpochUs(Date.now()) + this.driftUs;
  }

  private getLocalTime(): number | null {
    const utcTime = this.getUtcTime();
    if (utcTime === null) return null;
    const [zone] = timeZoneListSchema.parse(this.attributes[TimeAttribute.timeZone] ?? []);
    const dstEntry = dstOffsetListSchema
      .parse(this.attributes[TimeAttribute.dstOffset] ?? [])
      .find(({ 1: start, 2: end }) => start <= utcTime && utcTime < (end ?? Infinity));
    return zone && dstEntry ? utcTime + (zone[0] + dstEntry[0]) * MICROSECONDS_PER_SECOND : null;
  }

  private setUtcTime(fields: unknown): void {
    const { 0: utcTime, 1: granularity } = setUtcTimeSchema.parse(fields);
    const currentGranularity = decodeInteger(this.attributes[TimeAttribute.granularity]) ?? 0;
    if (granularity === Granularity.none || granularity < currentGranularity) {
      throw createRefusal(MatterStatus.failure, TIME_NOT_ACCEPTED_STATUS);
    }
    this.driftUs = utcTime - convertToEpochUs(Date.now());
    this.attributes[TimeAttribute.granularity] = granularity;
    this.attributes[TimeAttribute.timeSource] = ADMIN_TIME_SOURCE;
  }

  private setTimeZone(list: unknown): void {
    const [firstZone] = timeZoneListSchema.parse(list);
    if (firstZone?.[1] !== 0) throw createRefusal(MatterStatus.constraintError);
    this.attributes[TimeAttribute.timeZone] = list;
    this.attributes[TimeAttribute.dstOffset] = [];
  }

  private setDstOffset(list: unknown): void {
    const entries = dstOffsetListSchema.parse(list);
    const maxEntryCount = decodeInteger(this.attributes[TimeAttribute.dstOffsetListMaxSize]) ?? 1;
    if (entries.length > maxEntryCount) throw createRefusal(MatterStatus.resourceExhausted);
    let previousEnd = 0;
    for (const { 1: start, 2: end } of entries) {
      const isOrdered = previousEnd <= start && start < (end ?? Infinity);
      if (!isOrdered) throw createRefusal(MatterStatus.constraintError);
      previousEnd = end ?? Infinity;
    }
    this.attributes[TimeAttribute.dstOffset] = entries;
  }
}
