import { differenceBy } from 'es-toolkit/array';
import type { Snapshot, WeakPoint } from '../model';
import type { Change } from './Change';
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

export function compareWeakPoints(
  older: Snapshot,
  newer: Snapshot,
  { getNewerKey }: DeviceMatch,
): Change[] {
  const olderWeakPoints = older.weakPoints.map((weakPoint) => ({
    ...weakPoint,
    deviceKey: getNewerKey(weakPoint.deviceKey),
    peerKey: weakPoint.peerKey && getNewerKey(weakPoint.peerKey),
  }));
  // The rules skip a device whose data is missing, which is no evidence that it has recovered.
  const unreadKeys = new Set<string | null>(
    newer.devices.filter(({ readError }) => readError !== null).map(({ deviceKey }) => deviceKey),
  );
  const added = differenceBy(newer.weakPoints, olderWeakPoints, getWeakPointKey);
  const cleared = differenceBy(olderWeakPoints, newer.weakPoints, getWeakPointKey).filter(
    ({ deviceKey, peerKey }) => !unreadKeys.has(deviceKey) && !unreadKeys.has(peerKey),
  );
  return [...createChanges('weakPointAdded', added), ...createChanges('weakPointCleared', cleared)];
}
