import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { z } from 'zod';
import { type BrowserSession, startBrowserSession } from '../browser/startBrowserSession';
import { readCaptureFile } from '../replay/readCaptureFile';
import { scaleText } from './scaleText';
import type { Scene } from './Scene';
import { ACTION_SCENES } from './scenes/actionScenes';
import { AI_SCENES } from './scenes/aiScenes';
import { DEVICE_SCENES } from './scenes/deviceScenes';
import { createCaptureScene, GRAPH_SCENES } from './scenes/graphScenes';
import { PRO_SCENES } from './scenes/proScenes';
import { SCAN_SCENES } from './scenes/scanScenes';

const ALL_SCENES = [
  SCAN_SCENES,
  GRAPH_SCENES,
  DEVICE_SCENES,
  ACTION_SCENES,
  PRO_SCENES,
  AI_SCENES,
].flat();

/** Long enough for a dialog to fade in and for the theme to change. */
const TRANSITION_DURATION_MS = 450;

const optionsSchema = z.object({
  scene: z.string().default(''),
  capture: z.string().optional(),
  size: z
    .string()
    .regex(/^\d+x\d+$/, 'Expected WIDTHxHEIGHT, such as 360x640')
    .default('390x844'),
  'font-scale': z.coerce.number().min(1).max(2).default(1),
  output: z.string().default('screenshots'),
});

type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const result = optionsSchema.safeParse(parseArgs({ options }).values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

function selectScenes({ capture, scene }: Options): Scene[] {
  if (capture) {
    return [createCaptureScene(path.basename(capture, '.capture.json'), readCaptureFile(capture))];
  }
  const scenes = ALL_SCENES.filter(({ name }) => new RegExp(scene).test(name));
  if (scenes.length === 0) throw new Error(`No scene matches: scene=${scene}`);
  return scenes;
}

async function runScene(
  session: BrowserSession,
  scene: Scene,
  options: Options,
): Promise<string[]> {
  const [width = 0, height = 0] = options.size.split('x').map(Number);
  const fontScale = options['font-scale'];
  const app = await session.openApp({
    settings: scene.settings,
    viewport: { width, height },
    fontScale,
  });
  const { page, errors } = app;

  async function takeScreenshot(stateName: string): Promise<void> {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      if (fontScale > 1) {
        await scaleText(page, fontScale);
        await page.waitForTimeout(TRANSITION_DURATION_MS);
      }
      const filePath = path.join(options.output, `${scene.name}-${stateName}.${colorScheme}.png`);
      await page.screenshot({ path: filePath });
    }
  }

  await scene.run(app, takeScreenshot).catch(async (error: unknown) => {
    errors.push(String(error));
    await takeScreenshot('failure');
  });
  await page.close();
  return errors;
}

async function takeScreenshots(): Promise<void> {
  const options = parseOptions();
  const scenes = selectScenes(options);
  const session = await startBrowserSession();
  try {
    await pLimit(availableParallelism()).map(scenes, async (scene) => {
      const errors = await runScene(session, scene, options);
      console.log(`${scene.name}: ${errors.length === 0 ? 'ok' : errors.join('\n')}`);
      if (errors.length > 0) process.exitCode = 1;
    });
  } finally {
    await session.close();
  }
}

takeScreenshots().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
