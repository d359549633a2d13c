import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getSharedPayloads, shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { isFileUrl, SHARE_URL } from './file-services';
import type { ExternalDirectory, ExternalFile, FileServices, SharedFile } from './file-services';
import { nativeFileStore, writeFile } from './file-store-native';

const MAX_COPY_MEGABYTES = 500;
const MAX_DIRECTORY_ENTRY_COUNT = 50_000;

/** The codes that iOS and Android derive from the names of their exceptions. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Returns a new directory in the cache, and deletes the previous one of the same purpose. */
function createTemporaryDirectory(purpose: 'incoming' | 'outgoing'): Directory {
  const parent = new Directory(Paths.cache, purpose);
  if (parent.exists) parent.delete();
  const directory = new Directory(parent, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/** On Android a `content:` URI need not contain a name, but a copy receives the display name. */
async function toLocalEntry<Entry extends File | Directory>(entry: Entry): Promise<Entry> {
  if (!entry.uri.startsWith('content:')) return entry;
  if ((entry.size ?? 0) > MAX_COPY_MEGABYTES * 1024 * 1024) {
    throw new Error(`It is larger than ${MAX_COPY_MEGABYTES} MB.`);
  }
  const directory = createTemporaryDirectory('incoming');
  await entry.copy(directory);
  return directory.list()[0] as Entry;
}

function toExternalFile(file: File, path: string): ExternalFile {
  return { path, size: file.size, read: () => file.bytes() };
}

async function pickFiles(): Promise<ExternalFile[] | null> {
  // The system knows no media types for source files, so the importer checks the extension.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: true });
  return assets?.map((asset) => toExternalFile(new File(asset.uri), asset.name)) ?? null;
}

async function pickDirectory(
  isSkippedDirectory: (name: string) => boolean,
): Promise<ExternalDirectory | null> {
  const pickedDirectory = await Directory.pickDirectoryAsync().catch((error: Error & { code?: string }) => {
    if (CANCELLATION_CODES.includes(error.code ?? '')) return null;
    throw error;
  });
  if (!pickedDirectory) return null;
  const root = await toLocalEntry(pickedDirectory);
  const result: ExternalDirectory = { name: root.name, files: [], skippedDirectoryPaths: [] };
  let entryCount = 0;

  function visitDirectory(directory: Directory, prefix: string): void {
    for (const entry of directory.list()) {
      if (++entryCount > MAX_DIRECTORY_ENTRY_COUNT) {
        throw new Error(`The folder holds more than ${MAX_DIRECTORY_ENTRY_COUNT} items.`);
      }
      const path = prefix + entry.name;
      if (entry instanceof File) result.files.push(toExternalFile(entry, path));
      else if (isSkippedDirectory(entry.name)) result.skippedDirectoryPaths.push(path);
      else visitDirectory(entry, `${path}/`);
    }
  }

  visitDirectory(root, '');
  return result;
}

async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  // `new File(directory, name)` leaves `[`, `]` and `^` unescaped, and Android rejects such a URI.
  const file = new File(`${createTemporaryDirectory('outgoing').uri}/${encodeURIComponent(name)}`);
  writeFile(file, bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

async function openIncomingFile(url: string): Promise<ExternalFile> {
  const file = await toLocalEntry(new File(url));
  if (!url.includes('/Inbox/')) return toExternalFile(file, file.name);
  // iOS leaves a copy in Documents/Inbox, and would add "-1" to the name of the next one.
  await file.move(createTemporaryDirectory('incoming'));
  return toExternalFile(file, file.name);
}

export function createNativeFileServices(): FileServices {
  let isInitialUrlHandled = false;
  return {
    fileStore: nativeFileStore,
    filePicker: { pickFiles, pickDirectory },
    shareFile,
    subscribeToIncomingFiles(listener) {
      const handleUrl = (url: string | null) => {
        // `getSharedPayloads` throws on iOS, where the app has no share extension.
        const fileUrl = url === SHARE_URL && Platform.OS === 'android' ? getSharedPayloads()[0]?.value : url;
        if (fileUrl && isFileUrl(fileUrl)) listener(openIncomingFile(fileUrl));
      };
      if (!isInitialUrlHandled) void Linking.getInitialURL().then(handleUrl);
      isInitialUrlHandled = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
