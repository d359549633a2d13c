import { readFileSync } from 'node:fs';

import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import {
  answerPermission,
  createExampleSeed,
  createFrameworkSeed,
  dragAcross,
  playProject,
} from './support/play';
import { openSeededProject } from './support/projects';

test('acceptance 7: Play shows the program full screen, and Close returns to the same cursor', async ({
  page,
}) => {
  await openSeededProject(page, createExampleSeed('ui/01-counter.csx'));
  const editor = getEditor(page);
  await editor.expectRunState('Running');
  await editor.moveCursor(7, 5);
  const view = page.getByTestId('run-screen').getByTestId('program-view');

  await page.getByRole('button', { name: 'Play' }).click();
  await view.getByRole('button', { name: '+' }).click();
  await expect(view.getByText('1', { exact: true })).toBeVisible();
  expect(await view.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByTestId('run-screen')).toBeHidden();
  expect(await editor.getCursor()).toEqual({ line: 7, column: 5 });

  // The count survives, so neither Play nor Close restarted the program.
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(view.getByText('1', { exact: true })).toBeVisible();
});

test('acceptance 10: denying health access shows the message in the console', async ({ page }) => {
  await openSeededProject(page, createExampleSeed('sensors/02-step-counter.csx'));
  await expect(page.getByTestId('permission-card')).toContainText(
    '“Step counter” wants to read your health data',
  );
  await answerPermission(page, 'Don’t allow');

  const programConsole = page.getByTestId('console');
  await expect(programConsole).toContainText('This program is not allowed to read your health data.');
  await expect(programConsole).toContainText('Turn on “Health data” in Settings.');
  await getEditor(page).expectRunState('Running');

  await programConsole.getByRole('button', { name: 'Open Settings' }).click();
  await page.getByRole('switch', { name: 'Health data' }).click();
  await page.getByRole('button', { name: 'Close Permissions' }).click();
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(page.getByTestId('run-screen').getByText('of 10,000 steps today')).toBeVisible();
});

test('a slow program loses neither typed characters nor the cursor, and a long list scrolls to its end', async ({
  page,
}) => {
  const view = await playProject(
    page,
    createFrameworkSeed(`
      var entry = new Entry("Name"); var echo = new Label();
      entry.TextChanged += (_, text) => { Thread.Sleep(40); echo.Text = $"<{text}>"; };
      var list = new ListView<int>(Enumerable.Range(1, 10_000), number => new Label($"Row {number}"));
      App.Show(new VerticalStackLayout(entry, echo, list));`),
  );
  const entry = view.getByRole('textbox', { name: 'Name' });
  await entry.pressSequentially('The end');
  for (let count = 0; count < 3; count++) await entry.press('ArrowLeft');
  await page.keyboard.type('very last ');
  await expect(view.getByText('<The very last end>')).toBeVisible();
  await expect(entry).toHaveValue('The very last end');

  await view.getByRole('list').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await expect(view.getByText('Row 10000')).toBeInViewport();
  expect(await view.getByRole('listitem').count()).toBeLessThan(60);
});

test('a stroke on the drawing pad is drawn, and shared as a PNG file', async ({ page }) => {
  const view = await playProject(page, createExampleSeed('ui/04-drawing-pad.csx'));
  await expect(view.locator('svg')).toBeVisible();
  await dragAcross(view.locator('svg'), [
    [0.5, 0.5],
    [0.75, 0.25],
  ]);
  await expect(view.locator('path')).toHaveAttribute(
    'd',
    /^M(179|180)[\d.]* (269|270).*L(269|270)[\d.]* (134|135)[\d.]*$/,
  );

  const download = page.waitForEvent('download');
  await view.getByRole('button', { name: 'Share' }).click();
  await answerPermission(page, 'Allow');
  const png = readFileSync(await (await download).path());
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
    'PNG',
    400,
    600,
  ]);
});

test('the spirit level follows the simulated tilt', async ({ page }) => {
  const view = await playProject(page, createExampleSeed('sensors/01-spirit-level.csx'));
  await answerPermission(page, 'Allow');
  await expect(view.getByText('Level', { exact: true })).toBeVisible();
  await page.getByTestId('simulated-tilt').click({ position: { x: 60, y: 38 } });
  await expect(view.getByText('Tilted')).toBeVisible();
});

test('an exception in a handler and an oversized view each show their cause, and the app lives on', async ({
  page,
}) => {
  const view = await playProject(
    page,
    createFrameworkSeed(`
      var stack = new VerticalStackLayout(new Button("Throw", () => throw new Exception("No luck")));
      stack.Add(new Button("Flood", () => { for (var index = 0; index < 5000; index++) stack.Add(new Card()); }));
      stack.Add(new Label($"Run {Guid.NewGuid()}"));
      App.Show(stack);`),
  );
  const runLabel = view.getByText(/^Run /);
  const firstRunText = await runLabel.textContent();
  await view.getByRole('button', { name: 'Throw' }).click();
  await expect(page.getByTestId('run-banner')).toContainText(/No luck.*line 10/);

  // The crashed run's views stay on screen until the next run replaces them.
  await page.getByRole('button', { name: 'Run again' }).click();
  await expect(runLabel).not.toHaveText(firstRunText);
  await view.getByRole('button', { name: 'Flood' }).click();
  await expect(view.getByRole('alert')).toContainText('more than 5,000 views');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByTestId('editor-screen')).toBeVisible();
});
