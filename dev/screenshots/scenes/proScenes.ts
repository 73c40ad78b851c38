import { SCAN_KEY_PREFIX } from '../../../src/services/storage/storageKeys';
import { MAX_HISTORY_SCAN_COUNT } from '../../../src/stores/createHistoryStore';
import type { AppPage } from '../../browser/AppPage';
import { createStoredHistory } from '../../fakes/createStoredHistory';
import { createScenario } from '../../homes/scenarios';
import type { DevGlobals } from '../../preview/DevGlobals';
import type { Scene } from '../Scene';

const SCAN_ROW_NAME = /weak points?.*accessor/;

/** Each pair of scenarios is an older and a newer scan. */
const COMPARISONS = {
  changes: ['demo', 'demo-later'],
  worse: ['demo-later', 'demo'],
  leader: ['leader-change-before', 'leader-change-after'],
  nothing: ['demo', 'demo'],
  'different-homes': ['demo', 'long-names'],
};

async function relaunchWithEntries(app: AppPage, entries: Map<string, string>): Promise<void> {
  await app.page.evaluate(
    (pairs) => {
      localStorage.clear();
      for (const [key, value] of pairs) localStorage.setItem(key, value);
    },
    [...entries],
  );
  await app.page.reload();
  await app.findControl('Scan').waitFor();
}

async function openHistory(app: AppPage, scenarioNames: string[]): Promise<void> {
  await relaunchWithEntries(app, await createStoredHistory(scenarioNames.map(createScenario)));
  await app.tapControl('History');
}

async function selectNewestScans(app: AppPage): Promise<void> {
  for (const index of [0, 1]) await app.page.getByRole('checkbox').nth(index).tap();
}

async function swipeLastRow(app: AppPage): Promise<void> {
  const row = app.findControl(SCAN_ROW_NAME);
  await row.dragTo(row, {
    sourcePosition: { x: 220, y: 20 },
    targetPosition: { x: 60, y: 20 },
    steps: 10,
    force: true,
  });
}

export const PRO_SCENES: Scene[] = [
  {
    name: 'unlock',
    run: async (app, takeScreenshot) => {
      await app.runScan();
      await app.changeSettings({ latency: 'stalled', billingOutcome: 'storeUnreachable' });
      await app.tapControl('History');
      await takeScreenshot('loading');
      await app.changeSettings({ latency: 'instant' });
      await takeScreenshot('store-unreachable');
      await app.tapControl('Restore purchase');
      await takeScreenshot('restore-failed');
      await app.changeSettings({ billingOutcome: 'cancelled' });
      await app.tapControl('Try again');
      await app.tapControl(/^Buy for/);
      await takeScreenshot('offer');
      await app.tapControl('Restore purchase');
      await takeScreenshot('nothing-to-restore');
      await app.changeSettings({ latency: 'stalled', billingOutcome: 'storeUnreachable' });
      await app.tapControl(/^Buy for/);
      await takeScreenshot('buying');
      await app.changeSettings({ latency: 'instant' });
      await takeScreenshot('buy-failed');
      await app.changeSettings({ billingOutcome: 'pending' });
      await app.tapControl(/^Buy for/);
      await takeScreenshot('pending');
      await app.changeSettings({ tier: 'pro' });
      await takeScreenshot('approved');
    },
  },
  {
    name: 'unlock-settings',
    run: async (app, takeScreenshot) => {
      await app.openMenuItem('Settings');
      await app.tapControl(/^Restore purchase/);
      await takeScreenshot('free');
      await app.tapControl(/^Unlock Pro/);
      await app.tapControl(/^Buy for/);
      await app.waitForText(/^Confirmed by the store/);
      await app.page.reload();
      await app.openMenuItem('Settings');
      await app.scrollToText('Pro is unlocked');
      await takeScreenshot('unlocked');
    },
  },
  {
    name: 'unlock-android',
    settings: { homeAccess: 'platformUnsupported' },
    run: async (app, takeScreenshot) => {
      await app.tapControl('History');
      await takeScreenshot('not-sold');
    },
  },
  {
    name: 'history',
    settings: { tier: 'pro' },
    run: async (app, takeScreenshot) => {
      await openHistory(app, []);
      await takeScreenshot('empty');
      await openHistory(app, ['demo-earlier', 'none-answered', 'demo', 'demo-later']);
      await takeScreenshot('list');
      await selectNewestScans(app);
      await swipeLastRow(app);
      await takeScreenshot('selected-and-swiped');
      await app.tapControl('Delete');
      await app.waitForText(/^3 of 200 saved/);
      await app.page.getByRole('button', { name: SCAN_ROW_NAME }).nth(1).tap();
      await takeScreenshot('saved-scan');
    },
  },
  {
    name: 'history-full',
    settings: { tier: 'pro', capture: createScenario('five-accessories') },
    run: async (app, takeScreenshot) => {
      await openHistory(app, Array<string>(MAX_HISTORY_SCAN_COUNT).fill('five-accessories'));
      await takeScreenshot('list');
      await app.goBack();
      await app.tapControl('Scan');
      await takeScreenshot('prompt');
      await app.tapControl('Keep oldest');
      await app.tapControl('History');
      await takeScreenshot('refused');
    },
  },
  {
    name: 'history-problem',
    settings: { tier: 'pro' },
    run: async (app, takeScreenshot) => {
      const entries = await createStoredHistory(COMPARISONS.changes.map(createScenario));
      const oldestKey = [...entries.keys()].find((key) => key.startsWith(SCAN_KEY_PREFIX)) ?? '';
      await relaunchWithEntries(app, entries.set(oldestKey, '{'));
      await app.tapControl('History');
      await app.tapControl(SCAN_ROW_NAME);
      await takeScreenshot('damaged');
      await app.page.addInitScript(() => {
        (globalThis as DevGlobals).initialFakeSettings = { tier: 'free', latency: 'stalled' };
      });
      await app.page.reload();
      await app.tapControl('History');
      await app.changeSettings({ latency: 'instant' });
      await takeScreenshot('refunded');
    },
  },
  {
    name: 'history-storage',
    settings: { tier: 'pro' },
    run: async (app, takeScreenshot) => {
      // AsyncStorage lists its keys through this method.
      await app.page.addInitScript('Storage.prototype.key = null');
      await openHistory(app, ['five-accessories']);
      await app.waitForText('History could not be opened');
      await takeScreenshot('unreadable');
    },
  },
  {
    name: 'compare',
    settings: { tier: 'pro' },
    run: async (app, takeScreenshot) => {
      for (const [stateName, scenarioNames] of Object.entries(COMPARISONS)) {
        await openHistory(app, scenarioNames);
        await selectNewestScans(app);
        await app.tapControl('Compare');
        await takeScreenshot(stateName);
      }
    },
  },
];
