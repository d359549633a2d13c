import { parentPort, workerData } from 'node:worker_threads';

import { startWorker } from '../worker/start-worker';
import { createNodeFiles } from './node-files';
import type { NodeWorkerData } from './node-platform';

const { role, engineDirectory } = workerData as NodeWorkerData;

await startWorker(
  role,
  {
    postMessage: (message, transfer) => parentPort?.postMessage(message, transfer),
    addMessageListener: (listener) => parentPort?.on('message', listener),
  },
  createNodeFiles(engineDirectory),
);
