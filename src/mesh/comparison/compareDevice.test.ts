import { listDeviceChanges } from '../../../tests/support/listChanges';

test.each([
  [
    { role: 'reed' },
    { role: 'router' },
    { kind: 'roleChanged', olderRole: 'reed', newerRole: 'router' },
  ],
  [
    { batteryPercent: 10 },
    { batteryPercent: 0 },
    { kind: 'batteryDropped', olderPercent: 10, newerPercent: 0 },
  ],
  [{}, { activeFaults: ['radio:thread'] }, { kind: 'faultAdded', fault: 'radio:thread' }],
  [{ activeFaults: ['radio:thread'] }, {}, { kind: 'faultCleared', fault: 'radio:thread' }],
  [{ reachable: false }, { reachable: true }, { kind: 'startedAnswering' }],
])('lists the change from %j to %j', (older, newer, expectedChange) => {
  expect(listDeviceChanges(older, newer)).toEqual([{ deviceKey: 'a', ...expectedChange }]);
});

test.each([
  [{ batteryPercent: 50 }, { batteryPercent: 41 }],
  [{ batteryPercent: 5 }, { batteryPercent: 100 }],
  [{ batteryPercent: 50 }, { batteryPercent: null }],
  [{ role: 'unknown' }, { role: 'router' }],
  [{ role: 'router' }, { role: 'borderRouter' }],
  [{ parentKey: 'plug' }, { parentKey: null }],
  [{ activeFaults: ['radio:thread'] }, { readError: 'timeout' }],
])('lists no change from %j to %j', (older, newer) => {
  expect(listDeviceChanges(older, newer)).toEqual([]);
});

test('lists an accessory that did not answer as nothing but stoppedAnswering', () => {
  const older = { role: 'endDevice', batteryPercent: 80, activeFaults: ['radio:thread'] };
  const newer = { role: 'reed', reachable: false, readError: 'timeout' };

  expect(listDeviceChanges(older, newer)).toEqual([{ kind: 'stoppedAnswering', deviceKey: 'a' }]);
});
