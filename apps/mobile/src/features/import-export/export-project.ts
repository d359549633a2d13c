import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { encodeContent } from '../projects/model/file-content';
import { toFileName } from '../projects/model/names';
import { getFileType } from '../projects/model/paths';
import { getProjectSettings } from '../projects/model/program';
import type { ReportProgress, StoredProject } from '../projects/storage/project-repository';
import { getFrameworkFiles } from './framework-files';
import frameworkAssemblies from './generated/framework-assemblies.json';

export interface ArchiveEntry {
  path: string;
  bytes: Uint8Array;
}

export async function createArchive(
  entries: ArchiveEntry[],
  reportProgress?: ReportProgress,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [index, { path, bytes }] of entries.entries()) {
    const stream =
      getFileType(path) === 'image' ? new ZipPassThrough(path) : new ZipDeflate(path, { level: 3 });
    zip.add(stream);
    stream.push(bytes, true);
    await reportProgress?.((index + 1) / entries.length);
  }
  zip.end();

  const archive = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    archive.set(chunk, offset);
    offset += chunk.length;
  }
  return archive;
}

/** Returns a project's files as they were imported or typed, inside `directory`. */
export function getProjectEntries({ record, contents }: StoredProject, directory: string): ArchiveEntry[] {
  const projectFiles = contents.projectFile
    ? [{ ...contents.projectFile, path: record.projectFileName }]
    : [];
  return [...projectFiles, ...contents.files].map((file) => ({
    path: `${directory}/${file.path}`,
    bytes: encodeContent(file),
  }));
}

export function createProjectArchive(
  project: StoredProject,
  reportProgress?: ReportProgress,
): Promise<Uint8Array> {
  const directory = toFileName(project.record.name);
  const hasReferences = getProjectSettings(project.record, project.contents).references.length > 0;
  const frameworkEntries = (hasReferences ? getFrameworkFiles(project, frameworkAssemblies) : []).map(
    ({ path, bytes }) => ({
      path: `${directory}/${path}`,
      bytes,
    }),
  );
  return createArchive([...getProjectEntries(project, directory), ...frameworkEntries], reportProgress);
}
