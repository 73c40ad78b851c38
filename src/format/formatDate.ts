import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

// Times and dates follow the phone's locale and time zone.

function formatTime(isoTime: string): string {
  return new Date(isoTime).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

function formatCalendarDate(isoTime: string): string {
  const year = isThisYear(isoTime) ? undefined : 'numeric';
  return new Date(isoTime).toLocaleDateString(undefined, { year, month: 'short', day: 'numeric' });
}

function formatDay(isoTime: string): string {
  if (isToday(isoTime)) return 'Today';
  return isYesterday(isoTime) ? 'Yesterday' : formatCalendarDate(isoTime);
}

/** For a label: "Today, 9:38" or "Jan 5, 9:38". */
export function formatDateTime(isoTime: string): string {
  return `${formatDay(isoTime)}, ${formatTime(isoTime)}`;
}

/** For use after a verb: "at 9:38", "yesterday at 9:38" or "on Jan 5 at 9:38". */
export function formatTimePhrase(isoTime: string): string {
  const time = `at ${formatTime(isoTime)}`;
  if (isToday(isoTime)) return time;
  return isYesterday(isoTime) ? `yesterday ${time}` : `on ${formatCalendarDate(isoTime)} ${time}`;
}
