// Follows expo-linking's native modules, which keep the latest URL, and then React Native's `url` event.
import { DeviceEventEmitter, Linking } from 'react-native';

import { defineExpoModule } from './registry';

let latestUrl: string | null = null;

defineExpoModule('ExpoLinking', {
  getLinkingURL: () => latestUrl,
  clearInitialURL: () => (latestUrl = null),
});
jest
  .mocked(Linking.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

export function emitUrlEvent(url: string): void {
  DeviceEventEmitter.emit('url', { url });
}

export function openUrl(url: string): void {
  latestUrl = url;
  emitUrlEvent(url);
}
