import * as fc from 'fast-check';
import { PHONE_GRAPH_SIZE } from '../../dev/replay/describeLayout';
import { readSimulatedCapture } from '../../dev/replay/readCaptureFile';
import { scanCapture } from '../../dev/replay/scanCapture';
import { snapshotSchema } from '../../src/mesh/model';
import { findLayoutDefects } from '../support/findLayoutDefects';

const SEED = 20_270_108;
const CAPTURE_NAMES = ['family-home', 'split-partition', 'two-networks', 'reparent-after'];
const PER_SCAN_FIELDS = ['id', 'scanId', 'scan', 'readAt', 'readDurationMs'];

async function getScanJson(capture) {
  const snapshot = await scanCapture(capture);
  return JSON.stringify(snapshot, (key, value) =>
    PER_SCAN_FIELDS.includes(key) ? undefined : value,
  );
}

/** Lists the key paths of every attribute, table row and row field. */
function listValuePaths(value, parentPath) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...parentPath, key],
    ...listValuePaths(value[key], [...parentPath, key]),
  ]);
}

/** Generates copies of `capture` with up to 150 values replaced by arbitrary ones. */
function createCorruptCaptures(capture) {
  const paths = capture.accessories.flatMap(({ attributes }, index) =>
    listValuePaths(attributes, [index, 'attributes']),
  );
  const replacement = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.nat(7),
    fc.nat(63).map((id) => id << 10),
    fc.constant(undefined),
  );
  const mutation = fc.tuple(fc.nat(paths.length - 1), replacement);
  return fc.array(mutation, { maxLength: 150, size: 'max' }).map((mutations) => {
    const copy = structuredClone(capture);
    for (const [pathIndex, value] of mutations) {
      const path = paths[pathIndex];
      const container = path.slice(0, -1).reduce((parent, key) => parent?.[key], copy.accessories);
      if (typeof container === 'object' && container !== null) container[path.at(-1)] = value;
    }
    return copy;
  });
}

function createPermutations(items) {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

describe.each(CAPTURE_NAMES)('%s', (name) => {
  const capture = readSimulatedCapture(name);

  function checkCorruptScans(numRuns, checkSnapshot) {
    const property = fc.asyncProperty(createCorruptCaptures(capture), async (corruptCapture) => {
      checkSnapshot(await scanCapture(corruptCapture));
    });
    return fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
  }

  test('the order of accessories and border routers never changes the mesh', async () => {
    const expectedJson = await getScanJson(capture);
    const shuffledCaptures = fc.record({
      accessories: createPermutations(capture.accessories),
      borderRouters: createPermutations(capture.borderRouters),
    });

    const property = fc.asyncProperty(shuffledCaptures, async (shuffledCapture) => {
      expect(await getScanJson(shuffledCapture)).toBe(expectedJson);
    });
    await fc.assert(property, { seed: SEED, numRuns: 10 });
  });

  test('corrupt attributes never throw or lose an accessory', () =>
    checkCorruptScans(25, (snapshot) => {
      const { devices } = snapshotSchema.parse(snapshot);
      expect(devices.filter(({ accessoryId }) => accessoryId !== null)).toHaveLength(
        capture.accessories.length,
      );
    }));

  test('corrupt attributes never give two devices one key', () =>
    checkCorruptScans(25, ({ devices }) => {
      expect(new Set(devices.map(({ deviceKey }) => deviceKey)).size).toBe(devices.length);
    }));

  test('corrupt attributes still give a layout without defects', () =>
    checkCorruptScans(8, (snapshot) => {
      expect(findLayoutDefects(snapshot, PHONE_GRAPH_SIZE)).toEqual([]);
    }));
});
