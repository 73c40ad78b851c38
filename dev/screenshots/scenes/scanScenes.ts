import type { AppPage } from '../../browser/AppPage';
import type { FakeSettings } from '../../fakes/FakeSettings';
import { createScenario } from '../../homes/scenarios';
import type { Scene } from '../Scene';

const FAILURE_SETTINGS: Record<string, Partial<FakeSettings>> = {
  'not-on-wifi': { network: 'cellular' },
  'permission-denied': { network: 'wifi', homeAccess: 'permissionDenied' },
  android: { homeAccess: 'platformUnsupported', capture: createScenario('two-networks') },
  'home-unavailable': { homeAccess: 'homeUnavailable', discovery: 'permissionDenied' },
};

/** Longer than the interval in which Scan ignores a tap as the second of a double tap on Stop. */
const RESCAN_DELAY_MS = 500;

async function stopScan(app: AppPage): Promise<void> {
  await app.tapControl('Stop');
  await app.page.waitForTimeout(RESCAN_DELAY_MS);
}

export const SCAN_SCENES: Scene[] = [
  {
    name: 'scan',
    run: async (app, takeScreenshot) => {
      await app.waitForText('No scan yet');
      await takeScreenshot('first-use');
      await app.changeSettings({ latency: 'realistic' });
      await app.tapControl('Scan');
      await app.waitForText(/^[12]\d of \d+ accessories read/);
      await app.changeSettings({ latency: 'stalled' });
      await takeScreenshot('first-progress');
      await stopScan(app);
      await app.changeSettings({ latency: 'instant' });
      await app.runScan('two-homes');
      await app.changeSettings({ latency: 'stalled' });
      await app.tapControl('Scan');
      await takeScreenshot('progress');
      await stopScan(app);
      await app.changeSettings({ latency: 'instant', network: 'cellular' });
      await app.runScan();
      await takeScreenshot('blocked');
      await app.tapControl('OK');
      await app.changeSettings({ network: 'wifi', disk: 'full' });
      await app.runScan();
      await takeScreenshot('disk-full');
      await app.tapControl(/choose a home/);
      await takeScreenshot('homes');
    },
  },
  {
    name: 'scan-failure',
    run: async (app, takeScreenshot) => {
      for (const [stateName, settings] of Object.entries(FAILURE_SETTINGS)) {
        await app.changeSettings(settings);
        await app.runScan();
        await takeScreenshot(stateName);
      }
    },
  },
  {
    name: 'scan-empty',
    run: async (app, takeScreenshot) => {
      for (const scenarioName of ['no-accessories', 'no-thread', 'none-answered']) {
        await app.runScan(scenarioName);
        await takeScreenshot(scenarioName);
      }
      await app.tapControl('More');
      await takeScreenshot('menu');
    },
  },
];
