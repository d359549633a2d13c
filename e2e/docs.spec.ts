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
  await getEditor(page).expectValue(3, '5.4');
});
