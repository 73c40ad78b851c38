import { createDevice } from '../../tests/support/createDevice';
import { formatMissingValue } from './formatMissingValue';

test.each([
  [{ reachable: true, readError: null }, 'Not supported'],
  [{ reachable: true, readError: 'refused' }, 'Not supported'],
  [{ reachable: true, readError: 'timeout' }, 'No response'],
  [{ reachable: false, readError: 'unreachable' }, 'No response'],
])('shows a missing value of a device with %j as "%s"', (fields, expected) => {
  expect(formatMissingValue(createDevice('Sensor', fields))).toBe(expected);
});
