import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import { createStoredValue } from '../services/storage/createStoredValue';
import { StorageKey } from '../services/storage/storageKeys';
import type { Stores } from './createStores';

const entitlementSchema = z.object({ proUnlocked: z.boolean(), verifiedAt: z.iso.datetime() });

type BillingOperation = 'buy' | 'restore';

export type BillingProblem = `${BillingOperation}Failed` | 'nothingToRestore';

export interface ProState {
  proUnlocked: boolean;
  /** When the store last gave a definite answer, or null if it never has. */
  verifiedAt: string | null;
  runningOperation: BillingOperation | null;
  /** A purchase of this session awaits approval or payment. */
  isPurchasePending: boolean;
  /** Reads the last verified state, which holds until the store gives a definite answer. */
  loadEntitlement: () => Promise<void>;
  verifyEntitlement: () => Promise<void>;
  /** Returns an unsubscriber. */
  subscribeToPurchases: () => () => void;
  /** These two resolve to what the user must be told, and do nothing while either is running. */
  buyPro: () => Promise<BillingProblem | null>;
  restorePurchase: () => Promise<BillingProblem | null>;
}

export function createProStore(
  { billing, storage, phone }: Services,
  { history, messages }: Pick<Stores, 'history' | 'messages'>,
): StoreApi<ProState> {
  const storedEntitlement = createStoredValue(storage, StorageKey.entitlement, entitlementSchema);
  const { showMessage } = messages.getState();
  /** Incremented by each definite answer from the store. */
  let entitlementVersion = 0;

  return createStore((set, get) => {
    /** Applies a definite answer from the store. */
    async function saveEntitlement(proUnlocked: boolean): Promise<void> {
      const isNewUnlock = proUnlocked && !get().proUnlocked;
      const entitlement = { proUnlocked, verifiedAt: new Date().toISOString() };
      entitlementVersion += 1;
      set(entitlement);
      if (isNewUnlock) {
        set({ isPurchasePending: false });
        await history.getState().addLatestScan();
      }
      // The store holds the purchase, so after a failed write the next launch gets it from there.
      await storedEntitlement.write(entitlement).catch(() => undefined);
    }

    async function runOperation(
      operation: BillingOperation,
      callStore: () => Promise<BillingProblem | null>,
    ): Promise<BillingProblem | null> {
      if (get().runningOperation) return null;
      set({ runningOperation: operation });
      const problem = await callStore().catch((): BillingProblem => `${operation}Failed`);
      set({ runningOperation: null });
      if (problem) phone.playHaptic('error');
      else if (get().proUnlocked) phone.playHaptic('success');
      return problem;
    }

    return {
      proUnlocked: false,
      verifiedAt: null,
      runningOperation: null,
      isPurchasePending: false,

      loadEntitlement: async () => {
        const entitlement = await storedEntitlement.read().catch(() => null);
        if (entitlement && entitlementVersion === 0) set(entitlement);
      },

      verifyEntitlement: async () => {
        const initialVersion = entitlementVersion;
        const isEntitled = await billing.isEntitled().catch(() => null);
        // A purchase that completed during the query is newer than the query's answer.
        if (isEntitled === null || entitlementVersion !== initialVersion) return;
        if (get().proUnlocked && !isEntitled) {
          showMessage(
            'The store no longer lists your purchase, so Pro is locked. Your saved scans are kept.',
          );
        }
        await saveEntitlement(isEntitled);
      },

      subscribeToPurchases: () =>
        billing.onPurchase(() => {
          const { proUnlocked, runningOperation } = get();
          if (!proUnlocked && !runningOperation) {
            showMessage('Your purchase went through. Pro is unlocked.');
          }
          void saveEntitlement(true);
        }),

      buyPro: () =>
        runOperation('buy', async () => {
          const outcome = await billing.buy();
          if (outcome === 'purchased') await saveEntitlement(true);
          if (outcome === 'pending') set({ isPurchasePending: true });
          return null;
        }),

      restorePurchase: () =>
        runOperation('restore', async () => {
          if (!(await billing.restore())) return 'nothingToRestore';
          await saveEntitlement(true);
          return null;
        }),
    };
  });
}
