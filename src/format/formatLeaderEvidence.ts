import { isAccessory } from '../mesh/devices';
import type { DeviceSnapshot, Partition } from '../mesh/model';
import { formatCount } from './formatCount';

/** Says how the scan knows that `leader` leads `partition`. */
export function formatLeaderEvidence(leader: DeviceSnapshot, partition: Partition): string {
  const { leaderVoteCount, leaderRouterId } = partition;
  if (leaderVoteCount > 0 && leaderRouterId !== null) {
    const voters = formatCount(leaderVoteCount, 'accessory names', 'accessories name');
    return `${voters} router ${leaderRouterId} as leader`;
  }
  return isAccessory(leader)
    ? 'It reports the leader role itself'
    : 'It announces the leader role on your home network';
}
