import { createDevice } from '../../tests/support/createDevice';
import { formatDeviceNames } from './formatDeviceNames';

test.each([
  [['A'], 'A'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C, D and E'],
  [['A', 'B', 'C', 'D', 'E', 'F'], 'A, B, C and 3 more'],
])('names %j as "%s"', (names, expected) => {
  expect(formatDeviceNames(names.map((name) => createDevice(name)))).toBe(expected);
});
