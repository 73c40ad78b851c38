import { decodeInteger, isStruct, type Struct } from '../decodeValue';
import {
  createChoiceControl,
  createNumberControl,
  decodeLimits,
  UINT16_LIMITS,
} from './basicControls';
import type { SettingControl } from './Setting';
import type { ControlContext } from './SettingDefinition';

export const HOLD_TIME_ATTRIBUTE_ID = 0x03;
const HOLD_TIME_LIMITS_ATTRIBUTE_ID = 0x04;
const HoldTimeLimitsField = { minimum: 0, maximum: 1 } as const;

const SENSITIVITY_LEVEL_COUNT_ATTRIBUTE_ID = 0x01;
const MIN_SENSITIVITY_LEVEL_COUNT = 2;

export function createHoldTimeControl({ attributes }: ControlContext): SettingControl {
  const value = attributes[HOLD_TIME_LIMITS_ATTRIBUTE_ID];
  const fields: Struct = isStruct(value) ? value : {};
  const limits = decodeLimits(
    [fields[HoldTimeLimitsField.minimum], fields[HoldTimeLimitsField.maximum]],
    UINT16_LIMITS,
  );
  return createNumberControl('seconds', limits);
}

export function createDelayControl(): SettingControl {
  return createNumberControl('seconds', UINT16_LIMITS);
}

/** A sensor that has HoldTime mirrors it in the older occupied-to-unoccupied delays. */
export function createLegacyHoldTimeControl({ attributes }: ControlContext): SettingControl | null {
  return HOLD_TIME_ATTRIBUTE_ID in attributes ? null : createDelayControl();
}

/** Levels run from 0, the least sensitive, to one below the reported count. */
export function createSensitivityControl({ attributes }: ControlContext): SettingControl | null {
  const levelCount = decodeInteger(
    attributes[SENSITIVITY_LEVEL_COUNT_ATTRIBUTE_ID],
    MIN_SENSITIVITY_LEVEL_COUNT,
  );
  if (levelCount === null) return null;
  if (levelCount === 2) return createChoiceControl(['Low', 'High']);
  if (levelCount === 3) return createChoiceControl(['Low', 'Medium', 'High']);
  return createNumberControl('ordinal', { minimum: 0, maximum: levelCount - 1 });
}
