import { type Snapshot, snapshotSchema } from '../../mesh/model';

function hasValidReferences({ partitions, devices, links, weakPoints }: Snapshot): boolean {
  const deviceKeys = new Set(devices.map(({ deviceKey }) => deviceKey));
  const referencedKeys = [
    ...partitions.map(({ leaderKey }) => leaderKey),
    ...devices.flatMap(({ parentKey, signalPeerKey }) => [parentKey, signalPeerKey]),
    ...links.flatMap(({ fromKey, toKey }) => [fromKey, toKey]),
    ...weakPoints.flatMap(({ deviceKey, peerKey }) => [deviceKey, peerKey]),
  ];
  return referencedKeys.every((key) => key === null || deviceKeys.has(key));
}

/** A scan that refers to a missing device is corrupt: rendering it would throw at every launch. */
export const storedSnapshotSchema = snapshotSchema.refine(
  hasValidReferences,
  'A device key refers to no entry of devices',
);
