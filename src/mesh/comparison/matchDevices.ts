import type { DeviceSnapshot } from '../model';

export interface DeviceMatch {
  /** Each pair is one physical device: its older snapshot, then its newer one. */
  pairs: [DeviceSnapshot, DeviceSnapshot][];
  olderOnly: DeviceSnapshot[];
  newerOnly: DeviceSnapshot[];
  /** Converts a device key of the older scan. The key of an unmatched device is returned as is. */
  getNewerKey: (olderKey: string) => string;
}

interface MatchRule {
  getIdentifier: (device: DeviceSnapshot) => string | null;
  isConflict?: (older: DeviceSnapshot, newer: DeviceSnapshot) => boolean;
}

/** Strongest evidence first. */
const MATCH_RULES: MatchRule[] = [
  { getIdentifier: ({ accessoryId }) => accessoryId },
  { getIdentifier: ({ extAddress }) => extAddress },
  { getIdentifier: ({ deviceKey }) => deviceKey },
  // Only its neighbors report a node's address, so one scan can have it while the other does not.
  {
    getIdentifier: ({ partitionKey, rloc16 }) =>
      partitionKey === null || rloc16 === null ? null : `${partitionKey} ${rloc16}`,
    isConflict: (older, newer) => older.extAddress !== null && newer.extAddress !== null,
  },
];

export function matchDevices(
  olderDevices: DeviceSnapshot[],
  newerDevices: DeviceSnapshot[],
): DeviceMatch {
  const pairs: DeviceMatch['pairs'] = [];
  const olderOnly = new Set(olderDevices);
  const newerOnly = new Set(newerDevices);
  for (const { getIdentifier, isConflict } of MATCH_RULES) {
    const candidates = new Map([...olderOnly].map((device) => [getIdentifier(device), device]));
    candidates.delete(null);
    for (const newer of newerOnly) {
      const older = candidates.get(getIdentifier(newer));
      if (!older || !olderOnly.has(older) || isConflict?.(older, newer)) continue;
      pairs.push([older, newer]);
      olderOnly.delete(older);
      newerOnly.delete(newer);
    }
  }
  const newerKeys = new Map(pairs.map(([older, newer]) => [older.deviceKey, newer.deviceKey]));
  return {
    pairs,
    olderOnly: [...olderOnly],
    newerOnly: [...newerOnly],
    getNewerKey: (olderKey) => newerKeys.get(olderKey) ?? olderKey,
  };
}
