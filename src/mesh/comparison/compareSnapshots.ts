import { isUnmatchedBorderRouter } from '../devices';
import type { DeviceSnapshot, Scan, Snapshot } from '../model';
import type { Change } from './Change';
import { compareDevice } from './compareDevice';
import { compareLinks } from './compareLinks';
import { compareWeakPoints } from './compareWeakPoints';
import { type DeviceMatch, matchDevices } from './matchDevices';

/** A border router that only discovery can find proves no change if the other discovery failed. */
function listNodeChanges(
  kind: 'nodeAdded' | 'nodeRemoved',
  unmatchedDevices: DeviceSnapshot[],
  otherScan: Scan,
): Change[] {
  return unmatchedDevices
    .filter((device) => otherScan.discoveryError === null || !isUnmatchedBorderRouter(device))
    .map(({ deviceKey }) => ({ kind, deviceKey }));
}

/**
 * A new leader picks a new partition ID. Its predecessor is therefore the leader of the partition
 * that it was a member of, or else of the largest partition of its network.
 */
function compareLeaders(older: Snapshot, newer: Snapshot, match: DeviceMatch): Change[] {
  const olderPartitionKeys = new Map(
    match.pairs.map(([{ partitionKey }, { deviceKey }]) => [deviceKey, partitionKey]),
  );
  return newer.partitions.flatMap(({ leaderKey: deviceKey, extPanId }): Change[] => {
    if (deviceKey === null) return [];
    const olderPartitionKey = olderPartitionKeys.get(deviceKey);
    const olderPartition =
      older.partitions.find(({ partitionKey }) => partitionKey === olderPartitionKey) ??
      older.partitions.find((partition) => partition.extPanId === extPanId);
    if (!olderPartition?.leaderKey || olderPartition.extPanId !== extPanId) return [];
    const olderLeaderKey = match.getNewerKey(olderPartition.leaderKey);
    if (olderLeaderKey === deviceKey) return [];
    return [{ kind: 'leaderChanged', deviceKey, olderLeaderKey }];
  });
}

/** Lists what changed from `older` to `newer`. A value that either scan lacks is not a change. */
export function compareSnapshots(older: Snapshot, newer: Snapshot): { changes: Change[] } {
  const match = matchDevices(older.devices, newer.devices);
  return {
    changes: [
      ...listNodeChanges('nodeAdded', match.newerOnly, older.scan),
      ...listNodeChanges('nodeRemoved', match.olderOnly, newer.scan),
      ...compareLeaders(older, newer, match),
      ...match.pairs.flatMap((pair) => compareDevice(...pair, match)),
      ...compareLinks(older.links, newer.links, match),
      ...compareWeakPoints(older, newer, match),
    ],
  };
}
