import { range } from 'es-toolkit/math';
import { createNumberControl } from './basicControls';
import { convertToQuantity, convertToValue, stepQuantity } from './units';

test.each([
  [20, 1, 20.5],
  [20, -1, 19.5],
  [21.66, 1, 22],
  [21.66, -1, 21.5],
  [32, 1, 32.21],
  [99, -1, 32.21],
])('steps %d °C in direction %i to %d', (quantity, direction, expectedQuantity) => {
  const control = createNumberControl('celsius', { minimum: 443, maximum: 3221 });

  expect(stepQuantity(quantity, direction, control)).toBe(expectedQuantity);
});

test('steps tenths without a floating-point error', () => {
  const control = createNumberControl('deciseconds', { minimum: 0, maximum: 100 });

  expect(stepQuantity(0.2, 1, control)).toBe(0.3);
});

test.each([
  ['level', range(1, 101)],
  ['mireds', range(2000, 6550, 50)],
  ['fahrenheit', range(40, 90)],
])('reads back each typed %s quantity unchanged', (unit, quantities) => {
  const control = createNumberControl(unit, { minimum: 0, maximum: 10_000 });

  const values = quantities.map((quantity) => convertToValue(quantity, control));

  expect(values.map((value) => convertToQuantity(value, unit))).toEqual(quantities);
});
