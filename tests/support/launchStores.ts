import { listHistoryScans } from '../../src/stores/createHistoryStore';
import { createStores, loadStores } from '../../src/stores/createStores';
import { createSmallHome } from './createSmallHome';
import { createTestServices } from './createTestServices';

/** Launches the app's stores on the fakes, without a UI. To relaunch, pass the same `entries`. */
export async function launchStores(fakeSettings = {}, entries = new Map(), prepareServices?) {
  const { settings, services } = createTestServices(
    { capture: createSmallHome(), ...fakeSettings },
    entries,
  );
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
