import type { Snapshot } from '../model';

/** Returns the keys of the accessories whose read failed or ended early. */
export function collectUnreadKeys({ devices }: Snapshot): Set<string | null> {
  return new Set(
    devices.filter(({ readError }) => readError !== null).map(({ deviceKey }) => deviceKey),
  );
}
