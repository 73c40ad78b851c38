import { decodeDataValue, encodeDataValue } from './dataValues';

test.each([
  [{ type: 'Null' }, null],
  [{ type: 'Boolean', value: '1' }, true],
  [{ type: 'Boolean', value: '0' }, false],
  [{ type: 'UnsignedInteger', value: '1' }, 1],
  [{ type: 'SignedInteger', value: '-78' }, -78],
  [{ type: 'Float', value: '0.5' }, 0.5],
  [{ type: 'UTF8String', value: '007' }, '007'],
  [{ type: 'OctetString', value: 'AP8=' }, 'AP8='],
])('decodes %j as %j', (dataValue, expected) => {
  expect(decodeDataValue(dataValue)).toBe(expected);
});

test.each([
  ['9007199254740991', 9007199254740991],
  ['9007199254740993', '9007199254740993'],
  ['18446744073709551615', '18446744073709551615'],
])('keeps every digit of the integer %s', (value, expected) => {
  expect(decodeDataValue({ type: 'UnsignedInteger', value })).toBe(expected);
});

test('decodes a list of structures as objects keyed by field tag', () => {
  const row = {
    type: 'Structure',
    value: [
      { contextTag: '2', data: { type: 'UnsignedInteger', value: '4169' } },
      { contextTag: '6', data: { type: 'Null' } },
    ],
  };

  expect(decodeDataValue({ type: 'Array', value: [{ data: row }] })).toEqual([
    { 2: 4169, 6: null },
  ]);
});

test.each([
  [{ type: 'null' }, { type: 'Null' }],
  [
    { type: 'boolean', value: false },
    { type: 'Boolean', value: false },
  ],
  [
    { type: 'unsigned', value: 15 },
    { type: 'UnsignedInteger', value: 15 },
  ],
  [
    { type: 'signed', value: -15 },
    { type: 'SignedInteger', value: -15 },
  ],
  [
    { type: 'string', value: 'UTC' },
    { type: 'UTF8String', value: 'UTC' },
  ],
  [
    { type: 'array', value: [{ type: 'null' }] },
    { type: 'Array', value: [{ data: { type: 'Null' } }] },
  ],
])('encodes %j as %j', (typedValue, expected) => {
  expect(encodeDataValue(typedValue)).toEqual(expected);
});

test('encodes the fields of a structure in ascending tag order', () => {
  const fields = { 10: { type: 'null' }, 2: { type: 'null' } };

  const { value } = encodeDataValue({ type: 'structure', value: fields });

  expect(value.map(({ contextTag }) => contextTag)).toEqual([2, 10]);
});
