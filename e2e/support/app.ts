import { test as base, expect, type Page } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error in the app or a request to another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('request', (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(baseURL))
        faults.push(`Requested ${request.url()}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

const WINDOW_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 700, height: 900 },
  { width: 1180, height: 820 },
];

/**
 * Saves the current state as `screenshots/<name>/<width>-<scheme>.png`, at each width, dark and light.
 * `SCREENSHOT_WIDTHS=390,1180` selects widths. `heightRatio` shortens the window, as a keyboard does.
 */
export async function captureScreenshots(page: Page, name: string, { heightRatio = 1 } = {}) {
  const originalSize = page.viewportSize();
  const selectedWidths = process.env.SCREENSHOT_WIDTHS?.split(',').map(Number);
  for (const { width, height } of WINDOW_SIZES.filter(
    (size) => selectedWidths?.includes(size.width) ?? true,
  )) {
    await page.setViewportSize({ width, height: Math.round(height * heightRatio) });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      // Sheets and embedded pages follow a resize or a theme change over several frames.
      await page.waitForTimeout(500);
      await page.screenshot({ path: `screenshots/${name}/${width}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(originalSize);
}
