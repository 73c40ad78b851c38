import { decodeDiagnostics } from './decodeDiagnostics';

const THREAD_INTERFACE = { 1: true, 7: 4 };
const WIFI_INTERFACE = { 1: true, 7: 1 };

describe('interface type', () => {
  test.each([
    ['a Thread role beside Wi-Fi diagnostics', { '0/53/1': 2, '0/54/4': null }, 'thread'],
    [
      'a Thread cluster of nulls on Wi-Fi',
      { '0/53/1': null, '0/53/7': null, '0/51/0': [WIFI_INTERFACE] },
      'wifi',
    ],
    [
      'an interface that contradicts the feature map',
      { '0/51/0': [WIFI_INTERFACE], '0/49/65532': 4 },
      'wifi',
    ],
    [
      'a first interface that is down',
      {
        '0/51/0': [
          { 1: false, 7: 4 },
          { 1: true, 7: 2 },
        ],
      },
      'ethernet',
    ],
    ['only a feature map', { '0/51/0': [], '0/49/65532': 2 }, 'thread'],
    ['no evidence', {}, null],
  ])('with %s', (_description, attributes, expected) => {
    expect(decodeDiagnostics(attributes).interfaceType).toBe(expected);
  });

  test('a malformed role leaves the other Thread diagnostics usable', () => {
    const { thread } = decodeDiagnostics({
      '0/51/0': [THREAD_INTERFACE],
      '0/53/1': 'router',
      '0/53/9': 7,
    });

    expect(thread).toMatchObject({ role: null, partitionId: 7 });
  });
});

describe('battery percent', () => {
  test.each([
    ['half percent, rounded down', { '0/47/12': 39 }, 19],
    ['an application endpoint', { '6/47/12': 100 }, 50],
    ['the lowest of several endpoints', { '1/47/12': 180, '2/47/12': 60, '3/47/12': null }, 30],
    ['an empty battery', { '1/47/12': 0, '1/47/11': 2100, '1/47/14': 2 }, 0],
    ['0% at 0 mV and charge level OK', { '1/47/12': 0, '1/47/11': 0, '1/47/14': 0 }, null],
    ['a level at 0 mV', { '1/47/12': 188, '1/47/11': 0, '1/47/14': 0 }, 94],
    ['an unspecified source status', { '1/47/0': 0, '1/47/12': 2 }, 1],
    ['a battery without a level', { '1/47/65532': 2 }, null],
    ['a level above 100%', { '1/47/12': 255 }, null],
  ])('with %s', (_description, attributes, expected) => {
    expect(decodeDiagnostics(attributes).battery.percent).toBe(expected);
  });

  test('a wired source is no battery', () => {
    expect(decodeDiagnostics({ '0/47/65532': 1 }).battery).toBeNull();
  });

  test('a bridge does not take the battery of an accessory behind it', () => {
    const attributes = { '5/29/0': [{ 0: 0x13 }], '5/29/3': [6], '6/47/12': 20 };

    expect(decodeDiagnostics(attributes).battery).toBeNull();
  });
});

describe('faults', () => {
  test.each([
    ['a hardware fault', { '0/51/5': [2] }, ['hardware:sensor']],
    ['a code that Matter does not define', { '0/51/6': [42] }, ['radio:42']],
    ['a Thread list filled with zeros', { '0/53/62': [0, 0, 0, 0] }, []],
    [
      'one fault under the codes of both clusters',
      { '0/51/7': [2], '0/53/62': [3] },
      ['network:networkJammed'],
    ],
  ])('with %s', (_description, attributes, expected) => {
    expect(decodeDiagnostics(attributes).faults.activeFaults).toEqual(expected);
  });

  test.each([
    [{ '0/51/5': [] }, true],
    [{ '0/53/62': [] }, false],
  ])('reportsFaults for %j is %p', (attributes, expected) => {
    expect(decodeDiagnostics(attributes).faults.reportsFaults).toBe(expected);
  });
});

describe('health', () => {
  test.each([
    [1000, 900, 0.1],
    [796, 797, 0],
    [0, 0, null],
    [1000, undefined, null],
  ])(
    '%p acknowledgement requests with %p acknowledged give an error rate of %p',
    (requestCount, ackedCount, expected) => {
      const { thread } = decodeDiagnostics({
        '0/53/1': 5,
        '0/53/25': requestCount,
        '0/53/26': ackedCount,
      });

      expect(thread.txErrorRate).toBe(expected);
    },
  );

  test.each([
    [{ '0/51/2': 0 }, 0],
    [{}, null],
  ])('uptime for %j is %p', (attributes, expected) => {
    expect(decodeDiagnostics(attributes).uptimeSec).toBe(expected);
  });
});
