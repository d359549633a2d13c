import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The built engine. The native module packages this directory, and the browser preview links to it. */
export const ENGINE_DIRECTORY = fileURLToPath(
  new URL('../../../../apps/mobile/modules/engine-host/generated/engine', import.meta.url),
);

/** The bundles for Node, which the app does not ship. It lies as deep as this file, so these paths hold there too. */
export const NODE_BUNDLE_DIRECTORY = fileURLToPath(new URL('../../dist/node', import.meta.url));
export const NODE_WORKER_PATH = join(NODE_BUNDLE_DIRECTORY, 'node-worker.js');
export const NODE_STDIO_PATH = join(NODE_BUNDLE_DIRECTORY, 'stdio.js');
