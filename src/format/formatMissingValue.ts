import { hasAnsweredInFull } from '../mesh/devices';
import type { DeviceSnapshot } from '../mesh/model';

/** Says why a device has no value for an attribute. */
export function formatMissingValue(device: DeviceSnapshot): string {
  return hasAnsweredInFull(device) ? 'Not supported' : 'No response';
}
