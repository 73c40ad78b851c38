import { createHistoryEntries, listStoredScanIds } from '../../tests/support/createHistoryEntries';
import { createSmallHome, PLUG_CHILD_RLOC16 } from '../../tests/support/createSmallHome';
import { injectStorageFailure } from '../../tests/support/injectStorageFailure';
import { launchStores } from '../../tests/support/launchStores';

async function launchStoresWithHistory(scanCount) {
  const { entries, scanIds } = await createHistoryEntries(scanCount);
  const app = await launchStores({ tier: 'pro' }, entries);
  return { ...app, scanIds, getHistory: app.stores.history.getState };
}

test('adds a partial scan to History', async () => {
  const capture = createSmallHome({ name: 'Sensor', rloc16: PLUG_CHILD_RLOC16, status: 'timeout' });
  const app = await launchStores({ tier: 'pro', capture });

  await app.runScan();

  expect(app.getLatestScan()).toMatchObject({ status: 'partial', savedToHistory: true });
});

describe('deleting', () => {
  test('removes an older scan from storage', async () => {
    const app = await launchStoresWithHistory(3);

    await app.getHistory().deleteFromHistory(app.scanIds[1]);

    expect(listStoredScanIds(app.entries)).toEqual([app.scanIds[0], app.scanIds[2]]);
  });

  test('keeps the latest scan as the latest, also after a relaunch', async () => {
    const app = await launchStoresWithHistory(2);

    await app.getHistory().deleteFromHistory(app.scanIds[0]);

    const relaunchedApp = await launchStores({ tier: 'pro' }, app.entries);
    expect(relaunchedApp.getLatestScan().id).toBe(app.scanIds[0]);
    expect(relaunchedApp.listHistoryIds()).toEqual([app.scanIds[1]]);
  });

  test('keeps a scan listed, and says so, when it cannot be removed', async () => {
    const app = await launchStoresWithHistory(2);
    injectStorageFailure(app.services, 'removeItem');

    await app.getHistory().deleteFromHistory(app.scanIds[1]);

    expect(app.listHistoryIds()).toEqual(app.scanIds);
    expect(app.listMessages()).toEqual([expect.stringMatching(/^The scan could not be deleted/)]);
  });

  test('removes an older scan while the disk is full', async () => {
    const app = await launchStoresWithHistory(2);
    app.settings.setState({ disk: 'full' });

    await app.getHistory().deleteFromHistory(app.scanIds[1]);

    expect((await launchStores({ tier: 'pro' }, app.entries)).listHistoryIds()).toEqual([
      app.scanIds[0],
    ]);
  });
});

describe('the limit of 200 scans', () => {
  test('adds the 200th scan without a prompt', async () => {
    const app = await launchStoresWithHistory(200);
    await app.getHistory().deleteFromHistory(app.scanIds[5]);

    await app.runScan();

    expect(app.getHistory().isLimitPromptVisible).toBe(false);
    expect(app.listHistoryIds()).toHaveLength(200);
  });

  test('prompts at the 201st scan and deletes nothing meanwhile', async () => {
    const app = await launchStoresWithHistory(200);

    const newId = await app.runScan();

    expect(app.getHistory().isLimitPromptVisible).toBe(true);
    expect(listStoredScanIds(app.entries)).toEqual([newId, ...app.scanIds]);
  });

  test('replaces only the oldest scan, even when the prompt is accepted twice', async () => {
    const app = await launchStoresWithHistory(200);
    const newId = await app.runScan();

    await app.getHistory().replaceOldestScan();
    await app.getHistory().replaceOldestScan();

    expect(app.listHistoryIds()).toEqual([newId, ...app.scanIds.slice(0, 199)]);
  });

  test('keeps the new scan as the latest, outside History, when the prompt is refused', async () => {
    const app = await launchStoresWithHistory(200);
    const id = await app.runScan();

    app.getHistory().dismissLimitPrompt();

    expect(app.getLatestScan()).toMatchObject({ id, savedToHistory: false });
    expect(app.listHistoryIds()).toEqual(app.scanIds);
  });

  test('keeps the oldest scan when the new one cannot be added', async () => {
    const app = await launchStoresWithHistory(200);
    await app.runScan();
    app.settings.setState({ disk: 'full' });

    await app.getHistory().replaceOldestScan();

    expect(app.listHistoryIds()).toEqual(app.scanIds);
    expect(app.listMessages()).toEqual([expect.stringMatching(/could not be added to History/)]);
  });

  test('prompts when a purchase would add the 201st scan', async () => {
    const app = await launchStores({}, (await createHistoryEntries(200)).entries);
    await app.runScan();

    await app.stores.pro.getState().buyPro();

    expect(app.stores.history.getState().isLimitPromptVisible).toBe(true);
  });
});
