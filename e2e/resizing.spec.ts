import { expect, test } from './support/app';
import { DEMO_STATES, launchDemoState } from './support/demo-states';

const SHEETS = [
  { state: 'project-new-file-error', testID: 'new-file-sheet', typedText: 'program' },
  { state: 'editor-search', testID: 'search-sheet', typedText: 'total' },
  { state: 'docs-failed', testID: 'docs-panel', typedText: 'substring' },
];

for (const { state, testID, typedText } of SHEETS) {
  test(`resizing keeps the route, and ${testID} with its text`, async ({ page }) => {
    await launchDemoState(page, state);
    const sheet = page.getByTestId(testID);
    for (const width of [1180, 320]) {
      await page.setViewportSize({ width, height: 800 });
      // A sheet spans a narrow window, and only a part of a wide one.
      await expect.poll(async () => (await sheet.boundingBox()).width === width).toBe(width < 600);
      await expect(sheet.getByRole('textbox')).toHaveValue(typedText);
      expect(new URL(page.url()).pathname).toBe(DEMO_STATES[state].route);
    }
  });
}

test('the menu of a Watch entry stays open when Watch turns from a sheet into a pane', async ({ page }) => {
  await launchDemoState(page, 'watch-menu');
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByTestId('watch-panel')).toHaveCSS('width', '320px');
  await page.getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByTestId('watch-entry')).toHaveCount(0);
});

test('a program that plays full screen stays there when the phone rotates', async ({ page }) => {
  await launchDemoState(page, 'watch-view');
  await page.getByRole('button', { name: 'Play' }).click();
  const addButton = page.getByTestId('run-screen').getByRole('button', { name: 'Add' });
  await expect(addButton).toBeVisible();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('watch-panel')).toHaveCSS('width', '320px');
  await expect(addButton).toBeVisible();

  await page.getByTestId('run-close').click();
  await expect(
    page.getByTestId('program-card').getByRole('button', { name: 'Add', exact: true }),
  ).toBeAttached();
});
