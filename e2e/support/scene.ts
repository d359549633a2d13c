import type { Page } from '@playwright/test';

import { expect } from './app';
import { getEditor } from './editor';

/** Drives the scene view that is on screen. `x` and `y` are fractions of it, from the top left. */
export function getScene(page: Page) {
  const view = page.getByTestId('scene-view').last();
  const frame = view.frameLocator('iframe');

  async function getPoint(x: number, y: number) {
    const box = await view.boundingBox();
    return { x: Math.round(box.x + box.width * x), y: Math.round(box.y + box.height * y) };
  }

  return {
    view,
    canvas: frame.locator('canvas'),
    labels: frame.locator('.labels'),
    getPoint,

    async waitUntilDrawn() {
      await expect(frame.locator('canvas')).toBeAttached();
      await expect(view.getByRole('progressbar')).toHaveCount(0);
    },

    async tap(x: number, y: number) {
      const point = await getPoint(x, y);
      await page.touchscreen.tap(point.x, point.y);
    },

    /** Returns the red, green and blue that the user sees at a point. */
    async getColor(x: number, y: number) {
      const png = await page.screenshot({ clip: { ...(await getPoint(x, y)), width: 1, height: 1 } });
      return page.evaluate(
        async (bytes) => {
          const context = new OffscreenCanvas(1, 1).getContext('2d');
          context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
          return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
        },
        [...png],
      );
    },
  };
}

/** Opens an example from the Examples screen, and waits until it runs. */
export async function openExample(page: Page, name: string) {
  if (page.url() === 'about:blank') await page.goto('/examples');
  await page.getByTestId(`example-${name}`).click();
  await getEditor(page).expectRunState('Running');
}

/** Presses Play in the Editor, and waits for the scene's first picture. */
export async function playFullScreen(page: Page) {
  await getEditor(page).expectRunState('Running');
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByTestId('run-screen').getByTestId('scene-view')).toBeVisible();
  const scene = getScene(page);
  await scene.waitUntilDrawn();
  return scene;
}
