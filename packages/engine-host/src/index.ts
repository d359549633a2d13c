import { EngineHost, type EngineHostOptions } from './engine-host';
import { WorkerRunController } from './runner/worker-run-controller';

export type { EngineHost };

export function createEngineHost(options: Omit<EngineHostOptions, 'createRunController'>): EngineHost {
  return new EngineHost({
    ...options,
    createRunController: (controllerOptions) => new WorkerRunController(controllerOptions),
  });
}
