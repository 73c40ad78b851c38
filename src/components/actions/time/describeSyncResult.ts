import { describeActionFailure } from '../../../format/describeActionFailure';
import { TIME_NOT_ACCEPTED_STATUS } from '../../../matter/statusCodes';
import { isDriftExcessive } from '../../../matter/time/decodeClock';
import type { SyncResult } from '../../../services/actions/syncClock';

interface SyncDescription {
  tone: 'success' | 'warning' | 'error';
  title: string;
  message: string;
}

export function describeSyncResult(result: SyncResult): SyncDescription {
  const { failure, timeZoneOutcome, reading } = result;
  if (failure) {
    const message =
      failure.clusterStatus === TIME_NOT_ACCEPTED_STATUS
        ? 'The accessory refused the time. It may prefer its own time source.'
        : describeActionFailure(failure);
    return { tone: 'error', title: 'Could not set the clock', message };
  }
  if (timeZoneOutcome === 'failed') {
    return {
      tone: 'warning',
      title: 'Time set, but not the time zone',
      message: 'It may show the wrong hour. Tap Apply to try again.',
    };
  }
  if (!reading) {
    return {
      tone: 'warning',
      title: 'Time sent',
      message: 'It accepted the time, but its clock could not be read again to check.',
    };
  }
  if (reading.driftSec === null || isDriftExcessive(reading.driftSec)) {
    return {
      tone: 'warning',
      title: 'Its clock is still wrong',
      message: 'It accepted the time but does not report it. Tap Apply to try again.',
    };
  }
  const subject = timeZoneOutcome === 'applied' ? 'time and time zone' : 'time';
  return { tone: 'success', title: 'Clock set', message: `It now has your phone’s ${subject}.` };
}
