import { EngineHost, type EngineHostOptions } from './engine-host';

export type { EngineHost };

export function createEngineHost(options: Omit<EngineHostOptions, 'createRunController'>): EngineHost {
  return new EngineHost({
    ...options,
    createRunController: () => ({
      start() {},
      handleRequest() {},
      call: () => Promise.reject(new Error('No program is running.')),
      warmUp() {},
      releaseMemory() {},
      dispose() {},
    }),
  });
}
