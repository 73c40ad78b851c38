import { createDevice } from '../../tests/support/createDevice';
import { applyNicknames, isValidNickname, replaceNickname } from './nicknames';

const ADDRESS = '1200000000000001';
const SENSOR = createDevice('Sensor', { accessoryId: 'a1', extAddress: ADDRESS });

test.each([
  ['1 character', 'a', true],
  ['40 characters between spaces', ` ${'a'.repeat(40)} `, true],
  ['40 emoji', '💡'.repeat(40), true],
  ['41 characters', 'a'.repeat(41), false],
  ['only whitespace', ' \n\u200b', false],
])('validates a nickname of %s', (_description, text, expected) => {
  expect(isValidNickname(text)).toBe(expected);
});

describe('replaceNickname', () => {
  test('stores the trimmed text on one line under the extended address', () => {
    expect(replaceNickname({}, SENSOR, '  Hall\n sensor ')).toEqual({ [ADDRESS]: 'Hall sensor' });
  });

  test('uses the accessory ID of a device without an address', () => {
    expect(replaceNickname({}, { ...SENSOR, extAddress: null }, 'Hall')).toEqual({ a1: 'Hall' });
  });

  test('removes the nickname under both keys and keeps the others', () => {
    const nicknames = { [ADDRESS]: 'New', a1: 'Old', a2: 'Other' };

    expect(replaceNickname(nicknames, SENSOR, null)).toEqual({ a2: 'Other' });
  });

  test('rejects a device with neither key', () => {
    const router = createDevice('Router 0x0400', { accessoryId: null });

    expect(() => replaceNickname({}, router, 'Hall')).toThrow('deviceKey=Router 0x0400');
  });

  test('rejects a nickname that is too long', () => {
    expect(() => replaceNickname({}, SENSOR, 'a'.repeat(41))).toThrow('length=41');
  });
});

test.each([
  ['its address before its accessory ID', SENSOR, { [ADDRESS]: 'Hall', a1: 'Old' }, 'Hall'],
  ['its accessory ID once it has an address', SENSOR, { a1: 'Hall' }, 'Hall'],
  [
    'its last known address',
    { ...SENSOR, extAddress: null, lastKnownState: { extAddress: ADDRESS } },
    { [ADDRESS]: 'Hall' },
    'Hall',
  ],
  ['no inherited property', { ...SENSOR, accessoryId: 'constructor' }, {}, null],
])('applyNicknames matches a device by %s', (_description, device, nicknames, expected) => {
  expect(applyNicknames({ devices: [device] }, nicknames).devices[0].nickname).toBe(expected);
});
