import type { EngineBridge } from '@twosharp/protocol/engine-page';

import { createEngineClient, type EnginePage } from '@/services/engine-client';
import type { EngineServices } from '@/services/engine-services';

import { TERMINATED_EVENT } from './core-services';

/** Stands in for the native module: the same page, in a hidden iframe. */
function createIframePage(): EnginePage {
  let iframe: HTMLIFrameElement | undefined;
  let bridge: EngineBridge | undefined;

  function destroyPage(): void {
    iframe?.remove();
    bridge = undefined;
  }

  // A web view delivers messages asynchronously, so neither side is re-entered. A destroyed one delivers none.
  return {
    start(listener) {
      destroyPage();
      const newBridge: EngineBridge = {
        postMessage(json) {
          if (bridge === newBridge) queueMicrotask(() => listener.onMessage(json));
        },
        onmessage: null,
      };
      bridge = newBridge;
      Object.assign(window, { engineBridge: bridge });
      iframe = Object.assign(document.createElement('iframe'), {
        src: '/engine/index.html',
        title: 'Engine',
        hidden: true,
      });
      iframe.addEventListener(TERMINATED_EVENT, () => {
        destroyPage();
        listener.onTerminated();
      });
      document.body.append(iframe);
      return Promise.resolve();
    },
    postMessage(json) {
      const receiver = bridge;
      queueMicrotask(() => receiver?.onmessage?.({ data: json }));
    },
  };
}

export function createDevEngineServices(): EngineServices {
  return { engine: createEngineClient(createIframePage()) };
}
