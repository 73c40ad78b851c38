import { decodeInteger, decodeList, decodeText, decodeUint64Identifier } from './decodeValue';

test.each([
  ['an address above 2^63', '18359422577083730893', 'fec9c58fbc5ccbcd'],
  ['an address with a leading zero', '144115188075855873', '0200000000000001'],
  ['a small number', 255, '00000000000000ff'],
  ['zero, which means unknown', 0, null],
  ['a number that has lost digits', 2 ** 60, null],
  ['a value above 2^64', '18446744073709551616', null],
  ['text', 'twelve', null],
])('decodeUint64Identifier handles %s', (_description, value, expected) => {
  expect(decodeUint64Identifier(value)).toBe(expected);
});

test.each([-1, 4, 1.5, '2', NaN, null, undefined])(
  'decodeInteger rejects %p for 0 to 3',
  (value) => {
    expect(decodeInteger(value, 0, 3)).toBeNull();
  },
);

test('decodeText treats a label of NUL characters as absent', () => {
  expect(decodeText('\0'.repeat(32))).toBeNull();
});

test('decodeList drops only the malformed item', () => {
  expect(decodeList([1, 'two', 3], decodeInteger)).toEqual([1, 3]);
});
