import type { UnitName } from './units';

/** An attribute's value in Matter's own unit. Null is a value too, such as "Previous". */
export type SettingValue = number | null;

export interface SettingOption {
  value: SettingValue;
  label: string;
}

/** Inclusive bounds. */
export interface Limits {
  minimum: number;
  maximum: number;
}

/** The gap that a setpoint must keep from the thermostat's other setpoint. */
export interface Deadband {
  gap: number;
  side: 'below' | 'above';
  otherAttribute: string;
}

export interface NumberControl {
  type: 'number';
  unit: UnitName;
  /** In the unit of `SettingValue`. */
  limits: Limits;
  /** Values that have a meaning other than a quantity. */
  specialOptions: SettingOption[];
  /** Names the alternative to `specialOptions`; "Custom" by default. */
  quantityLabel?: string;
  deadband?: Deadband;
}

/** A toggle is off at 0 and on at 1. */
export type SettingControl =
  NumberControl | { type: 'choice'; options: SettingOption[] } | { type: 'toggle' };

/** One writable attribute of one endpoint, with its current value. */
export interface Setting {
  /** The decimal `endpoint/cluster/attribute` path. */
  attribute: string;
  group: string;
  label: string;
  hint?: string;
  /** Such as "Outlet 2". Null unless several endpoints have settings. */
  endpointLabel: string | null;
  control: SettingControl;
  value: SettingValue;
}

export interface SettingChange {
  attribute: string;
  oldValue: SettingValue;
  newValue: SettingValue;
}
