import { getWebViewBridge, terminateWebView } from '../native-modules/engine-host';

import { createNativeEngineServices } from '@/services/engine-services-native';

import { TERMINATED_EVENT } from '../../dev/core-services';
import { createDevEngineServices } from '../../dev/engine-services';

const flushMessages = () => new Promise((resolve) => setTimeout(resolve));

const terminateIframe = () => document.querySelector('iframe').dispatchEvent(new Event(TERMINATED_EVENT));

afterEach(() => document.body.replaceChildren());

describe.each([
  ['the native adapter', createNativeEngineServices, getWebViewBridge, terminateWebView],
  ['the stand-in', createDevEngineServices, () => window.engineBridge, terminateIframe],
])('%s', (_, createServices, getBridge, terminatePage) => {
  /** Does what the engine's page does when it loads. */
  async function loadPage() {
    await flushMessages();
    const bridge = getBridge();
    const page = { requests: [], emit: (message: object) => bridge.postMessage(JSON.stringify(message)) };
    bridge.onmessage = ({ data }) => page.requests.push(JSON.parse(data));
    page.emit({ type: 'pageReady' });
    await flushMessages();
    return page;
  }

  async function startEngine() {
    const { engine } = createServices();
    const messages = [];
    engine.subscribe((message) => messages.push(message));
    engine.send({ type: 'stop' });
    return { engine, messages, page: await loadPage() };
  }

  const TEXT = '"quoted" \\ </script> \u2028 😀';

  test('delivers requests in order, unchanged and asynchronously', async () => {
    const { engine, page } = await startEngine();

    engine.send({ type: 'consoleInput', text: TEXT });
    engine.send({ type: 'rerun' });

    expect(page.requests).toEqual([{ type: 'stop' }]);
    await flushMessages();
    expect(page.requests.slice(1)).toEqual([{ type: 'consoleInput', text: TEXT }, { type: 'rerun' }]);
  });

  test('delivers messages in order, unchanged and asynchronously', async () => {
    const { messages, page } = await startEngine();

    page.emit({ type: 'console', text: TEXT });
    page.emit({ type: 'consoleCleared' });

    expect(messages).toEqual([]);
    await flushMessages();
    expect(messages).toEqual([{ type: 'console', text: TEXT }, { type: 'consoleCleared' }]);
  });

  test('replaces a page whose process died', async () => {
    const { engine, messages, page } = await startEngine();

    terminatePage();
    engine.send({ type: 'rerun' });
    const newPage = await loadPage();

    expect(messages).toEqual([{ type: 'engineRestarted', reason: 'crashed' }]);
    expect([page.requests, newPage.requests]).toEqual([[{ type: 'stop' }], [{ type: 'rerun' }]]);
  });

  test('delivers nothing from a page that was replaced', async () => {
    const { messages, page } = await startEngine();
    page.emit({ type: 'restartRequested' });
    await loadPage();

    page.emit({ type: 'console', text: 'late' });
    await flushMessages();

    expect(messages).toEqual([{ type: 'engineRestarted', reason: 'busyWorker' }]);
  });
});
