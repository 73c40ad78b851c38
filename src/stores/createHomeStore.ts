import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Home, homeSchema } from '../services/scan/listHomes';
import type { Services } from '../services/Services';
import { createStoredValue } from '../services/storage/createStoredValue';
import { StorageKey } from '../services/storage/storageKeys';

/** The homes that the header offers. The chosen one is the home of the latest scan. */
export interface HomeState {
  homes: Home[];
  loadHomes: () => Promise<void>;
  saveHomes: (homes: Home[]) => Promise<void>;
}

export function createHomeStore({ storage }: Services): StoreApi<HomeState> {
  const storedHomes = createStoredValue(storage, StorageKey.homes, z.array(homeSchema));
  // Every scan lists the homes again, so a storage failure here loses nothing.
  return createStore((set) => ({
    homes: [],
    loadHomes: async () => set({ homes: (await storedHomes.read().catch(() => null)) ?? [] }),
    saveHomes: async (homes) => {
      set({ homes });
      await storedHomes.write(homes).catch(() => undefined);
    },
  }));
}
