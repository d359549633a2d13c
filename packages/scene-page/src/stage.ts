import type { SceneFrame, ScenePageEvent } from '@twosharp/protocol/scene';

import { Renderer2D } from './2d/renderer-2d';
import { Renderer3D } from './3d/renderer-3d';
import type { PickResult } from './input';
import type { Renderer, ViewSize } from './renderer';
import { SceneModel } from './scene-model';
import type { SoundPlayer } from './sounds';
import { ImageCache } from './textures/image-cache';

/** Denser screens cost fill rate without a visible gain in a moving picture. */
const MAXIMUM_PIXEL_RATIO = 2;

/** A new context is not requested at once, because the loss of one usually means a shortage of memory. */
const CONTEXT_RECOVERY_DELAY_MS = 500;

/** Holds the scene and its renderer, and redraws only when something has changed. */
export class Stage {
  private model: SceneModel | null = null;
  private renderer: Renderer | null = null;
  private rendererDimensions = 0;
  private canCreateRenderer = true;
  private needsDraw = false;
  private isFullFramePending = false;
  private drawnSize = '';
  private readonly images = new ImageCache(() => (this.needsDraw = true));
  private readonly labels = Object.assign(document.createElement('p'), { className: 'labels' });

  constructor(
    private readonly container: HTMLElement,
    private readonly sounds: SoundPlayer,
    private readonly postEvent: (event: ScenePageEvent) => void,
  ) {
    container.append(this.labels);
  }

  applyFrame(frame: SceneFrame): void {
    const previousModel = this.model;
    // If the frame throws, the last picture stays on the canvas.
    this.model = null;
    const model = (this.model = SceneModel.fromFrame(frame, previousModel));

    if (frame.isFull) {
      this.isFullFramePending = true;
      this.canCreateRenderer = true;
    }
    if (frame.isFull || frame.textures) this.images.retainOnly(model.textures);
    if (frame.nodes?.length || frame.removedIds) this.updateLabels(model);
    this.needsDraw ||= !!(frame.settings ?? frame.values ?? frame.removedIds ?? frame.nodes);
    this.getRenderer(model)?.receiveFrame?.(model, frame);
    for (const effect of frame.effects ?? []) if (effect.kind === 'sound') this.sounds.play(effect);
  }

  draw(): void {
    const renderer = this.model && this.getRenderer(this.model);
    if (!this.model || !renderer) return;
    const size = getViewSize();
    const sizeKey = `${size.width}x${size.height}`;
    if (!renderer.hasOwnMotion() && !this.needsDraw && sizeKey === this.drawnSize) return;
    this.needsDraw = false;
    this.drawnSize = sizeKey;
    renderer.draw(this.model, size);
    if (this.isFullFramePending) this.postEvent('drawn');
    this.isFullFramePending = false;
  }

  pick(x: number, y: number): PickResult {
    return (this.model && this.renderer?.pick(this.model, getViewSize(), x, y)) ?? {};
  }

  private getRenderer({ settings: { dimensions } }: SceneModel): Renderer | null {
    if (this.rendererDimensions !== dimensions) this.disposeRenderer();
    if (this.renderer || !this.canCreateRenderer) return this.renderer;
    try {
      this.renderer = dimensions === 2 ? new Renderer2D(this.images) : new Renderer3D(this.images);
    } catch {
      this.canCreateRenderer = false;
      this.postEvent('noGraphics');
      return null;
    }
    const { canvas } = this.renderer;
    for (const type of ['contextlost', 'webglcontextlost'])
      canvas.addEventListener(type, () => this.recoverContext(canvas));
    this.container.prepend(canvas);
    this.rendererDimensions = dimensions;
    this.needsDraw = true;
    return this.renderer;
  }

  /** The model has everything that a new renderer needs, so the program does not notice the loss. */
  private recoverContext(canvas: HTMLCanvasElement): void {
    if (canvas !== this.renderer?.canvas) return;
    this.disposeRenderer();
    this.canCreateRenderer = false;
    setTimeout(() => (this.canCreateRenderer = true), CONTEXT_RECOVERY_DELAY_MS);
  }

  private disposeRenderer(): void {
    const { renderer } = this;
    this.renderer = null;
    renderer?.canvas.remove();
    renderer?.dispose();
  }

  private updateLabels(model: SceneModel): void {
    const texts = [...model.nodes.values()].flatMap(({ description }) =>
      description.kind === 'label' && description.text ? [description.text] : [],
    );
    const text = texts.join('. ');
    if (this.labels.textContent !== text) this.labels.textContent = text;
  }
}

function getViewSize(): ViewSize {
  return {
    width: innerWidth,
    height: innerHeight,
    pixelRatio: Math.min(devicePixelRatio, MAXIMUM_PIXEL_RATIO),
  };
}
