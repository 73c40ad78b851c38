import { createCapture } from '../../../dev/homes/createCapture';
import { scanCapture } from '../../../dev/replay/scanCapture';
import {
  scanSimulatedCapture,
  SIMULATED_CAPTURE_NAMES,
} from '../../../tests/support/simulatedCaptures';
import { EMPTY_DEVICE } from '../emptyDevice';
import { compareSnapshots } from './compareSnapshots';

function createSnapshot({
  devices = [],
  links = [],
  weakPoints = [],
  partitions = [],
  discoveryError = null,
}) {
  return {
    scan: { discoveryError },
    devices: devices.map((device) => ({ ...EMPTY_DEVICE, ...device })),
    partitions,
    links,
    weakPoints,
  };
}

function listChanges(older, newer) {
  return compareSnapshots(createSnapshot(older), createSnapshot(newer)).changes;
}

/** Compares two states of the device `a`. */
function listDeviceChanges(older, newer) {
  return listChanges(
    { devices: [{ deviceKey: 'a', ...older }] },
    { devices: [{ deviceKey: 'a', ...newer }] },
  );
}

function listKinds(changes) {
  return changes.map(({ kind }) => kind);
}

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

describe('device matching', () => {
  test.each([
    [
      'accessory ID after an address change',
      { accessoryId: 'a', extAddress: 'x1' },
      { accessoryId: 'a', extAddress: 'x2' },
    ],
    [
      'address after pairing again',
      { accessoryId: 'a', extAddress: 'x1' },
      { deviceKey: 'b', accessoryId: 'b', extAddress: 'x1' },
    ],
    [
      'RLOC16 when one scan lacks the address',
      { partitionKey: 'p', rloc16: 0 },
      { deviceKey: 'x1', extAddress: 'x1', partitionKey: 'p', rloc16: 0 },
    ],
  ])('matches by %s', (_rule, older, newer) => {
    expect(listDeviceChanges(older, newer)).toEqual([]);
  });

  test.each([
    ['have no identifier in common', {}, {}],
    [
      'share an RLOC16 but not an address',
      { extAddress: 'x1', partitionKey: 'p', rloc16: 1 },
      { extAddress: 'x2', partitionKey: 'p', rloc16: 1 },
    ],
    [
      'share an RLOC16 in different partitions',
      { partitionKey: 'p', rloc16: 1 },
      { partitionKey: 'q', rloc16: 1 },
    ],
  ])('does not match devices that %s', (_reason, older, newer) => {
    expect(listDeviceChanges(older, { ...newer, deviceKey: 'b' })).toEqual([
      { kind: 'nodeAdded', deviceKey: 'b' },
      { kind: 'nodeRemoved', deviceKey: 'a' },
    ]);
  });

  test('lists nothing when only the key of a parent, leader and weak point changed', () => {
    const createHome = (deviceKey) => ({
      devices: [
        { deviceKey, extAddress: 'x1' },
        { deviceKey: 'child', parentKey: deviceKey },
      ],
      partitions: [{ partitionKey: 'p', extPanId: 'n', leaderKey: deviceKey }],
      weakPoints: [{ reason: 'isolatedRouter', deviceKey, peerKey: null }],
    });

    expect(listChanges(createHome('x1'), createHome('plug'))).toEqual([]);
  });

  test.each([
    [null, ['nodeRemoved']],
    ['failed', []],
  ])(
    'lists a missing border router with discoveryError=%s as %j',
    (discoveryError, expectedKinds) => {
      const older = { devices: [{ deviceKey: 'hub', role: 'borderRouter' }] };

      expect(listKinds(listChanges(older, { discoveryError }))).toEqual(expectedKinds);
    },
  );
});

describe('device values', () => {
  test.each([
    [
      { role: 'reed' },
      { role: 'router' },
      { kind: 'roleChanged', olderRole: 'reed', newerRole: 'router' },
    ],
    [
      { batteryPercent: 10 },
      { batteryPercent: 0 },
      { kind: 'batteryDropped', olderPercent: 10, newerPercent: 0 },
    ],
    [{}, { activeFaults: ['radio:thread'] }, { kind: 'faultAdded', fault: 'radio:thread' }],
    [{ activeFaults: ['radio:thread'] }, {}, { kind: 'faultCleared', fault: 'radio:thread' }],
    [{ reachable: false }, { reachable: true }, { kind: 'startedAnswering' }],
  ])('lists the change from %j to %j', (older, newer, expectedChange) => {
    expect(listDeviceChanges(older, newer)).toEqual([{ deviceKey: 'a', ...expectedChange }]);
  });

  test.each([
    [{ batteryPercent: 50 }, { batteryPercent: 41 }],
    [{ batteryPercent: 5 }, { batteryPercent: 100 }],
    [{ batteryPercent: 50 }, { batteryPercent: null }],
    [{ role: 'unknown' }, { role: 'router' }],
    [{ role: 'router' }, { role: 'borderRouter' }],
    [{ parentKey: 'plug' }, { parentKey: null }],
    [{ activeFaults: ['radio:thread'] }, { readError: 'timeout' }],
  ])('lists no change from %j to %j', (older, newer) => {
    expect(listDeviceChanges(older, newer)).toEqual([]);
  });

  test('lists an accessory that did not answer as nothing but stoppedAnswering', () => {
    const older = { role: 'endDevice', batteryPercent: 80, activeFaults: ['radio:thread'] };
    const newer = { role: 'reed', reachable: false, readError: 'timeout' };

    expect(listDeviceChanges(older, newer)).toEqual([{ kind: 'stoppedAnswering', deviceKey: 'a' }]);
  });
});

describe('link quality', () => {
  const createHome = ([lqiIn, lqiOut], fromKey = 'a', toKey = 'b') => ({
    links: [{ fromKey, toKey, lqiIn, lqiOut }],
  });

  test.each([
    [[3, 3], [3, 2], 3, 2],
    [[0, null], [1, 3], 0, 1],
    [[3, null], [null, 1], 3, 1],
  ])(
    'lists directions %j then %j as a change from %i to %i',
    (older, newer, olderQuality, newerQuality) => {
      expect(listChanges(createHome(older), createHome(newer))).toEqual([
        { kind: 'linkQualityChanged', deviceKey: 'a', peerKey: 'b', olderQuality, newerQuality },
      ]);
    },
  );

  test.each([
    [
      [3, 1],
      [2, 1],
    ],
    [
      [3, 1],
      [3, null],
    ],
    [
      [3, 3],
      [null, null],
    ],
  ])('lists directions %j then %j as no change', (older, newer) => {
    expect(listChanges(createHome(older), createHome(newer))).toEqual([]);
  });

  test.each([
    [[2, 3], ['linkQualityChanged']],
    [[null, 3], []],
  ])('lists directions [3,1] then %j with the ends swapped as %j', (newer, expectedKinds) => {
    expect(listKinds(listChanges(createHome([3, 1]), createHome(newer, 'b', 'a')))).toEqual(
      expectedKinds,
    );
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

describe('weak points', () => {
  const weakPoint = { reason: 'lowLinkQuality', deviceKey: 'a', peerKey: 'b' };

  test.each([
    ['weakPointAdded', [], [weakPoint]],
    ['weakPointCleared', [weakPoint], []],
  ])('lists %s', (kind, older, newer) => {
    expect(listChanges({ weakPoints: older }, { weakPoints: newer })).toEqual([
      { kind, ...weakPoint },
    ]);
  });

  test('matches a weak link whose ends are swapped', () => {
    const swapped = { ...weakPoint, deviceKey: 'b', peerKey: 'a' };

    expect(listChanges({ weakPoints: [weakPoint] }, { weakPoints: [swapped] })).toEqual([]);
  });

  test.each(['a', 'b'])(
    'does not clear a weak link whose end %s was not fully read',
    (deviceKey) => {
      const older = { devices: [{ deviceKey }], weakPoints: [weakPoint] };

      expect(listChanges(older, { devices: [{ deviceKey, readError: 'timeout' }] })).toEqual([]);
    },
  );
});
