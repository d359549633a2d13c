import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';

import { NODE_BUNDLE_DIRECTORY } from '../../packages/engine-host/src/node/engine-paths';
import { writeGeneratedFile } from '../support/generated-file';
import { ROOT_DIRECTORY } from '../support/root-directory';

async function writeBundles(options: BuildOptions): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: join(ROOT_DIRECTORY, 'packages/engine-host/src'),
    bundle: true,
    format: 'esm',
    ...options,
    write: false,
  });
  for (const { path, contents } of outputFiles) await writeGeneratedFile(path, contents);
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
