import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { EngineMessage } from '@twosharp/protocol';
import sirv from 'sirv';

import { ENGINE_DIRECTORY } from '../../../packages/engine-host/src/node/engine-paths';
import { createProgram, type ProgramInput } from '../../engine/support/programs';
import { RunResult } from '../../engine/support/run-result';
import { startServer } from './page-server';
import type { Browser } from './webkit-browser';

interface Exchange {
  messages: EngineMessage[];
  durationMs: number;
  timeSinceNavigationMs: number;
}

const EMBEDDER_FILES: Record<string, [mimeType: string, content: string]> = {
  '/embedder.html': ['text/html', '<!doctype html><body><script type="module" src="embedder.js"></script>'],
  '/embedder.js': ['text/javascript', readFileSync(new URL('engine-embedder.js', import.meta.url), 'utf8')],
};

/** Serves the built engine to `browser`, under the content security policy that the native module sends. */
export async function createBrowserEngine(browser: Browser) {
  const [policy] = readFileSync(join(ENGINE_DIRECTORY, 'index.html'), 'utf8').match(/default-src[^"]+/)!;
  const serveEngineFile = sirv(ENGINE_DIRECTORY, { dev: true });
  const requestedPaths: string[] = [];
  const server = await startServer((request, response) => {
    requestedPaths.push(request.url!);
    response.setHeader('Content-Security-Policy', policy);
    const embedderFile = EMBEDDER_FILES[request.url!];
    if (embedderFile) response.setHeader('Content-Type', embedderFile[0]).end(embedderFile[1]);
    else serveEngineFile(request, response);
  });

  const send = (request: object) => browser.evaluate<Exchange>(`engine.send(${JSON.stringify(request)})`);
  return {
    requestedPaths,
    send,
    /** Loads the engine's page anew. */
    load: () => browser.navigate(`${server.url}/embedder.html`),
    waitForMessage: (type: string) => browser.evaluate(`engine.waitForMessage(${JSON.stringify(type)})`),
    async run(program: ProgramInput) {
      const { messages, ...times } = await send({ type: 'compile', ...createProgram(program) });
      return Object.assign(new RunResult(messages), times);
    },
    close: () => server.close(),
  };
}
