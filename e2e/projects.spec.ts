import type { Page } from '@playwright/test';

import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import {
  createProject,
  openSeededProject,
  seedProjects,
  setDiskFull,
  writeStoredFiles,
} from './support/projects';

// These tests need no compiler.
const HOME_URL = '/?engine=silent';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function chooseAction(page: Page, subject: string, action: string) {
  await getButton(page, `Actions for ${subject}`).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

async function submitName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.keyboard.press('Enter');
}

test('acceptance 11: a project deleted by a swipe stays deleted after reopening', async ({ page }) => {
  await seedProjects(page, [{ name: 'Doomed', files: { 'Main.csx': 'var x = 1;' } }]);
  await page.goto(HOME_URL);
  const box = await page.getByTestId('project-row').boundingBox();

  await page.mouse.move(box.x + 200, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, box.y + 30, { steps: 10 });
  await page.mouse.up();
  await getButton(page, 'Delete Doomed').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No projects yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('Home searches, renames and duplicates, and refuses a name that differs only in case', async ({
  page,
}) => {
  await seedProjects(page, [
    { name: 'Primes', files: { 'Main.fsx': '' }, ageMs: 5000 },
    { name: 'Snake', files: { 'Main.csx': '' } },
  ]);
  await page.goto(HOME_URL);
  const rows = page.getByTestId('project-row');
  await expect(rows).toHaveText([/Snake/, /Primes/]);

  await chooseAction(page, 'Primes', 'Rename');
  await submitName(page, 'SNAKE');
  await expect(page.getByText('You already have a project named “Snake”.')).toBeVisible();
  await submitName(page, 'Sieve');
  await chooseAction(page, 'Sieve', 'Duplicate');
  await expect(rows).toHaveCount(3);
  await page.getByRole('textbox', { name: 'Search projects' }).fill('sieve');

  await expect(rows).toHaveText([/Sieve copy/, /Sieve/]);
});

test('files can be added, moved, reordered and deleted, and the result survives a restart', async ({
  page,
}) => {
  await page.goto(HOME_URL);
  await createProject(page, { name: 'Shapes', language: 'F#', kind: 'Project' });
  for (const name of ['Circle', 'Square', 'Unused']) {
    await getButton(page, 'Add file').click();
    await submitName(page, name);
  }
  await chooseAction(page, 'Circle.fs', 'Move');
  await getButton(page, /New folder/).click();
  await submitName(page, 'Models');
  await chooseAction(page, 'Unused.fs', 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await getButton(page, /Compile order/).click();
  await getButton(page, 'Move Square.fs up').click();
  await getButton(page, 'Close Compile order').click();
  // Storage is sequential, so the export ends after every earlier write.
  await Promise.all([page.waitForEvent('download'), getButton(page, 'Export').click()]);

  await page.goto(`${page.url()}?engine=silent`);
  await expect(page.getByTestId('file-row')).toHaveText([
    /Models/,
    /Circle\.fs/,
    /Program\.fs/,
    /Square\.fs/,
  ]);
  await getButton(page, /Compile order/).click();
  await expect(page.getByTestId('compile-order-row')).toHaveText([/Square/, /Models\/Circle/, /Program/]);
});

test('resizing keeps an open sheet, and the sidebar switches projects without stacking them', async ({
  page,
}) => {
  await seedProjects(page, [
    { name: 'First', files: { 'First.cs': '' } },
    { name: 'Second', files: { 'Second.cs': '' } },
  ]);
  await page.goto(HOME_URL);
  await page.getByTestId('new-project').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Half typed');

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByTestId('sidebar')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Half typed');
  await getButton(page, 'Close New project').click();

  for (const name of ['Second', 'First']) {
    await page.getByTestId('project-row').filter({ hasText: name }).click();
    await expect(page.getByTestId('file-row')).toContainText(name);
  }
  await expect(page.getByTestId('project-screen')).toHaveCount(1);
});

test('with 500 projects and 500 files, the lists draw only the rows near the screen', async ({ page }) => {
  const numbers = Array.from({ length: 500 }, (_, index) => index);
  const files = Object.fromEntries(numbers.map((number) => [`File${number}.cs`, '']));
  await seedProjects(page, [
    ...numbers.map((number) => ({ name: `Script ${number}`, files: { 'Main.csx': '' } })),
    { name: 'Large', files, ageMs: 60_000 },
  ]);
  await page.goto(HOME_URL);
  await expect(page.getByTestId('project-row').first()).toBeVisible();
  expect(await page.getByTestId('project-row').count()).toBeLessThan(100);

  await page.getByRole('textbox', { name: 'Search projects' }).fill('large');
  await getButton(page, /^Large/).click();
  await getButton(page, 'Show 480 more').click();

  await expect(getButton(page, 'File25.cs')).toBeAttached();
  expect(await page.getByTestId('file-row').count()).toBeLessThan(150);
});

test('a failed save is shown, keeps the text, and succeeds on retry', async ({ page }) => {
  await page.goto(HOME_URL);
  await createProject(page);
  const editor = getEditor(page);
  await setDiskFull(page, true);
  await editor.setText('var precious = 1;');
  await expect(page.getByText(/out of storage/).filter({ visible: true })).toBeVisible();
  await getButton(page, 'Back').click();

  await setDiskFull(page, false);
  await page.getByTestId('save-error').getByRole('button').click();
  await expect(page.getByTestId('save-error')).toBeHidden();
  await page.goto(HOME_URL);
  await page.getByTestId('project-row').click();

  await editor.expectText('var precious = 1;');
});

test('a framework switched on from the Editor appears in the script, in the same Editor', async ({
  page,
}) => {
  await openSeededProject(page, { files: { 'Main.csx': 'var x = 1;' } }, '?engine=silent');
  const editor = getEditor(page);

  await editor.chooseMenuItem('Project settings');
  await page.getByRole('switch', { name: 'Twosharp.Drawing' }).click();
  await getButton(page, 'Open editor').click();

  await editor.expectText('#r "Twosharp.Drawing"\nvar x = 1;');
  await expect(page.getByTestId('editor-screen')).toHaveCount(1);
});

test('an earlier version can be previewed and restored', async ({ page }) => {
  const [id] = await seedProjects(page, [{ files: { 'Program.cs': '// The good version' } }]);
  await page.goto(`/project/${id}?engine=silent`);
  await getButton(page, 'Open editor').click();
  const editor = getEditor(page);
  await editor.setText('// A mistake');
  await getButton(page, 'Back').click();

  await chooseAction(page, 'Program.cs', 'History');
  await page.getByTestId('file-version').last().click();
  await expect(page.getByTestId('file-preview')).toContainText('// The good version');
  await getButton(page, 'Restore this version').click();
  await getButton(page, 'Open editor').click();

  await editor.expectText('// The good version');
});

test('a damaged project is recovered and reported, and the others are untouched', async ({ page }) => {
  const [id] = await seedProjects(page, [
    { name: 'Damaged', files: { 'Main.csx': 'var survivor = 1;' } },
    { name: 'Healthy', files: { 'Main.csx': '' } },
  ]);
  await writeStoredFiles(page, [[`projects/${id}/project.json`, '{"version":1,"da']]);
  await page.goto(HOME_URL);

  await expect(page.getByTestId('damage-notice')).toContainText('Recovered project');
  await expect(page.getByTestId('project-row')).toHaveText([/Recovered project/, /Healthy/]);
  await page.getByTestId('project-row').first().click();
  await getEditor(page).expectText('var survivor = 1;');
});

test('settings apply at once, and About shows the licences of the compilers', async ({ page }) => {
  await page.goto(HOME_URL);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await getButton(page, 'Increase font size').click();
  await expect(page.getByTestId('code-sample').getByText('Sqrt')).toHaveCSS('font-size', '15px');
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(page.getByTestId('settings-screen')).toHaveCSS('background-color', 'rgb(251, 252, 254)');
  await getButton(page, /Licences/).click();
  await getButton(page, /\.NET runtime/).click();
  await expect(page.getByText(/Permission is hereby granted/).first()).toBeVisible();
});
