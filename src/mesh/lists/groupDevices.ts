import { sortBy } from 'es-toolkit/array';
import type { DeviceCategory, DeviceSnapshot } from '../model';
import { sortByName } from './sortByName';

interface DeviceGroup {
  category: DeviceCategory;
  devices: DeviceSnapshot[];
}

const CATEGORY_ORDER: DeviceCategory[] = [
  'unknown',
  'threadDiag',
  'threadHidden',
  'matterWifi',
  'homeOnly',
  'nonAccessory',
];

/** Returns the non-empty groups, each by name after its unanswered devices and border routers. */
export function groupDevices(devices: DeviceSnapshot[]): DeviceGroup[] {
  const sortedDevices = sortBy(sortByName(devices), [
    'reachable',
    ({ isBorderRouter }) => !isBorderRouter,
  ]);
  return CATEGORY_ORDER.map((category) => ({
    category,
    devices: sortedDevices.filter((device) => device.category === category),
  })).filter((group) => group.devices.length > 0);
}
