import { type ClusterIndex, listClusterInstances } from './attributes';
import { Cluster } from './clusters';
import { decodeDescriptor } from './decodeDescriptor';
import { decodeInteger } from './decodeValue';

/** Indexed by IdentifyType. */
const INDICATORS = ['none', 'light', 'statusLight', 'sound', 'display', 'actuator'] as const;
const IDENTIFY_TYPE_ATTRIBUTE_ID = 0x01;

export type IdentifyIndicator = (typeof INDICATORS)[number] | 'unknown';

interface IdentifyTarget {
  endpointId: number;
  indicator: IdentifyIndicator;
}

function decodeIndicator(value: unknown): IdentifyIndicator {
  const identifyType = decodeInteger(value);
  return identifyType === null ? 'unknown' : (INDICATORS[identifyType] ?? 'unknown');
}

/** An endpoint without an indicator accepts Identify and does nothing, so it is the last choice. */
export function findIdentifyTarget(clusters: ClusterIndex): IdentifyTarget | null {
  const { bridgedEndpointIds } = decodeDescriptor(clusters);
  const targets = listClusterInstances(clusters, Cluster.identify)
    .filter(({ endpointId }) => !bridgedEndpointIds.includes(endpointId))
    .map(({ endpointId, attributes }) => ({
      endpointId,
      indicator: decodeIndicator(attributes[IDENTIFY_TYPE_ATTRIBUTE_ID]),
    }));
  return targets.find(({ indicator }) => indicator !== 'none') ?? targets[0] ?? null;
}
