import type { WorkerRole } from '../platform';
import { startWorker } from '../worker/start-worker';
import { browserFiles } from './browser-files';

// Only an error event reaches the page. Node ends a worker for an unhandled rejection too.
addEventListener('unhandledrejection', (event) => reportError(event.reason));

// Assigning `onmessage` would make dotnet.js wait for a main thread (dotnet/runtime#114918).
const addMessageListener = (listener: (message: unknown) => void) =>
  addEventListener('message', (event) => listener(event.data));

// The page sends the compiled runtime. dotnet.js has no option that takes one, but obtains it through this call.
const runtimeModule = new Promise<WebAssembly.Module>((resolve) =>
  addMessageListener((message) => message instanceof WebAssembly.Module && resolve(message)),
);
WebAssembly.compileStreaming = () => runtimeModule;

void startWorker(
  self.name as WorkerRole,
  {
    postMessage: (message, transfer) => postMessage(message, { transfer }),
    addMessageListener: (listener) =>
      addMessageListener((message) => message instanceof WebAssembly.Module || listener(message)),
  },
  browserFiles,
);
