import type { AttributeMap } from '../../src/matter/attributes';
import { DeviceTypeId } from './demoAttributes';

const TUNABLE_LAMP: AttributeMap = {
  '1/3/1': 1, // IdentifyType: light output
  '1/6/16387': 1, // StartUpOnOff
  '1/8/2': 1, // MinLevel
  '1/8/3': 254, // MaxLevel
  '1/8/16': 4, // OnOffTransitionTime
  '1/8/17': null, // OnLevel
  '1/8/18': 15, // OnTransitionTime
  '1/8/19': null, // OffTransitionTime
  '1/8/16384': null, // StartUpCurrentLevel
  '1/768/16395': 153, // ColorTempPhysicalMinMireds
  '1/768/16396': 454, // ColorTempPhysicalMaxMireds
  '1/768/16400': 370, // StartUpColorTemperatureMireds
};

const DIMMABLE_LAMP: AttributeMap = { '1/6/16387': 0, '1/8/16': 10, '1/8/16384': 203 };

const MOTION_SENSOR: AttributeMap = {
  '1/128/0': 1, // CurrentSensitivityLevel
  '1/128/1': 3, // SupportedSensitivityLevels
  '1/1030/3': 30, // HoldTime
  '1/1030/4': { 0: 5, 1: 300, 2: 30 }, // HoldTimeLimits
};

const LEGACY_MOTION_SENSOR: AttributeMap = {
  '1/1030/16': 60, // PIROccupiedToUnoccupiedDelay
  '1/1030/17': 0, // PIRUnoccupiedToOccupiedDelay
};

const THERMOSTAT: AttributeMap = {
  '1/513/3': 500, // AbsMinHeatSetpointLimit
  '1/513/4': 3000, // AbsMaxHeatSetpointLimit
  '1/513/16': 0, // LocalTemperatureCalibration
  '1/513/17': 2400, // OccupiedCoolingSetpoint
  '1/513/18': 2000, // OccupiedHeatingSetpoint
  '1/513/25': 25, // MinSetpointDeadBand
  '1/513/27': 4, // ControlSequenceOfOperation: cooling and heating
  '1/513/28': 4, // SystemMode: heat
  '1/513/65532': 0b100011, // FeatureMap: heating, cooling and auto
  '1/516/0': 0, // TemperatureDisplayMode
  '1/516/1': 0, // KeypadLockout
  '1/516/2': 0, // ScheduleProgrammingVisibility
};

/** The TimeZone feature in its factory state: UTC, no DST entry and room for two. */
export const TIME_ZONE_FEATURE: AttributeMap = {
  '0/56/5': [{ 0: 0, 1: 0 }],
  '0/56/6': [],
  '0/56/7': null,
  '0/56/11': 2,
  '0/56/65532': 1,
};

const UNSET_CLOCK: AttributeMap = { '0/56/0': null, '0/56/1': 0 };

/** A clock that a controller set with millisecond granularity. */
function createClock(driftSec: number): AttributeMap {
  return { '0/56/0': { driftSec }, '0/56/1': 3, '0/56/2': 2 };
}

function createOutlet(endpointId: number, startUpOnOff: number | null): AttributeMap {
  return {
    [`${endpointId}/6/16387`]: startUpOnOff,
    [`${endpointId}/29/0`]: [{ 0: DeviceTypeId.plug, 1: 1 }],
  };
}

/** The writable settings and clocks of the demo home, keyed by accessory name. */
export const DEMO_SETTINGS: Record<string, AttributeMap> = {
  'Bedroom lamp': DIMMABLE_LAMP,
  'Stairs switch': DIMMABLE_LAMP,
  'Hall light': TUNABLE_LAMP,
  'Kitchen plug': { ...createOutlet(1, null), ...createOutlet(2, 0) },
  'Garage plug': createOutlet(1, 1),
  'Workshop plug': createOutlet(1, null),
  'Hall motion': MOTION_SENSOR,
  'Landing motion': LEGACY_MOTION_SENSOR,
  'Bedroom radiator': { ...THERMOSTAT, ...createClock(12), ...TIME_ZONE_FEATURE },
  'Garage door sensor': createClock(-300),
  'Kitchen climate': UNSET_CLOCK,
  'Sofa button': { '1/3/1': 0 }, // IdentifyType: none
};
