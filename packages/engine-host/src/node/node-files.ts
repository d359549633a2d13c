import { createReadStream, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { EngineFiles } from '../platform';

const STREAM_CHUNK_SIZE = 4 * 1024 * 1024;

export function createNodeFiles(engineDirectory: string): EngineFiles {
  const resolvePath = (path: string) => join(engineDirectory, path);
  return {
    getUrl: (path) => pathToFileURL(resolvePath(path)).href,
    read: (path) => readFile(resolvePath(path)),
    readStream: (path) =>
      Promise.resolve(createReadStream(resolvePath(path), { highWaterMark: STREAM_CHUNK_SIZE })),
    readSync: (path) => readFileSync(resolvePath(path)),
  };
}
