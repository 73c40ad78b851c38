import type { Page } from 'playwright-core';
import { MAX_BAR_FONT_SCALE } from '../../src/constants/typography';

/**
 * Imitates the system's text size, which React Native Web lacks, including the limits that the
 * app sets on bars and on the graph.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    ({ scale, maxBarScale }) => {
      const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input')].filter(
        (element) =>
          !getComputedStyle(element).fontFamily.includes('material') &&
          !element.closest('[role="tablist"], [role="figure"]'),
      );
      for (const element of elements) {
        const style = getComputedStyle(element);
        const isInBar =
          element.closest('[role="banner"], [role="toolbar"] > :not(button), [role="region"]') !==
          null;
        const factor = isInBar ? Math.min(scale, maxBarScale) : scale;
        for (const property of ['fontSize', 'lineHeight'] as const) {
          element.dataset[property] ??= style[property];
          element.style[property] = `calc(${element.dataset[property]} * ${factor})`;
        }
      }
    },
    { scale: fontScale, maxBarScale: MAX_BAR_FONT_SCALE },
  );
}
