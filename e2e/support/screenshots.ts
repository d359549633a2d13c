import { expect, type Page } from '@playwright/test';

import type { DemoState } from '../../apps/mobile/dev/demo/state';
import { findAccessibilityFaults } from './accessibility';

/** `keyboardHeight` is that of a typical on-screen keyboard in such a window. */
const WINDOW_SIZES = [
  { width: 320, height: 568, keyboardHeight: 216 },
  { width: 390, height: 844, keyboardHeight: 336 },
  { width: 700, height: 900, keyboardHeight: 340 },
  { width: 1180, height: 820, keyboardHeight: 320 },
];

const WIDE_WINDOW_WIDTH = 600;

/** A resize or a theme change reaches sheets and embedded pages through several rounds of layout and messages. */
const SETTLING_FRAME_COUNT = 6;

function waitUntilSettled(page: Page) {
  return page.evaluate(async (frameCount) => {
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
  }, SETTLING_FRAME_COUNT);
}

/**
 * Saves the current state as `screenshots/<name>/<width>-<scheme>.png`, at each width, dark and light, and checks
 * its accessibility there. `SCREENSHOT_WIDTHS=390,1180` selects widths.
 */
export async function captureScreenshots(
  page: Page,
  name: string,
  { hasKeyboard, layout }: Pick<DemoState, 'hasKeyboard' | 'layout'> = {},
) {
  const selectedWidths = process.env.SCREENSHOT_WIDTHS?.split(',').map(Number);
  for (const { width, height, keyboardHeight } of WINDOW_SIZES) {
    if (selectedWidths && !selectedWidths.includes(width)) continue;
    if (layout && layout !== (width < WIDE_WINDOW_WIDTH ? 'narrow' : 'wide')) continue;
    await page.setViewportSize({ width, height: hasKeyboard ? height - keyboardHeight : height });
    await waitUntilSettled(page);
    expect.soft(await findAccessibilityFaults(page), `at width ${width}`).toEqual([]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      await page.screenshot({
        path: `screenshots/${name}/${width}-${colorScheme}.png`,
        animations: 'disabled',
      });
    }
  }
}
