// Follows EngineHostModule and EngineWebView in modules/engine-host.
import type { EngineBridge } from '@twosharp/protocol/engine-page';

import { defineExpoModule } from './registry';

let bridge: EngineBridge | undefined;

const module = defineExpoModule('EngineHost', {
  async startHost() {
    await Promise.resolve();
    const newBridge: EngineBridge = {
      onmessage: null,
      postMessage(json) {
        if (bridge === newBridge) queueMicrotask(() => module.emit('onEngineMessage', { json }));
      },
    };
    bridge = newBridge;
  },
  async sendMessage(json: string) {
    await Promise.resolve();
    bridge?.onmessage?.({ data: json });
  },
});

/** Returns what the page in the current web view finds as `engineBridge`. */
export const getWebViewBridge = () => bridge;

export function terminateWebView(): void {
  bridge = undefined;
  module.emit('onEngineTerminated');
}

afterEach(() => ['onEngineMessage', 'onEngineTerminated'].forEach((name) => module.removeAllListeners(name)));
