import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';

export interface ProState {
  proUnlocked: boolean;
  verifyEntitlement: () => Promise<void>;
}

export function createProStore({ billing }: Services): StoreApi<ProState> {
  return createStore((set, get) => ({
    proUnlocked: false,
    verifyEntitlement: async () => {
      set({ proUnlocked: await billing.isEntitled().catch(() => get().proUnlocked) });
    },
  }));
}
