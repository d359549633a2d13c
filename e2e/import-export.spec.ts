import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import { playProject } from './support/play';
import { pickFiles, seedProjects } from './support/projects';

// Import and export work without the engine.
const QUERY = '?engine=unavailable';
const PROJECT_XML = '<Project Sdk="Microsoft.NET.Sdk">\r\n  <!-- Kept -->\r\n</Project>\r\n';

const getSheet = (page: Page) => page.getByTestId('import-sheet');
const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('acceptance 9: importing a clashing Main.cs and keeping both creates Main-1.cs', async ({ page }) => {
  await seedProjects(page, [{ name: 'Target', files: { 'Main.cs': '// Original' } }]);
  await page.goto(`/${QUERY}`);

  await pickFiles(page, 'Import', { 'Main.cs': '// Imported' });
  await getSheet(page).getByRole('radio', { name: 'Target' }).click();
  await pressButton(page, 'Import');
  await expect(getSheet(page).getByRole('button', { name: 'Replace' })).toBeVisible();
  await pressButton(page, /Keep both/);
  await pressButton(page, 'Open');

  await expect(page.getByTestId('file-row')).toHaveText([/Main-1\.cs/, /Main\.cs/]);
  await pressButton(page, 'Main-1.cs');
  await getEditor(page).expectText('// Imported');
});

test('an unsupported file is rejected by name', async ({ page }) => {
  await page.goto(`/${QUERY}`);

  await pickFiles(page, 'Import', { 'Tool.dll': 'MZ' });

  await expect(page.getByTestId('import-error')).toContainText(/Unsupported file type.*Tool\.dll/);
});

test('a project chosen from a zip keeps its line endings through an edit and an export', async ({ page }) => {
  await page.goto(`/${QUERY}`);
  const archive = zipSync({
    'repo/App/App.csproj': strToU8(PROJECT_XML),
    'repo/App/Program.cs': strToU8('\uFEFF// One\r\n// Two\r\n'),
    'repo/App/obj/project.assets.json': strToU8('{}'),
    'repo/Tests/Tests.csproj': strToU8(PROJECT_XML),
  });

  await pickFiles(page, 'Import', { 'repo.zip': archive });
  await pressButton(page, /App\.csproj/);
  await expect(getSheet(page)).toContainText('obj/');
  await pressButton(page, 'Open');
  await pressButton(page, 'Open editor');
  await getEditor(page).setText('// One\n// Edited\n');
  await pressButton(page, 'Back');
  const { name, bytes } = await downloadFile(page, 'Export');

  const entries = unzipSync(bytes);
  expect(name).toBe('App.zip');
  expect(strFromU8(entries['App/App.csproj'])).toBe(PROJECT_XML);
  expect(Buffer.from(entries['App/Program.cs']).toString()).toBe('\uFEFF// One\r\n// Edited\r\n');
});

test('a picked project file leads to picking its directory', async ({ page }, testInfo) => {
  const directory = testInfo.outputPath('App');
  await mkdir(`${directory}/Models`, { recursive: true });
  await writeFile(`${directory}/App.csproj`, PROJECT_XML);
  await writeFile(`${directory}/Models/Player.cs`, 'class Player {}');
  await page.goto(`/${QUERY}`);

  await pickFiles(page, 'Import', { 'App.csproj': PROJECT_XML });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose folder')]);
  await chooser.setFiles(directory);
  await pressButton(page, 'Open');

  await expect(page.getByTestId('file-row')).toHaveText([/Models/, /Player\.cs/]);
});

function openFromAnotherApp(page: Page, name: string, content: string) {
  return page.evaluate(
    (file) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([file.content], file.name));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, content },
  );
}

test('a file opened from another app becomes a script', async ({ page }) => {
  await page.goto(`/${QUERY}`);
  await expect(page.getByText('No projects yet')).toBeVisible();

  await openFromAnotherApp(page, 'Ответ.FSX', 'let answer = 42');
  await expect(getSheet(page).getByRole('radio', { name: 'New F# script' })).toBeChecked();
  await pressButton(page, 'Import');
  await pressButton(page, 'Open');

  await getEditor(page).expectText('let answer = 42');
});

test('the Run screen resumes after a file from another app was opened above it', async ({ page }) => {
  await playProject(page, { files: { 'Main.csx': '' } }, '?engine=canned');
  const runAgainButton = page.getByTestId('run-screen').getByRole('button', { name: 'Run again' });
  await expect(runAgainButton).toBeVisible();

  await openFromAnotherApp(page, 'Other.csx', 'var other = 1;');
  await pressButton(page, 'Import');
  await pressButton(page, 'Open');
  await getEditor(page).expectText('var other = 1;');
  await pressButton(page, 'Back');

  await expect(runAgainButton).toBeVisible();
});

test('a backup made in Settings is restored by Import', async ({ page }) => {
  await seedProjects(page, [
    { name: 'Newer', files: { 'Main.csx': '' } },
    { name: 'Older', files: { 'Program.fs': '' }, ageMs: 5000 },
  ]);
  await page.goto(`/settings${QUERY}`);
  const { name, bytes } = await downloadFile(page, /Back up all projects/);
  await page.getByRole('tab', { name: 'Projects' }).click();

  await pickFiles(page, 'Import', { [name]: bytes });
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');

  await expect(page.getByTestId('project-row')).toHaveText([/Newer 2/, /Newer/, /Older 2/, /Older/]);
});
