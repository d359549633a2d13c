import { strToU8, zipSync } from 'fflate';

import { getImportStore } from '@/features/import-export/import-store';
import { getProjectsStore } from '@/features/projects/projects-store';
import { getStorageStore } from '@/features/projects/storage/storage-store';

import { createTestServices } from './create-test-services';
import { createFaultyFileStore } from './faulty-file-store';

export const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 13, 10, 255);

export const toBytes = (content) => (typeof content === 'string' ? strToU8(content) : content);
export const createZip = (files, options = {}) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([path, content]) => [path, toBytes(content)])),
    options,
  );

/** Returns the services of an app without projects, and functions that drive its import store. */
export function createImportApp() {
  const fileStore = createFaultyFileStore();
  const shareFile = jest.fn();
  const filePicker = { pickFiles: jest.fn(), pickDirectory: jest.fn() };
  const services = createTestServices({ fileStore, filePicker, shareFile });
  const store = getImportStore(services);

  /** Resolves to the next step that waits for the user. */
  function runUntilIdle(action) {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ step }) => {
        if (step && 'progress' in step) return;
        unsubscribe();
        resolve(step);
      });
      action();
    });
  }

  return {
    services,
    fileStore,
    filePicker,
    getSharedBytes: () => shareFile.mock.lastCall[0].bytes,
    answer: (value?) => runUntilIdle(() => store.getState().step.answer(value)),
    pickFiles(files, destinationId?) {
      filePicker.pickFiles.mockResolvedValue(
        Object.entries(files).map(([path, content]) => ({
          path,
          size: content.length,
          read: async () => toBytes(content),
        })),
      );
      return runUntilIdle(() => store.getState().startImport(destinationId));
    },
    createProject: (name, files) =>
      getProjectsStore(services)
        .getState()
        .createProjectFromFiles(
          name,
          Object.entries(files).map(([path, content]) => ({ path, content })),
        ),
    /** Reads each project's files as the next launch would. */
    async readStoredProjects() {
      const { repository } = getStorageStore({ ...services }).getState();
      const projects = {};
      for (const record of await repository.readRecords()) {
        const { files } = await repository.read(record);
        projects[record.name] = Object.fromEntries(files.map(({ path, content }) => [path, content]));
      }
      return projects;
    },
  };
}
