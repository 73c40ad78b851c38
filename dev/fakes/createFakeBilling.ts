import type { Billing } from '../../src/services/billing/Billing';
import type { FakeSettingsStore } from './createFakeSettingsStore';
import { simulateLatency } from './simulateLatency';

const STORE_LATENCY_MS = 600;

/** The `tier` setting is what the store says is owned: `pro` approves a purchase, `free` refunds. */
export function createFakeBilling(settings: FakeSettingsStore): Billing {
  async function connectStore(): Promise<void> {
    await simulateLatency(settings, STORE_LATENCY_MS);
    if (settings.getState().billingOutcome === 'storeUnreachable') {
      throw new Error('Scripted failure: billingOutcome=storeUnreachable');
    }
  }

  async function isOwned(): Promise<boolean> {
    await connectStore();
    return settings.getState().tier === 'pro';
  }

  return {
    getProduct: async () => {
      await connectStore();
      return { displayPrice: '$6.99' };
    },
    buy: async () => {
      await connectStore();
      const { billingOutcome } = settings.getState();
      if (billingOutcome === 'cancelled' || billingOutcome === 'pending') return billingOutcome;
      settings.setState({ tier: 'pro' });
      return 'purchased';
    },
    restore: isOwned,
    isEntitled: isOwned,
    onPurchase: (listener) =>
      settings.subscribe(({ tier }, previous) => {
        if (tier === 'pro' && previous.tier === 'free') listener();
      }),
  };
}
