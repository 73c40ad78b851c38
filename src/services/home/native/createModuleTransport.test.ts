import { createModuleTransport } from './createModuleTransport';

const START_UP_ON_OFF = { endpointId: 1, clusterId: 6, attributeId: 0x4003 };
const SET_UTC_TIME = { endpointId: 0, clusterId: 0x38, commandId: 0 };

function invokeCommandWithResponse(response) {
  const transport = createModuleTransport({ invokeCommand: async () => response });
  return transport.invokeCommand('a1', SET_UTC_TIME, {});
}

test('sends a write with its value as JSON', async () => {
  const writeAttribute = jest.fn().mockResolvedValue({ entries: [{ path: START_UP_ON_OFF }] });
  const transport = createModuleTransport({ writeAttribute });

  await transport.writeAttribute('a1', START_UP_ON_OFF, { type: 'null' });

  expect(writeAttribute.mock.calls).toEqual([
    [{ accessoryId: 'a1', ...START_UP_ON_OFF, dataValueJson: '{"type":"Null"}' }],
  ]);
});

test('sends the fields of a command as a structure', async () => {
  const invokeCommand = jest.fn().mockResolvedValue({ entries: [{}] });
  const fields = { 0: { type: 'unsigned', value: 852742948123000 } };

  await createModuleTransport({ invokeCommand }).invokeCommand('a1', SET_UTC_TIME, fields);

  expect(invokeCommand).toHaveBeenCalledWith({
    accessoryId: 'a1',
    ...SET_UTC_TIME,
    dataValueJson:
      '{"type":"Structure","value":[{"contextTag":0,"data":{"type":"UnsignedInteger","value":852742948123000}}]}',
  });
});

test('reports the Matter status and the cluster status of a refusal', async () => {
  const error = { code: 'refused', matterStatus: 0x01, clusterStatus: 2 };

  await expect(invokeCommandWithResponse({ error, entries: [] })).rejects.toMatchObject({
    code: 'refused',
    matterStatus: 0x01,
    clusterStatus: 2,
  });
});

test('reports a refusal that arrives in an entry', async () => {
  const error = { code: 'refused', matterStatus: 0x87 };

  await expect(invokeCommandWithResponse({ entries: [{ error }] })).rejects.toMatchObject({
    code: 'refused',
    matterStatus: 0x87,
  });
});

test('reports the error of an Identify, whose response has no entries', async () => {
  const transport = createModuleTransport({
    identifyAccessory: async () => ({ error: { code: 'unreachable' } }),
  });

  await expect(transport.identifyAccessory('a1')).rejects.toMatchObject({
    code: 'unreachable',
    matterStatus: null,
  });
});

test.each([
  ['listAccessories', []],
  ['readAttributes', ['a1', START_UP_ON_OFF]],
  ['writeAttribute', ['a1', START_UP_ON_OFF, { type: 'null' }]],
  ['invokeCommand', ['a1', SET_UTC_TIME, {}]],
  ['identifyAccessory', ['a1']],
  ['hasWifiInterface', []],
  ['browseBorderRouters', [3000]],
])('%s converts a native rejection to a HomeError', async (functionName, callArguments) => {
  const transport = createModuleTransport({
    [functionName]: jest.fn().mockRejectedValue({ code: 'platformUnsupported' }),
  });

  await expect(transport[functionName](...callArguments)).rejects.toMatchObject({
    name: 'HomeError',
    code: 'platformUnsupported',
  });
});

test('reports a rejection with an unknown code as failed and keeps its message', async () => {
  const rejection = { code: 'ERR_UNEXPECTED', message: 'Invalid argument' };
  const transport = createModuleTransport({
    listAccessories: jest.fn().mockRejectedValue(rejection),
  });

  await expect(transport.listAccessories()).rejects.toMatchObject({
    code: 'failed',
    message: 'Invalid argument',
  });
});
