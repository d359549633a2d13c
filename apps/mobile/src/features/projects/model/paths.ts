import { getPathLanguage } from '@twosharp/protocol/program';
import type { Language } from '@twosharp/protocol/program';

import type { ProjectKind } from './project';

export type FileType = 'source' | 'script' | 'project' | 'properties' | 'text' | 'image' | 'archive';

const EXTENSIONS: Record<Exclude<FileType, 'properties'>, string[]> = {
  source: ['.cs', '.fs', '.fsi'],
  script: ['.csx', '.fsx'],
  project: ['.csproj', '.fsproj'],
  text: ['.txt', '.csv', '.json', '.xml', '.md'],
  image: ['.png', '.jpg', '.jpeg', '.gif', '.webp'],
  archive: ['.zip'],
};
const FILE_TYPES = new Map(
  Object.entries(EXTENSIONS).flatMap(([type, extensions]) =>
    extensions.map((extension) => [extension, type as FileType]),
  ),
);

/** Returns null for a file that the app does not support. */
export function getFileType(path: string): FileType | null {
  const lowerCasePath = path.toLowerCase();
  if (lowerCasePath === 'directory.build.props') return 'properties';
  return FILE_TYPES.get(getExtension(lowerCasePath)) ?? null;
}

export function isDataFile(path: string): boolean {
  const fileType = getFileType(path);
  return fileType === 'text' || fileType === 'image';
}

/** Tells whether only desktop tools use the file, as with a `.resx` or `.sln`. A project keeps it for its export. */
export function isUnusedFile(path: string): boolean {
  const fileType = getFileType(path);
  return fileType === null || fileType === 'archive';
}

/** Tells whether a project of this language and kind can compile or read the file. */
export function isUsableIn(path: string, project: { language: Language; kind: ProjectKind }): boolean {
  return isDataFile(path) || isCompilableIn(path, project);
}

/** Tells whether the file is source code for a project of this language and kind. */
export function isCompilableIn(path: string, project: { language: Language; kind: ProjectKind }): boolean {
  const expectedType = project.kind === 'script' ? 'script' : 'source';
  return getFileType(path) === expectedType && getPathLanguage(path) === project.language;
}

export function getSourceExtension({ language, kind }: { language: Language; kind: ProjectKind }): string {
  return (language === 'csharp' ? '.cs' : '.fs') + (kind === 'script' ? 'x' : '');
}

export function getProjectFileLanguage(path: string): Language {
  return /\.fsproj$/i.test(path) ? 'fsharp' : 'csharp';
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the empty string for a file at the root. */
export function getDirectory(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function getExtension(path: string): string {
  const index = path.lastIndexOf('.');
  return index > path.lastIndexOf('/') ? path.slice(index) : '';
}

export function removeExtension(path: string): string {
  return path.slice(0, path.length - getExtension(path).length);
}

export function joinPath(directory: string, path: string): string {
  return directory ? `${directory}/${path}` : path;
}

export function isInDirectory(path: string, directory: string): boolean {
  return directory === '' || path.startsWith(`${directory}/`);
}

/** Returns the form in which two names are equal if Windows or macOS treats them as one. */
export function getComparisonKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Resolves backslashes and dot segments. Returns null if the path is absolute or leaves its root. */
export function normalizePath(path: string): string | null {
  if (/^([\\/]|[a-z]:)/i.test(path)) return null;
  const segments: string[] = [];
  for (const segment of path.split(/[\\/]/)) {
    if (segment === '..') {
      if (segments.pop() === undefined) return null;
    } else if (segment !== '.' && segment !== '') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

export function getMimeType(path: string): string {
  const fileType = getFileType(path);
  if (fileType === 'image')
    return `image/${getExtension(path).slice(1).toLowerCase().replace('jpg', 'jpeg')}`;
  // A receiving app may append ".txt" to a source file that is declared as text/plain.
  return fileType === 'archive' ? 'application/zip' : 'application/octet-stream';
}
