import { captureScreenshots, expect, test } from '../support/app';
import { setDiskFull } from '../support/projects';

test('the Examples screen', async ({ page }) => {
  await page.goto('/examples?engine=canned');
  await expect(page.getByTestId('example-variables')).toBeAttached();
  await captureScreenshots(page, 'examples');

  await page.getByRole('button', { name: 'Games', exact: true }).click();
  await captureScreenshots(page, 'examples-games');

  await page.getByRole('button', { name: 'Language basics', exact: true }).click();
  await page.getByRole('button', { name: 'Only F#' }).click();
  await setDiskFull(page, true);
  await page.getByTestId('example-unions').click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshots(page, 'examples-copy-failed');
});
