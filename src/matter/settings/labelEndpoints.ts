import type { ClusterIndex } from '../attributes';
import { Cluster } from '../clusters';
import { decodeDescriptor } from '../decodeDescriptor';
import type { DeviceKind } from '../deviceKinds';

const NOUNS_BY_DEVICE_KIND: Partial<Record<DeviceKind, string>> = {
  plug: 'Outlet',
  light: 'Light',
  switch: 'Switch',
  fan: 'Fan',
  speaker: 'Speaker',
  thermostat: 'Thermostat',
  motionSensor: 'Sensor',
  contactSensor: 'Sensor',
  leakSensor: 'Sensor',
};

function getEndpointNoun(clusters: ClusterIndex, endpointId: number): string {
  const descriptor = clusters.get(Cluster.descriptor)?.get(endpointId) ?? {};
  const endpointClusters = new Map([[Cluster.descriptor, new Map([[endpointId, descriptor]])]]);
  const { deviceKind } = decodeDescriptor(endpointClusters);
  return (deviceKind && NOUNS_BY_DEVICE_KIND[deviceKind]) ?? 'Part';
}

/** Names endpoints by device type. Repeats count from 1, because endpoint IDs can have gaps. */
export function labelEndpoints(clusters: ClusterIndex, endpointIds: number[]): Map<number, string> {
  return new Map(
    endpointIds.map((endpointId) => {
      const noun = getEndpointNoun(clusters, endpointId);
      const peerIds = endpointIds.filter((id) => getEndpointNoun(clusters, id) === noun);
      return [endpointId, peerIds.length > 1 ? `${noun} ${peerIds.indexOf(endpointId) + 1}` : noun];
    }),
  );
}
