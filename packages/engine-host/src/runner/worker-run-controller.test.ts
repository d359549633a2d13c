import type { EngineMessage } from '@twosharp/protocol';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import type { HostPlatform, WorkerListener } from '../platform';
import { TIME_LIMIT_MS, type RunnerInput, type RunnerOutput, type RunStart } from './runner-messages';
import {
  GRACE_MS,
  LATE_RECYCLE,
  MAX_HEAP_SIZE,
  RECYCLE_HEAP_SIZE,
  RETIREMENT_TIMEOUT_MS,
} from './runner-process';
import { TAKEOVER_DELAY_MS, WorkerRunController } from './worker-run-controller';

class FakeWorker {
  readonly starts: RunStart[] = [];
  isTerminated = false;

  constructor(readonly listener: WorkerListener<RunnerOutput>) {}

  postMessage(input: RunnerInput) {
    if (input.type === 'start') this.starts.push(input);
  }

  terminate() {
    this.isTerminated = true;
  }

  report(type: 'busy' | 'idle', { runId = this.starts.at(-1)!.runId, heapSize = 0 } = {}) {
    this.listener.onMessage({ type, runId, heapSize, remainingMs: TIME_LIMIT_MS });
  }
}

function setUp() {
  const workers: FakeWorker[] = [];
  const messages: EngineMessage[] = [];
  const requestRestart = vi.fn();
  const platform = {
    createWorker: (_role, listener) => workers[workers.push(new FakeWorker(listener)) - 1]!,
  } as HostPlatform;
  const controller = new WorkerRunController({
    platform,
    emit: (message) => messages.push(message),
    requestRestart,
  });
  const start = (buildId: string, projectId = 'project') =>
    controller.start({ buildId, projectId, language: 'csharp', assembly: new Uint8Array(), dataFiles: [] });
  start('first');
  return { controller, workers, worker: workers[0]!, messages, requestRestart, start };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('keeps waiting for a worker that is still booting', () => {
  const { workers, messages } = setUp();
  vi.advanceTimersByTime(10 * TIME_LIMIT_MS);
  expect(workers).toHaveLength(1);
  expect(messages).toMatchObject([{ state: 'running' }]);
});

it('pauses the program and asks for a restart when the worker stays silent', () => {
  const { worker, messages, requestRestart } = setUp();
  worker.report('busy');
  vi.advanceTimersByTime(TIME_LIMIT_MS + GRACE_MS);
  expect(worker.isTerminated).toBe(true);
  expect(messages.at(-1)).toMatchObject({ state: 'paused', buildId: 'first' });
  expect(requestRestart).toHaveBeenCalledOnce();
});

it('does not mistake a suspension of the app for silence', () => {
  const { worker } = setUp();
  worker.report('busy');
  vi.setSystemTime(Date.now() + 60_000);
  vi.advanceTimersByTime(TIME_LIMIT_MS + GRACE_MS);
  expect(worker.isTerminated).toBe(false);
});

it('leaves a silent worker alone in a run without time limit', () => {
  const { controller, worker } = setUp();
  controller.handleRequest({ type: 'rerun', withoutTimeLimit: true });
  worker.report('busy');
  vi.advanceTimersByTime(10 * TIME_LIMIT_MS);
  expect(worker.isTerminated).toBe(false);
});

it('moves a new run to the spare when the previous program does not yield', () => {
  const { workers, worker, start, requestRestart } = setUp();
  worker.report('busy');
  worker.report('busy');
  start('second');
  vi.advanceTimersByTime(TAKEOVER_DELAY_MS);
  expect(workers.map(({ starts }) => starts.at(-1)?.buildId)).toEqual(['second', 'second']);

  worker.report('busy', { runId: 1 });
  vi.advanceTimersByTime(RETIREMENT_TIMEOUT_MS);
  expect(worker.isTerminated).toBe(true);
  expect(requestRestart).not.toHaveBeenCalled();
});

it('runs a build in a new worker when the previous program ends the old one', () => {
  const { workers, worker, messages, start } = setUp();
  worker.report('busy');
  start('second');
  worker.listener.onError(new Error('The runtime exited.'));
  expect(workers[1]!.starts).toMatchObject([{ buildId: 'second' }]);
  expect(messages.at(-1)).toMatchObject({ state: 'running', buildId: 'second' });
});

it('replaces a worker that has grown at the next run', () => {
  const { workers, worker, start } = setUp();
  worker.report('idle', { heapSize: RECYCLE_HEAP_SIZE + 1 });
  expect(worker.isTerminated).toBe(false);
  start('second');
  expect(worker.isTerminated).toBe(true);
  expect(workers[1]!.starts).toMatchObject([{ buildId: 'second' }]);
});

it('replaces a moderately grown worker only after many runs', () => {
  const { worker, start } = setUp();
  worker.report('idle', { heapSize: LATE_RECYCLE.heapSize + 1 });
  while (!worker.isTerminated) start('next');
  expect(worker.starts).toHaveLength(LATE_RECYCLE.runCount);
});

it('crashes a program whose worker exceeds the memory cap', () => {
  const { worker, messages } = setUp();
  worker.report('busy', { heapSize: MAX_HEAP_SIZE + 1 });
  expect(worker.isTerminated).toBe(true);
  expect(messages.at(-1)).toMatchObject({ state: 'crashed', error: expect.stringContaining('512 MiB') });
});

it('drops the messages of a replaced run', () => {
  const { worker, messages, start } = setUp();
  start('second');
  worker.listener.onMessage({ type: 'message', runId: 1, message: { type: 'console', text: 'old' } });
  expect(messages.map(({ type }) => type)).not.toContain('console');
});

it('rejects a pending call when its run is replaced', async () => {
  const { controller, start } = setUp();
  const reply = controller.call('watchEvaluate', '{}');
  start('second');
  await expect(reply).rejects.toThrow('The program has ended.');
});

it('records pasted lines separately, for this project only', () => {
  const { controller, worker, start } = setUp();
  controller.handleRequest({ type: 'consoleInput', text: 'a\r\nb\n' });
  start('second');
  start('third', 'other project');
  expect(worker.starts.map(({ recordedInput }) => recordedInput)).toEqual([[], ['a', 'b'], []]);
});
