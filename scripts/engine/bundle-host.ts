import { join } from 'node:path';
import { build } from 'esbuild';

import { NODE_WORKER_PATH } from '../../packages/engine-host/src/node/engine-paths';
import { ROOT_DIRECTORY } from './part-cache';

const SOURCE_DIRECTORY = join(ROOT_DIRECTORY, 'packages/engine-host/src');

/** Older than any web view that runs .NET, so that an outdated one can still report what it lacks. */
const BROWSER_TARGET = 'es2020';

/** Bundles the engine host's TypeScript. This takes less time than deciding whether it is stale. */
export async function bundleHost(engineDirectory: string): Promise<void> {
  await Promise.all([
    build({
      entryPoints: {
        index: join(SOURCE_DIRECTORY, 'browser/index.html'),
        page: join(SOURCE_DIRECTORY, 'browser/page.ts'),
        worker: join(SOURCE_DIRECTORY, 'browser/browser-worker.ts'),
      },
      loader: { '.html': 'copy' },
      outdir: engineDirectory,
      bundle: true,
      format: 'esm',
      minify: true,
      target: BROWSER_TARGET,
    }),
    build({
      entryPoints: [join(SOURCE_DIRECTORY, 'node/node-worker.ts')],
      outfile: NODE_WORKER_PATH,
      bundle: true,
      format: 'esm',
      platform: 'node',
    }),
  ]);
}
