// Usage: take-snapshot.ts <language> <engine directory> <output directory>
// A .NET runtime cannot be unloaded, so each snapshot is taken in a process of its own.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { languageSchema } from '@twosharp/protocol';
import { z } from 'zod';

import { getSnapshotChunkPath } from '../../packages/engine-host/src/engine-manifest';
import { createNodeFiles } from '../../packages/engine-host/src/node/node-files';
import { bootRuntime } from '../../packages/engine-host/src/worker/boot-runtime';
import { SNAPSHOT_INDEX_FILE_NAME } from './assemble-engine';

const [language, engineDirectory, outputDirectory] = z
  .tuple([languageSchema, z.string(), z.string()])
  .parse(process.argv.slice(2));

const runtime = await bootRuntime({ files: createNodeFiles(engineDirectory) }, language, { onEvent() {} });
await runtime.call('warmUp', '{}');
const { index, contents } = await runtime.takeSnapshot();

for (const [chunkIndex, content] of contents.entries()) {
  const path = join(outputDirectory, getSnapshotChunkPath(language, chunkIndex));
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}
await writeFile(join(outputDirectory, SNAPSHOT_INDEX_FILE_NAME), JSON.stringify(index));
