import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import { clearCache, createCacheDirectory, toExternalFile, toLocalEntry } from './file-cache-native';
import type { ExternalDirectory, ExternalFile, FilePicker } from './file-services';

const MAX_DIRECTORY_ENTRY_COUNT = 50_000;

/** The codes that iOS and Android derive from the names of their exceptions. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickFiles(): Promise<ExternalFile[] | null> {
  // The system knows no media types for source files, so the importer checks the extension.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: true });
  if (!assets) return null;
  clearCache('incoming');
  const directory = createCacheDirectory('incoming');
  return Promise.all(
    assets.map(async ({ uri, name }) => {
      // expo-document-picker never deletes its copies. Each has a unique name.
      const file = new File(uri);
      await file.move(directory);
      return toExternalFile(file, name);
    }),
  );
}

async function pickDirectory(
  isSkippedDirectory: (name: string) => boolean,
): Promise<ExternalDirectory | null> {
  const pickedDirectory = await Directory.pickDirectoryAsync().catch((error: Error & { code?: string }) => {
    if (CANCELLATION_CODES.includes(error.code ?? '')) return null;
    throw error;
  });
  if (!pickedDirectory) return null;
  clearCache('incoming');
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

export const nativeFilePicker: FilePicker = { pickFiles, pickDirectory };
