import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import { openSeededProject } from './support/projects';

async function openDocs(page) {
  await openSeededProject(page, { files: { 'Main.csx': '' } });
  await getEditor(page).chooseMenuItem('Docs and guide');
  return page.getByTestId('docs-panel');
}

test('search leads to a member, and its links lead on', async ({ page }) => {
  const docs = await openDocs(page);
  await docs.getByRole('textbox').fill('int32 parse');
  await docs.getByRole('button', { name: /^Int32\.Parse/ }).click();
  await docs.getByRole('button', { name: /^static int Parse\(string s\)/ }).click();
  await docs.getByText('FormatException').click();
  await expect(docs.getByTestId('docs-signature')).toHaveText('class FormatException');
});

test('a sample of the guide opens as a running script', async ({ page }) => {
  const docs = await openDocs(page);
  await docs.getByRole('button', { name: /^Values and variables/ }).click();
  await docs.getByRole('button', { name: 'Open as script' }).first().click();
  await expect(docs).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Values and variables' })).toBeVisible();
  await getEditor(page).expectValue(3, '5.4');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Values and variables' })).toHaveCount(0);
  await getEditor(page).expectRunState('Running');
});

test('a learner goes from Examples through the guide to a script, and back to the chapter', async ({
  page,
}) => {
  await page.goto('/examples?engine=canned');
  await page.getByRole('button', { name: /^Learn C# or F#/ }).click();
  await page.getByRole('radio', { name: 'F#' }).click();
  const guide = page.getByTestId('guide-screen').last();
  await guide.getByRole('button', { name: /^Values/ }).click();
  await guide.getByRole('button', { name: 'Open as script' }).first().click();
  await expect(page.getByRole('tab', { name: 'Main.fsx' })).toBeVisible();
  await page.getByTestId('editor-screen').getByRole('button', { name: 'Back' }).click();
  await expect(guide.getByText('Chapter 1 of 9')).toBeVisible();
});
