import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { EngineFiles } from '../platform';

export function createNodeFiles(engineDirectory: string): EngineFiles {
  const resolvePath = (path: string) => join(engineDirectory, path);
  return {
    getUrl: (path) => pathToFileURL(resolvePath(path)).href,
    read: (path) => readFile(resolvePath(path)),
    readSync: (path) => readFileSync(resolvePath(path)),
  };
}
