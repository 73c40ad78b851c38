import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export function createMemoryStorage(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(entries.get(key) ?? null),
    setItem: (key, value) => {
      entries.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      entries.delete(key);
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...entries.keys()]),
  };
}
