import type { Page } from '@playwright/test';

import { captureScreenshots, expect, test } from '../support/app';
import { getEditor } from '../support/editor';
import { openSeededProject, setDiskFull, writeStoredFiles } from '../support/projects';
import { getWatch } from '../support/watch';

/** The share of the window that is left above a phone's keyboard. */
const WITH_KEYBOARD = { heightRatio: 0.56 };

const SCRIPT = `// Compound interest, year by year
var balance = 1000m;
var rate = 0.05m;

for (var year = 1; year <= 10; year++)
{
    balance = Grow(balance, rate);
}

var squares = Enumerable.Range(1, 8).Select(n => n * n).ToList();
Console.WriteLine($"After ten years: {balance:F2}");

/// <summary>Adds one year of interest.</summary>
decimal Grow(decimal amount, decimal rate)
{
    return Math.Round(amount * (1 + rate), 2);
}
`;

const FSHARP_SCRIPT = `type Shape =
    | Circle of radius: float
    | Square of side: float

let area shape =
    match shape with
    | Circle radius -> 3.14 * radius ** 2.0
    | Square side -> side * side

let shapes = [ Circle 1.0; Square 2.0 ]
shapes |> List.sumBy area
`;

const PROJECT_FILES = {
  'Program.cs': 'var cart = new Cart();\ncart.Add(4.5m);\nConsole.WriteLine(cart.Total);\n',
  'Models/Cart.cs':
    'class Cart\n{\n    public decimal Total { get; private set; }\n\n    public void Add(decimal price) => Total += price;\n}\n',
  'Models/AVeryLongFileNameForTheDiscountRulesEngine.cs': 'class Discounts { }\n',
  'prices.txt': 'tea 4.5\n',
};

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

test('a running script and its assistance', async ({ page }) => {
  await openSeededProject(page, { name: 'Savings', files: { 'Main.csx': SCRIPT } });
  const editor = getEditor(page);
  await editor.expectValue(2, '1000');
  await captureScreenshots(page, 'editor/running');

  await editor.getToken('0.05m').click();
  await captureScreenshots(page, 'editor/number-dial', WITH_KEYBOARD);

  await editor.moveCursor(4);
  await editor.type('Math.');
  await expect(editor.completions.first()).toBeVisible();
  await captureScreenshots(page, 'editor/completion', WITH_KEYBOARD);

  await editor.type('Round(rate, ');
  await expect(editor.frame.getByRole('tooltip')).toBeVisible();
  await captureScreenshots(page, 'editor/signature-help', WITH_KEYBOARD);

  await editor.type('2);');
  await getWatch(page).open();
  await captureScreenshots(page, 'editor/watch');

  await press(page, 'Watch balance');
  await editor.focus();
  await captureScreenshots(page, 'editor/watch-above-keyboard', WITH_KEYBOARD);
});

test('an F# script', async ({ page }) => {
  await openSeededProject(page, { name: 'Shapes', files: { 'Main.fsx': FSHARP_SCRIPT } });
  await getEditor(page).expectValue(11, /7\.14/);
  await captureScreenshots(page, 'editor/fsharp');
});

test('faults', async ({ page }) => {
  await openSeededProject(page, { name: 'Savings', files: { 'Main.csx': SCRIPT } });
  const editor = getEditor(page);
  await editor.expectValue(2, '1000');
  await editor.moveCursor(4);
  await editor.paste('var text = new StringBuilder();\nint\u00a0count = "three";');
  await expect(editor.bubbles.getByRole('button', { name: 'using System.Text' })).toBeVisible();
  await captureScreenshots(page, 'editor/errors');
  await press(page, /^Problems/);
  await captureScreenshots(page, 'editor/problems');
  await press(page, 'Close Problems');

  await editor.setText('int Divide(int a, int b)\n{\n    return a / b;\n}\n\nDivide(1, 0);');
  await editor.expectBubble(3, 'DivideByZero');
  await captureScreenshots(page, 'editor/crash');

  await setDiskFull(page, true);
  await editor.setText('var count = 0;\nwhile (true)\n{\n    count++;\n}');
  await editor.expectRunState('Paused');
  await captureScreenshots(page, 'editor/paused-and-unsaved');
  await captureScreenshots(page, 'editor/paused-above-keyboard', WITH_KEYBOARD);
});

test('a project and its navigation', async ({ page }) => {
  await openSeededProject(page, {
    name: 'A shopping cart with a name that is far too long to fit',
    files: PROJECT_FILES,
  });
  const editor = getEditor(page);
  await editor.expectRunState('Running');
  await press(page, 'Files');
  await captureScreenshots(page, 'editor/files');
  await press(page, /^Open Models\/AVery/);
  await press(page, 'Files');
  await press(page, 'Open Models/Cart.cs');
  await expect(editor.lines.first()).toHaveText('class Cart');
  await editor.moveCursor(3, 21);
  await press(page, 'More');
  await captureScreenshots(page, 'editor/menu');
  await press(page, 'Find references');
  await expect(page.getByTestId('references-sheet')).toBeVisible();
  await captureScreenshots(page, 'editor/references');
  await press(page, 'Close References to Total');

  await editor.chooseMenuItem('Rename symbol');
  await page.getByLabel('New name').fill('1st');
  await press(page, 'Rename');
  await captureScreenshots(page, 'editor/rename', WITH_KEYBOARD);
  await page.getByLabel('New name').fill('Sum');
  await press(page, 'Rename');
  await expect(page.getByTestId('editor-notice')).toBeVisible();
  await captureScreenshots(page, 'editor/renamed');

  await editor.chooseMenuItem('Search project');
  await page.getByLabel('Search text').fill('cart');
  await captureScreenshots(page, 'editor/search');
  await press(page, 'Close Search project');
  await editor.chooseMenuItem('Go to line');
  await captureScreenshots(page, 'editor/go-to-line', WITH_KEYBOARD);
  await press(page, 'Close Go to line');
  await press(page, 'Find and replace');
  await page.getByLabel('Find', { exact: true }).fill('decimal');
  await press(page, 'Replace and options');
  await captureScreenshots(page, 'editor/find', WITH_KEYBOARD);
});

test('a large font without wrapping, and auto-run off', async ({ page }) => {
  const settings = { version: 1, data: { fontSize: 24, wrapLines: false, autoRun: false } };
  await writeStoredFiles(page, [
    ['app', null],
    ['app/settings.json', JSON.stringify(settings)],
  ]);
  await openSeededProject(page, { name: 'Savings', files: { 'Main.csx': SCRIPT } });
  const editor = getEditor(page);
  await editor.expectRunState('Not running');
  await press(page, 'Run');
  await editor.expectValue(2, '1000');
  await editor.moveCursor(4);
  await editor.type('balance.');
  await expect(editor.completions.first()).toBeVisible();
  await captureScreenshots(page, 'editor/large-font');
});

test('without the engine or the project', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.csx': '' } }, '?engine=starting');
  await getEditor(page).expectRunState('Starting');
  await captureScreenshots(page, 'editor/starting');
  await openSeededProject(page, { files: { 'Main.csx': SCRIPT } }, '?engine=unavailable');
  await captureScreenshots(page, 'editor/unavailable');
  await page.goto('/editor/deleted?engine=silent');
  await expect(page.getByText('Project not found')).toBeVisible();
  await captureScreenshots(page, 'editor/missing');
});
