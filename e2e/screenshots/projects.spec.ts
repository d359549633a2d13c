import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { captureScreenshots, expect, test } from '../support/app';
import { getEditor } from '../support/editor';
import { pickFiles, seedProjects, setDiskFull, writeStoredFiles } from '../support/projects';

const QUERY = '?engine=silent';
const HOUR_MS = 60 * 60 * 1000;

const PROJECT_XML = `<Project Sdk="Microsoft.NET.Sdk">
  <ItemGroup>
    <PackageReference Include="Newtonsoft.Json" Version="13.0.3" />
    <Compile Include="..\\Shared\\Log.cs" />
    <Compile Remove="Old/**" />
  </ItemGroup>
</Project>`;
const PROGRAM =
  'var stock = new Inventory();\nstock.Add("Bolts", 120);\nstock.Add("Nuts", 80);\nConsole.WriteLine(stock.Total);\n';

const SEEDS = [
  {
    name: 'Inventory',
    files: { 'Program.cs': PROGRAM, 'Models/Item.cs': '', 'Models/Inventory.cs': '', 'prices.csv': '' },
  },
  { name: 'Prime sieve', files: { 'Main.fsx': '' }, ageMs: HOUR_MS / 4 },
  {
    name: 'Parser',
    files: { 'Tokens.fs': '', 'Syntax/Parser.fs': '', 'Program.fs': '' },
    ageMs: 5 * HOUR_MS,
  },
  {
    name: 'A project from the desktop with a very long name indeed',
    files: {
      'Desktop.csproj': PROJECT_XML,
      'Source/Infrastructure/Persistence/CustomerOrderRepositoryFactory.cs': '',
      'Old/Draft.cs': '',
    },
    entryPath: 'Source/Infrastructure/Persistence/CustomerOrderRepositoryFactory.cs',
    ageMs: 50 * HOUR_MS,
  },
  { name: 'Snake', files: { 'Main.csx': '#r "Twosharp.Game2D"\n' }, ageMs: 900 * HOUR_MS },
];

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('empty Home and New project', async ({ page }) => {
  await page.goto(`/${QUERY}`);
  await expect(page.getByText('No projects yet')).toBeVisible();
  await captureScreenshots(page, 'home-empty');
  await pressButton(page, 'New');
  await captureScreenshots(page, 'new-project');
  await page.keyboard.type('x'.repeat(61));
  await captureScreenshots(page, 'new-project-error-keyboard', { heightRatio: 0.6 });
});

test('Home', async ({ page }) => {
  await seedProjects(page, SEEDS);
  await page.goto(`/${QUERY}`);
  await expect(page.getByTestId('project-row')).toHaveCount(SEEDS.length);
  await captureScreenshots(page, 'home');
  await pressButton(page, 'Actions for Parser');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreenshots(page, 'home-menu');
});

test('Home with damaged data and no matches', async ({ page }) => {
  const [id] = await seedProjects(page, SEEDS);
  await writeStoredFiles(page, [[`projects/${id}/project.json`, '']]);
  await page.goto(`/${QUERY}`);
  await page.getByRole('textbox').fill('tetris');
  await captureScreenshots(page, 'home-damage-no-matches');
});

test('Project', async ({ page }) => {
  const [inventoryId, , parserId, desktopId] = await seedProjects(page, SEEDS);
  await page.goto(`/project/${desktopId}${QUERY}`);
  await expect(page.getByTestId('project-problems')).toBeVisible();
  await captureScreenshots(page, 'project-warnings');

  await page.goto(`/project/${parserId}${QUERY}`);
  await pressButton(page, /Compile order/);
  await captureScreenshots(page, 'project-compile-order');

  await page.goto(`/project/${inventoryId}${QUERY}`);
  await expect(page.getByTestId('file-row').first()).toBeVisible();
  await captureScreenshots(page, 'project');
  await pressButton(page, 'Add file');
  await page.keyboard.type('program');
  await captureScreenshots(page, 'project-new-file-error');
  await pressButton(page, 'Close New file');
  await pressButton(page, 'Actions for Models/Item.cs');
  await captureScreenshots(page, 'project-file-menu');
  await pressButton(page, /Move/);
  await captureScreenshots(page, 'project-move');
  await pressButton(page, /Close Move/);
  await pressButton(page, 'Actions for Models');
  await pressButton(page, /Delete/);
  await captureScreenshots(page, 'project-delete');
  await setDiskFull(page, true);
  await pressButton(page, 'Delete');
  await captureScreenshots(page, 'project-save-error');
});

test('Project with an image, and one that cannot be opened', async ({ page }) => {
  const files = { 'Main.csx': '', 'icon.png': await readFile('apps/mobile/assets/icon.png', 'base64') };
  const [imageId, newerId] = await seedProjects(page, [{ name: 'Sprites', files }, SEEDS[0]]);
  await writeStoredFiles(page, [[`projects/${newerId}/manifest.json`, '{"version":99,"data":{}}']]);
  await page.goto(`/project/${imageId}${QUERY}`);
  await pressButton(page, 'icon.png');
  await captureScreenshots(page, 'project-image');
  await page.goto(`/project/${newerId}${QUERY}`);
  await expect(page.getByText('newer version')).toBeVisible();
  await captureScreenshots(page, 'project-unreadable');
});

test('restoring a backup', async ({ page }) => {
  await seedProjects(page, SEEDS);
  await page.goto(`/settings${QUERY}`);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /Back up all/)]);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /Restore a backup/),
  ]);
  await chooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: await readFile(await download.path()),
  });
  await captureScreenshots(page, 'import-restore');
});

test('file history', async ({ page }) => {
  const [id] = await seedProjects(page, SEEDS);
  await page.goto(`/project/${id}${QUERY}`);
  await pressButton(page, 'Actions for Program.cs');
  await pressButton(page, /History/);
  await captureScreenshots(page, 'history-empty');
  await pressButton(page, /Close History/);
  await pressButton(page, 'Open editor');
  await getEditor(page).setText(PROGRAM.replace('120', '5'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Actions for Program.cs');
  await pressButton(page, /History/);
  await captureScreenshots(page, 'history');
  await page.getByTestId('file-version').last().click();
  await captureScreenshots(page, 'history-preview');
});

test('Import', async ({ page }) => {
  await seedProjects(page, SEEDS);
  await page.goto(`/${QUERY}`);
  await pickFiles(page, 'Import', { 'Program.cs': '', 'prices.csv': '' });
  await page.getByRole('radio', { name: 'Inventory' }).click();
  await captureScreenshots(page, 'import-destination');
  await pressButton(page, 'Import');
  await captureScreenshots(page, 'import-clash');
  await pressButton(page, 'Cancel');

  await pickFiles(page, 'Import', { 'Report.pdf': '' });
  await captureScreenshots(page, 'import-unsupported');
  await pickFiles(page, 'Choose another file', { 'Desktop.csproj': PROJECT_XML });
  await captureScreenshots(page, 'import-folder');
  await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose folder')]);
  await captureScreenshots(page, 'import-progress');
  await pressButton(page, 'Close Import');

  const paths = [
    'App/App.csproj',
    'App/Program.cs',
    'App/obj/Cache.cs',
    'App/App.config',
    'Tests/Tests.fsproj',
  ];
  const archive = zipSync(
    Object.fromEntries(paths.map((path) => [`shop-main/${path}`, strToU8(PROJECT_XML)])),
  );
  await pickFiles(page, 'Import', { 'shop-main.zip': archive });
  await captureScreenshots(page, 'import-projects');
  await pressButton(page, /App\.csproj/);
  await captureScreenshots(page, 'import-result');
});

test('Settings', async ({ page }) => {
  await seedProjects(page, SEEDS);
  await page.goto(`/settings${QUERY}`);
  await expect(page.getByTestId('code-sample')).toBeVisible();
  await captureScreenshots(page, 'settings');
  for (let size = 14; size < 28; size++) await pressButton(page, 'Increase font size');
  await captureScreenshots(page, 'settings-large-font');
  await page.getByText('Licences').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'settings-about');
  await pressButton(page, /Licences/);
  await captureScreenshots(page, 'settings-licences');
  await pressButton(page, /\.NET runtime/);
  await captureScreenshots(page, 'settings-licence');
});
