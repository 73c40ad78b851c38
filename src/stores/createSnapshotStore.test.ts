import { createHistoryEntries, listStoredScanIds } from '../../tests/support/createHistoryEntries';
import { injectStorageFailure } from '../../tests/support/injectStorageFailure';
import { launchStores } from '../../tests/support/launchStores';

const PRO = { tier: 'pro' };

describe('saving', () => {
  test('keeps only the latest scan and its AI results on the free tier', async () => {
    const app = await launchStores();
    const firstId = await app.runScan();
    app.entries.set(`aiResults:${firstId}`, '[]');

    const secondId = await app.runScan();

    expect([...app.entries.keys()].filter((key) => key.includes(':'))).toEqual([
      `scan:${secondId}`,
    ]);
  });

  test('shows a scan that cannot be written, outside History, and says so', async () => {
    const app = await launchStores(PRO);
    injectStorageFailure(app.services, 'setItem', /^scan:/);

    await app.runScan();

    expect(app.getLatestScan().savedToHistory).toBe(false);
    expect(app.listMessages()).toEqual([expect.stringMatching(/^Saving this scan failed/)]);
  });

  test.each(['free', 'pro'])(
    'keeps the earlier scan when the scan write fails on the %s tier',
    async (tier) => {
      const app = await launchStores({ tier });
      const earlierId = await app.runScan();
      injectStorageFailure(app.services, 'setItem', /^scan:/);

      await app.runScan();

      expect((await launchStores({ tier }, app.entries)).getLatestScan().id).toBe(earlierId);
    },
  );

  test('keeps every scan, including the new one, when the index write fails', async () => {
    const { entries, scanIds } = await createHistoryEntries(2);
    const app = await launchStores(PRO, entries);
    injectStorageFailure(app.services, 'setItem', /^scanIndex$/);

    const newId = await app.runScan();

    expect(app.listMessages()).toEqual([expect.stringMatching(/No scan was lost/)]);
    expect((await launchStores(PRO, entries)).listHistoryIds()).toEqual([newId, ...scanIds]);
  });

  test.each([/^aiResults:/, /^scan:/])(
    'keeps the new scan as the latest when removing %s of the replaced one fails',
    async (keyPattern) => {
      const { entries, scanIds } = await createHistoryEntries(1);
      const app = await launchStores({}, entries);
      await app.stores.history.getState().deleteFromHistory(scanIds[0]);
      injectStorageFailure(app.services, 'removeItem', keyPattern);

      const newId = await app.runScan();

      expect(app.listMessages()).toEqual([expect.stringMatching(/No scan was lost/)]);
      expect((await launchStores({}, entries)).getLatestScan().id).toBe(newId);
    },
  );

  test('keeps a scan that was added to History while the index write failed', async () => {
    const app = await launchStores();
    const firstId = await app.runScan();
    injectStorageFailure(app.services, 'setItem', /^scanIndex$/);
    await app.stores.pro.getState().buyPro();

    const relaunchedApp = await launchStores(PRO, app.entries);
    const secondId = await relaunchedApp.runScan();

    expect(relaunchedApp.listHistoryIds()).toEqual([secondId, firstId]);
  });

  test('keeps a scan that is saved twice', async () => {
    const app = await launchStores();
    const scanId = await app.runScan();
    const { latest, saveSnapshot } = app.stores.snapshots.getState();

    await saveSnapshot(latest);

    expect(listStoredScanIds(app.entries)).toEqual([scanId]);
  });

  test('stores a scan whose first write failed when it is updated', async () => {
    const app = await launchStores({ disk: 'full' });
    const id = await app.runScan();
    app.settings.setState({ disk: 'available' });

    await app.stores.snapshots.getState().updateScan(id, { aiResultId: 'result' });

    expect((await launchStores({}, app.entries)).getLatestScan()).toMatchObject({
      id,
      aiResultId: 'result',
    });
  });
});

describe('loading', () => {
  test.each([
    ['truncated', (json) => json.slice(0, 100)],
    ['of another format version', (json) => json.replace('"formatVersion":1', '"formatVersion":2')],
    ['missing a field', (json) => json.replace('"links":', '"other":')],
    ['linked to a missing device', (json) => json.replace('"toKey":"Plug"', '"toKey":"Other"')],
  ])(
    'reports a latest scan that is %s and shows the one before it',
    async (_defect, corruptJson) => {
      const { entries, scanIds } = await createHistoryEntries(3);
      entries.set(`scan:${scanIds[0]}`, corruptJson(entries.get(`scan:${scanIds[0]}`)));

      const app = await launchStores(PRO, entries);

      expect(app.getLatestScan().id).toBe(scanIds[1]);
      expect(app.listHistoryIds()).toEqual(scanIds);
      expect(app.listMessages()).toEqual([
        '1 saved scan could not be read. No other scan is affected.',
      ]);
    },
  );

  test.each([
    ['lost', (entries) => entries.delete('scanIndex')],
    ['corrupt', (entries) => entries.set('scanIndex', '{')],
  ])('rebuilds a %s index in date order and says so', async (_defect, corruptIndex) => {
    const { entries, scanIds } = await createHistoryEntries(3);
    corruptIndex(entries);

    const app = await launchStores(PRO, entries);

    expect(app.listHistoryIds()).toEqual(scanIds);
    expect(app.listMessages()).toEqual(['The list of saved scans was repaired.']);
  });

  test('rebuilds the index around a corrupt scan, which it reports only once', async () => {
    const { entries, scanIds } = await createHistoryEntries(3);
    entries.set(`scan:${scanIds[1]}`, '{').delete('scanIndex');

    const app = await launchStores(PRO, entries);

    expect(app.listHistoryIds()).toEqual([scanIds[0], scanIds[2]]);
    expect(app.listMessages()).toContainEqual(
      expect.stringMatching(/^1 saved scan could not be read/),
    );
    expect((await launchStores(PRO, entries)).listMessages()).toEqual([]);
  });

  test('recovers a scan whose read failed during an earlier rebuild', async () => {
    const { entries, scanIds } = await createHistoryEntries(2);
    entries.delete('scanIndex');
    await launchStores(PRO, entries, (services) =>
      injectStorageFailure(services, 'getItem', new RegExp(scanIds[1])),
    );

    expect((await launchStores(PRO, entries)).listHistoryIds()).toEqual(scanIds);
  });

  test('loses no scan to a save that follows a failed load', async () => {
    const { entries, scanIds } = await createHistoryEntries(2);
    const app = await launchStores(PRO, entries, (services) =>
      injectStorageFailure(services, 'getAllKeys'),
    );

    const newId = await app.runScan();

    expect(app.listMessages()).toEqual([expect.stringMatching(/^Saved scans could not be opened/)]);
    expect((await launchStores(PRO, entries)).listHistoryIds()).toEqual([newId, ...scanIds]);
  });
});

test('holds the latest scan and the two that were opened last in memory', async () => {
  const { entries, scanIds } = await createHistoryEntries(4);
  const app = await launchStores(PRO, entries);
  const getItem = jest.spyOn(app.services.storage, 'getItem');

  for (const index of [1, 2, 3, 0, 2, 3, 1]) {
    await app.stores.snapshots.getState().openSnapshot(scanIds[index]);
  }

  expect(getItem.mock.calls.flat()).toEqual([1, 2, 3, 1].map((index) => `scan:${scanIds[index]}`));
});
