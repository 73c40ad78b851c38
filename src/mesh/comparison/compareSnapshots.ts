import { isAccessory, isUnmatchedBorderRouter } from '../devices';
import { getPeerKey, indexLinks } from '../links';
import type { DeviceSnapshot, Snapshot } from '../model';
import type { Change } from './Change';
import { collectUnreadKeys } from './collectUnreadKeys';
import { compareDevice } from './compareDevice';
import { compareLinks } from './compareLinks';
import { compareWeakPoints } from './compareWeakPoints';
import { type DeviceMatch, matchDevices } from './matchDevices';

/**
 * Lists the devices that `snapshot` has and `other` lacks. It omits those that `other` could not
 * have found, because its discovery failed or no accessory linked to them was read.
 */
function listNodeChanges(
  kind: 'nodeAdded' | 'nodeRemoved',
  unmatchedDevices: DeviceSnapshot[],
  snapshot: Snapshot,
  other: Snapshot,
): Change[] {
  const linksByKey = indexLinks(snapshot.links);
  const unreadKeys = collectUnreadKeys(other);
  const isObservable = (device: DeviceSnapshot): boolean => {
    if (isUnmatchedBorderRouter(device)) return other.scan.discoveryError === null;
    const links = linksByKey.get(device.deviceKey);
    if (isAccessory(device) || !links) return true;
    return links.some((link) => !unreadKeys.has(getPeerKey(link, device.deviceKey)));
  };
  return unmatchedDevices.filter(isObservable).map(({ deviceKey }) => ({ kind, deviceKey }));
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
      ...listNodeChanges('nodeAdded', match.newerOnly, newer, older),
      ...listNodeChanges('nodeRemoved', match.olderOnly, older, newer),
      ...compareLeaders(older, newer, match),
      ...match.pairs.flatMap((pair) => compareDevice(...pair, match)),
      ...compareLinks(older.links, newer.links, match),
      ...compareWeakPoints(older, newer, match),
    ],
  };
}
