// Cuts the examples' thumbnails out of the screenshots that `npm run screenshots -- --grep "play "` takes.
// An example without a screenshot keeps its thumbnail.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { REPOSITORY_ROOT } from './assets/generated-file';
import { getThumbnailPath, readExamples } from './assets/read-examples';
import { findChromium } from './find-chromium';

/** Three times the size of a row's tile. */
const THUMBNAIL_SIZE = 132;

/** A square of a 390 by 844 screenshot. */
type Crop = [centerX: number, centerY: number, side: number];

const DEFAULT_CROP: Crop = [195, 400, 380];
const CROPS: Record<string, Crop> = {
  counter: [195, 380, 150],
  'to-do-list': [105, 265, 200],
  calculator: [285, 418, 190],
  'native-controls': [195, 240, 380],
  plots: [195, 180, 230],
  mandelbrot: [195, 395, 340],
  'focus-timer': [195, 390, 380],
  'spirit-level': [195, 377, 390],
  'step-counter': [195, 240, 380],
  compass: [195, 368, 390],
  'first-sprite': [215, 405, 190],
  'ball-pit': [195, 640, 240],
  'brick-breaker': [270, 270, 230],
  'flappy-flight': [130, 300, 200],
  'tilt-maze': [110, 250, 220],
  'solar-system': [195, 422, 260],
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE } });
for (const { name } of await readExamples()) {
  const screenshotPath = path.join(REPOSITORY_ROOT, `screenshots/play-${name}/390-dark.png`);
  if (!existsSync(screenshotPath)) continue;
  const [centerX, centerY, side] = CROPS[name] ?? DEFAULT_CROP;
  const transform = `scale(${THUMBNAIL_SIZE / side}) translate(${side / 2 - centerX}px, ${side / 2 - centerY}px)`;
  await page.setContent(
    `<img style="position: fixed; inset: 0; transform-origin: 0 0; transform: ${transform}"
      src="data:image/png;base64,${await readFile(screenshotPath, 'base64')}">`,
  );
  await page.screenshot({ path: getThumbnailPath(name), quality: 80 });
  console.log(`Updated ${name}`);
}
await browser.close();
