import { listChanges, listKinds } from '../../../tests/support/listChanges';

const createLinkMesh = ([lqiIn, lqiOut], fromKey = 'a', toKey = 'b') => ({
  links: [{ fromKey, toKey, lqiIn, lqiOut }],
});

test.each([
  [[3, 3], [3, 2], 3, 2],
  [[0, null], [1, 3], 0, 1],
  [[3, null], [null, 1], 3, 1],
])(
  'lists directions %j then %j as a change from %i to %i',
  (older, newer, olderQuality, newerQuality) => {
    expect(listChanges(createLinkMesh(older), createLinkMesh(newer))).toEqual([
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
  expect(listChanges(createLinkMesh(older), createLinkMesh(newer))).toEqual([]);
});

test.each([
  [[2, 3], ['linkQualityChanged']],
  [[null, 3], []],
])('lists directions [3,1] then %j with the ends swapped as %j', (newer, expectedKinds) => {
  expect(listKinds(listChanges(createLinkMesh([3, 1]), createLinkMesh(newer, 'b', 'a')))).toEqual(
    expectedKinds,
  );
});
