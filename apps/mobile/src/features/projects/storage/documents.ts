import type { Services } from '@/services/services';

import { NewerDocumentError, ignoreFailure } from './document-store';
import type { DocumentFormat } from './document-store';
import { getProjectDirectory } from './layout';
import { getStorageStore } from './storage-store';

// Reads and writes take effect in the order of the calls. A read resolves to null if nothing valid is stored.
// A write that rejects leaves the stored value unchanged.

export interface DocumentDefinition<Value> extends DocumentFormat<Value> {
  /** The file name, without `.json`. */
  name: string;
  /** Names the data for the user if it is damaged, as a plural noun: "watch entries". */
  label: string;
}

function readDocument<Value>(services: Services, path: string, definition: DocumentDefinition<Value>) {
  const { documents, reportDamage } = getStorageStore(services).getState();
  return documents.enqueue(async () => {
    try {
      return await documents.readOrSetAside(path, definition, () =>
        reportDamage(`The saved ${definition.label} couldn’t be read, so Twosharp started them afresh.`),
      );
    } catch (error) {
      if (error instanceof NewerDocumentError) await ignoreFailure(documents.setAside(path));
      return null;
    }
  });
}

/** Defines a document that exists once in the app. */
export function defineAppDocument<Value>(definition: DocumentDefinition<Value>) {
  const path = `app/${definition.name}.json`;
  return {
    read: (services: Services): Promise<Value | null> => readDocument(services, path, definition),
    write(services: Services, value: Value): Promise<void> {
      const { documents } = getStorageStore(services).getState();
      return documents.enqueue(() => documents.write(path, definition, value));
    },
  };
}

/** Defines a document that each project has, and that is deleted with it. */
export function defineProjectDocument<Value>(definition: DocumentDefinition<Value>) {
  const getPath = (projectId: string) =>
    `${getProjectDirectory(projectId)}/documents/${definition.name}.json`;
  return {
    read: (services: Services, projectId: string): Promise<Value | null> =>
      readDocument(services, getPath(projectId), definition),
    write(services: Services, projectId: string, value: Value): Promise<void> {
      const { documents, repository } = getStorageStore(services).getState();
      return repository.runIfStored(projectId, () => documents.write(getPath(projectId), definition, value));
    },
  };
}
