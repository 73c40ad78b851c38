import { sortBy, uniq } from 'es-toolkit/array';
import { type ClusterIndex, formatAttributePath, listClusterInstances } from '../attributes';
import { Cluster } from '../clusters';
import { decodeDescriptor } from '../decodeDescriptor';
import { decodeInteger } from '../decodeValue';
import { findTemperatureScale } from './findTemperatureScale';
import { labelEndpoints } from './labelEndpoints';
import type { Setting } from './Setting';
import type { ControlContext, SettingDefinition } from './SettingDefinition';
import { SETTING_DEFINITIONS } from './settingDefinitions';

/** The clusters that `decodeSettings` uses. */
export const SETTING_CLUSTER_IDS = [
  Cluster.descriptor,
  ...uniq(SETTING_DEFINITIONS.map(({ clusterId }) => clusterId)),
];

type EndpointSetting = Omit<Setting, 'endpointLabel'> & { endpointId: number };

function decodeSetting(
  definition: SettingDefinition,
  context: ControlContext,
): EndpointSetting | null {
  const { group, label, hint, clusterId, attributeId, isSigned, createControl } = definition;
  const { endpointId, attributes } = context;
  const control = attributeId in attributes ? createControl(context) : null;
  if (!control) return null;
  const attribute = formatAttributePath({ endpointId, clusterId, attributeId });
  const value = decodeInteger(attributes[attributeId], isSigned ? Number.MIN_SAFE_INTEGER : 0);
  // Null means "Previous" in several settings, so a malformed value must not pass for it.
  if (value === null && attributes[attributeId] !== null) return null;
  return { endpointId, attribute, group, label, hint, control, value };
}

/** Lists the settings of a node's own endpoints, by endpoint and then in display order. */
export function decodeSettings(clusters: ClusterIndex, locale: string): Setting[] {
  const { bridgedEndpointIds } = decodeDescriptor(clusters);
  const temperatureScale = findTemperatureScale(clusters, locale);
  const unsortedSettings = SETTING_DEFINITIONS.flatMap((definition) =>
    listClusterInstances(clusters, definition.clusterId)
      .filter(({ endpointId }) => !bridgedEndpointIds.includes(endpointId))
      .flatMap((instance) => decodeSetting(definition, { ...instance, temperatureScale }) ?? []),
  );
  const settings = sortBy(unsortedSettings, ['endpointId']);
  const labels = labelEndpoints(clusters, uniq(settings.map(({ endpointId }) => endpointId)));
  return settings.map(({ endpointId, ...setting }) => ({
    ...setting,
    endpointLabel: labels.size > 1 ? (labels.get(endpointId) ?? null) : null,
  }));
}
