import { manifestSchema, projectRecordSchema, sourceFileSchema, tabStateSchema } from '../model/project';
import type { Manifest, ProjectContents, TabState } from '../model/project';

// docs/storage.md describes these paths and formats.

export const PROJECTS_DIRECTORY = 'projects';
export const STAGING_DIRECTORY = 'staging';

export const RECORD_FORMAT = { version: 1, schema: projectRecordSchema };
export const MANIFEST_FORMAT = { version: 1, schema: manifestSchema };
export const TABS_FORMAT = { version: 1, schema: tabStateSchema };
export const FILE_FORMAT = { version: 1, schema: sourceFileSchema };

export const getProjectDirectory = (projectId: string) => `${PROJECTS_DIRECTORY}/${projectId}`;
export const getRecordPath = (directory: string) => `${directory}/project.json`;
export const getManifestPath = (directory: string) => `${directory}/manifest.json`;
export const getTabsPath = (directory: string) => `${directory}/tabs.json`;
export const getFilesDirectory = (directory: string) => `${directory}/files`;
export const getFileKey = (file: { id: string; revision: number }) => `${file.id}-${file.revision}`;
export const getFilePath = (directory: string, key: string) => `${getFilesDirectory(directory)}/${key}.json`;
export const getHistoryDirectory = (directory: string, fileId: string) => `${directory}/history/${fileId}`;

export function toManifest({
  files,
  entryFileId,
  scriptLangVersion,
  projectFile,
}: ProjectContents): Manifest {
  return {
    files: files.map(({ id, path, revision }) => ({ id, path, revision })),
    entryFileId,
    scriptLangVersion,
    projectFile,
  };
}

export function toTabState({ tabs, activeFileId }: ProjectContents): TabState {
  return { tabs, activeFileId };
}
