// Follows SharingModule.swift, SharingModule.kt and ShareIntoUtils.kt.
import { readTextFile } from './file-system';
import { emitUrlEvent } from './linking';
import { createCodedError, defineExpoModule, isAndroid } from './registry';

const openSheets: { uri: string; close: () => void }[] = [];
let payloads: { value: string }[] = [];

function requireShareExtension(): void {
  if (!isAndroid) throw createCodedError('ERR_FAILED_TO_RESOLVE_APP_GROUP_ID', 'The app has no app group.');
}

defineExpoModule('ExpoSharing', {
  async shareAsync(uri: string) {
    if (isAndroid && openSheets.length > 0)
      throw createCodedError('ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.');
    if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported.');
    return new Promise<void>((close) => openSheets.push({ uri, close }));
  },
  getSharedPayloads() {
    requireShareExtension();
    return payloads;
  },
  clearSharedPayloads() {
    requireShareExtension();
    payloads = [];
  },
});

/** Chooses a destination in each open sheet. Returns what the destinations read, oldest first. */
export function completeShareSheets(): { name: string; text: string }[] {
  return openSheets.splice(0).map(({ uri, close }) => {
    close();
    return { name: decodeURIComponent(uri.split('/').at(-1)), text: readTextFile(uri) };
  });
}

/** Delivers Android's `ACTION_SEND`, whose intent has no URL for expo-linking to keep. */
export function receiveSharedValue(value: string): void {
  payloads = [{ value }];
  emitUrlEvent('twosharp://expo-sharing');
}
