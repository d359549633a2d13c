import { crc32 } from '@exodus/bytes/crc.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { unzipSync } from 'fflate';
import type { UnzipFileInfo } from 'fflate';

import { MAX_ARCHIVE_ENTRY_COUNT, MEGABYTE } from '../projects/model/limits';
import { isIgnoredDirectoryName } from '../projects/model/names';
import { normalizePath, removeExtension } from '../projects/model/paths';
import { ImportError } from './import-source';
import type { ImportSource } from './import-source';

/** Decompression blocks the interface, so it proceeds in batches of about this size. */
const BATCH_BYTES = MEGABYTE;

const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;

/** fflate does not verify entries. Returns their CRC-32 values in its order, or none for a ZIP64 directory. */
function readChecksums(archive: Uint8Array): number[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  let endOffset = archive.length - 22;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset--;
  const checksums: number[] = [];
  let offset = view.getUint32(endOffset + 16, true);
  while (offset < endOffset && view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE) {
    checksums.push(view.getUint32(offset + 16, true));
    offset +=
      46 +
      view.getUint16(offset + 28, true) +
      view.getUint16(offset + 30, true) +
      view.getUint16(offset + 32, true);
  }
  return checksums;
}

/** macOS writes UTF-8 names without the flag that says so, and fflate then reads them as Latin-1. */
function decodeEntryName(name: string): string {
  try {
    return utf8toString(latin1fromString(name));
  } catch {
    return name;
  }
}

export function createArchiveSource(fileName: string, archive: Uint8Array): ImportSource {
  const createDamageError = () =>
    new ImportError(
      'This zip can’t be read',
      `${fileName} is damaged, protected by a password or not a zip file.`,
    );

  function listEntries(): (UnzipFileInfo & { checksum?: number })[] {
    const infos: UnzipFileInfo[] = [];
    try {
      unzipSync(archive, {
        filter(info) {
          if (infos.push(info) <= MAX_ARCHIVE_ENTRY_COUNT) return false;
          throw new ImportError(
            'This zip is too large',
            `${fileName} holds more than ${MAX_ARCHIVE_ENTRY_COUNT} items.`,
          );
        },
      });
      const checksums = readChecksums(archive);
      return infos.map((info, index) => ({ ...info, checksum: checksums[index] }));
    } catch (error) {
      throw error instanceof ImportError ? error : createDamageError();
    }
  }

  const infosByPath = new Map<string, ReturnType<typeof listEntries>[number]>();
  const skippedDirectoryPaths = new Set<string>();
  for (const info of listEntries()) {
    const name = decodeEntryName(info.name).normalize('NFC');
    const path = normalizePath(name);
    if (path === null) {
      throw new ImportError('This zip isn’t safe to import', `Its entry ${name} points outside the project.`);
    }
    const segments = path.split('/');
    const skippedIndex = segments.slice(0, -1).findIndex(isIgnoredDirectoryName);
    if (skippedIndex >= 0) skippedDirectoryPaths.add(segments.slice(0, skippedIndex + 1).join('/'));
    else if (!/[\\/]$/.test(name)) infosByPath.set(path, info);
  }

  function extractBatch(paths: string[], contents: Map<string, Uint8Array>): void {
    const infos = new Map(paths.map((path) => [infosByPath.get(path)?.name, infosByPath.get(path)]));
    // The declared size bounds the output. Comparing the compressed size with it bounds the time too.
    const isRequested = ({ name, size, originalSize }: UnzipFileInfo) =>
      originalSize === infos.get(name)?.originalSize && size <= originalSize * 1.1 + 1024;
    let extracted: Record<string, Uint8Array>;
    try {
      extracted = unzipSync(archive, { filter: isRequested });
    } catch {
      throw createDamageError();
    }
    for (const path of paths) {
      const info = infosByPath.get(path);
      const bytes = info && extracted[info.name];
      if (!bytes || (info.checksum !== undefined && crc32(bytes) !== info.checksum))
        throw createDamageError();
      contents.set(path, bytes);
    }
  }

  return {
    name: removeExtension(fileName),
    entries: Array.from(infosByPath, ([path, { originalSize }]) => ({ path, size: originalSize })),
    skippedDirectoryPaths: [...skippedDirectoryPaths],
    async readEntries(paths, reportProgress) {
      const contents = new Map<string, Uint8Array>();
      let batch: string[] = [];
      let batchBytes = 0;
      for (const [index, path] of paths.entries()) {
        batch.push(path);
        batchBytes += infosByPath.get(path)?.originalSize ?? 0;
        if (batchBytes < BATCH_BYTES && index < paths.length - 1) continue;
        extractBatch(batch, contents);
        [batch, batchBytes] = [[], 0];
        await reportProgress?.((index + 1) / paths.length);
      }
      return contents;
    },
  };
}
