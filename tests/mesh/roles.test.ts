import { scanScript } from '../support/scanScript';
import { findDevice, listLinkNames, listNames } from '../support/snapshotQueries';
import { createNeighborRow, encodeOctets } from '../support/threadAttributes';

const PLUG = { name: 'Plug', rloc16: 0x1000 };

test('an accessory that says REED is a router when another router lists it as one', async () => {
  const lamp = { name: 'Lamp', rloc16: 0xa000, attributes: { '0/53/1': 4 } };

  const snapshot = await scanScript({ nodes: [PLUG, lamp], routerLinks: [[0x1000, 0xa000, 3]] });

  expect(snapshot.devices).toMatchObject([
    { name: 'Lamp', role: 'router', rloc16: 0xa000 },
    { name: 'Plug' },
  ]);
});

test('an accessory that says router is a child when its parent has just heard it', async () => {
  const lamp = { name: 'Lamp', rloc16: 0x1001, attributes: { '0/53/1': 5 } };

  const snapshot = await scanScript({ nodes: [PLUG, lamp] });

  expect(snapshot.devices).toMatchObject([
    { name: 'Lamp', role: 'reed', rloc16: 0x1001, parentRloc16: 0x1000 },
    { name: 'Plug' },
  ]);
});

test("a promoted router stays a router despite its former parent's row", async () => {
  const neighbors = [createNeighborRow({ name: 'Lamp', rloc16: 0x1001, ageSec: 3 })];

  const snapshot = await scanScript({
    nodes: [
      { ...PLUG, attributes: { '0/53/7': neighbors } },
      { name: 'Lamp', rloc16: 0xa000 },
    ],
  });

  expect(snapshot.devices).toMatchObject([
    { name: 'Lamp', role: 'router', rloc16: 0xa000 },
    { name: 'Plug' },
  ]);
});

test.each([
  ['it has a router RLOC16', 3, { '0/53/64': 0xa000 }],
  ['it has a child', 3, { '0/53/7': [createNeighborRow({ name: 'Sensor', rloc16: 0xa001 })] }],
  ['that row is 60 s old', 60, {}],
])(
  'a router without routes that is listed as a child stays a router when %s',
  async (_evidence, ageSec, attributes) => {
    const neighbors = [createNeighborRow({ name: 'Lamp', rloc16: 0x1001, ageSec })];

    const snapshot = await scanScript({
      nodes: [
        { ...PLUG, attributes: { '0/53/7': neighbors } },
        { name: 'Lamp', rloc16: 0xa000, attributes: { '0/53/8': [], ...attributes } },
      ],
    });

    expect(findDevice(snapshot, 'Lamp').role).toBe('router');
  },
);

test('a demoted router is a child when the most recent row says so', async () => {
  const neighbors = [
    createNeighborRow({ name: 'Other', rloc16: 0x2000, ageSec: 80 }),
    createNeighborRow({ name: 'Other', rloc16: 0x1002, ageSec: 3 }),
  ];

  const snapshot = await scanScript({
    nodes: [{ ...PLUG, attributes: { '0/53/7': neighbors } }],
  });

  expect(listLinkNames(snapshot)).toEqual(['Child 0x1002 - Plug']);
});

test('a child and a router that only one accessory hears are both nodes', async () => {
  const nodes = [
    PLUG,
    { name: 'A', rloc16: 0x1049, type: 'foreign' },
    { name: 'B', rloc16: 0x2000, type: 'foreign' },
  ];

  const snapshot = await scanScript({ nodes, routerLinks: [[0x1000, 0x2000, 3]] });

  expect(listNames(snapshot, ({ extAddress }) => extAddress !== null)).toEqual([
    'Child 0x1049',
    'Plug',
    'Router 0x2000',
  ]);
});

test('a Thread interface without the diagnostics cluster is threadHidden in a complete scan', async () => {
  const snapshot = await scanScript({ nodes: [{ ...PLUG, type: 'hidden' }] });

  expect(snapshot).toMatchObject({
    scan: { status: 'complete' },
    devices: [{ category: 'threadHidden' }],
  });
});

test('a binary NetworkID is the extended PAN ID, not a name', async () => {
  const attributes = { '0/49/1': [{ 0: encodeOctets('fe01800000000001'), 1: true }] };

  const { scan } = await scanScript({ nodes: [{ ...PLUG, type: 'hidden', attributes }] });

  expect(scan).toMatchObject({ extPanId: 'fe01800000000001', networkName: null });
});

test('a failed route table leaves the accessory reachable with its other values', async () => {
  const snapshot = await scanScript({
    nodes: [{ ...PLUG, attributes: { '0/53/8': undefined, '0/51/2': 100 } }],
  });

  expect(findDevice(snapshot, 'Plug')).toMatchObject({
    reachable: true,
    uptimeSec: 100,
    routeTable: null,
  });
});

test.each([
  [10 * 3600, 2000],
  [600, null],
])(
  'after %p s of polling every 2 s, the estimated poll period is %p',
  async (uptimeSec, expected) => {
    const attributes = { '0/51/2': uptimeSec, '0/53/29': uptimeSec / 2, '0/70/0': 120 };

    const snapshot = await scanScript({
      nodes: [PLUG, { name: 'Button', rloc16: 0x1001, attributes }],
    });

    expect(findDevice(snapshot, 'Button').sleepyPollMs).toBe(expected);
  },
);
