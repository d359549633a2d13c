import { existsSync } from 'node:fs';
import { cp, readFile, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { glob } from 'tinyglobby';

import { ROOT_DIRECTORY } from '../support/root-directory';
import { runDotnet } from '../support/run-dotnet';
import { computeKey, type Part } from './part-cache';

const SOLUTION_DIRECTORY = join(ROOT_DIRECTORY, 'engine');

export function getProjectPath(projectName: string): string {
  const pathStem = join(SOLUTION_DIRECTORY, projectName, projectName);
  return existsSync(`${pathStem}.fsproj`) ? `${pathStem}.fsproj` : `${pathStem}.csproj`;
}

/** Lists the files of a project, those that it links, and those of the projects that it references. */
async function listProjectInputs(projectPath: string): Promise<string[]> {
  const directory = dirname(projectPath);
  const inputPaths = await glob('**', { cwd: directory, absolute: true, ignore: ['bin', 'obj'] });
  const projectXml = await readFile(projectPath, 'utf8');
  for (const [, include = ''] of projectXml.matchAll(/Include="(\.\.[^"]+)"/g)) {
    const pattern = include.replaceAll('\\', '/');
    const paths = pattern.endsWith('proj')
      ? await listProjectInputs(resolve(directory, pattern))
      : await glob(pattern, { cwd: directory, absolute: true });
    inputPaths.push(...paths);
  }
  return inputPaths;
}

/** A published project, with its dependencies and their XML documentation. `arrange` may then move its files. */
export async function createLibraryPart(
  name: string,
  projectPath: string,
  arrange?: (outputDirectory: string) => Promise<void>,
): Promise<Part> {
  const sharedPaths = await glob(['global.json', 'engine/Directory.*'], {
    cwd: ROOT_DIRECTORY,
    absolute: true,
  });
  const inputPaths = [...sharedPaths, ...(await listProjectInputs(projectPath))];
  // A restore may rewrite the lock files.
  const sourcePaths = inputPaths.filter((path) => !path.endsWith('packages.lock.json'));
  const sourceKey = await computeKey(sourcePaths);
  return {
    name,
    key: await computeKey(inputPaths),
    async build(outputDirectory) {
      await runDotnet([
        'publish',
        projectPath,
        `-property:PublishDir=${outputDirectory}`,
        '-property:CopyDocumentationFilesFromPackages=true',
      ]);
      if ((await computeKey(sourcePaths)) !== sourceKey) {
        throw new Error(`The sources of ${name} changed during its build. Build again.`);
      }
      await arrange?.(outputDirectory);
    },
  };
}

/** The WebAssembly runtime, the standard library and the bridge. */
export function createRuntimePart(): Promise<Part> {
  const projectPath = getProjectPath('Twosharp.Worker');
  return createLibraryPart('runtime', projectPath, async (outputDirectory) => {
    await cp(join(outputDirectory, 'wwwroot/_framework'), outputDirectory, { recursive: true });
    await rm(join(outputDirectory, 'wwwroot'), { recursive: true });
  });
}

/** The standard library's reference assemblies and XML documentation, from the SDK's targeting pack. */
export async function createTargetingPackPart(): Promise<Part> {
  const projectPath = getProjectPath('Twosharp.Hosting');
  return {
    name: 'targeting-pack',
    key: await computeKey([join(ROOT_DIRECTORY, 'global.json')]),
    async build(outputDirectory) {
      const output = await runDotnet([
        'msbuild',
        projectPath,
        '-restore',
        '-target:ResolveFrameworkReferences',
        '-getItem:ResolvedFrameworkReference',
      ]);
      const { Items } = JSON.parse(output) as {
        Items: { ResolvedFrameworkReference: [{ TargetingPackPath: string }] };
      };
      const packDirectory = Items.ResolvedFrameworkReference[0].TargetingPackPath;
      await cp(join(packDirectory, 'ref/net10.0'), outputDirectory, { recursive: true });
    },
  };
}
