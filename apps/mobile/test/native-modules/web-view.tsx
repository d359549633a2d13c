// Follows react-native-webview's RNCWebViewImpl.m, RNCWebView.java, RNCWebViewClient.java and RNCWebViewManager.java.
// A jsdom frame holds the page.
import { useEffect, useImperativeHandle, useRef } from 'react';

import { isAndroid } from './registry';

const callableModules = new Map();
const decisionsByLockId = new Map<number, boolean>();
let lastLockId = 0;

class NativeWebView {
  readonly frame = document.createElement('iframe');

  constructor(public props) {}

  load(html: string, baseUrl = 'about:blank'): void {
    // WKWebView asks about the page itself, and Android's `loadDataWithBaseURL` does not.
    if (!isAndroid && !this.shouldStartLoad(baseUrl)) return;
    document.body.append(this.frame);
    const page = this.frame.contentWindow;
    const postMessage = (data: string) => queueMicrotask(() => this.emitDirectly('onMessage', { data }));
    if (this.props.messagingEnabled) Object.assign(page, { ReactNativeWebView: { postMessage } });
    page.document.write(html);
  }

  postMessage(data: string): void {
    const target = isAndroid ? this.frame.contentDocument : this.frame.contentWindow;
    queueMicrotask(() => target?.dispatchEvent(new MessageEvent('message', { data })));
  }

  /** Android starts the load if JavaScript does not answer, and iOS keeps waiting. */
  shouldStartLoad(url: string): boolean {
    const lockIdentifier = ++lastLockId;
    this.emitDirectly('onShouldStartLoadWithRequest', { url, lockIdentifier });
    return decisionsByLockId.get(lockIdentifier) ?? isAndroid;
  }

  terminate(): void {
    this.frame.remove();
    if (isAndroid) this.props.onRenderProcessGone({ nativeEvent: { didCrash: false } });
    else this.props.onContentProcessDidTerminate({ nativeEvent: {} });
  }

  /** Android sends these events through a JavaScript module that all web views share, not through the props. */
  private emitDirectly(eventName: string, nativeEvent: object): void {
    const { messagingModuleName } = this.props;
    if (isAndroid)
      callableModules.get('RNCWebViewMessagingModule')[eventName]({ nativeEvent, messagingModuleName });
    else this.props[eventName]({ nativeEvent });
  }
}

const viewsByTestId = new Map<string, NativeWebView>();

export const getNativeWebView = (testID: string) => viewsByTestId.get(testID);

function RNCWebView({ ref, ...props }) {
  const viewRef = useRef(new NativeWebView(props));
  const { html, baseUrl } = props.newSource;
  useImperativeHandle(ref, () => viewRef.current, []);
  useEffect(() => {
    viewRef.current.props = props;
    viewsByTestId.set(props.testID, viewRef.current);
  });
  useEffect(() => {
    const view = viewRef.current;
    view.load(html, baseUrl);
    return () => view.frame.remove();
  }, [html, baseUrl]);
  return null;
}

// Metro takes the package's sources, and Jest would take its compiled copy.
jest.doMock('react-native-webview', () => jest.requireActual('react-native-webview/src'));
jest.doMock('react-native-webview/src/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: RNCWebView,
  Commands: {
    postMessage: (view: NativeWebView, data: string) => view.postMessage(data),
    requestFocus: (view: NativeWebView) => view.frame.contentWindow.focus(),
  },
}));
jest.doMock('react-native-webview/src/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (shouldStart: boolean, lockId: number) =>
    decisionsByLockId.set(lockId, shouldStart),
}));
jest.doMock('react-native/Libraries/Core/registerCallableModule', () => ({
  default: (name: string, module: object) => callableModules.set(name, module),
}));
