import type { WorkerRole } from '../platform';
import { startWorker } from '../worker/start-worker';
import { browserFiles } from './browser-files';

// Only an error event reaches the page. Node ends a worker for an unhandled rejection too.
addEventListener('unhandledrejection', (event) => reportError(event.reason));

void startWorker(
  self.name as WorkerRole,
  {
    postMessage: (message, transfer) => postMessage(message, { transfer }),
    // Assigning `onmessage` makes dotnet.js wait for a main thread (dotnet/runtime#114918).
    addMessageListener: (listener) => addEventListener('message', (event) => listener(event.data)),
  },
  browserFiles,
);
