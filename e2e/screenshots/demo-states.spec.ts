import type { Page } from '@playwright/test';

import { captureScreenshots, expect, test } from '../support/app';
import { getEditor } from '../support/editor';

/** The largest text size of iOS outside its accessibility sizes, and about Android's 130%. */
const LARGE_TEXT_QUERY = '&textScale=1.35';

async function launchState(page: Page, name: string, query = '') {
  await page.goto(`/?state=${name}${query}`, { waitUntil: 'commit' });
  await expect(page.getByRole('heading').or(page.getByRole('button')).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^Opening/ })).toHaveCount(0);
}

test('every demo state', async ({ page }) => {
  test.setTimeout(0);
  await page.goto('/?state');
  await expect(page.getByRole('link', { name: 'home-loading' })).toBeVisible();
  for (const name of await page.getByRole('link').allTextContents()) {
    await launchState(page, name);
    await captureScreenshots(page, `states/${name}`);
  }
});

test('large system text', async ({ page }) => {
  const names = [
    'home',
    'home-empty',
    'examples',
    'guide',
    'settings',
    'project',
    'editor-paused',
    'watch',
    'docs',
    'run',
  ];
  for (const name of names) {
    await launchState(page, name, LARGE_TEXT_QUERY);
    await captureScreenshots(page, `large-text/${name}`);
  }
  await launchState(page, 'editor', LARGE_TEXT_QUERY);
  await page.getByRole('button', { name: 'More' }).click();
  await captureScreenshots(page, 'large-text/editor-menu');
});

test('New file and File history, opened from the Editor', async ({ page }) => {
  await launchState(page, 'editor');
  const editor = getEditor(page);
  await editor.setText('var x = 4 + 1;');
  await editor.chooseMenuItem('File history');
  await captureScreenshots(page, 'editor/history');

  await launchState(page, 'editor');
  await page.getByRole('button', { name: 'Files' }).click();
  await page.getByRole('button', { name: 'New file' }).click();
  await page.getByTestId('new-file-sheet').getByRole('textbox').fill('Tools/Helpers');
  await captureScreenshots(page, 'editor/new-file', { heightRatio: 0.56 });
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Tools/Helpers.csx' })).toBeVisible();
  await captureScreenshots(page, 'editor/new-file-added');
});

test('a chapter of the guide', async ({ page }) => {
  await launchState(page, 'guide');
  await page.getByRole('button', { name: /^Loops/ }).click();
  await captureScreenshots(page, 'guide-chapter');
});
