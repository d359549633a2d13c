import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import bundledExamples from '../../apps/mobile/src/features/examples/generated/examples.json' with { type: 'json' };
import { captureScreenshots, expect, test } from '../support/app';
import { setDiskFull } from '../support/projects';
import { openExample, playFullScreen } from '../support/scene';

test('the Examples screen', async ({ page }) => {
  await page.goto('/examples?engine=canned');
  await expect(page.getByTestId('example-variables')).toBeVisible();
  await captureScreenshots(page, 'examples');

  await page.getByRole('button', { name: 'Games' }).click();
  await captureScreenshots(page, 'examples-games');

  await page.getByRole('button', { name: 'All', exact: true }).click();
  await page.getByRole('button', { name: 'Only F#' }).click();
  await setDiskFull(page, true);
  await page.getByTestId('example-unions').click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshots(page, 'examples-copy-failed');
});

test('a scene that cannot be drawn', async ({ page }) => {
  await page.goto('/examples');
  await openExample(page, 'first-sprite');
  const scene = await playFullScreen(page);
  await captureScreenshots(page, 'scene');
  await scene.canvas.evaluate(() => window.ReactNativeWebView.postMessage('noGraphics'));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshots(page, 'scene-failed');
});
