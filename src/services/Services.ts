import type { Billing } from './billing/Billing';
import type { HomeGateway } from './home/createHomeGateway';
import type { Keychain } from './keychain/Keychain';
import type { LlmClient } from './llm/LlmClient';
import type { Phone } from './Phone';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Every external dependency of the app. The entry point injects them. */
export interface Services {
  homeGateway: HomeGateway;
  billing: Billing;
  llmClient: LlmClient;
  keychain: Keychain;
  storage: KeyValueStorage;
  phone: Phone;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  isOnLocalNetwork: () => Promise<boolean>;
  /** False on a platform that gives apps no accessory diagnostics, where Pro is not sold. */
  isScanSupported: () => boolean;
  createId: () => string;
}
