import { findHomeKitKind, hasBattery } from './homeKitTypes';

const formatType = (shortId) => `${shortId.padStart(8, '0')}-0000-1000-8000-0026BB765291`;

test('prefers the category to the services', () => {
  const accessory = { category: 'Switch', serviceTypes: [formatType('43')] };

  expect(findHomeKitKind(accessory)).toBe('switch');
});

test.each([
  [['3E', '80', '96'], 'contactSensor'],
  [['8A', '84', '85'], 'motionSensor'],
  [['113', 'D8'], 'television'],
  [['3E'], null],
])('describes an accessory with services %j and no category as %s', (shortIds, expected) => {
  expect(findHomeKitKind({ serviceTypes: shortIds.map(formatType) })).toBe(expected);
});

test('ignores the category Bridge on a bridged accessory', () => {
  const accessory = { category: 'Bridge', isBridged: true, serviceTypes: [formatType('43')] };

  expect(findHomeKitKind(accessory)).toBe('light');
});

test('ignores a vendor service whose UUID starts like a standard one', () => {
  expect(findHomeKitKind({ serviceTypes: ['00000043-079E-48FF-8F27-9C2605A29F52'] })).toBeNull();
});

test.each([
  ['a battery level', '68', true],
  ['a low battery status', '79', true],
  ['a power state', '25', false],
])('decides from %s whether an accessory has a battery', (_name, shortId, expected) => {
  expect(hasBattery({ characteristicTypes: [formatType(shortId)] })).toBe(expected);
});
