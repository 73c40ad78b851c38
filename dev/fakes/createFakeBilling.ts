import type { Billing } from '../../src/services/billing/Billing';
import type { FakeSettingsStore } from './createFakeSettingsStore';
import { simulateLatency } from './simulateLatency';

const STORE_LATENCY_MS = 600;

/** The `tier` setting is what the store says is owned: `pro` approves a purchase, `free` refunds. */
export function createFakeBilling(settings: FakeSettingsStore): Billing {
  async function connectStore(latencyMs: number): Promise<void> {
    await simulateLatency(settings, latencyMs);
    if (settings.getState().billingOutcome === 'storeUnreachable') {
      throw new Error('Scripted failure: billingOutcome=storeUnreachable');
    }
  }

  async function isOwned(latencyMs: number): Promise<boolean> {
    await connectStore(latencyMs);
    return settings.getState().tier === 'pro';
  }

  return {
    getProduct: async () => {
      await connectStore(STORE_LATENCY_MS);
      return { displayPrice: '$6.99' };
    },
    buy: async () => {
      await connectStore(STORE_LATENCY_MS);
      const { billingOutcome } = settings.getState();
      if (billingOutcome === 'cancelled' || billingOutcome === 'pending') return billingOutcome;
      settings.setState({ tier: 'pro' });
      return 'purchased';
    },
    restore: () => isOwned(STORE_LATENCY_MS),
    isEntitled: () => isOwned(0),
    onPurchase: (listener) =>
      settings.subscribe(({ tier }, previous) => {
        if (tier === 'pro' && previous.tier === 'free') listener();
      }),
  };
}
