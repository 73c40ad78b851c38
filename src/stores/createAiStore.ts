import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createSecretRepository,
  type SecretRepository,
} from '../services/keychain/createSecretRepository';
import type { Services } from '../services/Services';
import { type AiResultsSlice, createAiResultsSlice } from './createAiResultsSlice';
import { type AiSettingsSlice, createAiSettingsSlice } from './createAiSettingsSlice';
import type { Stores } from './createStores';

export type AiState = AiSettingsSlice & AiResultsSlice;

export interface AiSliceContext {
  services: Services;
  secrets: SecretRepository;
  snapshots: Stores['snapshots'];
  showMessage: (message: string) => void;
  set: (state: Partial<AiState>) => void;
  get: () => AiState;
}

export function createAiStore(
  services: Services,
  { snapshots, messages }: Pick<Stores, 'snapshots' | 'messages'>,
): StoreApi<AiState> {
  const secrets = createSecretRepository(services);
  const { showMessage } = messages.getState();
  return createStore<AiState>((set, get) => {
    const context = { services, secrets, snapshots, showMessage, set, get };
    return { ...createAiSettingsSlice(context), ...createAiResultsSlice(context) };
  });
}
