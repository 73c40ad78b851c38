import type { AppPage } from '../../browser/AppPage';
import type { Scene } from '../Scene';

type TakeScreenshot = Parameters<Scene['run']>[1];

/** Scans the demo home and opens `deviceName` before the steps of `run`. */
function createDeviceScene(name: string, deviceName: string, run: Scene['run']): Scene {
  return {
    name: `action-${name}`,
    run: async (app, takeScreenshot) => {
      await app.runScan();
      await app.openDevice(deviceName);
      await run(app, takeScreenshot);
    },
  };
}

/** Shows what one tap on a tile opens. The tap is forced, because the tile may be disabled. */
function createTileScene(name: string, deviceName: string, tileLabel: string): Scene {
  return createDeviceScene(name, deviceName, async (app, takeScreenshot) => {
    await app.findControl(tileLabel).tap({ force: true });
    await takeScreenshot('opened');
  });
}

async function openWhileStalled(
  app: AppPage,
  tileLabel: string,
  takeScreenshot: TakeScreenshot,
): Promise<void> {
  await app.changeSettings({ latency: 'stalled' });
  await app.tapControl(tileLabel);
  await takeScreenshot('loading');
  await app.changeSettings({ latency: 'instant' });
  await takeScreenshot('loaded');
}

async function applyWithEachOutcome(app: AppPage, takeScreenshot: TakeScreenshot): Promise<void> {
  for (const writeOutcome of ['refused', 'unreachable'] as const) {
    await app.changeSettings({ writeOutcome });
    await app.tapControl('Apply');
    await takeScreenshot(writeOutcome);
  }
  await app.changeSettings({ writeOutcome: 'success', latency: 'stalled' });
  await app.tapControl('Apply');
  await takeScreenshot('applying');
  await app.changeSettings({ latency: 'instant' });
  await takeScreenshot('applied');
}

export const ACTION_SCENES: Scene[] = [
  createDeviceScene('identify', 'Garage door sensor', async (app, takeScreenshot) => {
    await takeScreenshot('idle');
    await app.changeSettings({ latency: 'stalled' });
    await app.tapControl('Identify');
    await takeScreenshot('sending');
    await app.changeSettings({ latency: 'instant' });
    await takeScreenshot('countdown');
  }),
  createTileScene('identify-no-indicator', 'Sofa button', 'Identify'),
  createTileScene('identify-no-answer', 'Leak sensor', 'Identify'),
  createTileScene('identify-unsupported', 'Television', 'Identify'),
  createDeviceScene('non-accessory', 'Child 0x1049', (_app, takeScreenshot) =>
    takeScreenshot('idle'),
  ),
  {
    name: 'action-no-address',
    run: async (app, takeScreenshot) => {
      await app.runScan('leader-out-of-range');
      await app.findControl(/^Router 0x\w+, Leader/).tap({ force: true });
      await app.findControl('Nickname').tap({ force: true });
      await takeScreenshot('tooltip');
    },
  },
  {
    name: 'action-read-only',
    settings: { tier: 'pro' },
    run: async (app, takeScreenshot) => {
      await app.runScan();
      await app.tapControl(/^History/);
      await app.tapControl(/^Today/);
      await app.tapGraphNode('Hall motion');
      await takeScreenshot('idle');
    },
  },

  createDeviceScene('time', 'Garage door sensor', async (app, takeScreenshot) => {
    await openWhileStalled(app, 'Time sync', takeScreenshot);
    await applyWithEachOutcome(app, takeScreenshot);
  }),
  createTileScene('time-not-set', 'Kitchen climate', 'Time sync'),
  createTileScene('time-zone', 'Bedroom radiator', 'Time sync'),
  createTileScene('time-no-clock', 'Hall light', 'Time sync'),
  createTileScene('time-no-answer', 'Leak sensor', 'Time sync'),

  createDeviceScene('configure', 'Bedroom lamp', async (app, takeScreenshot) => {
    await openWhileStalled(app, 'Configure', takeScreenshot);
    await app.tapControl('Toggle', 'radio');
    await app.fillField('Fade time', '150');
    await takeScreenshot('invalid');
    await app.fillField('Fade time', '2,5');
    await takeScreenshot('pending');
    await app.goBack();
    await takeScreenshot('discard');
    await app.tapControl('Keep editing');
    await applyWithEachOutcome(app, takeScreenshot);
  }),
  createDeviceScene('configure-thermostat', 'Bedroom radiator', async (app, takeScreenshot) => {
    await app.tapControl('Configure');
    await app.fillField('Heat to', '23');
    await takeScreenshot('deadband');
    await app.fillField('Calibration', '-1.5');
    await app.tapControl('Hide schedule menu', 'switch');
    await takeScreenshot('display');
  }),
  createTileScene('configure-light', 'Hall light', 'Configure'),
  createTileScene('configure-outlets', 'Kitchen plug', 'Configure'),
  createTileScene('configure-motion', 'Hall motion', 'Configure'),
  createTileScene('configure-nothing', 'Patio door', 'Configure'),
  createTileScene('configure-no-answer', 'Leak sensor', 'Configure'),
  createTileScene('configure-bridged', 'Garden lights', 'Configure'),
];
