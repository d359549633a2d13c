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

export const nativeFileStore: FileStore = {
  exists: (path) => runAsync(() => findEntry(path) !== null),
  async read(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },
  write: (path, bytes) => runAsync(() => getFile(path).write(bytes)),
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
