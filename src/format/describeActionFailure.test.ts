import { describeActionFailure } from './describeActionFailure';

test.each([
  [0x88, 'The accessory refused: this setting is read-only.'],
  [0xd0, 'The accessory refused: Matter status 0xd0.'],
  [0x01, 'The accessory refused and gave no reason.'],
  [null, 'The accessory refused and gave no reason.'],
])('describes a refusal with status %s', (matterStatus, expectedText) => {
  expect(describeActionFailure({ code: 'refused', matterStatus })).toBe(expectedText);
});
