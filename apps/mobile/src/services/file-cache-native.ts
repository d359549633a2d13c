import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ExternalFile } from './file-services';
import { writeFile } from './file-store-native';

const MAX_COPY_MEGABYTES = 500;

type CachePurpose = 'incoming' | 'outgoing';

export function clearCache(purpose: CachePurpose): void {
  const directory = new Directory(Paths.cache, purpose);
  if (directory.exists) directory.delete();
}

export function createCacheDirectory(purpose: CachePurpose): Directory {
  const directory = new Directory(Paths.cache, purpose, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/** On Android a `content:` URI need not contain a name, but a copy receives the display name. */
export async function toLocalEntry<Entry extends File | Directory>(entry: Entry): Promise<Entry> {
  if (!entry.uri.startsWith('content:')) return entry;
  const size = entry.size ?? 0;
  if (size > MAX_COPY_MEGABYTES * 1024 * 1024) throw new Error(`It is larger than ${MAX_COPY_MEGABYTES} MB.`);
  const directory = createCacheDirectory('incoming');
  await entry.copy(directory);
  const copy = directory.list()[0] as Entry;
  // `copy` transfers as many bytes as the descriptor reports, which is none for a provider that streams through a
  // pipe, as mail and cloud apps do. `bytes` reads to the end.
  if (entry instanceof File && copy instanceof File) {
    if (copy.size === 0) writeFile(copy, await entry.bytes());
  } else if (copy.size === 0 && size > 0) {
    throw new Error('This folder’s app doesn’t let Twosharp copy it. Import the project as a zip instead.');
  }
  return copy;
}

export function toExternalFile(file: File, path: string): ExternalFile {
  return { path, size: file.size, read: () => file.bytes() };
}
