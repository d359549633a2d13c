import type { EngineMessage } from '@twosharp/protocol';
import type { EngineBridge, PageMessage } from '@twosharp/protocol/engine-page';
import { createRequestDecoder } from '@twosharp/protocol/request-encoding';

import { createEngineHost } from '..';
import { browserPlatform } from './browser-platform';
import { findMissingFeature } from './feature-tests';

// A top-level page is its own parent, so this serves a web view and an iframe alike.
const bridge = (parent as unknown as { engineBridge: EngineBridge }).engineBridge;
const emit = (message: EngineMessage | PageMessage) => bridge.postMessage(JSON.stringify(message));

// WebKit's `terminate` does not interrupt a WebAssembly loop that never calls JavaScript (WebKitGTK 2.50).
const isWebKit = navigator.vendor.startsWith('Apple');

const unavailable = findMissingFeature(globalThis.WebAssembly);
if (unavailable) {
  emit(unavailable);
} else {
  const host = createEngineHost({
    platform: browserPlatform,
    emit,
    // The delay lets the messages that describe the pause go out first.
    requestRestart: () => isWebKit && setTimeout(() => emit({ type: 'restartRequested' })),
  });
  const decodeRequest = createRequestDecoder();
  bridge.onmessage = (event) => void host.handleRequest(decodeRequest(event.data));
  emit({ type: 'pageReady' });
}
