import { render } from '@testing-library/react-native';
import { type ComponentType, createRef } from 'react';
import { Linking } from 'react-native';

import { getNativeWebView } from '../native-modules/web-view';

import type { PageViewHandle, PageViewProps } from '@/services/core-services';
import { createNativeCoreServices } from '@/services/core-services-native';

import { createDevCoreServices, TERMINATED_EVENT } from '../../dev/core-services';
import { createBrowserFrame, getBrowserFrame } from './browser-frame';

/** Listens as the bundled pages do, and returns each message. */
const ECHO_PAGE = `<html><head></head><body><script>
  const postEcho = (event) => ReactNativeWebView.postMessage('echo ' + event.data);
  addEventListener('message', postEcho, { capture: true });
  ReactNativeWebView.postMessage('ready');
</script></body></html>`;

const flushMessages = () => new Promise((resolve) => setTimeout(resolve));

async function renderPage(PageView: ComponentType<PageViewProps>, testID = 'page') {
  const ref = createRef<PageViewHandle>();
  const messages: string[] = [];
  const onTerminated = jest.fn();
  const createElement = (onMessage: PageViewProps['onMessage']) => (
    <PageView html={ECHO_PAGE} label="Page" {...{ testID, ref, onMessage, onTerminated }} />
  );
  const { rerender } = render(
    createElement((text) => messages.push(text)),
    { createNodeMock: createBrowserFrame },
  );
  await flushMessages();
  return {
    handle: ref.current,
    messages,
    onTerminated,
    setListener: (onMessage: PageViewProps['onMessage']) => rerender(createElement(onMessage)),
  };
}

const { PageView: NativePageView } = createNativeCoreServices();

describe.each([
  {
    name: 'the native adapter',
    PageView: NativePageView,
    getFrame: (testID: string) => getNativeWebView(testID).frame,
    terminatePage: (testID: string) => getNativeWebView(testID).terminate(),
  },
  {
    name: 'the stand-in',
    PageView: createDevCoreServices().PageView,
    getFrame: getBrowserFrame,
    terminatePage: (testID: string) => getBrowserFrame(testID).dispatchEvent(new Event(TERMINATED_EVENT)),
  },
])('$name', ({ PageView, getFrame, terminatePage }) => {
  test('loads the page, whose first script can post a message', async () => {
    const { messages } = await renderPage(PageView);

    expect(messages).toEqual(['ready']);
  });

  test('carries messages both ways in order, unchanged and asynchronously', async () => {
    const text = '"quoted" \\ </script> \u2028 😀';
    const { handle, messages } = await renderPage(PageView);

    handle.postMessage(text);
    handle.postMessage('second');

    expect(messages).toEqual(['ready']);
    await flushMessages();
    expect(messages).toEqual(['ready', `echo ${text}`, 'echo second']);
  });

  test('keeps the messages of two pages apart', async () => {
    const first = await renderPage(PageView, 'first');
    const second = await renderPage(PageView, 'second');

    first.handle.postMessage('one');
    await flushMessages();

    expect([first.messages, second.messages]).toEqual([['ready', 'echo one'], ['ready']]);
  });

  test('takes a new listener without loading the page again', async () => {
    const { handle, messages, setListener } = await renderPage(PageView);
    const newListener = jest.fn();

    setListener(newListener);
    handle.postMessage('one');
    await flushMessages();

    expect([messages, newListener.mock.calls]).toEqual([['ready'], [['echo one']]]);
  });

  test('gives the page the focus', async () => {
    const { handle } = await renderPage(PageView);
    const focus = jest.spyOn(getFrame('page').contentWindow, 'focus').mockImplementation();

    handle.requestFocus();

    expect(focus).toHaveBeenCalledTimes(1);
  });

  test('reports the death of the page’s process', async () => {
    const { onTerminated } = await renderPage(PageView);

    terminatePage('page');

    expect(onTerminated).toHaveBeenCalledTimes(1);
  });
});

// A browser does not ask an iframe's parent about a navigation, so the stand-in has no such case.
test.each(['https://example.com/', 'https://page.invalid/other', 'mailto:a@example.com', 'file:///a.html'])(
  'the native adapter refuses to navigate to %s, and does not pass it to another app',
  async (url) => {
    await renderPage(NativePageView);

    expect(getNativeWebView('page').shouldStartLoad(url)).toBe(false);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);
