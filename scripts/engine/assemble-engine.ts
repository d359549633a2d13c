import { copyFile, cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import {
  getAssemblyPath,
  MANIFEST_PATH,
  REFERENCES_PATH,
  type EngineManifest,
  type SnapshotIndex,
} from '../../packages/engine-host/src/engine-manifest';
import type { WorkerRole } from '../../packages/engine-host/src/platform';

export const SNAPSHOT_INDEX_FILE_NAME = 'index.json';

const RUNTIME_FILE_NAMES = [
  'dotnet.js',
  'dotnet.native.js',
  'dotnet.native.wasm',
  'dotnet.runtime.js',
  'icudt.dat',
];

export interface EngineInputs {
  runtimeDirectory: string;
  /** The assemblies that workers load, by file name. */
  assemblyPaths: Map<string, string>;
  /** The assemblies that programs compile against. */
  referencePaths: string[];
  /** The directories that `take-snapshot.ts` wrote, by role. */
  snapshotDirectories?: Map<WorkerRole, string>;
}

/** Lists the files of `directories` that have `extension`, by file name. */
export async function listFiles(directories: string[], extension: string): Promise<Map<string, string>> {
  const paths = new Map<string, string>();
  for (const directory of directories) {
    for (const fileName of (await readdir(directory)).sort()) {
      if (fileName.endsWith(extension)) paths.set(fileName, join(directory, fileName));
    }
  }
  return paths;
}

/** Replaces `engineDirectory` with the files of `inputs` and their manifest. */
export async function assembleEngine(engineDirectory: string, inputs: EngineInputs): Promise<void> {
  await rm(engineDirectory, { recursive: true, force: true });
  await mkdir(join(engineDirectory, 'runtime'), { recursive: true });
  await mkdir(join(engineDirectory, 'assemblies'));

  for (const fileName of RUNTIME_FILE_NAMES) {
    await copyFile(join(inputs.runtimeDirectory, fileName), join(engineDirectory, 'runtime', fileName));
  }
  // Node decides by this file that the runtime's scripts are ES modules.
  await writeFile(join(engineDirectory, 'runtime/package.json'), '{ "type": "module" }\n');

  const assemblyNames: string[] = [];
  for (const [fileName, path] of inputs.assemblyPaths) {
    const name = basename(fileName, '.dll');
    assemblyNames.push(name);
    await copyFile(path, join(engineDirectory, getAssemblyPath(name)));
  }

  const references = await Promise.all(
    inputs.referencePaths.map(async (path) => ({ fileName: basename(path), content: await readFile(path) })),
  );
  await writeFile(
    join(engineDirectory, REFERENCES_PATH),
    Buffer.concat(references.map(({ content }) => content)),
  );

  const snapshots: EngineManifest['snapshots'] = {};
  for (const [role, directory] of inputs.snapshotDirectories ?? []) {
    snapshots[role] = JSON.parse(
      await readFile(join(directory, SNAPSHOT_INDEX_FILE_NAME), 'utf8'),
    ) as SnapshotIndex;
    await cp(join(directory, 'snapshots'), join(engineDirectory, 'snapshots'), { recursive: true });
  }

  const bootConfig = await readFile(join(inputs.runtimeDirectory, 'dotnet.boot.json'), 'utf8');
  const manifest: EngineManifest = {
    runtimeConfig: (JSON.parse(bootConfig) as { runtimeConfig: unknown }).runtimeConfig,
    assemblyNames,
    snapshots,
    references: references.map(({ fileName, content }) => ({ fileName, byteLength: content.byteLength })),
  };
  await writeFile(join(engineDirectory, MANIFEST_PATH), JSON.stringify(manifest));
}
