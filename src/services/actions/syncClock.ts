import type { ClockReading } from '../../matter/time/decodeClock';
import type { TimeZoneOutcome } from '../home/writeTime';
import type { Services } from '../Services';
import { type ActionFailure, getActionFailure, isUnanswered } from './ActionFailure';
import { saveTimeSyncRecord } from './actionLogs';

export interface SyncResult {
  failure: ActionFailure | null;
  /** Null after a failure. */
  timeZoneOutcome: TimeZoneOutcome | null;
  /** The clock as read afterwards. Null if that was not possible. */
  reading: ClockReading | null;
  /** False if the `TimeSyncRecord` could not be stored. */
  isRecorded: boolean;
}

/** Sends the phone's time, records the attempt, and re-reads the clock. Never rejects. */
export async function syncClock(
  { homeGateway, storage }: Pick<Services, 'homeGateway' | 'storage'>,
  accessoryId: string,
  { deviceTime, phoneTime, driftSec, timeSource }: ClockReading,
): Promise<SyncResult> {
  const { failure, timeZoneOutcome } = await homeGateway.writeTime(accessoryId, new Date()).then(
    (outcome) => ({ failure: null, timeZoneOutcome: outcome }),
    (error: unknown) => ({ failure: getActionFailure(error), timeZoneOutcome: null }),
  );
  const appliedAt = failure ? null : new Date().toISOString();
  const record = { accessoryId, deviceTime, phoneTime, driftSec, timeSource, appliedAt };
  const isRecorded = await saveTimeSyncRecord(storage, record).then(
    () => true,
    () => false,
  );
  const reading = isUnanswered(failure)
    ? null
    : await homeGateway.readTime(accessoryId).catch(() => null);
  return { failure, timeZoneOutcome, reading, isRecorded };
}
