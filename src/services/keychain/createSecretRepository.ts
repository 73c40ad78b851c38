import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { LLM_PROVIDERS } from '../llm/llmProviders';
import type { Services } from '../Services';
import { createStoredValue } from '../storage/createStoredValue';
import { StorageKey } from '../storage/storageKeys';

const itemSchema = z.object({
  installId: z.string(),
  secret: z.object({ provider: z.enum(LLM_PROVIDERS), llmApiKey: z.string() }),
});

export type Secret = z.infer<typeof itemSchema>['secret'];

/** Calls reject when the keychain fails. A failed write leaves the earlier secret in place. */
export interface SecretRepository {
  readSecret: () => Promise<Secret | null>;
  writeSecret: (secret: Secret) => Promise<void>;
  deleteSecret: () => Promise<void>;
}

/**
 * The iOS keychain outlives an uninstall and the app's storage does not. Both hold an install ID,
 * and a secret whose ID is not the one in storage is deleted when it is read.
 */
export function createSecretRepository({
  keychain,
  storage,
  createId,
}: Pick<Services, 'keychain' | 'storage' | 'createId'>): SecretRepository {
  const storedInstallId = createStoredValue(storage, StorageKey.installId, z.string());

  async function isFromEarlierInstall(installId: string): Promise<boolean> {
    try {
      return (await storedInstallId.read()) !== installId;
    } catch {
      // Unreadable storage is no evidence of a new install.
      return false;
    }
  }

  return {
    readSecret: async () => {
      const json = await keychain.readItem();
      if (json === null) return null;
      // The parse error is discarded because its message can quote the key.
      const [, item] = attempt(() => itemSchema.parse(JSON.parse(json)));
      if (item && !(await isFromEarlierInstall(item.installId))) return item.secret;
      await keychain.deleteItem();
      return null;
    },
    writeSecret: async (secret) => {
      const installId = await storedInstallId.update((current) => current ?? createId());
      await keychain.writeItem(JSON.stringify({ installId, secret }));
    },
    deleteSecret: () => keychain.deleteItem(),
  };
}
