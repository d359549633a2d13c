import { getSnapshotChunkPath, type SnapshotIndex } from '../engine-manifest';
import type { EngineFiles, WorkerRole } from '../platform';
import type { DotnetRuntime } from './dotnet-runtime';
import { packWords, unpackWords } from './word-packing';

/** Keeps each response small enough for a web view to pass between its processes without a memory peak. */
const WORDS_PER_CHUNK = 2 ** 21;

/** A block of this size fits no gap in a newly booted heap, so it shows where the used part ends. */
const TOP_PROBE_SIZE = 1024 * 1024;

const FREE_BLOCK_SIZE = 16 * 1024;

export interface Snapshot {
  index: SnapshotIndex;
  contents: Uint8Array<ArrayBuffer>[];
}

type Heap = Pick<DotnetRuntime, 'localHeapViewU8'> & {
  Module: Pick<DotnetRuntime['Module'], '_malloc' | '_free'>;
};

const toWords = (bytes: Uint8Array) => new Int32Array(bytes.buffer, bytes.byteOffset, bytes.byteLength >> 2);

function computeChecksum(content: Uint8Array): number {
  const words = toWords(content);
  let checksum = content.byteLength;
  for (let index = 0; index < words.length; index++) checksum = (Math.imul(checksum, 31) + words[index]!) | 0;
  return checksum;
}

/**
 * Identifies the layout of a newly booted heap. JavaScript holds addresses from the boot, so a snapshot fits only
 * a runtime whose boot made the same allocations.
 */
export function probeHeapLayout({ Module }: Heap): string {
  const pointers = [16, 256, 4096, TOP_PROBE_SIZE].map((byteLength) => Module._malloc(byteLength));
  for (const pointer of pointers) Module._free(pointer);
  return pointers.join();
}

/** Overwrites freed memory with zeros, which take no space in a snapshot. */
function clearFreeMemory(heap: Heap): void {
  const heapSize = heap.localHeapViewU8().byteLength;
  const pointers: number[] = [];
  for (let pointer = 0; pointer < heapSize - 4 * FREE_BLOCK_SIZE;) {
    pointer = heap.Module._malloc(FREE_BLOCK_SIZE);
    heap.localHeapViewU8().fill(0, pointer, pointer + FREE_BLOCK_SIZE);
    pointers.push(pointer);
  }
  for (const pointer of pointers) heap.Module._free(pointer);
}

/** Copies the heap of an idle runtime. `heapLayout` is what `probeHeapLayout` returned after its boot. */
export function captureSnapshot(heap: Heap, heapLayout: string): Snapshot {
  clearFreeMemory(heap);
  const words = toWords(heap.localHeapViewU8());
  const contents = Array.from({ length: Math.ceil(words.length / WORDS_PER_CHUNK) }, (_, chunkIndex) => {
    const start = chunkIndex * WORDS_PER_CHUNK;
    return new Uint8Array(packWords(words.subarray(start, start + WORDS_PER_CHUNK)).buffer);
  });
  return {
    index: { heapLayout, heapSize: words.byteLength, checksums: contents.map(computeChecksum) },
    contents,
  };
}

/** Rejects when a chunk is missing, damaged or from another build than `index`. */
export async function readSnapshot(
  files: EngineFiles,
  role: WorkerRole,
  index: SnapshotIndex,
): Promise<Snapshot> {
  const contents = await Promise.all(
    index.checksums.map(async (checksum, chunkIndex) => {
      const path = getSnapshotChunkPath(role, chunkIndex);
      const content = await files.read(path);
      if (computeChecksum(content) !== checksum) throw new Error(`The checksum of ${path} does not match.`);
      return content;
    }),
  );
  return { index, contents };
}

/** Replaces the heap of a newly booted runtime whose layout equals the snapshot's, and consumes `contents`. */
export function restoreSnapshot(heap: Heap, { index, contents }: Snapshot): void {
  const getHeapSize = () => heap.localHeapViewU8().byteLength;
  const bootHeapSize = getHeapSize();
  while (getHeapSize() < index.heapSize) {
    // One request for exactly the missing range avoids the 20% by which Emscripten overshoots a small one.
    const endAddress = heap.Module._malloc(TOP_PROBE_SIZE) + TOP_PROBE_SIZE;
    if (!heap.Module._malloc(index.heapSize - endAddress)) throw new Error('The heap could not grow.');
  }

  const words = toWords(heap.localHeapViewU8().fill(0, 0, bootHeapSize));
  contents.forEach((content, chunkIndex) => {
    unpackWords(toWords(content), words.subarray(chunkIndex * WORDS_PER_CHUNK));
    // Frees the chunk at once where `transfer` exists (Safari 17.4). An idle worker may never collect garbage.
    (content.buffer as { transfer?: (byteLength: number) => unknown }).transfer?.(0);
  });
}
