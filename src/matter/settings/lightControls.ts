import {
  createChoiceControl,
  createNumberControl,
  decodeLimits,
  UINT16_LIMITS,
} from './basicControls';
import type { Limits, NumberControl, SettingControl, SettingOption } from './Setting';
import type { ControlContext } from './SettingDefinition';
import { MAX_LEVEL } from './units';

const LevelAttribute = { minLevel: 0x02, maxLevel: 0x03 } as const;
const ColorAttribute = { physicalMinMireds: 0x400b, physicalMaxMireds: 0x400c } as const;

const PREVIOUS_OPTION: SettingOption = { value: null, label: 'Previous' };
const LEVEL_LIMITS: Limits = { minimum: 1, maximum: MAX_LEVEL };

/** 20,000 K to 1,000 K. Firmware that sets no limits reports 0, or the type's 15 K to 1,000,000 K. */
const MIRED_LIMITS: Limits = { minimum: 50, maximum: 1000 };

/** A nullable integer reserves its highest value for null. */
const NULLABLE_UINT16_LIMITS: Limits = { minimum: 0, maximum: 0xfffe };

export function createPowerOnControl(): SettingControl {
  return createChoiceControl(['Off', 'On', 'Toggle'], [PREVIOUS_OPTION]);
}

export function createLevelControl({ attributes }: ControlContext): NumberControl {
  const limits = decodeLimits(
    [attributes[LevelAttribute.minLevel], attributes[LevelAttribute.maxLevel]],
    LEVEL_LIMITS,
  );
  return createNumberControl('level', limits, [PREVIOUS_OPTION]);
}

export function createPowerOnLevelControl(context: ControlContext): NumberControl {
  const specialOptions = [PREVIOUS_OPTION, { value: 0, label: 'Lowest' }];
  return { ...createLevelControl(context), specialOptions };
}

export function createColorTemperatureControl({ attributes }: ControlContext): NumberControl {
  const limits = decodeLimits(
    [attributes[ColorAttribute.physicalMinMireds], attributes[ColorAttribute.physicalMaxMireds]],
    MIRED_LIMITS,
  );
  return createNumberControl('mireds', limits, [PREVIOUS_OPTION]);
}

/** Matter has no attribute that limits a transition time. */
export function createTransitionControl(): NumberControl {
  return createNumberControl('deciseconds', UINT16_LIMITS);
}

export function createTransitionOverrideControl(): NumberControl {
  const specialOptions = [{ value: null, label: 'Default' }];
  return createNumberControl('deciseconds', NULLABLE_UINT16_LIMITS, specialOptions);
}
