import type { DeviceSnapshot } from './model';

export const LOW_BATTERY_PERCENT = 20;

export function getDisplayName({ nickname, name }: DeviceSnapshot): string {
  return nickname ?? name;
}

export function isAccessory({ accessoryId }: DeviceSnapshot): boolean {
  return accessoryId !== null;
}

export function isRouter({ role }: Pick<DeviceSnapshot, 'role'>): boolean {
  return role === 'router' || role === 'leader';
}

export function isLeader({ role }: DeviceSnapshot): boolean {
  return role === 'leader';
}

/** A child that hides its diagnostics has a parent but no known role. */
export function isChild({ role, parentKey }: DeviceSnapshot): boolean {
  return (
    parentKey !== null || role === 'reed' || role === 'endDevice' || role === 'sleepyEndDevice'
  );
}

export function isUnmatchedBorderRouter({ role }: DeviceSnapshot): boolean {
  return role === 'borderRouter';
}

export function isThreadAccessory({ category }: DeviceSnapshot): boolean {
  return category === 'threadDiag' || category === 'threadHidden';
}

/** An accessory that has never answered could be on any kind of network. */
export function isPossibleThreadAccessory(device: DeviceSnapshot): boolean {
  return isThreadAccessory(device) || device.category === 'unknown';
}

export function isLowBattery(batteryPercent: number | null): boolean {
  return batteryPercent !== null && batteryPercent < LOW_BATTERY_PERCENT;
}

/** A refusal is an answer, while a read that ended early does not show what a device supports. */
export function hasAnsweredInFull({ reachable, readError }: DeviceSnapshot): boolean {
  return reachable && (readError === null || readError === 'refused');
}
