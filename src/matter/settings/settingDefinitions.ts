import { Cluster } from '../clusters';
import { createChoiceControl } from './basicControls';
import { DISPLAY_MODE_ATTRIBUTE_ID } from './findTemperatureScale';
import {
  createColorTemperatureControl,
  createLevelControl,
  createPowerOnControl,
  createPowerOnLevelControl,
  createTransitionControl,
  createTransitionOverrideControl,
} from './lightControls';
import {
  createDelayControl,
  createHoldTimeControl,
  createLegacyHoldTimeControl,
  createSensitivityControl,
  HOLD_TIME_ATTRIBUTE_ID,
} from './sensorControls';
import type { SettingDefinition } from './SettingDefinition';
import {
  createCalibrationControl,
  createKeypadLockControl,
  createSetpointControl,
  createSystemModeControl,
  ThermostatAttribute,
} from './thermostatControls';

const Group = {
  powerCut: 'After a power cut',
  switchingOn: 'Switching on',
  transitions: 'Transitions',
  sensing: 'Sensing',
  temperature: 'Temperature',
  userInterface: 'Display and buttons',
} as const;

const HOLD_TIME_HINT = 'How long it reports presence after you leave.';
const DELAY_HINT = 'How long it waits before it reports presence.';

/** Every setting that the app can change, in display order. */
export const SETTING_DEFINITIONS: SettingDefinition[] = [
  {
    group: Group.powerCut,
    label: 'Power-on behavior',
    clusterId: Cluster.onOff,
    attributeId: 0x4003, // StartUpOnOff
    createControl: createPowerOnControl,
  },
  {
    group: Group.powerCut,
    label: 'Power-on brightness',
    clusterId: Cluster.levelControl,
    attributeId: 0x4000, // StartUpCurrentLevel
    createControl: createPowerOnLevelControl,
  },
  {
    group: Group.powerCut,
    label: 'Power-on color temperature',
    hint: 'Lower is warmer.',
    clusterId: Cluster.colorControl,
    attributeId: 0x4010, // StartUpColorTemperatureMireds
    createControl: createColorTemperatureControl,
  },
  {
    group: Group.switchingOn,
    label: 'Level when switched on',
    clusterId: Cluster.levelControl,
    attributeId: 0x11, // OnLevel
    createControl: createLevelControl,
  },
  {
    group: Group.transitions,
    label: 'Fade time',
    clusterId: Cluster.levelControl,
    attributeId: 0x10, // OnOffTransitionTime
    createControl: createTransitionControl,
  },
  {
    group: Group.transitions,
    label: 'Fade-in time',
    clusterId: Cluster.levelControl,
    attributeId: 0x12, // OnTransitionTime
    createControl: createTransitionOverrideControl,
  },
  {
    group: Group.transitions,
    label: 'Fade-out time',
    clusterId: Cluster.levelControl,
    attributeId: 0x13, // OffTransitionTime
    createControl: createTransitionOverrideControl,
  },
  {
    group: Group.sensing,
    label: 'Hold time',
    hint: HOLD_TIME_HINT,
    clusterId: Cluster.occupancySensing,
    attributeId: HOLD_TIME_ATTRIBUTE_ID,
    createControl: createHoldTimeControl,
  },
  {
    group: Group.sensing,
    label: 'Motion hold time',
    hint: HOLD_TIME_HINT,
    clusterId: Cluster.occupancySensing,
    attributeId: 0x10, // PIROccupiedToUnoccupiedDelay
    createControl: createLegacyHoldTimeControl,
  },
  {
    group: Group.sensing,
    label: 'Ultrasonic hold time',
    hint: HOLD_TIME_HINT,
    clusterId: Cluster.occupancySensing,
    attributeId: 0x20, // UltrasonicOccupiedToUnoccupiedDelay
    createControl: createLegacyHoldTimeControl,
  },
  {
    group: Group.sensing,
    label: 'Contact hold time',
    hint: HOLD_TIME_HINT,
    clusterId: Cluster.occupancySensing,
    attributeId: 0x30, // PhysicalContactOccupiedToUnoccupiedDelay
    createControl: createLegacyHoldTimeControl,
  },
  {
    group: Group.sensing,
    label: 'Motion detection delay',
    hint: DELAY_HINT,
    clusterId: Cluster.occupancySensing,
    attributeId: 0x11, // PIRUnoccupiedToOccupiedDelay
    createControl: createDelayControl,
  },
  {
    group: Group.sensing,
    label: 'Ultrasonic detection delay',
    hint: DELAY_HINT,
    clusterId: Cluster.occupancySensing,
    attributeId: 0x21, // UltrasonicUnoccupiedToOccupiedDelay
    createControl: createDelayControl,
  },
  {
    group: Group.sensing,
    label: 'Contact detection delay',
    hint: DELAY_HINT,
    clusterId: Cluster.occupancySensing,
    attributeId: 0x31, // PhysicalContactUnoccupiedToOccupiedDelay
    createControl: createDelayControl,
  },
  {
    group: Group.sensing,
    label: 'Sensitivity',
    clusterId: Cluster.booleanStateConfiguration,
    attributeId: 0x00, // CurrentSensitivityLevel
    createControl: createSensitivityControl,
  },
  {
    group: Group.temperature,
    label: 'Mode',
    clusterId: Cluster.thermostat,
    attributeId: ThermostatAttribute.systemMode,
    createControl: createSystemModeControl,
  },
  {
    group: Group.temperature,
    label: 'Heat to',
    clusterId: Cluster.thermostat,
    attributeId: ThermostatAttribute.heatingSetpoint,
    isSigned: true,
    createControl: (context) => createSetpointControl('heating', context),
  },
  {
    group: Group.temperature,
    label: 'Cool to',
    clusterId: Cluster.thermostat,
    attributeId: ThermostatAttribute.coolingSetpoint,
    isSigned: true,
    createControl: (context) => createSetpointControl('cooling', context),
  },
  {
    group: Group.temperature,
    label: 'Calibration',
    hint: 'Added to the temperature that it measures.',
    clusterId: Cluster.thermostat,
    attributeId: ThermostatAttribute.calibration,
    isSigned: true,
    createControl: createCalibrationControl,
  },
  {
    group: Group.userInterface,
    label: 'Display unit',
    clusterId: Cluster.thermostatUserInterface,
    attributeId: DISPLAY_MODE_ATTRIBUTE_ID,
    createControl: () => createChoiceControl(['°C', '°F']),
  },
  {
    group: Group.userInterface,
    label: 'Keypad lock',
    hint: 'Higher levels lock more of its buttons.',
    clusterId: Cluster.thermostatUserInterface,
    attributeId: 0x01, // KeypadLockout
    createControl: createKeypadLockControl,
  },
  {
    group: Group.userInterface,
    label: 'Hide schedule menu',
    hint: 'Prevents schedule changes on the thermostat.',
    clusterId: Cluster.thermostatUserInterface,
    attributeId: 0x02, // ScheduleProgrammingVisibility
    createControl: () => ({ type: 'toggle' }),
  },
];
