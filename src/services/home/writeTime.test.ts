import { createRefusal } from '../../../dev/fakes/createRefusal';
import { TIME_ZONE_FEATURE } from '../../../dev/homes/demoSettings';
import { createTestGateway } from '../../../tests/support/createTestGateway';
import { setPhoneTimeZone } from '../../../tests/support/setPhoneTimeZone';

const DRIFTED_CLOCK = { '0/56/0': 836222100000000, '0/56/1': 2 };

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-07-01T12:00:00Z') }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Returns the values of the fields of each structure in a list command. */
function listSentEntries([, , fields]) {
  return fields[0].value.map((entry) => Object.values(entry.value).map(({ value }) => value));
}

async function writeTimeInBerlin() {
  setPhoneTimeZone('Europe/Berlin');
  const home = createTestGateway({ ...DRIFTED_CLOCK, ...TIME_ZONE_FEATURE });
  await home.gateway.writeTime('a1', new Date());
  return home;
}

test('sends only the time, in microseconds since 2000, to a clock without a time zone', async () => {
  const { gateway, invokeCommand } = createTestGateway(DRIFTED_CLOCK);

  await gateway.writeTime('a1', new Date());

  expect(invokeCommand.mock.calls).toEqual([
    [
      'a1',
      { endpointId: 0, clusterId: 56, commandId: 0 },
      { 0: { type: 'unsigned', value: 836222400000000 }, 1: { type: 'unsigned', value: 2 } },
    ],
  ]);
});

test.each([
  [0, 2],
  [3, 3],
  [4, 4],
])('answers the current granularity %i with %i', async (granularity, expectedGranularity) => {
  const { gateway, invokeCommand } = createTestGateway({ ...DRIFTED_CLOCK, '0/56/1': granularity });

  await gateway.writeTime('a1', new Date());

  expect(invokeCommand.mock.lastCall[2][1].value).toBe(expectedGranularity);
});

test('adds the time that a sleepy accessory took to wake', async () => {
  const { gateway, settings, invokeCommand } = createTestGateway(DRIFTED_CLOCK, {
    latency: 'stalled',
  });

  const write = gateway.writeTime('a1', new Date());
  await jest.advanceTimersByTimeAsync(7000);
  settings.setState({ latency: 'instant' });
  await write;

  expect(invokeCommand.mock.lastCall[2][0].value).toBe(836222407000000);
});

test('sends nothing when the accessory answers after the timeout', async () => {
  const { gateway, settings, invokeCommand } = createTestGateway(DRIFTED_CLOCK, {
    latency: 'stalled',
  });

  const errorCode = gateway.writeTime('a1', new Date()).catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(10_000);
  settings.setState({ latency: 'instant' });
  await jest.runAllTimersAsync();

  expect(await errorCode).toBe('timeout');
  expect(invokeCommand).not.toHaveBeenCalled();
});

test('sends SetUTCTime, SetTimeZone and SetDSTOffset in that order', async () => {
  const { invokeCommand } = await writeTimeInBerlin();

  expect(invokeCommand.mock.calls.map(([, { commandId }]) => commandId)).toEqual([0, 2, 4]);
});

test('sends the standard offset as the time zone', async () => {
  const { invokeCommand } = await writeTimeInBerlin();

  expect(listSentEntries(invokeCommand.mock.calls[1])).toEqual([[3600, 0, expect.any(String)]]);
});

test('sends DST until 2026-10-25T01:00:00Z, then none until 2027-03-28T01:00:00Z', async () => {
  const { invokeCommand } = await writeTimeInBerlin();

  expect(listSentEntries(invokeCommand.mock.calls[2])).toEqual([
    [3600, 0, 846205200000000],
    [0, 846205200000000, 859510800000000],
  ]);
});

test('leaves the accessory with a local time of 14:00 at 12:00 UTC', async () => {
  const { gateway } = await writeTimeInBerlin();

  expect(await gateway.readTime('a1')).toMatchObject({
    deviceTime: '2026-07-01T12:00:00.000Z',
    timeZone: { utcOffsetSec: 7200 },
  });
});

test('reports a refused time zone apart from the accepted time', async () => {
  const { gateway, invokeCommand } = createTestGateway({ ...DRIFTED_CLOCK, ...TIME_ZONE_FEATURE });
  invokeCommand.mockResolvedValueOnce(undefined).mockRejectedValueOnce(createRefusal(0x87));

  expect(await gateway.writeTime('a1', new Date())).toBe('failed');
});
