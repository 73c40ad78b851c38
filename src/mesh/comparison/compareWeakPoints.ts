import { differenceBy } from 'es-toolkit/array';
import type { Snapshot, WeakPoint } from '../model';
import type { Change } from './Change';
import { collectUnreadKeys } from './collectUnreadKeys';
import { getPairKey } from './compareLinks';
import type { DeviceMatch } from './matchDevices';

function getWeakPointKey({ reason, deviceKey, peerKey }: WeakPoint): string {
  return reason + getPairKey(deviceKey, peerKey);
}

function createChanges(
  kind: 'weakPointAdded' | 'weakPointCleared',
  weakPoints: WeakPoint[],
): Change[] {
  return weakPoints.map(({ deviceKey, reason, peerKey }) => ({ kind, deviceKey, reason, peerKey }));
}

/** The rules skip a device whose data is missing, which is no evidence that it was healthy. */
function listComparableWeakPoints({ weakPoints }: Snapshot, other: Snapshot): WeakPoint[] {
  const unreadKeys = collectUnreadKeys(other);
  return weakPoints.filter(
    ({ deviceKey, peerKey }) => !unreadKeys.has(deviceKey) && !unreadKeys.has(peerKey),
  );
}

export function compareWeakPoints(
  older: Snapshot,
  newer: Snapshot,
  { getNewerKey }: DeviceMatch,
): Change[] {
  const convertKeys = (weakPoint: WeakPoint): WeakPoint => ({
    ...weakPoint,
    deviceKey: getNewerKey(weakPoint.deviceKey),
    peerKey: weakPoint.peerKey && getNewerKey(weakPoint.peerKey),
  });
  const added = differenceBy(
    listComparableWeakPoints(newer, older),
    older.weakPoints.map(convertKeys),
    getWeakPointKey,
  );
  const cleared = differenceBy(
    listComparableWeakPoints(older, newer).map(convertKeys),
    newer.weakPoints,
    getWeakPointKey,
  );
  return [...createChanges('weakPointAdded', added), ...createChanges('weakPointCleared', cleared)];
}
