import type { FileStore } from '@/services/file-services';

import { checkDiskSpace } from './disk-space';
import { createMemoryFileStore } from './file-store';
import type { FileRecord } from './file-store';

const DATABASE_NAME = 'twosharp';
const OBJECT_STORE_NAME = 'files';

function getResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error ?? new Error('The IndexedDB request failed.'));
  });
}

async function openDatabase() {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
  const database = await getResult(request);
  const records = await getResult(
    database.transaction(OBJECT_STORE_NAME).objectStore(OBJECT_STORE_NAME).getAll(),
  );
  return { database, memory: createMemoryFileStore(records as FileRecord[]) };
}

/** The in-memory file store, with each change copied to IndexedDB. */
export function createBrowserFileStore(): FileStore {
  const opened = openDatabase();
  const getMemory = async () => (await opened).memory;

  /** Stores the current state of `paths` and of everything below them, in one transaction. */
  async function persistPaths(paths: string[], directoryPaths: string[] = []): Promise<void> {
    const { database, memory } = await opened;
    const transaction = database.transaction(OBJECT_STORE_NAME, 'readwrite', { durability: 'relaxed' });
    const objectStore = transaction.objectStore(OBJECT_STORE_NAME);
    directoryPaths.forEach((path) => objectStore.put([path, null], path));
    for (const path of paths) {
      objectStore.delete(path);
      objectStore.delete(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`));
      memory.getRecords(path).forEach((record) => objectStore.put(record, record[0]));
    }
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error ?? new Error('The IndexedDB transaction failed.'));
    });
  }

  return {
    exists: async (path) => (await getMemory()).exists(path),
    read: async (path) => (await getMemory()).read(path),
    list: async (path) => (await getMemory()).list(path),
    async write(path, bytes) {
      checkDiskSpace();
      await (await getMemory()).write(path, bytes);
      await persistPaths([path]);
    },
    async move(source, destination) {
      await (await getMemory()).move(source, destination);
      await persistPaths([source, destination]);
    },
    async delete(path) {
      const memory = await getMemory();
      if (!(await memory.exists(path))) return;
      await memory.delete(path);
      await persistPaths([path]);
    },
    async createDirectory(path) {
      const memory = await getMemory();
      const isNew = !(await memory.exists(path));
      await memory.createDirectory(path);
      const segments = path.split('/');
      if (isNew)
        await persistPaths(
          [],
          segments.map((_, index) => segments.slice(0, index + 1).join('/')),
        );
    },
  };
}
