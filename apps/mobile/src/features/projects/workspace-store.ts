import type { LangVersion, Program } from '@twosharp/protocol/program';
import { AppState } from 'react-native';

import { getSettingsStore } from '@/features/settings/settings-store';
import { defineStore } from '@/state/define-store';

import { getErrorMessage } from './error-message';
import * as edits from './model/edit-contents';
import { createProgram } from './model/program';
import type { ProjectContents, ProjectRecord } from './model/project';
import { getProjectsStore } from './projects-store';
import { ignoreFailure } from './storage/document-store';
import { getStorageStore } from './storage/storage-store';
import { EMPTY_VIEW, createWorkspaceView } from './workspace-view';
import type { OpenProject, WorkspaceView } from './workspace-view';

export type ContentsEdit = (contents: ProjectContents, project: OpenProject) => ProjectContents;

export interface WorkspaceState extends WorkspaceView {
  status: 'closed' | 'loading' | 'ready' | 'missing' | 'failed';
  /** The project that `status` refers to. */
  projectId: string | null;
  openError: string | null;
  /** Why the last save failed. The text stays in memory, even after another project is opened. */
  saveError: string | null;
  /** Does nothing if the project is open already. Never rejects: see `status`. */
  openProject: (projectId: string) => Promise<void>;
  /** Saves at once, or retries. Never rejects: see `saveError`. */
  save: () => Promise<void>;
  /** For typing. `content` has `\n` line endings; the file keeps its own when exported. */
  setFileContent: (fileId: string, content: string) => void;
  /** Opens the file's tab if necessary, and makes it active. */
  openFile: (fileId: string) => void;
  closeTab: (fileId: string) => void;
  setCursor: (fileId: string, line: number, column: number) => void;
  setLangVersion: (langVersion: LangVersion) => void;
  /** Applies an edit from `model/edit-contents`, and saves at once. */
  applyEdit: (edit: ContentsEdit) => void;
  /** Applies an edit to any project. If it cannot be saved, rejects and changes nothing. */
  commitEdit: (record: ProjectRecord, edit: (contents: ProjectContents) => ProjectContents) => Promise<void>;
  /** Returns the same object until something that affects a build changes. Null if no project is open. */
  getProgram: () => Program | null;
}

/** Continuous typing postpones the debounced save for at most this long. */
const MAX_SAVE_DELAY_MS = 3000;

export const [useWorkspaceStore, getWorkspaceStore] = defineStore<WorkspaceState>(
  (services) => (set, get) => {
    const { repository } = getStorageStore(services).getState();
    const projectsStore = getProjectsStore(services);
    const settingsStore = getSettingsStore(services);

    let open: { record: ProjectRecord; contents: ProjectContents } | null = null;
    let opening: Promise<void> = Promise.resolve();
    let openCount = 0;
    let program: Program | null = null;
    let isEdited = false;
    let saveTimer: ReturnType<typeof setTimeout> | undefined;
    let saveDeadline = Infinity;

    function setContents(contents: ProjectContents): void {
      if (!open) return;
      const previous = open.contents;
      const programKeys = ['files', 'projectFile', 'scriptLangVersion', 'entryFileId'] as const;
      if (programKeys.some((key) => contents[key] !== previous[key])) {
        program = null;
        isEdited = true;
      }
      open = { ...open, contents };
      repository.update(open.record.id, contents);
      set(createWorkspaceView(open.record, contents, get()));
    }

    function applyDebouncedEdit(edit: (contents: ProjectContents) => ProjectContents): void {
      const contents = open && edit(open.contents);
      if (!contents || contents === open?.contents) return;
      setContents(contents);
      saveDeadline = Math.min(saveDeadline, Date.now() + MAX_SAVE_DELAY_MS);
      clearTimeout(saveTimer);
      saveTimer = setTimeout(
        () => void save(),
        Math.min(settingsStore.getState().debounceMs, saveDeadline - Date.now()),
      );
    }

    async function writeChanges(): Promise<void> {
      clearTimeout(saveTimer);
      saveDeadline = Infinity;
      const edited = isEdited ? open : null;
      isEdited = false;
      try {
        await repository.save();
      } finally {
        if (edited) await recordEdit(edited.record.id, edited.contents);
      }
    }

    function recordEdit(projectId: string, { files, entryFileId }: ProjectContents): Promise<unknown> {
      const entryPath = files.find(({ id }) => id === entryFileId)?.path ?? '';
      return ignoreFailure(
        projectsStore.getState().recordActivity(projectId, { entryPath, updatedAt: Date.now() }),
      );
    }

    async function save(): Promise<void> {
      const saveError = await writeChanges().then(() => null, getErrorMessage);
      if (saveError !== get().saveError) set({ saveError });
    }

    function applyEdit(edit: ContentsEdit): void {
      const { project } = get();
      if (!open || !project) return;
      setContents(edit(open.contents, project));
      void save();
    }

    async function commitEdit(
      record: ProjectRecord,
      edit: (contents: ProjectContents) => ProjectContents,
    ): Promise<void> {
      const contents = await repository.commit(record, edit);
      if (open?.record.id === record.id) setContents(contents);
      await recordEdit(record.id, contents);
    }

    function resetWorkspace(status: WorkspaceState['status'], projectId: string | null): Promise<void> {
      const saving = save();
      open = null;
      program = null;
      openCount++;
      set({ ...EMPTY_VIEW, status, projectId, openError: null });
      return saving;
    }

    async function loadProject(projectId: string): Promise<void> {
      void resetWorkspace('loading', projectId);
      const count = openCount;
      try {
        await projectsStore.getState().loadProjects();
        if (count !== openCount) return;
        const record = projectsStore.getState().projects.find(({ id }) => id === projectId);
        if (!record) return set({ status: 'missing' });
        const contents = await repository.open(record);
        if (count !== openCount) return;
        const view = createWorkspaceView(record, contents, EMPTY_VIEW);
        open = { record, contents };
        set({ ...view, status: 'ready' });
        await ignoreFailure(projectsStore.getState().recordActivity(projectId, { lastOpenedAt: Date.now() }));
      } catch (error) {
        if (count === openCount) set({ status: 'failed', openError: getErrorMessage(error) });
      }
    }

    projectsStore.subscribe(({ projects }) => {
      if (!open) return;
      const record = projects.find(({ id }) => id === open?.record.id);
      if (!record) return void resetWorkspace('missing', open.record.id);
      if (record.name === open.record.name) return;
      open = { ...open, record };
      set(createWorkspaceView(record, open.contents, get()));
    });

    AppState.addEventListener('change', () => void save());

    return {
      ...EMPTY_VIEW,
      status: 'closed',
      projectId: null,
      openError: null,
      saveError: null,
      openProject(projectId) {
        const { status } = get();
        const isCurrent = get().projectId === projectId && (status === 'loading' || status === 'ready');
        if (!isCurrent) opening = loadProject(projectId);
        return opening;
      },
      save,
      setFileContent: (fileId, content) =>
        applyDebouncedEdit((contents) => edits.setFileText(contents, fileId, content)),
      openFile: (fileId) => applyDebouncedEdit((contents) => edits.openTab(contents, fileId)),
      closeTab: (fileId) => applyDebouncedEdit((contents) => edits.closeTab(contents, fileId)),
      setCursor: (fileId, line, column) =>
        applyDebouncedEdit((contents) => edits.setCursor(contents, fileId, line, column)),
      setLangVersion: (langVersion) =>
        applyEdit((contents, project) => edits.setLangVersion(project, contents, langVersion)),
      applyEdit,
      commitEdit,
      getProgram() {
        program ??= open && createProgram(open.record, open.contents);
        return program;
      },
    };
  },
);
