import { cp, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

import { CompilerProcess } from '../../packages/engine-host/src/compiler/compiler-process';
import { ENGINE_DIRECTORY } from '../../packages/engine-host/src/node/engine-paths';
import { createNodePlatform } from '../../packages/engine-host/src/node/node-platform';
import { createCSharpScript, createFSharpScript, createProgram } from './support';

const PROGRAMS = { csharp: createCSharpScript('var x = 1;'), fsharp: createFSharpScript('let x = 1') };

async function startCompiler(language: keyof typeof PROGRAMS, engineDirectory = ENGINE_DIRECTORY) {
  const compiler = new CompilerProcess(createNodePlatform(engineDirectory), language);
  onTestFinished(() => compiler.terminate());
  const { isRestored } = await compiler.started;
  const reply = await compiler.call({
    method: 'compile',
    json: JSON.stringify(createProgram(PROGRAMS[language])),
  });
  return { isRestored, hasCompiled: reply.payload !== null };
}

/** Returns an engine directory whose manifest and first C# snapshot chunk can be changed. */
async function copyEngine(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'twosharp-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const name of ['runtime', 'assemblies', 'references.bin']) {
    await symlink(join(ENGINE_DIRECTORY, name), join(directory, name));
  }
  for (const path of ['manifest.json', 'snapshots/csharp-0.bin']) {
    await cp(join(ENGINE_DIRECTORY, path), join(directory, path));
  }
  for (const name of await readdir(join(ENGINE_DIRECTORY, 'snapshots'))) {
    if (name === 'csharp-0.bin') continue;
    await symlink(join(ENGINE_DIRECTORY, 'snapshots', name), join(directory, 'snapshots', name));
  }
  return directory;
}

it.each(['csharp', 'fsharp'] as const)('starts the %s compiler from its snapshot', async (language) => {
  expect(await startCompiler(language)).toEqual({ isRestored: true, hasCompiled: true });
});

describe('starts the compiler normally', () => {
  it('when a chunk is missing', async () => {
    const directory = await copyEngine();
    await rm(join(directory, 'snapshots/csharp-0.bin'));
    expect(await startCompiler('csharp', directory)).toEqual({ isRestored: false, hasCompiled: true });
  });

  it('when one bit of a chunk differs', async () => {
    const directory = await copyEngine();
    const path = join(directory, 'snapshots/csharp-0.bin');
    const content = await readFile(path);
    content[content.length >> 1] ^= 1;
    await writeFile(path, content);
    expect(await startCompiler('csharp', directory)).toEqual({ isRestored: false, hasCompiled: true });
  });

  it('when the runtime boots with another heap layout', async () => {
    const directory = await copyEngine();
    const path = join(directory, 'manifest.json');
    const manifest = JSON.parse(await readFile(path, 'utf8'));
    manifest.runtimeConfig.runtimeOptions.configProperties.Padding = 'x'.repeat(10_000);
    await writeFile(path, JSON.stringify(manifest));
    expect(await startCompiler('csharp', directory)).toEqual({ isRestored: false, hasCompiled: true });
  });
});
