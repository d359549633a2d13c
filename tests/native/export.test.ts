import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTemporaryDirectory, runExpoCommand } from './support';

/** With an empty cache, Metro transforms every module for each platform, and in CI it shares the cores. */
const EXPORT_TIMEOUT_MS = 1_800_000;

// Hermes's compiler is published for x64 only.
const BYTECODE_OPTIONS = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await createTemporaryDirectory();
  const options = [
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ];
  await runExpoCommand(['expo', 'export', ...options, ...BYTECODE_OPTIONS]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let sourcePaths: string[];

  beforeAll(async () => {
    const [mapPath] = await glob(`_expo/static/js/${platform}/*.map`, { cwd: outputDirectory });
    sourcePaths = JSON.parse(await readFile(join(outputDirectory, mapPath), 'utf8')).sources;
  });

  it('uses the native engine module', () => {
    expect(sourcePaths).toContainEqual(expect.stringMatching(/services\/engine-services-native\.ts$/));
  });

  it('holds nothing from dev/ or test/', () => {
    expect(sourcePaths.filter((path) => /(^\/?|apps\/mobile\/)(dev|test)\//.test(path))).toEqual([]);
  });
});

it('leaves the engine files to the native module', async () => {
  expect(await glob('**/*.{wasm,dll}', { cwd: outputDirectory })).toEqual([]);
});
