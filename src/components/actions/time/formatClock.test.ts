import { describeDrift, formatUtcOffset } from './formatClock';

test.each([
  [-2, 'Its clock matches your phone'],
  [12, 'Its clock is 12 seconds ahead'],
  [-300, 'Its clock is 5 minutes behind'],
  [946_684_800, 'Its clock is 30 years ahead'],
])('describes a drift of %i s as "%s"', (driftSec, expectedText) => {
  expect(describeDrift(driftSec)).toBe(expectedText);
});

test.each([
  [0, 'UTC'],
  [7200, 'UTC+2'],
  [-12_600, 'UTC−3:30'],
])('formats an offset of %i s as %s', (offsetSec, expectedText) => {
  expect(formatUtcOffset(offsetSec)).toBe(expectedText);
});
