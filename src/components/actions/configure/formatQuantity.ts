import type { NumberControl } from '../../../matter/settings/Setting';
import { getQuantityLimits, type UnitName, UNITS } from '../../../matter/settings/units';

function formatNumber(quantity: number): string {
  return String(quantity).replace('-', '−');
}

export function formatQuantity(quantity: number, unit: UnitName): string {
  const { symbol } = UNITS[unit];
  const separator = symbol === '%' || symbol === '' ? '' : ' ';
  return formatNumber(quantity) + separator + symbol;
}

/** "0 to 100 s" */
export function formatRange(control: NumberControl): string {
  const { minimum, maximum } = getQuantityLimits(control);
  return `${formatNumber(minimum)} to ${formatQuantity(maximum, control.unit)}`;
}
