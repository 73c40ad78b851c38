import { analyzeMesh } from '../../../tests/support/analyzeMesh';
import { findDevice } from '../../../tests/support/scriptedMesh';
import { findLikelyPath } from './findLikelyPath';

const HUB = { name: 'Hub', rloc16: 0x0400, type: 'borderRouter' };
const PLUG = { name: 'Plug', rloc16: 0x0800 };
const LAMP = { name: 'Lamp', rloc16: 0x0c00 };
const SENSOR = { name: 'Sensor', rloc16: 0x0801 };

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
  { direct: 3, detour: [3, 3], expected: ['Plug', 'Hub'] },
  { direct: 2, detour: [3, 2], expected: ['Plug', 'Hub'] },
  { direct: UNKNOWN_QUALITY, detour: [3, 2], expected: ['Plug', 'Hub'] },
  { direct: 1, detour: [3, 2], expected: ['Plug', 'Lamp', 'Hub'] },
  { direct: 1, detour: [3, 1], expected: ['Plug', 'Hub'] },
  { direct: 0, detour: [1, 1], expected: ['Plug', 'Lamp', 'Hub'] },
])(
  'takes $expected given a direct link of quality $direct and a detour of $detour',
  async ({ direct, detour, expected }) => {
    const path = await findPath('Sensor', {
      nodes: [HUB, PLUG, LAMP, SENSOR],
      routerLinks: [
        [PLUG.rloc16, HUB.rloc16, direct],
        [PLUG.rloc16, LAMP.rloc16, detour[0]],
        [LAMP.rloc16, HUB.rloc16, detour[1]],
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
