import { Cluster } from '../../matter/clusters';
import { type ClockReading, decodeClock } from '../../matter/time/decodeClock';
import type { NodeClient } from './createNodeClient';

export async function readTime(node: NodeClient): Promise<ClockReading | null> {
  const clusters = await node.readClusters([Cluster.timeSynchronization]);
  // A request can wait seconds for a sleepy node to poll, while its answer is sent at once.
  // The time of arrival is therefore the closest to the instant at which the node read its clock.
  return decodeClock(clusters, Date.now());
}
