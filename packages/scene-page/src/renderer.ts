import type { SceneFrame } from '@twosharp/protocol/scene';

import type { PickResult } from './input';
import type { SceneModel } from './scene-model';

export interface ViewSize {
  /** In CSS pixels. */
  width: number;
  height: number;
  pixelRatio: number;
}

/** Draws scenes of one number of dimensions on its own canvas. It outlives a restart of the program. */
export interface Renderer {
  readonly canvas: HTMLCanvasElement;
  /** Called after `frame` has been applied to `model`. */
  receiveFrame?(model: SceneModel, frame: SceneFrame): void;
  /** Whether the picture changes without a change of the model, through particles or an orbiting camera. */
  hasOwnMotion(): boolean;
  draw(model: SceneModel, size: ViewSize): void;
  /** `x` and `y` are in CSS pixels from the top left of the view. */
  pick(model: SceneModel, size: ViewSize, x: number, y: number): PickResult;
  dispose(): void;
}
