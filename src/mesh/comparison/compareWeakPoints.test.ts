import { listChanges } from '../../../tests/support/listChanges';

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

test.each(['a', 'b'])('does not clear a weak link whose end %s was not fully read', (deviceKey) => {
  const older = { devices: [{ deviceKey }], weakPoints: [weakPoint] };

  expect(listChanges(older, { devices: [{ deviceKey, readError: 'timeout' }] })).toEqual([]);
});
