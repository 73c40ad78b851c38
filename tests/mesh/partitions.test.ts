import { mergeCaptures } from '../../dev/homes/Capture';
import { createCapture } from '../../dev/homes/createCapture';
import { scanCapture } from '../../dev/replay/scanCapture';
import { scanScript } from '../support/scanScript';
import { findDevice, listLeaderNames, listLinkNames, listNames } from '../support/snapshotQueries';
import { createInterfaces, createLocatorAddress } from '../support/threadAttributes';

const HUB = { name: 'Hub', rloc16: 0x0400, type: 'borderRouter' };
const PLUG = { name: 'Plug', rloc16: 0x1000 };

function scanPartitions(...scripts) {
  return scanCapture(mergeCaptures(...scripts.map(createCapture)));
}

/** Scans a hub that leads and a plug linked to it, with changes to the hub's TXT record. */
function scanHubAndPlug(txtChanges) {
  const capture = createCapture({ nodes: [HUB, PLUG], routerLinks: [[0x0400, 0x1000, 3]] });
  Object.assign(capture.borderRouters[0].txt, txtChanges);
  return scanCapture(capture);
}

/** An accessory without Thread diagnostics, whose only evidence is its RLOC address. */
function createHiddenNode(name, rloc16) {
  const ipv6Addresses = [createLocatorAddress(rloc16.toString(16).padStart(4, '0'))];
  return {
    name,
    rloc16,
    type: 'hidden',
    attributes: { '0/51/0': createInterfaces({ ipv6Addresses }) },
  };
}

describe('leader', () => {
  test('an unreachable accessory with a cached leader role is not the leader', async () => {
    const formerLeader = { name: 'Lamp', rloc16: 0x2000, status: 'unreachable' };

    const snapshot = await scanPartitions(
      { nodes: [formerLeader, { name: 'A', rloc16: 0x2001, type: 'foreign' }] },
      { nodes: [PLUG] },
    );

    expect(listLeaderNames(snapshot)).toEqual(['Plug']);
    expect(snapshot.links).toEqual([]);
  });

  test('a leader that is out of range is a node known by router ID', async () => {
    const snapshot = await scanScript({ nodes: [PLUG], leaderRloc16: 0xdc00 });

    expect(listLeaderNames(snapshot)).toEqual(['Router 0xDC00']);
  });

  test('a role of leader counts when no accessory reports LeaderRouterId', async () => {
    const snapshot = await scanScript({
      nodes: [{ ...PLUG, attributes: { '0/53/13': undefined } }],
    });

    expect(listLeaderNames(snapshot)).toEqual(['Plug']);
  });

  test('most routers outvote one that still claims to lead', async () => {
    const lamp = { name: 'Lamp', rloc16: 0x0800, attributes: { '0/53/1': 6, '0/53/13': 2 } };

    const snapshot = await scanScript({ nodes: [PLUG, lamp, { name: 'Switch', rloc16: 0x3000 }] });

    expect(listLeaderNames(snapshot)).toEqual(['Plug']);
  });

  test('the partition counts the accessories that name its leader', async () => {
    const { partitions } = await scanScript({
      nodes: [HUB, PLUG, { name: 'Button', rloc16: 0x1001 }],
    });

    expect(partitions).toMatchObject([{ leaderRouterId: 1, leaderVoteCount: 2 }]);
  });
});

describe('partitions', () => {
  test('two leaders with the same RLOC16 and different partition IDs are two unlinked nodes', async () => {
    const snapshot = await scanPartitions(
      { nodes: [{ name: 'Lamp', rloc16: 0x0400 }], partitionId: 1 },
      { nodes: [{ name: 'Plug', rloc16: 0x0400 }], partitionId: 2 },
    );

    expect(listLeaderNames(snapshot)).toEqual(['Lamp', 'Plug']);
    expect(snapshot.links).toEqual([]);
  });

  test("a child's disagreeing partition and leader IDs are stale, not a split", async () => {
    const button = { name: 'Button', rloc16: 0x1001, attributes: { '0/53/9': 99, '0/53/13': 14 } };

    const snapshot = await scanScript({ nodes: [PLUG, button], partitionId: 1 });

    expect(snapshot.devices).toMatchObject([
      { name: 'Button', partitionId: 1, parentKey: 'Plug' },
      { name: 'Plug' },
    ]);
  });

  test('a border router and its child that agree on another partition ID are a split', async () => {
    const snapshot = await scanPartitions(
      { nodes: [{ name: 'Plug', rloc16: 0x0400 }], partitionId: 1 },
      { nodes: [HUB, { name: 'Button', rloc16: 0x0401 }], partitionId: 2 },
    );

    expect(listLeaderNames(snapshot)).toEqual(['Hub', 'Plug']);
  });

  test('a router without a partition ID is in the partition of the border router that it hears', async () => {
    const lamp = { name: 'Lamp', rloc16: 0x0800, attributes: { '0/53/9': undefined } };

    const snapshot = await scanPartitions(
      { nodes: [PLUG], partitionId: 1 },
      {
        nodes: [HUB, lamp, { name: 'Button', rloc16: 0x0401 }],
        routerLinks: [[0x0400, 0x0800, 3]],
        partitionId: 2,
      },
    );

    expect(findDevice(snapshot, 'Lamp').partitionId).toBe(2);
  });

  test('a router whose partition is unknown is not an isolated router', async () => {
    const lamp = { name: 'Lamp', rloc16: 0x0800, attributes: { '0/53/9': undefined } };
    const other = { name: 'Other', rloc16: 0x0c00, type: 'foreign' };

    const { weakPoints } = await scanPartitions(
      { nodes: [PLUG], partitionId: 1 },
      {
        nodes: [{ name: 'Switch', rloc16: 0 }, lamp, other],
        routerLinks: [
          [0, 0x0c00, 3],
          [0x0800, 0x0c00, 3],
        ],
        partitionId: 2,
      },
    );

    expect(weakPoints).toMatchObject([{ deviceKey: 'Plug' }]);
  });

  test("a hidden router of an unread partition does not take the leader's router ID", async () => {
    const snapshot = await scanPartitions(
      { nodes: [PLUG], partitionId: 1 },
      { nodes: [HUB, createHiddenNode('Lamp', 0x1000)], partitionId: 2 },
    );

    expect(listLeaderNames(snapshot)).toEqual(['Plug']);
  });

  test('the scan repeats the network of the largest partition', async () => {
    const { scan } = await scanPartitions(
      {
        nodes: [{ name: 'Lamp', rloc16: 0x1000 }],
        networkName: 'Small',
        extPanId: '0000000000000001',
      },
      { nodes: [PLUG, { name: 'Button', rloc16: 0x1001 }], networkName: 'Large' },
    );

    expect(scan.networkName).toBe('Large');
  });
});

describe('an accessory without an extended PAN ID', () => {
  const OTHER_NETWORK = {
    nodes: [{ ...HUB, name: 'Speaker' }],
    extPanId: '0000000000000001',
    partitionId: 9,
  };

  test("is on the only border router's network", async () => {
    const { partitions } = await scanScript({ nodes: [HUB, createHiddenNode('Lock', 0x0401)] });

    expect(partitions).toMatchObject([{ extPanId: 'd4b1f03a77c24f2a' }]);
  });

  test('is on the network of the border router that advertises its partition ID', async () => {
    const button = { name: 'Button', rloc16: 0x0401, attributes: { '0/53/4': undefined } };

    const snapshot = await scanPartitions({ nodes: [HUB, button] }, OTHER_NETWORK);

    expect(findDevice(snapshot, 'Button').extPanId).toBe('d4b1f03a77c24f2a');
  });

  test('has no position when it could be on either of two networks', async () => {
    const snapshot = await scanPartitions(
      { nodes: [HUB, createHiddenNode('Lock', 0x0401)] },
      OTHER_NETWORK,
    );

    expect(findDevice(snapshot, 'Lock').partitionKey).toBeNull();
  });
});

describe('border routers', () => {
  test('a record without a role matches by address', async () => {
    expect(listLinkNames(await scanHubAndPlug({ sb: '000001b1' }))).toEqual(['Hub - Plug']);
  });

  test('a record with another address matches by its advertised leader role', async () => {
    expect(listLinkNames(await scanHubAndPlug({ xa: '0a00000000000001' }))).toEqual(['Hub - Plug']);
  });

  test("an advertised leader without a partition ID leads its network's only partition", async () => {
    const snapshot = await scanHubAndPlug({ xa: '0a00000000000001', pt: undefined });

    expect(listLeaderNames(snapshot)).toEqual(['Hub']);
  });

  test.each([
    ['no role', { sb: '000001b1' }],
    ['the leader role of another partition', { pt: '00000009' }],
  ])(
    'a record with another address and %s stays without links',
    async (_description, txtChanges) => {
      const snapshot = await scanHubAndPlug({ xa: '0a00000000000001', ...txtChanges });

      expect(findDevice(snapshot, 'Hub').role).toBe('borderRouter');
      expect(listLinkNames(snapshot)).toEqual(['Plug - Router 0x0400']);
    },
  );

  test('a record that is found on two interfaces is one border router', async () => {
    expect(listNames(await scanPartitions({ nodes: [HUB] }, { nodes: [HUB] }))).toEqual(['Hub']);
  });

  test('an Ethernet accessory with Thread diagnostics on endpoint 1 is a leading border router', async () => {
    const attributes = { '0/51/0': [{ 1: true, 7: 2 }], '1/29/0': [{ 0: 0x91 }], '1/53/1': 6 };

    const { devices } = await scanCapture({
      accessories: [{ id: 'a', name: 'Hub', status: 'ok', attributes }],
      borderRouters: [],
    });

    expect(devices).toMatchObject([{ role: 'leader', isBorderRouter: true }]);
  });
});
