import { z } from 'zod';
import type { Secret } from '../services/keychain/createSecretRepository';
import { BUILT_IN_MODELS, LLM_PROVIDERS, type LlmProvider } from '../services/llm/llmProviders';
import { createStoredValue } from '../services/storage/createStoredValue';
import { StorageKey } from '../services/storage/storageKeys';
import type { AiSliceContext } from './createAiStore';

const VISIBLE_CHARACTER_COUNT = 4;

const aiSettingsSchema = z.object({
  defaultModels: z.partialRecord(z.enum(LLM_PROVIDERS), z.string()),
});

/** All that screens know of the key, which is read from the keychain for each request. */
interface SavedKey {
  provider: LlmProvider;
  lastCharacters: string;
}

export interface AiSettingsSlice {
  savedKey: SavedKey | null;
  defaultModels: Partial<Record<LlmProvider, string>>;
  loadAiSettings: () => Promise<void>;
  /** Rejects, and keeps the earlier key, if `secret` cannot be stored. */
  saveApiKey: (secret: Secret) => Promise<void>;
  deleteApiKey: () => Promise<void>;
  setDefaultModel: (provider: LlmProvider, model: string) => Promise<void>;
}

export function getDefaultModel({ defaultModels }: AiSettingsSlice, provider: LlmProvider): string {
  return defaultModels[provider] ?? BUILT_IN_MODELS[provider][0];
}

function maskSecret({ provider, llmApiKey }: Secret): SavedKey {
  return { provider, lastCharacters: llmApiKey.slice(-VISIBLE_CHARACTER_COUNT) };
}

export function createAiSettingsSlice(context: AiSliceContext): AiSettingsSlice {
  const { services, secrets, showMessage, set } = context;
  const storedSettings = createStoredValue(
    services.storage,
    StorageKey.aiSettings,
    aiSettingsSchema,
  );

  return {
    savedKey: null,
    defaultModels: {},

    loadAiSettings: async () => {
      // Without readable settings, the built-in default models apply.
      set((await storedSettings.read().catch(() => null)) ?? {});
      try {
        const secret = await secrets.readSecret();
        set({ savedKey: secret && maskSecret(secret) });
      } catch {
        showMessage('Your API key could not be read. Restart Meshglass to try again.');
      }
    },

    saveApiKey: async (secret) => {
      await secrets.writeSecret(secret);
      set({ savedKey: maskSecret(secret) });
    },

    deleteApiKey: async () => {
      try {
        await secrets.deleteSecret();
        set({ savedKey: null });
      } catch {
        showMessage('Your API key could not be deleted. Restart Meshglass, then try again.');
      }
    },

    setDefaultModel: async (provider, model) => {
      try {
        const settings = await storedSettings.update((current) => ({
          defaultModels: { ...current?.defaultModels, [provider]: model },
        }));
        set(settings);
      } catch {
        showMessage(
          'Saving the default model failed. Free up space on your phone, then try again.',
        );
      }
    },
  };
}
