import { scanScript } from '../support/scanScript';
import { scanSimulatedCapture } from '../support/simulatedCaptures';
import { findDevice, listLeaderNames, listNames } from '../support/snapshotQueries';

const PLUG = { name: 'Plug', rloc16: 0x1000 };
const SENSOR = { name: 'Sensor', rloc16: 0x1001, parentQuality: 1, attributes: { '0/47/12': 24 } };

/** No router has this RLOC16's router ID, so no table lists the sensor. */
const DETACHED_SENSOR = { ...SENSOR, rloc16: 0xf001, status: 'timeout' };

test('an accessory that has never answered has no mesh position', async () => {
  const snapshot = await scanScript({ nodes: [PLUG, DETACHED_SENSOR] });

  expect(findDevice(snapshot, 'Sensor')).toMatchObject({
    category: 'unknown',
    partitionKey: null,
    lastKnownState: null,
  });
});

test('an accessory that stops answering keeps its values only as last known', async () => {
  const previous = await scanScript({ nodes: [PLUG, SENSOR] });

  const snapshot = await scanScript({ nodes: [PLUG, DETACHED_SENSOR] }, previous);

  expect(findDevice(snapshot, 'Sensor')).toMatchObject({
    parentKey: null,
    batteryPercent: null,
    lastKnownState: { role: 'sleepyEndDevice', parentKey: 'Plug', lqi: 1, batteryPercent: 12 },
  });
});

test('the last known state keeps its time through further scans without an answer', async () => {
  const first = await scanScript({ nodes: [PLUG, SENSOR] });
  findDevice(first, 'Sensor').readAt = '2026-07-01T12:00:00.000Z';
  const second = await scanScript({ nodes: [PLUG, DETACHED_SENSOR] }, first);

  const third = await scanScript({ nodes: [PLUG, DETACHED_SENSOR] }, second);

  expect(findDevice(third, 'Sensor').lastKnownState.readAt).toBe('2026-07-01T12:00:00.000Z');
});

test("the last known address names an unanswered accessory in its parent's table", async () => {
  const previous = await scanScript({ nodes: [PLUG, SENSOR] });

  const snapshot = await scanScript({ nodes: [PLUG, { ...SENSOR, status: 'timeout' }] }, previous);

  expect(listNames(snapshot, ({ parentKey }) => parentKey === 'Plug')).toEqual(['Sensor']);
});

test('after a leader change, the former leader is a leader only in its last known state', async () => {
  const previous = await scanSimulatedCapture('leader-change-before');
  const [formerLeaderName] = listLeaderNames(previous);

  const snapshot = await scanSimulatedCapture('leader-change-after', previous);

  expect(listLeaderNames(snapshot)).toHaveLength(1);
  expect(findDevice(snapshot, formerLeaderName)).toMatchObject({
    reachable: false,
    role: 'unknown',
    lastKnownState: { role: 'leader' },
  });
});
