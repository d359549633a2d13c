import { nativeFilePicker } from './file-picker-native';
import type { FileServices } from './file-services';
import { shareFile } from './file-sharing-native';
import { nativeFileStore } from './file-store-native';
import { subscribeToIncomingFiles } from './incoming-files-native';

export function createNativeFileServices(): FileServices {
  return { fileStore: nativeFileStore, filePicker: nativeFilePicker, shareFile, subscribeToIncomingFiles };
}
