import { requireNativeModule, type NativeModule } from 'expo';

import { createEngineClient, type EnginePage, type EnginePageListener } from './engine-client';
import type { EngineServices } from './engine-services';

/** The module in `modules/engine-host`. */
declare class EngineHostModule extends NativeModule<{
  onEngineMessage: (event: { json: string }) => void;
  onEngineTerminated: () => void;
}> {
  startHost(): Promise<void>;
  sendMessage(json: string): Promise<void>;
}

function createWebViewPage(): EnginePage {
  const module = requireNativeModule<EngineHostModule>('EngineHost');
  let listener: EnginePageListener | undefined;
  module.addListener('onEngineMessage', ({ json }) => listener?.onMessage(json));
  module.addListener('onEngineTerminated', () => listener?.onTerminated());
  return {
    start(newListener) {
      listener = newListener;
      return module.startHost();
    },
    postMessage: (json) => void module.sendMessage(json),
  };
}

export function createNativeEngineServices(): EngineServices {
  return { engine: createEngineClient(createWebViewPage()) };
}
