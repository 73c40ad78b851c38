import { clamp, round } from 'es-toolkit/math';
import type { Limits, NumberControl } from './Setting';

/** Converts between an attribute's integer and the quantity that users see. */
interface Unit {
  symbol: string;
  /** Shown and typed quantities are multiples of this. */
  resolution: number;
  /** The increment of the stepper. */
  step: number;
  /** Where the stepper starts when the setting has no quantity yet. */
  initialQuantity: number;
  toQuantity: (value: number) => number;
  toValue: (quantity: number) => number;
}

export const MAX_LEVEL = 254;
const MIREDS_TIMES_KELVIN = 1_000_000;
const MAX_FRACTION_DIGITS = 2;

function createLinearConversion(factor: number, offset = 0): Pick<Unit, 'toQuantity' | 'toValue'> {
  return {
    toQuantity: (value) => value * factor + offset,
    toValue: (quantity) => (quantity - offset) / factor,
  };
}

export const UNITS = {
  seconds: {
    symbol: 's',
    resolution: 1,
    step: 1,
    initialQuantity: 30,
    ...createLinearConversion(1),
  },
  deciseconds: {
    symbol: 's',
    resolution: 0.1,
    step: 0.1,
    initialQuantity: 1,
    ...createLinearConversion(0.1),
  },
  integer: { symbol: '', resolution: 1, step: 1, initialQuantity: 1, ...createLinearConversion(1) },
  ordinal: {
    symbol: '',
    resolution: 1,
    step: 1,
    initialQuantity: 1,
    ...createLinearConversion(1, 1),
  },
  celsius: {
    symbol: '°C',
    resolution: 0.01,
    step: 0.5,
    initialQuantity: 21,
    ...createLinearConversion(0.01),
  },
  fahrenheit: {
    symbol: '°F',
    resolution: 0.1,
    step: 1,
    initialQuantity: 70,
    ...createLinearConversion(0.018, 32),
  },
  celsiusOffset: {
    symbol: '°C',
    resolution: 0.1,
    step: 0.1,
    initialQuantity: 0,
    ...createLinearConversion(0.1),
  },
  fahrenheitOffset: {
    symbol: '°F',
    resolution: 0.1,
    step: 0.5,
    initialQuantity: 0,
    ...createLinearConversion(0.18),
  },
  level: {
    symbol: '%',
    resolution: 1,
    step: 5,
    initialQuantity: 100,
    // Level 1 is still lit, so it must not round to 0%.
    toQuantity: (level) => (level === 0 ? 0 : Math.max(1, (level * 100) / MAX_LEVEL)),
    toValue: (percent) => (percent * MAX_LEVEL) / 100,
  },
  // One mired spans about 40 K at daylight, so a finer resolution would read 6500 K back as 6494 K.
  mireds: {
    symbol: 'K',
    resolution: 50,
    step: 100,
    initialQuantity: 2700,
    toQuantity: (mireds) => MIREDS_TIMES_KELVIN / mireds,
    toValue: (kelvin) => MIREDS_TIMES_KELVIN / kelvin,
  },
} satisfies Record<string, Unit>;

export type UnitName = keyof typeof UNITS;

export function roundToMultiple(quantity: number, increment: number): number {
  return round(Math.round(quantity / increment) * increment, MAX_FRACTION_DIGITS);
}

export function convertToQuantity(value: number, unit: UnitName): number {
  return roundToMultiple(UNITS[unit].toQuantity(value), UNITS[unit].resolution);
}

/** Clamps, because a limit that was rounded for display can convert to just outside itself. */
export function convertToValue(quantity: number, { unit, limits }: NumberControl): number {
  return clamp(Math.round(UNITS[unit].toValue(quantity)), limits.minimum, limits.maximum);
}

/** Kelvin falls as mireds rise, so the bounds can swap. */
export function getQuantityLimits({ unit, limits }: NumberControl): Limits {
  const bounds = [limits.minimum, limits.maximum].map((value) => convertToQuantity(value, unit));
  return { minimum: Math.min(...bounds), maximum: Math.max(...bounds) };
}

export function getInitialQuantity(control: NumberControl): number {
  const { minimum, maximum } = getQuantityLimits(control);
  return clamp(UNITS[control.unit].initialQuantity, minimum, maximum);
}

/** Moves to the next multiple of the unit's step, within the limits. */
export function stepQuantity(quantity: number, direction: 1 | -1, control: NumberControl): number {
  const { step } = UNITS[control.unit];
  const { minimum, maximum } = getQuantityLimits(control);
  const nearest = roundToMultiple(quantity, step);
  const isInDirection = Math.sign(nearest - quantity) === direction;
  const next = isInDirection ? nearest : roundToMultiple(nearest + direction * step, step);
  return clamp(next, minimum, maximum);
}
