import { expect, test } from './support/app';
import { launchDemoState } from './support/demo-states';
import { getEditor } from './support/editor';

test.use({ viewport: { width: 1180, height: 820 } });

test.beforeEach(async ({ page }) => {
  await launchDemoState(page, 'home');
  await page.getByRole('button', { name: /^Savings, / }).click();
  await getEditor(page).chooseMenuItem('Project settings');
  await expect(page.getByRole('button', { name: 'Open editor' })).toBeVisible();
});

test('opening a script from above its Editor leaves one Editor, with Home beneath it', async ({ page }) => {
  await page.getByRole('button', { name: /^Savings, / }).click();
  await getEditor(page).expectRunState('Running');
  await expect(page.getByTestId('editor-screen')).toHaveCount(1);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
});

test('the Projects tab closes the Editor beneath it', async ({ page }) => {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await expect(page.getByTestId('editor-screen')).toHaveCount(0);
  await expect(page.getByTestId('sidebar')).toHaveCount(1);
});
