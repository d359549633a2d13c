import type { EngineMessage } from '@twosharp/protocol';
import { vi } from 'vitest';

import { EngineHost } from '../engine-host';
import type { HostContext } from '../host-module';
import type { HostPlatform, WorkerListener } from '../platform';
import type { RunControllerOptions } from '../run-controller';
import type { CompilerCall, CompilerOutput } from '../worker/compiler-worker';

export const flushTasks = () => vi.advanceTimersByTimeAsync(0);

/** A compiler worker that does nothing until the test tells it to. */
class FakeCompilerWorker {
  readonly calls: { method: string; request: Record<string, unknown> }[] = [];
  isTerminated = false;

  constructor(private readonly listener: WorkerListener<CompilerOutput>) {}

  get buildIds() {
    return this.calls.filter(({ method }) => method === 'compile').map(({ request }) => request.buildId);
  }

  async send(output: CompilerOutput) {
    this.listener.onMessage(output);
    await flushTasks();
  }

  becomeReady(isRestored = true) {
    return this.send({ type: 'ready', isRestored });
  }

  reply(fields: object, payload: Uint8Array<ArrayBuffer> | null = null, heapSize = 0) {
    return this.send({ type: 'reply', reply: { json: JSON.stringify(fields), payload }, heapSize });
  }

  succeed(heapSize = 0) {
    return this.reply({ diagnostics: [] }, new Uint8Array([1]), heapSize);
  }

  async crash() {
    this.listener.onError(new Error('RuntimeError: unreachable'));
    await flushTasks();
  }
}

/** An engine host over fake workers and a fake run controller. It needs fake timers. */
export function createFakeHost() {
  const workers: FakeCompilerWorker[] = [];
  const messages: EngineMessage[] = [];
  const requestRestart = vi.fn();
  const runController = {
    start: vi.fn(),
    handleRequest: vi.fn(),
    call: vi.fn(),
    warmUp: vi.fn(),
    releaseMemory: vi.fn(),
    dispose: vi.fn(),
  };
  const platform = {
    createWorker(_: string, listener: WorkerListener<CompilerOutput>) {
      const worker = new FakeCompilerWorker(listener);
      workers.push(worker);
      return {
        postMessage: ({ method, json }: CompilerCall) =>
          worker.calls.push({ method, request: JSON.parse(json) }),
        terminate: () => (worker.isTerminated = true),
      };
    },
  } as unknown as HostPlatform;

  let context!: HostContext;
  let emitRunMessage!: RunControllerOptions['emit'];
  const host = new EngineHost({
    platform,
    emit: (message) => messages.push(message),
    requestRestart,
    createRunController: ({ emit }) => ((emitRunMessage = emit), runController),
    moduleFactories: [(hostContext) => ((context = hostContext), {})],
  });

  const program = {
    projectId: 'project',
    langVersion: 'latest',
    references: [],
    files: [{ path: 'Main.csx', content: '' }],
  };
  const send = async (request: unknown) => {
    void host.handleRequest(request);
    await flushTasks();
  };
  return {
    workers,
    messages,
    runController,
    requestRestart,
    context,
    emitRunMessage,
    send,
    compile: (buildId: string, fields = {}) => send({ type: 'compile', ...program, buildId, ...fields }),
    sendLanguageRequest: (type: string, requestId: string) =>
      send({ type, requestId, ...program, path: 'Main.csx', line: 1, column: 1, startLine: 1, endLine: 1 }),
    getMessages: (type: EngineMessage['type']) => messages.filter((message) => message.type === type),
    getRunBuildIds: () => runController.start.mock.calls.map(([build]) => build.buildId),
  };
}
