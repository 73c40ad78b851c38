import type { ClusterAttributes } from '../attributes';
import type { TemperatureScale } from './findTemperatureScale';
import type { Setting, SettingControl } from './Setting';

/** The cluster instance from which a control takes its limits and options. */
export interface ControlContext {
  endpointId: number;
  attributes: ClusterAttributes;
  temperatureScale: TemperatureScale;
}

export interface SettingDefinition extends Pick<Setting, 'group' | 'label' | 'hint'> {
  clusterId: number;
  attributeId: number;
  /** Matter encodes signed and unsigned integers differently, even when they are positive. */
  isSigned?: boolean;
  /** Returns null if the setting must not be offered although its attribute exists. */
  createControl: (context: ControlContext) => SettingControl | null;
}
