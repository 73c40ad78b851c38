import { getDisplayName } from '../mesh/devices';
import type { DeviceSnapshot } from '../mesh/model';
import { joinNames } from './joinText';

const MAX_NAME_COUNT = 5;
const SHORTENED_NAME_COUNT = 3;

/** Names a few devices in full, and many as "Back door, Hall light, Side gate and 9 more". */
export function formatDeviceNames(devices: DeviceSnapshot[]): string {
  const names = devices.map(getDisplayName);
  if (names.length <= MAX_NAME_COUNT) return joinNames(names);
  const omittedCount = names.length - SHORTENED_NAME_COUNT;
  return joinNames([...names.slice(0, SHORTENED_NAME_COUNT), `${omittedCount} more`]);
}
