import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isToday } from 'date-fns/isToday';
import type { TimeSource } from '../../../matter/time/decodeClock';

/** Network delay and clocks that count whole seconds make a smaller drift meaningless. */
const MAX_MEASUREMENT_ERROR_SEC = 2;

export const TIME_SOURCE_LABELS: Record<TimeSource, string> = {
  none: 'None',
  unknown: 'Unknown',
  controller: 'Set by a controller',
  matterNode: 'Another Matter device',
  timeServer: 'Time server',
  cloud: 'Its maker’s cloud',
  satellite: 'Satellite',
};

function formatSign(value: number): string {
  if (value === 0) return '';
  return value < 0 ? '−' : '+';
}

export function formatDrift(driftSec: number): string {
  return `${formatSign(driftSec)}${Math.abs(driftSec).toLocaleString()} s`;
}

export function describeDrift(driftSec: number): string {
  if (Math.abs(driftSec) <= MAX_MEASUREMENT_ERROR_SEC) return 'Its clock matches your phone';
  const duration = formatDistanceStrict(0, driftSec * 1000);
  return `Its clock is ${duration} ${driftSec < 0 ? 'behind' : 'ahead'}`;
}

/** In the phone's time zone, with the date unless it is today. */
export function formatClockTime(unixMs: number): string {
  const date = new Date(unixMs);
  return isToday(date) ? date.toLocaleTimeString() : date.toLocaleString();
}

/** "UTC", "UTC+2" or "UTC−3:30". */
export function formatUtcOffset(offsetSec: number): string {
  if (offsetSec === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetSec) / secondsInHour);
  const minutes = (Math.abs(offsetSec) % secondsInHour) / secondsInMinute;
  const minutesText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${formatSign(offsetSec)}${hours}${minutesText}`;
}
