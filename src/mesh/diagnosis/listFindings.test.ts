import { analyzeMesh } from '../../../tests/support/analyzeMesh';
import { createChainScript, HUB, PLUG } from '../../../tests/support/createChainScript';
import { scanSimulatedCapture } from '../../../tests/support/simulatedCaptures';
import { analyzeSnapshot } from './analyzeSnapshot';
import { countFindings } from './Findings';

const LAMP = { name: 'Lamp', rloc16: 0x0c00 };

test('names the devices behind a weak link in its weak point and nowhere else', async () => {
  const { findings } = await analyzeMesh(createChainScript({ linkQualities: [1, 1] }));

  expect(findings).toMatchObject({
    weakPoints: [
      {
        device: { name: 'Plug' },
        peer: { name: 'Hub' },
        affectedDevices: [{ name: 'Plug' }, { name: 'Sensor' }],
        dependentCount: 2,
      },
    ],
    unreliable: [],
  });
});

test('counts no dependent device when a second weak link is another path', async () => {
  const { findings } = await analyzeMesh({
    nodes: [HUB, PLUG, LAMP],
    routerLinks: [
      [HUB.rloc16, PLUG.rloc16, 1],
      [LAMP.rloc16, PLUG.rloc16, 1],
      [HUB.rloc16, LAMP.rloc16, 3],
    ],
  });

  expect(findings.weakPoints.map(({ dependentCount }) => dependentCount)).toEqual([0, 0]);
});

test('lists a hop that is weak in one direction once, with the devices behind it', async () => {
  const { findings } = await analyzeMesh(createChainScript({ linkQualities: [3, 1] }));

  expect(findings).toMatchObject({
    weakPoints: [],
    unreliable: [{ device: { name: 'Plug' }, affectedDevices: [{ name: 'Sensor' }] }],
  });
});

test('lists a redundant weak link without counting it', async () => {
  const { findings } = await analyzeMesh({
    nodes: [HUB, PLUG, LAMP],
    routerLinks: [
      [HUB.rloc16, PLUG.rloc16, 1],
      [LAMP.rloc16, PLUG.rloc16, 3],
      [HUB.rloc16, LAMP.rloc16, 3],
    ],
  });

  expect(findings.redundantWeakPoints).toHaveLength(1);
  expect(countFindings(findings)).toBe(0);
});

test('lists a high error rate as a weak point only', async () => {
  const sensor = { attributes: { '0/53/25': 1000, '0/53/26': 900 } };

  const { findings } = await analyzeMesh(createChainScript({ sensor }));

  expect(findings).toMatchObject({
    weakPoints: [{ weakPoint: { reason: 'highErrorRate' } }],
    unreliable: [],
  });
});

test.each([
  ['probably asleep', 'timeout', 0],
  ['unreachable', 'unreachable', 1],
])('gives a sleepy device that is %s (%s) %i findings', async (_state, status, expectedCount) => {
  const { findings } = await analyzeMesh(
    createChainScript(),
    createChainScript({ sensor: { status, rloc16: 0xf001 } }),
  );

  expect(findings.unanswered).toHaveLength(expectedCount);
});

test.each([
  [{ '0/51/5': [2], '0/51/6': [3] }, ['Sensor']],
  [{ '0/53/62': [0, 0, 0, 0] }, []],
])('given the fault lists %j, lists %j as reporting faults', async (attributes, expected) => {
  const { findings } = await analyzeMesh(createChainScript({ sensor: { attributes } }));

  expect(findings.faults.map(({ device }) => device.name)).toEqual(expected);
});

test('reports a split network', async () => {
  const { findings } = analyzeSnapshot(await scanSimulatedCapture('split-partition'));

  expect(findings.splitNetworks).toHaveLength(1);
});
