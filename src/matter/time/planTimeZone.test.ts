import { planTimeZone } from './planTimeZone';

const JULY_MS = Date.parse('2026-07-01T12:00:00Z');

/** Each transition is an ISO time and the offset that applies from then on. */
function createZone(initialOffsetSec, ...transitions) {
  return (unixMs) =>
    transitions.findLast(([time]) => Date.parse(time) <= unixMs)?.[1] ?? initialOffsetSec;
}

test('gives a zone without DST one open period', () => {
  expect(planTimeZone(createZone(19_800), JULY_MS, 2)).toEqual({
    zoneOffsetSec: 19_800,
    dstPeriods: [{ offsetSec: 0, startMs: null, endMs: null }],
  });
});

test('ignores a standard offset that the zone abandoned earlier in the year', () => {
  const zone = createZone(-28_800, ['2026-03-08T10:00:00Z', -25_200]);

  expect(planTimeZone(zone, JULY_MS, 2)).toEqual({
    zoneOffsetSec: -25_200,
    dstPeriods: [{ offsetSec: 0, startMs: null, endMs: null }],
  });
});

test('plans a half-hour DST period in the southern summer', () => {
  const [start, end] = ['2026-10-03T15:30:00Z', '2027-04-03T15:00:00Z'];
  const zone = createZone(37_800, [start, 39_600], [end, 37_800]);

  expect(planTimeZone(zone, JULY_MS, 2).dstPeriods).toEqual([
    { offsetSec: 0, startMs: null, endMs: Date.parse(start) },
    { offsetSec: 1800, startMs: Date.parse(start), endMs: Date.parse(end) },
  ]);
});

test('keeps the standard offset for a node with room for one DST entry', () => {
  const zone = createZone(7200, ['2026-10-25T01:00:00Z', 3600]);

  expect(planTimeZone(zone, JULY_MS, 1)).toMatchObject({
    zoneOffsetSec: 3600,
    dstPeriods: [{ offsetSec: 3600 }],
  });
});
