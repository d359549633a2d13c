import type { ComponentType, Ref } from 'react';

export interface PageViewHandle {
  /** The page receives `text` as a `message` event: on `window` on iOS, on `document` on Android. */
  postMessage(text: string): void;
  requestFocus(): void;
}

export interface PageViewProps {
  /** A complete page with a `<head>` tag. It can load nothing else. */
  html: string;
  label: string;
  testID: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (text: string) => void;
  /** The page's process died. Remount the view with a new `key`. */
  onTerminated: () => void;
  ref?: Ref<PageViewHandle>;
}

export interface CoreServices {
  /** Shows a bundled page on a transparent background, filling its parent. */
  PageView: ComponentType<PageViewProps>;
  /** Makes system controls, and the keyboard of a page, follow the app's theme. */
  setSystemAppearance: (preference: 'system' | 'light' | 'dark') => void;
  openSystemSettings: () => void;
  /** Resolves to false if the clipboard refuses `text`, as Android's does from about a megabyte. */
  copyText: (text: string) => Promise<boolean>;
  /** Returns a function that removes `listener`. On Android the engine's native module gets the warnings instead. */
  subscribeToMemoryWarnings: (listener: () => void) => () => void;
}
