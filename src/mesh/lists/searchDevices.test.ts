import { createDevice } from '../../../tests/support/createDevice';
import { getNames } from '../../../tests/support/snapshotQueries';
import { searchDevices } from './searchDevices';

const DEVICES = [
  createDevice('Plug (left)', { room: 'Küche' }),
  createDevice('Child 0x1049', { nickname: 'Hall sensor' }),
  createDevice("Zoe's lamp", { room: 'Спальня' }),
];

test.each([
  ['  PLUG ', ['Plug (left)']],
  ['kuche', ['Plug (left)']],
  ['küche plug', ['Plug (left)']],
  ['(', ['Plug (left)']],
  ['hall', ['Child 0x1049']],
  ['1049', ['Child 0x1049']],
  ['Zoë’s', ["Zoe's lamp"]],
  ['спальня', ["Zoe's lamp"]],
  ['null', []],
  ['   ', ['Plug (left)', 'Child 0x1049', "Zoe's lamp"]],
])('the query %j matches %j', (query, expected) => {
  expect(getNames(searchDevices(DEVICES, query))).toEqual(expected);
});
