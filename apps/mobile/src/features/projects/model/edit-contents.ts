import type { FrameworkName, LangVersion } from '@twosharp/protocol/program';

import * as projectFile from '../msbuild/edit-project-file';
import { findEntryFileId } from './drafts';
import { withText } from './file-content';
import type { FileContent } from './file-content';
import { getFileType, isCompilableIn } from './paths';
import { getProjectFileInput, getProjectSettings } from './program';
import type { ProjectType } from './program';
import { createId, createTab } from './project';
import type { FileDraft, ProjectContents, SourceFile } from './project';

// Each function returns new contents, and keeps the tabs, the entry file and the project file consistent.

function withProjectFileText(contents: ProjectContents, edit: (source: string) => string): ProjectContents {
  const file = contents.projectFile;
  return file ? { ...contents, projectFile: withText(file, edit(file.content)) } : contents;
}

function withValidEntryFile(project: ProjectType, contents: ProjectContents): ProjectContents {
  const entryFile = contents.files.find(({ id }) => id === contents.entryFileId);
  const isDecidedByOrder = project.kind === 'project' && project.language === 'fsharp';
  const isValid = entryFile && getProjectSettings(project, contents).compilePaths.includes(entryFile.path);
  return isValid && !isDecidedByOrder
    ? contents
    : { ...contents, entryFileId: findEntryFileId(project, contents) };
}

function mapFile(
  contents: ProjectContents,
  fileId: string,
  map: (file: SourceFile) => SourceFile,
): ProjectContents {
  const index = contents.files.findIndex(({ id }) => id === fileId);
  const file = contents.files[index];
  const newFile = file && map(file);
  if (!newFile || newFile === file) return contents;
  const files = [...contents.files];
  files[index] = newFile;
  return { ...contents, files };
}

export function setCompilePaths(
  project: ProjectType,
  contents: ProjectContents,
  paths: string[],
): ProjectContents {
  const edit = () => projectFile.setCompilePaths(getProjectFileInput(project, contents), paths);
  return withValidEntryFile(project, withProjectFileText(contents, edit));
}

export function setFileText(contents: ProjectContents, fileId: string, text: string): ProjectContents {
  return mapFile(contents, fileId, (file) => withText(file, text));
}

export function replaceFileContent(
  contents: ProjectContents,
  fileId: string,
  content: FileContent,
): ProjectContents {
  return mapFile(contents, fileId, ({ id, path, revision }) => ({
    ...content,
    id,
    path,
    revision: revision + 1,
  }));
}

/** In F#, new sources compile just before the last file, which has to hold the entry point. */
export function addFiles(
  project: ProjectType,
  contents: ProjectContents,
  drafts: FileDraft[],
): ProjectContents {
  const files = [...contents.files, ...drafts.map((draft) => ({ ...draft, id: createId(), revision: 0 }))];
  const newPaths = drafts.map(({ path }) => path).filter((path) => isCompilableIn(path, project));
  // A file that the project file already lists, and that was missing, keeps its position.
  const listedPaths = getProjectSettings(project, { ...contents, files }).compilePaths;
  const listedPathSet = new Set(listedPaths);
  const unlistedPaths = newPaths.filter((path) => !listedPathSet.has(path));
  const paths = [...listedPaths.slice(0, -1), ...unlistedPaths, ...listedPaths.slice(-1)];
  return setCompilePaths(project, { ...contents, files }, paths);
}

/** `newPaths` maps old paths to new ones. */
export function moveFiles(
  project: ProjectType,
  contents: ProjectContents,
  newPaths: Map<string, string>,
): ProjectContents {
  const getNewPath = (path: string) => newPaths.get(path) ?? path;
  const files = contents.files.map((file) =>
    newPaths.has(file.path) ? { ...file, path: getNewPath(file.path) } : file,
  );
  const keptPaths = getProjectSettings(project, contents).compilePaths.map(getNewPath);
  const convertedPaths = [...newPaths]
    .filter(([path]) => !isCompilableIn(path, project))
    .map(([, path]) => path);
  const paths = [...convertedPaths, ...keptPaths].filter((path) => isCompilableIn(path, project));
  // An item must not follow a file that is no longer source code.
  const itemPaths = new Map(
    [...newPaths].map(([path, newPath]) => [
      path,
      getFileType(path) === getFileType(newPath) ? newPath : null,
    ]),
  );
  const moved = withProjectFileText({ ...contents, files }, (source) =>
    projectFile.renameItems(source, itemPaths),
  );
  return setCompilePaths(project, moved, paths);
}

export function deleteFiles(
  project: ProjectType,
  contents: ProjectContents,
  fileIds: string[],
): ProjectContents {
  const deletedIds = new Set(fileIds);
  const deletedFiles = contents.files.filter(({ id }) => deletedIds.has(id));
  const remaining = {
    ...fileIds.reduce(closeTab, contents),
    files: contents.files.filter(({ id }) => !deletedIds.has(id)),
  };
  const itemPaths = new Map(deletedFiles.map(({ path }) => [path, null]));
  return withValidEntryFile(
    project,
    withProjectFileText(remaining, (source) => projectFile.renameItems(source, itemPaths)),
  );
}

export function setLangVersion(
  project: ProjectType,
  contents: ProjectContents,
  langVersion: LangVersion,
): ProjectContents {
  if (!contents.projectFile) return { ...contents, scriptLangVersion: langVersion };
  return withProjectFileText(contents, () =>
    projectFile.setLangVersion(getProjectFileInput(project, contents), langVersion),
  );
}

const getDirectivePattern = (framework: FrameworkName) =>
  new RegExp(`^[ \\t]*#r[ \\t]+"${framework.replace('.', '\\.')}(\\.dll)?".*\\n?`, 'gim');

/** A script names its frameworks in `#r` directives. */
export function hasReferenceDirective(text: string, framework: FrameworkName): boolean {
  return getDirectivePattern(framework).test(text);
}

export function setFrameworkReference(
  contents: ProjectContents,
  framework: FrameworkName,
  isReferenced: boolean,
): ProjectContents {
  if (contents.projectFile) {
    return withProjectFileText(contents, (source) =>
      projectFile.setFrameworkReference(source, framework, isReferenced),
    );
  }
  return mapFile(contents, contents.entryFileId ?? '', (file) => {
    const text = file.content.replace(getDirectivePattern(framework), '');
    return {
      ...withText(file, isReferenced ? `#r "${framework}"\n${text}` : text),
      revision: file.revision + 1,
    };
  });
}

export function openTab(contents: ProjectContents, fileId: string): ProjectContents {
  if (contents.activeFileId === fileId || !contents.files.some(({ id }) => id === fileId)) return contents;
  const isOpen = contents.tabs.some((tab) => tab.fileId === fileId);
  return {
    ...contents,
    tabs: isOpen ? contents.tabs : [...contents.tabs, createTab(fileId)],
    activeFileId: fileId,
  };
}

export function closeTab(contents: ProjectContents, fileId: string): ProjectContents {
  const index = contents.tabs.findIndex((tab) => tab.fileId === fileId);
  if (index < 0) return contents;
  const tabs = contents.tabs.filter((tab) => tab.fileId !== fileId);
  const neighborId = (tabs[index] ?? tabs.at(-1))?.fileId ?? null;
  return {
    ...contents,
    tabs,
    activeFileId: contents.activeFileId === fileId ? neighborId : contents.activeFileId,
  };
}

export function setCursor(
  contents: ProjectContents,
  fileId: string,
  cursorLine: number,
  cursorColumn: number,
): ProjectContents {
  const currentTab = contents.tabs.find((tab) => tab.fileId === fileId);
  if (!currentTab || (currentTab.cursorLine === cursorLine && currentTab.cursorColumn === cursorColumn))
    return contents;
  const tabs = contents.tabs.map((tab) => (tab === currentTab ? { fileId, cursorLine, cursorColumn } : tab));
  return { ...contents, tabs };
}
