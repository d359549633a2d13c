import type { ExternalFile } from '../../services/file-services';

import type { ReportProgress } from '../projects/storage/project-repository';

/** The files that an import chooses from: a selection, a directory or an archive. */
export interface ImportSource {
  name: string;
  entries: { path: string; size: number }[];
  skippedDirectoryPaths: string[];
  /** Resolves to the bytes of the entries at `paths`. */
  readEntries(paths: string[], reportProgress?: ReportProgress): Promise<Map<string, Uint8Array>>;
}

export interface SkippedFile {
  path: string;
  reason: string;
}

/** Input that cannot be imported. Both texts are for the user. */
export class ImportError extends Error {
  constructor(
    readonly title: string,
    message: string,
  ) {
    super(message);
  }
}

export function createFileSource(
  name: string,
  files: ExternalFile[],
  skippedDirectoryPaths: string[] = [],
): ImportSource {
  // macOS and iOS decompose accented letters in names, and project files do not.
  const entries = files.map((file) => ({ file, path: file.path.normalize('NFC'), size: file.size }));
  // Of two picked files with one name, the importer takes the first.
  const filesByPath = new Map(entries.map(({ path, file }) => [path, file] as const).reverse());
  return {
    name,
    entries,
    skippedDirectoryPaths,
    async readEntries(paths, reportProgress) {
      const contents = new Map<string, Uint8Array>();
      for (const path of paths) {
        const file = filesByPath.get(path);
        if (file) contents.set(path, await file.read());
        await reportProgress?.(contents.size / paths.length);
      }
      return contents;
    },
  };
}
