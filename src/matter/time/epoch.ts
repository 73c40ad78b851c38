/** Matter counts microseconds from 2000-01-01T00:00:00Z. */
const MATTER_EPOCH_UNIX_MS = 946_684_800_000;

export function convertToEpochUs(unixMs: number): number {
  return (unixMs - MATTER_EPOCH_UNIX_MS) * 1000;
}

export function convertToUnixMs(epochUs: number): number {
  return Math.round(epochUs / 1000) + MATTER_EPOCH_UNIX_MS;
}
