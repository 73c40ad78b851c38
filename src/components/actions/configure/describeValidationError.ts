import type { ValidationError } from '../../../matter/settings/resolveDraft';
import type { Deadband } from '../../../matter/settings/Setting';
import {
  convertToQuantity,
  roundToMultiple,
  type UnitName,
  UNITS,
} from '../../../matter/settings/units';
import { formatQuantity, formatRange } from './formatQuantity';

function describeDeadband(unit: UnitName, { gap, side }: Deadband, otherValue: number): string {
  const { toQuantity, resolution } = UNITS[unit];
  const gapText = formatQuantity(
    roundToMultiple(toQuantity(gap) - toQuantity(0), resolution),
    unit,
  );
  const otherText = formatQuantity(convertToQuantity(otherValue, unit), unit);
  const otherName = side === 'below' ? 'cooling' : 'heating';
  return `Keep this at least ${gapText} ${side} the ${otherName} temperature of ${otherText}.`;
}

export function describeValidationError(error: ValidationError): string {
  if (error.type === 'unknownOption') return 'Choose one of the options.';
  const { unit } = error.control;
  switch (error.type) {
    case 'notNumber':
      return `Enter a number from ${formatRange(error.control)}.`;
    case 'thousandsSeparator':
      return 'Leave out the thousands separator, and use at most 2 decimals.';
    case 'range':
      return `Enter a value from ${formatRange(error.control)}.`;
    case 'resolution':
      return UNITS[unit].resolution === 1
        ? 'Enter a whole number.'
        : `Enter a value in steps of ${formatQuantity(UNITS[unit].resolution, unit)}.`;
    case 'deadband':
      return describeDeadband(unit, error.deadband, error.otherValue);
  }
}
