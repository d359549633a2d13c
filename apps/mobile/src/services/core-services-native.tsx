import { setStringAsync } from 'expo-clipboard';
import { useImperativeHandle, useRef } from 'react';
import { Appearance, AppState, Linking, StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { CoreServices, PageViewProps } from './core-services';

const PAGE_URL = 'https://page.invalid/';

// react-native-webview opens a URL outside this list in the browser, so every URL must reach our own check.
const ALL_ORIGINS = ['*'];

// On iOS, react-native-webview warns when this prop's identity changes.
const NO_DATA_DETECTORS: WebViewProps['dataDetectorTypes'] = ['none'];

function WebPageView({ html, label, testID, onMessage, onTerminated, ref }: PageViewProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (text) => webViewRef.current?.postMessage(text),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={{ html, baseUrl: PAGE_URL }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL || url === 'about:blank'}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminated}
      onRenderProcessGone={onTerminated}
      accessibilityLabel={label}
      testID={testID}
      style={styles.page}
      scrollEnabled={false}
      // On Android, this keeps a scroll view around the page from taking its drags.
      nestedScrollEnabled
      bounces={false}
      overScrollMode="never"
      textZoom={100}
      setBuiltInZoomControls={false}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      fraudulentWebsiteWarningEnabled={false}
      automaticallyAdjustContentInsets={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      mediaPlaybackRequiresUserAction={false}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });

export function createNativeCoreServices(): CoreServices {
  return {
    PageView: WebPageView,
    setSystemAppearance: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    openSystemSettings: () => void Linking.openSettings(),
    copyText: (text) => setStringAsync(text).catch(() => false),
    subscribeToMemoryWarnings(listener) {
      const subscription = AppState.addEventListener('memoryWarning', listener);
      return () => subscription.remove();
    },
  };
}
