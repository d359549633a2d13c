// Editing and navigation, which need no compiler.
import type { Page } from '@playwright/test';

import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import { pressUntil } from './support/long-press';
import { openSeededProject } from './support/projects';

async function openEditor(page: Page, files: Record<string, string>, engine = 'silent') {
  await openSeededProject(page, { files }, `?engine=${engine}`);
  const editor = getEditor(page);
  await editor.expectText(Object.values(files)[0]);
  return { editor, getButton: (name: string) => page.getByRole('button', { name, exact: true }) };
}

async function drag(page: Page, box, deltaX: number, deltaY: number) {
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 10 });
  await page.mouse.up();
}

test('each tab keeps its own text and undo history', async ({ page }) => {
  const { editor, getButton } = await openEditor(page, { 'Program.cs': 'one', 'Other.cs': 'two' });
  await editor.type('1');
  await getButton('Files').click();
  await getButton('Open Other.cs').click();
  await editor.expectText('two');
  await expect(getButton('Undo')).toBeDisabled();
  await editor.type('2');

  await page.getByRole('tab', { name: 'Program.cs' }).click();
  await editor.expectText('1one');
  await getButton('Undo').click();
  await editor.expectText('one');
  await getButton('Redo').click();
  await editor.expectText('1one');
  await getButton('Close Program.cs').click();
  await editor.expectText('2two');
});

test('the key row types symbols and their alternates, and moves the cursor', async ({ page }) => {
  const { editor, getButton } = await openEditor(page, { 'Main.csx': '' });
  await getButton('Opening parenthesis').tap();
  await editor.expectText('()');
  await drag(page, await getButton('Opening parenthesis').boundingBox(), 0, -40);
  await pressUntil(getButton('Equals'), () => editor.expectText('()=>'));
  await getButton('Opening brace').tap();
  await editor.expectText('()=>{}');

  await drag(page, await page.getByRole('slider', { name: 'Move cursor' }).boundingBox(), -100, 0);
  await expect.poll(editor.getCursor).toEqual({ line: 1, column: 1 });
  await getButton('Indent').tap();
  await getButton('Toggle comment').tap();
  await editor.expectText('    // ()=>{}');
});

test('brackets pair up, lines indent, and a snippet has fields', async ({ page }) => {
  const { editor } = await openEditor(page, { 'Main.csx': '' }, 'canned');
  await editor.type('class A\n{\nprop');
  await editor.completions.filter({ hasText: 'get; set;' }).tap();
  await editor.type('string ');
  await editor.pressKeys('Backspace', 'Tab');
  await editor.type('Title');
  await editor.expectText('class A\n{\n    public string Title { get; set; }\n}');
});

test('find and replace', async ({ page }) => {
  const { editor, getButton } = await openEditor(page, { 'Main.csx': 'cat Cat catalog cat' });
  await editor.pressKeys('ControlOrMeta+f');
  await page.getByLabel('Find', { exact: true }).fill('cat');
  await expect(page.getByTestId('match-count')).toHaveText('1 of 4');
  await getButton('Previous match').click();
  await expect(page.getByTestId('match-count')).toHaveText('4 of 4');

  await getButton('Replace and options').click();
  await getButton('Match case').click();
  await getButton('Whole word').click();
  await page.getByLabel('Replace with').fill('$&\\n');
  await getButton('Replace all').click();
  await editor.expectText('$&\\n Cat catalog $&\\n');

  await getButton('Regular expression').click();
  await page.getByLabel('Find', { exact: true }).fill('(');
  await expect(page.getByTestId('match-count')).toHaveText('Invalid');
});

test('find scrolls to the current match', async ({ page }) => {
  await openSeededProject(
    page,
    { files: { 'Main.csx': `${'x\n'.repeat(60)}cat`.repeat(3) } },
    '?engine=canned',
  );
  const editor = getEditor(page);
  await editor.expectValue(1, '5');
  const match = editor.frame.locator('.cm-searchMatch-selected');
  await editor.pressKeys('ControlOrMeta+f');
  await page.getByLabel('Find', { exact: true }).fill('cat');
  await expect(match).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Next match' }).click();
  await expect(page.getByTestId('match-count')).toHaveText('2 of 3');
  await expect(match).toBeInViewport({ ratio: 1 });
});

test('project search and go to line move the cursor', async ({ page }) => {
  const { editor } = await openEditor(page, { 'Program.cs': 'a', 'Other.cs': 'b\nthe needle\nc' });
  await editor.chooseMenuItem('Search project');
  await page.getByLabel('Search text').fill('needle');
  await page.getByRole('button', { name: 'Other.cs, line 2' }).click();
  await editor.expectText('b\nthe needle\nc');
  await expect.poll(editor.getCursor).toEqual({ line: 2, column: 5 });

  await editor.pressKeys('ControlOrMeta+l');
  await page.getByLabel('Line number').fill('9');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter a number from 1 to 3.')).toBeVisible();
  await page.getByLabel('Line number').fill('3');
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await expect.poll(editor.getCursor).toEqual({ line: 3, column: 1 });
});

test('the text, the cursor and the values return after the web view dies', async ({ page }) => {
  const { editor } = await openEditor(page, { 'Main.csx': 'var x = 5;\n' }, 'canned');
  await editor.moveCursor(2);
  await editor.type('12345');
  await editor.pressKeys('ArrowLeft');
  await editor.expectValue(1, '5');
  const deadView = await page.getByTestId('code-view').elementHandle();
  await deadView.dispatchEvent('terminated');
  await deadView.waitForElementState('hidden');

  await editor.expectText('var x = 5;\n12345');
  await editor.expectValue(1, '5');
  expect(await editor.getCursor()).toEqual({ line: 2, column: 5 });
});

test('a resize keeps the page and its undo history', async ({ page }) => {
  const { editor, getButton } = await openEditor(page, { 'Program.cs': 'one', 'Other.cs': 'two' });
  await editor.type('1');
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByTestId('file-sidebar')).toBeVisible();
  await getButton('Undo').click();
  await editor.expectText('one');
});
