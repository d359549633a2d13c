import { getPathLanguage } from '@twosharp/protocol/program';

import { createTextContent } from '../model/file-content';
import { PathSet, getProjectFileName } from '../model/names';
import { getFileType } from '../model/paths';
import { createTab } from '../model/project';
import type { Manifest, ProjectContents, ProjectRecord, SourceFile } from '../model/project';
import { createProjectFile } from '../model/templates';
import type { DocumentStore } from './document-store';
import { readVersions } from './file-history';
import {
  FILE_FORMAT,
  MANIFEST_FORMAT,
  TABS_FORMAT,
  getFileKey,
  getFilePath,
  getFilesDirectory,
  getManifestPath,
  getProjectDirectory,
  getTabsPath,
} from './layout';

export type ReportDamage = (message: string) => void;

/** Reads the latest revision of every stored file, without the manifest. */
async function readUnlistedFiles(documents: DocumentStore, directory: string): Promise<SourceFile[]> {
  const files = new Map<string, SourceFile>();
  for (const key of (await documents.list(getFilesDirectory(directory))).sort()) {
    const file = await documents.readOrSetAside(getFilePath(directory, key), FILE_FORMAT);
    if (file && file.revision >= (files.get(file.id)?.revision ?? 0)) files.set(file.id, file);
  }
  const pathSet = new PathSet();
  return [...files.values()].map((file) => {
    const path = pathSet.findFile(file.path) ? pathSet.getCopyPath(file.path) : file.path;
    pathSet.add(path);
    return { ...file, path };
  });
}

/** Derives a record from a project's files, after its own was lost. */
export async function rebuildRecord(
  documents: DocumentStore,
  id: string,
  name: string,
): Promise<ProjectRecord> {
  const paths = (await readUnlistedFiles(documents, getProjectDirectory(id))).map(({ path }) => path);
  const sourcePath = paths.find((path) => getFileType(path) === 'source');
  const entryPath = sourcePath ?? paths.find((path) => getFileType(path) === 'script') ?? '';
  const language = getPathLanguage(entryPath) ?? 'csharp';
  const now = Date.now();
  return {
    id,
    name,
    language,
    kind: sourcePath ? 'project' : 'script',
    entryPath,
    projectFileName: sourcePath ? getProjectFileName(name, language) : null,
    createdAt: now,
    updatedAt: now,
    lastOpenedAt: now,
  };
}

async function rebuildManifest(documents: DocumentStore, record: ProjectRecord): Promise<Manifest> {
  const files = await readUnlistedFiles(documents, getProjectDirectory(record.id));
  // The order of F# files is lost, except that the entry file comes last.
  const paths = files
    .map(({ path }) => path)
    .sort((first, second) => Number(first === record.entryPath) - Number(second === record.entryPath));
  return {
    files: files.map(({ id, path, revision }) => ({ id, path, revision })),
    entryFileId: files.find(({ path }) => path === record.entryPath)?.id ?? null,
    scriptLangVersion: 'latest',
    projectFile: record.kind === 'project' ? createProjectFile(record.name, record.language, paths) : null,
  };
}

/** Reads a project, and rebuilds whatever is damaged from what remains. */
export async function readProject(
  documents: DocumentStore,
  record: ProjectRecord,
  reportDamage: ReportDamage,
): Promise<{ contents: ProjectContents; repairedFileIds: Set<string> | null }> {
  const directory = getProjectDirectory(record.id);
  const storedManifest = await documents.readOrSetAside(getManifestPath(directory), MANIFEST_FORMAT);
  const manifest = storedManifest ?? (await rebuildManifest(documents, record));
  if (!storedManifest) {
    reportDamage(`The file list of “${record.name}” was damaged. Its files are intact; check its settings.`);
  }

  const repairedFileIds = new Set<string>();
  async function readFile(entry: Manifest['files'][number]): Promise<SourceFile> {
    const file = await documents.readOrSetAside(getFilePath(directory, getFileKey(entry)), FILE_FORMAT);
    if (file) return { ...file, ...entry };
    const [version] = await readVersions(documents, directory, entry.id);
    const outcome = version ? 'Its latest earlier version took its place.' : 'It is now empty.';
    reportDamage(`${entry.path} in “${record.name}” was damaged. ${outcome}`);
    repairedFileIds.add(entry.id);
    return { ...(version?.file ?? createTextContent('')), ...entry };
  }
  const files = await Promise.all(manifest.files.map(readFile));

  const fileIds = new Set(files.map(({ id }) => id));
  const tabState = await documents.readOrSetAside(getTabsPath(directory), TABS_FORMAT, () =>
    reportDamage(`The list of open tabs in “${record.name}” was damaged. No code was affected.`),
  );
  const defaultTabs = manifest.entryFileId === null ? [] : [createTab(manifest.entryFileId)];
  const tabs = (tabState?.tabs ?? defaultTabs).filter(({ fileId }) => fileIds.has(fileId));
  const activeTab = tabs.find(({ fileId }) => fileId === tabState?.activeFileId) ?? tabs[0];

  return {
    contents: { ...manifest, files, tabs, activeFileId: activeTab?.fileId ?? null },
    repairedFileIds: storedManifest && repairedFileIds.size === 0 ? null : repairedFileIds,
  };
}
