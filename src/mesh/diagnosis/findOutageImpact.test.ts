import { analyzeMesh } from '../../../tests/support/analyzeMesh';
import { scanSimulatedCapture } from '../../../tests/support/simulatedCaptures';
import { findDevice, getNames } from '../../../tests/support/snapshotQueries';
import { analyzeSnapshot } from './analyzeSnapshot';
import { findOutageImpact } from './findOutageImpact';

function findImpactNames(analysis, routerName) {
  const { children, disconnectedDevices } = findOutageImpact(
    analysis.graph,
    findDevice(analysis.snapshot, routerName),
  );
  return {
    children: getNames(children).sort(),
    disconnected: disconnectedDevices && getNames(disconnectedDevices).sort(),
  };
}

test.each([
  { router: 'Porch plug', children: ['Porch window sensor'], disconnected: ['Basement plug'] },
  {
    router: 'Guest room plug',
    children: ['Landing leak sensor'],
    disconnected: ['Basement plug', 'Porch plug', 'Porch window sensor'],
  },
  {
    router: 'Kitchen wall switch',
    children: [],
    disconnected: [
      'Basement plug',
      'Guest room plug',
      'Landing leak sensor',
      'Porch plug',
      'Porch window sensor',
    ],
  },
  {
    router: 'Living room light strip',
    children: ['Bedroom thermometer', 'Living room thermometer'],
    disconnected: [
      'Basement plug',
      'Guest room plug',
      'Kitchen wall switch',
      'Landing leak sensor',
      'Porch plug',
      'Porch window sensor',
    ],
  },
  {
    router: 'Dining room lamp',
    children: ['Studio door sensor'],
    disconnected: [
      'Basement plug',
      'Bedroom thermometer',
      'Guest room plug',
      'Kitchen wall switch',
      'Landing leak sensor',
      'Living room light strip',
      'Living room thermometer',
      'Porch plug',
      'Porch window sensor',
    ],
  },
  {
    router: 'Attic light strip',
    children: [],
    disconnected: [
      'Basement plug',
      'Bedroom thermometer',
      'Dining room lamp',
      'Guest room plug',
      'Kitchen wall switch',
      'Landing leak sensor',
      'Living room light strip',
      'Living room thermometer',
      'Porch plug',
      'Porch window sensor',
      'Studio door sensor',
    ],
  },
])(
  'in the chain capture, $router names the devices that depend on it',
  async ({ router, ...expected }) => {
    const analysis = analyzeSnapshot(await scanSimulatedCapture('chain'));

    expect(findImpactNames(analysis, router)).toEqual(expected);
  },
);

describe('in the line Hub, Plug, Lamp', () => {
  const hub = { name: 'Hub', rloc16: 0x0400, type: 'borderRouter' };
  const accessories = [
    { name: 'Plug', rloc16: 0x0800 },
    { name: 'Sensor', rloc16: 0x0801 },
    { name: 'Lamp', rloc16: 0x0c00 },
  ];
  const routerLinks = [
    [0x0400, 0x0800, 3],
    [0x0800, 0x0c00, 3],
  ];

  test.each([
    [1, []],
    [0, ['Lamp']],
  ])('a bypass of quality %i around Plug leaves %j disconnected', async (quality, expected) => {
    const analysis = await analyzeMesh({
      nodes: [hub, ...accessories],
      routerLinks: [...routerLinks, [0x0400, 0x0c00, quality]],
    });

    expect(findImpactNames(analysis, 'Plug').disconnected).toEqual(expected);
  });

  test('every device depends on the only border router', async () => {
    const analysis = await analyzeMesh({ nodes: [hub, ...accessories], routerLinks });

    expect(findImpactNames(analysis, 'Hub').disconnected).toEqual(['Lamp', 'Plug', 'Sensor']);
  });

  test.each([
    [
      'an unmatched border router',
      [hub, { name: 'Speaker', rloc16: 0x1000, type: 'borderRouter' }],
    ],
    ['no known border router', [{ ...hub, type: 'foreign' }]],
  ])('with %s only children are listed', async (_condition, otherNodes) => {
    const analysis = await analyzeMesh({ nodes: [...otherNodes, ...accessories], routerLinks });

    expect(findImpactNames(analysis, 'Plug')).toEqual({ children: ['Sensor'], disconnected: null });
  });
});
