import { difference } from 'es-toolkit/array';
import type { DeviceSnapshot } from '../model';

export interface DeviceMatch {
  /** Each pair is one physical device: its older snapshot, then its newer one. */
  pairs: [DeviceSnapshot, DeviceSnapshot][];
  olderOnly: DeviceSnapshot[];
  newerOnly: DeviceSnapshot[];
  /** Converts the key of a mesh node of the older scan. An unmatched node keeps its key. */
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

function hasRloc16({ rloc16 }: DeviceSnapshot): boolean {
  return rloc16 !== null;
}

function applyMatchRules(
  olderDevices: DeviceSnapshot[],
  newerDevices: DeviceSnapshot[],
): Omit<DeviceMatch, 'getNewerKey'> {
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
  return { pairs, olderOnly: [...olderOnly], newerOnly: [...newerOnly] };
}

export function matchDevices(
  olderDevices: DeviceSnapshot[],
  newerDevices: DeviceSnapshot[],
): DeviceMatch {
  const { pairs, olderOnly, newerOnly } = applyMatchRules(olderDevices, newerDevices);

  // A scan that cannot position an accessory or border router may hold its radio as an unnamed node.
  const olderRadios = pairs.flatMap(([older, newer]) => (hasRloc16(newer) ? [] : older));
  const newerRadios = pairs.flatMap(([older, newer]) => (hasRloc16(older) ? [] : newer));
  const radios = applyMatchRules(
    [...olderOnly, ...olderRadios].filter(hasRloc16),
    [...newerOnly, ...newerRadios].filter(hasRloc16),
  );
  const newerKeys = new Map(
    [...pairs, ...radios.pairs].map(([older, newer]) => [older.deviceKey, newer.deviceKey]),
  );
  return {
    pairs,
    olderOnly: difference(
      olderOnly,
      radios.pairs.map(([older]) => older),
    ),
    newerOnly: difference(
      newerOnly,
      radios.pairs.map(([, newer]) => newer),
    ),
    getNewerKey: (olderKey) => newerKeys.get(olderKey) ?? olderKey,
  };
}
