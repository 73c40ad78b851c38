import { createTestGateway } from '../../../tests/support/createTestGateway';

afterEach(() => jest.useRealTimers());

test.each([
  ['1/6/16387', 0, { type: 'unsigned', value: 0 }],
  ['1/6/16387', null, { type: 'null' }],
  ['1/513/16', -15, { type: 'signed', value: -15 }],
  ['1/513/18', 2100, { type: 'signed', value: 2100 }],
])('writes %s = %j as %j', async (attribute, value, expectedValue) => {
  const { gateway, writeAttribute } = createTestGateway({ [attribute]: 1 });

  await gateway.writeSetting('a1', attribute, value);

  expect(writeAttribute.mock.lastCall[2]).toEqual(expectedValue);
});

test.each([
  ['0/40/5', 1],
  ['1/8/16', -1],
  ['1/8/16', 1.5],
  ['1/8/16', NaN],
])('rejects %s = %d without a write', async (attribute, value) => {
  const { gateway, writeAttribute } = createTestGateway({ [attribute]: 1 });

  await expect(gateway.writeSetting('a1', attribute, value)).rejects.toThrow(RangeError);
  expect(writeAttribute).not.toHaveBeenCalled();
});

test.each([
  ['identify', [15]],
  ['readTime', []],
  ['writeTime', [new Date()]],
  ['readSettings', []],
  ['writeSetting', ['1/6/16387', 1]],
])('%s times out after 10 s', async (functionName, otherArguments) => {
  jest.useFakeTimers();
  const { gateway } = createTestGateway({}, { latency: 'stalled' });

  const errorCode = gateway[functionName]('a1', ...otherArguments).catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await errorCode).toBe('timeout');
});
