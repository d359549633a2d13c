// From keystroke to result, on the real engine.
import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import { pressUntil } from './support/long-press';
import { createProject, openSeededProject } from './support/projects';
import { getWatch } from './support/watch';

const PROGRAM = `class Program
{
    static void Main()
    {
        var count = 2 + 3;
        System.Console.WriteLine(count);
    }
}`;

test('acceptance 1: a new C# script shows the value of a typed line', async ({ page }) => {
  await createProject(page);
  const editor = getEditor(page);
  await editor.expectRunState('Running');
  await editor.type('var x = 2 + 3;');
  const lastKeystrokeTime = Date.now();
  await expect(editor.inlineValues).toHaveText('5');
  // Recorded, not asserted: the time depends on the machine. `npm run benchmark` holds the target.
  test
    .info()
    .annotations.push({ type: 'keystroke to value', description: `${Date.now() - lastKeystrokeTime} ms` });
  await editor.expectText('var x = 2 + 3;');
});

test('acceptance 2: a deleted semicolon gets a bubble and marks the program stale', async ({ page }) => {
  await openSeededProject(page, { files: { 'Program.cs': PROGRAM } });
  const editor = getEditor(page);
  await editor.expectValue(5, '5');
  await editor.moveCursor(5);
  await editor.pressKeys('Backspace');
  await editor.expectBubble(5, /expected/);
  await editor.expectRunState('Error');
  await getWatch(page).open();
  await expect(page.getByTestId('watch-panel').getByText('stale', { exact: true })).toBeVisible();

  await editor.type(';');
  await editor.expectRunState('Running');
  await expect(editor.bubbles).toHaveCount(0);
  await expect(page.getByText('stale', { exact: true })).toHaveCount(0);
});

test('acceptance 3: an example builds and runs without a network', async ({ page, context, baseURL }) => {
  await context.route(
    (url) => url.origin !== new URL(baseURL).origin,
    (route) => route.abort(),
  );
  await page.goto('/examples');
  await page.getByTestId('example-variables').click();
  const editor = getEditor(page);
  await editor.expectRunState('Running');
  await editor.pressKeys('ControlOrMeta+End', 'Enter');
  await editor.type('var offline = 6 * 7007;');
  await expect(editor.inlineValues.last()).toHaveText('42042');
  await editor.expectRunState('Running');
});

test('acceptance 4: a tuple is an error in C# 6, and switching to 7 clears it', async ({ page }) => {
  await openSeededProject(page, { files: { 'Program.cs': PROGRAM }, langVersion: '6' });
  const editor = getEditor(page);
  await editor.expectValue(5, '5');
  await editor.moveCursor(5);
  await editor.type('\nvar pair = (count, 2);\ncount = pair.Item2;');
  await editor.expectBubble(6, 'language version');

  await editor.chooseMenuItem('Project settings');
  await page.getByRole('radio', { name: /7/ }).click();
  await page.getByRole('button', { name: 'Open editor' }).click();
  await editor.expectValue(6, /5, .*2/);
  await expect(editor.bubbles).toHaveCount(0);
});

test('acceptance 5: an F# script shows the value of a call', async ({ page }) => {
  await createProject(page, { language: 'F#' });
  const editor = getEditor(page);
  await editor.type('let sq x = x * x\nsq 4');
  await editor.expectValue(2, '16');
});

test('acceptance 8: a runaway loop is paused, and the editor stays responsive', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.csx': 'var x = 1;\n' } });
  const editor = getEditor(page);
  await editor.expectValue(1, '1');
  await editor.moveCursor(2);
  await editor.type('while(true){}');
  await editor.expectRunState('Paused');
  await expect(page.getByText('Program paused: possible infinite loop')).toBeVisible();

  await editor.setText('var x = 2;');
  await editor.expectValue(1, '2');
  await editor.expectRunState('Running');
});

test('acceptance 12: completion lists Math.Max with its signature and summary', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.csx': '' } });
  const editor = getEditor(page);
  await editor.type('Math.');
  const max = editor.getCompletion('Max');
  await expect(max).toContainText(/Max\(\w+ val1, \w+ val2\)/);
  await expect(max).toContainText('Returns the larger of two');

  const docs = page.getByTestId('docs-panel');
  await pressUntil(max, () => expect(docs).toBeVisible());
  await expect(docs).toContainText('Returns the larger of two');
  await editor.expectText('Math.');
});

test('completion lists List.map in F#, and Return accepts it', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.fsx': '' } });
  const editor = getEditor(page);
  await editor.type('List.');
  const map = editor.getCompletion('map');
  await expect(map).toContainText('mapping');
  await expect(map).toContainText('Builds a new collection');

  await editor.type('pairw');
  await expect(editor.completions).toHaveCount(1);
  await editor.pressKeys('Enter');
  await editor.expectText('List.pairwise');
});

test('an uncaught exception is a bubble at its line, whose stack frames lead to the callers', async ({
  page,
}) => {
  const source = 'int Divide(int a, int b)\n{\n    return a / b;\n}\nDivide(1, 0);';
  await openSeededProject(page, { files: { 'Main.csx': source } });
  const editor = getEditor(page);
  await editor.expectBubble(3, 'DivideByZeroException');
  await editor.expectRunState('Error');
  await editor.bubbles.getByRole('button', { name: 'Main.csx:5' }).click();
  await expect.poll(editor.getCursor).toEqual({ line: 5, column: 1 });
});

test('a dragged number changes the running program', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.csx': 'var area = 10 * 3;' } });
  const editor = getEditor(page);
  await editor.expectValue(1, '30');
  await editor.getToken('10').tap();
  const { x, y } = await editor.frame.locator('.active-number').boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 4, y: y + 8 }],
  });
  for (const distance of [20, 30, 42]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + 4 + distance, y: y + 8 }],
    });
  }
  await editor.expectValue(1, '45');
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await editor.frame.getByRole('button', { name: 'Decrease number' }).click();
  await editor.expectText('var area = 14 * 3;');
  await editor.expectValue(1, '42');
});
