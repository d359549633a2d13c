import { getErrorMessage } from '@/features/projects/error-message';
import { formatCount } from '@/features/projects/format';
import { isIgnoredDirectoryName } from '@/features/projects/model/names';
import { getBaseName, getComparisonKey } from '@/features/projects/model/paths';
import type { ProjectDraft, ProjectRecord } from '@/features/projects/model/project';
import { getProjectsStore } from '@/features/projects/projects-store';
import { getStorageStore } from '@/features/projects/storage/storage-store';
import { getWorkspaceStore } from '@/features/projects/workspace-store';
import type { ExternalFile } from '@/services/file-services';
import { defineStore } from '@/state/define-store';

import { isBackup, readBackup } from './backup';
import { restoreSettings, restoreWatchEntries } from './backup-actions';
import { ImportError, createFileSource } from './import-source';
import type { ImportSource } from './import-source';
import type { ImportStep, Question, ResultStep } from './import-steps';
import { applyMerge, createDraftFromFiles, getMergedPaths, isDestinationFor, planMerge } from './merge-files';
import type { Clash, ClashChoice } from './merge-files';
import { createProgressReporter } from './progress';
import type { ImportedFiles } from './read-directory';
import { findProjectPaths, openSource, readLooseFiles, readProject, readProjectXml } from './read-import';

interface ImportState {
  /** Null while no import is in progress. */
  step: ImportStep | null;
  /** Opens the document picker. Loose files go to `destinationId` if they suit it. */
  startImport: (destinationId?: string) => void;
  importIncomingFile: (file: Promise<ExternalFile>) => void;
  /** Ends the import without a change, unless it is being stored. */
  closeImport: () => void;
}

/** Unwinds an import that the user closed or that a newer one replaced. */
class ImportCancelled extends Error {}

export const [useImportStore, getImportStore] = defineStore<ImportState>((services) => (set, get) => {
  const projectsStore = getProjectsStore(services);
  const workspaceStore = getWorkspaceStore(services);
  const { repository } = getStorageStore(services).getState();
  let importCount = 0;
  let isPickerOpen = false;

  /** One import, from the picker to its result. Nothing is stored until every question is answered. */
  async function runImport(selection: Promise<ExternalFile[] | null>, destinationId?: string): Promise<void> {
    const importNumber = ++importCount;

    function showStep(step: ImportStep | null): void {
      if (importNumber !== importCount) throw new ImportCancelled();
      set({ step });
    }

    function askQuestion<Answer>(createStep: (answer: (value: Answer) => void) => Question): Promise<Answer> {
      return new Promise((resolve) => showStep(createStep(resolve)));
    }

    function showProgress(type: 'reading' | 'storing') {
      showStep({ type, progress: 0 });
      return createProgressReporter((progress) => showStep({ type, progress }));
    }

    async function createProjects(drafts: ProjectDraft[]): Promise<ProjectRecord[]> {
      showStep({ type: 'storing', progress: 0 });
      const reportProgress = createProgressReporter((progress) => {
        if (importNumber === importCount) set({ step: { type: 'storing', progress } });
      });
      return projectsStore.getState().createProjects(drafts, reportProgress);
    }

    async function storeProject(
      draft: ProjectDraft,
      report: Pick<ResultStep, 'skipped' | 'warnings'>,
    ): Promise<ResultStep> {
      const [project] = await createProjects([draft]);
      const message = `“${project?.name}” has ${formatCount(draft.files.length, 'file')}.`;
      return { type: 'result', title: `Imported as a new ${draft.kind}`, message, project, ...report };
    }

    async function restoreBackup(source: ImportSource): Promise<ResultStep> {
      const backup = await readBackup(source, showProgress('reading'));
      const drafts = backup.projects.map(({ draft }) => draft);
      await askQuestion<void>((answer) => ({ type: 'confirmRestore', projectCount: drafts.length, answer }));
      const warnings = await restoreWatchEntries(services, backup, await createProjects(drafts));
      const settingsNote = restoreSettings(services, backup) ? ' Your settings are back too.' : '';
      const message = `${formatCount(drafts.length, 'project')} added to your list.${settingsNote}`;
      return { type: 'result', title: 'Backup restored', message, skipped: [], warnings };
    }

    /** A picked file gives no access to its siblings, so the user also picks the directory that holds it. */
    async function pickProjectDirectory(
      fileName: string,
    ): Promise<[source: ImportSource, projectPaths: string[]]> {
      let error: string | undefined;
      for (;;) {
        await askQuestion<void>((answer) => ({ type: 'chooseDirectory', fileName, error, answer }));
        showProgress('reading');
        const directory = await services.filePicker.pickDirectory(isIgnoredDirectoryName);
        if (!directory) continue;
        const source = createFileSource(directory.name, directory.files, directory.skippedDirectoryPaths);
        const projectPaths = findProjectPaths(source).filter(
          (path) => getComparisonKey(getBaseName(path)) === getComparisonKey(fileName),
        );
        if (projectPaths.length > 0) return [source, projectPaths];
        error = `“${directory.name}” doesn’t hold ${fileName}.`;
      }
    }

    async function importProject(source: ImportSource, paths: string[]): Promise<ResultStep> {
      const projectPath =
        (paths.length === 1 && paths[0]) ||
        (await askQuestion<string>((answer) => ({ type: 'chooseProject', paths, answer })));
      const { draft, ...report } = await readProject(source, projectPath, showProgress('reading'));
      return storeProject(draft, report);
    }

    async function resolveClashes(clashes: Clash[], projectName: string): Promise<ClashChoice[]> {
      const choices: ClashChoice[] = [];
      for (const [index, clash] of clashes.entries()) {
        if (index < choices.length) break;
        const remainingCount = clashes.length - index - 1;
        const { choice, isForAll } = await askQuestion<{ choice: ClashChoice; isForAll: boolean }>(
          (answer) => ({
            type: 'resolveClash',
            clash,
            projectName,
            remainingCount,
            answer,
          }),
        );
        choices.push(...Array<ClashChoice>(isForAll ? remainingCount + 1 : 1).fill(choice));
      }
      return choices;
    }

    async function mergeIntoProject(project: ProjectRecord, imported: ImportedFiles): Promise<ResultStep> {
      const plan = planMerge(project, (await repository.read(project)).files, imported);
      const choices = await resolveClashes(plan.clashes, project.name);
      showStep({ type: 'storing', progress: 0 });
      await workspaceStore
        .getState()
        .commitEdit(project, (contents) => applyMerge(project, contents, plan, choices));
      const paths = getMergedPaths(plan, choices);
      const subject = paths.length === 1 ? `${paths[0]} is` : `${paths.length} files are`;
      return {
        type: 'result',
        title: 'Imported',
        message: `${subject} now in “${project.name}”.`,
        project: project.id === destinationId ? undefined : project,
        skipped: plan.skipped,
        warnings: [],
      };
    }

    async function importLooseFiles(source: ImportSource): Promise<ResultStep> {
      const imported = await readLooseFiles(source, showProgress('reading'));
      await projectsStore.getState().loadProjects();
      const projects = projectsStore
        .getState()
        .projects.filter((project) => isDestinationFor(project, imported.files));
      const { draft, skipped } = createDraftFromFiles(source.name, imported);
      const paths = imported.files.map(({ path }) => path);
      const project =
        projects.find(({ id }) => id === destinationId) ??
        (await askQuestion<ProjectRecord | null>((answer) => ({
          type: 'chooseDestination',
          paths,
          projects,
          draft,
          answer,
        })));
      return project ? mergeIntoProject(project, imported) : storeProject(draft, { skipped, warnings: [] });
    }

    async function importFiles(files: ExternalFile[]): Promise<ResultStep> {
      showProgress('reading');
      const source = await openSource(files);
      if (isBackup(source)) return restoreBackup(source);
      const projectPaths = findProjectPaths(source);
      const [projectPath] = projectPaths;
      if (projectPath === undefined) return importLooseFiles(source);
      const isPickedAlone = files.length === 1 && files[0]?.path.normalize('NFC') === projectPath;
      if (!isPickedAlone) return importProject(source, projectPaths);
      await readProjectXml(source, projectPath);
      return importProject(...(await pickProjectDirectory(projectPath)));
    }

    try {
      const files = await selection;
      showStep(files?.length ? await importFiles(files) : null);
    } catch (error) {
      if (importNumber !== importCount) return;
      const isRejection = error instanceof ImportError;
      const title = isRejection ? error.title : 'The import failed';
      set({ step: { type: 'failure', title, message: getErrorMessage(error), isRejection, destinationId } });
    }
  }

  return {
    step: null,
    startImport(destinationId) {
      // A second tap can land before the picker covers the screen, and the system would refuse its request.
      if (isPickerOpen) return;
      isPickerOpen = true;
      const selection = services.filePicker.pickFiles().finally(() => (isPickerOpen = false));
      void runImport(selection, destinationId);
    },
    importIncomingFile: (file) => void runImport(Promise.all([file])),
    closeImport() {
      if (get().step?.type === 'storing') return;
      importCount++;
      set({ step: null });
    },
  };
});
