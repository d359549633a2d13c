import { captureScreenshots, expect, test } from '../support/app';
import { getEditor } from '../support/editor';
import { openSeededProject } from '../support/projects';

test('Docs', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.csx': 'var age = int.Parse("36");' } });
  await getEditor(page).chooseMenuItem('Docs and guide');
  const docs = page.getByTestId('docs-panel');
  await captureScreenshots(page, 'docs-start');

  await docs.getByRole('button', { name: /^Decisions/ }).click();
  await captureScreenshots(page, 'docs-guide');

  await docs.getByRole('button', { name: 'Previous page' }).click();
  await docs.getByRole('textbox').fill('zzzz');
  await expect(docs.getByText('No results')).toBeVisible();
  await captureScreenshots(page, 'docs-no-results');

  await docs.getByRole('textbox').fill('substring');
  await expect(docs.getByRole('button', { name: /^String\.Substring/ })).toBeVisible();
  await captureScreenshots(page, 'docs-results');

  await docs.getByRole('button', { name: /^String\.Substring/ }).click();
  await expect(docs.getByText('Exceptions')).toBeVisible();
  await captureScreenshots(page, 'docs-symbol');
});
