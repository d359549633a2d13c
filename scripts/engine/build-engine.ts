import { mkdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

import { ENGINE_DIRECTORY } from '../../packages/engine-host/src/node/engine-paths';
import { assembleEngine, listFiles } from './assemble-engine';
import { bundleHost } from './bundle-host';
import {
  createLibraryPart,
  createRuntimePart,
  createTargetingPackPart,
  findProjectPath,
} from './dotnet-parts';
import { computeKey, ensurePart, isPartCached, ROOT_DIRECTORY } from './part-cache';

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

const REFERENCE_LIBRARY_NAMES = ['FSharp.Core', 'Twosharp.Runtime', ...Object.values(FRAMEWORK_PROJECTS)];

const STAMP_PATH = join(ENGINE_DIRECTORY, 'build-key.txt');
const PREVIEW_LINK_PATH = join(ROOT_DIRECTORY, 'apps/mobile/dev/public/engine');

async function ensureLibraries(isSelected: (partName: string) => boolean): Promise<string[]> {
  const directories: string[] = [];
  for (const [name, projectName] of Object.entries(LIBRARY_PROJECTS)) {
    const projectPath = findProjectPath(projectName);
    if (!projectPath) continue;
    const part = await createLibraryPart(name, projectPath);
    if (isSelected(name) || isPartCached(part)) directories.push(await ensurePart(part));
    else console.error(`Leaving out the stale part ${name}`);
  }
  return directories;
}

async function linkPreview(): Promise<void> {
  if (existsSync(PREVIEW_LINK_PATH)) return;
  await rm(PREVIEW_LINK_PATH, { force: true });
  await mkdir(dirname(PREVIEW_LINK_PATH), { recursive: true });
  await symlink(relative(dirname(PREVIEW_LINK_PATH), ENGINE_DIRECTORY), PREVIEW_LINK_PATH, 'junction');
}

/**
 * Brings the engine directory up to date. With `selectedPartNames`, an optional part that is neither named nor
 * cached is left out of it.
 */
export async function buildEngine(selectedPartNames: string[] = []): Promise<void> {
  const isSelected = (name: string) => selectedPartNames.length === 0 || selectedPartNames.includes(name);

  const runtimeDirectory = await ensurePart(await createRuntimePart());
  const targetingPackDirectory = await ensurePart(await createTargetingPackPart());
  const libraryDirectories = await ensureLibraries(isSelected);

  const assemblyPaths = await listFiles([...libraryDirectories, runtimeDirectory], '.dll');
  const referencePaths = [
    ...(await listFiles([targetingPackDirectory], '.dll')).values(),
    ...REFERENCE_LIBRARY_NAMES.flatMap((name) => assemblyPaths.get(`${name}.dll`) ?? []),
  ];

  const key = await computeKey(
    [join(ROOT_DIRECTORY, 'scripts/engine/assemble-engine.ts')],
    [...assemblyPaths.values(), ...referencePaths],
  );
  if (!existsSync(STAMP_PATH) || (await readFile(STAMP_PATH, 'utf8')) !== key) {
    await assembleEngine(ENGINE_DIRECTORY, { runtimeDirectory, assemblyPaths, referencePaths });
    await writeFile(STAMP_PATH, key);
  }
  await bundleHost(ENGINE_DIRECTORY);
  await linkPreview();
}
