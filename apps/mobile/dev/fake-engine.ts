import {
  type EngineMessage,
  type EngineRequest,
  languageSchema,
  type RequestOf,
  type WatchNode,
} from '@twosharp/protocol';
import { z } from 'zod';

import type { Engine } from '@/services/engine';

export const fakeEngineModeSchema = z.enum([
  'canned',
  'slow',
  'refusing',
  'pausing',
  'crashing',
  'silent',
  'starting',
  'unavailable',
]);
export type FakeEngineMode = z.infer<typeof fakeEngineModeSchema>;

const SLOW_REPLY_DELAY_MS = 3000;

const RUN_FAULTS = {
  pausing: { state: 'paused', error: 'Program paused: possible infinite loop' },
  crashing: { state: 'crashed', error: 'DivideByZeroException: Attempted to divide by zero.' },
} as const;

const createNumberNode = (name: string, text: string): WatchNode => ({
  path: name,
  name,
  kind: 'value',
  text,
  typeName: 'int',
  isExpandable: false,
});

const POINT_NODE: WatchNode = {
  ...createNumberNode('', 'Point { x = 1, y = 2 }'),
  typeName: 'Point',
  isExpandable: true,
  children: [createNumberNode('x', '1'), createNumberNode('y', '2')],
};

export interface FakeEngine extends Engine {
  mode: FakeEngineMode;
  /** Every request so far, oldest first. */
  readonly requests: EngineRequest[];
  emit(message: EngineMessage): void;
}

/** An engine with canned replies, for screen tests and for `?engine=<mode>` in the preview. */
export function createFakeEngine(mode: FakeEngineMode): FakeEngine {
  const listeners = new Set<(message: EngineMessage) => void>();
  let isRunning = false;

  function replyToCompile({ buildId = 'fake', files, run }: RequestOf<'compile'>): void {
    const { path = '', content = '' } = files[0] ?? {};
    if (engine.mode === 'refusing') {
      const diagnostic = {
        path,
        line: 1,
        column: 1,
        severity: 'error',
        code: 'CS1002',
        message: '; expected',
      } as const;
      engine.emit({ type: 'built', buildId, diagnostics: [diagnostic], inlineValues: [], assemblyRef: null });
      return;
    }
    const inlineValues = [
      { path, line: 1, text: '5', watchExpression: /^(?:var|let) (\w+)/.exec(content)?.[1] },
    ];
    engine.emit({ type: 'built', buildId, diagnostics: [], inlineValues, assemblyRef: buildId });
    if (run === false) return;
    if (isRunning) engine.emit({ type: 'runState', state: 'stopped', error: null });
    isRunning = true;
    engine.emit({ type: 'runState', state: 'running', error: null, buildId });
    engine.emit({ type: 'console', text: 'Hello from the fake engine\n' });
    if (engine.mode === 'pausing' || engine.mode === 'crashing')
      engine.emit({ type: 'runState', ...RUN_FAULTS[engine.mode], buildId, path, line: 1 });
    else engine.emit({ type: 'entryPointReturned', buildId, exitCode: 0 });
  }

  function replyToWatch({ entryId, kind, expression }: RequestOf<'watch'>): void {
    const node = kind === 'instance' ? POINT_NODE : createNumberNode('', '5');
    const outcome =
      engine.mode === 'refusing'
        ? { resultJson: null, error: `The name '${expression}' does not exist in the current context` }
        : { resultJson: JSON.stringify(node), error: null };
    engine.emit({ type: 'watch', entryId, previewUri: null, ...outcome });
  }

  function reply(request: EngineRequest): void {
    if (engine.mode === 'silent' || engine.mode === 'starting') return;
    if (engine.mode === 'unavailable') {
      engine.emit({
        type: 'engineUnavailable',
        reason: 'noWebAssembly',
        detail: 'WebAssembly is undefined.',
      });
    } else if (request.type === 'compile') {
      replyToCompile(request);
    } else if (request.type === 'watch') {
      replyToWatch(request);
    } else if ('requestId' in request) {
      engine.emit({
        type: 'requestFailed',
        requestId: request.requestId,
        error: `The fake engine does not serve ${request.type}.`,
      });
    }
  }

  const engine: FakeEngine = {
    mode,
    requests: [],
    compile: (request) => engine.send({ ...request, type: 'compile' }),
    send(request) {
      engine.requests.push(request);
      if (request.type === 'compile' && engine.mode !== 'starting' && engine.mode !== 'unavailable') {
        for (const language of languageSchema.options)
          engine.emit({ type: 'compilerState', language, state: 'ready' });
      }
      setTimeout(() => reply(request), engine.mode === 'slow' ? SLOW_REPLY_DELAY_MS : 0);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (message) => listeners.forEach((listener) => listener(message)),
  };
  return engine;
}
