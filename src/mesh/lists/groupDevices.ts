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

/** Returns the non-empty groups. Each has its border routers first and is otherwise by name. */
export function groupDevices(devices: DeviceSnapshot[]): DeviceGroup[] {
  const sortedDevices = sortBy(sortByName(devices), [({ isBorderRouter }) => !isBorderRouter]);
  return CATEGORY_ORDER.map((category) => ({
    category,
    devices: sortedDevices.filter((device) => device.category === category),
  })).filter((group) => group.devices.length > 0);
}
