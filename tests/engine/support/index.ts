import { afterAll } from 'vitest';

import { TestEngine } from './test-engine';

export * from './programs';
export { RunResult } from './run-result';
export { TestEngine };

/** Returns an engine that the tests of the current file or suite share. */
export function createSharedEngine(): TestEngine {
  const engine = new TestEngine();
  afterAll(() => engine.dispose());
  return engine;
}
