import { partition } from 'es-toolkit/array';
import { type Draft, resolveDraft, type ValidationError } from './resolveDraft';
import type { Setting, SettingChange, SettingValue } from './Setting';

/** Keyed by `Setting.attribute`. */
export type Drafts = Partial<Record<string, Draft>>;

export interface ChangePlan {
  /** The valid edits, in the order in which to write them. */
  changes: SettingChange[];
  /** The invalid edits, keyed by `Setting.attribute`. */
  errors: Map<string, ValidationError>;
}

type ValuesByAttribute = Map<string, SettingValue>;

export function getDraft({ attribute, value }: Setting, drafts: Drafts): Draft {
  const draft = drafts[attribute];
  return draft === undefined ? value : draft;
}

function findDeadbandError(setting: Setting, values: ValuesByAttribute): ValidationError | null {
  const { attribute, control } = setting;
  if (control.type !== 'number' || !control.deadband) return null;
  const { deadband } = control;
  const value = values.get(attribute);
  const otherValue = values.get(deadband.otherAttribute);
  if (typeof value !== 'number' || typeof otherValue !== 'number') return null;
  const gap = deadband.side === 'below' ? otherValue - value : value - otherValue;
  return gap < deadband.gap ? { type: 'deadband', control, deadband, otherValue } : null;
}

function narrowsSetpointGap({ control, value }: Setting, newValue: SettingValue): boolean {
  if (control.type !== 'number' || !control.deadband) return false;
  if (value === null || newValue === null) return false;
  return control.deadband.side === 'below' ? newValue > value : newValue < value;
}

/** Validates the edited settings only. */
export function planChanges(settings: Setting[], drafts: Drafts): ChangePlan {
  const errors = new Map<string, ValidationError>();
  const values: ValuesByAttribute = new Map();
  for (const setting of settings) {
    const resolution = resolveDraft(setting, getDraft(setting, drafts));
    if ('error' in resolution) errors.set(setting.attribute, resolution.error);
    else values.set(setting.attribute, resolution.value);
  }

  const edits: { setting: Setting; newValue: SettingValue }[] = [];
  for (const setting of settings) {
    const newValue = values.get(setting.attribute);
    if (newValue === undefined || newValue === setting.value) continue;
    const error = findDeadbandError(setting, values);
    if (error) errors.set(setting.attribute, error);
    else edits.push({ setting, newValue });
  }

  // A thermostat checks the deadband on each write, so the setpoint that widens the gap goes first.
  const [lastEdits, firstEdits] = partition(edits, ({ setting, newValue }) =>
    narrowsSetpointGap(setting, newValue),
  );
  const changes = [...firstEdits, ...lastEdits].map(({ setting, newValue }) => ({
    attribute: setting.attribute,
    oldValue: setting.value,
    newValue,
  }));
  return { changes, errors };
}
