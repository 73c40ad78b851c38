import { deburr } from 'es-toolkit/string';
import type { DeviceSnapshot } from '../model';

/** The iOS keyboard types a curly apostrophe, while a name may hold either kind. */
function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/[‘’]/g, "'");
}

/** Returns the devices whose name, nickname and room together contain every word of `query`. */
export function searchDevices(devices: DeviceSnapshot[], query: string): DeviceSnapshot[] {
  const words = normalizeSearchText(query).match(/\S+/g);
  if (!words) return devices;
  return devices.filter(({ name, nickname, room }) => {
    const searchText = normalizeSearchText([name, nickname, room].join(' '));
    return words.every((word) => searchText.includes(word));
  });
}
