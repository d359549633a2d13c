// Exports the dev entry as an optimised web build, and serves it on the port given as the argument.
import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const port = Number(process.argv[2] ?? 8099);
const projectDirectory = path.resolve(import.meta.dirname, '../apps/mobile/dev');

execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
  cwd: projectDirectory,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
createServer(sirv(path.join(projectDirectory, 'dist'), { single: true, etag: true })).listen(
  port,
  'localhost',
  () => {
    console.log(`Twosharp preview: http://localhost:${port}`);
  },
);
