import { decodeTestSettings } from '../../../tests/support/decodeTestSettings';
import { getDraftText } from './resolveDraft';
import { getQuantityLimits, UNITS } from './units';

function decodeRange(attributes) {
  const [{ control }] = decodeTestSettings(attributes);
  const { minimum, maximum } = getQuantityLimits(control);
  return [minimum, maximum];
}

function decodeQuantity(attributes, locale?) {
  const [{ control, value }] = decodeTestSettings(attributes, locale);
  return `${getDraftText(control, value)} ${UNITS[control.unit].symbol}`;
}

function decodeOptionLabels(attributes) {
  return decodeTestSettings(attributes)[0].control.options.map(({ label }) => label);
}

test('offers a null power-on behavior as Previous', () => {
  const [{ value, control }] = decodeTestSettings({ '1/6/16387': null });

  expect(control.options.find((option) => option.value === value).label).toBe('Previous');
});

test.each([
  ['an absent attribute', { '1/6/0': true }],
  ['a malformed value', { '1/6/16387': 'on' }],
  ['a bridged endpoint', { '5/29/0': [{ 0: 0x13 }], '5/6/16387': 1 }],
  ['a sensitivity without a level count', { '1/128/0': 1 }],
  ['lock settings, which need not be writable', { '1/257/37': 0, '1/257/38': 0xfff6 }],
])('offers no setting for %s', (_description, attributes) => {
  expect(decodeTestSettings(attributes)).toEqual([]);
});

test.each([
  [{ '1/8/18': 15 }, '1.5 s'],
  [{ '1/8/16384': 203 }, '80 %'],
  [{ '1/8/17': 1 }, '1 %'],
  [{ '1/768/16400': 370 }, '2700 K'],
  [{ '1/513/18': 2166 }, '21.66 °C'],
  [{ '1/513/16': -15 }, '-1.5 °C'],
])('shows %j as %s', (attributes, expectedQuantity) => {
  expect(decodeQuantity(attributes)).toBe(expectedQuantity);
});

test.each([
  ['its Fahrenheit display', { '1/516/0': 1 }, 'en-GB', '68 °F'],
  ['its Celsius display', { '1/516/0': 0 }, 'en-US', '20 °C'],
  ['the region if it has no display', {}, 'es-US', '68 °F'],
])('takes a thermostat’s unit from %s', (_source, attributes, locale, expectedQuantity) => {
  expect(decodeQuantity({ '1/513/18': 2000, ...attributes }, locale)).toBe(expectedQuantity);
});

test.each([
  ['a transition time by its type', { '1/8/16': 5 }, [0, 6553.5]],
  ['a nullable transition time by its type', { '1/8/18': 5 }, [0, 6553.4]],
  ['a level as reported', { '1/8/17': 90, '1/8/2': 25, '1/8/3': 127 }, [10, 50]],
  ['a hold time as reported', { '1/1030/3': 30, '1/1030/4': { 0: 5, 1: 300 } }, [5, 300]],
])('limits %s', (_description, attributes, expectedRange) => {
  expect(decodeRange(attributes)).toEqual(expectedRange);
});

test.each([
  [153, 454, [2200, 6550]],
  [0, 0, [1000, 20_000]],
  [1, 65_279, [1000, 20_000]],
  [454, 153, [1000, 20_000]],
])('converts limits of %i to %i mireds to %j K', (minimum, maximum, expectedRange) => {
  const attributes = { '1/768/16400': 300, '1/768/16395': minimum, '1/768/16396': maximum };

  expect(decodeRange(attributes)).toEqual(expectedRange);
});

test.each([
  ['the user limits', { '1/513/21': 1600, '1/513/22': 2500, '1/513/3': 500 }, [16, 25]],
  ['the absolute limits', { '1/513/3': 443, '1/513/4': 3221 }, [4.43, 32.21]],
  ['Matter’s defaults', { '1/513/3': null, '1/513/4': null }, [7, 30]],
])('limits a setpoint by %s', (_source, attributes, expectedRange) => {
  expect(decodeRange({ '1/513/18': 2000, ...attributes })).toEqual(expectedRange);
});

test('offers one hold time when a legacy delay mirrors it', () => {
  const settings = decodeTestSettings({ '1/1030/3': 70, '1/1030/16': 70 });

  expect(settings.map(({ attribute }) => attribute)).toEqual(['1/1030/3']);
});

test('offers the legacy delays of a sensor without HoldTime', () => {
  const settings = decodeTestSettings({ '1/1030/16': 70, '1/1030/17': 0 });

  expect(settings.map(({ label }) => label)).toEqual([
    'Motion hold time',
    'Motion detection delay',
  ]);
});

test('limits the sensitivity to the level count minus 1', () => {
  const [{ control }] = decodeTestSettings({ '1/128/0': 6, '1/128/1': 10 });

  expect(control.limits).toEqual({ minimum: 0, maximum: 9 });
});

test('names three sensitivity levels', () => {
  expect(decodeOptionLabels({ '1/128/0': 1, '1/128/1': 3 })).toEqual(['Low', 'Medium', 'High']);
});

test.each([
  { featureMap: 0b1, sequence: 2, mode: 4, expectedLabels: ['Off', 'Heat'] },
  { featureMap: 0b11, sequence: 4, mode: 0, expectedLabels: ['Off', 'Heat', 'Cool'] },
  { featureMap: 0b100011, sequence: 4, mode: 0, expectedLabels: ['Off', 'Heat', 'Cool', 'Auto'] },
  { featureMap: 0b100011, sequence: 0, mode: 0, expectedLabels: ['Off', 'Cool'] },
  { featureMap: 0b10, sequence: 0, mode: 8, expectedLabels: ['Off', 'Cool', 'Dry'] },
])(
  'offers the thermostat modes $expectedLabels',
  ({ featureMap, sequence, mode, expectedLabels }) => {
    const attributes = { '1/513/65532': featureMap, '1/513/27': sequence, '1/513/28': mode };

    expect(decodeOptionLabels(attributes)).toEqual(expectedLabels);
  },
);

test('numbers endpoints of the same type from 1', () => {
  const plug = [{ 0: 0x010a }];
  const settings = decodeTestSettings({
    '6/6/16387': 0,
    '6/29/0': plug,
    '2/6/16387': 1,
    '2/29/0': plug,
  });

  expect(settings).toMatchObject([
    { attribute: '2/6/16387', endpointLabel: 'Outlet 1' },
    { attribute: '6/6/16387', endpointLabel: 'Outlet 2' },
  ]);
});

test('leaves a single endpoint unlabelled', () => {
  expect(decodeTestSettings({ '1/6/16387': 0 })[0].endpointLabel).toBeNull();
});
