import { type ClusterIndex, listClusterInstances } from './attributes';
import { Cluster } from './clusters';
import { decodeInteger, decodeList, decodeStructList } from './decodeValue';
import { type DeviceKind, findDeviceKind } from './deviceKinds';

export interface Descriptor {
  deviceKind: DeviceKind | null;
  /** Endpoints that belong to accessories behind this one, not to the node itself. */
  bridgedEndpointIds: number[];
  /** The clusters on the node's own endpoints. */
  clusterIds: number[];
}

const Attribute = { deviceTypeList: 0x00, serverList: 0x01, partsList: 0x03 } as const;
const DEVICE_TYPE_FIELD = 0;
const BRIDGED_NODE_DEVICE_TYPE_ID = 0x0013;

export function decodeDescriptor(clusters: ClusterIndex): Descriptor {
  const endpoints = listClusterInstances(clusters, Cluster.descriptor).map(
    ({ endpointId, attributes }) => ({
      endpointId,
      deviceTypeIds:
        decodeStructList(attributes[Attribute.deviceTypeList], (entry) =>
          decodeInteger(entry[DEVICE_TYPE_FIELD]),
        ) ?? [],
      clusterIds: decodeList(attributes[Attribute.serverList], decodeInteger) ?? [],
      partIds: decodeList(attributes[Attribute.partsList], decodeInteger) ?? [],
    }),
  );
  const bridgedEndpointIds = endpoints
    .filter(({ deviceTypeIds }) => deviceTypeIds.includes(BRIDGED_NODE_DEVICE_TYPE_ID))
    .flatMap(({ endpointId, partIds }) => [endpointId, ...partIds]);
  const ownEndpoints = endpoints.filter(
    ({ endpointId }) => !bridgedEndpointIds.includes(endpointId),
  );
  const ownKind = findDeviceKind(ownEndpoints.flatMap(({ deviceTypeIds }) => deviceTypeIds));
  return {
    deviceKind: ownKind ?? (bridgedEndpointIds.length > 0 ? 'bridge' : null),
    bridgedEndpointIds,
    clusterIds: ownEndpoints.flatMap(({ clusterIds }) => clusterIds),
  };
}
