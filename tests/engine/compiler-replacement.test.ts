import { expect, it, onTestFinished } from 'vitest';

import { BASELINE_CALL_COUNT } from '../../packages/engine-host/src/compiler/compiler-process';
import { createNodePlatform } from '../../packages/engine-host/src/node/node-platform';
import type { HostPlatform } from '../../packages/engine-host/src/platform';
import { createCSharpScript, TestEngine } from './support';

/** Real workers, of which the first compiler reports a heap that is larger by `extraHeapSize`. */
function createPlatform() {
  const nodePlatform = createNodePlatform();
  const firstCompiler = { isStarted: false, isTerminated: false, extraHeapSize: 0 };
  const platform: HostPlatform = {
    files: nodePlatform.files,
    createWorker(role, listener) {
      if (role === 'runner' || firstCompiler.isStarted) return nodePlatform.createWorker(role, listener);
      firstCompiler.isStarted = true;
      const worker = nodePlatform.createWorker<unknown, { heapSize: number }>(role, {
        onError: (error) => listener.onError(error),
        onMessage: (message) =>
          listener.onMessage({
            ...message,
            heapSize: message.heapSize + firstCompiler.extraHeapSize,
          } as never),
      });
      const terminate = () => {
        firstCompiler.isTerminated = true;
        worker.terminate();
      };
      return { ...worker, terminate };
    },
  };
  return { platform, firstCompiler };
}

it('replaces a grown compiler with one that is ready for the next edit', async () => {
  const { platform, firstCompiler } = createPlatform();
  const engine = new TestEngine(platform);
  onTestFinished(() => engine.dispose());
  const runScript = (value: number) => engine.run(createCSharpScript(`var x = ${value};\nConsole.Write(x);`));
  for (let value = 1; value <= BASELINE_CALL_COUNT; value++) await runScript(value);

  firstCompiler.extraHeapSize = 2 ** 30;
  await runScript(10);
  await expect.poll(() => firstCompiler.isTerminated, { timeout: 60_000 }).toBe(true);
  const result = await runScript(20);

  expect([result.output, result.built.strategy]).toEqual(['20', 'literalPatch']);
  expect(result.getMessages('compilerState')).toEqual([]);
});
