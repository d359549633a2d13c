import type { Language } from '@twosharp/protocol';

import type { WorkerScope } from '../platform';
import { bootRuntime, type ServiceReply } from './boot-runtime';
import { FileDeltaEncoder } from './file-deltas';

/** The host sends the next call only after the reply to the previous one. */
export interface CompilerCall {
  method: string;
  json: string;
}

export type CompilerOutput =
  | { type: 'ready'; isRestored: boolean }
  | { type: 'event'; json: string }
  | { type: 'reply'; reply: ServiceReply; heapSize: number }
  | { type: 'failure'; error: string };

export async function runCompilerWorker(
  scope: WorkerScope<CompilerCall, CompilerOutput>,
  language: Language,
): Promise<void> {
  const runtime = await bootRuntime(scope, language, {
    onEvent: (json) => scope.postMessage({ type: 'event', json }),
  });
  scope.postMessage({ type: 'ready', isRestored: runtime.isRestored });
  const deltas = new FileDeltaEncoder();
  scope.onMessage(({ method, json }) => {
    runtime.call(method, deltas.encodeRequest(json)).then(
      (reply) => scope.postMessage({ type: 'reply', reply, heapSize: runtime.getHeapSize() }),
      (error) => {
        deltas.reset();
        scope.postMessage({ type: 'failure', error: String(error) });
      },
    );
  });
}
