import type { EngineBridge } from '@twosharp/protocol/engine-page';

import { createEngineClient, type EnginePage } from '@/services/engine-client';
import type { EngineServices } from '@/services/engine-services';

/** Stands in for the native module: the same page, in a hidden iframe. */
function createIframePage(): EnginePage {
  let iframe: HTMLIFrameElement | undefined;
  let bridge: EngineBridge | undefined;
  return {
    start(listener) {
      iframe?.remove();
      // A web view delivers messages asynchronously, so neither side is ever re-entered.
      bridge = { postMessage: (json) => queueMicrotask(() => listener.onMessage(json)), onmessage: null };
      Object.assign(window, { engineBridge: bridge });
      iframe = Object.assign(document.createElement('iframe'), {
        src: '/engine/index.html',
        title: 'Engine',
        hidden: true,
      });
      document.body.append(iframe);
      return Promise.resolve();
    },
    postMessage: (json) => bridge?.onmessage?.({ data: json }),
  };
}

export function createDevEngineServices(): EngineServices {
  return { engine: createEngineClient(createIframePage()) };
}
