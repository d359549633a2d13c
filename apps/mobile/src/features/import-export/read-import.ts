import type { ExternalFile } from '../../services/file-services';

import { createDraft } from '../projects/model/drafts';
import { MAX_ARCHIVE_BYTES, MAX_FILE_BYTES, MEGABYTE } from '../projects/model/limits';
import {
  getBaseName,
  getDirectory,
  getFileType,
  getProjectFileLanguage,
  isInDirectory,
  removeExtension,
} from '../projects/model/paths';
import type { FileDraft, ProjectDraft } from '../projects/model/project';
import { parseProjectXml } from '../projects/msbuild/evaluate-project';
import { readProjectFile } from '../projects/msbuild/read-project-file';
import type { ReportProgress } from '../projects/storage/project-repository';
import { createArchiveSource } from './archive-source';
import { ImportError, createFileSource } from './import-source';
import type { ImportSource, SkippedFile } from './import-source';
import { decodeFile, type ImportedFiles, readDirectory, TOO_LARGE, UNSUPPORTED_TYPE } from './read-directory';

const SUPPORTED_TYPES =
  'C# and F# sources and projects, zip files, text data (.txt, .csv, .json, .xml, .md) and images';

export interface ImportedProject {
  draft: ProjectDraft;
  skipped: SkippedFile[];
  /** What the project file asks for that is missing or unavailable. */
  warnings: string[];
}

/** Turns a selection into a source. A single zip stands for its contents. */
export async function openSource(files: ExternalFile[]): Promise<ImportSource> {
  const [file] = files;
  if (!file || files.length > 1 || getFileType(file.path) !== 'archive') {
    return createFileSource(removeExtension(file?.path ?? ''), files);
  }
  if (file.size > MAX_ARCHIVE_BYTES) {
    throw new ImportError(
      'This zip is too large',
      `${file.path} is larger than ${MAX_ARCHIVE_BYTES / MEGABYTE} MB.`,
    );
  }
  return createArchiveSource(file.path, await file.read());
}

export function findProjectPaths({ entries }: ImportSource): string[] {
  const paths = entries.map(({ path }) => path);
  return paths.filter((path) => getFileType(path) === 'project' && !getBaseName(path).startsWith('.')).sort();
}

/** Returns the deepest directory that holds every entry, such as the one that a repository download has. */
function findCommonDirectory({ entries }: ImportSource): string {
  let directory = getDirectory(entries[0]?.path ?? '');
  for (const { path } of entries) {
    while (!isInDirectory(path, directory)) directory = getDirectory(directory);
  }
  return directory;
}

/** Reads files that come without a project file. Throws if none can be imported. */
export async function readLooseFiles(
  source: ImportSource,
  reportProgress?: ReportProgress,
): Promise<ImportedFiles> {
  const result = await readDirectory(source, findCommonDirectory(source), { reportProgress });
  if (result.files.length > 0) return result;
  const [first] = result.skipped;
  if (!first) throw new ImportError('Nothing to import', `${source.name} is empty.`);
  if (first.reason === TOO_LARGE) {
    throw new ImportError(
      'This file is too large',
      `${first.path} is larger than ${MAX_FILE_BYTES / MEGABYTE} MB.`,
    );
  }
  if (first.reason === UNSUPPORTED_TYPE) {
    throw new ImportError(
      UNSUPPORTED_TYPE,
      `${first.path} can’t be imported. Twosharp opens ${SUPPORTED_TYPES}.`,
    );
  }
  throw new ImportError(`${first.path} can’t be imported`, first.reason);
}

/** Reads a project file or `Directory.Build.props`. Throws if it is too large or malformed. */
export async function readProjectXml(source: ImportSource, path: string): Promise<FileDraft> {
  const name = getBaseName(path);
  if ((source.entries.find((entry) => entry.path === path)?.size ?? 0) > MAX_FILE_BYTES) {
    throw new ImportError(
      'This file is too large',
      `${name} is larger than ${MAX_FILE_BYTES / MEGABYTE} MB.`,
    );
  }
  const file = decodeFile(name, (await source.readEntries([path])).get(path) ?? new Uint8Array());
  checkProjectXml(file);
  return file;
}

export function checkProjectXml({ path, content }: FileDraft): void {
  try {
    parseProjectXml(content);
  } catch (error) {
    throw new ImportError('This isn’t a valid project file', `${path}: ${(error as Error).message}`);
  }
}

/** MSBuild uses the nearest `Directory.Build.props` at or above a project. */
function findPropertiesPath({ entries }: ImportSource, projectPath: string): string | undefined {
  return entries
    .map(({ path }) => path)
    .filter(
      (path) =>
        getFileType(getBaseName(path)) === 'properties' && isInDirectory(projectPath, getDirectory(path)),
    )
    .sort((first, second) => second.length - first.length)[0];
}

export async function readProject(
  source: ImportSource,
  projectPath: string,
  reportProgress?: ReportProgress,
): Promise<ImportedProject> {
  const projectFile = await readProjectXml(source, projectPath);
  const propertiesPath = findPropertiesPath(source, projectPath);
  const propertiesFiles = propertiesPath === undefined ? [] : [await readProjectXml(source, propertiesPath)];
  const { files, skipped } = await readDirectory(source, getDirectory(projectPath), {
    handledPaths: [projectPath, propertiesPath],
    includeUnusedFiles: true,
    reportProgress,
  });
  const { problems } = readProjectFile({
    source: projectFile.content,
    sharedSource: propertiesFiles[0]?.content,
    language: getProjectFileLanguage(projectPath),
    paths: files.map(({ path }) => path),
  });
  return {
    draft: createDraft(removeExtension(projectFile.path), [projectFile, ...propertiesFiles, ...files]),
    skipped,
    warnings: problems.map(({ message }) => message),
  };
}
