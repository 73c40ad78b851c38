import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { formatCount } from './formatCount';

/** Gives a duration in its largest unit and the next one: "12 days 4 h", "2 min 5 s", "0 s". */
export function formatDuration(durationSec: number): string {
  const dayCount = Math.floor(durationSec / secondsInDay);
  const hourCount = Math.floor((durationSec % secondsInDay) / secondsInHour);
  const minuteCount = Math.floor((durationSec % secondsInHour) / secondsInMinute);
  const secondCount = Math.floor(durationSec % secondsInMinute);
  const parts = [
    dayCount > 0 && formatCount(dayCount, 'day'),
    hourCount > 0 && `${hourCount} h`,
    minuteCount > 0 && `${minuteCount} min`,
    secondCount > 0 && `${secondCount} s`,
  ];
  const firstIndex = parts.findIndex(Boolean);
  if (firstIndex === -1) return '0 s';
  return parts
    .slice(firstIndex, firstIndex + 2)
    .filter(Boolean)
    .join(' ');
}
