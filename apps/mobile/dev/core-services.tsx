import { useEffect, useImperativeHandle, useRef } from 'react';

import type { CoreServices, PageViewProps } from '@/services/core-services';

// react-native-webview defines this object in each page before the page's scripts run.
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };</script>`;

/** Tests dispatch this event on an iframe to simulate the death of a web view's process. */
export const TERMINATED_EVENT = 'terminated';

/** Dispatch this event on `window` to simulate the system's warning. */
const MEMORY_WARNING_EVENT = 'memorywarning';

/** Android passes clipboard text as UTF-16, in a transaction of at most one megabyte. */
const MAX_CLIPBOARD_LENGTH = 500_000;

async function copyText(text: string): Promise<boolean> {
  if (text.length > MAX_CLIPBOARD_LENGTH) return false;
  return navigator.clipboard.writeText(text).then(
    () => true,
    () => false,
  );
}

function IframePageView({ html, label, testID, onMessage, onTerminated, ref }: PageViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (text) => frameRef.current?.contentWindow?.postMessage(text, '*'),
      requestFocus: () => frameRef.current?.contentWindow?.focus(),
    }),
    [],
  );

  useEffect(() => {
    const frame = frameRef.current;
    const handleMessage = (event: MessageEvent<string>) => {
      if (event.source === frame?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', handleMessage);
    frame?.addEventListener(TERMINATED_EVENT, onTerminated);
    return () => {
      window.removeEventListener('message', handleMessage);
      frame?.removeEventListener(TERMINATED_EVENT, onTerminated);
    };
  }, [onMessage, onTerminated]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      data-testid={testID}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
    />
  );
}

export function createDevCoreServices(): CoreServices {
  return {
    PageView: IframePageView,
    setSystemAppearance: (preference) => document.documentElement.setAttribute('data-appearance', preference),
    openSystemSettings: () => window.alert('On a device, this opens Twosharp in the system settings.'),
    copyText,
    subscribeToMemoryWarnings(listener) {
      window.addEventListener(MEMORY_WARNING_EVENT, listener);
      return () => window.removeEventListener(MEMORY_WARNING_EVENT, listener);
    },
  };
}
