import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';

import { NODE_BUNDLE_DIRECTORY } from '../../packages/engine-host/src/node/engine-paths';
import { ROOT_DIRECTORY } from './part-cache';

/** Writes only changed files, because another process may be starting a worker from them. */
async function writeBundles(options: BuildOptions): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: join(ROOT_DIRECTORY, 'packages/engine-host/src'),
    bundle: true,
    format: 'esm',
    ...options,
    write: false,
  });
  for (const { path, contents } of outputFiles) {
    const previousContents = await readFile(path).catch(() => null);
    if (previousContents?.equals(contents)) continue;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, contents);
  }
}

/** Bundles the engine host's TypeScript. This takes less time than deciding whether it is stale. */
export async function bundleHost(engineDirectory: string): Promise<void> {
  await Promise.all([
    writeBundles({
      entryPoints: {
        index: 'browser/index.html',
        page: 'browser/page.ts',
        worker: 'browser/browser-worker.ts',
      },
      outdir: engineDirectory,
      loader: { '.html': 'copy' },
      minify: true,
      // Older than any web view that runs .NET, so that an outdated one can still report what it lacks.
      target: 'es2020',
    }),
    writeBundles({
      entryPoints: { 'node-worker': 'node/node-worker.ts', stdio: 'stdio.ts' },
      outdir: NODE_BUNDLE_DIRECTORY,
      platform: 'node',
    }),
  ]);
}
