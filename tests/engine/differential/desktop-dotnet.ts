import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { createTargetingPackPart } from '../../../scripts/engine/dotnet-parts';
import { computeKey, ensurePart } from '../../../scripts/engine/part-cache';
import { ROOT_DIRECTORY } from '../../../scripts/support/root-directory';
import { runDotnet } from '../../../scripts/support/run-dotnet';

const CACHE_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules/.cache/twosharp-desktop');
const SCRIPT_PATH = join(import.meta.dirname, 'compile-programs.fsx');

const RUNTIME_CONFIG = JSON.stringify({
  runtimeOptions: { framework: { name: 'Microsoft.NETCore.App', version: '10.0.0' } },
});

/** The culture of the engine's runner. */
const CULTURE_ENVIRONMENT = { LANG: 'en_US.UTF-8', LC_ALL: 'en_US.UTF-8' };

async function findSdkDirectory(): Promise<string> {
  const information = await runDotnet(['--info'], { env: CULTURE_ENVIRONMENT });
  const directory = /Base Path:\s*(.+)/.exec(information)?.[1]?.trim();
  if (!directory) throw new Error(`dotnet --info names no SDK:\n${information}`);
  return directory;
}

/** Compiles each single-file program with the SDK's compilers, unless it is cached. Returns the assemblies' paths. */
export async function compileOnDesktop(sourcePaths: string[]): Promise<string[]> {
  const programs = await Promise.all(
    sourcePaths.map(async (sourcePath) => {
      const key = await computeKey([sourcePath, SCRIPT_PATH, join(ROOT_DIRECTORY, 'global.json')]);
      const directory = join(CACHE_DIRECTORY, key);
      return { sourcePath, directory, stagingDirectory: `${directory}-${process.pid}` };
    }),
  );
  const stalePrograms = programs.filter(({ directory }) => !existsSync(directory));
  if (stalePrograms.length > 0) {
    const sdkDirectory = await findSdkDirectory();
    const referenceDirectory = await ensurePart(await createTargetingPackPart());
    for (const { stagingDirectory } of stalePrograms) {
      await mkdir(stagingDirectory, { recursive: true });
      await writeFile(join(stagingDirectory, 'Program.runtimeconfig.json'), RUNTIME_CONFIG);
      await copyFile(join(sdkDirectory, 'FSharp/FSharp.Core.dll'), join(stagingDirectory, 'FSharp.Core.dll'));
    }
    const libraryOption = `--lib:${join(sdkDirectory, 'FSharp')},${join(sdkDirectory, 'Roslyn/bincore')}`;
    const paths = stalePrograms.flatMap((program) => [
      program.sourcePath,
      join(program.stagingDirectory, 'Program.dll'),
    ]);
    await runDotnet(['fsi', libraryOption, SCRIPT_PATH, referenceDirectory, ...paths]);
    for (const { directory, stagingDirectory } of stalePrograms) {
      if (!existsSync(directory)) await rename(stagingDirectory, directory);
    }
  }
  return programs.map(({ directory }) => join(directory, 'Program.dll'));
}

/** Returns the program's standard output. Rejects when its exit code is not 0. */
export function runOnDesktop(assemblyPath: string, input: string): Promise<string> {
  return runDotnet([assemblyPath], { cwd: dirname(assemblyPath), env: CULTURE_ENVIRONMENT, input });
}
