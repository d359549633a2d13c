import type { HostPlatform } from '../platform';
import { browserFiles, fetchFile } from './browser-files';

/** One module for all workers, so that WebKit generates and optimizes its machine code once. */
let runtimeModule: Promise<WebAssembly.Module> | undefined;

export const browserPlatform: HostPlatform = {
  files: browserFiles,
  createWorker(role, listener) {
    const worker = new Worker(browserFiles.getUrl('worker.js'), { type: 'module', name: role });
    const terminate = () => {
      worker.onmessage = null;
      worker.onerror = null;
      worker.terminate();
    };
    const reportFailure = (message: string) => {
      if (!worker.onerror) return;
      terminate();
      listener.onError(new Error(message));
    };
    worker.onmessage = (event) => listener.onMessage(event.data as never);
    worker.onerror = (event) => {
      event.preventDefault();
      reportFailure(event.message || 'The worker script failed to load.');
    };

    runtimeModule ??= WebAssembly.compileStreaming(fetchFile('runtime/dotnet.native.wasm'));
    runtimeModule
      .then((module) => worker.postMessage(module))
      .catch((error) => {
        runtimeModule = undefined;
        reportFailure(String(error));
      });
    return { postMessage: (message, transfer = []) => worker.postMessage(message, transfer), terminate };
  },
};
