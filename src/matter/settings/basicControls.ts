import { decodeInteger } from '../decodeValue';
import type { Limits, NumberControl, SettingControl, SettingOption } from './Setting';
import type { UnitName } from './units';

export const UINT16_LIMITS: Limits = { minimum: 0, maximum: 0xffff };

/** Each label's index is its value. */
export function createChoiceControl(
  labels: string[],
  specialOptions: SettingOption[] = [],
): SettingControl {
  const options = labels.map((label, value) => ({ value, label }));
  return { type: 'choice', options: [...options, ...specialOptions] };
}

export function createNumberControl(
  unit: UnitName,
  limits: Limits,
  specialOptions: SettingOption[] = [],
): NumberControl {
  return { type: 'number', unit, limits, specialOptions };
}

/** `fallback` replaces a bound that is absent or outside `validRange`, and an inverted pair. */
export function decodeLimits(
  [reportedMinimum, reportedMaximum]: [unknown, unknown],
  fallback: Limits,
  validRange = fallback,
): Limits {
  const decodeBound = (value: unknown): number | null =>
    decodeInteger(value, validRange.minimum, validRange.maximum);
  const minimum = decodeBound(reportedMinimum) ?? fallback.minimum;
  const maximum = decodeBound(reportedMaximum) ?? fallback.maximum;
  return minimum <= maximum ? { minimum, maximum } : fallback;
}
