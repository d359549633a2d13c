import {
  engineMessageSchema,
  type EngineMessage,
  type EngineRequest,
  type MessageOf,
} from '@twosharp/protocol';
import { pageMessageSchemas } from '@twosharp/protocol/engine-page';
import { createRequestEncoder } from '@twosharp/protocol/request-encoding';
import { z } from 'zod';

import type { Engine } from './engine';

/** The hidden web view or iframe that holds the engine's page. */
export interface EnginePage {
  /** Loads the page in a new container, destroying any earlier one. */
  start(listener: EnginePageListener): Promise<void>;
  postMessage(json: string): void;
}

export interface EnginePageListener {
  onMessage(json: string): void;
  /** The system ended the page. */
  onTerminated(): void;
}

export const START_TIMEOUT_MS = 60_000;

/** A page that dies this often in a row before it is ready is not started again until the next request. */
export const MAX_START_ATTEMPTS = 3;

const incomingMessageSchema = z.discriminatedUnion('type', [
  ...engineMessageSchema.options,
  ...pageMessageSchemas,
]);

type RestartReason = MessageOf<'engineRestarted'>['reason'];

/** Speaks the engine protocol to `page`: starts it on first use, queues until it is ready, and recreates it. */
export function createEngineClient(page: EnginePage): Engine {
  const listeners = new Set<(message: EngineMessage) => void>();
  let state: 'stopped' | 'starting' | 'ready' = 'stopped';
  let queuedRequests: EngineRequest[] = [];
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;
  let encodeRequest = createRequestEncoder();

  function emit(message: EngineMessage) {
    for (const listener of [...listeners]) listener(message);
  }

  function reportUnavailable(message: MessageOf<'engineUnavailable'>) {
    clearTimeout(startTimer);
    state = 'stopped';
    attemptCount = 0;
    queuedRequests = [];
    emit(message);
  }

  function reportStartFailure(cause: unknown) {
    reportUnavailable({ type: 'engineUnavailable', reason: 'startFailed', detail: String(cause) });
  }

  function startPage() {
    clearTimeout(startTimer);
    state = 'starting';
    attemptCount++;
    startTimer = setTimeout(
      () => retryStart(`The page was not ready within ${START_TIMEOUT_MS} ms.`),
      START_TIMEOUT_MS,
    );
    page.start({ onMessage: receiveMessage, onTerminated: handleTermination }).catch(reportStartFailure);
  }

  function retryStart(cause: string) {
    if (attemptCount < MAX_START_ATTEMPTS) startPage();
    else reportStartFailure(cause);
  }

  function restartPage(reason: RestartReason) {
    startPage();
    emit({ type: 'engineRestarted', reason });
  }

  function handleTermination() {
    if (state === 'ready') restartPage('crashed');
    else if (state === 'starting') retryStart('The web view was terminated while it started.');
  }

  function handlePageReady() {
    clearTimeout(startTimer);
    state = 'ready';
    encodeRequest = createRequestEncoder();
    attemptCount = 0;
    for (const request of queuedRequests.splice(0)) send(request);
  }

  function receiveMessage(json: string) {
    const parsed = incomingMessageSchema.safeParse(JSON.parse(json));
    if (!parsed.success) {
      const error = `The engine sent a malformed message.\n${z.prettifyError(parsed.error)}`;
      return emit({ type: 'requestFailed', error });
    }
    const message = parsed.data;
    if (message.type === 'pageReady') handlePageReady();
    else if (message.type === 'engineUnavailable' && state === 'starting') reportUnavailable(message);
    // Anything else that arrives before `pageReady` was sent by the previous page.
    else if (state !== 'ready') return;
    else if (message.type === 'restartRequested') restartPage('busyWorker');
    else emit(message);
  }

  function send(request: EngineRequest) {
    if (state === 'ready') return page.postMessage(encodeRequest(request));
    if (request.type === 'releaseMemory') return;
    queuedRequests.push(request);
    if (state === 'stopped') startPage();
  }

  return {
    compile: (request) => send({ type: 'compile', ...request }),
    send,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
