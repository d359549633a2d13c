import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './file-services';

const getFile = (path: string) => new File(Paths.document, path);
const getDirectory = (path: string) => new Directory(Paths.document, path);

function findEntry(path: string): File | Directory | null {
  const file = getFile(path);
  if (file.exists) return file;
  const directory = getDirectory(path);
  return directory.exists ? directory : null;
}

/** Runs one of expo-file-system's synchronous calls, so that its exception becomes a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

/** Android writes with one `FileChannel.write` and ignores its result, so a full disk truncates without an exception. */
export function writeFile(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.length) {
    throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.length} bytes to ${file.name}.`);
  }
}

export const nativeFileStore: FileStore = {
  exists: (path) => runAsync(() => findEntry(path) !== null),
  async read(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },
  write: (path, bytes) => runAsync(() => writeFile(getFile(path), bytes)),
  async move(source, destination) {
    const entry = findEntry(source);
    if (!entry) throw new Error(`Cannot move ${source}: it does not exist.`);
    // expo-file-system would move a directory into an existing one.
    if (findEntry(destination)) throw new Error(`Cannot move ${source}: ${destination} exists.`);
    await entry.move(entry instanceof File ? getFile(destination) : getDirectory(destination));
  },
  delete: (path) => runAsync(() => findEntry(path)?.delete()),
  createDirectory: (path) =>
    runAsync(() => getDirectory(path).create({ intermediates: true, idempotent: true })),
  list: (path) =>
    runAsync(() => {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),
};
