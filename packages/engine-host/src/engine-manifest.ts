export const MANIFEST_PATH = 'manifest.json';
export const REFERENCES_PATH = 'references.bin';

export const getAssemblyPath = (name: string) => `assemblies/${name}.dll`;

/** Describes the built engine directory. */
export interface EngineManifest {
  /** The `runtimeconfig.json` settings that the .NET SDK generated. */
  runtimeConfig: unknown;
  assemblyNames: string[];
  /** The reference assemblies, in the order in which `references.bin` concatenates them. */
  references: { fileName: string; byteLength: number }[];
}
