import {
  Fog,
  Matrix4,
  NeutralToneMapping,
  Quaternion,
  Raycaster,
  Scene,
  Vector2,
  Vector3,
  WebGLRenderer,
} from 'three';

import type { PickResult } from '../input';
import type { Renderer, ViewSize } from '../renderer';
import type { SceneModel, SceneNode } from '../scene-model';
import type { ImageCache } from '../textures/image-cache';
import { CameraRig } from './camera-rig';
import { Lighting, type LightSource } from './lighting';
import { Solids } from './solids';
import { createStars } from './stars';

const position = new Vector3();
const orientation = new Quaternion();
const scale = new Vector3();
const IDENTITY = new Matrix4();

/** Draws 3D scenes with three.js. The constructor throws if WebGL 2 is not available. */
export class Renderer3D implements Renderer {
  // The canvas's background shows through as the sky.
  private readonly renderer = new WebGLRenderer({ antialias: true, alpha: true });
  readonly canvas = this.renderer.domElement;
  private readonly scene = new Scene();
  private readonly rig = new CameraRig(this.canvas);
  private readonly lighting = new Lighting();
  private readonly stars = createStars();
  private readonly fog = new Fog(0);
  private readonly solids: Solids;
  /** One reusable world matrix for each depth of the tree. */
  private readonly matrices: Matrix4[] = [];

  constructor(images: ImageCache) {
    this.solids = new Solids(images);
    this.renderer.shadowMap.enabled = true;
    this.renderer.toneMapping = NeutralToneMapping;
    this.scene.add(this.solids.group, this.lighting.group, this.stars);
  }

  hasOwnMotion(): boolean {
    return this.rig.updateOrbit();
  }

  draw(model: SceneModel, size: ViewSize): void {
    const { renderer, rig, stars, fog } = this;
    const { settings } = model;
    if (settings.dimensions !== 3) return;
    if (
      !renderer.getSize(new Vector2()).equals(new Vector2(size.width, size.height)) ||
      renderer.getPixelRatio() !== size.pixelRatio
    )
      renderer.setDrawingBufferSize(size.width, size.height, size.pixelRatio);

    const lightSources: LightSource[] = [];
    this.solids.beginUpdate();
    for (const root of model.roots) this.updateNode(model, root, IDENTITY, 1, lightSources);
    rig.updateProjection(size);
    this.lighting.update(lightSources, rig);

    // Fog must meet a sky of its own colour. Without fog, the gradient spans the view.
    const horizonPercent = settings.fogDistance > 0 ? Math.round(rig.getHorizonFraction() * 100) : 100;
    const zenithPercent = settings.fogDistance > 0 ? horizonPercent - 40 : 0;
    this.canvas.style.background = `linear-gradient(${settings.background} ${zenithPercent}%, ${settings.horizon} ${horizonPercent}%)`;
    stars.visible = settings.hasStars;
    stars.position.copy(rig.camera.position);
    stars.scale.setScalar(rig.camera.far / 2);
    fog.color.setStyle(settings.horizon.slice(0, 7));
    fog.near = settings.fogDistance / 3;
    fog.far = settings.fogDistance;
    this.scene.fog = settings.fogDistance > 0 ? fog : null;
    this.solids.endUpdate(model, () => renderer.render(this.scene, rig.camera));
  }

  pick(_model: SceneModel, size: ViewSize, viewX: number, viewY: number): PickResult {
    const x = viewX / size.width;
    const y = 1 - viewY / size.height;
    const raycaster = new Raycaster();
    raycaster.setFromCamera(new Vector2(2 * x - 1, 2 * y - 1), this.rig.camera);
    const [hit] = raycaster.intersectObjects(this.solids.group.children, false);
    const point = hit?.point ?? raycaster.ray.at(this.rig.distance, new Vector3());
    return {
      x,
      y,
      nodeId: hit?.object.userData.nodeId as number | undefined,
      point: point.toArray(),
      direction: raycaster.ray.direction.toArray(),
    };
  }

  dispose(): void {
    for (const resource of [this.solids, this.lighting, this.rig, this.stars.geometry, this.stars.material])
      resource.dispose();
    this.renderer.dispose();
    // Browsers allow few contexts, and would otherwise keep this one until garbage collection.
    if (!this.renderer.getContext().isContextLost()) this.renderer.forceContextLoss();
  }

  private updateNode(
    model: SceneModel,
    node: SceneNode,
    parentMatrix: Matrix4,
    parentOpacity: number,
    lightSources: LightSource[],
  ): void {
    const { description } = node;
    if (description.kind === 'camera3d') this.rig.applyNode(node.position, description);
    const opacity = parentOpacity * node.opacity;
    if (opacity === 0) return;

    const matrix = (this.matrices[node.depth] ??= new Matrix4())
      .compose(position.set(...node.position), orientation.set(...node.rotation), scale.set(...node.scale))
      .premultiply(parentMatrix);
    if (description.kind === 'light') {
      const lightPosition = new Vector3().setFromMatrixPosition(matrix);
      lightSources.push({ description, position: lightPosition, color: node.color, opacity });
    } else if ('size' in description && description.kind !== 'emitter') {
      this.solids.update(model, node, description, matrix, opacity);
    }
    for (const child of node.children) this.updateNode(model, child, matrix, opacity, lightSources);
  }
}
