import type { Program, ProgramFile } from '@twosharp/protocol/program';

import { readProjectFile } from '../msbuild/read-project-file';
import type { ProjectFileInput, ProjectSettings } from '../msbuild/read-project-file';
import { getExactText } from './file-content';
import type { FileContent } from './file-content';
import { getFileType, isDataFile, isCompilableIn } from './paths';
import type { ProjectContents, ProjectRecord, SourceFile } from './project';

export type ProjectType = Pick<ProjectRecord, 'language' | 'kind'>;

const GLOBAL_USINGS_PATH = 'obj/GlobalUsings.g.cs';

export function getProjectFileInput({ language }: ProjectType, contents: ProjectContents): ProjectFileInput {
  return {
    source: contents.projectFile?.content ?? '',
    sharedSource: contents.files.find(({ path }) => getFileType(path) === 'properties')?.content,
    language,
    paths: contents.files.map(({ path }) => path),
  };
}

/** Typing changes neither the project file nor the paths, so it never causes the XML to be parsed again. */
const settingsCache = new WeakMap<FileContent, { input: ProjectFileInput; settings: ProjectSettings }>();

export function getProjectSettings(project: ProjectType, contents: ProjectContents): ProjectSettings {
  if (!contents.projectFile) {
    const paths = contents.files.map(({ path }) => path);
    return {
      langVersion: contents.scriptLangVersion,
      references: [],
      options: {},
      compilePaths: paths.filter((path) => isCompilableIn(path, project)),
      globalUsings: [],
      problems: [],
    };
  }
  const input = getProjectFileInput(project, contents);
  const cached = settingsCache.get(contents.projectFile);
  const isCurrent =
    cached !== undefined &&
    cached.input.sharedSource === input.sharedSource &&
    cached.input.paths.length === input.paths.length &&
    cached.input.paths.every((path, index) => path === input.paths[index]);
  if (isCurrent) return cached.settings;
  const settings = readProjectFile(input);
  settingsCache.set(contents.projectFile, { input, settings });
  return settings;
}

function toDataFile(file: SourceFile): ProgramFile {
  return file.encoding === 'base64'
    ? { path: file.path, content: file.content, encoding: 'base64' }
    : { path: file.path, content: getExactText(file) };
}

export function createProgram(project: ProjectType & { id: string }, contents: ProjectContents): Program {
  const { langVersion, references, options, compilePaths, globalUsings } = getProjectSettings(
    project,
    contents,
  );
  const textByPath = new Map(contents.files.map(({ path, content }) => [path, content]));
  const files = [
    ...compilePaths.map((path) => ({ path, content: textByPath.get(path) ?? '' })),
    ...(globalUsings.length > 0 ? [{ path: GLOBAL_USINGS_PATH, content: globalUsings.join('\n') }] : []),
    ...contents.files.filter(({ path }) => isDataFile(path)).map(toDataFile),
  ];
  const program = { projectId: project.id, langVersion, files, references };
  return project.kind === 'project'
    ? { ...program, options }
    : { ...program, entryPath: contents.files.find(({ id }) => id === contents.entryFileId)?.path };
}
