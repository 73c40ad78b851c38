import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import type { FakeSettingsStore } from './createFakeSettingsStore';
import { FAKE_OPTIONS } from './FakeSettings';

const TIER_KEY = 'dev:tier';

/** Restores the `tier` setting and stores its changes, so that a reload is not a refund. */
export async function persistTier(
  settings: FakeSettingsStore,
  storage: KeyValueStorage,
): Promise<void> {
  const storedText = await storage.getItem(TIER_KEY);
  const storedTier = FAKE_OPTIONS.tier.find((tier) => tier === storedText);
  if (storedTier) settings.setState({ tier: storedTier });
  settings.subscribe(({ tier }, previous) => {
    if (tier !== previous.tier) void storage.setItem(TIER_KEY, tier);
  });
}
