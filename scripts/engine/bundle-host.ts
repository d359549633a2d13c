import { join } from 'node:path';
import { build } from 'esbuild';

import { NODE_WORKER_PATH } from '../../packages/engine-host/src/node/engine-paths';
import { ROOT_DIRECTORY } from './part-cache';

const SOURCE_DIRECTORY = join(ROOT_DIRECTORY, 'packages/engine-host/src');

/** The oldest web views that can run the .NET runtime. */
const BROWSER_TARGETS = ['safari16.4', 'chrome97'];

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
      target: BROWSER_TARGETS,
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
