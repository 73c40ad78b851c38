import { secondsInMinute } from 'date-fns/constants';

/** Positive east of Greenwich, which is the opposite sign of `getTimezoneOffset`. */
export function getPhoneUtcOffsetSec(unixMs: number): number {
  // Negation would give -0 for UTC.
  return 0 - new Date(unixMs).getTimezoneOffset() * secondsInMinute;
}
