// The features that ask the real compilers about the code.
import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import { pressUntil } from './support/long-press';
import { openSeededProject } from './support/projects';

const PROJECT_FILES = {
  'Program.cs': 'var area = Shapes.Square(4);\nConsole.WriteLine(Shapes.Square(area));',
  'Shapes.cs':
    'static class Shapes\n{\n    /// <summary>Multiplies a side by itself.</summary>\n    public static int Square(int side) => side * side;\n}',
};

test('definitions, references and an undoable rename work across files', async ({ page }) => {
  await openSeededProject(page, { files: PROJECT_FILES });
  const editor = getEditor(page);
  await editor.expectValue(1, '16');

  await editor.moveCursor(1, 20);
  await editor.chooseMenuItem('Go to definition');
  await editor.expectText(PROJECT_FILES['Shapes.cs']);
  await expect.poll(editor.getCursor).toEqual({ line: 4, column: 23 });

  await editor.pressKeys('Shift+F12');
  await page.getByTestId('references-sheet').getByRole('button', { name: 'Program.cs, line 2' }).click();
  await editor.expectText(PROJECT_FILES['Program.cs']);

  await editor.pressKeys('F2');
  await page.getByLabel('New name').fill('1st');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('rename-sheet').getByRole('alert')).toBeVisible();
  await page.getByLabel('New name').fill('Area');
  await page.getByRole('button', { name: 'Rename', exact: true }).click();
  await editor.expectText(PROJECT_FILES['Program.cs'].replaceAll('Square', 'Area'));
  await page.getByRole('tab', { name: 'Shapes.cs' }).click();
  await editor.expectText(PROJECT_FILES['Shapes.cs'].replace('Square', 'Area'));

  await page.getByRole('button', { name: 'Undo rename' }).click();
  await editor.expectText(PROJECT_FILES['Shapes.cs']);
  await page.getByRole('tab', { name: 'Program.cs' }).click();
  await editor.expectText(PROJECT_FILES['Program.cs']);
});

test('the compiler colours names, explains them and marks the current parameter', async ({ page }) => {
  const source = '/// <summary>Scales a size.</summary>\nint Scale(int size, int factor) => size * factor;\n';
  await openSeededProject(page, { files: { 'Main.csx': source } });
  const editor = getEditor(page);
  await expect(editor.getToken('factor', 1)).toHaveClass('syntax-parameter');

  await editor.moveCursor(3);
  await editor.type('Scale(');
  await expect(editor.frame.locator('.signature-parameter')).toHaveText('int size');
  await editor.type('1, ');
  await expect(editor.frame.locator('.signature-parameter')).toHaveText('int factor');
  await editor.type('2);');
  await expect(editor.frame.getByRole('tooltip')).toHaveCount(0);

  const docs = page.getByTestId('docs-panel');
  await pressUntil(editor.getToken('Scale', 1), () => expect(docs).toBeVisible());
  await expect(docs).toContainText('Scales a size.');
});

test('one tap adds a missing using, and another raises the language version', async ({ page }) => {
  await openSeededProject(page, {
    files: { 'Main.csx': 'var text = new StringBuilder();' },
    langVersion: '6',
  });
  const editor = getEditor(page);
  await editor.bubbles.getByRole('button', { name: 'using System.Text' }).click();
  await expect(editor.lines.first()).toHaveText('using System.Text;');

  await editor.setText('var pair = (1, 2);');
  await editor.bubbles.getByRole('button', { name: 'Use C# 7' }).click();
  await editor.expectValue(1, '(1, 2)');
});

test('one tap adds a missing open in F#', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.fsx': 'let length = StringBuilder("ab").Length' } });
  const editor = getEditor(page);
  await editor.bubbles.getByRole('button', { name: 'open System.Text' }).click();
  await expect(editor.inlineValues).toHaveText('2');
});
