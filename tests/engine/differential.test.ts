import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import { getPathLanguage } from '@twosharp/protocol';
import { beforeAll, describe, expect, it } from 'vitest';

import { compileOnDesktop, runOnDesktop } from './differential/desktop-dotnet';
import { getActualInlineTexts, getExpectedInlineTexts } from './differential/inline-comments';
import { createSharedEngine, type RunResult } from './support';

const PROGRAMS_DIRECTORY = join(import.meta.dirname, 'programs');
const MIN_PROGRAM_COUNT = 40;

const engine = createSharedEngine();

function readInput(sourcePath: string): string {
  const inputPath = sourcePath.replace(/\.\w+$/, '.stdin');
  return existsSync(inputPath) ? readFileSync(inputPath, 'utf8') : '';
}

function getStandardOutput(result: RunResult): string {
  const messages = result.getMessages('console').filter(({ stream }) => stream !== 'error');
  return messages.map(({ text }) => text).join('');
}

describe.each(['csharp', 'fsharp'])('a %s program', (language) => {
  const directory = join(PROGRAMS_DIRECTORY, language);
  const fileNames = readdirSync(directory).filter((fileName) => getPathLanguage(fileName));
  let assemblyPaths: string[];

  beforeAll(async () => {
    assemblyPaths = await compileOnDesktop(fileNames.map((fileName) => join(directory, fileName)));
  });

  it(`is one of at least ${MIN_PROGRAM_COUNT}`, () => {
    expect(fileNames.length).toBeGreaterThanOrEqual(MIN_PROGRAM_COUNT);
  });

  it.each(fileNames)('prints what desktop .NET prints: %s', async (fileName) => {
    const sourcePath = join(directory, fileName);
    const source = readFileSync(sourcePath, 'utf8');
    const input = readInput(sourcePath);
    const program = { projectId: fileName, files: { [`Program${extname(fileName)}`]: source } };

    const result = await engine.run(program, input.split('\n'));

    expect(result.errors).toEqual([]);
    expect(result.runState).toMatchObject({ state: 'running' });
    expect(getStandardOutput(result)).toBe(
      await runOnDesktop(assemblyPaths[fileNames.indexOf(fileName)]!, input),
    );
    expect(getActualInlineTexts(source, result)).toEqual(getExpectedInlineTexts(source));
  });
});
