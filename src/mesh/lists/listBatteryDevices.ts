import { sortBy } from 'es-toolkit/array';
import { isAccessory, isLowBattery } from '../devices';
import type { DeviceSnapshot } from '../model';
import { sortByName } from './sortByName';

export type BatteryFilter = 'all' | 'low' | 'unknown';

const PREDICATES_BY_FILTER: Record<BatteryFilter, (batteryPercent: number | null) => boolean> = {
  all: () => true,
  low: isLowBattery,
  unknown: (batteryPercent) => batteryPercent === null,
};

/** Some sleepy accessories have no Power Source cluster, and one that did not answer has no role. */
function isBatteryAccessory(device: DeviceSnapshot): boolean {
  const { role, batteryPercent } = device.lastKnownState ?? device;
  return (
    isAccessory(device) &&
    (device.hasBattery || batteryPercent !== null || role === 'sleepyEndDevice')
  );
}

/** Sorts from the lowest level. A last known level only orders the devices that have no level. */
export function listBatteryDevices(
  devices: DeviceSnapshot[],
  filter: BatteryFilter,
): DeviceSnapshot[] {
  const matches = devices.filter(
    (device) => isBatteryAccessory(device) && PREDICATES_BY_FILTER[filter](device.batteryPercent),
  );
  return sortBy(sortByName(matches), [
    ({ batteryPercent }) => batteryPercent ?? Infinity,
    ({ lastKnownState }) => lastKnownState?.batteryPercent ?? Infinity,
  ]);
}
