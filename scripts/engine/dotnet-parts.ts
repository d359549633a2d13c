import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, readFile, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { glob } from 'tinyglobby';

import { computeKey, ROOT_DIRECTORY, type Part } from './part-cache';

const SOLUTION_DIRECTORY = join(ROOT_DIRECTORY, 'engine');

async function runDotnet(commandArguments: string[]): Promise<string> {
  try {
    const { stdout } = await promisify(execFile)('dotnet', commandArguments, {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, DOTNET_NOLOGO: '1', DOTNET_CLI_TELEMETRY_OPTOUT: '1' },
    });
    return stdout;
  } catch (error) {
    const { code, stdout, stderr } = error as { code: unknown; stdout: string; stderr: string };
    throw new Error(
      code === 'ENOENT'
        ? 'The dotnet command was not found. Install the .NET SDK that global.json names.'
        : `dotnet ${commandArguments.join(' ')} failed:\n${stdout}${stderr}`,
    );
  }
}

export function findProjectPath(projectName: string): string | undefined {
  return ['csproj', 'fsproj']
    .map((extension) => join(SOLUTION_DIRECTORY, projectName, `${projectName}.${extension}`))
    .find((path) => existsSync(path));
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

async function computeProjectKey(projectPath: string): Promise<string> {
  const sharedPaths = await glob(['global.json', 'engine/Directory.*'], {
    cwd: ROOT_DIRECTORY,
    absolute: true,
  });
  return computeKey([...sharedPaths, ...(await listProjectInputs(projectPath))]);
}

/** A class library with its dependencies and their XML documentation. */
export async function createLibraryPart(name: string, projectPath: string): Promise<Part> {
  return {
    name,
    key: await computeProjectKey(projectPath),
    async build(outputDirectory) {
      await runDotnet([
        'publish',
        projectPath,
        `-property:PublishDir=${outputDirectory}`,
        '-property:CopyDocumentationFilesFromPackages=true',
      ]);
    },
  };
}

/** The WebAssembly runtime, the standard library and the bridge. */
export async function createRuntimePart(): Promise<Part> {
  const projectPath = join(SOLUTION_DIRECTORY, 'Twosharp.Worker/Twosharp.Worker.csproj');
  return {
    name: 'runtime',
    key: await computeProjectKey(projectPath),
    async build(outputDirectory) {
      const publishDirectory = join(outputDirectory, 'publish');
      await runDotnet(['publish', projectPath, `-property:PublishDir=${publishDirectory}`]);
      await cp(join(publishDirectory, 'wwwroot/_framework'), outputDirectory, { recursive: true });
      await rm(publishDirectory, { recursive: true });
    },
  };
}

/** The standard library's reference assemblies and XML documentation, from the SDK's targeting pack. */
export async function createTargetingPackPart(): Promise<Part> {
  const projectPath = join(SOLUTION_DIRECTORY, 'Twosharp.Hosting/Twosharp.Hosting.csproj');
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
