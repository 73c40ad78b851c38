import { minBy } from 'es-toolkit/array';
import { type ClusterAttributes, type ClusterIndex, listClusterInstances } from './attributes';
import { Cluster, FEATURE_MAP_ATTRIBUTE_ID } from './clusters';
import { decodeInteger, decodeText, hasBit } from './decodeValue';

export interface Battery {
  percent: number | null;
  /** The replacement cell, such as "CR2032". */
  description: string | null;
}

const Attribute = {
  voltage: 0x0b,
  percentRemaining: 0x0c,
  chargeLevel: 0x0e,
  replacementDescription: 0x13,
} as const;

const BATTERY_FEATURE_BIT = 1;
const MAX_HALF_PERCENT = 200;
const CHARGE_LEVEL_OK = 0;

function isBatterySource(attributes: ClusterAttributes): boolean {
  return (
    hasBit(attributes[FEATURE_MAP_ATTRIBUTE_ID], BATTERY_FEATURE_BIT) ||
    attributes[Attribute.percentRemaining] !== undefined
  );
}

function decodePercent(attributes: ClusterAttributes): number | null {
  const halfPercent = decodeInteger(attributes[Attribute.percentRemaining], 0, MAX_HALF_PERCENT);
  // A node that answers at 0% and 0 mV with a charge level of OK has not measured its battery.
  const isUnmeasured =
    halfPercent === 0 &&
    attributes[Attribute.voltage] === 0 &&
    attributes[Attribute.chargeLevel] === CHARGE_LEVEL_OK;
  return halfPercent === null || isUnmeasured ? null : Math.floor(halfPercent / 2);
}

/** Returns the lowest battery on the node's own endpoints, or null if it has none. */
export function decodeBattery(
  clusters: ClusterIndex,
  bridgedEndpointIds: number[],
): Battery | null {
  const batteries = listClusterInstances(clusters, Cluster.powerSource)
    .filter(({ endpointId }) => !bridgedEndpointIds.includes(endpointId))
    .filter(({ attributes }) => isBatterySource(attributes))
    .map(({ attributes }) => ({
      percent: decodePercent(attributes),
      description: decodeText(attributes[Attribute.replacementDescription]),
    }));
  return minBy(batteries, ({ percent }) => percent ?? Number.MAX_VALUE) ?? null;
}
