import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '../../scripts/support/root-directory';

export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
export const MODULE_DIRECTORY = join(APP_DIRECTORY, 'modules/engine-host');
export const LAUNCH_INTENTS_DIRECTORY = join(APP_DIRECTORY, 'modules/launch-intents');

export const createTemporaryDirectory = () => mkdtemp(join(tmpdir(), 'twosharp-'));

/** Runs one of Expo's commands offline and returns its standard output. */
export async function runExpoCommand(commandArguments: string[], directory = APP_DIRECTORY): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...commandArguments], {
    cwd: directory,
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}
