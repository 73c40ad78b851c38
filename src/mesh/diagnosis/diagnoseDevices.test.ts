import { analyzeMesh } from '../../../tests/support/analyzeMesh';
import { createChainScript, HUB } from '../../../tests/support/createChainScript';
import { createNeighborRow } from '../../../tests/support/threadAttributes';

const SECONDS_PER_DAY = 86_400;

/** Hub (border router) - Plug (router) - Sensor (sleepy child), and Lamp (router) on the hub. */
function createHome({ sensor = {}, plug = {}, lamp = {}, plugQuality = 3, extraNodes = [] } = {}) {
  const { nodes, routerLinks } = createChainScript({ plug, sensor, linkQualities: [plugQuality] });
  return {
    nodes: [...nodes, { name: 'Lamp', rloc16: 0x0c00, ...lamp }, ...extraNodes],
    routerLinks: [...routerLinks, [HUB.rloc16, 0x0c00, 3]],
  };
}

/** No router of the home has this RLOC16's router ID, so no table lists the node. */
const DETACHED = { status: 'timeout', rloc16: 0xf001 };
const UNMATCHED_BORDER_ROUTER = { name: 'Speaker', rloc16: 0x1000, type: 'borderRouter' };

async function diagnoseSensor(...homeOptions) {
  const { diagnoses } = await analyzeMesh(...homeOptions.map(createHome));
  return diagnoses.get('Sensor');
}

test('gives no diagnosis in a healthy home', async () => {
  expect((await analyzeMesh(createHome())).diagnoses.size).toBe(0);
});

describe('an accessory that did not answer', () => {
  test('is networkDown when no Thread accessory answered', async () => {
    const timeout = { status: 'timeout' };

    const diagnosis = await diagnoseSensor({}, { sensor: timeout, plug: timeout, lamp: timeout });

    expect(diagnosis).toEqual({ cause: 'networkDown' });
  });

  test('is not networkDown when it is the only Thread accessory', async () => {
    const { diagnoses } = await analyzeMesh({ nodes: [{ name: 'Sensor', ...DETACHED }] });

    expect(diagnoses.get('Sensor')).toEqual({ cause: 'unknown' });
  });

  test('is parentOffline when its last parent did not answer either, even on a low battery', async () => {
    const diagnosis = await diagnoseSensor(
      { sensor: { attributes: { '0/47/12': 10 } } },
      { sensor: DETACHED, plug: { status: 'timeout' } },
    );

    expect(diagnosis).toMatchObject({ cause: 'parentOffline', parent: { name: 'Plug' } });
  });

  test.each([
    [59, 'attachedButUnresponsive'],
    [60, 'unknown'],
  ])("with an Age of %i s in its parent's table is %s", async (ageSec, expectedCause) => {
    const childRow = createNeighborRow({ name: 'Sensor', rloc16: 0x0801, ageSec });

    const diagnosis = await diagnoseSensor(
      {},
      { sensor: { status: 'unreachable' }, plug: { attributes: { '0/53/7': [childRow] } } },
    );

    expect(diagnosis.cause).toBe(expectedCause);
  });

  test.each([
    [0, { cause: 'batteryEmpty', batteryPercent: 0 }],
    [19, { cause: 'batteryEmpty', batteryPercent: 19 }],
    [20, { cause: 'asleep' }],
  ])('with a last battery level of %i percent is %j', async (percent, expected) => {
    const sensor = { attributes: { '0/47/12': percent * 2 } };

    expect(await diagnoseSensor({ sensor }, { sensor: DETACHED })).toEqual(expected);
  });

  test('is batteryEmpty rather than outOfRange when both apply', async () => {
    const sensor = { parentQuality: 1, attributes: { '0/47/12': 10 } };

    expect((await diagnoseSensor({ sensor }, { sensor: DETACHED })).cause).toBe('batteryEmpty');
  });

  test.each([
    [1, 'outOfRange'],
    [2, 'asleep'],
  ])('with a last parent link of quality %i is %s', async (parentQuality, cause) => {
    expect(await diagnoseSensor({ sensor: { parentQuality } }, { sensor: DETACHED })).toEqual({
      cause,
    });
  });

  test('keeps its diagnosis through a second scan without an answer', async () => {
    const diagnosis = await diagnoseSensor(
      { sensor: { parentQuality: 1 } },
      { sensor: DETACHED },
      { sensor: DETACHED },
    );

    expect(diagnosis).toEqual({ cause: 'outOfRange' });
  });

  test('is asleep when it is sleepy and the home system reports it reachable', async () => {
    expect(await diagnoseSensor({}, { sensor: DETACHED })).toEqual({ cause: 'asleep' });
  });

  test('is unknown when it is sleepy and the home system reports it unreachable', async () => {
    const sensor = { ...DETACHED, status: 'unreachable' };

    expect(await diagnoseSensor({}, { sensor })).toEqual({ cause: 'unknown' });
  });

  test('is unknown when it was a router', async () => {
    const { diagnoses } = await analyzeMesh(createHome(), createHome({ lamp: DETACHED }));

    expect(diagnoses.get('Lamp')).toEqual({ cause: 'unknown' });
  });
});

describe('an accessory that answered', () => {
  test.each([
    ['its parent link', { sensor: { parentQuality: 1 } }, 'Sensor', 'Plug'],
    ['a hop on its path', { plugQuality: 1 }, 'Plug', 'Hub'],
  ])('is weakHop when %s has quality 1', async (_link, options, sourceName, targetName) => {
    expect(await diagnoseSensor(options)).toMatchObject({
      cause: 'weakHop',
      hop: { source: { name: sourceName }, target: { name: targetName } },
    });
  });

  test('has no diagnosis on a path of quality 2', async () => {
    expect(await diagnoseSensor({ sensor: { parentQuality: 2 }, plugQuality: 2 })).toBeUndefined();
  });

  test.each([
    ['parent link', { sensor: { parentQuality: 1 } }, 'weakHop'],
    ['router link', { plugQuality: 1 }, undefined],
  ])(
    'beside an unmatched border router is diagnosed by its parent link only: weak %s',
    async (_link, options, expectedCause) => {
      const diagnosis = await diagnoseSensor({ ...options, extraNodes: [UNMATCHED_BORDER_ROUTER] });

      expect(diagnosis?.cause).toBe(expectedCause);
    },
  );

  test.each([
    [7, 2, { cause: 'frequentParentChanges', changesPerDay: 3.5 }],
    [6, 2, undefined],
    [50, 1.5, undefined],
  ])('with %i parent changes in %d days is %j', async (changeCount, dayCount, expected) => {
    const attributes = { '0/53/21': changeCount, '0/51/2': dayCount * SECONDS_PER_DAY };

    expect(await diagnoseSensor({ sensor: { attributes } })).toEqual(expected);
  });

  test('is not frequentParentChanges when it is a router', async () => {
    const attributes = { '0/53/21': 50, '0/51/2': 2 * SECONDS_PER_DAY };

    const { diagnoses } = await analyzeMesh(createHome({ plug: { attributes } }));

    expect(diagnoses.get('Plug')).toBeUndefined();
  });

  test.each([
    [1000, 900, { cause: 'highErrorRate', txErrorRate: expect.closeTo(0.1) }],
    [100, 90, undefined],
  ])('with %i requests and %i acknowledgements is %j', async (requestCount, ackCount, expected) => {
    const attributes = { '0/53/25': requestCount, '0/53/26': ackCount };

    expect(await diagnoseSensor({ sensor: { attributes } })).toEqual(expected);
  });

  test.each([
    [1, 'weakHop'],
    [3, 'frequentParentChanges'],
  ])(
    'with parent changes, lost messages and link quality %i is only %s',
    async (parentQuality, expectedCause) => {
      const attributes = {
        '0/53/21': 50,
        '0/51/2': 2 * SECONDS_PER_DAY,
        '0/53/25': 1000,
        '0/53/26': 900,
      };

      expect((await diagnoseSensor({ sensor: { parentQuality, attributes } })).cause).toBe(
        expectedCause,
      );
    },
  );
});
