import { LLM_FAILURES } from '../../src/services/llm/LlmClient';
import type { Capture } from '../homes/Capture';

/** The outcomes that the fakes can be scripted to give. */
export const FAKE_OPTIONS = {
  tier: ['free', 'pro'],
  network: ['wifi', 'vpn', 'cellular'],
  homeAccess: ['granted', 'permissionDenied', 'homeUnavailable', 'platformUnsupported'],
  discovery: ['granted', 'permissionDenied', 'failed'],
  writeOutcome: ['success', 'refused', 'unreachable'],
  billingOutcome: ['success', 'cancelled', 'pending', 'storeUnreachable'],
  llmOutcome: ['success', ...LLM_FAILURES.filter((failure) => failure !== 'cancelled')],
  disk: ['available', 'full'],
  /** `instant` also reports timeouts at once. `stalled` holds calls until the setting changes. */
  latency: ['instant', 'realistic', 'stalled'],
} as const;

export type FakeOptionName = keyof typeof FAKE_OPTIONS;

export type FakeSettings = { [Name in FakeOptionName]: (typeof FAKE_OPTIONS)[Name][number] } & {
  capture: Capture;
};

export const DEFAULT_FAKE_SETTINGS: FakeSettings = {
  capture: { accessories: [], borderRouters: [] },
  tier: 'free',
  network: 'wifi',
  homeAccess: 'granted',
  discovery: 'granted',
  writeOutcome: 'success',
  billingOutcome: 'success',
  llmOutcome: 'success',
  disk: 'available',
  latency: 'instant',
};
