import { DAY_MS } from '../format';
import { getChangedRange } from '../model/changed-range';
import type { SourceFile } from '../model/project';
import type { DocumentStore } from './document-store';
import { FILE_FORMAT, getHistoryDirectory } from './layout';

export interface FileVersion {
  /** When this content was replaced. */
  time: number;
  file: SourceFile;
}

export const RECENT_VERSION_COUNT = 20;
export const MAX_VERSION_COUNT = 50;
const MAX_HISTORY_LENGTH = 8 * 1024 * 1024;
const MIN_VERSION_INTERVAL_MS = 2 * 60 * 1000;
const LARGE_REMOVAL_LENGTH = 100;

/** A version's name holds its time and length, so that pruning reads no content. */
interface VersionName {
  name: string;
  time: number;
  length: number;
}

async function listVersionNames(documents: DocumentStore, directory: string): Promise<VersionName[]> {
  return (await documents.list(directory))
    .map((name) => ({ name, time: Number(name.split('-')[0]), length: Number(name.split('-')[1]) }))
    .sort((first, second) => second.time - first.time);
}

/** Keeps the most recent versions and then one for each earlier day. `versions` is newest first. */
function selectExpiredVersions<Version extends { time: number; length: number }>(
  versions: Version[],
): Version[] {
  let keptCount = 0;
  let keptLength = 0;
  let lastKeptDay = NaN;
  return versions.filter(({ time, length }) => {
    const day = Math.floor(time / DAY_MS);
    const isRedundant = keptCount >= RECENT_VERSION_COUNT && day === lastKeptDay;
    if (isRedundant || keptCount >= MAX_VERSION_COUNT || keptLength + length > MAX_HISTORY_LENGTH)
      return true;
    keptCount++;
    keptLength += length;
    lastKeptDay = day;
    return false;
  });
}

/** Tells whether a save of `next` should first keep `previous` as a version. */
export function isVersionDue(previous: SourceFile, next: SourceFile, lastVersionTime: number): boolean {
  if (previous.content === next.content || previous.content.trim() === '') return false;
  if (Date.now() - lastVersionTime >= MIN_VERSION_INTERVAL_MS) return true;
  const [start, end] = getChangedRange(previous.content, next.content);
  return end - start >= Math.min(LARGE_REMOVAL_LENGTH, Math.max(10, previous.content.length / 2));
}

export async function addVersion(
  documents: DocumentStore,
  projectDirectory: string,
  file: SourceFile,
): Promise<void> {
  const directory = getHistoryDirectory(projectDirectory, file.id);
  const versions = await listVersionNames(documents, directory);
  const time = Math.max(Date.now(), (versions[0]?.time ?? 0) + 1);
  const version = { name: `${time}-${file.content.length}`, time, length: file.content.length };
  await documents.write(`${directory}/${version.name}.json`, FILE_FORMAT, file);
  for (const { name } of selectExpiredVersions([version, ...versions])) {
    await documents.delete(`${directory}/${name}.json`);
  }
}

/** Resolves to a file's earlier versions, newest first. */
export async function readVersions(
  documents: DocumentStore,
  projectDirectory: string,
  fileId: string,
  onDamaged?: () => void,
): Promise<FileVersion[]> {
  const directory = getHistoryDirectory(projectDirectory, fileId);
  const versions: FileVersion[] = [];
  for (const { name, time } of await listVersionNames(documents, directory)) {
    const file = await documents.readOrSetAside(`${directory}/${name}.json`, FILE_FORMAT, onDamaged);
    if (file) versions.push({ time, file });
  }
  return versions;
}
