import { decodeNeighborTable, decodeRouteTable } from './threadTables';

function decodeNeighbor(fields) {
  return decodeNeighborTable([{ 2: 0x0400, ...fields }])[0];
}

function decodeRoute(fields) {
  return decodeRouteTable([{ 1: 0x0400, ...fields }])[0];
}

test.each([
  [-9, -70, -70],
  [-80, -60, -80],
  [null, -60, -60],
  [127, 127, null],
])('average RSSI %p with last RSSI %p gives %p', (averageRssi, lastRssi, expected) => {
  expect(decodeNeighbor({ 6: averageRssi, 7: lastRssi }).rssi).toBe(expected);
});

test.each([
  [0, 0],
  [3, 3],
  [255, null],
])('neighbor LQI %p gives %p', (lqi, expected) => {
  expect(decodeNeighbor({ 5: lqi }).lqi).toBe(expected);
});

test('an error rate above 100% is unknown', () => {
  expect(decodeNeighbor({ 8: 124 }).frameErrorPercent).toBeNull();
});

test('LQIOut 0 on an established link is unknown', () => {
  expect(decodeRoute({ 5: 3, 6: 0, 9: true })).toMatchObject({ lqiIn: 3, lqiOut: null });
});

test('a route without a link has no quality', () => {
  expect(decodeRoute({ 5: 1, 6: 2, 9: false })).toMatchObject({ lqiIn: null, lqiOut: null });
});

test('NextHop 63 is no next hop', () => {
  expect(decodeRoute({ 3: 63 }).nextHop).toBeNull();
});

test('drops only a malformed row', () => {
  const rows = [{ 2: 0x0400 }, null, { 2: 'text' }, { 2: 0x0800 }];

  expect(decodeNeighborTable(rows).map(({ rloc16 }) => rloc16)).toEqual([0x0400, 0x0800]);
});
