import type { EngineServices } from '@/services/engine-services';

import { createFakeEngine } from './fake-engine';

export function createDevEngineServices(): EngineServices {
  return { engine: createFakeEngine('silent') };
}
