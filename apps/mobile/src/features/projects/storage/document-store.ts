import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import type { FileStore } from '../../../services/file-services';

import { getDirectory } from '../model/paths';

export interface DocumentFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
  /** Converts the data of an earlier version. Without it, such data must satisfy `schema` as it is. */
  migrate?: (data: unknown, version: number) => unknown;
}

/** The stored bytes are not a valid document. */
class DamagedDocumentError extends Error {}

/** A later release of the app wrote the document. */
export class NewerDocumentError extends Error {}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function serializeDocument<Value>(format: DocumentFormat<Value>, data: Value): Uint8Array {
  return utf8fromString(JSON.stringify({ version: format.version, data }));
}

export function parseDocument<Value>(format: DocumentFormat<Value>, bytes: Uint8Array): Value {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(utf8toString(bytes)));
    if (version > format.version) throw new NewerDocumentError('It needs a newer version of Twosharp.');
    return format.schema.parse(
      version < format.version && format.migrate ? format.migrate(data, version) : data,
    );
  } catch (error) {
    if (error instanceof NewerDocumentError) throw error;
    throw new DamagedDocumentError('The document is not valid.', { cause: error });
  }
}

/** Ignores the failure of a step that a later operation or the next launch repeats. */
export function ignoreFailure(operation: Promise<unknown>): Promise<unknown> {
  return operation.catch(() => undefined);
}

const SET_ASIDE_DIRECTORY = 'set-aside';

/**
 * Versioned JSON documents that survive the death of the process at any step.
 *
 * No platform replaces a file atomically through expo-file-system. So a write goes to `x.tmp`, which may be
 * partial, and commits by becoming `x.new`, which then replaces `x`. A read prefers `x.new`.
 */
export class DocumentStore {
  private queue: Promise<unknown> = Promise.resolve();

  constructor(readonly files: FileStore) {}

  /** Runs `task` after all earlier ones have settled. Every use of the methods below belongs in a task. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = ignoreFailure(result);
    return result;
  }

  /** Resolves to null if there is no document. Throws `DamagedDocumentError` or `NewerDocumentError`. */
  async read<Value>(path: string, format: DocumentFormat<Value>): Promise<Value | null> {
    const bytes = await this.readBytes(path);
    return bytes && parseDocument(format, bytes);
  }

  /** As `read`, but sets a damaged document aside and resolves to null. */
  async readOrSetAside<Value>(
    path: string,
    format: DocumentFormat<Value>,
    onDamaged?: () => void,
  ): Promise<Value | null> {
    try {
      return await this.read(path, format);
    } catch (error) {
      if (!(error instanceof DamagedDocumentError)) throw error;
      await ignoreFailure(this.setAside(path));
      onDamaged?.();
      return null;
    }
  }

  /** If this rejects, the stored document is unchanged. */
  async write<Value>(path: string, format: DocumentFormat<Value>, value: Value): Promise<void> {
    await this.files.createDirectory(getDirectory(path));
    if (await this.files.exists(`${path}.new`)) await this.promote(path);
    await this.files.write(`${path}.tmp`, serializeDocument(format, value));
    await this.files.move(`${path}.tmp`, `${path}.new`);
    await ignoreFailure(this.promote(path));
  }

  async delete(path: string): Promise<void> {
    for (const suffix of ['', '.tmp', '.new']) await this.files.delete(path + suffix);
  }

  /** Resolves to the names of the documents in a directory, without `.json`. */
  async list(directory: string): Promise<string[]> {
    const fileNames = await this.files.list(directory);
    return [...new Set(fileNames.map((fileName) => fileName.replace(/\.json(\.new|\.tmp)?$/, '')))];
  }

  async setAside(path: string): Promise<void> {
    if (await this.files.exists(`${path}.new`)) await this.promote(path);
    await this.files.createDirectory(SET_ASIDE_DIRECTORY);
    await this.files.move(path, `${SET_ASIDE_DIRECTORY}/${Date.now()}-${path.replace(/\//g, '-')}`);
  }

  private async readBytes(path: string): Promise<Uint8Array | null> {
    return (await this.files.read(`${path}.new`)) ?? this.files.read(path);
  }

  private async promote(path: string): Promise<void> {
    await this.files.delete(path);
    await this.files.move(`${path}.new`, path);
  }
}
