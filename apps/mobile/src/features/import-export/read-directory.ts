import { decodeBinary, decodeText } from '../projects/model/file-content';
import {
  MAX_FILE_BYTES,
  MAX_PROJECT_BYTES,
  MAX_PROJECT_FILE_COUNT,
  MEGABYTE,
} from '../projects/model/limits';
import { PathSet, getPathError } from '../projects/model/names';
import { getFileType, isInDirectory, isUnusedFile } from '../projects/model/paths';
import type { FileDraft } from '../projects/model/project';
import type { ReportProgress } from '../projects/storage/project-repository';
import { FRAMEWORK_DIRECTORY, isGeneratedTargets, USER_FILE_EXTENSION } from './framework-files';
import { ImportError } from './import-source';
import type { ImportSource, SkippedFile } from './import-source';

export const UNSUPPORTED_TYPE = 'Unsupported file type';
export const TOO_LARGE = `Larger than ${MAX_FILE_BYTES / MEGABYTE} MB`;
const TOOL_DATA = 'Build output or tool data';
const NOT_TEXT = 'Not text, or UTF-16 without a byte order mark';

export interface ImportedFiles {
  files: FileDraft[];
  skipped: SkippedFile[];
}

interface DirectoryOptions {
  /** The source's paths that the caller reads itself. */
  handledPaths?: (string | undefined)[];
  /** Also reads the files that only desktop tools use, while the project has room for them. */
  includeUnusedFiles?: boolean;
  reportProgress?: ReportProgress;
}

interface Entry {
  sourcePath: string;
  path: string;
  size: number;
}

export function decodeFile(path: string, bytes: Uint8Array): FileDraft {
  if (getFileType(path) === 'image') return { path, ...decodeBinary(bytes) };
  const text = decodeText(bytes);
  return { path, ...(isUnusedFile(path) && text.content.includes('\0') ? decodeBinary(bytes) : text) };
}

function fitsInProject(fileCount: number, byteCount: number): boolean {
  return fileCount <= MAX_PROJECT_FILE_COUNT && byteCount <= MAX_PROJECT_BYTES;
}

export function checkProjectSize(fileCount: number, byteCount: number): void {
  if (fitsInProject(fileCount, byteCount)) return;
  throw new ImportError(
    'This project is too large',
    `A project can hold ${MAX_PROJECT_FILE_COUNT} files and ${MAX_PROJECT_BYTES / MEGABYTE} MB. ` +
      `This one would have ${fileCount} files and ${Math.ceil(byteCount / MEGABYTE)} MB.`,
  );
}

function getSkipReason({ path, size }: Entry, { includeUnusedFiles }: DirectoryOptions): string | null {
  const fileType = getFileType(path);
  if (fileType === 'project' || fileType === 'properties') return 'Not part of this project';
  if (isUnusedFile(path) && !includeUnusedFiles)
    return fileType === 'archive' ? 'Import a zip on its own' : UNSUPPORTED_TYPE;
  if (path.endsWith('.DS_Store')) return TOOL_DATA;
  return size > MAX_FILE_BYTES ? TOO_LARGE : getPathError(path);
}

/** Sorts the entries in `directory` by their names and sizes alone. */
function selectEntries(source: ImportSource, directory: string, options: DirectoryOptions) {
  const toRelativePath = (path: string) => path.slice(directory ? directory.length + 1 : 0);
  const skipped = source.skippedDirectoryPaths
    .filter((path) => isInDirectory(path, directory))
    .map(toRelativePath)
    .filter((path) => path !== FRAMEWORK_DIRECTORY)
    .map((path) => ({ path: `${path}/`, reason: TOOL_DATA }));

  const pathSet = new PathSet();
  const entries: Entry[] = [];
  for (const { path: sourcePath, size } of source.entries) {
    if (!isInDirectory(sourcePath, directory) || options.handledPaths?.includes(sourcePath)) continue;
    const entry = { sourcePath, path: pathSet.matchDirectoryCase(toRelativePath(sourcePath)), size };
    const reason = getSkipReason(entry, options) ?? pathSet.getClashError(entry.path);
    if (reason === null) {
      pathSet.add(entry.path);
      entries.push(entry);
    } else {
      skipped.push({ path: entry.path, reason });
    }
  }
  return { entries, skipped };
}

/** Returns the unused files that do not fit. Throws if the others alone exceed a project's limits. */
function findOverflow(entries: Entry[]): Set<Entry> {
  const usedEntries = entries.filter(({ path }) => !isUnusedFile(path));
  let fileCount = usedEntries.length;
  let byteCount = usedEntries.reduce((total, { size }) => total + size, 0);
  checkProjectSize(fileCount, byteCount);
  const overflow = new Set<Entry>();
  for (const entry of entries.filter(({ path }) => isUnusedFile(path))) {
    if (fitsInProject(fileCount + 1, byteCount + entry.size)) {
      fileCount++;
      byteCount += entry.size;
    } else {
      overflow.add(entry);
    }
  }
  return overflow;
}

/** Reads the files in `directory`, with paths relative to it. */
export async function readDirectory(
  source: ImportSource,
  directory: string,
  options: DirectoryOptions,
): Promise<ImportedFiles> {
  const { entries, skipped } = selectEntries(source, directory, options);
  const overflow = findOverflow(entries);
  overflow.forEach(({ path }) => skipped.push({ path, reason: 'No room left in the project' }));
  const acceptedEntries = entries.filter((entry) => !overflow.has(entry));

  const contents = await source.readEntries(
    acceptedEntries.map(({ sourcePath }) => sourcePath),
    options.reportProgress,
  );
  const files: FileDraft[] = [];
  for (const { sourcePath, path } of acceptedEntries) {
    const file = decodeFile(path, contents.get(sourcePath) ?? new Uint8Array());
    if (isGeneratedTargets(file.content)) continue;
    if (path.toLowerCase().endsWith(USER_FILE_EXTENSION)) skipped.push({ path, reason: TOOL_DATA });
    else if (file.content.includes('\0')) skipped.push({ path, reason: NOT_TEXT });
    else files.push(file);
  }
  return { files, skipped };
}
