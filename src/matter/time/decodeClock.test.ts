import { indexClusters } from '../attributes';
import { decodeClock, isDriftExcessive } from './decodeClock';

function decodeClockAtNoon(attributes) {
  return decodeClock(indexClusters(attributes), Date.parse('2026-07-01T12:00:00Z'));
}

test('counts microseconds from 2000', () => {
  expect(decodeClockAtNoon({ '0/56/0': 836222100000000 })).toMatchObject({
    deviceTime: '2026-07-01T11:55:00.000Z',
    driftSec: -300,
  });
});

test('shows a clock that counts from 1970 as 30 years ahead', () => {
  expect(decodeClockAtNoon({ '0/56/0': 1782907200000000 }).driftSec).toBe(946_684_800);
});

test.each([0, 2])(
  'treats a null time at granularity %i as a clock that is not set',
  (granularity) => {
    const reading = decodeClockAtNoon({ '0/56/0': null, '0/56/1': granularity });

    expect(reading).toMatchObject({ deviceTime: null, driftSec: null });
  },
);

test('returns null for a node without a clock', () => {
  expect(decodeClockAtNoon({})).toBeNull();
});

test.each([
  [undefined, null],
  [0, 'none'],
  [2, 'controller'],
  [7, 'timeServer'],
  [99, 'unknown'],
])('decodes the time source %s as %s', (value, expectedSource) => {
  expect(decodeClockAtNoon({ '0/56/0': null, '0/56/2': value }).timeSource).toBe(expectedSource);
});

test('derives the UTC offset from a local time that was sampled slightly later', () => {
  const attributes = { '0/56/0': 836222400000000, '0/56/7': 836229600700000, '0/56/65532': 1 };

  expect(decodeClockAtNoon(attributes).timeZone.utcOffsetSec).toBe(7200);
});

test.each([
  [60, false],
  [-60, false],
  [61, true],
  [-61, true],
])('rates a drift of %i s as excessive: %s', (driftSec, expected) => {
  expect(isDriftExcessive(driftSec)).toBe(expected);
});
