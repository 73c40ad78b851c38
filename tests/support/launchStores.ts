import { memoize } from 'es-toolkit/function';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeSettingsStore } from '../../dev/fakes/createFakeSettingsStore';
import { createFakeTransport } from '../../dev/fakes/createFakeTransport';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createStoredHistory } from '../../dev/fakes/createStoredHistory';
import { SCAN_KEY_PREFIX } from '../../src/services/storage/storageKeys';
import { listHistoryScans } from '../../src/stores/createHistoryStore';
import { createStores, loadStores } from '../../src/stores/createStores';
import { createSmallHome } from './createSmallHome';

/** Newest first. */
export function listStoredScanIds(entries) {
  return [...entries.keys()]
    .filter((key) => key.startsWith(SCAN_KEY_PREFIX))
    .map((key) => key.slice(SCAN_KEY_PREFIX.length))
    .reverse();
}

const getStoredHistory = memoize((scanCount) =>
  createStoredHistory(Array(scanCount).fill(createSmallHome())),
);

/** Returns the stored entries of a History of `scanCount` scans, and their IDs, newest first. */
export async function storeScans(scanCount) {
  const entries = new Map(await getStoredHistory(scanCount));
  return { entries, scanIds: listStoredScanIds(entries) };
}

/** Makes one storage method reject for the keys that match. */
export function failStorage({ storage }, methodName, keyPattern = /^/) {
  const method = storage[methodName];
  jest
    .spyOn(storage, methodName)
    .mockImplementation((key, value) =>
      keyPattern.test(key)
        ? Promise.reject(new Error(`Scripted failure: key=${key}`))
        : method(key, value),
    );
}

/** Launches the app's stores on the fakes, without a UI. To relaunch, pass the same `entries`. */
export async function launchStores(fakeSettings = {}, entries = new Map(), prepareServices?) {
  const settings = createFakeSettingsStore({ capture: createSmallHome(), ...fakeSettings });
  const services = createFakeServices(settings, createFakeTransport(settings), {
    storage: createMemoryStorage(entries),
    phone: { keepScreenAwake: () => jest.fn(), onAppState: () => jest.fn(), playHaptic: jest.fn() },
  });
  prepareServices?.(services);
  const stores = createStores(services);
  stores.pro.getState().subscribeToPurchases();
  await loadStores(stores);

  const getLatestScan = () => stores.snapshots.getState().latest?.scan;
  return {
    settings,
    services,
    stores,
    entries,
    getLatestScan,
    listHistoryIds: () => listHistoryScans(stores.snapshots.getState().scans).map(({ id }) => id),
    listMessages: () => stores.messages.getState().messages,
    /** Resolves to the ID of the new scan. */
    runScan: async () => {
      await stores.scan.getState().startScan();
      return getLatestScan().id;
    },
  };
}
