import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** Writes `content`, relative to the repository. An unchanged file is left alone, so the bundler does not reload. */
export async function writeGeneratedFile(outputPath: string, content: Buffer): Promise<void> {
  const filePath = path.resolve(REPOSITORY_ROOT, outputPath);
  if (existsSync(filePath) && content.equals(await readFile(filePath))) return;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

export function writeGeneratedJson(outputPath: string, value: unknown): Promise<void> {
  return writeGeneratedFile(outputPath, Buffer.from(JSON.stringify(value)));
}
