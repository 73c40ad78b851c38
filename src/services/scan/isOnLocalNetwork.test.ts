import { isOnLocalNetwork } from './isOnLocalNetwork';

test.each([
  ['WIFI', false, true],
  ['ETHERNET', false, true],
  ['UNKNOWN', true, true],
  ['CELLULAR', true, true],
  ['CELLULAR', false, false],
  [undefined, false, false],
])('network type %p with hasWifiInterface %p gives %p', async (networkType, hasWifi, expected) => {
  expect(await isOnLocalNetwork(networkType, { hasWifiInterface: async () => hasWifi })).toBe(
    expected,
  );
});
