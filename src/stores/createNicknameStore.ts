import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceSnapshot } from '../mesh/model';
import { type Nicknames, replaceNickname } from '../mesh/nicknames';
import type { Services } from '../services/Services';
import { createStoredValue } from '../services/storage/createStoredValue';
import { StorageKey } from '../services/storage/storageKeys';

const nicknamesSchema = z.record(z.string(), z.string());

export interface NicknameState {
  nicknames: Nicknames;
  loadNicknames: () => Promise<void>;
  /** Null removes the nickname. Rejects, and changes nothing, if it cannot be stored. */
  setNickname: (device: DeviceSnapshot, text: string | null) => Promise<void>;
}

export function createNicknameStore(
  { storage }: Services,
  showMessage: (message: string) => void,
): StoreApi<NicknameState> {
  const storedNicknames = createStoredValue(storage, StorageKey.nicknames, nicknamesSchema);
  return createStore((set) => ({
    nicknames: {},
    loadNicknames: async () => {
      try {
        set({ nicknames: (await storedNicknames.read()) ?? {} });
      } catch {
        showMessage('Your nicknames could not be opened.');
      }
    },
    setNickname: async (device, text) => {
      const nicknames = await storedNicknames.update((current) =>
        replaceNickname(current ?? {}, device, text),
      );
      set({ nicknames });
    },
  }));
}
