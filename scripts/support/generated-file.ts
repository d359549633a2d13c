import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from './root-directory';

/**
 * Writes `content` to `outputPath`, which is absolute or relative to the repository. An unchanged file is left
 * alone: the bundler would reload it, and another process may be starting a worker from it.
 */
export async function writeGeneratedFile(outputPath: string, content: Uint8Array): Promise<void> {
  const filePath = path.resolve(ROOT_DIRECTORY, outputPath);
  if (existsSync(filePath) && (await readFile(filePath)).equals(content)) return;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

export function writeGeneratedJson(outputPath: string, value: unknown): Promise<void> {
  return writeGeneratedFile(outputPath, Buffer.from(JSON.stringify(value)));
}
