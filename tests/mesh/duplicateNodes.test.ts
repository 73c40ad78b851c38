import { scanScript } from '../support/scanScript';
import { findDevice, listNames } from '../support/snapshotQueries';
import { createRouteRow } from '../support/threadAttributes';

const PLUG = { name: 'Plug', rloc16: 0x1000 };

describe('a child that reports neither its address nor its RLOC16', () => {
  const BUTTON = { name: 'Button', rloc16: 0x1001, attributes: { '0/51/0': undefined } };

  test("is its parent's only unmatched row", async () => {
    const { devices } = await scanScript({ nodes: [PLUG, BUTTON] });

    expect(devices).toMatchObject([{ name: 'Button', rloc16: 0x1001 }, { name: 'Plug' }]);
  });

  test('and another such child account for two unmatched rows without taking either', async () => {
    const { devices } = await scanScript({
      nodes: [PLUG, BUTTON, { ...BUTTON, name: 'Lock', rloc16: 0x1002 }],
    });

    expect(devices).toMatchObject([
      { name: 'Button', rloc16: null },
      { name: 'Lock', rloc16: null },
      { name: 'Plug' },
    ]);
  });

  test('leaves both rows as nodes when it could be either', async () => {
    const snapshot = await scanScript({
      nodes: [PLUG, BUTTON, { name: 'Other', rloc16: 0x1002, type: 'foreign' }],
    });

    expect(listNames(snapshot)).toEqual(['Button', 'Child 0x1001', 'Child 0x1002', 'Plug']);
  });
});

test.each([
  ['a child', {}, [{ name: 'Other', rloc16: 0x1001, type: 'foreign' }]],
  ["a router's RLOC16", { '0/53/64': 0x1000 }, []],
])(
  'an accessory that says REED but has %s is the router of its own route row',
  async (_evidence, evidenceAttributes, children) => {
    const attributes = {
      '0/53/1': 4,
      '0/53/8': [createRouteRow({ rloc16: 0x1000 })],
      ...evidenceAttributes,
    };

    const snapshot = await scanScript({
      nodes: [{ ...PLUG, attributes }, ...children],
      leaderRloc16: 0,
    });

    expect(findDevice(snapshot, 'Plug')).toMatchObject({ role: 'router', rloc16: 0x1000 });
  },
);
