import { getPathLanguage } from '@twosharp/protocol/program';
import type { FrameworkName, LangVersion, Language, ProgramFile } from '@twosharp/protocol/program';

import { setLangVersion } from '../msbuild/edit-project-file';
import { createBinaryContent, createTextContent, withText } from './file-content';
import { getBaseName, getFileType, getProjectFileLanguage, isCompilableIn } from './paths';
import { getProjectSettings } from './program';
import { createId, createTab } from './project';
import type { FileDraft, ProjectContents, ProjectDraft, ProjectKind, ProjectRecord } from './project';
import { createEntryFile, createProjectFile } from './templates';

export function createBlankDraft(name: string, language: Language, kind: ProjectKind): ProjectDraft {
  return createDraft(name, [createEntryFile(language, kind)]);
}

export interface DraftOptions {
  entryPath?: string;
  langVersion?: LangVersion;
  /** Applies when a project file has to be created. */
  references?: FrameworkName[];
}

/** Infers the language and the kind from the files. Sources without a project file receive one. */
export function createDraft(name: string, allFiles: FileDraft[], options: DraftOptions = {}): ProjectDraft {
  const findFile = (type: string) => allFiles.find(({ path }) => getFileType(path) === type);
  const givenProjectFile = findFile('project');
  const files = allFiles.filter((file) => file !== givenProjectFile);
  const paths = files.map(({ path }) => path);
  const language = givenProjectFile
    ? getProjectFileLanguage(givenProjectFile.path)
    : (getPathLanguage((findFile('source') ?? findFile('script'))?.path ?? '') ?? 'csharp');
  const { entryPath, langVersion, references } = options;
  if (!givenProjectFile && !findFile('source')) {
    return {
      name,
      language,
      kind: 'script',
      files,
      projectFile: null,
      entryPath,
      scriptLangVersion: langVersion,
    };
  }
  let projectFile = givenProjectFile ?? createProjectFile(name, language, paths, references);
  if (langVersion) {
    projectFile = withText(
      projectFile,
      setLangVersion({ source: projectFile.content, language, paths }, langVersion),
    );
  }
  return { name, language, kind: 'project', files, projectFile, entryPath };
}

export function toFileDraft({ path, content, encoding }: ProgramFile): FileDraft {
  return { path, ...(encoding === 'base64' ? createBinaryContent(content) : createTextContent(content)) };
}

export function toDraft(record: ProjectRecord, contents: ProjectContents): ProjectDraft {
  return {
    name: record.name,
    language: record.language,
    kind: record.kind,
    files: contents.files,
    projectFile: contents.projectFile && { ...contents.projectFile, path: record.projectFileName ?? '' },
    entryPath: contents.files.find(({ id }) => id === contents.entryFileId)?.path,
    scriptLangVersion: contents.scriptLangVersion,
  };
}

/** Returns the file in which the program most likely starts. */
export function findEntryFileId(
  project: Pick<ProjectRecord, 'language' | 'kind'>,
  contents: ProjectContents,
): string | null {
  if (project.kind === 'project' && project.language === 'fsharp') {
    const lastPath = getProjectSettings(project, contents).compilePaths.at(-1);
    return contents.files.find(({ path }) => path === lastPath)?.id ?? null;
  }
  const sources = contents.files.filter(({ path }) => isCompilableIn(path, project));
  const entryFile =
    sources.find(({ content }) => /\bstatic\b[^\n(;=]{0,60}\bMain\s*\(/.test(content)) ??
    sources.find(({ path }) => /^(program|main)\./i.test(getBaseName(path))) ??
    sources[0];
  return entryFile?.id ?? null;
}

export function instantiateDraft(draft: ProjectDraft): { record: ProjectRecord; contents: ProjectContents } {
  const files = draft.files.map((file) => ({ ...file, id: createId(), revision: 0 }));
  const contents: ProjectContents = {
    files,
    projectFile: draft.projectFile,
    scriptLangVersion: draft.scriptLangVersion ?? 'latest',
    entryFileId: null,
    tabs: [],
    activeFileId: null,
  };
  const entryFileId =
    files.find(({ path }) => path === draft.entryPath)?.id ?? findEntryFileId(draft, contents);
  const now = Date.now();
  return {
    record: {
      id: createId(),
      name: draft.name,
      language: draft.language,
      kind: draft.kind,
      entryPath: files.find(({ id }) => id === entryFileId)?.path ?? '',
      projectFileName: draft.projectFile?.path ?? null,
      createdAt: now,
      updatedAt: now,
      lastOpenedAt: now,
      ...draft.times,
    },
    contents: {
      ...contents,
      entryFileId,
      tabs: entryFileId ? [createTab(entryFileId)] : [],
      activeFileId: entryFileId,
    },
  };
}
