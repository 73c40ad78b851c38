import { formatErrorRate } from './formatMeasurement';

test.each([
  [0, '0.0%'],
  [0.0001, '<0.1%'],
  [0.1066, '10.7%'],
])('formats the error rate %d as "%s"', (fraction, expected) => {
  expect(formatErrorRate(fraction)).toBe(expected);
});
