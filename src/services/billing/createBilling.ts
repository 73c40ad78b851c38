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
import type { Billing, PurchaseOutcome } from './Billing';

const PRO_PRODUCT_ID = 'meshglass_pro';

/** The stores report these outcomes as errors. */
const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PurchaseOutcome>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'purchased'],
]);

function isCompletedProPurchase({ productId, purchaseState }: Purchase): boolean {
  return productId === PRO_PRODUCT_ID && purchaseState === 'purchased';
}

/** Google Play refunds an unacknowledged purchase. After a failure, the next launch tries again. */
async function acknowledgePurchase(purchase: Purchase): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

async function findProPurchase(): Promise<boolean> {
  const purchase = (await getAvailablePurchases()).find(isCompletedProPurchase);
  if (purchase) await acknowledgePurchase(purchase);
  return purchase !== undefined;
}

/** The outcome arrives in a listener, not in the result of `requestPurchase`. */
function requestProPurchase(): Promise<PurchaseOutcome> {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<PurchaseOutcome>((resolve, reject) => {
    const settleWithError = (error: unknown): void => {
      const { code } = error as { code?: string };
      const outcome = OUTCOMES_BY_ERROR_CODE.get(code);
      if (outcome) resolve(outcome);
      else reject(new Error(`requestPurchase failed: code=${String(code)}`, { cause: error }));
    };
    subscriptions.push(
      purchaseErrorListener(settleWithError),
      purchaseUpdatedListener((purchase) => {
        if (purchase.productId !== PRO_PRODUCT_ID) return;
        resolve(isCompletedProPurchase(purchase) ? 'purchased' : 'pending');
      }),
    );
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
    }).catch(settleWithError);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export function createBilling(isOnline: () => Promise<boolean>): Billing {
  return {
    getProduct: async () => {
      await initConnection();
      const [product] = (await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' })) ?? [];
      if (!product) throw new Error(`Store returned no product: productId=${PRO_PRODUCT_ID}`);
      return { displayPrice: product.displayPrice };
    },
    buy: async () => {
      await initConnection();
      return requestProPurchase();
    },
    restore: async () => {
      await initConnection();
      await restorePurchases();
      return findProPurchase();
    },
    isEntitled: async () => {
      await initConnection();
      if (await findProPurchase()) return true;
      // Offline, a store answers from a cache that may be empty.
      if (!(await isOnline())) throw new Error('isEntitled has no definite answer: isOnline=false');
      return false;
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
