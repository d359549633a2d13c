import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { getPathLanguage, type ProgramFile } from '@twosharp/protocol/program';
import { glob } from 'tinyglobby';

import { type Example, EXAMPLE_CATEGORIES } from '../../apps/mobile/src/features/examples/example';
import { ROOT_DIRECTORY } from '../support/root-directory';

const EXAMPLES_DIRECTORY = path.join(ROOT_DIRECTORY, 'examples');

export const getThumbnailPath = (name: string) => path.join(EXAMPLES_DIRECTORY, 'thumbnails', `${name}.jpg`);

/** Reads `examples/`, whose README describes the format. Throws if an example does not follow it. */
export async function readExamples(): Promise<Example[]> {
  const examples: Example[] = [];
  for (const { id: category } of EXAMPLE_CATEGORIES) {
    const directory = path.join(EXAMPLES_DIRECTORY, category);
    const entryNames = await readdir(directory);
    for (const entryName of entryNames.filter((name) => !name.startsWith('.')).sort())
      examples.push({ category, ...(await readExample(path.join(directory, entryName))) });
  }
  return examples;
}

async function readExample(examplePath: string): Promise<Omit<Example, 'category'>> {
  const [, name, extension] = /^\d+-([a-z0-9-]+)(\.[cf]sx)?$/.exec(path.basename(examplePath)) ?? [];
  if (!name) throw new Error(`${examplePath} must be named like 07-name.csx, 07-name.fsx or 07-name/.`);

  const files = extension
    ? [await readProgramFile(examplePath, toPascalCase(name) + extension)]
    : await readProjectFiles(examplePath);
  const entryFile = extension ? files[0] : files.find((file) => /^Program\.[cf]s$/.test(file.path));
  const [, title, description] = /^\/\/ (.+)\n\/\/ (.+)\n/.exec(entryFile?.content ?? '') ?? [];
  const language = getPathLanguage(entryFile?.path ?? '');
  if (!entryFile || !language || !title || !description)
    throw new Error(
      `${examplePath} must start its entry file with a title comment and a description comment.`,
    );

  const thumbnailPath = getThumbnailPath(name);
  const thumbnailUri = existsSync(thumbnailPath)
    ? `data:image/jpeg;base64,${await readFile(thumbnailPath, 'base64')}`
    : null;
  return { name, title, description, language, entryPath: entryFile.path, files, thumbnailUri };
}

async function readProjectFiles(directory: string): Promise<ProgramFile[]> {
  const filePaths = await glob('**', { cwd: directory, ignore: ['bin', 'obj'] });
  return Promise.all(
    filePaths.sort().map((filePath) => readProgramFile(path.join(directory, filePath), filePath)),
  );
}

async function readProgramFile(sourcePath: string, programPath: string): Promise<ProgramFile> {
  if (/\.(png|jpe?g)$/.test(programPath))
    return { path: programPath, content: await readFile(sourcePath, 'base64'), encoding: 'base64' };
  // Git may check files out with CRLF on Windows.
  return { path: programPath, content: (await readFile(sourcePath, 'utf8')).replaceAll('\r\n', '\n') };
}

const toPascalCase = (name: string) =>
  name.replace(/(?:^|-)(.)/g, (_, letter: string) => letter.toUpperCase());
