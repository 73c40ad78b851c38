import { decodeBorderRouter } from './decodeBorderRouter';

function decodeTxt(txt) {
  return decodeBorderRouter({ serviceName: 'Hall hub', txt });
}

test('reads the partition ID as an unsigned big-endian integer', () => {
  expect(decodeTxt({ pt: 'f0000001' }).partitionId).toBe(4_026_531_841);
});

test('reads the network name as UTF-8', () => {
  expect(decodeTxt({ nn: '4bc3bc636865' }).networkName).toBe('Küche');
});

test.each([
  ['000007b1', true],
  ['000005b1', false],
  ['000001b1', false],
  [undefined, false],
])('state bitmap %p gives isAdvertisedLeader %p', (sb, expected) => {
  expect(decodeTxt({ sb }).isAdvertisedLeader).toBe(expected);
});

test('an address of the wrong length is unknown', () => {
  expect(decodeTxt({ xa: '1234' }).extAddress).toBeNull();
});
