import { parseAttributePath } from '../../../matter/attributes';
import { readAttributes } from './readAttributes';

const GENERAL_ERROR = { code: 'failed' };

const createStatusError = (matterStatus) => ({ code: 'refused', matterStatus });
const createInteger = (value) => ({ type: 'UnsignedInteger', value: String(value) });
const createList = (...values) => ({
  type: 'Array',
  value: values.map((value) => ({ data: createInteger(value) })),
});
const createEntry = (key, data) => ({ path: parseAttributePath(key), data });

/** Serves the requests in `entriesByPath`, where `*` is a wildcard, and fails others with `error`. */
function createModule(entriesByPath, error = GENERAL_ERROR) {
  return {
    readAttributes: jest.fn(async ({ endpointId = '*', clusterId, attributeId = '*' }) => {
      const entries = entriesByPath[`${endpointId}/${clusterId}/${attributeId}`];
      return entries ? { entries } : { entries: [], error };
    }),
  };
}

const readPowerSource = (nativeModule) => readAttributes(nativeModule, 'a1', { clusterId: 47 });

test('keys each value by its path', async () => {
  const nativeModule = createModule({
    '*/47/*': [createEntry('0/47/12', createInteger(30)), createEntry('1/47/12', { type: 'Null' })],
  });

  expect(await readPowerSource(nativeModule)).toEqual({ '0/47/12': 30, '1/47/12': null });
});

test('leaves out an attribute that fails', async () => {
  const failedEntry = { path: parseAttributePath('0/47/11'), error: createStatusError(0x01) };
  const nativeModule = createModule({
    '*/47/*': [failedEntry, createEntry('0/47/12', createInteger(30))],
  });

  expect(await readPowerSource(nativeModule)).toStrictEqual({ '0/47/12': 30 });
});

test.each([
  ['UnsupportedEndpoint', 0x7f],
  ['UnsupportedAttribute', 0x86],
  ['UnsupportedCluster', 0xc3],
])('gives an empty result for %s', async (_name, status) => {
  expect(await readPowerSource(createModule({}, createStatusError(status)))).toEqual({});
});

test('rejects a read that is refused with another status', async () => {
  const nativeModule = createModule({}, createStatusError(0x7e));

  await expect(readPowerSource(nativeModule)).rejects.toMatchObject({
    code: 'refused',
    matterStatus: 0x7e,
  });
});

test('reads each endpoint when the endpoint wildcard fails', async () => {
  const nativeModule = createModule({
    '0/29/3': [createEntry('0/29/3', createList(1))],
    '0/47/*': [],
    '1/47/*': [createEntry('1/47/12', createInteger(30))],
  });

  expect(await readPowerSource(nativeModule)).toEqual({ '1/47/12': 30 });
});

test('reads each attribute when both wildcards fail', async () => {
  const nativeModule = createModule({
    '0/29/3': [createEntry('0/29/3', createList())],
    '0/47/65531': [createEntry('0/47/65531', createList(11, 12))],
    '0/47/11': [createEntry('0/47/11', createInteger(2900))],
    '0/47/12': [createEntry('0/47/12', createInteger(30))],
  });

  expect(await readPowerSource(nativeModule)).toEqual({ '0/47/11': 2900, '0/47/12': 30 });
});

test('rejects when a read without a wildcard fails too', async () => {
  await expect(readPowerSource(createModule({}))).rejects.toMatchObject({ code: 'failed' });
});

test('does not repeat a wildcard read that timed out', async () => {
  const nativeModule = createModule({}, { code: 'timeout' });

  await expect(readPowerSource(nativeModule)).rejects.toMatchObject({ code: 'timeout' });
  expect(nativeModule.readAttributes.mock.calls).toEqual([[{ accessoryId: 'a1', clusterId: 47 }]]);
});
