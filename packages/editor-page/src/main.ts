import './styles/index.css';

import type { EditorCommand } from '@twosharp/protocol/editor-page';

import { AppConnection } from './app-connection';
import { EditorPage } from './editor-page';

const host = window as { ReactNativeWebView?: { postMessage(text: string): void } };
const app = new AppConnection((event) => host.ReactNativeWebView?.postMessage(JSON.stringify(event)));
const page = new EditorPage(document.body, app);

function receiveCommand(event: Event): void {
  if (event instanceof MessageEvent) page.handleCommand(JSON.parse(String(event.data)) as EditorCommand);
}

// Capturing on `window` also receives the message that Android dispatches on `document`, and each only once.
window.addEventListener('message', receiveCommand, { capture: true });
window.addEventListener('resize', () => page.handleResize());
// iOS scrolls the page itself to reveal a focused field, which would push the first lines out of reach.
window.addEventListener('scroll', () => window.scrollTo(0, 0));

/** Waits until the focus has settled: it moves between views on a tab switch, and leaves briefly to end a composition. */
function reportFocus(): void {
  setTimeout(() => app.emit({ type: 'focusChanged', hasFocus: page.hasFocus }));
}
document.addEventListener('focusin', reportFocus);
document.addEventListener('focusout', reportFocus);

// Columns are measured in the code font, so files wait until it has loaded.
void document.fonts.load('1em "JetBrains Mono"').finally(() => app.emit({ type: 'ready' }));
