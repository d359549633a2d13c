import type { WorkerRole } from './platform';

export const MANIFEST_PATH = 'manifest.json';
export const REFERENCES_PATH = 'references.bin';

export const getAssemblyPath = (name: string) => `assemblies/${name}.dll`;

export const getSnapshotChunkPath = (role: WorkerRole, chunkIndex: number) =>
  `snapshots/${role}-${chunkIndex}.bin`;

/** Describes the saved heap of a warmed-up service. */
export interface SnapshotIndex {
  heapLayout: string;
  heapSize: number;
  /** One for each chunk. */
  checksums: number[];
}

/** Describes the built engine directory. */
export interface EngineManifest {
  /** The `runtimeconfig.json` settings that the .NET SDK generated. */
  runtimeConfig: unknown;
  assemblyNames: string[];
  /** The reference assemblies, in the order in which `references.bin` concatenates them. */
  references: { fileName: string; byteLength: number }[];
  snapshots: Partial<Record<WorkerRole, SnapshotIndex>>;
}
