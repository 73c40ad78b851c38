import { readFileSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../browser/launchChromium';

const ASSET_DIRECTORY = path.join(__dirname, '../../src/assets');
const BRAND_BACKGROUND = 'background: linear-gradient(160deg, #1596A6, #0A5F6B 85%)';

/** Android shows only the central circle of an adaptive icon, 66 dp of its 108 dp. */
const ADAPTIVE_SCALE = 'scale: 0.62';

const IMAGES = [
  { fileName: 'icon.png', size: 1024, css: `svg { ${BRAND_BACKGROUND} }` },
  { fileName: 'logo.png', size: 1024, css: '' },
  { fileName: 'adaptive-icon.png', size: 1024, css: `svg { ${ADAPTIVE_SCALE} }` },
  {
    fileName: 'monochrome-icon.png',
    size: 1024,
    css: `svg { ${ADAPTIVE_SCALE}; filter: brightness(0) } #lens { display: none }`,
  },
  { fileName: 'favicon.png', size: 96, css: `svg { ${BRAND_BACKGROUND}; border-radius: 22% }` },
];

/** Renders every PNG in `src/assets` from `logo.svg`. */
async function renderIcons(): Promise<void> {
  const logoSvg = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await launchChromium();
  try {
    for (const { fileName, size, css } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<style>svg { position: fixed; inset: 0 } ${css}</style>${logoSvg}`);
      await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
