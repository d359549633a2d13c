import { Worker } from 'node:worker_threads';

import type { HostPlatform, WorkerRole } from '../platform';
import { ENGINE_DIRECTORY, NODE_WORKER_PATH } from './engine-paths';
import { createNodeFiles } from './node-files';

export interface NodeWorkerData {
  role: WorkerRole;
  engineDirectory: string;
}

export function createNodePlatform(engineDirectory = ENGINE_DIRECTORY): HostPlatform {
  return {
    files: createNodeFiles(engineDirectory),
    createWorker(role, listener) {
      const workerData: NodeWorkerData = { role, engineDirectory };
      const worker = new Worker(NODE_WORKER_PATH, { workerData, execArgv: [], stdout: true });
      // The process's standard output is reserved for protocol messages.
      worker.stdout.on('data', (chunk: Buffer) => process.stderr.write(chunk));

      let isTerminated = false;
      const terminate = () => {
        isTerminated = true;
        void worker.terminate();
      };
      let failure: Error | undefined;
      worker.on('message', (message) => isTerminated || listener.onMessage(message as never));
      // `error` can overtake the worker's last messages. `exit` follows them.
      worker.on('error', (error: Error) => (failure = error));
      worker.on('exit', (exitCode) => {
        if (!isTerminated) listener.onError(failure ?? new Error(`The worker exited with code ${exitCode}.`));
      });
      return { postMessage: (message, transfer) => worker.postMessage(message, transfer), terminate };
    },
  };
}
