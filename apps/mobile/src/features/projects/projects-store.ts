import type { Language, ProgramFile } from '@twosharp/protocol/program';

import { defineStore } from '@/state/define-store';

import { createBlankDraft, createDraft, instantiateDraft, toDraft, toFileDraft } from './model/drafts';
import type { DraftOptions } from './model/drafts';
import { createNameAllocator, getProjectFileName, getProjectNameError } from './model/names';
import type { ProjectDraft, ProjectKind, ProjectRecord } from './model/project';
import { ignoreFailure } from './storage/document-store';
import type { ReportProgress } from './storage/project-repository';
import { getStorageStore } from './storage/storage-store';

type RecordActivity = Partial<Pick<ProjectRecord, 'entryPath' | 'updatedAt' | 'lastOpenedAt'>>;

/** Actions that return a promise reject if storage fails, and then change nothing. */
export interface ProjectsState {
  status: 'loading' | 'ready' | 'failed';
  /** Most recently opened first. */
  projects: ProjectRecord[];
  /** Resolves once the list is loaded. Loading starts with the store, and again after a failure. */
  loadProjects: () => Promise<void>;
  createProject: (name: string, language: Language, kind: ProjectKind) => Promise<ProjectRecord>;
  /** Infers language and kind from the files, and adds a number to a name that is in use. */
  createProjectFromFiles: (
    name: string,
    files: ProgramFile[],
    options?: DraftOptions,
  ) => Promise<ProjectRecord>;
  createProjects: (drafts: ProjectDraft[], reportProgress?: ReportProgress) => Promise<ProjectRecord[]>;
  renameProject: (projectId: string, name: string) => Promise<void>;
  duplicateProject: (projectId: string) => Promise<ProjectRecord>;
  deleteProject: (projectId: string) => Promise<void>;
  recordActivity: (projectId: string, activity: RecordActivity) => Promise<void>;
}

function sortByLastOpened(projects: ProjectRecord[]): ProjectRecord[] {
  return projects.sort((first, second) => second.lastOpenedAt - first.lastOpenedAt);
}

export const [useProjectsStore, getProjectsStore] = defineStore<ProjectsState>((services) => (set, get) => {
  const { repository } = getStorageStore(services).getState();
  let loading: Promise<void> | null = null;
  let lastChange: Promise<unknown> = Promise.resolve();

  function loadProjects(): Promise<void> {
    loading ??= repository.readRecords().then(
      (projects) => set({ status: 'ready', projects: sortByLastOpened(projects) }),
      (error: unknown) => {
        loading = null;
        set({ status: 'failed' });
        throw error;
      },
    );
    return loading;
  }

  /** Runs changes one at a time, so that each sees the names and records that the previous one left. */
  function runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = lastChange.then(loadProjects).then(change);
    lastChange = ignoreFailure(result);
    return result;
  }

  function getRecord(projectId: string): ProjectRecord {
    const record = get().projects.find(({ id }) => id === projectId);
    if (!record) throw new Error('This project no longer exists.');
    return record;
  }

  function setRecord(record: ProjectRecord): void {
    set({ projects: sortByLastOpened([record, ...get().projects.filter(({ id }) => id !== record.id)]) });
  }

  async function storeDrafts(
    drafts: ProjectDraft[],
    reportProgress?: ReportProgress,
  ): Promise<ProjectRecord[]> {
    const allocateName = createNameAllocator(get().projects.map(({ name }) => name));
    const projects = drafts.map((draft) => instantiateDraft({ ...draft, name: allocateName(draft.name) }));
    await repository.create(projects, reportProgress);
    const records = projects.map(({ record }) => record);
    set({ projects: sortByLastOpened([...records, ...get().projects]) });
    return records;
  }

  const storeDraft = async (draft: ProjectDraft) => (await storeDrafts([draft]))[0] as ProjectRecord;

  void ignoreFailure(loadProjects());

  return {
    status: 'loading',
    projects: [],
    loadProjects,
    createProject: (name, language, kind) =>
      runChange(() => storeDraft(createBlankDraft(name, language, kind))),
    createProjectFromFiles: (name, files, options) =>
      runChange(() => storeDraft(createDraft(name, files.map(toFileDraft), options))),
    createProjects: (drafts, reportProgress) => runChange(() => storeDrafts(drafts, reportProgress)),
    renameProject: (projectId, name) =>
      runChange(async () => {
        const otherProjects = get().projects.filter(({ id }) => id !== projectId);
        const error = getProjectNameError(
          name,
          otherProjects.map((project) => project.name),
        );
        if (error) throw new Error(error);
        const record = getRecord(projectId);
        const projectFileName = record.projectFileName && getProjectFileName(name, record.language);
        await repository.writeRecord({ ...record, name, projectFileName });
        setRecord({ ...record, name, projectFileName });
      }),
    duplicateProject: (projectId) =>
      runChange(async () => {
        const record = getRecord(projectId);
        return storeDraft({ ...toDraft(record, await repository.read(record)), name: `${record.name} copy` });
      }),
    deleteProject: (projectId) =>
      runChange(async () => {
        await repository.delete(projectId);
        set({ projects: get().projects.filter(({ id }) => id !== projectId) });
      }),
    recordActivity: (projectId, activity) =>
      runChange(() => {
        const record = { ...getRecord(projectId), ...activity };
        setRecord(record);
        return repository.writeRecord(record);
      }),
  };
});
