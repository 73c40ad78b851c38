import { createCapture } from '../../../dev/homes/createCapture';
import { scanCapture } from '../../../dev/replay/scanCapture';
import { listChanges, listKinds } from '../../../tests/support/listChanges';
import {
  scanSimulatedCapture,
  SIMULATED_CAPTURE_NAMES,
} from '../../../tests/support/simulatedCaptures';
import { compareSnapshots } from './compareSnapshots';

async function compareCaptures(olderName, newerName) {
  const older = await scanSimulatedCapture(olderName);
  return compareSnapshots(older, await scanSimulatedCapture(newerName, older)).changes;
}

describe('scanned homes', () => {
  test('lists one parent change and no added or removed node after a child moves', async () => {
    const changes = await compareCaptures('reparent-before', 'reparent-after');

    expect(changes).toEqual([
      { kind: 'parentChanged', deviceKey: 'a02', olderParentKey: 'a03', newerParentKey: 'a07' },
    ]);
  });

  test.each(SIMULATED_CAPTURE_NAMES)('lists nothing for %s compared with itself', async (name) => {
    const snapshot = await scanSimulatedCapture(name);

    expect(compareSnapshots(snapshot, snapshot)).toEqual({ changes: [] });
  });

  test('lists a leader that lost power as not answering and replaced, not as removed', async () => {
    const changes = await compareCaptures('leader-change-before', 'leader-change-after');

    expect(
      listKinds(changes)
        .filter((kind) => !/^(parent|linkQuality)Changed$/.test(kind))
        .sort(),
    ).toEqual(['leaderChanged', 'roleChanged', 'stoppedAnswering']);
  });

  test('follows a child that is no accessory to its new parent and RLOC16', async () => {
    const scanHome = (rloc16) =>
      scanCapture(
        createCapture({
          nodes: [
            { name: 'Plug', rloc16: 0x0400 },
            { name: 'Lamp', rloc16: 0x0800 },
            { name: 'Child', rloc16, type: 'foreign', extAddress: '0200000000000001' },
          ],
          routerLinks: [[0x0400, 0x0800, 3]],
        }),
      );

    expect(compareSnapshots(await scanHome(0x0401), await scanHome(0x0801)).changes).toEqual([
      {
        kind: 'parentChanged',
        deviceKey: '0200000000000001',
        olderParentKey: 'Plug',
        newerParentKey: 'Lamp',
      },
    ]);
  });
});

describe('leaders', () => {
  const older = { partitions: [{ partitionKey: 'n:1', extPanId: 'n', leaderKey: 'a' }] };

  test('lists the leader of a partition that split off', () => {
    const partitions = [
      ...older.partitions,
      { partitionKey: 'n:2', extPanId: 'n', leaderKey: 'b' },
    ];

    expect(listChanges(older, { partitions })).toEqual([
      { kind: 'leaderChanged', deviceKey: 'b', olderLeaderKey: 'a' },
    ]);
  });

  test.each([
    [
      'the same leader under a new partition ID',
      { partitionKey: 'n:2', extPanId: 'n', leaderKey: 'a' },
    ],
    ['an unknown leader', { partitionKey: 'n:1', extPanId: 'n', leaderKey: null }],
    ['the leader of another network', { partitionKey: 'm:1', extPanId: 'm', leaderKey: 'b' }],
  ])('does not list %s', (_case, partition) => {
    expect(listChanges(older, { partitions: [partition] })).toEqual([]);
  });
});
