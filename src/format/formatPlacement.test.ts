import { createDevice } from '../../tests/support/createDevice';
import { formatPlacement } from './formatPlacement';

test.each([
  ['near Plug (Garage)', null],
  ['between Garage and Stairs', createDevice('Lamp', { room: 'Stairs' })],
  ['between Plug (Garage) and Lamp (Garage)', createDevice('Lamp', { room: 'Garage' })],
  ['between Plug (Garage) and Hub', createDevice('Hub')],
])('suggests a router "%s"', (expected, peer) => {
  expect(formatPlacement(createDevice('Plug', { room: 'Garage' }), peer)).toBe(expected);
});
