import { createNameAllocator } from '../model/names';
import { createId } from '../model/project';
import type { ProjectContents, ProjectRecord } from '../model/project';
import { ignoreFailure, serializeDocument } from './document-store';
import type { DocumentStore } from './document-store';
import { readVersions } from './file-history';
import type { FileVersion } from './file-history';
import {
  FILE_FORMAT,
  MANIFEST_FORMAT,
  PROJECTS_DIRECTORY,
  RECORD_FORMAT,
  STAGING_DIRECTORY,
  getFileKey,
  getFilePath,
  getFilesDirectory,
  getManifestPath,
  getProjectDirectory,
  getRecordPath,
  toManifest,
} from './layout';
import { ProjectWriter } from './project-writer';
import { readProject, rebuildRecord } from './read-project';
import type { ReportDamage } from './read-project';

export interface StoredProject {
  record: ProjectRecord;
  contents: ProjectContents;
}

export type ReportProgress = (fraction: number) => void | Promise<void>;

/** Stores projects. It keeps the open one in memory, and any other until its changes are saved. */
export class ProjectRepository {
  private readonly writers = new Map<string, ProjectWriter>();

  constructor(
    private readonly documents: DocumentStore,
    private readonly reportDamage: ReportDamage,
  ) {}

  /** Finishes interrupted operations, and reads every project's record. */
  readRecords(): Promise<ProjectRecord[]> {
    return this.documents.enqueue(async () => {
      for (const name of await this.documents.files.list(STAGING_DIRECTORY)) {
        const directory = `${STAGING_DIRECTORY}/${name}`;
        await ignoreFailure(
          name.endsWith('.new') ? this.publish(directory) : this.documents.files.delete(directory),
        );
      }
      const ids = await this.documents.files.list(PROJECTS_DIRECTORY);
      const results = await Promise.allSettled(
        ids.map((id) => this.documents.readOrSetAside(getRecordPath(getProjectDirectory(id)), RECORD_FORMAT)),
      );
      const records = results.flatMap((result) => (result.status === 'fulfilled' && result.value) || []);
      const allocateName = createNameAllocator(records.map(({ name }) => name));
      const reportUnreadable = (error: Error) =>
        this.reportDamage(`One project couldn’t be read and was left as it is. ${error.message}`);
      for (const [index, result] of results.entries()) {
        if (result.status === 'rejected') reportUnreadable(result.reason as Error);
        else if (result.value === null) {
          await this.recoverRecord(ids[index] ?? '', allocateName('Recovered project')).then(
            (record) => records.push(record),
            reportUnreadable,
          );
        }
      }
      return records;
    });
  }

  /** Stores all of `projects` or none. */
  create(projects: StoredProject[], reportProgress?: ReportProgress): Promise<void> {
    return this.documents.enqueue(async () => {
      const { files } = this.documents;
      const batchPath = `${STAGING_DIRECTORY}/${createId()}`;
      const totalCount = projects.reduce((count, { contents }) => count + contents.files.length, 0);
      let writtenCount = 0;
      try {
        await files.createDirectory(`${batchPath}.tmp`);
        for (const { record, contents } of projects) {
          const directory = `${batchPath}.tmp/${record.id}`;
          await files.createDirectory(getFilesDirectory(directory));
          await files.write(getRecordPath(directory), serializeDocument(RECORD_FORMAT, record));
          await files.write(
            getManifestPath(directory),
            serializeDocument(MANIFEST_FORMAT, toManifest(contents)),
          );
          for (const file of contents.files) {
            await files.write(getFilePath(directory, getFileKey(file)), serializeDocument(FILE_FORMAT, file));
            await reportProgress?.(++writtenCount / totalCount);
          }
        }
        await files.move(`${batchPath}.tmp`, `${batchPath}.new`);
        await this.publish(`${batchPath}.new`);
      } catch (error) {
        await ignoreFailure(this.discard(`${batchPath}.new`));
        for (const { record } of projects) await ignoreFailure(this.discard(getProjectDirectory(record.id)));
        await ignoreFailure(files.delete(`${batchPath}.tmp`));
        throw error;
      }
    });
  }

  writeRecord(record: ProjectRecord): Promise<void> {
    return this.runIfStored(record.id, (directory) =>
      this.documents.write(getRecordPath(directory), RECORD_FORMAT, record),
    );
  }

  delete(projectId: string): Promise<void> {
    return this.runIfStored(projectId, async (directory) => {
      await this.discard(directory);
      this.writers.delete(projectId);
    });
  }

  /** Runs `task` in the queue, unless the project was deleted first. */
  runIfStored(projectId: string, task: (directory: string) => Promise<void>): Promise<void> {
    const directory = getProjectDirectory(projectId);
    return this.documents.enqueue(async () => {
      if (await this.documents.files.exists(directory)) await task(directory);
    });
  }

  /** Resolves to a project's latest contents, including unsaved changes. */
  read(record: ProjectRecord): Promise<ProjectContents> {
    return this.documents.enqueue(async () => (await this.getWriter(record)).contents);
  }

  /** As `read`, and prepares for `update`. Releases the other projects that have no unsaved changes. */
  open(record: ProjectRecord): Promise<ProjectContents> {
    return this.documents.enqueue(async () => {
      const writer = await this.getWriter(record);
      for (const [id, { hasUnsavedChanges }] of this.writers) {
        if (!hasUnsavedChanges) this.writers.delete(id);
      }
      this.writers.set(record.id, writer);
      return writer.contents;
    });
  }

  /** Replaces the contents of the open project in memory. */
  update(projectId: string, contents: ProjectContents): void {
    this.writers.get(projectId)?.update(contents);
  }

  /** Edits and saves a project. If this rejects, the project is unchanged. */
  commit(
    record: ProjectRecord,
    edit: (contents: ProjectContents) => ProjectContents,
  ): Promise<ProjectContents> {
    return this.documents.enqueue(async () => {
      const writer = await this.getWriter(record);
      const contents = edit(writer.contents);
      await writer.commit(contents);
      return contents;
    });
  }

  /** Writes the unsaved changes of every project, and rejects with the first failure. */
  save(): Promise<void> {
    return this.documents.enqueue(async () => {
      const errors: unknown[] = [];
      for (const writer of this.writers.values()) {
        if (writer.hasUnsavedChanges) await writer.save().catch((error: unknown) => errors.push(error));
      }
      if (errors.length > 0) throw errors[0];
    });
  }

  readHistory(projectId: string, fileId: string): Promise<FileVersion[]> {
    const reportDamage = () => this.reportDamage('An earlier version of a file was damaged.');
    return this.documents.enqueue(() =>
      readVersions(this.documents, getProjectDirectory(projectId), fileId, reportDamage),
    );
  }

  private async getWriter(record: ProjectRecord): Promise<ProjectWriter> {
    const existingWriter = this.writers.get(record.id);
    if (existingWriter) return existingWriter;
    const { contents, repairedFileIds } = await readProject(this.documents, record, this.reportDamage);
    const writer = new ProjectWriter(
      this.documents,
      getProjectDirectory(record.id),
      contents,
      repairedFileIds,
    );
    if (writer.hasUnsavedChanges) await ignoreFailure(writer.save());
    return writer;
  }

  private async recoverRecord(id: string, name: string): Promise<ProjectRecord> {
    const record = await rebuildRecord(this.documents, id, name);
    await ignoreFailure(this.documents.write(getRecordPath(getProjectDirectory(id)), RECORD_FORMAT, record));
    this.reportDamage(`A project’s details were damaged. Its files are intact in “${name}”.`);
    return record;
  }

  private async publish(batchDirectory: string): Promise<void> {
    const { files } = this.documents;
    await files.createDirectory(PROJECTS_DIRECTORY);
    for (const id of await files.list(batchDirectory)) {
      await files.move(`${batchDirectory}/${id}`, getProjectDirectory(id));
    }
    await ignoreFailure(files.delete(batchDirectory));
  }

  /** Deletes a directory in one step, by moving it to where the next launch would finish deleting it. */
  private async discard(directory: string): Promise<void> {
    const { files } = this.documents;
    const discardedPath = `${STAGING_DIRECTORY}/${createId()}.tmp`;
    await files.createDirectory(STAGING_DIRECTORY);
    await files.move(directory, discardedPath);
    await ignoreFailure(files.delete(discardedPath));
  }
}
