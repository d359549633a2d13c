import type { Page } from '@playwright/test';

import type { DraftOptions } from '../../apps/mobile/src/features/projects/model/drafts';
import { expect } from './app';
import { requireAppModule } from './app-module';

const { createDraft, instantiateDraft, toFileDraft } = requireAppModule('src/features/projects/model/drafts');
const { DocumentStore } = requireAppModule('src/features/projects/storage/document-store');
const { ProjectRepository } = requireAppModule('src/features/projects/storage/project-repository');
const { createMemoryFileStore } = requireAppModule('dev/file-store');

export interface ProjectSeed extends DraftOptions {
  name?: string;
  /** Text by path. The extensions decide the language and the kind; a project file is added if there is none. */
  files: Record<string, string>;
  /** How long ago the project was edited and opened. */
  ageMs?: number;
}

/** Writes into the preview's file store. Null creates a directory. The next `page.goto` starts the app on it. */
export async function writeStoredFiles(page: Page, records: [path: string, text: string | null][]) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(async (json) => {
    const request = indexedDB.open('twosharp');
    request.onupgradeneeded = () => request.result.createObjectStore('files');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    for (const [path, text] of JSON.parse(json)) {
      transaction
        .objectStore('files')
        .put([path, text === null ? null : new TextEncoder().encode(text)], path);
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, JSON.stringify(records));
}

/** Returns the text of every file in the preview's file store, by path. */
export function readStoredFiles(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const openRequest = indexedDB.open('twosharp');
    await new Promise((resolve) => (openRequest.onsuccess = resolve));
    const request = openRequest.result.transaction('files').objectStore('files').getAll();
    await new Promise((resolve) => (request.onsuccess = resolve));
    return Object.fromEntries(
      request.result.flatMap(([path, bytes]) => (bytes ? [[path, new TextDecoder().decode(bytes)]] : [])),
    );
  });
}

/** Stores projects without starting the app, and returns their ids. */
export async function seedProjects(page: Page, seeds: ProjectSeed[]): Promise<string[]> {
  const projects = seeds.map(({ name = 'Sample', files, ageMs = 0, ...options }) => {
    const drafts = Object.entries(files).map(([path, content]) =>
      toFileDraft({ path, content, encoding: /\.(png|jpg)$/.test(path) ? 'base64' : undefined }),
    );
    const time = Date.now() - ageMs;
    const times = { createdAt: time, updatedAt: time, lastOpenedAt: time };
    return instantiateDraft({ ...createDraft(name, drafts, options), times });
  });
  const fileStore = createMemoryFileStore();
  await new ProjectRepository(new DocumentStore(fileStore), () => {}).create(projects);
  await writeStoredFiles(
    page,
    fileStore.getRecords().map(([path, bytes]) => [path, bytes && Buffer.from(bytes).toString()]),
  );
  return projects.map(({ record }) => record.id);
}

/** Stores a project and starts the app in its Editor. `query` is for the dev entry, such as `?engine=canned`. */
export async function openSeededProject(page: Page, seed: ProjectSeed, query = ''): Promise<string> {
  const [id] = await seedProjects(page, [seed]);
  await page.goto(`/editor/${id}${query}`);
  await expect(page.getByTestId('editor-screen')).toBeVisible();
  return id;
}

interface NewProject {
  name?: string;
  language?: 'C#' | 'F#';
  kind?: 'Script' | 'Project';
}

/** Creates a project from Home, as a user does. A script ends in the Editor, and a project on its Project screen. */
export async function createProject(page: Page, { name, language = 'C#', kind = 'Script' }: NewProject = {}) {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByTestId('new-project').click();
  const sheet = page.getByTestId('new-project-sheet');
  if (name) await sheet.getByRole('textbox', { name: 'Name' }).fill(name);
  await sheet.getByRole('radio', { name: language }).click();
  await sheet.getByRole('radio', { name: kind }).click();
  await sheet.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByTestId(kind === 'Script' ? 'editor-screen' : 'project-screen')).toBeVisible();
}

/** Presses the button that opens the document picker, and picks files with the given contents. */
export async function pickFiles(page: Page, buttonName: string, files: Record<string, string | Uint8Array>) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Makes every write fail, as on a full disk, or work again. */
export async function setDiskFull(page: Page, isFull: boolean) {
  await page.evaluate((value) => sessionStorage.setItem('isDiskFull', value), isFull ? 'true' : '');
}
