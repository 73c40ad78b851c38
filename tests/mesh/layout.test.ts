import { range } from 'es-toolkit/math';
import { mapAccessories, mergeCaptures } from '../../dev/homes/Capture';
import { createCapture } from '../../dev/homes/createCapture';
import { createRandomMesh } from '../../dev/homes/createRandomMesh';
import { createScenario } from '../../dev/homes/scenarios';
import { describeLayout, PHONE_GRAPH_SIZE } from '../../dev/replay/describeLayout';
import { scanCapture } from '../../dev/replay/scanCapture';
import { analyzeSnapshot } from '../../src/mesh/diagnosis/analyzeSnapshot';
import { findTappedNode } from '../../src/mesh/layout/findTappedNode';
import { crossesSegment, findClosestPoint, getDistance } from '../../src/mesh/layout/geometry';
import { layoutGraph } from '../../src/mesh/layout/layoutGraph';
import { placeLabels } from '../../src/mesh/layout/placeLabels';
import { getMaxZoom, zoomLayout } from '../../src/mesh/layout/zoomLayout';
import { findLayoutDefects } from '../support/findLayoutDefects';
import { scanScript } from '../support/scanScript';
import { scanSimulatedCapture, SIMULATED_CAPTURE_NAMES } from '../support/simulatedCaptures';

const ROUTERS = range(32).map((routerId) => ({ name: `Plug ${routerId}`, rloc16: routerId << 10 }));

function createLayout(snapshot) {
  return layoutGraph(analyzeSnapshot(snapshot), PHONE_GRAPH_SIZE);
}

describe.each(SIMULATED_CAPTURE_NAMES)('%s', (name) => {
  let snapshot;
  beforeAll(async () => {
    snapshot = await scanSimulatedCapture(name);
  });

  test('fits 390 x 470 without a defect', () => {
    expect(findLayoutDefects(snapshot, PHONE_GRAPH_SIZE)).toEqual([]);
  });

  test('has no likely paths that cross', () => {
    const edges = createLayout(snapshot).edges.filter(({ isEmphasized }) => isEmphasized);

    expect(edges.filter((edge) => edges.some((other) => crossesSegment(edge, other)))).toHaveLength(
      0,
    );
  });

  test('labels every node at the greatest zoom', () => {
    const layout = createLayout(snapshot);

    expect(placeLabels(zoomLayout(layout, getMaxZoom(layout))).length).toBe(layout.nodes.length);
  });
});

test.each(
  [1, 2, 7, 16, 17, 32].flatMap((routerCount) =>
    [0, 40, 250 - routerCount].map((childCount) => ({
      seed: routerCount + childCount,
      routerCount,
      childCount,
    })),
  ),
)(
  'a random mesh of $routerCount routers and $childCount children has no defect',
  async (options) => {
    expect(
      findLayoutDefects(await scanScript(createRandomMesh(options)), PHONE_GRAPH_SIZE),
    ).toEqual([]);
  },
);

test.each(['family-home', 'long-names', 'unmatched-border-routers'])(
  '%s fits a 360 x 640 phone without a defect',
  async (name) => {
    expect(
      findLayoutDefects(await scanCapture(createScenario(name)), { width: 360, height: 345 }),
    ).toEqual([]);
  },
);

describe('32 routers, each linked to 16 others', () => {
  const routerLinks = ROUTERS.flatMap(({ rloc16 }, index) =>
    range(1, 9).map((offset) => [rloc16, ((index + offset) % 32) << 10, 3]),
  );
  const script = { nodes: ROUTERS, routerLinks };

  test('do not overlap', async () => {
    expect(findLayoutDefects(await scanScript(script), PHONE_GRAPH_SIZE)).toEqual([]);
  });

  test('can each be tapped', async () => {
    const { nodes } = createLayout(await scanScript(script));

    expect(nodes.filter((node) => findTappedNode(nodes, [], node) === node)).toHaveLength(32);
  });

  test('get the same layout from every scan', async () => {
    expect(describeLayout(await scanScript(script))).toEqual(
      describeLayout(await scanScript(script)),
    );
  });
});

test('devices without a position do not shrink the mesh', async () => {
  const unanswered = range(60).map((index) => ({
    name: `Sensor ${index}`,
    rloc16: 0xf801 + index,
    status: 'timeout',
  }));

  const layout = createLayout(await scanScript({ nodes: [...ROUTERS, ...unanswered] }));

  expect(layout.nodeScale).toBe(createLayout(await scanScript({ nodes: ROUTERS })).nodeScale);
});

test('100 devices without a position are each at least 5 pt wide', async () => {
  const nodes = range(100).map((index) => ({
    name: `Sensor ${index}`,
    rloc16: 1 + index,
    status: 'timeout',
  }));

  const layout = createLayout(await scanScript({ nodes }));

  expect(layout.nodes.filter(({ radius }) => radius >= 2.5)).toHaveLength(100);
});

test('16 routers with long names in 5 partitions have no defect', async () => {
  const partitions = [12, 1, 1, 1, 1].map((routerCount, partitionId) =>
    createCapture({
      ...createRandomMesh({ seed: partitionId, routerCount, childCount: 4 * routerCount }),
      partitionId,
    }),
  );
  const capture = mapAccessories(mergeCaptures(...partitions), ({ name }) => ({
    name: `${name} by the upstairs window`,
  }));

  expect(findLayoutDefects(await scanCapture(capture), PHONE_GRAPH_SIZE)).toEqual([]);
});

test('only the links on likely paths are emphasized', async () => {
  const nodes = [{ name: 'Hub', rloc16: 0, type: 'borderRouter' }, ...ROUTERS.slice(1, 3)];
  const routerLinks = [
    [0, 0x0400, 3],
    [0x0400, 0x0800, 3],
    [0, 0x0800, 1],
  ];

  const { edges } = createLayout(await scanScript({ nodes, routerLinks }));

  expect(edges.filter(({ isEmphasized }) => isEmphasized).map(({ link }) => link.lqiIn)).toEqual([
    3, 3,
  ]);
});

test('no router link of a sparse mesh passes through a child', async () => {
  const { nodes, edges } = createLayout(await scanCapture(createScenario('demo')));
  const routerEdges = edges.filter(({ link }) => link.kind === 'routerRouter');

  const crossedChildren = nodes
    .filter(({ device }) => device.parentKey !== null)
    .filter((child) =>
      routerEdges.some((edge) => getDistance(findClosestPoint(edge, child), child) < child.radius),
    );

  expect(crossedChildren.map(({ device }) => device.name)).toEqual([]);
});

test('a label that is shortened at fit is whole at the greatest zoom', async () => {
  const analysis = analyzeSnapshot(await scanSimulatedCapture('family-home'));
  const layout = layoutGraph(analysis, { width: 320, height: 280 });
  const listShortenedLines = (zoom) =>
    placeLabels(zoomLayout(layout, zoom))
      .flatMap(({ lines }) => lines)
      .filter((line) => line.endsWith('…'));

  expect(listShortenedLines(1)).not.toEqual([]);
  expect(listShortenedLines(getMaxZoom(layout))).toEqual([]);
});
