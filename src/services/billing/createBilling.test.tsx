import {
  createPurchase,
  emitEventOnRequest,
  iapEvents,
  iapModule,
  resetIapModule,
} from '../../../tests/support/fakeIapModule';
import { createBilling } from './createBilling';

function setUpBilling({ platform = 'ios', isOnline = true } = {}) {
  resetIapModule(platform);
  return createBilling(async () => isOnline);
}

describe('connection', () => {
  test('connects once for concurrent and later calls', async () => {
    const billing = setUpBilling();

    await Promise.all([billing.getProduct(), billing.isEntitled()]);
    await billing.restore();

    expect(iapModule.initConnection).toHaveBeenCalledTimes(1);
  });

  test('connects again after initConnection resolved to false', async () => {
    const billing = setUpBilling();
    iapModule.initConnection.mockResolvedValueOnce(false);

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
    iapModule.fetchProducts.mockResolvedValue([]);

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
    emitEventOnRequest('purchase-updated', createPurchase({ purchaseState }));

    await expect(billing.buy()).resolves.toBe(expectedOutcome);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
  ])('resolves the error event %s to %s', async (code, expectedOutcome) => {
    const billing = setUpBilling();
    emitEventOnRequest('purchase-error', { code });

    await expect(billing.buy()).resolves.toBe(expectedOutcome);
  });

  test('resolves a request that rejects with user-cancelled to cancelled', async () => {
    const billing = setUpBilling();
    iapModule.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

    await expect(billing.buy()).resolves.toBe('cancelled');
  });

  test.each(['purchased', 'pending'])(
    'resolves already-owned to the state of the owned order: %s',
    async (purchaseState) => {
      const billing = setUpBilling({ platform: 'android' });
      iapModule.getAvailableItems.mockResolvedValue([createPurchase({ purchaseState })]);
      emitEventOnRequest('purchase-error', { code: 'already-owned' });

      await expect(billing.buy()).resolves.toBe(purchaseState);
    },
  );

  test('resolves when only the result of the request carries the transaction', async () => {
    const billing = setUpBilling();
    iapModule.requestPurchase.mockResolvedValue(createPurchase());

    await expect(billing.buy()).resolves.toBe('purchased');
  });

  test('rejects on a network error', async () => {
    const billing = setUpBilling();
    emitEventOnRequest('purchase-error', { code: 'network-error' });

    await expect(billing.buy()).rejects.toThrow('code=network-error');
  });

  test('removes its listeners once it settles', async () => {
    const billing = setUpBilling();
    emitEventOnRequest('purchase-error', { code: 'network-error' });

    await billing.buy().catch(() => undefined);

    expect(iapEvents.eventNames()).toEqual([]);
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
    iapModule.getAvailableItems.mockResolvedValue([createPurchase(fields)]);

    await expect(billing.isEntitled()).resolves.toBe(expectedResult);
  });

  test('accepts a cached purchase while offline', async () => {
    const billing = setUpBilling({ isOnline: false });
    iapModule.getAvailableItems.mockResolvedValue([createPurchase()]);
    iapModule.finishTransaction.mockRejectedValue({ code: 'network-error' });

    await expect(billing.isEntitled()).resolves.toBe(true);
  });

  test('rejects an empty result while offline', async () => {
    await expect(setUpBilling({ isOnline: false }).isEntitled()).rejects.toThrow('isOnline=false');
  });

  test('rejects an empty result on a network that does not reach the store', async () => {
    const billing = setUpBilling();
    iapModule.fetchProducts.mockRejectedValue({ code: 'network-error' });

    await expect(billing.isEntitled()).rejects.toMatchObject({ code: 'network-error' });
  });

  test.each([
    [false, [['token']]],
    [true, []],
  ])(
    'acknowledges an order with isAcknowledgedAndroid=%s with the calls %j',
    async (isAcknowledgedAndroid, expectedCalls) => {
      const billing = setUpBilling({ platform: 'android' });
      iapModule.getAvailableItems.mockResolvedValue([createPurchase({ isAcknowledgedAndroid })]);

      await billing.isEntitled();

      expect(iapModule.acknowledgePurchaseAndroid.mock.calls).toEqual(expectedCalls);
    },
  );

  test('never starts the sync that prompts for a sign-in', async () => {
    const billing = setUpBilling();

    await billing.isEntitled();

    expect(iapModule.syncIOS).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('finds a purchase that appears after the sync', async () => {
    const billing = setUpBilling();
    iapModule.syncIOS.mockImplementation(async () => {
      iapModule.getAvailableItems.mockResolvedValue([createPurchase()]);
      return true;
    });

    await expect(billing.restore()).resolves.toBe(true);
  });

  test('resolves to false when the account owns nothing', async () => {
    await expect(setUpBilling().restore()).resolves.toBe(false);
  });

  test('rejects when the sync fails', async () => {
    const billing = setUpBilling();
    iapModule.syncIOS.mockResolvedValue(false);

    await expect(billing.restore()).rejects.toMatchObject({ code: 'sync-error' });
  });
});

describe('onPurchase', () => {
  test('reports a completed purchase and finishes it as non-consumable', () => {
    const billing = setUpBilling();
    const listener = jest.fn();
    const purchase = createPurchase();
    billing.onPurchase(listener);

    iapEvents.emit('purchase-updated', purchase);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(iapModule.finishTransaction).toHaveBeenCalledWith(purchase, false);
  });

  test.each([
    { purchaseState: 'pending' },
    { productId: 'other' },
    { revocationDateIOS: 1_799_400_000_000 },
  ])('ignores an update with %j', (fields) => {
    const billing = setUpBilling();
    const listener = jest.fn();
    billing.onPurchase(listener);

    iapEvents.emit('purchase-updated', createPurchase(fields));

    expect(listener).not.toHaveBeenCalled();
  });
});
