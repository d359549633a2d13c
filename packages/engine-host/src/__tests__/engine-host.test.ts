import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { MAX_HOLD_MS } from '../build-reporter';
import { RELEASE_DELAY_MS } from '../compiler/compiler-client';
import { BASELINE_CALL_COUNT, MAX_HEAP_SIZE } from '../compiler/compiler-process';
import { createFakeHost, flushTasks } from './fake-host';

const ERROR = {
  path: 'Main.csx',
  line: 1,
  column: 1,
  severity: 'error',
  code: 'CS1002',
  message: '; expected',
};

let host: ReturnType<typeof createFakeHost>;

beforeEach(() => {
  vi.useFakeTimers();
  host = createFakeHost();
});
afterEach(() => vi.useRealTimers());

/** Leaves the compiler busy with the build `first`. */
async function startFirstBuild() {
  await host.compile('first');
  await host.workers[0].becomeReady();
  return host.workers[0];
}

describe('scheduling', () => {
  it('compiles only the newest of the builds that arrive while the compiler starts', async () => {
    for (const buildId of ['a', 'b', 'c']) await host.compile(buildId);
    await host.workers[0].becomeReady();
    expect(host.workers[0].buildIds).toEqual(['c']);
  });

  it('neither reports nor runs a build that was superseded while it compiled', async () => {
    const worker = await startFirstBuild();
    await host.compile('second');
    await host.compile('third');
    await worker.succeed();
    await worker.succeed();
    await vi.advanceTimersByTimeAsync(MAX_HOLD_MS);
    expect(worker.buildIds).toEqual(['first', 'third']);
    expect(host.getRunBuildIds()).toEqual(['third']);
    expect(host.getMessages('built')).toMatchObject([{ buildId: 'third' }]);
  });

  it('supersedes a build in the other language', async () => {
    const worker = await startFirstBuild();
    await host.compile('second', { files: [{ path: 'Main.fsx', content: '' }] });
    await worker.succeed();
    expect(host.getRunBuildIds()).toEqual([]);
  });

  it('leaves the running program alone after a failed build', async () => {
    const worker = await startFirstBuild();
    await worker.reply({ diagnostics: [ERROR] });
    expect(host.getMessages('built')).toMatchObject([{ diagnostics: [ERROR], assemblyRef: null }]);
    expect(host.runController.start).not.toHaveBeenCalled();
    expect(host.runController.handleRequest).not.toHaveBeenCalled();
  });

  it('does not run a build that was pending at a stop', async () => {
    const worker = await startFirstBuild();
    await host.send({ type: 'stop' });
    await worker.succeed();
    expect(host.getRunBuildIds()).toEqual([]);
  });

  it('serves builds first and semantic tokens last', async () => {
    const worker = await startFirstBuild();
    await host.sendLanguageRequest('getSemanticTokens', 'tokens');
    await host.sendLanguageRequest('getCompletions', 'completions');
    await host.compile('second');
    for (let replyCount = 0; replyCount < 3; replyCount++) await worker.succeed();
    expect(worker.calls.map(({ method }) => method)).toEqual([
      'compile',
      'compile',
      'getCompletions',
      'getSemanticTokens',
    ]);
  });

  it('fails a waiting completion request when a newer one arrives', async () => {
    const worker = await startFirstBuild();
    await host.sendLanguageRequest('getCompletions', 'older');
    await host.sendLanguageRequest('getCompletions', 'newer');
    await worker.succeed();
    await worker.reply({ items: [] });
    expect(host.getMessages('requestFailed')).toMatchObject([{ requestId: 'older' }]);
    expect(host.getMessages('completions')).toEqual([{ type: 'completions', requestId: 'newer', items: [] }]);
  });

  it('sends source files to the compiler and data files to the runner', async () => {
    const [source, data] = ['Main.CSX', 'words.txt'].map((path) => ({ path, content: '' }));
    await host.compile('first', { files: [data, source] });
    await host.workers[0].becomeReady();
    await host.workers[0].succeed();
    expect(host.workers[0].calls[0].request.files).toEqual([source]);
    expect(host.runController.start).toHaveBeenCalledWith(expect.objectContaining({ dataFiles: [data] }));
  });
});

describe('reporting', () => {
  it('sends errors that the compiler reports before its reply', async () => {
    const worker = await startFirstBuild();
    await worker.send({ type: 'event', json: JSON.stringify({ diagnostics: [ERROR] }) });
    expect(host.messages.at(-1)).toEqual({ type: 'diagnostics', buildId: 'first', diagnostics: [ERROR] });
  });

  it("puts a quick program's inline values into built, ahead of the run's messages", async () => {
    await (await startFirstBuild()).succeed();
    const inlineValues = [{ path: 'Main.csx', line: 1, text: '5' }];
    host.emitRunMessage({ type: 'runState', state: 'running', error: null });
    host.emitRunMessage({ type: 'inlineValues', buildId: 'first', inlineValues });
    expect(host.messages.slice(-3)).toMatchObject([
      { type: 'built', inlineValues },
      { type: 'runState' },
      { type: 'inlineValues' },
    ]);
  });

  it('does not let built wait for a slow program', async () => {
    await (await startFirstBuild()).succeed();
    await vi.advanceTimersByTimeAsync(MAX_HOLD_MS);
    expect(host.getMessages('built')).toMatchObject([{ buildId: 'first', inlineValues: [] }]);
  });

  it('names the faulty field of a malformed request', async () => {
    await host.send({ type: 'getCompletions', requestId: 'request', langVersion: '5' });
    expect(host.messages).toEqual([
      { type: 'requestFailed', requestId: 'request', error: expect.stringContaining('langVersion') },
    ]);
  });
});

describe('replacement of a compiler', () => {
  it('retries a build in a new worker when a used worker dies', async () => {
    const worker = await startFirstBuild();
    await worker.succeed();
    await host.compile('second');
    await worker.crash();
    await host.workers[1].becomeReady();
    await host.workers[1].succeed();
    expect(host.getRunBuildIds()).toEqual(['first', 'second']);
  });

  it('reports a diagnostic for a build that kills a new worker, and serves the next build', async () => {
    await (await startFirstBuild()).crash();
    expect(host.getMessages('built')).toMatchObject([
      { diagnostics: [{ code: 'TWO900', path: 'Main.csx' }] },
    ]);
    await host.compile('second');
    await host.workers[1].becomeReady();
    await host.workers[1].succeed();
    expect(host.getRunBuildIds()).toEqual(['second']);
  });

  it('terminates a silent worker', async () => {
    const worker = await startFirstBuild();
    await vi.advanceTimersByTimeAsync(120_000);
    expect(worker.isTerminated).toBe(true);
    expect(host.requestRestart).toHaveBeenCalledOnce();
    expect(host.getMessages('built')).toMatchObject([{ assemblyRef: null }]);
  });

  it('keeps a worker whose project has needed a large heap from the start', async () => {
    const worker = await startFirstBuild();
    for (let callCount = 0; callCount <= BASELINE_CALL_COUNT; callCount++) {
      await worker.succeed(2 * MAX_HEAP_SIZE);
      await host.compile('repeated');
    }
    expect(host.workers).toEqual([worker]);
  });

  it('keeps a grown worker in service until its successor has compiled the running build', async () => {
    const worker = await startFirstBuild();
    for (let callCount = 0; callCount < BASELINE_CALL_COUNT; callCount++) {
      await worker.succeed();
      await host.compile('repeated');
    }
    await worker.succeed(MAX_HEAP_SIZE + 1);
    const successor = host.workers[1];
    await successor.becomeReady();
    expect(worker.isTerminated).toBe(false);
    await successor.succeed();
    await host.compile('last');
    expect(worker.isTerminated).toBe(true);
    expect(successor.buildIds).toEqual(['repeated', 'last']);
  });

  it('ends a compiler some time after the other language took over', async () => {
    const worker = await startFirstBuild();
    await worker.succeed();
    await host.compile('second', { files: [{ path: 'Main.fsx', content: '' }] });
    expect(worker.isTerminated).toBe(false);
    await vi.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
    expect(host.workers.map(({ isTerminated }) => isTerminated)).toEqual([true, false]);
  });

  it('reports a compiler that cannot start', async () => {
    await host.compile('first');
    await host.workers[0].crash();
    expect(host.getMessages('engineUnavailable')).toMatchObject([{ reason: 'startFailed' }]);
  });

  it('warms up a compiler that has no snapshot with a small build', async () => {
    await host.send({ type: 'warmUp', language: 'fsharp' });
    await host.workers[0].becomeReady(false);
    await host.workers[0].succeed();
    expect(host.workers[0].calls).toMatchObject([{ method: 'compile', request: { fullBuild: true } }]);
    expect(host.getMessages('compilerState')).toMatchObject([{ state: 'starting' }, { state: 'ready' }]);
  });
});

describe('the build that Watch compiles against', () => {
  it('is restored after a memory warning ended the compiler', async () => {
    const worker = await startFirstBuild();
    await worker.succeed();
    await host.send({ type: 'releaseMemory' });
    expect(worker.isTerminated).toBe(true);

    void host.context.callCompiler('compileWatch', '{}');
    await flushTasks();
    await host.workers[1].becomeReady();
    await host.workers[1].succeed();
    expect(host.workers[1].calls).toMatchObject([
      { request: { buildId: 'first' } },
      { method: 'compileWatch' },
    ]);
  });

  it('is the running one after a superseded build succeeded', async () => {
    const worker = await startFirstBuild();
    await worker.succeed();
    await host.compile('superseded');
    await host.compile('failed');
    await worker.succeed();
    await worker.reply({ diagnostics: [ERROR] });

    void host.context.callCompiler('compileWatch', '{}');
    await flushTasks();
    expect(worker.buildIds).toEqual(['first', 'superseded', 'failed', 'first']);
  });
});
