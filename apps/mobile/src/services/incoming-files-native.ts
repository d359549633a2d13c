import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { clearCache, createCacheDirectory, toExternalFile, toLocalEntry } from './file-cache-native';
import { type ExternalFile, type FileServices, isFileUrl } from './file-services';

/**
 * Returns the URL of the file that waits in a native module, once. `Linking.getInitialURL` cannot serve: Android
 * starts a new activity for a file while JavaScript keeps running, so there may be several initial URLs.
 */
function takePendingUrl(): string | undefined {
  const openedUrl = getLinkingURL();
  if (openedUrl && isFileUrl(openedUrl)) {
    clearInitialURL();
    return openedUrl;
  }
  // `getSharedPayloads` throws on iOS, where the app has no share extension.
  const sharedUrl = Platform.OS === 'android' ? getSharedPayloads()[0]?.value : undefined;
  if (sharedUrl === undefined) return;
  clearSharedPayloads();
  return isFileUrl(sharedUrl) ? sharedUrl : undefined;
}

async function openIncomingFile(url: string): Promise<ExternalFile> {
  clearCache('incoming');
  const file = await toLocalEntry(new File(url));
  // iOS leaves a copy in Documents/Inbox, and would add "-1" to the name of the next one.
  if (Platform.OS === 'ios' && url.includes('/Inbox/')) await file.move(createCacheDirectory('incoming'));
  return toExternalFile(file, file.name);
}

export const subscribeToIncomingFiles: FileServices['subscribeToIncomingFiles'] = (listener) => {
  function reportPendingFile(): void {
    const url = takePendingUrl();
    if (url) listener(openIncomingFile(url));
  }
  reportPendingFile();
  const subscription = addEventListener('url', reportPendingFile);
  return () => subscription.remove();
};
