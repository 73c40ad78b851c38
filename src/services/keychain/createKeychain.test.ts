import { setItemAsync } from 'expo-secure-store';
import { createKeychain } from './createKeychain';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('writes the item as this-device-only', async () => {
  await createKeychain().writeItem('value');

  expect(setItemAsync).toHaveBeenCalledWith('llmApiKey', 'value', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});
