import type { Engine } from './engine';

export interface EngineServices {
  engine: Engine;
}
