import { defineStore } from '@/state/define-store';

import { DocumentStore } from './document-store';
import { ProjectRepository } from './project-repository';

interface StorageState {
  documents: DocumentStore;
  repository: ProjectRepository;
  /** What was found damaged since launch and not yet dismissed, in the user's words. */
  damageNotices: string[];
  reportDamage: (message: string) => void;
  dismissDamageNotices: () => void;
}

export const [useStorageStore, getStorageStore] = defineStore<StorageState>(({ fileStore }) => (set) => {
  const documents = new DocumentStore(fileStore);
  const reportDamage = (message: string) =>
    set(({ damageNotices }) => ({ damageNotices: [...new Set([...damageNotices, message])] }));
  return {
    documents,
    repository: new ProjectRepository(documents, reportDamage),
    damageNotices: [],
    reportDamage,
    dismissDamageNotices: () => set({ damageNotices: [] }),
  };
});
