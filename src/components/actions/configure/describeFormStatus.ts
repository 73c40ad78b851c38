import { formatCount } from '../../../format/formatCount';
import { describeFieldStatus, type FieldStatus } from './describeFieldStatus';
import type { SettingsFormState } from './useSettingsForm';

/** Summarizes every field, including those that are scrolled out of view. */
export function describeFormStatus(form: SettingsFormState): { title: string; detail?: string } {
  const statuses = form.settings.flatMap((setting) => describeFieldStatus(setting, form) ?? []);
  const countFields = (...types: FieldStatus['type'][]): number =>
    statuses.filter(({ type }) => types.includes(type)).length;
  const formatChangeCount = (type: FieldStatus['type']): string =>
    formatCount(countFields(type), 'change');

  if (form.isApplying) return { title: `Sending ${formatChangeCount('applying')}` };
  const pendingTitle = formatCount(countFields('pending', 'invalid', 'failed'), 'pending change');
  if (countFields('invalid') > 0) {
    const detail = `Fix ${formatCount(countFields('invalid'), 'value')} to continue`;
    return { title: pendingTitle, detail };
  }
  if (countFields('pending') > 0) return { title: pendingTitle, detail: 'Not sent yet' };
  if (countFields('failed') > 0) {
    return { title: `${formatChangeCount('failed')} failed`, detail: 'Tap Apply to try again' };
  }
  if (countFields('notKept') > 0) return { title: `${formatChangeCount('notKept')} not kept` };
  if (countFields('applied') > 0) return { title: `${formatChangeCount('applied')} applied` };
  return { title: 'No changes' };
}
