import { createDevice } from '../../tests/support/createDevice';
import { describeDiagnosis } from './describeDiagnosis';

const SENSOR = createDevice('Sensor', {
  room: 'Shed',
  lastKnownState: { readAt: '2024-06-15T12:00:00Z' },
});
const PLUG = createDevice('Plug', { room: 'Garage', nickname: 'Freezer' });

test.each([
  ['networkDown', {}, /^The hub or the network is the likely cause/],
  ['parentOffline', { parent: PLUG }, /^Check Freezer first/],
  ['attachedButUnresponsive', { parent: PLUG }, /may be asleep or stuck.*It is on the mesh/],
  ['batteryEmpty', { batteryPercent: 6 }, /battery may be empty.*2024.*6% left/],
  ['outOfRange', {}, /may be out of range.*2024/],
  ['asleep', {}, /probably asleep/],
  ['unknown', {}, /cause unknown.*It last answered on .*2024/],
  [
    'weakHop',
    { hop: { source: SENSOR, target: PLUG } },
    /Sensor barely reaches Freezer. A router between Shed and Garage may help/,
  ],
  ['frequentParentChanges', { changesPerDay: 5.2 }, /keep dropping off.*about 5 times a day/],
  ['highErrorRate', { txErrorRate: 0.1 }, /may slow it down.*10\.0% of its messages/],
])('words the %s diagnosis with its evidence', (cause, evidence, expected) => {
  const { title, message } = describeDiagnosis({ cause, ...evidence }, SENSOR);

  expect(`${title}. ${message}`).toMatch(expected);
});
