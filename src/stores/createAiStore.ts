import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import type { Stores } from './createStores';

export interface AiState {
  loadAiSettings: () => Promise<void>;
}

type AiStoreFactory = (
  services: Services,
  stores: Pick<Stores, 'snapshots' | 'messages'>,
) => StoreApi<AiState>;

export const createAiStore: AiStoreFactory = () =>
  createStore(() => ({ loadAiSettings: () => Promise.resolve() }));
