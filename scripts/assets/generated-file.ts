import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** Writes `value` as JSON, relative to the repository. An unchanged file is left alone, so the bundler does not reload. */
export async function writeGeneratedJson(outputPath: string, value: unknown): Promise<void> {
  const filePath = path.resolve(REPOSITORY_ROOT, outputPath);
  const json = JSON.stringify(value);
  if (existsSync(filePath) && (await readFile(filePath, 'utf8')) === json) return;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, json);
}
