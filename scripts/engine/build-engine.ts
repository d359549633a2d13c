import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { languageSchema, type Language } from '@twosharp/protocol';

import { ENGINE_DIRECTORY } from '../../packages/engine-host/src/node/engine-paths';
import { ROOT_DIRECTORY } from '../support/root-directory';
import { assembleEngine, listFiles, type EngineInputs } from './assemble-engine';
import { copyDocumentation, ensureDocumentation } from './build-documentation';
import { bundleHost } from './bundle-host';
import {
  createLibraryPart,
  createRuntimePart,
  createTargetingPackPart,
  getProjectPath,
} from './dotnet-parts';
import { computeKey, ensurePart, isPartCached, runExclusively, type Part } from './part-cache';
import { createSnapshotPart, type SnapshotInputs } from './snapshot-part';

/** The libraries that programs compile against, by part name. */
const FRAMEWORK_PROJECTS = {
  ui: 'Twosharp.UI',
  'native-ui': 'Twosharp.NativeUI',
  drawing: 'Twosharp.Drawing',
  devices: 'Twosharp.Devices',
  scenes: 'Twosharp.Scenes',
  game2d: 'Twosharp.Game2D',
  game3d: 'Twosharp.Game3D',
};

const LIBRARY_PROJECTS = {
  csharp: 'Twosharp.Compiler.CSharp',
  fsharp: 'Twosharp.Compiler.FSharp',
  runner: 'Twosharp.Runner',
  watch: 'Twosharp.Watch',
  ...FRAMEWORK_PROJECTS,
};

const OPTIONAL_PART_NAMES = [...Object.keys(LIBRARY_PROJECTS), 'csharp-snapshot', 'fsharp-snapshot'];

const LIBRARY_REFERENCE_NAMES = [
  'FSharp.Core',
  'Twosharp.Hosting',
  'Twosharp.Runtime',
  ...Object.values(FRAMEWORK_PROJECTS),
].map((name) => `${name}.dll`);

const STAMP_PATH = join(ENGINE_DIRECTORY, 'build-key.txt');
const PREVIEW_LINK_PATH = join(ROOT_DIRECTORY, 'apps/mobile/dev/public/engine');

/** Returns the directory of an optional part, or undefined when the part is left out. */
type EnsureOptionalPart = (part: Part) => Promise<string | undefined>;

async function ensureLibraries(ensureOptionalPart: EnsureOptionalPart): Promise<Map<string, string>> {
  const directories = new Map<string, string>();
  for (const [name, projectName] of Object.entries(LIBRARY_PROJECTS)) {
    const directory = await ensureOptionalPart(await createLibraryPart(name, getProjectPath(projectName)));
    if (directory) directories.set(name, directory);
  }
  return directories;
}

async function ensureSnapshots(
  ensureOptionalPart: EnsureOptionalPart,
  libraryDirectories: Map<string, string>,
  inputs: Omit<SnapshotInputs, 'compilerDirectory'>,
): Promise<Map<Language, string>> {
  const entries = await Promise.all(
    languageSchema.options.map(async (language) => {
      const compilerDirectory = libraryDirectories.get(language);
      if (!compilerDirectory) return [];
      const directory = await ensureOptionalPart(
        await createSnapshotPart(language, { ...inputs, compilerDirectory }),
      );
      return directory ? [[language, directory] as const] : [];
    }),
  );
  return new Map(entries.flat());
}

/** The paths in `inputs` contain their parts' keys, so equal paths mean equal contents. */
async function assembleIfStale(inputs: EngineInputs): Promise<void> {
  const key = await computeKey(
    [join(ROOT_DIRECTORY, 'scripts/engine/assemble-engine.ts')],
    [JSON.stringify(inputs, (_, value: unknown) => (value instanceof Map ? [...value] : value))],
  );
  if (existsSync(STAMP_PATH) && (await readFile(STAMP_PATH, 'utf8')) === key) return;
  await assembleEngine(ENGINE_DIRECTORY, inputs);
  await writeFile(STAMP_PATH, key);
}

async function linkPreview(): Promise<void> {
  if (existsSync(PREVIEW_LINK_PATH)) return;
  await rm(PREVIEW_LINK_PATH, { force: true });
  await mkdir(dirname(PREVIEW_LINK_PATH), { recursive: true });
  await symlink(relative(dirname(PREVIEW_LINK_PATH), ENGINE_DIRECTORY), PREVIEW_LINK_PATH, 'junction');
}

async function updateEngine(selectedPartNames: string[]): Promise<void> {
  const ensureOptionalPart: EnsureOptionalPart = async (part) => {
    const isSelected = selectedPartNames.length === 0 || selectedPartNames.includes(part.name);
    if (isSelected || isPartCached(part)) return ensurePart(part);
    console.error(`Leaving out the stale part ${part.name}`);
  };

  const runtimeDirectory = await ensurePart(await createRuntimePart());
  const targetingPackDirectory = await ensurePart(await createTargetingPackPart());
  const libraryDirectories = await ensureLibraries(ensureOptionalPart);

  const assemblyPaths = await listFiles([...libraryDirectories.values(), runtimeDirectory], '.dll');
  const standardReferencePaths = [...(await listFiles([targetingPackDirectory], '.dll')).values()];
  const libraryReferencePaths = LIBRARY_REFERENCE_NAMES.flatMap((name) => assemblyPaths.get(name) ?? []);
  const referencePaths = [...standardReferencePaths, ...libraryReferencePaths];
  const [snapshotDirectories, documentationDirectories] = await Promise.all([
    ensureSnapshots(ensureOptionalPart, libraryDirectories, {
      runtimeDirectory,
      standardReferencePaths,
      libraryReferenceNames: LIBRARY_REFERENCE_NAMES,
    }),
    ensureDocumentation(referencePaths, targetingPackDirectory),
  ]);

  await assembleIfStale({ runtimeDirectory, assemblyPaths, referencePaths, snapshotDirectories });
  await copyDocumentation(ENGINE_DIRECTORY, documentationDirectories);
  await bundleHost(ENGINE_DIRECTORY);
  await linkPreview();
}

/**
 * Brings the engine directory up to date. With `selectedPartNames`, an optional part that is neither named nor
 * cached is left out of it.
 */
export async function buildEngine(selectedPartNames: string[] = []): Promise<void> {
  const unknownName = selectedPartNames.find((name) => !OPTIONAL_PART_NAMES.includes(name));
  if (unknownName)
    throw new Error(`There is no part ${unknownName}. The parts are: ${OPTIONAL_PART_NAMES.join(', ')}.`);
  const lockName = `engine-${await computeKey([], [ENGINE_DIRECTORY])}`;
  await runExclusively(lockName, () => updateEngine(selectedPartNames));
}
