import { type AttributePath, formatAttributePath, type TypedValue } from '../attributes';
import type { SettingValue } from './Setting';
import { SETTING_DEFINITIONS } from './settingDefinitions';

/** Throws a `RangeError` unless `path` is a setting and `value` is null or a fitting integer. */
export function encodeSettingValue(path: AttributePath, value: SettingValue): TypedValue {
  const attribute = formatAttributePath(path);
  const definition = SETTING_DEFINITIONS.find(
    ({ clusterId, attributeId }) =>
      clusterId === path.clusterId && attributeId === path.attributeId,
  );
  if (!definition) throw new RangeError(`Attribute is not a setting: attribute=${attribute}`);
  if (value === null) return { type: 'null' };
  const type = definition.isSigned ? 'signed' : 'unsigned';
  if (!Number.isInteger(value) || (type === 'unsigned' && value < 0)) {
    throw new RangeError(`Invalid ${type} integer: attribute=${attribute}, value=${value}`);
  }
  return { type, value };
}
