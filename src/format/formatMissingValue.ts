import type { DeviceSnapshot } from '../mesh/model';

/** A refusal is an answer, while a read that ended early does not show what a device supports. */
export function hasAnsweredInFull({ reachable, readError }: DeviceSnapshot): boolean {
  return reachable && (readError === null || readError === 'refused');
}

/** Says why a device has no value for an attribute. */
export function formatMissingValue(device: DeviceSnapshot): string {
  return hasAnsweredInFull(device) ? 'Not supported' : 'No response';
}
