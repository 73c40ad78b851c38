import { scanScript } from '../support/scanScript';
import { findDevice, listLinkNames, listNames } from '../support/snapshotQueries';
import {
  createInterfaces,
  createLocatorAddress,
  createRouteRow,
} from '../support/threadAttributes';

const PLUG = { name: 'Plug', rloc16: 0x1000 };

describe('extended address', () => {
  test('a child that its parent lists is one node, with the RLOC16 of that row', async () => {
    const snapshot = await scanScript({ nodes: [PLUG, { name: 'Door sensor', rloc16: 0x1001 }] });

    expect(snapshot.devices).toMatchObject([
      { name: 'Door sensor', rloc16: 0x1001 },
      { name: 'Plug' },
    ]);
  });

  test('a factory EUI-64 in HardwareAddress is overridden by the own route row', async () => {
    const attributes = { '0/51/0': createInterfaces({ hardwareAddress: '0011220000000001' }) };
    const lamp = { name: 'Lamp', rloc16: 0x0400, extAddress: '3600000000000002', attributes };

    const snapshot = await scanScript({ nodes: [lamp, PLUG], routerLinks: [[0x0400, 0x1000, 3]] });

    expect(findDevice(snapshot, 'Lamp').extAddress).toBe('3600000000000002');
    expect(listLinkNames(snapshot)).toEqual(['Lamp - Plug']);
  });

  test('the link-local address recovers it when HardwareAddress is zeros', async () => {
    const interfaces = createInterfaces({
      hardwareAddress: '000000000000',
      ipv6Addresses: ['fe80000000000000a011223344556677'],
    });

    const snapshot = await scanScript({
      nodes: [{ ...PLUG, type: 'hidden', attributes: { '0/51/0': interfaces } }],
    });

    expect(findDevice(snapshot, 'Plug').extAddress).toBe('a211223344556677');
  });

  test('a wrong HardwareAddress is corrected by the row with the same RLOC16', async () => {
    const interfaces = createInterfaces({
      hardwareAddress: '02aaaaaaaaaaaaaa',
      ipv6Addresses: [createLocatorAddress('1001')],
    });
    const lock = {
      name: 'Lock',
      rloc16: 0x1001,
      extAddress: '1200000000000001',
      attributes: { '0/51/0': interfaces },
    };

    const snapshot = await scanScript({ nodes: [PLUG, lock] });

    expect(snapshot.devices).toMatchObject([
      { name: 'Lock', extAddress: '1200000000000001' },
      { name: 'Plug' },
    ]);
  });

  test('routers with a zero address stay separate nodes', async () => {
    const nodes = [
      PLUG,
      { name: 'A', rloc16: 0x2000, type: 'foreign' },
      { name: 'B', rloc16: 0x3000, type: 'foreign' },
    ];

    expect(listNames(await scanScript({ nodes }))).toEqual([
      'Plug',
      'Router 0x2000',
      'Router 0x3000',
    ]);
  });

  test('a router that a stale row lists under its former ID is one node', async () => {
    const routes = [
      createRouteRow({ rloc16: 0x1000 }),
      createRouteRow({ name: 'Other', rloc16: 0x4800, ageSec: 90 }),
    ];
    const nodes = [
      { ...PLUG, attributes: { '0/53/8': routes } },
      { name: 'Other', rloc16: 0x4000, type: 'foreign' },
    ];

    const snapshot = await scanScript({ nodes, routerLinks: [[0x1000, 0x4000, 3]] });

    expect(listNames(snapshot)).toEqual(['Plug', 'Router 0x4000']);
  });
});

describe('RLOC16', () => {
  test('router 0 keeps its RLOC16 and can be the leader', async () => {
    const snapshot = await scanScript({ nodes: [{ name: 'Switch', rloc16: 0 }] });

    expect(findDevice(snapshot, 'Switch')).toMatchObject({ rloc16: 0, role: 'leader' });
  });

  test('the own route row is the unlinked one with age 0, even without an address', async () => {
    const routes = [
      createRouteRow({ rloc16: 0x3000, ageSec: 42 }),
      createRouteRow({ rloc16: 0x1000, ageSec: 0 }),
    ];

    const snapshot = await scanScript({
      nodes: [{ ...PLUG, attributes: { '0/53/8': routes } }],
      leaderRloc16: 0x3000,
    });

    expect(findDevice(snapshot, 'Plug').rloc16).toBe(0x1000);
  });

  test('an anycast locator is not an RLOC16', async () => {
    const interfaces = createInterfaces({
      ipv6Addresses: ['fc00', '1000'].map(createLocatorAddress),
    });

    const snapshot = await scanScript({
      nodes: [{ ...PLUG, type: 'hidden', attributes: { '0/51/0': interfaces } }],
    });

    expect(findDevice(snapshot, 'Plug').rloc16).toBe(0x1000);
  });

  test('a child of an unreadable parent has a parent but no RLOC16', async () => {
    const snapshot = await scanScript({
      nodes: [
        { ...PLUG, type: 'foreign' },
        { name: 'Button', rloc16: 0x1001 },
      ],
    });

    expect(findDevice(snapshot, 'Button')).toMatchObject({ rloc16: null, parentRloc16: 0x1000 });
  });
});
