// The test renderer creates no DOM, and jsdom implements neither `srcdoc` nor the `source` of a message.
import type { ReactElement } from 'react';

const framesByTestId = new Map<string, HTMLIFrameElement>();

export const getBrowserFrame = (testID: string) => framesByTestId.get(testID);

const createPostMessage = (target: Window, source: Window) => (data: string) =>
  queueMicrotask(() => target.dispatchEvent(new MessageEvent('message', { data, source })));

/** Returns the node that a browser would create for an `<iframe>` element, with its page loaded. */
export function createBrowserFrame({ props }: ReactElement<{ srcDoc: string; 'data-testid': string }>) {
  const frame = document.body.appendChild(document.createElement('iframe'));
  const page = frame.contentWindow;
  page.postMessage = createPostMessage(page, window);
  Object.defineProperty(page, 'parent', { value: { postMessage: createPostMessage(window, page) } });
  page.document.write(props.srcDoc);
  framesByTestId.set(props['data-testid'], frame);
  return frame;
}
