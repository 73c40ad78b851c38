import type { Capture } from '../../homes/Capture';
import { createScenario } from '../../homes/scenarios';
import type { Scene } from '../Scene';

const SCENARIO_NAMES = [
  'demo',
  'five-accessories',
  'family-home',
  'chain',
  'leader-out-of-range',
  'end-devices-only',
  'split-partition',
  'two-networks',
  'unmatched-border-routers',
  'large',
  'long-names',
  'ten-networks',
];

export function createCaptureScene(name: string, capture: Capture): Scene {
  return {
    name: `graph-${name}`,
    settings: { capture },
    run: async (app, takeScreenshot) => {
      await app.runScan();
      await takeScreenshot('fit');
      await app.tapControl('Zoom in');
      if (capture.accessories.length > 100) await app.tapControl('Zoom in');
      await takeScreenshot('zoomed');
    },
  };
}

export const GRAPH_SCENES: Scene[] = [
  ...SCENARIO_NAMES.map((name) => createCaptureScene(name, createScenario(name))),
  {
    name: 'graph-path',
    run: async (app, takeScreenshot) => {
      await app.runScan();
      await app.tapGraphNode('Garage door sensor');
      await app.tapControl('Show on graph');
      await takeScreenshot('highlighted');
    },
  },
  {
    name: 'graph-sheets',
    run: async (app, takeScreenshot) => {
      const openSheet = async (controlName: string | RegExp, stateName: string): Promise<void> => {
        await app.tapControl(controlName);
        await takeScreenshot(stateName);
        await app.tapControl('Close');
      };
      await app.runScan('split-partition');
      await openSheet('Legend', 'legend');
      await openSheet(/may have split/, 'split');
      await app.runScan('two-networks');
      await openSheet(/separate Thread networks/, 'separate-networks');
      await app.changeSettings({ discovery: 'permissionDenied' });
      await app.runScan('demo');
      await takeScreenshot('discovery-denied');
      await openSheet('Border routers are unknown', 'discovery-denied-sheet');
    },
  },
];
