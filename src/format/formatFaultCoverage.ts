import { hasAnsweredInFull, isAccessory } from '../mesh/devices';
import type { DeviceSnapshot } from '../mesh/model';
import { formatAccessoryCount } from './formatCount';

function formatSentence(count: number, singular: string, plural = singular): string | null {
  if (count === 0) return null;
  return `${formatAccessoryCount(count)} ${count === 1 ? singular : plural}.`;
}

/** Says how many accessories report no faults, and how many gave no fault list and why. */
export function formatFaultCoverage(devices: DeviceSnapshot[]): string {
  const accessories = devices.filter(
    (device) => isAccessory(device) && device.activeFaults.length === 0,
  );
  const unreported = accessories.filter(({ reportsFaults }) => !reportsFaults);
  const unsupportedCount = unreported.filter(hasAnsweredInFull).length;
  return [
    formatSentence(accessories.length - unreported.length, 'reports no faults', 'report no faults'),
    formatSentence(
      unsupportedCount,
      'does not report faults, and could still have one',
      'do not report faults, and could still have one',
    ),
    formatSentence(unreported.length - unsupportedCount, 'did not answer'),
  ]
    .filter(Boolean)
    .join(' ');
}
