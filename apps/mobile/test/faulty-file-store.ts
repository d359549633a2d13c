import { createMemoryFileStore } from '../dev/file-store';

/**
 * A file store whose changes can be made to fail, and that reports each state in which a killed process could
 * leave it, including a half-written file.
 */
export function createFaultyFileStore(onState = () => {}) {
  const memory = createMemoryFileStore();
  const store = {
    ...memory,
    /** The number of changes that succeed before the next failure. */
    changesUntilFailure: Infinity,
    isDiskFull: false,
    writtenPaths: [] as string[],
    async write(path: string, bytes: Uint8Array) {
      await memory.write(path, bytes.slice(0, bytes.length >> 1));
      onState();
      if (store.isDiskFull) throw new Error('ENOSPC');
      store.writtenPaths.push(path);
      await runChange(() => memory.write(path, bytes));
    },
    move: (source: string, destination: string) => runChange(() => memory.move(source, destination)),
    delete: (path: string) => runChange(() => memory.delete(path)),
    createDirectory: (path: string) => runChange(() => memory.createDirectory(path)),
  };

  async function runChange(change: () => Promise<void>) {
    if (store.changesUntilFailure-- === 0) throw new Error('Simulated failure');
    await change();
    onState();
  }

  return store;
}
