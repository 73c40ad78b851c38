import type { Keychain } from '../../src/services/keychain/Keychain';
import { createMemoryStorage } from './createMemoryStorage';

const ITEM_NAME = 'item';

/** A key typed into the dev app is never written to disk, so a reload forgets it. */
export function createMemoryKeychain(): Keychain {
  const storage = createMemoryStorage();
  return {
    readItem: () => storage.getItem(ITEM_NAME),
    writeItem: (value) => storage.setItem(ITEM_NAME, value),
    deleteItem: () => storage.removeItem(ITEM_NAME),
  };
}
