import type { ProjectContents, SourceFile } from '../model/project';
import { ignoreFailure } from './document-store';
import type { DocumentStore } from './document-store';
import { addVersion, isVersionDue } from './file-history';
import {
  FILE_FORMAT,
  MANIFEST_FORMAT,
  TABS_FORMAT,
  getFileKey,
  getFilePath,
  getFilesDirectory,
  getHistoryDirectory,
  getManifestPath,
  getTabsPath,
  toManifest,
  toTabState,
} from './layout';

/** Returns the previous state of each file whose revision changed. A replacement keeps a file's index. */
function findReplacedFiles(previous: ProjectContents, next: ProjectContents): SourceFile[] {
  return previous.files.filter(({ id, revision, content }, index) => {
    const nextFile = next.files[index];
    return (
      nextFile?.id === id && nextFile.revision !== revision && nextFile.content !== content && content !== ''
    );
  });
}

/** Saves a project by writing only the documents that differ from what is stored. */
export class ProjectWriter {
  private latestContents: ProjectContents;
  /** Texts that were replaced, and are not in the history yet. */
  private replacedFiles: SourceFile[] = [];
  private savedContents: ProjectContents | null;
  private readonly storedFiles = new Map<string, SourceFile>();
  private readonly versionTimes = new Map<string, number>();
  private storedManifest: string | null;
  private storedTabs: string;
  private committedFiles: Map<string, SourceFile>;

  /** `repairedFileIds` is null if `contents` is exactly what is stored. */
  constructor(
    private readonly documents: DocumentStore,
    private readonly directory: string,
    contents: ProjectContents,
    repairedFileIds: Set<string> | null,
  ) {
    this.latestContents = contents;
    this.savedContents = repairedFileIds ? null : contents;
    this.storedManifest = repairedFileIds ? null : JSON.stringify(toManifest(contents));
    this.storedTabs = JSON.stringify(toTabState(contents));
    const intactFiles = contents.files.filter(({ id }) => !repairedFileIds?.has(id));
    intactFiles.forEach((file) => this.storedFiles.set(getFileKey(file), file));
    this.committedFiles = new Map(intactFiles.map((file) => [file.id, file]));
  }

  get contents(): ProjectContents {
    return this.latestContents;
  }

  get hasUnsavedChanges(): boolean {
    return this.contents !== this.savedContents;
  }

  /** Replaces the state in memory. */
  update(contents: ProjectContents): void {
    this.replacedFiles.push(...findReplacedFiles(this.contents, contents));
    this.latestContents = contents;
  }

  /** Stores `contents`, and adopts it only if that succeeds. */
  async commit(contents: ProjectContents): Promise<void> {
    for (const file of findReplacedFiles(this.contents, contents)) await this.addVersion(file);
    await this.save(contents);
    this.latestContents = contents;
  }

  /**
   * Added and replaced files have keys of their own, which take effect only when the manifest names them.
   * So a change to several files is stored entirely or not at all.
   */
  async save(contents = this.contents): Promise<void> {
    this.savedContents = null;
    for (const file of [...this.replacedFiles]) {
      await this.addVersion(file);
      this.replacedFiles.shift();
    }
    for (const file of contents.files) {
      if (this.storedFiles.get(getFileKey(file)) !== file) await this.writeFile(file);
    }
    const tabs = JSON.stringify(toTabState(contents));
    if (tabs !== this.storedTabs) {
      await this.documents.write(getTabsPath(this.directory), TABS_FORMAT, toTabState(contents));
      this.storedTabs = tabs;
    }
    const manifest = JSON.stringify(toManifest(contents));
    if (manifest !== this.storedManifest) {
      await this.documents.write(getManifestPath(this.directory), MANIFEST_FORMAT, toManifest(contents));
      this.storedManifest = manifest;
      await ignoreFailure(this.deleteUnlistedFiles(contents.files));
    }
    this.committedFiles = new Map(contents.files.map((file) => [file.id, file]));
    this.savedContents = contents;
  }

  private async writeFile(file: SourceFile): Promise<void> {
    const previous = this.committedFiles.get(file.id);
    if (
      previous?.revision === file.revision &&
      isVersionDue(previous, file, this.versionTimes.get(file.id) ?? 0)
    ) {
      // Typing must be saved even if the history cannot be.
      await ignoreFailure(this.addVersion(previous));
    }
    await this.documents.write(getFilePath(this.directory, getFileKey(file)), FILE_FORMAT, file);
    this.storedFiles.set(getFileKey(file), file);
  }

  private async addVersion(file: SourceFile): Promise<void> {
    await addVersion(this.documents, this.directory, file);
    this.versionTimes.set(file.id, Date.now());
  }

  private async deleteUnlistedFiles(files: SourceFile[]): Promise<void> {
    const keys = new Set(files.map(getFileKey));
    const ids = new Set(files.map(({ id }) => id));
    for (const key of await this.documents.list(getFilesDirectory(this.directory))) {
      if (keys.has(key)) continue;
      this.storedFiles.delete(key);
      const id = key.slice(0, key.lastIndexOf('-'));
      if (!ids.has(id)) await this.documents.files.delete(getHistoryDirectory(this.directory, id));
      await this.documents.delete(getFilePath(this.directory, key));
    }
  }
}
