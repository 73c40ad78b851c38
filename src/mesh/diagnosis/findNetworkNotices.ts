import { groupBy } from 'es-toolkit/array';
import { isLeader } from '../devices';
import type { DeviceSnapshot, Mesh, Partition } from '../model';

/** One network of several, or one partition of a split network. */
interface NetworkSegment {
  networkName: string | null;
  borderRouters: DeviceSnapshot[];
  leaders: DeviceSnapshot[];
  deviceCount: number;
}

export interface NetworkNotice {
  kind: 'split' | 'separateNetworks';
  segments: NetworkSegment[];
}

function createSegment({ networkName }: Partition, devices: DeviceSnapshot[]): NetworkSegment {
  return {
    networkName,
    borderRouters: devices.filter(({ isBorderRouter }) => isBorderRouter),
    leaders: devices.filter(isLeader),
    deviceCount: devices.length,
  };
}

/** Finds each network with several partitions, then whether the home has several networks. */
export function findNetworkNotices({ partitions, devices }: Mesh): NetworkNotice[] {
  const networks = Object.values(
    groupBy(partitions, ({ extPanId }) => `network:${extPanId ?? ''}`),
  );
  const listMembers = (
    partition: Partition,
    field: 'partitionKey' | 'extPanId',
  ): DeviceSnapshot[] => devices.filter((device) => device[field] === partition[field]);

  const notices = networks.map((networkPartitions): NetworkNotice => ({
    kind: 'split',
    segments: networkPartitions.map((partition) =>
      createSegment(partition, listMembers(partition, 'partitionKey')),
    ),
  }));
  // An unknown extended PAN ID is no evidence of a separate network.
  const networkSegments = networks.flatMap(([partition]) =>
    partition?.extPanId ? createSegment(partition, listMembers(partition, 'extPanId')) : [],
  );
  notices.push({ kind: 'separateNetworks', segments: networkSegments });
  return notices.filter(({ segments }) => segments.length > 1);
}
