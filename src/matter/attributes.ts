import { ROOT_ENDPOINT_ID } from './clusters';

/**
 * Attribute values keyed by decimal `endpoint/cluster/attribute`. Structs are objects keyed by
 * field tag, integers above 2^53 - 1 are decimal strings and octet strings are base64. Values
 * come from firmware, so they are `unknown` until decoded.
 */
export type AttributeMap = Record<string, unknown>;

/** The attribute values of one cluster instance, keyed by attribute ID. */
export type ClusterAttributes = Record<number, unknown>;

/** Cluster instances keyed by cluster ID, then by endpoint ID. */
export type ClusterIndex = Map<number, Map<number, ClusterAttributes>>;

export interface AttributePath {
  endpointId: number;
  clusterId: number;
  attributeId: number;
}

/** A value to write or send. Matter's encoding needs the type beside the value. */
export type TypedValue =
  | { type: 'null' }
  | { type: 'boolean'; value: boolean }
  | { type: 'unsigned' | 'signed'; value: number }
  | { type: 'string'; value: string }
  | { type: 'array'; value: TypedValue[] }
  | { type: 'structure'; value: TypedFields };

/** The fields of a structure or command, keyed by field tag. */
export interface TypedFields {
  [tag: number]: TypedValue;
}

export function formatAttributePath({ endpointId, clusterId, attributeId }: AttributePath): string {
  return `${endpointId}/${clusterId}/${attributeId}`;
}

export function parseAttributePath(key: string): AttributePath {
  const parts = key.split('/');
  return {
    endpointId: Number(parts[0]),
    clusterId: Number(parts[1]),
    attributeId: Number(parts[2]),
  };
}

export function indexClusters(attributes: AttributeMap): ClusterIndex {
  const clusters: ClusterIndex = new Map();
  for (const key of Object.keys(attributes)) {
    const { endpointId, clusterId, attributeId } = parseAttributePath(key);
    const instances = clusters.get(clusterId) ?? new Map<number, ClusterAttributes>();
    const instance = instances.get(endpointId) ?? {};
    instance[attributeId] = attributes[key];
    clusters.set(clusterId, instances.set(endpointId, instance));
  }
  return clusters;
}

/** Returns every instance of a cluster, in endpoint order. */
export function listClusterInstances(
  clusters: ClusterIndex,
  clusterId: number,
): { endpointId: number; attributes: ClusterAttributes }[] {
  return [...(clusters.get(clusterId) ?? [])]
    .map(([endpointId, attributes]) => ({ endpointId, attributes }))
    .sort((first, second) => first.endpointId - second.endpointId);
}

/** An absent cluster has no attributes. */
export function getRootCluster(clusters: ClusterIndex, clusterId: number): ClusterAttributes {
  return clusters.get(clusterId)?.get(ROOT_ENDPOINT_ID) ?? {};
}
