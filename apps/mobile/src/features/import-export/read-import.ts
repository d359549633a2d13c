import type { ExternalFile } from '../../services/file-services';

import { createDraft } from '../projects/model/drafts';
import { decodeBinary, decodeText } from '../projects/model/file-content';
import {
  MAX_ARCHIVE_BYTES,
  MAX_FILE_BYTES,
  MAX_PROJECT_BYTES,
  MAX_PROJECT_FILE_COUNT,
  MEGABYTE,
} from '../projects/model/limits';
import { PathSet, getPathError } from '../projects/model/names';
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
import { FRAMEWORK_DIRECTORY, TARGETS_FILE_NAME } from './framework-files';
import { ImportError, createFileSource } from './import-source';
import type { ImportSource, SkippedFile } from './import-source';

const UNSUPPORTED_TYPE = 'Unsupported file type';
const TOO_LARGE = `Larger than ${MAX_FILE_BYTES / MEGABYTE} MB`;
const SUPPORTED_TYPES =
  'C# and F# sources and projects, zip files, text data (.txt, .csv, .json, .xml, .md) and images';

export interface ImportedFiles {
  files: FileDraft[];
  skipped: SkippedFile[];
}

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

export function decodeFile(path: string, bytes: Uint8Array): FileDraft {
  return { path, ...(getFileType(path) === 'image' ? decodeBinary(bytes) : decodeText(bytes)) };
}

function getSkipReason(path: string, size: number, pathSet: PathSet): string | null {
  const fileType = getFileType(path);
  if (fileType === 'archive') return 'Import a zip on its own';
  if (fileType === 'project' || fileType === 'properties') return 'Not part of this project';
  if (fileType === null) return UNSUPPORTED_TYPE;
  if (size > MAX_FILE_BYTES) return TOO_LARGE;
  return getPathError(path) ?? pathSet.getClashError(path);
}

export function checkProjectSize(fileCount: number, byteCount: number): void {
  if (fileCount <= MAX_PROJECT_FILE_COUNT && byteCount <= MAX_PROJECT_BYTES) return;
  throw new ImportError(
    'This project is too large',
    `A project can hold ${MAX_PROJECT_FILE_COUNT} files and ${MAX_PROJECT_BYTES / MEGABYTE} MB. ` +
      `This one would have ${fileCount} files and ${Math.ceil(byteCount / MEGABYTE)} MB.`,
  );
}

/** Reads the supported files in `directory`, with paths relative to it. */
async function readDirectory(
  source: ImportSource,
  directory: string,
  handledPaths: (string | undefined)[],
  reportProgress?: ReportProgress,
): Promise<ImportedFiles> {
  const toRelativePath = (path: string) => path.slice(directory ? directory.length + 1 : 0);
  const skippedPaths = source.skippedDirectoryPaths
    .filter((path) => isInDirectory(path, directory))
    .map(toRelativePath);
  const isOwnExport = skippedPaths.includes(FRAMEWORK_DIRECTORY);
  const skipped = skippedPaths
    .filter((path) => path !== FRAMEWORK_DIRECTORY)
    .map((path) => ({ path: `${path}/`, reason: 'Build output or tool data' }));

  const pathSet = new PathSet();
  const accepted: { sourcePath: string; path: string; size: number }[] = [];
  for (const { path: sourcePath, size } of source.entries) {
    if (!isInDirectory(sourcePath, directory) || handledPaths.includes(sourcePath)) continue;
    const path = pathSet.matchDirectoryCase(toRelativePath(sourcePath));
    if (isOwnExport && path === TARGETS_FILE_NAME) continue;
    const reason = getSkipReason(path, size, pathSet);
    if (reason === null) {
      pathSet.add(path);
      accepted.push({ sourcePath, path, size });
    } else {
      skipped.push({ path, reason });
    }
  }
  checkProjectSize(
    accepted.length,
    accepted.reduce((total, { size }) => total + size, 0),
  );

  const contents = await source.readEntries(
    accepted.map(({ sourcePath }) => sourcePath),
    reportProgress,
  );
  const files: FileDraft[] = [];
  for (const { sourcePath, path } of accepted) {
    const file = decodeFile(path, contents.get(sourcePath) ?? new Uint8Array());
    if (file.content.includes('\0'))
      skipped.push({ path, reason: 'Not text, or UTF-16 without a byte order mark' });
    else files.push(file);
  }
  return { files, skipped };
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
  const result = await readDirectory(source, findCommonDirectory(source), [], reportProgress);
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
  const handledPaths = [projectPath, propertiesPath];
  const { files, skipped } = await readDirectory(
    source,
    getDirectory(projectPath),
    handledPaths,
    reportProgress,
  );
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
