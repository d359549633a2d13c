import { execFileSync } from 'node:child_process';
import type { RequestListener } from 'node:http';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { ROOT_DIRECTORY } from './support/root-directory';

const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile/dev');

/** Exports the dev entry as an optimised web build, and returns a listener that serves it. */
export function exportPreview(): RequestListener {
  // By default, Metro leaves one of two cores idle.
  execFileSync('npx', ['expo', 'export', '--platform=web', `--max-workers=${availableParallelism()}`], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return sirv(path.join(PROJECT_DIRECTORY, 'dist'), { single: true, etag: true });
}
