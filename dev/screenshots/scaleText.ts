import type { Page } from 'playwright-core';
import { MAX_BAR_FONT_SCALE } from '../../src/constants/typography';

const SELECTORS = {
  text: '[dir="auto"], [dir="auto"] span, input',
  unscaled: '[role="tablist"], [role="figure"]',
  bar: '[role="banner"], [role="region"], [role="toolbar"] > :not([aria-busy])',
};

/**
 * Imitates the system's text size, which React Native Web lacks, including the limits that the
 * app sets on bars and on the graph.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    ({ selectors, scale, barScale }) => {
      const elements = [...document.querySelectorAll<HTMLElement>(selectors.text)].filter(
        (element) =>
          !getComputedStyle(element).fontFamily.includes('material') &&
          !element.closest(selectors.unscaled),
      );
      // All sizes are recorded first, because nested text inherits the size of its parent.
      for (const element of elements) {
        element.dataset.fontSize ??= getComputedStyle(element).fontSize;
        element.dataset.lineHeight ??= getComputedStyle(element).lineHeight;
      }
      for (const element of elements) {
        const { fontSize = '', lineHeight = '' } = element.dataset;
        const factor = element.closest(selectors.bar) ? barScale : scale;
        element.style.fontSize = `calc(${fontSize} * ${factor})`;
        element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
      }
    },
    { selectors: SELECTORS, scale: fontScale, barScale: Math.min(fontScale, MAX_BAR_FONT_SCALE) },
  );
}
