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
      const reportError = (error: Error) => {
        if (isTerminated) return;
        terminate();
        listener.onError(error);
      };
      worker.on('message', (message) => isTerminated || listener.onMessage(message as never));
      worker.on('error', reportError);
      worker.on('exit', (exitCode) => reportError(new Error(`The worker exited with code ${exitCode}.`)));
      return { postMessage: (message, transfer) => worker.postMessage(message, transfer), terminate };
    },
  };
}
