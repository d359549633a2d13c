import { type SceneFrame, STEP_SECONDS } from '@twosharp/protocol/scene';

import type { PickResult } from '../input';
import type { Renderer, ViewSize } from '../renderer';
import type { SceneModel, SceneNode } from '../scene-model';
import type { ImageCache } from '../textures/image-cache';
import { toCssColor } from '../textures/paint-artwork';
import { Particles } from './particles';
import { drawLabel, traceOutline } from './shapes';
import { SpritePainter } from './sprite-painter';
import {
  getLocalTransform,
  IDENTITY,
  invertTransform,
  multiplyTransforms,
  type Transform,
  transformPoint,
  visitNodes,
} from './transforms';

/** Darkens the part of the view that a scene of another shape leaves free. */
const MARGIN_COLOR = '#000000B3';
const FLIP_Y: Transform = [1, 0, 0, -1, 0, 0];

/** Draws 2D scenes on a canvas. */
export class Renderer2D implements Renderer {
  readonly canvas = document.createElement('canvas');
  private readonly context: CanvasRenderingContext2D;
  private readonly particles = new Particles();
  private readonly sprites: SpritePainter;
  private haveParticlesMoved = false;

  constructor(images: ImageCache) {
    const context = this.canvas.getContext('2d');
    if (!context) throw new Error('No 2D context is available.');
    this.context = context;
    this.sprites = new SpritePainter(images);
  }

  receiveFrame(model: SceneModel, frame: SceneFrame): void {
    if (frame.isFull) {
      this.particles.clear();
      this.sprites.clear();
    }
    const previousCount = this.particles.count;
    const seconds = frame.stepCount * STEP_SECONDS;
    this.particles.advance(seconds);
    for (const node of model.nodes.values()) {
      if (node.description.kind === 'emitter')
        this.particles.emit(node, node.description, getSceneTransform(node), seconds);
    }
    for (const effect of frame.effects ?? []) if (effect.kind === 'burst') this.particles.addBurst(effect);
    this.haveParticlesMoved ||= seconds > 0 && previousCount + this.particles.count > 0;
  }

  hasOwnMotion(): boolean {
    return this.haveParticlesMoved;
  }

  draw(model: SceneModel, size: ViewSize): void {
    const { canvas, context } = this;
    const width = Math.round(size.width * size.pixelRatio);
    const height = Math.round(size.height * size.pixelRatio);
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    const { view, bounds } = getViewport(model, width, height);

    canvas.style.background = `linear-gradient(${model.settings.background}, ${model.settings.horizon})`;
    context.clearRect(0, 0, width, height);
    context.fillStyle = MARGIN_COLOR;
    context.fillRect(0, 0, width, height);
    context.clearRect(...bounds);
    context.save();
    context.beginPath();
    context.rect(...bounds);
    context.clip();
    context.lineJoin = 'round';
    for (const root of model.roots) {
      // The camera follows the scene's root, and its children belong in front of bursts.
      if (root.description.kind === 'camera') this.drawParticles(null, view, 1);
      visitNodes(root, view, (node, transform, opacity) => {
        if (node.description.kind === 'emitter') this.drawParticles(node, view, opacity * node.colorAlpha);
        else this.drawNode(model, node, transform, opacity);
      });
    }
    context.restore();
    this.haveParticlesMoved = false;
  }

  pick(model: SceneModel, size: ViewSize, viewX: number, viewY: number): PickResult {
    const { view } = getViewport(model, size.width, size.height);
    let nodeId = 0;
    for (const root of model.roots) {
      visitNodes(root, view, (node, transform) => {
        traceOutline(this.context, node);
        if (this.context.isPointInPath(...transformPoint(invertTransform(transform), viewX, viewY)))
          nodeId = node.description.id;
      });
    }
    const [x, y] = transformPoint(invertTransform(view), viewX, viewY);
    return { nodeId, x, y };
  }

  dispose(): void {
    // WebKit frees a canvas's pixels only at garbage collection, unless it is resized.
    this.canvas.width = 0;
  }

  private drawParticles(source: SceneNode | null, view: Transform, opacity: number): void {
    this.context.setTransform(...view);
    this.particles.draw(this.context, source, opacity);
  }

  private drawNode(model: SceneModel, node: SceneNode, transform: Transform, opacity: number): void {
    const { context } = this;
    const { description } = node;
    context.globalAlpha = opacity * node.colorAlpha;
    switch (description.kind) {
      case 'sprite': {
        const box = multiplyTransforms(transform, [description.width, 0, 0, -description.height, 0, 0]);
        const pixelSize = Math.max(Math.hypot(box[0], box[1]), Math.hypot(box[2], box[3]));
        context.setTransform(...box);
        return this.sprites.draw(context, model.textures[description.textureId] ?? '', node.color, pixelSize);
      }
      case 'label':
        context.setTransform(...multiplyTransforms(transform, FLIP_Y));
        context.fillStyle = toCssColor(node.color);
        return drawLabel(context, description);
      case 'circle':
      case 'rectangle':
      case 'polygon':
        context.setTransform(...transform);
        traceOutline(context, node);
        context.fillStyle = toCssColor(node.color);
        context.fill();
        if (!description.stroke) return;
        context.globalAlpha = opacity;
        context.strokeStyle = description.stroke.color;
        context.lineWidth = description.stroke.width;
        return context.stroke();
    }
  }
}

function getSceneTransform(node: SceneNode | null): Transform {
  return node ? multiplyTransforms(getSceneTransform(node.parent), getLocalTransform(node)) : IDENTITY;
}

/** Returns the transform from the scene to a view of the given size, and the rectangle that the scene covers. */
function getViewport({ settings, roots }: SceneModel, viewWidth: number, viewHeight: number) {
  const { width, height, fillsView } =
    settings.dimensions === 2 ? settings : { width: viewWidth, height: viewHeight, fillsView: false };
  const scale = (fillsView ? Math.max : Math.min)(viewWidth / width, viewHeight / height);
  const camera = [...roots].find(({ description }) => description.kind === 'camera');
  const left = Math.round((viewWidth - width * scale) / 2);
  const top = Math.round((viewHeight - height * scale) / 2);
  return {
    view: multiplyTransforms(
      [scale, 0, 0, -scale, viewWidth / 2, viewHeight / 2],
      invertTransform(getSceneTransform(camera ?? null)),
    ),
    bounds: [left, top, viewWidth - 2 * left, viewHeight - 2 * top] as const,
  };
}
