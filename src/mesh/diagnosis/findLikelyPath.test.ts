import { analyzeMesh } from '../../../tests/support/analyzeMesh';
import { HUB, PLUG, SENSOR } from '../../../tests/support/createChainScript';
import { findDevice } from '../../../tests/support/snapshotQueries';
import { findLikelyPath } from './findLikelyPath';

const LAMP = { name: 'Lamp', rloc16: 0x0c00 };

/** A link quality above 3 decodes as unknown. */
const UNKNOWN_QUALITY = 200;

async function findPath(deviceName, script) {
  const analysis = await analyzeMesh(script);
  const { hops, reachesBorderRouter } = findLikelyPath(
    analysis.graph,
    analysis.uplinks,
    findDevice(analysis.snapshot, deviceName),
  );
  return { names: hops.map(({ target }) => target.name), reachesBorderRouter };
}

test.each([
  { direct: 3, indirect: [3, 3], expected: ['Plug', 'Hub'] },
  { direct: 2, indirect: [3, 2], expected: ['Plug', 'Hub'] },
  { direct: UNKNOWN_QUALITY, indirect: [3, 2], expected: ['Plug', 'Hub'] },
  { direct: 1, indirect: [3, 2], expected: ['Plug', 'Lamp', 'Hub'] },
  { direct: 1, indirect: [3, 1], expected: ['Plug', 'Hub'] },
  { direct: 0, indirect: [1, 1], expected: ['Plug', 'Lamp', 'Hub'] },
])(
  'takes $expected given a direct link of quality $direct and an indirect route of $indirect',
  async ({ direct, indirect, expected }) => {
    const path = await findPath('Sensor', {
      nodes: [HUB, PLUG, LAMP, SENSOR],
      routerLinks: [
        [PLUG.rloc16, HUB.rloc16, direct],
        [PLUG.rloc16, LAMP.rloc16, indirect[0]],
        [LAMP.rloc16, HUB.rloc16, indirect[1]],
      ],
    });

    expect(path).toEqual({ names: expected, reachesBorderRouter: true });
  },
);

test('ends at the border router of least cost', async () => {
  const path = await findPath('Plug', {
    nodes: [HUB, PLUG, { name: 'Speaker', rloc16: 0x1000, type: 'borderRouter' }],
    routerLinks: [
      [PLUG.rloc16, HUB.rloc16, 2],
      [PLUG.rloc16, 0x1000, 3],
    ],
  });

  expect(path.names).toEqual(['Speaker']);
});

test.each([
  ['Sensor', ['Plug']],
  ['Plug', []],
])('gives %s at most its parent link without a matched border router', async (name, names) => {
  const path = await findPath(name, {
    nodes: [LAMP, PLUG, SENSOR],
    routerLinks: [[PLUG.rloc16, LAMP.rloc16, 3]],
  });

  expect(path).toEqual({ names, reachesBorderRouter: false });
});

test('gives a border router no hops', async () => {
  const path = await findPath('Hub', {
    nodes: [HUB, PLUG],
    routerLinks: [[PLUG.rloc16, HUB.rloc16, 3]],
  });

  expect(path.names).toEqual([]);
});
