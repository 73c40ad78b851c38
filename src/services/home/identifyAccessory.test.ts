import { createTestGateway } from '../../../tests/support/createTestGateway';

test('sends one 15 s Identify, to the first endpoint that has an indicator', async () => {
  const { gateway, invokeCommand } = createTestGateway({ '1/3/1': 0, '2/3/1': 2, '3/3/1': 2 });

  await gateway.identify('a1', 15);

  expect(invokeCommand.mock.calls).toEqual([
    ['a1', { endpointId: 2, clusterId: 3, commandId: 0 }, { 0: { type: 'unsigned', value: 15 } }],
  ]);
});

test.each([
  [0, 'none'],
  [3, 'sound'],
  [77, 'unknown'],
])('reports IdentifyType %i as the indicator %s', async (identifyType, expectedIndicator) => {
  const { gateway } = createTestGateway({ '1/3/1': identifyType });

  expect(await gateway.identify('a1', 15)).toBe(expectedIndicator);
});

test.each([{ isMatter: false }, { isBridged: true }])(
  'uses the home system’s Identify for an accessory with %j',
  async (details) => {
    const homeDetails = { ...details, supportsIdentify: true };
    const { gateway, identifyAccessory } = createTestGateway({ '1/3/1': 2 }, { homeDetails });

    await gateway.identify('a1', 15);

    expect(identifyAccessory.mock.calls).toEqual([['a1']]);
  },
);

test('does not identify a bridge through one of its bridged accessories', async () => {
  const { gateway } = createTestGateway({ '4/29/0': [{ 0: 0x13 }], '4/3/1': 1 });

  await expect(gateway.identify('a1', 15)).rejects.toThrow('Identify is not supported');
});

test('rejects an accessory that left the home', async () => {
  const { gateway } = createTestGateway({});

  await expect(gateway.identify('a2', 15)).rejects.toMatchObject({ code: 'accessoryNotFound' });
});
