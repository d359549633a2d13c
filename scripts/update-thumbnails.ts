// Cuts the examples' thumbnails out of the screenshots that `npm run screenshots -- --grep "play "` takes.
// An example without a screenshot keeps its thumbnail.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { ROOT_DIRECTORY } from './support/root-directory';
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
  'drawing-pad': [195, 360, 290],
  plots: [190, 255, 190],
  mandelbrot: [195, 395, 340],
  'focus-timer': [195, 390, 380],
  'spirit-level': [195, 377, 390],
  'step-counter': [195, 240, 380],
  compass: [195, 368, 390],
  'first-sprite': [210, 410, 190],
  'ball-pit': [120, 660, 210],
  'brick-breaker': [195, 250, 200],
  'flappy-flight': [140, 520, 190],
  'tilt-maze': [130, 260, 240],
  'shape-picker': [195, 450, 330],
  tower: [195, 410, 320],
  island: [195, 420, 300],
  'solar-system': [195, 422, 260],
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE } });
for (const { name } of await readExamples()) {
  const screenshotPath = path.join(ROOT_DIRECTORY, `screenshots/play-${name}/390-dark.png`);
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
