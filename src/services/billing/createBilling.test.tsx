import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createBilling } from './createBilling';

// The JavaScript of expo-iap runs unchanged, which needs the React Native preset. Only its native
// module is a stand-in.
const events = new EventEmitter();
const store = {
  addListener: (name, listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailableItems: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  syncIOS: jest.fn(),
};
globalThis.expo.modules.ExpoIap = store;

let transactionCount = 0;

/** Each purchase has a new ID, because expo-iap remembers the transactions that it has delivered. */
function createPurchase(fields = {}) {
  transactionCount += 1;
  const id = `transaction-${transactionCount}`;
  return {
    id,
    transactionId: id,
    productId: 'meshglass_pro',
    purchaseState: 'purchased',
    purchaseToken: 'token',
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: false,
    ...fields,
  };
}

/** Resets the store to one that is reachable, lists Pro and has no purchase. */
function setUpBilling({ platform = 'ios', isOnline = true } = {}) {
  Platform.OS = platform;
  events.removeAllListeners();
  const results = {
    initConnection: true,
    fetchProducts: [{ id: 'meshglass_pro', platform, displayPrice: '6,99 €' }],
    getAvailableItems: [],
    requestPurchase: null,
    finishTransaction: true,
    acknowledgePurchaseAndroid: true,
    syncIOS: true,
  };
  for (const [name, result] of Object.entries(results)) {
    store[name].mockReset().mockResolvedValue(result);
  }
  return createBilling(async () => isOnline);
}

function emitOnRequest(name, payload) {
  store.requestPurchase.mockImplementation(async () => {
    setTimeout(() => events.emit(name, payload));
    return null;
  });
}

describe('connection', () => {
  test('connects once for concurrent and later calls', async () => {
    const billing = setUpBilling();

    await Promise.all([billing.getProduct(), billing.isEntitled()]);
    await billing.restore();

    expect(store.initConnection).toHaveBeenCalledTimes(1);
  });

  test('connects again after initConnection resolved to false', async () => {
    const billing = setUpBilling();
    store.initConnection.mockResolvedValueOnce(false);

    await expect(billing.isEntitled()).rejects.toThrow('isConnected=false');
    await expect(billing.isEntitled()).resolves.toBe(false);
  });
});

describe('getProduct', () => {
  test('returns the price as the store formats it', async () => {
    await expect(setUpBilling().getProduct()).resolves.toEqual({ displayPrice: '6,99 €' });
  });

  test('rejects when the store does not list the product', async () => {
    const billing = setUpBilling();
    store.fetchProducts.mockResolvedValue([]);

    await expect(billing.getProduct()).rejects.toThrow('productId=meshglass_pro');
  });
});

describe('buy', () => {
  test.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['unknown', 'pending'],
  ])('resolves an update with purchaseState=%s to %s', async (purchaseState, expectedOutcome) => {
    const billing = setUpBilling();
    emitOnRequest('purchase-updated', createPurchase({ purchaseState }));

    await expect(billing.buy()).resolves.toBe(expectedOutcome);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
  ])('resolves the error event %s to %s', async (code, expectedOutcome) => {
    const billing = setUpBilling();
    emitOnRequest('purchase-error', { code });

    await expect(billing.buy()).resolves.toBe(expectedOutcome);
  });

  test('resolves a request that rejects with user-cancelled to cancelled', async () => {
    const billing = setUpBilling();
    store.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

    await expect(billing.buy()).resolves.toBe('cancelled');
  });

  test.each(['purchased', 'pending'])(
    'resolves already-owned to the state of the owned order: %s',
    async (purchaseState) => {
      const billing = setUpBilling({ platform: 'android' });
      store.getAvailableItems.mockResolvedValue([createPurchase({ purchaseState })]);
      emitOnRequest('purchase-error', { code: 'already-owned' });

      await expect(billing.buy()).resolves.toBe(purchaseState);
    },
  );

  test('resolves when only the result of the request carries the transaction', async () => {
    const billing = setUpBilling();
    store.requestPurchase.mockResolvedValue(createPurchase());

    await expect(billing.buy()).resolves.toBe('purchased');
  });

  test('rejects on a network error and removes its listeners', async () => {
    const billing = setUpBilling();
    emitOnRequest('purchase-error', { code: 'network-error' });

    await expect(billing.buy()).rejects.toThrow('code=network-error');
    expect(events.eventNames()).toEqual([]);
  });
});

describe('isEntitled', () => {
  test.each([
    [{}, true],
    [{ purchaseState: 'pending' }, false],
    [{ productId: 'other' }, false],
    [{ revocationDateIOS: 1_799_400_000_000 }, false],
  ])('resolves an owned purchase with %j to %s', async (fields, expectedResult) => {
    const billing = setUpBilling();
    store.getAvailableItems.mockResolvedValue([createPurchase(fields)]);

    await expect(billing.isEntitled()).resolves.toBe(expectedResult);
  });

  test('accepts a cached purchase while offline', async () => {
    const billing = setUpBilling({ isOnline: false });
    store.getAvailableItems.mockResolvedValue([createPurchase()]);
    store.finishTransaction.mockRejectedValue({ code: 'network-error' });

    await expect(billing.isEntitled()).resolves.toBe(true);
  });

  test('rejects an empty result while offline', async () => {
    await expect(setUpBilling({ isOnline: false }).isEntitled()).rejects.toThrow('isOnline=false');
  });

  test('rejects an empty result on a network that does not reach the store', async () => {
    const billing = setUpBilling();
    store.fetchProducts.mockRejectedValue({ code: 'network-error' });

    await expect(billing.isEntitled()).rejects.toMatchObject({ code: 'network-error' });
  });

  test.each([
    [false, [['token']]],
    [true, []],
  ])(
    'acknowledges an order with isAcknowledgedAndroid=%s with the calls %j',
    async (isAcknowledgedAndroid, expectedCalls) => {
      const billing = setUpBilling({ platform: 'android' });
      store.getAvailableItems.mockResolvedValue([createPurchase({ isAcknowledgedAndroid })]);

      await billing.isEntitled();

      expect(store.acknowledgePurchaseAndroid.mock.calls).toEqual(expectedCalls);
    },
  );

  test('never starts the sync that prompts for a sign-in', async () => {
    const billing = setUpBilling();

    await billing.isEntitled();

    expect(store.syncIOS).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('finds a purchase that appears after the sync', async () => {
    const billing = setUpBilling();
    store.syncIOS.mockImplementation(async () => {
      store.getAvailableItems.mockResolvedValue([createPurchase()]);
      return true;
    });

    await expect(billing.restore()).resolves.toBe(true);
  });

  test('resolves to false when the account owns nothing', async () => {
    await expect(setUpBilling().restore()).resolves.toBe(false);
  });

  test('rejects when the sync fails', async () => {
    const billing = setUpBilling();
    store.syncIOS.mockResolvedValue(false);

    await expect(billing.restore()).rejects.toMatchObject({ code: 'sync-error' });
  });
});

describe('onPurchase', () => {
  test('reports a completed purchase and finishes it as non-consumable', () => {
    const billing = setUpBilling();
    const listener = jest.fn();
    const purchase = createPurchase();
    billing.onPurchase(listener);

    events.emit('purchase-updated', purchase);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(store.finishTransaction).toHaveBeenCalledWith(purchase, false);
  });

  test.each([
    { purchaseState: 'pending' },
    { productId: 'other' },
    { revocationDateIOS: 1_799_400_000_000 },
  ])('ignores an update with %j', (fields) => {
    const billing = setUpBilling();
    const listener = jest.fn();
    billing.onPurchase(listener);

    events.emit('purchase-updated', createPurchase(fields));

    expect(listener).not.toHaveBeenCalled();
  });
});
