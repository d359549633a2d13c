import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { clearCache, createCacheDirectory } from './file-cache-native';
import type { SharedFile } from './file-services';
import { writeFile } from './file-store-native';

let openSheetCount = 0;

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  // An open sheet has yet to read its file.
  if (openSheetCount === 0) clearCache('outgoing');
  // `new File(directory, name)` leaves `[`, `]` and `^` unescaped, and Android rejects such a URI.
  const file = new File(`${createCacheDirectory('outgoing').uri}/${encodeURIComponent(name)}`);
  writeFile(file, bytes);
  openSheetCount++;
  await shareAsync(file.uri, { mimeType, dialogTitle: name }).finally(() => openSheetCount--);
}
