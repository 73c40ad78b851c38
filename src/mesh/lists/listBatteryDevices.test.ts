import { createDevice } from '../../../tests/support/createDevice';
import { getNames } from '../../../tests/support/snapshotQueries';
import { listBatteryDevices } from './listBatteryDevices';

test.each([
  ['all', [0, 19, 20, 100, null]],
  ['low', [0, 19]],
  ['unknown', [null]],
])('the %s filter lists the levels %j', (filter, expected) => {
  const devices = [null, 100, 20, 0, 19].map((batteryPercent) =>
    createDevice('Sensor', { hasBattery: true, batteryPercent }),
  );

  expect(listBatteryDevices(devices, filter).map(({ batteryPercent }) => batteryPercent)).toEqual(
    expected,
  );
});

test.each([
  ['a sleepy accessory without a power source', { role: 'sleepyEndDevice' }],
  [
    'an unanswered accessory that had a level',
    { reachable: false, lastKnownState: { role: 'unknown', batteryPercent: 6 } },
  ],
  [
    'an unanswered accessory that was sleepy',
    { reachable: false, lastKnownState: { role: 'sleepyEndDevice', batteryPercent: null } },
  ],
])('lists %s as unknown', (_description, fields) => {
  expect(getNames(listBatteryDevices([createDevice('Sensor', fields)], 'unknown'))).toEqual([
    'Sensor',
  ]);
});

test.each([
  ['a mains accessory', { role: 'router' }],
  ['a sleepy node that is no accessory', { role: 'sleepyEndDevice', accessoryId: null }],
])('never lists %s', (_description, fields) => {
  expect(listBatteryDevices([createDevice('Node', fields)], 'all')).toEqual([]);
});
