import type { Language } from '@twosharp/protocol/program';

import { MAX_PATH_LENGTH, MAX_PROJECT_NAME_LENGTH } from './limits';
import {
  getComparisonKey,
  getDirectory,
  getExtension,
  getFileType,
  getSourceExtension,
  isUnusedFile,
  isUsableIn,
  removeExtension,
} from './paths';
import type { ProjectKind } from './project';

// The rules are those of Windows, the strictest system that an exported project may be unpacked on.
const FORBIDDEN_CHARACTERS = /[\u0000-\u001f<>:"\\|?*]/g;
const RESERVED_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Other names that start with a dot are tool data, or secrets such as `.env`. */
const ALLOWED_DOT_FILE_NAME = /^\.(editorconfig|gitattributes|gitignore)$/;

/** Tells whether a directory holds build output or tool data, which import skips. */
export function isIgnoredDirectoryName(name: string): boolean {
  return /^(bin|obj|__MACOSX|node_modules|\..*)$/i.test(name);
}

/** Returns the message for an invalid project name, or null. */
export function getProjectNameError(name: string, otherNames: string[]): string | null {
  if (name === '') return 'Enter a name.';
  if (name.length > MAX_PROJECT_NAME_LENGTH) return `Use at most ${MAX_PROJECT_NAME_LENGTH} characters.`;
  const key = getComparisonKey(name);
  const existingName = otherNames.find((otherName) => getComparisonKey(otherName) === key);
  return existingName === undefined ? null : `You already have a project named “${existingName}”.`;
}

/** Returns a function that makes each name it is given valid and distinct from all earlier ones. */
export function createNameAllocator(existingNames: string[]): (name: string) => string {
  const usedKeys = new Set(existingNames.map(getComparisonKey));
  return (name) => {
    for (let number = 1; ; number++) {
      const suffix = number === 1 ? '' : ` ${number}`;
      const stem = name.trim().slice(0, MAX_PROJECT_NAME_LENGTH - suffix.length);
      const candidate = (stem.trim() || 'Untitled') + suffix;
      if (usedKeys.has(getComparisonKey(candidate))) continue;
      usedKeys.add(getComparisonKey(candidate));
      return candidate;
    }
  };
}

/** Converts a project name to a file name that every system and MSBuild accept. */
export function toFileName(name: string): string {
  const fileName = name
    .replace(FORBIDDEN_CHARACTERS, '_')
    .replace(/[/;,=%$@'#&]/g, '_')
    .replace(/^[. ]+|[. ]+$/g, '');
  return fileName === '' || RESERVED_NAME.test(fileName) ? `Project${fileName}` : fileName;
}

export function getProjectFileName(projectName: string, language: Language): string {
  return toFileName(projectName) + (language === 'csharp' ? '.csproj' : '.fsproj');
}

/** Returns the message for a relative path that some system cannot store, or null. */
export function getPathError(path: string): string | null {
  if (path === '') return 'Enter a name.';
  if (path.length > MAX_PATH_LENGTH) return `Use at most ${MAX_PATH_LENGTH} characters.`;
  if (path.search(FORBIDDEN_CHARACTERS) >= 0) return 'A name can’t contain < > : " \\ | ? or *.';
  for (const segment of path.split('/')) {
    if (segment === '') return 'Put a name on both sides of each /.';
    if (/^[. ]|[. ]$/.test(segment) && !ALLOWED_DOT_FILE_NAME.test(segment))
      return 'A name can’t start or end with a dot or a space.';
    if (RESERVED_NAME.test(segment)) return `Windows reserves the name “${segment}”.`;
  }
  const ignoredName = getDirectory(path).split('/').find(isIgnoredDirectoryName);
  return ignoredName === undefined ? null : `The folder name “${ignoredName}” is reserved for build tools.`;
}

/** The paths of a project's files, for finding clashes in time independent of their number. */
export class PathSet {
  private readonly files = new Map<string, string>();
  private readonly directories = new Map<string, string>();

  constructor(paths: string[] = []) {
    paths.forEach((path) => this.add(path));
  }

  add(path: string): void {
    this.files.set(getComparisonKey(path), path);
    for (let directory = getDirectory(path); directory; directory = getDirectory(directory)) {
      this.directories.set(getComparisonKey(directory), directory);
    }
  }

  findFile(path: string): string | undefined {
    return this.files.get(getComparisonKey(path));
  }

  /** Returns the message for a path that clashes with a file or a directory, or null. */
  getClashError(path: string): string | null {
    const existingPath = this.findFile(path) ?? this.directories.get(getComparisonKey(path));
    if (existingPath !== undefined) return `“${existingPath}” already exists.`;
    for (let directory = getDirectory(path); directory; directory = getDirectory(directory)) {
      if (this.findFile(directory)) return `“${directory}” is a file, not a folder.`;
      const spelling = this.directories.get(getComparisonKey(directory)) ?? directory;
      if (spelling !== directory) return `The folder “${spelling}” already exists.`;
    }
    return null;
  }

  /** Returns `path` with its directories spelled as the existing ones are. */
  matchDirectoryCase(path: string): string {
    for (let directory = getDirectory(path); directory; directory = getDirectory(directory)) {
      const spelling = this.directories.get(getComparisonKey(directory));
      if (spelling !== undefined) return spelling + path.slice(directory.length);
    }
    return path;
  }

  /** Returns the first of `Main-1.cs`, `Main-2.cs` and so on that is free. */
  getCopyPath(path: string): string {
    for (let number = 1; ; number++) {
      const candidate = `${removeExtension(path)}-${number}${getExtension(path)}`;
      if (!this.findFile(candidate)) return candidate;
    }
  }
}

/** Returns the message for a path typed for a new or renamed file, or null. */
export function getFilePathError(
  path: string,
  project: { language: Language; kind: ProjectKind },
  otherPaths: string[],
  previousPath?: string,
): string | null {
  const error = getPathError(path) ?? new PathSet(otherPaths).getClashError(path);
  if (error) return error;
  const previousExtension = previousPath === undefined ? null : getExtension(previousPath).toLowerCase();
  if (previousExtension === getExtension(path).toLowerCase()) return null;
  if (previousPath !== undefined && (getFileType(previousPath) === 'image' || isUnusedFile(previousPath))) {
    return previousExtension
      ? `Keep the extension ${previousExtension}.`
      : 'Keep this name without an extension.';
  }
  if (isUsableIn(path, project) && getFileType(path) !== 'image') return null;
  return `End the name with ${getSourceExtension(project)}, .txt, .csv, .json, .xml or .md.`;
}
