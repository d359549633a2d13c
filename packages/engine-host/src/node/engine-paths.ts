import { fileURLToPath } from 'node:url';

/** The built engine. The native module packages this directory, and the browser preview links to it. */
export const ENGINE_DIRECTORY = fileURLToPath(
  new URL('../../../../apps/mobile/modules/engine-host/generated/engine', import.meta.url),
);

/** The worker script for Node, which the app does not ship. */
export const NODE_WORKER_PATH = fileURLToPath(new URL('../../dist/node-worker.js', import.meta.url));
