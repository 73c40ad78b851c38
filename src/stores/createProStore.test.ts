import { setImmediate } from 'node:timers/promises';
import { listStoredScanIds } from '../../tests/support/createHistoryEntries';
import { launchStores } from '../../tests/support/launchStores';
import { createStores, loadStores } from './createStores';

async function launchApp(...launchArguments) {
  const app = await launchStores(...launchArguments);
  return { ...app, getPro: app.stores.pro.getState };
}

describe('buying and restoring', () => {
  test.each([
    ['success', null, { proUnlocked: true, isPurchasePending: false }],
    ['cancelled', null, { proUnlocked: false, isPurchasePending: false }],
    ['pending', null, { proUnlocked: false, isPurchasePending: true }],
    ['storeUnreachable', 'buyFailed', { proUnlocked: false, isPurchasePending: false }],
  ])(
    'resolves a purchase with billingOutcome=%s to %s',
    async (billingOutcome, expectedProblem, expectedState) => {
      const app = await launchApp({ billingOutcome });

      expect(await app.getPro().buyPro()).toBe(expectedProblem);
      expect(app.getPro()).toMatchObject({ ...expectedState, runningOperation: null });
    },
  );

  test.each([
    [async () => true, null],
    [async () => false, 'nothingToRestore'],
    [() => Promise.reject(new Error('Scripted failure')), 'restoreFailed'],
  ])('unlocks only when restore finds a purchase: case %#', async (restore, expectedProblem) => {
    const app = await launchApp();
    app.services.billing.restore = restore;

    expect(await app.getPro().restorePurchase()).toBe(expectedProblem);
    expect(app.getPro().proUnlocked).toBe(expectedProblem === null);
  });

  test('calls the store once for two concurrent purchases', async () => {
    const app = await launchApp();
    const buy = jest.spyOn(app.services.billing, 'buy');

    await Promise.all([app.getPro().buyPro(), app.getPro().buyPro()]);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('unlocks, adds the latest scan and says so when a pending purchase is approved', async () => {
    const app = await launchApp({ billingOutcome: 'pending' });
    const scanId = await app.runScan();
    await app.getPro().buyPro();

    app.settings.setState({ tier: 'pro' });
    await setImmediate();

    expect(app.getPro()).toMatchObject({ proUnlocked: true, isPurchasePending: false });
    expect(app.listHistoryIds()).toEqual([scanId]);
    expect(app.listMessages()).toEqual(['Your purchase went through. Pro is unlocked.']);
  });

  test('unlocks while the disk is full', async () => {
    const app = await launchApp({ disk: 'full' });

    expect(await app.getPro().buyPro()).toBeNull();
    expect(app.getPro().proUnlocked).toBe(true);
  });
});

describe('launch', () => {
  test.each([
    ['pro', true],
    ['free', false],
  ])('trusts the verified %s tier while the store is unreachable', async (tier, proUnlocked) => {
    const { entries, getPro } = await launchApp({ tier });

    const app = await launchApp({ billingOutcome: 'storeUnreachable' }, entries);

    expect(app.getPro()).toMatchObject({ proUnlocked, verifiedAt: getPro().verifiedAt });
  });

  test('saves a scan to History before the store has answered', async () => {
    const { services } = await launchApp({ tier: 'pro' });
    services.billing.isEntitled = () => new Promise(() => undefined);
    const stores = createStores(services);
    void loadStores(stores);
    await setImmediate();

    await stores.scan.getState().startScan();

    expect(stores.snapshots.getState().latest.scan.savedToHistory).toBe(true);
  });

  test('replaces a corrupt stored entitlement with the answer of the store', async () => {
    const app = await launchApp({ tier: 'pro' }, new Map([['entitlement', '{']]));

    expect(JSON.parse(app.entries.get('entitlement')).value).toEqual({
      proUnlocked: true,
      verifiedAt: expect.any(String),
    });
  });

  test('ignores a "not owned" answer that predates a purchase', async () => {
    const app = await launchApp();
    app.services.billing.isEntitled = async () => {
      await app.getPro().buyPro();
      return false;
    };

    await app.getPro().verifyEntitlement();

    expect(app.getPro().proUnlocked).toBe(true);
  });
});

describe('a refund', () => {
  test('locks Pro and says so once', async () => {
    const { entries } = await launchApp({ tier: 'pro' });

    const app = await launchApp({ tier: 'free' }, entries);

    expect(app.getPro().proUnlocked).toBe(false);
    expect(app.listMessages()).toEqual([expect.stringMatching(/no longer lists your purchase/)]);
    expect((await launchApp({ tier: 'free' }, entries)).listMessages()).toEqual([]);
  });

  test('keeps History through later scans on the free tier', async () => {
    const proApp = await launchApp({ tier: 'pro' });
    const savedId = await proApp.runScan();
    const app = await launchApp({ tier: 'free' }, proApp.entries);

    await app.runScan();
    const latestId = await app.runScan();

    expect(listStoredScanIds(app.entries)).toEqual([latestId, savedId]);
  });
});
