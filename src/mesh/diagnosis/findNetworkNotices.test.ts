import { mergeCaptures } from '../../../dev/homes/Capture';
import { createCapture } from '../../../dev/homes/createCapture';
import { scanCapture } from '../../../dev/replay/scanCapture';
import { getNames } from '../../../tests/support/snapshotQueries';
import { findNetworkNotices } from './findNetworkNotices';

function createPartition(room, identifiers = {}) {
  return createCapture({
    nodes: [
      { name: `${room} hub`, rloc16: 0x0400, type: 'borderRouter' },
      { name: `${room} plug`, rloc16: 0x0800 },
    ],
    routerLinks: [[0x0400, 0x0800, 3]],
    ...identifiers,
  });
}

test('gives no notice for one partition', async () => {
  expect(findNetworkNotices(await scanCapture(createPartition('Hall')))).toEqual([]);
});

test.each([
  ['split', { partitionId: 7 }],
  ['separateNetworks', { extPanId: '1122334455667788' }],
])('gives a %s notice that names the hub on either side', async (kind, identifiers) => {
  const snapshot = await scanCapture(
    mergeCaptures(createPartition('Attic'), createPartition('Hall', identifiers)),
  );

  const notices = findNetworkNotices(snapshot).map((notice) => ({
    kind: notice.kind,
    hubNames: notice.segments.map(({ borderRouters }) => getNames(borderRouters)).sort(),
  }));

  expect(notices).toEqual([{ kind, hubNames: [['Attic hub'], ['Hall hub']] }]);
});
