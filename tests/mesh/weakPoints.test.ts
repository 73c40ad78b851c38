import { range } from 'es-toolkit/math';
import { scanScript } from '../support/scanScript';

/** Scans one accessory router with the given children and links, and lists its weak points. */
async function findReasons({ childCount = 0, linkQualities = [[3]], attributes = {} }) {
  const children = range(childCount).map((index) => ({
    name: `Child ${index}`,
    rloc16: 0x0401 + index,
    type: 'foreign',
  }));
  const peers = linkQualities.map((_qualities, index) => ({
    name: `Peer ${index}`,
    rloc16: 0x0800 + 0x0400 * index,
    type: 'foreign',
  }));
  const { weakPoints } = await scanScript({
    nodes: [{ name: 'Plug', rloc16: 0x0400, attributes }, ...children, ...peers],
    routerLinks: peers.map(({ rloc16 }, index) => [0x0400, rloc16, ...linkQualities[index]]),
  });
  return weakPoints.map(({ reason }) => reason);
}

test.each([
  { childCount: 3, linkQualities: [[2]], expected: ['singleParentHub'] },
  { childCount: 2, linkQualities: [[2]], expected: [] },
  { childCount: 3, linkQualities: [[2], [3]], expected: [] },
  { childCount: 3, linkQualities: [[2], [3, 1]], expected: ['singleParentHub'] },
  { childCount: 3, linkQualities: [[2], [255]], expected: [] },
])(
  '$childCount children with router links $linkQualities give $expected',
  async ({ expected, ...mesh }) => {
    expect(await findReasons(mesh)).toEqual(expected);
  },
);

test.each([
  [1, 1, ['lowLinkQuality']],
  [0, 1, ['lowLinkQuality']],
  [1, 2, []],
  [1, 0, []],
])('a link with LQIIn %p and LQIOut %p gives %j', async (lqiIn, lqiOut, expected) => {
  expect(await findReasons({ linkQualities: [[lqiIn, lqiOut]] })).toEqual(expected);
});

test.each([
  [1000, 949, ['highErrorRate']],
  [1000, 950, []],
  [500, 400, ['highErrorRate']],
  [499, 400, []],
])(
  '%p acknowledgement requests with %p acknowledged give %j',
  async (requestCount, ackedCount, expected) => {
    expect(
      await findReasons({ attributes: { '0/53/25': requestCount, '0/53/26': ackedCount } }),
    ).toEqual(expected);
  },
);

test('a router that lists no router neighbor is isolated', async () => {
  expect(await findReasons({ linkQualities: [] })).toEqual(['isolatedRouter']);
});

test('a router with two empty tables is missing data, not isolated', async () => {
  expect(await findReasons({ linkQualities: [], attributes: { '0/53/8': [] } })).toEqual([]);
});

test('a router that cannot be read is no weak point, however many children name it', async () => {
  const children = range(1, 5).map((index) => ({
    name: `Sensor ${index}`,
    rloc16: 0x0400 + index,
  }));

  const { weakPoints } = await scanScript({
    nodes: [{ name: 'Hub', rloc16: 0x0400, type: 'borderRouter' }, ...children],
  });

  expect(weakPoints).toEqual([]);
});

test.each([
  [[2, 2], true],
  [[2, 1], false],
])(
  'a weak link beside an indirect route of quality %j has isRedundant %p',
  async (indirectQualities, isRedundant) => {
    const { weakPoints } = await scanScript({
      nodes: [
        { name: 'A', rloc16: 0x0400 },
        { name: 'B', rloc16: 0x0800 },
        { name: 'C', rloc16: 0x0c00 },
      ],
      routerLinks: [
        [0x0400, 0x0800, 1],
        [0x0400, 0x0c00, 3],
        [0x0800, 0x0c00, ...indirectQualities],
      ],
    });

    expect(weakPoints).toMatchObject([{ deviceKey: 'A', peerKey: 'B', isRedundant }]);
  },
);
