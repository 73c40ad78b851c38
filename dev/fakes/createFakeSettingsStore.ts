import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_FAKE_SETTINGS, type FakeSettings } from './FakeSettings';

/** The fakes read their settings on each call, so a change applies at once. */
export type FakeSettingsStore = StoreApi<FakeSettings>;

export function createFakeSettingsStore(settings: Partial<FakeSettings> = {}): FakeSettingsStore {
  return createStore(() => ({ ...DEFAULT_FAKE_SETTINGS, ...settings }));
}
