import { range } from 'es-toolkit/math';
import { createDemoHome, createEarlierDemoHome } from '../../../dev/homes/createDemoHome';
import { createOversizedHome } from '../../../dev/homes/createOversizedHome';
import { scanCapture } from '../../../dev/replay/scanCapture';
import { scanScript } from '../../../tests/support/scanScript';
import {
  scanSimulatedCapture,
  SIMULATED_CAPTURE_NAMES,
} from '../../../tests/support/simulatedCaptures';
import { isRouter } from '../devices';
import { createAiPayload } from './createAiPayload';
import { PayloadTooLargeError } from './trimPayload';

const MARKER = 'MARKER';

const TEXT_FIELDS = [
  ...['name', 'nickname', 'room', 'homeId', 'homeName', 'networkName', 'parentName'],
  ...['manufacturer', 'model', 'firmwareVersion', 'threadVersion', 'batteryDescription'],
  ...['readError', 'detail'],
];

/** Sorted by name, these become node-1, node-2 and node-3. */
const MESH_SCRIPT = {
  nodes: [
    { name: 'Lamp', room: 'Hall', rloc16: 0x0400 },
    { name: 'Plug', rloc16: 0x0800 },
    { name: 'Sensor', rloc16: 0x0801 },
  ],
  routerLinks: [[0x0400, 0x0800, 3, 2]],
};

/** Returns the payload as a provider would parse it. */
function createSentPayload(snapshot, includeNames = false) {
  return JSON.parse(JSON.stringify(createAiPayload(snapshot, { includeNames })));
}

function markTextFields(snapshot) {
  return JSON.parse(JSON.stringify(snapshot), (field, value) => {
    if (field === 'activeFaults') return [...value, MARKER];
    return TEXT_FIELDS.includes(field) ? MARKER : value;
  });
}

/** Adds 1,000 copies of the healthy child, then changes the original. */
async function scanHomeWithManyChildren(childChanges = {}) {
  const snapshot = await scanScript(MESH_SCRIPT);
  const [lamp, plug, child] = snapshot.devices;
  const copies = range(1000).map((index) => ({ ...child, deviceKey: `copy-${index}` }));
  return { ...snapshot, devices: [lamp, plug, { ...child, ...childChanges }, ...copies] };
}

test('describes the topology with aliases', async () => {
  const payload = createSentPayload(await scanScript(MESH_SCRIPT));

  expect(payload).toMatchObject({
    trimmed: [],
    partitions: [{ id: 1, network: 'network-1', channel: 25, leader: 'node-1' }],
    nodes: [
      {
        id: 'node-1',
        role: 'leader',
        neighbors: [{ node: 'node-2', lqi: 3 }],
        routes: [{ node: 'node-2' }],
      },
      { id: 'node-2', role: 'router', childCount: 1 },
      { id: 'node-3', role: 'sleepyEndDevice', parent: 'node-2', lqi: 3 },
    ],
    routerLinks: [{ from: 'node-1', to: 'node-2', lqiIn: 3, lqiOut: 2 }],
  });
});

test('keeps a value of 0 and omits an unknown one', async () => {
  const snapshot = await scanScript(MESH_SCRIPT);
  snapshot.devices[2].batteryPercent = 0;

  const { nodes } = createSentPayload(snapshot);

  expect(nodes.map(({ batteryPercent }) => batteryPercent)).toEqual([undefined, undefined, 0]);
});

test('sends no name, nickname, room, network name or error text by default', async () => {
  const snapshot = await scanCapture(createDemoHome(), await scanCapture(createEarlierDemoHome()));

  const json = JSON.stringify(createSentPayload(markTextFields(snapshot)));

  expect(json).toContain('"lastKnown"');
  expect(json).not.toContain(MARKER);
});

test('adds only the name, room and network name with includeNames', async () => {
  const snapshot = markTextFields(await scanCapture(createDemoHome()));

  const json = JSON.stringify(createSentPayload(snapshot, true));

  expect(new Set(json.match(/\w+(?=":"MARKER")/g))).toEqual(
    new Set(['name', 'room', 'networkName']),
  );
});

test.each(SIMULATED_CAPTURE_NAMES)(
  'sends no address or ID of %s, even with names',
  async (name) => {
    const snapshot = await scanSimulatedCapture(name);
    const identifiers = snapshot.devices
      .flatMap(({ id, scanId, deviceKey, extAddress, extPanId }) => [
        id,
        scanId,
        deviceKey,
        extAddress,
        extPanId,
      ])
      .filter(Boolean);

    const json = JSON.stringify(createSentPayload(snapshot, true));

    expect(identifiers.filter((identifier) => json.includes(identifier))).toEqual([]);
    expect(json).not.toMatch(/rloc16|0x[0-9a-f]{4}|[0-9a-f]{16}/i);
  },
);

test.each([false, true])(
  'fits the large home in 100,000 bytes with every router and weak point (includeNames: %s)',
  async (includeNames) => {
    const snapshot = await scanSimulatedCapture('large');

    const payload = createSentPayload(snapshot, includeNames);

    expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThanOrEqual(100_000);
    expect(payload.nodes.filter(isRouter)).toHaveLength(snapshot.devices.filter(isRouter).length);
    expect(payload.weakPoints).toHaveLength(snapshot.weakPoints.length);
  },
);

test('trims only neighbor tables when that is enough', async () => {
  const snapshot = await scanScript(MESH_SCRIPT);
  const [lamp] = snapshot.devices;
  lamp.neighbors = Array(3000).fill(lamp.neighbors[0]);

  const { trimmed, nodes } = createSentPayload(snapshot);

  expect(trimmed).toEqual(['neighborTables']);
  expect(nodes[0].routes).toHaveLength(1);
});

test('trims routes before any child', async () => {
  const { trimmed } = createSentPayload(await scanSimulatedCapture('large'));

  expect(trimmed).toEqual(['neighborTables', 'routeTables']);
});

test('trims healthy children last', async () => {
  const { trimmed, nodes } = createSentPayload(await scanHomeWithManyChildren());

  expect(trimmed).toEqual(['neighborTables', 'routeTables', 'healthyChildren']);
  expect(nodes.map(({ id }) => id)).toEqual(['node-1', 'node-2']);
});

test.each([
  { reachable: false },
  { readError: 'timeout' },
  { lqi: 1 },
  { batteryPercent: 19 },
  { isBorderRouter: true },
  { reportsFaults: true, activeFaults: ['hardware:sensor'] },
  { parentChangeCount: 50, uptimeSec: 3 * 86_400 },
])('does not trim a child with %j', async (childChanges) => {
  const { nodes } = createSentPayload(await scanHomeWithManyChildren(childChanges));

  expect(nodes.map(({ id }) => id)).toEqual(['node-1', 'node-2', 'node-3']);
});

test('does not trim a child that is a weak point', async () => {
  const snapshot = await scanHomeWithManyChildren({ txErrorRate: 0.2 });
  snapshot.weakPoints = [{ reason: 'highErrorRate', deviceKey: 'Sensor', peerKey: null }];

  expect(createSentPayload(snapshot).nodes.at(-1).id).toBe('node-3');
});

test('measures the limit in UTF-8 bytes, not characters', async () => {
  const snapshot = await scanScript(MESH_SCRIPT);
  snapshot.devices[0].name = '灯'.repeat(34_000);

  expect(() => createSentPayload(snapshot, true)).toThrow(PayloadTooLargeError);
});

test('throws when the payload is over the limit after every stage', async () => {
  const snapshot = await scanCapture(createOversizedHome());

  expect(() => createSentPayload(snapshot)).toThrow(/byteCount=\d+, maxByteCount=100000/);
});
