import { DocumentStore } from '@/features/projects/storage/document-store';
import { PROJECTS_DIRECTORY } from '@/features/projects/storage/layout';
import { ProjectRepository } from '@/features/projects/storage/project-repository';
import type { FileStore } from '@/services/file-services';

import { createDemoProjects } from './demo-projects';
import { createMemoryFileStore } from './file-store';

export interface DemoStorageOptions {
  isEmpty?: boolean;
  /** A stored document to overwrite with malformed JSON. */
  damagedPath?: string;
  fault?: 'pendingList' | 'failedList' | 'diskFull';
}

/** Resolves to an in-memory file store that holds the demo projects. */
export async function createDemoFileStore(options: DemoStorageOptions): Promise<FileStore> {
  const store = createMemoryFileStore();
  if (!options.isEmpty)
    await new ProjectRepository(new DocumentStore(store), console.warn).create(createDemoProjects());
  if (options.damagedPath) await store.write(options.damagedPath, new TextEncoder().encode('{"version":'));

  const replaceProjectList = (getList: () => Promise<string[]>): FileStore => ({
    ...store,
    list: (path) => (path === PROJECTS_DIRECTORY ? getList() : store.list(path)),
  });
  switch (options.fault) {
    case undefined:
      return store;
    case 'pendingList':
      return replaceProjectList(() => new Promise(() => undefined));
    case 'failedList':
      return replaceProjectList(() => Promise.reject(new Error('Input/output error')));
    case 'diskFull':
      return { ...store, write: () => Promise.reject(new Error('No space left on device')) };
  }
}
