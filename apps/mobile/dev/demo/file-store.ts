import { DocumentStore } from '@/features/projects/storage/document-store';
import {
  getHistoryDirectory,
  getManifestPath,
  getProjectDirectory,
  getRecordPath,
  PROJECTS_DIRECTORY,
} from '@/features/projects/storage/layout';
import { ProjectRepository } from '@/features/projects/storage/project-repository';
import type { FileStore } from '@/services/file-services';

import { createMemoryFileStore } from '../file-store';
import { createDemoProjects, type DemoProjectOptions } from './projects';

export interface DemoStorageOptions extends DemoProjectOptions {
  isEmpty?: boolean;
  /** A fault of a single project affects `shop`. */
  fault?:
    | 'pendingList'
    | 'failedList'
    | 'pendingHistory'
    | 'failedHistory'
    | 'pendingWrite'
    | 'diskFull'
    | 'damagedProject'
    | 'newerProject'
    | 'pendingProject';
}

const SHOP_DIRECTORY = getProjectDirectory('shop');

const neverResolve = () => new Promise<never>(() => undefined);
const failToRead = () => Promise.reject(new Error('Input/output error'));
const isProjectList = (path: string) => path === PROJECTS_DIRECTORY;
const isHistory = (path: string) => path.startsWith(getHistoryDirectory(SHOP_DIRECTORY, ''));

/** Resolves to an in-memory file store that holds the demo projects. */
export async function createDemoFileStore(options: DemoStorageOptions): Promise<FileStore> {
  const store = createMemoryFileStore();
  if (!options.isEmpty)
    await new ProjectRepository(new DocumentStore(store), console.warn).create(createDemoProjects(options));

  const overwrite = (path: string, text: string) =>
    store.write(path, new TextEncoder().encode(text)).then(() => store);
  const replaceList = (
    isAffected: (path: string) => boolean,
    getList: () => Promise<string[]>,
  ): FileStore => ({
    ...store,
    list: (path) => (isAffected(path) ? getList() : store.list(path)),
  });
  switch (options.fault) {
    case undefined:
      return store;
    case 'pendingList':
      return replaceList(isProjectList, neverResolve);
    case 'failedList':
      return replaceList(isProjectList, failToRead);
    case 'pendingHistory':
      return replaceList(isHistory, neverResolve);
    case 'failedHistory':
      return replaceList(isHistory, failToRead);
    case 'pendingWrite':
      return { ...store, write: neverResolve };
    case 'diskFull':
      return { ...store, write: () => Promise.reject(new Error('No space left on device')) };
    case 'damagedProject':
      return overwrite(getRecordPath(SHOP_DIRECTORY), '{"version":');
    case 'newerProject':
      return overwrite(getManifestPath(SHOP_DIRECTORY), '{"version":99,"data":{}}');
    case 'pendingProject':
      return {
        ...store,
        read: (path) => (path === getManifestPath(SHOP_DIRECTORY) ? neverResolve() : store.read(path)),
      };
  }
}
