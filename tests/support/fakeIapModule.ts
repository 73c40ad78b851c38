import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

// The JavaScript of expo-iap runs unchanged, which needs the React Native preset. Only its native
// module is a fake.
export const iapEvents = new EventEmitter();
export const iapModule = {
  addListener: (name, listener) => {
    iapEvents.on(name, listener);
    return { remove: () => iapEvents.off(name, listener) };
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailableItems: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  syncIOS: jest.fn(),
};
globalThis.expo.modules.ExpoIap = iapModule;

let transactionCount = 0;

/** Each purchase has a new ID, because expo-iap remembers the transactions that it has delivered. */
export function createPurchase(fields = {}) {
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
export function resetIapModule(platform) {
  Platform.OS = platform;
  iapEvents.removeAllListeners();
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
    iapModule[name].mockReset().mockResolvedValue(result);
  }
}

export function emitEventOnRequest(name, payload) {
  iapModule.requestPurchase.mockImplementation(async () => {
    setTimeout(() => iapEvents.emit(name, payload));
    return null;
  });
}
