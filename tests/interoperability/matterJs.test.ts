import { createHomeGateway } from '../../src/services/home/createHomeGateway';
import { setPhoneTimeZone } from '../support/setPhoneTimeZone';
import { createMatterJsTransport } from './createMatterJsTransport';
import { startVirtualAccessory } from './startVirtualAccessory';

// The production gateway against an independent Matter implementation. On the wire, times count
// microseconds from 2000; matter.js converts them to microseconds from 1970 in its state.

let accessory;
let gateway;

beforeAll(async () => {
  accessory = await startVirtualAccessory();
  gateway = createHomeGateway(createMatterJsTransport('a1', accessory.exchangeProvider));
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => accessory.stopNodes());

test('reads a neighbor table with a 64-bit address intact', async () => {
  const neighbor = {
    extAddress: 0xfedcba9876543211n,
    age: 4,
    rloc16: 0x1000,
    linkFrameCounter: 1,
    mleFrameCounter: 1,
    lqi: 3,
    averageRssi: -61,
    lastRssi: -61,
    frameErrorRate: 0,
    messageErrorRate: 0,
    rxOnWhenIdle: true,
    fullThreadDevice: true,
    fullNetworkData: true,
    isChild: false,
  };
  await accessory.root.set({ threadNetworkDiagnostics: { neighborTable: [neighbor] } });

  const { diagnostics } = await gateway.readDiagnostics('a1');

  expect(diagnostics.thread.neighbors).toMatchObject([
    { extAddress: 'fedcba9876543211', rloc16: 0x1000, lqi: 3 },
  ]);
});

test('reads the settings of every endpoint', async () => {
  const settings = await gateway.readSettings('a1');

  expect(settings.map(({ endpointLabel, label }) => `${endpointLabel}: ${label}`)).toEqual([
    'Light: Power-on behavior',
    'Light: Power-on brightness',
    'Light: Level when switched on',
    'Thermostat: Mode',
    'Thermostat: Heat to',
    'Thermostat: Calibration',
  ]);
});

test('sets the power-on behavior to Previous', async () => {
  await accessory.light.set({ onOff: { startUpOnOff: 1 } });

  await gateway.writeSetting('a1', '1/6/16387', null);

  expect(accessory.light.state.onOff.startUpOnOff).toBeNull();
});

test('writes a negative thermostat calibration', async () => {
  await gateway.writeSetting('a1', '2/513/16', -15);

  expect(accessory.thermostat.state.thermostat.localTemperatureCalibration).toBe(-15);
});

test('writes a positive setpoint as a signed integer', async () => {
  await gateway.writeSetting('a1', '2/513/18', 2150);

  expect(accessory.thermostat.state.thermostat.occupiedHeatingSetpoint).toBe(2150);
});

test('reports a refused write with its Matter status', async () => {
  const write = gateway.writeSetting('a1', '2/513/18', 9000);

  await expect(write).rejects.toMatchObject({ code: 'refused', matterStatus: 0x87 });
});

test('sends a 15 s Identify', async () => {
  const identifyTime = new Promise((resolve) =>
    accessory.light.events.identify.identifyTime$Changed.once(resolve),
  );

  await gateway.identify('a1', 15);

  expect(await identifyTime).toBe(15);
});

test('corrects a drift of 300 s', async () => {
  const utcTime = (Date.now() - 300_000) * 1000;
  await accessory.root.set({ timeSynchronization: { utcTime, granularity: 3 } });
  // The virtual clock does not run, so the phone's clock is stopped as well.
  jest.spyOn(Date, 'now').mockReturnValue(utcTime / 1000 + 300_000);
  const readingBefore = await gateway.readTime('a1');

  await gateway.writeTime('a1', new Date(Date.now()));

  const readingAfter = await gateway.readTime('a1');
  expect([readingBefore.driftSec, readingAfter.driftSec]).toEqual([-300, 0]);
});

test('sends a negative zone offset and two DST periods', async () => {
  setPhoneTimeZone('America/New_York');

  await gateway.writeTime('a1', new Date());

  const { timeZone, dstOffset } = accessory.root.state.timeSynchronization;
  expect(timeZone.map(({ offset }) => offset)).toEqual([-18_000]);
  expect(dstOffset.map(({ offset }) => offset).sort()).toEqual([0, 3600]);
});
