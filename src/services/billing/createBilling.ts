import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import type { Billing, Product, PurchaseOutcome } from './Billing';

const PRO_PRODUCT_ID = 'meshglass_pro';

/** The stores report these outcomes as errors. */
const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PurchaseOutcome | 'alreadyOwned'>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
]);

/** StoreKit delivers a refund as an update of the purchased transaction, with a revocation date. */
function getProPurchaseState(purchase: Purchase): Purchase['purchaseState'] | null {
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.productId === PRO_PRODUCT_ID && !isRevoked ? purchase.purchaseState : null;
}

function isCompletedProPurchase(purchase: Purchase): boolean {
  return getProPurchaseState(purchase) === 'purchased';
}

/** Google Play refunds an unacknowledged purchase. After a failure, the next launch tries again. */
async function acknowledgePurchase(purchase: Purchase): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

async function isProOwned(): Promise<boolean> {
  const purchase = (await getAvailablePurchases()).find(isCompletedProPurchase);
  if (purchase) void acknowledgePurchase(purchase);
  return purchase !== undefined;
}

/**
 * The outcome arrives in a listener. On iOS the listener skips a transaction that it has delivered
 * before, as when Pro is bought a second time, and only the result of the call carries it.
 */
function requestProPurchase(): Promise<PurchaseOutcome | 'alreadyOwned'> {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<PurchaseOutcome | 'alreadyOwned'>((resolve, reject) => {
    const settleWithPurchase = (purchase: Purchase): void => {
      const state = getProPurchaseState(purchase);
      if (state) resolve(state === 'purchased' ? state : 'pending');
    };
    const settleWithError = (error: unknown): void => {
      const { code } = error as { code?: string };
      const outcome = OUTCOMES_BY_ERROR_CODE.get(code);
      if (outcome) resolve(outcome);
      else reject(new Error(`requestPurchase failed: code=${String(code)}`, { cause: error }));
    };
    subscriptions.push(
      purchaseUpdatedListener(settleWithPurchase),
      purchaseErrorListener(settleWithError),
    );
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
    }).then((result) => [result ?? []].flat().forEach(settleWithPurchase), settleWithError);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/** On iOS, `initConnection` resolves to false instead of rejecting. */
async function openConnection(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection failed: isConnected=false');
}

export function createBilling(isOnline: () => Promise<boolean>): Billing {
  let connection: Promise<void> | null = null;

  /** Connects once, as `initConnection` can restart the transaction listener. Retries a failure. */
  function connectStore(): Promise<void> {
    connection ??= openConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  async function getProduct(): Promise<Product> {
    await connectStore();
    const [product] = (await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' })) ?? [];
    if (!product) throw new Error(`Store returned no product: productId=${PRO_PRODUCT_ID}`);
    return { displayPrice: product.displayPrice };
  }

  async function isEntitled(): Promise<boolean> {
    await connectStore();
    if (await isProOwned()) return true;
    // Offline, a store answers from a cache that may be empty.
    if (!(await isOnline())) throw new Error('isEntitled has no definite answer: isOnline=false');
    // iOS reports Wi-Fi without internet as online, so the store must also answer a product query.
    await getProduct();
    return false;
  }

  return {
    isEntitled,
    getProduct,
    buy: async () => {
      await connectStore();
      const outcome = await requestProPurchase();
      if (outcome !== 'alreadyOwned') return outcome;
      // An order that still awaits payment can also be reported as already owned.
      return (await isProOwned()) ? 'purchased' : 'pending';
    },
    restore: async () => {
      await connectStore();
      // `restorePurchases` prompts for a sign-in on iOS, so it runs only when it can add something.
      if (await isProOwned()) return true;
      await restorePurchases();
      return isEntitled();
    },
    onPurchase: (listener) => {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (!isCompletedProPurchase(purchase)) return;
        listener();
        void acknowledgePurchase(purchase);
      });
      return () => subscription.remove();
    },
  };
}
