import { execFile } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import type { Language } from '@twosharp/protocol';
import { glob } from 'tinyglobby';

import { ROOT_DIRECTORY } from '../support/root-directory';
import { assembleEngine, listFiles } from './assemble-engine';
import { computeKey, type Part } from './part-cache';

const SCRIPT_PATH = join(ROOT_DIRECTORY, 'scripts/engine/take-snapshot.ts');

const BOOT_CODE_PATTERN =
  'packages/engine-host/src/worker/{boot-runtime,dotnet-runtime,role-settings,snapshot,word-packing}.ts';

export interface SnapshotInputs {
  runtimeDirectory: string;
  compilerDirectory: string;
  standardReferencePaths: string[];
  /** The file names of the other reference assemblies. */
  libraryReferenceNames: string[];
}

/**
 * The heap of a warmed-up compiler. It is taken in an engine that holds only that compiler, and where the other
 * libraries' references are empty files, so that it stays valid when one of those libraries changes.
 */
export async function createSnapshotPart(language: Language, inputs: SnapshotInputs): Promise<Part> {
  const { runtimeDirectory, compilerDirectory, standardReferencePaths, libraryReferenceNames } = inputs;
  const bootCodePaths = await glob(BOOT_CODE_PATTERN, { cwd: ROOT_DIRECTORY, absolute: true });
  return {
    name: `${language}-snapshot`,
    key: await computeKey(
      [SCRIPT_PATH, ...bootCodePaths],
      [basename(runtimeDirectory), basename(compilerDirectory), ...libraryReferenceNames],
    ),
    async build(outputDirectory) {
      const workDirectory = join(outputDirectory, 'work');
      await mkdir(workDirectory);
      const assemblyPaths = await listFiles([compilerDirectory, runtimeDirectory], '.dll');
      const referencePaths = [...standardReferencePaths];
      for (const fileName of libraryReferenceNames) {
        const emptyPath = join(workDirectory, fileName);
        await writeFile(emptyPath, '');
        referencePaths.push(assemblyPaths.get(fileName) ?? emptyPath);
      }

      const engineDirectory = join(workDirectory, 'engine');
      await assembleEngine(engineDirectory, { runtimeDirectory, assemblyPaths, referencePaths });
      const scriptArguments = [SCRIPT_PATH, language, engineDirectory, outputDirectory];
      await promisify(execFile)(process.execPath, ['--import', 'tsx', ...scriptArguments], {
        cwd: ROOT_DIRECTORY,
      });
      await rm(workDirectory, { recursive: true });
    },
  };
}
