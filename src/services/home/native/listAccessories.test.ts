import { listAccessories } from './listAccessories';

const SENSOR = {
  id: 'a1',
  homeId: 'h1',
  homeName: 'Maple Street',
  name: 'Door sensor',
  roomName: 'Hall',
  isInDefaultRoom: false,
  isReachable: true,
  isBridged: false,
  bridgedAccessoryIds: [],
  supportsIdentify: true,
  manufacturer: 'Acme',
  serviceTypes: ['00000080-0000-1000-8000-0026BB765291'],
  characteristicTypes: ['00000068-0000-1000-8000-0026BB765291'],
};

async function listSensor(overrides, readBatteryLevel = async () => ({})) {
  const [accessory] = await listAccessories({
    listAccessories: async () => [{ ...SENSOR, ...overrides }],
    readBatteryLevel,
  });
  return accessory;
}

afterEach(() => jest.useRealTimers());

test('converts a HomeKit accessory, with null for each absent value', async () => {
  expect(await listSensor({})).toEqual({
    id: 'a1',
    homeId: 'h1',
    homeName: 'Maple Street',
    name: 'Door sensor',
    room: 'Hall',
    isReachable: true,
    isMatter: false,
    isBridged: false,
    supportsIdentify: true,
    deviceKind: 'contactSensor',
    manufacturer: 'Acme',
    model: null,
    firmwareVersion: null,
    hasBattery: true,
    batteryPercent: null,
  });
});

test('gives an accessory in the default room no room', async () => {
  const { room } = await listSensor({ roomName: 'Default Room', isInDefaultRoom: true });

  expect(room).toBeNull();
});

test.each([0, 40])('replaces the cached battery level with a read of %i', async (batteryLevel) => {
  const sensor = await listSensor({ batteryLevel: 80 }, async () => ({ batteryLevel }));

  expect(sensor.batteryPercent).toBe(batteryLevel);
});

test.each([
  ['is rejected', () => Promise.reject(new Error('No response'))],
  ['returns an error', async () => ({ batteryLevel: 0, error: { code: 'unreachable' } })],
  ['is out of range', async () => ({ batteryLevel: 255 })],
])('keeps the cached battery level when the read %s', async (_name, readBatteryLevel) => {
  const sensor = await listSensor({ batteryLevel: 80 }, readBatteryLevel);

  expect(sensor.batteryPercent).toBe(80);
});

test('waits 1.5 s in total for battery reads that never finish', async () => {
  jest.useFakeTimers();
  const sensors = ['a1', 'a2', 'a3'].map((id) => ({ ...SENSOR, id, batteryLevel: 80 }));

  const listing = listAccessories({
    listAccessories: async () => sensors,
    readBatteryLevel: () => new Promise(() => {}),
  });
  await jest.advanceTimersByTimeAsync(1500);

  expect((await listing).map(({ batteryPercent }) => batteryPercent)).toEqual([80, 80, 80]);
});

test.each([
  ['a Matter node', { matterNodeId: '7' }],
  ['an unreachable accessory', { isReachable: false }],
  ['an accessory without a battery', { characteristicTypes: [] }],
])('does not read the battery level of %s', async (_name, overrides) => {
  const readBatteryLevel = jest.fn();

  await listSensor(overrides, readBatteryLevel);

  expect(readBatteryLevel).not.toHaveBeenCalled();
});

test('discards the cached battery level of an unreachable accessory', async () => {
  const sensor = await listSensor({ isReachable: false, batteryLevel: 80 });

  expect(sensor.batteryPercent).toBeNull();
});
