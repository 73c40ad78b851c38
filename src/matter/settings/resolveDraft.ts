import { hasThousandsSeparator, parseQuantity } from './parseQuantity';
import type { Deadband, NumberControl, Setting, SettingControl, SettingValue } from './Setting';
import {
  convertToQuantity,
  convertToValue,
  getQuantityLimits,
  roundToMultiple,
  UNITS,
} from './units';

/** What a field holds: a chosen value, or a typed quantity as text. */
export type Draft = SettingValue | string;

export type ValidationError =
  | { type: 'unknownOption' }
  | { type: 'notNumber' | 'thousandsSeparator' | 'range' | 'resolution'; control: NumberControl }
  | { type: 'deadband'; control: NumberControl; deadband: Deadband; otherValue: number };

type DraftResolution = { value: SettingValue } | { error: ValidationError };

export function isSpecialValue({ specialOptions }: NumberControl, draft: Draft): boolean {
  return specialOptions.some(({ value }) => value === draft);
}

/** The text is empty for a value that is no quantity, such as null or 0 mireds. */
export function getDraftText({ unit }: NumberControl, draft: Draft): string {
  if (typeof draft !== 'number') return draft ?? '';
  const quantity = convertToQuantity(draft, unit);
  return Number.isFinite(quantity) ? String(quantity) : '';
}

function resolveValue(control: SettingControl, draft: Draft): DraftResolution {
  if (control.type === 'number' && typeof draft === 'number' && !isSpecialValue(control, draft)) {
    const isInRange = draft >= control.limits.minimum && draft <= control.limits.maximum;
    return isInRange ? { value: draft } : { error: { type: 'range', control } };
  }
  const value = listOptionValues(control).find((optionValue) => optionValue === draft);
  return value === undefined ? { error: { type: 'unknownOption' } } : { value };
}

function listOptionValues(control: SettingControl): SettingValue[] {
  if (control.type === 'toggle') return [0, 1];
  const options = control.type === 'choice' ? control.options : control.specialOptions;
  return options.map(({ value }) => value);
}

function resolveText(control: NumberControl, text: string): DraftResolution {
  const quantity = parseQuantity(text);
  if (quantity === null) {
    const type = hasThousandsSeparator(text) ? 'thousandsSeparator' : 'notNumber';
    return { error: { type, control } };
  }
  const { minimum, maximum } = getQuantityLimits(control);
  if (quantity < minimum || quantity > maximum) return { error: { type: 'range', control } };
  if (quantity !== roundToMultiple(quantity, UNITS[control.unit].resolution)) {
    return { error: { type: 'resolution', control } };
  }
  return { value: convertToValue(quantity, control) };
}

/** Several values round to one quantity, so retyping the shown quantity is not an edit. */
function isTextOfValue(control: NumberControl, text: string, value: SettingValue): boolean {
  const normalizedText = String(parseQuantity(text) ?? text.trim());
  return !isSpecialValue(control, value) && normalizedText === getDraftText(control, value);
}

/** The current value is always valid, because firmware reports values outside its own limits. */
export function resolveDraft({ control, value }: Setting, draft: Draft): DraftResolution {
  if (control.type === 'number' && typeof draft === 'string') {
    return isTextOfValue(control, draft, value) ? { value } : resolveText(control, draft);
  }
  return draft === value ? { value } : resolveValue(control, draft);
}
