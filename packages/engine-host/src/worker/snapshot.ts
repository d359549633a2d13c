import { getSnapshotChunkPath, type SnapshotChunk, type SnapshotIndex } from '../engine-manifest';
import type { EngineFiles, WorkerRole } from '../platform';
import type { DotnetRuntime } from './dotnet-runtime';

/** Pages of this size that hold only zeros are not stored. */
const PAGE_SIZE = 4096;

/** Keeps each response small enough for a web view to pass between its processes without a memory peak. */
const PAGES_PER_CHUNK = 2048;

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
  const bytes = heap.localHeapViewU8();
  const getPage = (offset: number) => bytes.subarray(offset, offset + PAGE_SIZE);
  const pageOffsets = Array.from(
    { length: bytes.byteLength / PAGE_SIZE },
    (_, page) => page * PAGE_SIZE,
  ).filter((offset) => toWords(getPage(offset)).some((word) => word !== 0));

  const snapshot: Snapshot = { index: { heapLayout, heapSize: bytes.byteLength, chunks: [] }, contents: [] };
  while (pageOffsets.length > 0) {
    const offsets = pageOffsets.splice(0, PAGES_PER_CHUNK);
    const content = new Uint8Array(offsets.length * PAGE_SIZE);
    const ranges: SnapshotChunk['ranges'] = [];
    offsets.forEach((offset, index) => {
      content.set(getPage(offset), index * PAGE_SIZE);
      const lastRange = ranges.at(-1);
      if (lastRange?.[1] === offset) lastRange[1] += PAGE_SIZE;
      else ranges.push([offset, offset + PAGE_SIZE]);
    });
    snapshot.index.chunks.push({ checksum: computeChecksum(content), ranges });
    snapshot.contents.push(content);
  }
  return snapshot;
}

/** Rejects when a chunk is missing, damaged or from another build than `index`. */
export async function readSnapshot(
  files: EngineFiles,
  role: WorkerRole,
  index: SnapshotIndex,
): Promise<Snapshot> {
  const contents = await Promise.all(
    index.chunks.map(async ({ checksum }, chunkIndex) => {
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

  const bytes = heap.localHeapViewU8();
  bytes.fill(0, 0, bootHeapSize);
  contents.forEach((content, chunkIndex) => {
    let contentOffset = 0;
    for (const [start, end] of index.chunks[chunkIndex]!.ranges) {
      bytes.set(content.subarray(contentOffset, (contentOffset += end - start)), start);
    }
    // Frees the chunk at once where `transfer` exists (Safari 17.4). An idle worker may never collect garbage.
    (content.buffer as { transfer?: (byteLength: number) => unknown }).transfer?.(0);
  });
}
