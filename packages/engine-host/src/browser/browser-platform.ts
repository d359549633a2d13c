import type { HostPlatform } from '../platform';
import { browserFiles } from './browser-files';

export const browserPlatform: HostPlatform = {
  files: browserFiles,
  createWorker(role, listener) {
    const worker = new Worker(browserFiles.getUrl('worker.js'), { type: 'module', name: role });
    const terminate = () => {
      worker.onmessage = null;
      worker.onerror = null;
      worker.terminate();
    };
    worker.onmessage = (event) => listener.onMessage(event.data as never);
    worker.onerror = (event) => {
      event.preventDefault();
      terminate();
      listener.onError(new Error(event.message || 'The worker script failed to load.'));
    };
    return { postMessage: (message, transfer = []) => worker.postMessage(message, transfer), terminate };
  },
};
