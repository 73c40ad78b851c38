import type { Capture } from '../../homes/Capture';
import type { Scene } from '../Scene';

export function createCaptureScene(name: string, capture: Capture): Scene {
  return {
    name: `graph-${name}`,
    settings: { capture },
    run: async (app, takeScreenshot) => {
      await app.runScan();
      await takeScreenshot('fit');
    },
  };
}

export const GRAPH_SCENES: Scene[] = [];
