import type { Tone } from '../constants/theme';
import { isAccessory } from '../mesh/devices';
import type { Diagnosis } from '../mesh/diagnosis/diagnoseDevices';
import type { DeviceSnapshot } from '../mesh/model';

export function describeStatus(
  device: DeviceSnapshot,
  diagnosis: Diagnosis | undefined,
): { label: string; tone: Tone } {
  if (diagnosis?.cause === 'asleep') return { label: 'Likely asleep', tone: 'neutral' };
  if (!device.reachable) return { label: 'No response', tone: 'error' };
  if (device.readError !== null) return { label: 'Partly read', tone: 'warning' };
  // A border router answers discovery itself. Any other non-accessory is known only from tables.
  return isAccessory(device) || device.isBorderRouter
    ? { label: 'Online', tone: 'success' }
    : { label: 'In the mesh', tone: 'neutral' };
}
