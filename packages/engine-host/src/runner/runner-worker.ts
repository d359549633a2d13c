import type { ProgramFile } from '@twosharp/protocol';

import type { WorkerScope } from '../platform';
import { bootRuntime } from '../worker/boot-runtime';
import { reportRuntimeExit } from '../worker/dotnet-runtime';
import { decodeRunnerEvent, encodeInputLine, FIELD_SEPARATOR } from './runner-events';
import { TIME_LIMIT_MS, type RunnerInput, type RunnerOutput, type RunStart } from './runner-messages';

/** With the runtime's own memory, this keeps the worker within 512 MiB. */
const GC_PARAMETERS = 'max-heap-size=416m';

/** The largest delay that `setTimeout` accepts. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

function getFileBytes({ content, encoding }: ProgramFile): Uint8Array {
  if (encoding !== 'base64') return new TextEncoder().encode(content);
  return Uint8Array.from(atob(content), (character) => character.charCodeAt(0));
}

/** Hosts the .NET runner, and calls it again whenever its program has work or a timer due. */
export async function runRunnerWorker(scope: WorkerScope<RunnerInput, RunnerOutput>): Promise<void> {
  let runId = 0;
  let buildId = '';
  let sliceTimer: ReturnType<typeof setTimeout> | undefined;

  const runtime = await bootRuntime(scope, 'runner', {
    environmentVariables: { MONO_GC_PARAMS: GC_PARAMETERS },
    onEvent(text) {
      const event = decodeRunnerEvent(text, buildId);
      if (event.type === 'heartbeat') reportBusy(event.remainingMs);
      else if (event.type === 'sliceEnded') scheduleSlice(event.delayMs);
      else if (event.type === 'processChanged') scope.postMessage(event);
      else scope.postMessage({ type: 'message', runId, message: event });
    },
  });

  function reportBusy(remainingMs: number): void {
    scope.postMessage({ type: 'busy', runId, remainingMs, heapSize: runtime.getHeapSize() });
  }

  function scheduleSlice(delayMs: number | undefined): void {
    clearTimeout(sliceTimer);
    if (delayMs === undefined) return;
    sliceTimer = setTimeout(() => runProgram('runSlice', ''), Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  /** Makes a call in which the program's code can run. */
  function callGuarded(method: string, json: string, payload?: Uint8Array) {
    reportBusy(TIME_LIMIT_MS);
    const reply = runtime.call(method, json, payload);
    scope.postMessage({ type: 'idle', runId, heapSize: runtime.getHeapSize() });
    return reply;
  }

  /** The runner handles a program's exceptions itself, so after a failed call its state is unknown. */
  function runProgram(method: string, json: string, payload?: Uint8Array): void {
    callGuarded(method, json, payload).catch(reportRuntimeExit);
  }

  function start(run: RunStart): void {
    ({ runId, buildId } = run);
    for (const file of run.dataFiles) void runtime.call('addDataFile', file.path, getFileBytes(file));
    const fields = [run.runId, run.seed, run.hasTimeLimit, ...run.recordedInput.map(encodeInputLine)];
    runProgram('start', fields.join(FIELD_SEPARATOR), run.assembly);
  }

  scope.onMessage((input) => {
    switch (input.type) {
      case 'start':
        return start(input);
      case 'stop':
        clearTimeout(sliceTimer);
        return runProgram('stop', '');
      case 'warmUp':
        return void runtime.call('warmUp', input.language).catch(reportRuntimeExit);
      case 'consoleInput':
        return runProgram('consoleInput', encodeInputLine(input.text));
      case 'programEvent':
        return runProgram('programEvent', [input.channel, input.callId, input.payload].join(FIELD_SEPARATOR));
      case 'call':
        return void callGuarded(input.method, input.json, input.payload).then(
          (reply) => scope.postMessage({ type: 'reply', callId: input.callId, reply }),
          (error) => scope.postMessage({ type: 'failure', callId: input.callId, error: String(error) }),
        );
    }
  });
}
