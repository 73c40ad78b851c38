import type { FakeSettings } from '../fakes/FakeSettings';
import type { DevGlobals } from '../preview/DevGlobals';
import { AppPage } from './AppPage';
import { launchChromium } from './launchChromium';
import { startDevServer } from './startDevServer';

/** The first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 20_000;

export interface PageOptions {
  settings?: Partial<FakeSettings>;
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  fontScale?: number;
}

export interface BrowserSession {
  /** Opens a fresh install of the dev app, with touch input. */
  openApp: (options?: PageOptions) => Promise<AppPage>;
  close: () => Promise<void>;
}

export async function startBrowserSession(): Promise<BrowserSession> {
  const browser = await launchChromium();
  const server = await startDevServer();

  async function openApp(options: PageOptions = {}): Promise<AppPage> {
    const { settings, viewport = { width: 390, height: 844 }, colorScheme, fontScale } = options;
    const page = await browser.newPage({
      viewport,
      colorScheme,
      deviceScaleFactor: 2,
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const app = new AppPage(page, server.url);
    const devGlobals: DevGlobals = {
      initialFakeSettings: { latency: 'instant', ...settings },
      fontScale,
    };
    await page.addInitScript((json) => {
      Object.assign(globalThis, JSON.parse(json));
    }, JSON.stringify(devGlobals));
    await page.goto(server.url, { timeout: LOAD_TIMEOUT_MS });
    return app;
  }

  return {
    openApp,
    close: async () => {
      await browser.close();
      server.stop();
    },
  };
}
