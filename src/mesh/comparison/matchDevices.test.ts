import { listChanges, listDeviceChanges, listKinds } from '../../../tests/support/listChanges';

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
