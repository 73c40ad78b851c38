import { formatAttributePath } from '../attributes';
import { Cluster, FEATURE_MAP_ATTRIBUTE_ID } from '../clusters';
import { decodeInteger, hasBit } from '../decodeValue';
import { createNumberControl, decodeLimits } from './basicControls';
import type { Limits, SettingControl } from './Setting';
import type { ControlContext } from './SettingDefinition';

export const ThermostatAttribute = {
  calibration: 0x10,
  coolingSetpoint: 0x11,
  heatingSetpoint: 0x12,
  deadband: 0x19,
  controlSequence: 0x1b,
  systemMode: 0x1c,
} as const;

const FeatureBit = { heating: 0, cooling: 1, autoMode: 5 } as const;
const COOLING_ONLY_SEQUENCES: unknown[] = [0, 1];
const HEATING_ONLY_SEQUENCES: unknown[] = [2, 3];

// Setpoints count 0.01 °C, while the deadband and the calibration count 0.1 °C.
const SETPOINT_UNITS_PER_DEADBAND_UNIT = 10;
const TEMPERATURE_LIMITS: Limits = { minimum: -27_315, maximum: 32_767 };
const CALIBRATION_LIMITS: Limits = { minimum: -127, maximum: 127 };
const LOCKOUT_LIMITS: Limits = { minimum: 1, maximum: 5 };

const SETPOINTS = {
  heating: {
    userLimitIds: [0x15, 0x16],
    absoluteLimitIds: [0x03, 0x04],
    defaultLimits: { minimum: 700, maximum: 3000 },
    side: 'below',
    otherAttributeId: ThermostatAttribute.coolingSetpoint,
  },
  cooling: {
    userLimitIds: [0x17, 0x18],
    absoluteLimitIds: [0x05, 0x06],
    defaultLimits: { minimum: 1600, maximum: 3200 },
    side: 'above',
    otherAttributeId: ThermostatAttribute.heatingSetpoint,
  },
} as const;

export function createSetpointControl(
  kind: keyof typeof SETPOINTS,
  { endpointId, attributes, temperatureScale }: ControlContext,
): SettingControl {
  const { userLimitIds, absoluteLimitIds, defaultLimits, side, otherAttributeId } = SETPOINTS[kind];
  const readLimits = (ids: readonly [number, number], fallback: Limits): Limits =>
    decodeLimits([attributes[ids[0]], attributes[ids[1]]], fallback, TEMPERATURE_LIMITS);
  const limits = readLimits(userLimitIds, readLimits(absoluteLimitIds, defaultLimits));
  const control = createNumberControl(temperatureScale, limits);

  const deadband = decodeInteger(attributes[ThermostatAttribute.deadband]) ?? 0;
  if (deadband === 0) return control;
  const gap = deadband * SETPOINT_UNITS_PER_DEADBAND_UNIT;
  const otherPath = { endpointId, clusterId: Cluster.thermostat, attributeId: otherAttributeId };
  return { ...control, deadband: { gap, side, otherAttribute: formatAttributePath(otherPath) } };
}

export function createCalibrationControl({ temperatureScale }: ControlContext): SettingControl {
  return createNumberControl(`${temperatureScale}Offset`, CALIBRATION_LIMITS);
}

export function createKeypadLockControl(): SettingControl {
  const control = createNumberControl('integer', LOCKOUT_LIMITS, [{ value: 0, label: 'Unlocked' }]);
  return { ...control, quantityLabel: 'Locked' };
}

export function createSystemModeControl({ attributes }: ControlContext): SettingControl {
  const featureMap = attributes[FEATURE_MAP_ATTRIBUTE_ID];
  const sequence = attributes[ThermostatAttribute.controlSequence];
  const canHeat =
    hasBit(featureMap, FeatureBit.heating) && !COOLING_ONLY_SEQUENCES.includes(sequence);
  const canCool =
    hasBit(featureMap, FeatureBit.cooling) && !HEATING_ONLY_SEQUENCES.includes(sequence);
  const hasAutoMode = hasBit(featureMap, FeatureBit.autoMode) && canHeat && canCool;
  const modes = [
    { value: 0, label: 'Off', isSupported: true },
    { value: 4, label: 'Heat', isSupported: canHeat },
    { value: 3, label: 'Cool', isSupported: canCool },
    { value: 1, label: 'Auto', isSupported: hasAutoMode },
    // No attribute reports support for these, so each is listed only while it is the current mode.
    { value: 5, label: 'Emergency heat', isSupported: false },
    { value: 6, label: 'Precooling', isSupported: false },
    { value: 7, label: 'Fan only', isSupported: false },
    { value: 8, label: 'Dry', isSupported: false },
    { value: 9, label: 'Sleep', isSupported: false },
  ];
  const currentMode = attributes[ThermostatAttribute.systemMode];
  const options = modes
    .filter(({ value, isSupported }) => isSupported || value === currentMode)
    .map(({ value, label }) => ({ value, label }));
  return { type: 'choice', options };
}
