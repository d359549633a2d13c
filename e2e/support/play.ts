import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { type ProjectSeed, seedProjects } from './projects';

/** Returns a project that holds a bundled example, such as `ui/01-counter.csx`. */
export function createExampleSeed(path: string): ProjectSeed {
  const content = readFileSync(`examples/${path}`, 'utf8');
  const name = content.slice('// '.length, content.indexOf('\n'));
  return { name, files: { [basename(path).replace(/^\d+-/, '')]: content } };
}

/** Returns a C# script that references the UI and device frameworks on its first lines. */
export function createFrameworkSeed(code: string): ProjectSeed {
  const frameworks = ['Twosharp.UI', 'Twosharp.NativeUI', 'Twosharp.Drawing', 'Twosharp.Devices'];
  const header = [...frameworks.map((name) => `#r "${name}"`), ...frameworks.map((name) => `using ${name};`)];
  return { files: { 'Main.csx': [...header, code].join('\n') } };
}

/** Stores a project and starts the app on its Run screen. Returns the program's view. */
export async function playProject(page: Page, seed: ProjectSeed, query = ''): Promise<Locator> {
  const [id] = await seedProjects(page, [seed]);
  await page.goto(`/run/${id}${query}`);
  return page.getByTestId('program-view');
}

export async function answerPermission(page: Page, answer: 'Allow' | 'Don’t allow') {
  await page.getByTestId('permission-card').getByRole('button', { name: answer, exact: true }).click();
}

/** Drags the mouse through points given as fractions of the element's size. */
export async function dragAcross(element: Locator, points: [x: number, y: number][]) {
  const { x, y, width, height } = await element.boundingBox();
  const { mouse } = element.page();
  for (const [index, [fractionX, fractionY]] of points.entries()) {
    await mouse.move(x + fractionX * width, y + fractionY * height, { steps: 3 });
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}
