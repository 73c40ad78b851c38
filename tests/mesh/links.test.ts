import { scanScript } from '../support/scanScript';
import { findDevice, listLinkNames } from '../support/snapshotQueries';
import {
  createInterfaces,
  createLocatorAddress,
  createNeighborRow,
  createRouteRow,
} from '../support/threadAttributes';

const HUB = { name: 'Hub', rloc16: 0x0400, type: 'borderRouter' };
const PLUG = { name: 'Plug', rloc16: 0x1000 };
const LAMP = { name: 'Lamp', rloc16: 0x2000 };

describe('parent links', () => {
  test("a REED's parent is the next hop of its routes, not a neighbor", async () => {
    const attributes = {
      '0/53/1': 4,
      '0/53/7': [createNeighborRow({ name: 'Hub', rloc16: 0x0400 })],
      '0/53/8': [
        createRouteRow({ name: 'Hub', rloc16: 0x0400, nextHop: 53, lqi: 3, isLinked: true }),
        createRouteRow({ rloc16: 0xd400 }),
      ],
    };

    const { links } = await scanScript({
      nodes: [HUB, { name: 'Shutter', rloc16: 0xd413, attributes }],
    });

    expect(links).toMatchObject([
      { fromRloc16: 0xd400, toKey: 'Shutter', lqiIn: null, lqiOut: null },
    ]);
  });

  test("a minimal child's NextHop 0 does not name router 0", async () => {
    const attributes = {
      '0/53/1': 3,
      '0/53/8': [createRouteRow({ name: 'Hub', rloc16: 0x0400, nextHop: 0, isLinked: true })],
    };

    const snapshot = await scanScript({
      nodes: [HUB, { name: 'Blind', rloc16: 0x0401, attributes }],
    });

    expect(listLinkNames(snapshot)).toEqual(['Blind - Hub']);
  });

  test("a sleepy child's parent row is a link even when it is weeks old", async () => {
    const attributes = {
      '0/53/7': [createNeighborRow({ name: 'Hub', rloc16: 0x0400, ageSec: 1_400_000 })],
    };

    const snapshot = await scanScript({
      nodes: [HUB, { name: 'Button', rloc16: 0x0401, attributes }],
    });

    expect(listLinkNames(snapshot)).toEqual(['Button - Hub']);
  });

  test('the RLOC address locates an accessory that hides its diagnostics', async () => {
    const attributes = {
      '0/51/0': createInterfaces({ ipv6Addresses: [createLocatorAddress('0405')] }),
    };

    const snapshot = await scanScript({
      nodes: [HUB, PLUG, { name: 'Lock', rloc16: 0x0405, type: 'hidden', attributes }],
    });

    expect(listLinkNames(snapshot)).toEqual(['Hub - Lock']);
  });

  test.each([
    [200, ['Button - Hub']],
    [2, ['Button - Plug']],
  ])(
    'a child that names an unreadable parent, while another router heard it %p s ago, gives %j',
    async (ageSec, expected) => {
      const attributes = {
        '0/53/7': [createNeighborRow({ name: 'Button', rloc16: 0x1001, ageSec })],
      };

      const snapshot = await scanScript({
        nodes: [HUB, { ...PLUG, attributes }, { name: 'Button', rloc16: 0x0401 }],
      });

      expect(listLinkNames(snapshot)).toEqual(expected);
    },
  );

  test("a child whose RLOC16 holds its parent's former router ID is linked by address", async () => {
    const attributes = {
      '0/53/64': 0x3001,
      '0/53/8': [createRouteRow({ name: 'Plug', rloc16: 0x3000, isLinked: true })],
    };

    const snapshot = await scanScript({
      nodes: [PLUG, { name: 'Button', rloc16: 0x1001, attributes }],
    });

    expect(listLinkNames(snapshot)).toEqual(['Button - Plug']);
  });

  test('of two routers that list a non-accessory child, the more recent is its parent', async () => {
    const attributes = {
      '0/53/7': [createNeighborRow({ name: 'Other', rloc16: 0x2001, ageSec: 80 })],
    };

    const snapshot = await scanScript({
      nodes: [PLUG, { ...LAMP, attributes }, { name: 'Other', rloc16: 0x1002, type: 'foreign' }],
    });

    expect(listLinkNames(snapshot)).toEqual(['Child 0x1002 - Plug']);
  });
});

describe('router links', () => {
  test('a route row with a quality but no established link is no link', async () => {
    const routes = [
      createRouteRow({ rloc16: 0x1000 }),
      createRouteRow({ name: 'Lamp', rloc16: 0x2000, lqi: 2, ageSec: 30 }),
    ];

    const { links } = await scanScript({
      nodes: [{ ...PLUG, attributes: { '0/53/8': routes } }, LAMP],
    });

    expect(links).toEqual([]);
  });

  test('a row for a former holder of a router ID is no link to its present holder', async () => {
    const attributes = {
      '0/53/7': [createNeighborRow({ name: 'Removed', rloc16: 0x2000, ageSec: 90 })],
    };

    const { links } = await scanScript({ nodes: [{ ...PLUG, attributes }, LAMP] });

    expect(links).toEqual([]);
  });

  test('a router that one route table omits keeps the link that another table lists', async () => {
    const attributes = { '0/53/8': [createRouteRow({ rloc16: 0x2000 })] };

    const snapshot = await scanScript({
      nodes: [HUB, PLUG, { ...LAMP, attributes }],
      routerLinks: [[0x0400, 0x1000, 3]],
    });

    expect(listLinkNames(snapshot)).toEqual(['Hub - Plug']);
  });

  test('a pair that lists each other is one link with a quality at each end', async () => {
    const { links } = await scanScript({
      nodes: [PLUG, LAMP],
      routerLinks: [[0x2000, 0x1000, 3, 1]],
    });

    expect(links).toMatchObject([{ fromKey: 'Lamp', toKey: 'Plug', lqiIn: 3, lqiOut: 1 }]);
  });

  test("a router's signal is that of its best router link", async () => {
    const routerLinks = [
      [0x1000, 0x0400, 1],
      [0x1000, 0x2000, 2],
    ];

    const snapshot = await scanScript({
      nodes: [HUB, PLUG, LAMP, { name: 'Button', rloc16: 0x1001 }],
      routerLinks,
    });

    expect(findDevice(snapshot, 'Plug')).toMatchObject({ signalPeerKey: 'Lamp', lqi: 2 });
  });
});
