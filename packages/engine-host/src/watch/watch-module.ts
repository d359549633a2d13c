import type { CompletionItem, EngineMessage, RequestOf } from '@twosharp/protocol';

import type { HostContext, HostModule } from '../host-module';
import { isRunSettled } from '../run-progress';
import { WatchSession } from './watch-session';

/** A program that neither returns nor waits for input is first inspected this long after it starts. */
const UNSETTLED_RUN_DELAY_MS = 500;

/** Routes Watch requests to the session, and tells it when a run is ready to be inspected. */
export function createWatchModule(context: HostContext): HostModule {
  const { emit, callCompiler } = context;
  const session = new WatchSession(context);
  let readyTimer: ReturnType<typeof setTimeout> | undefined;
  let isInspectable = false;

  function markRunReady(): void {
    clearTimeout(readyTimer);
    if (!isInspectable) session.beginRun();
    isInspectable = true;
  }

  function leaveRun(): void {
    clearTimeout(readyTimer);
    isInspectable = false;
    session.endRun();
  }

  function observeMessage(message: EngineMessage): void {
    // Console input replays the program, which makes new objects just as a new run does.
    if ((message.type === 'runState' && message.state === 'running') || message.type === 'inputConsumed') {
      leaveRun();
      readyTimer = setTimeout(markRunReady, UNSETTLED_RUN_DELAY_MS);
    } else if (message.type === 'runState' && message.state === 'stopped') {
      markRunReady();
      session.markRunStopped();
    } else if (isRunSettled(message)) {
      markRunReady();
    }
  }

  async function sendCompletions({
    requestId,
    expression,
    offset,
  }: RequestOf<'getWatchCompletions'>): Promise<void> {
    const json = JSON.stringify({ expression, offset, instances: session.listInstances() });
    const reply = await callCompiler('getWatchCompletions', json, 'getWatchCompletions');
    emit({
      type: 'completions',
      requestId,
      items: (JSON.parse(reply.json) as { items: CompletionItem[] }).items,
    });
  }

  return {
    observeMessage,
    handleRequest(request) {
      switch (request.type) {
        case 'watch':
          return session.putEntry(request);
        case 'removeWatch':
          return session.removeEntries(request.entryId);
        case 'expandWatch':
          return session.setExpanded(request);
        case 'refreshWatch':
          return session.refresh().then(() => emit({ type: 'watchRefreshed', requestId: request.requestId }));
        case 'getCallTargets':
          return session
            .getCallTargets(request.kind)
            .then((targets) => emit({ type: 'callTargets', requestId: request.requestId, targets }));
        case 'getWatchCompletions':
          return sendCompletions(request);
        default:
          return undefined;
      }
    },
  };
}
