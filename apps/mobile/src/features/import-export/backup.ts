import { langVersionSchema } from '@twosharp/protocol/program';
import { z } from 'zod';

import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_BACKUP_BYTES,
  MEGABYTE,
} from '../projects/model/limits';
import { createNameAllocator, isIgnoredDirectoryName, toFileName } from '../projects/model/names';
import { joinPath } from '../projects/model/paths';
import { projectRecordSchema } from '../projects/model/project';
import type { ProjectDraft } from '../projects/model/project';
import { parseDocument, serializeDocument } from '../projects/storage/document-store';
import type { ReportProgress, StoredProject } from '../projects/storage/project-repository';
import { createArchive, getProjectEntries } from './export-project';
import { ImportError } from './import-source';
import type { ImportSource } from './import-source';
import { decodeFile } from './read-directory';
import { checkProjectXml } from './read-import';

const INDEX_FILE_NAME = 'twosharp-backup.json';

/** Holds what the projects' files do not. Their own features validate `watchEntries` and `settings`. */
const indexSchema = z.object({
  projects: z.array(
    projectRecordSchema.omit({ id: true }).extend({
      directory: z.string(),
      scriptLangVersion: langVersionSchema,
      paths: z.array(z.string()),
      watchEntries: z.array(z.unknown()).default([]),
    }),
  ),
  settings: z.record(z.string(), z.unknown()),
});
const INDEX_FORMAT = {
  version: 2,
  schema: indexSchema,
  // Version 1 is the list of projects alone.
  migrate: (projects: unknown) => ({ projects, settings: {} }),
};

export interface BackupProject extends StoredProject {
  watchEntries: unknown[];
}

export interface Backup {
  projects: { draft: ProjectDraft; watchEntries: unknown[] }[];
  settings: Record<string, unknown>;
}

const BACKUP_LIMITS = `${MAX_ARCHIVE_ENTRY_COUNT} files and ${MAX_BACKUP_BYTES / MEGABYTE} MB, or ${MAX_ARCHIVE_BYTES / MEGABYTE} MB once compressed`;

/** Throws instead of creating a backup that Import would refuse. */
export async function createBackup(
  projects: BackupProject[],
  settings: Backup['settings'],
  reportProgress?: ReportProgress,
): Promise<Uint8Array> {
  const allocateDirectory = createNameAllocator([INDEX_FILE_NAME]);
  const items = projects.map((project) => {
    const name = toFileName(project.record.name);
    return { project, directory: allocateDirectory(isIgnoredDirectoryName(name) ? `${name}_` : name) };
  });
  const records = items.map(({ project: { record, contents, watchEntries }, directory }) => ({
    ...record,
    directory,
    scriptLangVersion: contents.scriptLangVersion,
    paths: contents.files.map(({ path }) => path),
    watchEntries,
  }));
  const entries = [
    {
      path: INDEX_FILE_NAME,
      bytes: serializeDocument(INDEX_FORMAT, indexSchema.parse({ projects: records, settings })),
    },
    ...items.flatMap(({ project, directory }) => getProjectEntries(project, directory)),
  ];

  const byteCount = entries.reduce((total, { bytes }) => total + bytes.length, 0);
  const isWithinLimits = entries.length <= MAX_ARCHIVE_ENTRY_COUNT && byteCount <= MAX_BACKUP_BYTES;
  const archive = isWithinLimits ? await createArchive(entries, reportProgress) : null;
  if (archive && archive.length <= MAX_ARCHIVE_BYTES) return archive;
  throw new Error(`A backup can hold ${BACKUP_LIMITS}. Export your projects one at a time instead.`);
}

export function isBackup({ entries }: ImportSource): boolean {
  return entries.some(({ path }) => path === INDEX_FILE_NAME);
}

export async function readBackup(source: ImportSource, reportProgress?: ReportProgress): Promise<Backup> {
  const createError = (message: string) => new ImportError('This backup can’t be restored', message);
  if (source.entries.reduce((total, { size }) => total + size, 0) > MAX_BACKUP_BYTES) {
    throw createError(`A backup can hold ${BACKUP_LIMITS}.`);
  }
  const contents = await source.readEntries(
    source.entries.map(({ path }) => path),
    reportProgress,
  );

  function takeBytes(path: string): Uint8Array {
    const bytes = contents.get(path.normalize('NFC'));
    if (!bytes) throw createError(`${path} is missing from it.`);
    contents.delete(path.normalize('NFC'));
    return bytes;
  }

  let index: z.infer<typeof indexSchema>;
  try {
    index = parseDocument(INDEX_FORMAT, takeBytes(INDEX_FILE_NAME));
  } catch (error) {
    throw createError(`${INDEX_FILE_NAME}: ${(error as Error).message}`);
  }
  const projects = index.projects.map(
    ({ directory, paths, projectFileName, watchEntries, createdAt, updatedAt, lastOpenedAt, ...details }) => {
      const readFile = (path: string) => decodeFile(path, takeBytes(joinPath(directory, path)));
      const projectFile = projectFileName === null ? null : readFile(projectFileName);
      if (projectFile) checkProjectXml(projectFile);
      const times = { createdAt, updatedAt, lastOpenedAt };
      return { draft: { ...details, projectFile, files: paths.map(readFile), times }, watchEntries };
    },
  );
  return { projects, settings: index.settings };
}
