import type { AppPage } from '../../browser/AppPage';
import { createCapture } from '../../homes/createCapture';
import { createScenario } from '../../homes/scenarios';
import type { Scene } from '../Scene';

const SEARCH_LABEL = 'Search by name or room';
const MAX_PAGE_COUNT = 4;

type TakeScreenshot = Parameters<Scene['run']>[1];

/** Scrolls the visible list down by most of its height. Resolves to false at its end. */
function scrollPage({ page }: AppPage): Promise<boolean> {
  return page.evaluate(() => {
    const scroller = [...document.querySelectorAll('div')]
      .filter((element) => element.scrollHeight > element.clientHeight + 1)
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .at(-1);
    if (!scroller) return false;
    const { scrollTop } = scroller;
    scroller.scrollTop += scroller.clientHeight * 0.9;
    return scroller.scrollTop > scrollTop;
  });
}

async function capturePages(
  app: AppPage,
  takeScreenshot: TakeScreenshot,
  name: string,
): Promise<void> {
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    await takeScreenshot(`${name.toLowerCase().replaceAll(' ', '-')}-${pageNumber}`);
    if (!(await scrollPage(app))) return;
  }
}

/** Scans each scenario in turn, then captures the three list tabs. */
function createListScene(name: string, scenarioNames = [name]): Scene {
  return {
    name: `lists-${name}`,
    run: async (app, takeScreenshot) => {
      for (const scenarioName of scenarioNames) await app.runScan(scenarioName);
      for (const tabName of ['Devices', 'Batteries', 'Faults'] as const) {
        await app.openTab(tabName);
        await capturePages(app, takeScreenshot, tabName);
      }
    },
  };
}

/** Scans each scenario in turn, then captures the detail screen of each device. */
function createDetailScene(name: string, scenarioNames: string[], deviceNames: string[]): Scene {
  return {
    name: `device-${name}`,
    run: async (app, takeScreenshot) => {
      for (const scenarioName of scenarioNames) await app.runScan(scenarioName);
      for (const deviceName of deviceNames) {
        await app.openDevice(deviceName);
        await capturePages(app, takeScreenshot, deviceName);
        await app.goBack();
      }
    },
  };
}

export const DEVICE_SCENES: Scene[] = [
  createListScene('demo'),
  createListScene('last-known', ['demo-earlier', 'demo']),
  createListScene('family-home'),
  createListScene('long-names'),
  createListScene('split-partition'),
  createListScene('unmatched-border-routers'),
  createListScene('none-answered', ['demo', 'none-answered']),
  createListScene('no-thread'),
  {
    name: 'lists-filters',
    run: async (app, takeScreenshot) => {
      await app.openTab('Devices');
      await takeScreenshot('first-use');
      await app.runScan();
      await app.fillField(SEARCH_LABEL, 'garage');
      await takeScreenshot('search');
      await app.fillField(SEARCH_LABEL, 'sauna');
      await takeScreenshot('no-match');
      await app.openTab('Batteries');
      await app.tapControl('<20%', 'radio');
      await takeScreenshot('low');
      await app.runScan('no-thread');
      await takeScreenshot('none-low');
      await app.tapControl('Unknown', 'radio');
      await takeScreenshot('none-unknown');
      await app.changeSettings({
        capture: createCapture({ nodes: [{ name: 'Plug', rloc16: 0 }] }),
      });
      await app.runScan();
      await takeScreenshot('no-batteries');
    },
  },
  createDetailScene('thread', ['demo'], ['Garage door sensor', 'Garage plug', 'Bedroom radiator']),
  createDetailScene(
    'limited',
    ['demo'],
    ['Living room hub', 'Child 0x1049', 'Front door lock', 'Leak sensor'],
  ),
  createDetailScene('off-thread', ['demo'], ['Air purifier', 'Garden lights', 'Porch camera']),
  createDetailScene('last-known', ['demo-earlier', 'demo'], ['Leak sensor']),
  createDetailScene(
    'unmatched',
    ['unmatched-border-routers'],
    ['Office speaker', 'Stairs switch', 'Side gate'],
  ),
  createDetailScene('none-answered', ['demo', 'none-answered'], ['Kitchen plug']),
  {
    name: 'device-tables',
    run: async (app, takeScreenshot) => {
      await app.runScan();
      await app.openDevice('Stairs switch');
      await app.tapControl(/^Link quality/);
      await app.tapControl(/^Neighbors/);
      await app.tapControl(/^Routes/);
      await app.scrollToText('Radio');
      await takeScreenshot('neighbors');
      await app.scrollToText('Routes');
      await takeScreenshot('routes');
    },
  },
  {
    name: 'device-nickname',
    run: async (app, takeScreenshot) => {
      await app.runScan();
      await app.openDevice('Child 0x1049');
      await app.tapControl('Nickname');
      await takeScreenshot('empty');
      await app.fillField('Nickname', 'Hall sensor');
      await app.tapControl('Save');
      await takeScreenshot('saved');
      await app.changeSettings({ disk: 'full' });
      await app.tapControl('Nickname');
      await app.fillField('Nickname', 'Pantry sensor');
      await app.tapControl('Save');
      await takeScreenshot('disk-full');
    },
  },
  {
    name: 'device-removed',
    run: async (app, takeScreenshot) => {
      await app.runScan();
      await app.openDevice('Leak sensor');
      await app.changeSettings({ capture: createScenario('no-thread') });
      await app.tapControl('Scan again');
      await app.waitForText('No longer in this scan');
      await takeScreenshot('after-scan');
    },
  },
];
