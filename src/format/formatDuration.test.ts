import { formatDuration } from './formatDuration';

test.each([
  [0, '0 s'],
  [125, '2 min 5 s'],
  [3600, '1 h'],
  [86_460, '1 day'],
  [21_582_000, '249 days 19 h'],
])('formats %i s as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
