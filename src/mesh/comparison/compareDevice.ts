import { difference } from 'es-toolkit/array';
import { isUnmatchedBorderRouter } from '../devices';
import type { DeviceSnapshot } from '../model';
import type { Change } from './Change';
import type { DeviceMatch } from './matchDevices';

export const MIN_BATTERY_DROP_POINTS = 10;

function compareReachability(older: DeviceSnapshot, newer: DeviceSnapshot): Change[] {
  const { deviceKey, reachable } = newer;
  if (older.reachable === reachable) return [];
  return [{ kind: reachable ? 'startedAnswering' : 'stoppedAnswering', deviceKey }];
}

/** The role of an accessory that did not answer is inferred, and can differ from its own report. */
function hasKnownRole(device: DeviceSnapshot): boolean {
  return device.reachable && device.role !== 'unknown' && !isUnmatchedBorderRouter(device);
}

function compareRole(older: DeviceSnapshot, newer: DeviceSnapshot): Change[] {
  const { deviceKey, role: newerRole } = newer;
  if (!hasKnownRole(older) || !hasKnownRole(newer) || older.role === newerRole) return [];
  return [{ kind: 'roleChanged', deviceKey, olderRole: older.role, newerRole }];
}

function compareParent(older: DeviceSnapshot, newer: DeviceSnapshot, match: DeviceMatch): Change[] {
  const { deviceKey, parentKey: newerParentKey } = newer;
  if (older.parentKey === null || newerParentKey === null) return [];
  const olderParentKey = match.getNewerKey(older.parentKey);
  if (olderParentKey === newerParentKey) return [];
  return [{ kind: 'parentChanged', deviceKey, olderParentKey, newerParentKey }];
}

function compareBattery(older: DeviceSnapshot, newer: DeviceSnapshot): Change[] {
  const olderPercent = older.batteryPercent;
  const { deviceKey, batteryPercent: newerPercent } = newer;
  if (olderPercent === null || newerPercent === null) return [];
  if (olderPercent - newerPercent < MIN_BATTERY_DROP_POINTS) return [];
  return [{ kind: 'batteryDropped', deviceKey, olderPercent, newerPercent }];
}

function compareFaults(older: DeviceSnapshot, newer: DeviceSnapshot): Change[] {
  const { deviceKey, activeFaults, readError } = newer;
  const addedFaults = difference(activeFaults, older.activeFaults);
  // A read that ended early may not have reached the fault lists.
  const clearedFaults = readError === null ? difference(older.activeFaults, activeFaults) : [];
  return [
    ...addedFaults.map((fault): Change => ({ kind: 'faultAdded', deviceKey, fault })),
    ...clearedFaults.map((fault): Change => ({ kind: 'faultCleared', deviceKey, fault })),
  ];
}

/** Compares two snapshots of one physical device. */
export function compareDevice(
  older: DeviceSnapshot,
  newer: DeviceSnapshot,
  match: DeviceMatch,
): Change[] {
  return [
    ...compareReachability(older, newer),
    ...compareRole(older, newer),
    ...compareParent(older, newer, match),
    ...compareBattery(older, newer),
    ...compareFaults(older, newer),
  ];
}
