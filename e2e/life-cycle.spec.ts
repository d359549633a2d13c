import { test } from './support/app';
import { getEditor } from './support/editor';
import { openSeededProject } from './support/projects';

test('the text stays and edits run after a memory warning, and after the engine’s web view dies', async ({
  page,
}) => {
  await openSeededProject(page, { files: { 'Main.csx': 'var x = 2 + 3;' } });
  const editor = getEditor(page);
  await editor.expectValue(1, '5');

  await page.evaluate(() => dispatchEvent(new Event('memorywarning')));
  await editor.setText('var x = 3 + 4;');
  await editor.expectValue(1, '7');

  await editor.setText('var x = 4 + 5;');
  await page.locator('iframe[title=Engine]').dispatchEvent('terminated');
  await editor.expectValue(1, '9');
  await editor.expectText('var x = 4 + 5;');
});
