import { isDiskFullError } from '@/features/projects/error-message';
import { encodeContent } from '@/features/projects/model/file-content';
import { toFileName } from '@/features/projects/model/names';
import { getBaseName, getExtension, getMimeType } from '@/features/projects/model/paths';
import type { FileDraft, ProjectRecord } from '@/features/projects/model/project';
import { getProjectsStore } from '@/features/projects/projects-store';
import type { StoredProject } from '@/features/projects/storage/project-repository';
import { getStorageStore } from '@/features/projects/storage/storage-store';
import type { Services } from '@/services/services';

import { createProjectArchive } from './export-project';
import { createProgressReporter } from './progress';

export function shareBytes(services: Services, name: string, bytes: Uint8Array): Promise<void> {
  return services.shareFile({ name, mimeType: getMimeType(name), bytes });
}

export async function readStoredProject(services: Services, record: ProjectRecord): Promise<StoredProject> {
  return { record, contents: await getStorageStore(services).getState().repository.read(record) };
}

/** On a full disk, shares the file's text instead, so that unsaved work can still leave the device. */
export async function shareSourceFile(services: Services, file: FileDraft): Promise<void> {
  try {
    await shareBytes(services, getBaseName(file.path), encodeContent(file));
  } catch (error) {
    if (!isDiskFullError(error) || file.encoding === 'base64') throw error;
    await services.shareText(file.content);
  }
}

/** Shares a zip, or the file itself for a script that has only one. Unsaved changes are included. */
export async function shareProject(services: Services, projectId: string): Promise<void> {
  const record = getProjectsStore(services)
    .getState()
    .projects.find(({ id }) => id === projectId);
  if (!record) throw new Error('This project no longer exists.');
  const project = await readStoredProject(services, record);
  const [file, ...otherFiles] = project.contents.files;
  const name = toFileName(record.name);
  if (record.kind === 'script' && file && otherFiles.length === 0) {
    return shareSourceFile(services, { ...file, path: name + getExtension(file.path) });
  }
  return shareBytes(services, `${name}.zip`, await createProjectArchive(project, createProgressReporter()));
}
