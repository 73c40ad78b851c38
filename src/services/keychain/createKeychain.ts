import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { Keychain } from './Keychain';

const ITEM_NAME = 'llmApiKey';

/** Keeps the item from moving to another phone with a backup. */
const ITEM_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createKeychain(): Keychain {
  return {
    readItem: () => getItemAsync(ITEM_NAME, ITEM_OPTIONS),
    writeItem: (value) => setItemAsync(ITEM_NAME, value, ITEM_OPTIONS),
    deleteItem: () => deleteItemAsync(ITEM_NAME, ITEM_OPTIONS),
  };
}
