import { createInterface } from 'node:readline';

import { createEngineHost } from '.';
import { createNodePlatform } from './node/node-platform';
import { serveLines } from './node/serve-lines';

// A reader that closes the pipe, as `head` does, wants no more messages.
process.stdout.on('error', () => process.exit());

await serveLines(
  createInterface({ input: process.stdin, crlfDelay: Infinity }),
  (message) => process.stdout.write(`${JSON.stringify(message)}\n`),
  (emit) => createEngineHost({ platform: createNodePlatform(), emit }),
);
