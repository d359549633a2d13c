import type { EngineServices } from './engine-services';

export function createNativeEngineServices(): EngineServices {
  throw new Error('The native engine module is not linked.');
}
