import { createDevice } from '../../tests/support/createDevice';
import { listNeighbors } from '../mesh/lists/listNeighbors';
import { listRoutes } from '../mesh/lists/listRoutes';
import { formatEntryName, formatNeighbor, formatRoute } from './formatTableEntry';

const MESH = {
  devices: [
    createDevice('Hub', { rloc16: 0x0000 }),
    createDevice('Lamp', { rloc16: 0x0c00 }),
    createDevice('Sensor', { rloc16: 0x0801, parentKey: 'Plug' }),
    createDevice('Button', { rloc16: 0x0c01, parentKey: 'Lamp', extAddress: '1200000000000001' }),
  ],
};
const ROUTER = createDevice('Plug', { role: 'router', rloc16: 0x0800 });
const CHILD = createDevice('Blind', { role: 'reed', rloc16: 0x0c02, parentKey: 'Lamp' });

test.each([
  [
    'a link that also has a next hop',
    ROUTER,
    { isLinkEstablished: true, nextHop: 0 },
    ['Direct link'],
  ],
  ['a link without a next hop', ROUTER, { isLinkEstablished: true }, ['Direct link']],
  ['a next hop of router 0', ROUTER, { nextHop: 0 }, ['Via Hub · cost 2 from there']],
  [
    'a next hop that matches no device',
    ROUTER,
    { nextHop: 9 },
    ['Via Router 0x2400 · cost 2 from there'],
  ],
  ['neither a link nor a next hop', ROUTER, {}, ['No next hop listed']],
  ["the router's own RLOC16", ROUTER, { rloc16: 0x0800 }, []],
  ["a child's parent and NextHop 0", CHILD, { nextHop: 0 }, ['Direct link to its parent']],
  [
    'a router that a child only hears',
    CHILD,
    { rloc16: 0x0000, isLinkEstablished: true },
    ['Through its parent'],
  ],
])('words a route row with %s', (_description, owner, fields, expected) => {
  const entry = { extAddress: null, rloc16: 0x0c00, nextHop: null, pathCost: 2, ...fields };

  expect(listRoutes(MESH, { ...owner, routeTable: [entry] }).map(formatRoute)).toEqual(expected);
});

test.each([
  ['Lamp', 'Parent · 0x0C00', CHILD, { rloc16: 0x0c00 }],
  [
    'Hub',
    'Router · 0x0000 · 21% of messages lost',
    ROUTER,
    { rloc16: 0x0000, messageErrorPercent: 21 },
  ],
  ['Sensor', 'Child · 0x0801', ROUTER, { isChild: true, rloc16: 0x0801 }],
  [
    'Button',
    'Former child · 0x0802',
    ROUTER,
    { isChild: true, rloc16: 0x0802, extAddress: '1200000000000001' },
  ],
  ['Child 0x0803', 'Child · 0x0803', ROUTER, { isChild: true, rloc16: 0x0803 }],
])('words the neighbor %s as "%s"', (expectedName, expectedText, owner, fields) => {
  const [neighbor] = listNeighbors(MESH, {
    ...owner,
    neighbors: [{ extAddress: null, ...fields }],
  });

  expect(formatEntryName(neighbor.device, fields.rloc16)).toBe(expectedName);
  expect(formatNeighbor(neighbor)).toBe(expectedText);
});
