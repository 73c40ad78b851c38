import type { Tone } from '../../../constants/theme';
import { describeActionFailure } from '../../../format/describeActionFailure';
import type { Setting } from '../../../matter/settings/Setting';
import { describeValidationError } from './describeValidationError';
import type { SettingsFormState } from './useSettingsForm';

export const FIELD_STATUS_PILLS = {
  pending: { label: 'Pending', tone: 'warning' },
  invalid: { label: 'Pending', tone: 'warning' },
  applying: { label: 'Applying', tone: 'primary' },
  applied: { label: 'Applied', tone: 'success' },
  notKept: { label: 'Not kept', tone: 'warning' },
  failed: { label: 'Failed', tone: 'error' },
} satisfies Record<string, { label: string; tone: Tone }>;

export interface FieldStatus {
  type: keyof typeof FIELD_STATUS_PILLS;
  message?: string;
}

/** Returns null for a setting that was neither edited nor just written. */
export function describeFieldStatus(
  { attribute, value }: Setting,
  { plan, results, isApplying }: SettingsFormState,
): FieldStatus | null {
  const error = plan.errors.get(attribute);
  if (error) return { type: 'invalid', message: describeValidationError(error) };
  const result = results.find((candidate) => candidate.attribute === attribute);
  if (plan.changes.some((change) => change.attribute === attribute)) {
    if (isApplying) return { type: 'applying' };
    if (!result?.failure) return { type: 'pending' };
    return { type: 'failed', message: describeActionFailure(result.failure) };
  }
  if (!result) return null;
  if (result.newValue === value) return { type: 'applied' };
  return { type: 'notKept', message: 'The accessory accepted the change but reports this value.' };
}
