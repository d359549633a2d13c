import { createDraft } from '../projects/model/drafts';
import { addFiles, openTab, replaceFileContent } from '../projects/model/edit-contents';
import { PathSet } from '../projects/model/names';
import { getFileType, isDataFile, isUsableIn } from '../projects/model/paths';
import type { ProjectType } from '../projects/model/program';
import type { FileDraft, ProjectContents, ProjectDraft } from '../projects/model/project';
import { createEntryFile } from '../projects/model/templates';
import type { SkippedFile } from './import-source';
import { checkProjectSize } from './read-directory';
import type { ImportedFiles } from './read-directory';

export interface Clash {
  file: FileDraft;
  existingPath: string;
  /** The name that "Keep both" gives the imported file. */
  copyPath: string;
}

export type ClashChoice = 'keepBoth' | 'replace';

export interface MergePlan {
  additions: FileDraft[];
  clashes: Clash[];
  skipped: SkippedFile[];
}

const UNUSABLE_REASON = 'For another language or kind of project';

/** Tells whether a project can take the source code among `files`, or they are all data. */
export function isDestinationFor(project: ProjectType, files: FileDraft[]): boolean {
  const sources = files.filter(({ path }) => !isDataFile(path));
  return sources.length === 0 || sources.some(({ path }) => isUsableIn(path, project));
}

/** Data files on their own receive an empty script to read them. */
export function createDraftFromFiles(
  name: string,
  { files, skipped }: ImportedFiles,
): { draft: ProjectDraft; skipped: SkippedFile[] } {
  const allFiles = files.every(({ path }) => isDataFile(path))
    ? [createEntryFile('csharp', 'script'), ...files]
    : files;
  // F# compiles in order, and the entry point has to come last.
  const isEntry = ({ path, content }: FileDraft) =>
    /(^|\/)(program|main)\.fs$/i.test(path) || content.includes('[<EntryPoint>]');
  const draft = createDraft(name, [
    ...allFiles.filter((file) => !isEntry(file)),
    ...allFiles.filter(isEntry),
  ]);
  const unusable = draft.files.filter(({ path }) => !isUsableIn(path, draft));
  return {
    draft: { ...draft, files: draft.files.filter(({ path }) => isUsableIn(path, draft)) },
    skipped: [...skipped, ...unusable.map(({ path }) => ({ path, reason: UNUSABLE_REASON }))],
  };
}

export function planMerge(
  project: ProjectType,
  existingFiles: FileDraft[],
  imported: ImportedFiles,
): MergePlan {
  const allFiles = [...existingFiles, ...imported.files];
  const getSize = ({ content, encoding }: FileDraft) => content.length * (encoding === 'base64' ? 0.75 : 1);
  checkProjectSize(
    allFiles.length,
    allFiles.reduce((total, file) => total + getSize(file), 0),
  );

  const existingPaths = new PathSet(existingFiles.map(({ path }) => path));
  const takenPaths = new PathSet(allFiles.map(({ path }) => path));
  const plan: MergePlan = { additions: [], clashes: [], skipped: [...imported.skipped] };
  for (const importedFile of imported.files) {
    const path = existingPaths.matchDirectoryCase(importedFile.path);
    const file = { ...importedFile, path };
    const existingPath = existingPaths.findFile(path);
    const reason = isUsableIn(path, project) ? existingPaths.getClashError(path) : UNUSABLE_REASON;
    if (existingPath !== undefined) {
      const copyPath = takenPaths.getCopyPath(path);
      takenPaths.add(copyPath);
      plan.clashes.push({ file, existingPath, copyPath });
    } else if (reason === null) {
      plan.additions.push(file);
    } else {
      plan.skipped.push({ path, reason });
    }
  }
  return plan;
}

/** Returns the paths that the imported files have afterwards. `choices` has one for each clash. */
export function getMergedPaths({ additions, clashes }: MergePlan, choices: ClashChoice[]): string[] {
  const clashPaths = clashes.map((clash, index) =>
    choices[index] === 'replace' ? clash.existingPath : clash.copyPath,
  );
  return [...additions.map(({ path }) => path), ...clashPaths];
}

/** Applies a plan, and opens the first imported file that can be edited. */
export function applyMerge(
  project: ProjectType,
  contents: ProjectContents,
  plan: MergePlan,
  choices: ClashChoice[],
): ProjectContents {
  const idsByPath = new Map(contents.files.map(({ id, path }) => [path, id]));
  const additions = [...plan.additions];
  let merged = contents;
  for (const [index, { file, existingPath, copyPath }] of plan.clashes.entries()) {
    if (choices[index] === 'replace')
      merged = replaceFileContent(merged, idsByPath.get(existingPath) ?? '', file);
    else additions.push({ ...file, path: copyPath });
  }
  merged = addFiles(project, merged, additions);
  const firstPath = getMergedPaths(plan, choices).find((path) => getFileType(path) !== 'image');
  return openTab(merged, merged.files.find(({ path }) => path === firstPath)?.id ?? '');
}
