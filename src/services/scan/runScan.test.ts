import { range } from 'es-toolkit/math';
import { createFakeSettingsStore } from '../../../dev/fakes/createFakeSettingsStore';
import { createFakeTransport } from '../../../dev/fakes/createFakeTransport';
import { createId } from '../../../dev/fakes/createId';
import { Cluster } from '../../matter/clusters';
import { createHomeGateway } from '../home/createHomeGateway';
import { HomeError } from '../home/HomeError';
import { runScan } from './runScan';

function createAccessories(count, fields = {}) {
  const attributes = { '0/53/1': 2, '0/51/2': 100, '0/47/12': 80 };
  return range(count).map((index) => ({
    id: `a${index}`,
    name: `Sensor ${index}`,
    status: 'ok',
    attributes,
    ...fields,
  }));
}

function waitMs(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Starts a scan whose reads first await `beforeRead(accessoryId, clusterId)`. */
function startScan({
  accessories,
  beforeRead = async () => undefined,
  fakeSettings = {},
  ...options
}) {
  const settings = createFakeSettingsStore({
    capture: { accessories, borderRouters: [] },
    ...fakeSettings,
  });
  const transport = createFakeTransport(settings);
  const scan = { readIds: new Set(), progress: null, outcome: null };
  const gateway = createHomeGateway({
    ...transport,
    readAttributes: async (accessoryId, path) => {
      scan.readIds.add(accessoryId);
      await beforeRead(accessoryId, path.clusterId);
      return transport.readAttributes(accessoryId, path);
    },
  });
  const onProgress = (progress) => (scan.progress = progress);
  runScan({ gateway, createId, onProgress, ...options }).then(
    (outcome) => (scan.outcome = outcome),
  );
  return scan;
}

async function finishScan(options) {
  const scan = startScan(options);
  await jest.runAllTimersAsync();
  return scan.outcome;
}

const delayFirstAccessory = (accessoryId) => accessoryId === 'a0' && waitMs(900_000);
const delayWakeUp = (_accessoryId, clusterId) =>
  clusterId === Cluster.threadDiagnostics && waitMs(6000);

beforeEach(() => jest.useFakeTimers());

describe('timing', () => {
  test('reads 8 accessories at a time', async () => {
    const scan = startScan({ accessories: createAccessories(20), beforeRead: delayWakeUp });

    await jest.advanceTimersByTimeAsync(1);

    expect(scan.readIds.size).toBe(8);
  });

  test("starts each accessory's timeout with its own read", async () => {
    const { snapshot } = await finishScan({
      accessories: createAccessories(20),
      beforeRead: delayWakeUp,
    });

    expect(snapshot.scan.status).toBe('complete');
  });

  test('a sleeping accessory does not delay the others', async () => {
    const scan = startScan({ accessories: createAccessories(5), beforeRead: delayFirstAccessory });

    await jest.advanceTimersByTimeAsync(1);

    expect(scan.progress).toEqual({ readCount: 4, totalCount: 5 });
  });

  test.each([
    [9999, undefined],
    [10_000, 'partial'],
  ])(
    '%p ms into a scan with a sleeping accessory, the status is %p',
    async (elapsedMs, expected) => {
      const scan = startScan({
        accessories: createAccessories(5),
        beforeRead: delayFirstAccessory,
      });

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(scan.outcome?.snapshot.scan.status).toBe(expected);
    },
  );

  test('an answer after the timeout does not change the scan', async () => {
    const { snapshot } = await finishScan({
      accessories: createAccessories(1),
      beforeRead: delayFirstAccessory,
    });

    expect(snapshot.devices).toMatchObject([
      { reachable: false, readError: 'timeout', role: 'unknown' },
    ]);
  });

  test('keeps the values that arrived before the timeout', async () => {
    const beforeRead = (_accessoryId, clusterId) =>
      clusterId === Cluster.powerSource && waitMs(60_000);

    const { snapshot } = await finishScan({ accessories: createAccessories(1), beforeRead });

    expect(snapshot.devices).toMatchObject([
      { reachable: true, readError: 'timeout', uptimeSec: 100, batteryPercent: null },
    ]);
  });

  test('a stopped scan starts no further accessory', async () => {
    const controller = new AbortController();
    const scan = startScan({
      accessories: createAccessories(20),
      beforeRead: delayWakeUp,
      signal: controller.signal,
    });
    await jest.advanceTimersByTimeAsync(1);

    controller.abort();
    await jest.runAllTimersAsync();

    expect([scan.outcome.status, scan.readIds.size]).toEqual(['stopped', 8]);
  });
});

describe('outcome', () => {
  test('a refused cluster makes the scan partial and leaves later clusters readable', async () => {
    const beforeRead = (_accessoryId, clusterId) =>
      clusterId === Cluster.generalDiagnostics &&
      Promise.reject(new HomeError('refused', 'Refused'));

    const { snapshot } = await finishScan({ accessories: createAccessories(1), beforeRead });

    expect(snapshot).toMatchObject({
      scan: { status: 'partial' },
      devices: [{ readError: 'refused', batteryPercent: 40 }],
    });
  });

  test('a home without accessories is a complete scan', async () => {
    const { snapshot } = await finishScan({ accessories: [] });

    expect(snapshot.scan).toMatchObject({ status: 'complete', deviceCount: 0 });
  });

  test.each(['permissionDenied', 'failed'])(
    'discovery that ends in %s does not fail the scan',
    async (discovery) => {
      const { snapshot } = await finishScan({
        accessories: createAccessories(1),
        fakeSettings: { discovery },
      });

      expect(snapshot.scan).toMatchObject({ status: 'complete', discoveryError: discovery });
    },
  );

  test.each(['permissionDenied', 'homeUnavailable', 'platformUnsupported'])(
    '%s fails the scan',
    async (reason) => {
      const outcome = await finishScan({ accessories: [], fakeSettings: { homeAccess: reason } });

      expect(outcome).toMatchObject({ status: 'failed', failure: { reason } });
    },
  );

  test("a bridged accessory has the home system's battery and none of its bridge's values", async () => {
    const homeDetails = { isBridged: true, hasBattery: true, batteryPercent: 55 };

    const { snapshot } = await finishScan({ accessories: createAccessories(1, { homeDetails }) });

    expect(snapshot.devices).toMatchObject([
      { connection: 'bridged', batteryPercent: 55, uptimeSec: null },
    ]);
  });

  test.each([
    [undefined, 'My Home'],
    ['Cabin', 'Cabin'],
    ['Deleted home', 'My Home'],
  ])('with homeId %p it scans %p', async (homeId, expectedName) => {
    const accessories = [
      ...createAccessories(1, { id: 'b', homeDetails: { homeName: 'Cabin' } }),
      ...createAccessories(2),
    ];

    const { snapshot } = await finishScan({ accessories, homeId });

    expect(snapshot.scan.homeName).toBe(expectedName);
  });
});
