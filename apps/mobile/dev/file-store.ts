import type { FileStore } from '../src/services/file-services';

/** A file's bytes, or a directory's entries by name. */
type Entry = Uint8Array | Map<string, Entry>;

/** A path with a file's bytes, or with null for a directory. */
export type FileRecord = [path: string, bytes: Uint8Array | null];

export interface MemoryFileStore extends FileStore {
  /** Returns the entry at `path` and everything below it, parents first. */
  getRecords(path?: string): FileRecord[];
}

/** A file store in memory that rejects whatever expo-file-system rejects. */
export function createMemoryFileStore(initialRecords: FileRecord[] = []): MemoryFileStore {
  const root = new Map<string, Entry>();

  function findEntry(path: string): Entry | undefined {
    return (path === '' ? [] : path.split('/')).reduce<Entry | undefined>(
      (entry, name) => (entry instanceof Map ? entry.get(name) : undefined),
      root,
    );
  }

  function findParent(path: string): [directory: Map<string, Entry>, name: string] {
    const index = path.lastIndexOf('/');
    const parent = findEntry(path.slice(0, Math.max(0, index)));
    if (!(parent instanceof Map)) throw new Error(`The parent directory of ${path} does not exist.`);
    return [parent, path.slice(index + 1)];
  }

  function setEntry(path: string, entry: Entry): void {
    const [parent, name] = findParent(path);
    if (parent.get(name) instanceof Map) throw new Error(`${path} is a directory.`);
    parent.set(name, entry);
  }

  function deleteEntry(path: string): void {
    if (!findEntry(path)) return;
    const [parent, name] = findParent(path);
    parent.delete(name);
  }

  function moveEntry(source: string, destination: string): void {
    const entry = findEntry(source);
    if (!entry) throw new Error(`Cannot move ${source}: it does not exist.`);
    if (findEntry(destination)) throw new Error(`Cannot move ${source}: ${destination} exists.`);
    setEntry(destination, entry);
    deleteEntry(source);
  }

  function createDirectory(path: string): void {
    const entry = findEntry(path);
    if (entry instanceof Map) return;
    if (entry) throw new Error(`${path} is a file.`);
    createDirectory(path.slice(0, Math.max(0, path.lastIndexOf('/'))));
    setEntry(path, new Map());
  }

  function getRecords(path = ''): FileRecord[] {
    const entry = findEntry(path);
    if (!(entry instanceof Map)) return entry ? [[path, entry]] : [];
    const descendants = [...entry.keys()].flatMap((name) => getRecords(path ? `${path}/${name}` : name));
    return path ? [[path, null], ...descendants] : descendants;
  }

  function readFile(path: string): Uint8Array | null {
    const entry = findEntry(path);
    return entry === undefined || entry instanceof Map ? null : entry.slice();
  }

  function listDirectory(path: string): string[] {
    const entry = findEntry(path);
    return entry instanceof Map ? [...entry.keys()] : [];
  }

  const runAsync = <Result>(operation: () => Result) => Promise.resolve().then(operation);
  initialRecords.forEach(([path, bytes]) => setEntry(path, bytes ?? new Map()));

  return {
    exists: (path) => runAsync(() => findEntry(path) !== undefined),
    read: (path) => runAsync(() => readFile(path)),
    write: (path, bytes) => runAsync(() => setEntry(path, bytes.slice())),
    move: (source, destination) => runAsync(() => moveEntry(source, destination)),
    delete: (path) => runAsync(() => deleteEntry(path)),
    createDirectory: (path) => runAsync(() => createDirectory(path)),
    list: (path) => runAsync(() => listDirectory(path)),
    getRecords,
  };
}
