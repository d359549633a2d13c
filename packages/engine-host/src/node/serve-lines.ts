import type { EngineMessage } from '@twosharp/protocol';
import { z } from 'zod';

import type { EngineHost } from '../engine-host';
import { isRunSettled } from '../run-progress';

/** How long a request, or the end of the input, waits for a program that neither returns nor ends. */
const RUN_TIMEOUT_MS = 20_000;

/** These requests act at once. Every other waits for the replies to its predecessors. */
const IMMEDIATE_TYPES = ['compile', 'stop', 'warmUp', 'releaseMemory', 'programEvent'];

/** These requests also wait until the program has returned, ended or asked for input. */
const PROGRAM_TYPES = ['consoleInput', 'watch'];

const requestTypeSchema = z.object({ type: z.string() });

type Emit = (message: EngineMessage) => void;

/** Tells when the latest run has settled. */
class RunTracker {
  settled = Promise.resolve();
  private settle = () => {};
  private isWaitingForInput = false;

  observeMessage(message: EngineMessage): void {
    if (message.type === 'runState' && message.state === 'running') this.expectProgress();
    else if (isRunSettled(message) || message.type === 'runState') this.settle();
    if (isRunSettled(message)) this.isWaitingForInput = message.type === 'inputRequested';
  }

  observeInput(): void {
    if (this.isWaitingForInput) this.expectProgress();
  }

  private expectProgress(): void {
    this.settle();
    this.isWaitingForInput = false;
    this.settled = new Promise((resolve) => {
      this.settle = resolve;
      setTimeout(resolve, RUN_TIMEOUT_MS).unref();
    });
  }
}

/**
 * Serves one JSON request per line, until the lines end and the last program has settled. Requests that are
 * piped in at once act in order, except that a `compile` supersedes the one just before it.
 */
export async function serveLines(
  lines: AsyncIterable<string>,
  writeMessage: Emit,
  createHost: (emit: Emit) => EngineHost,
): Promise<void> {
  const run = new RunTracker();
  const host = createHost((message) => {
    run.observeMessage(message);
    writeMessage(message);
  });
  let replies: Promise<unknown> = Promise.resolve();
  let orderedReply: Promise<void> = Promise.resolve();

  for await (const line of lines) {
    if (!line.trim()) continue;
    let request: unknown;
    try {
      request = JSON.parse(line.trim());
    } catch (error) {
      writeMessage({ type: 'requestFailed', error: `The request is not JSON: ${String(error)}` });
      continue;
    }
    const type = requestTypeSchema.safeParse(request).data?.type ?? '';
    const isImmediate = IMMEDIATE_TYPES.includes(type);
    await (isImmediate ? orderedReply : replies);
    if (PROGRAM_TYPES.includes(type)) await run.settled;
    if (type === 'consoleInput') run.observeInput();

    const reply = host.handleRequest(request);
    replies = Promise.all([replies, reply]);
    if (!isImmediate) orderedReply = reply;
  }
  await replies;
  await run.settled;
  host.dispose();
}
