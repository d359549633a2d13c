import {
  type NodeDescription,
  SCENE_LIMITS,
  type SceneFrame,
  type SceneSettings,
  VALUE_FLAG_RANGE,
  VALUE_FLAGS,
} from '@twosharp/protocol/scene';

import { decodeBase64 } from './decode-base64';

export interface SceneNode {
  /** Replaced, never changed, so a renderer can compare it by identity. */
  description: NodeDescription;
  parent: SceneNode | null;
  depth: number;
  /** In the order added. */
  children: Set<SceneNode>;
  position: [number, number, number];
  /** A quaternion in 3D. In 2D, the first value is the angle in degrees. */
  rotation: [number, number, number, number];
  scale: [number, number, number];
  opacity: number;
  /** Packed as 0xRRGGBB. */
  color: number;
  colorAlpha: number;
  /** The decoded arrays of a polygon or a mesh. */
  geometry: { vertices: Float32Array; indices?: Uint16Array; colors?: Uint8Array } | null;
}

/** The state of a scene, built from untrusted frames. A frame that throws leaves the model unusable. */
export class SceneModel {
  readonly nodes = new Map<number, SceneNode>();
  readonly textures: string[] = [];
  /** The nodes without a parent: the root and the camera. */
  readonly roots = new Set<SceneNode>();
  private resourceLength = 0;

  constructor(public settings: SceneSettings) {}

  /** Returns the model that results from `frame`: a new one for a full frame, otherwise `previous`, changed. */
  static fromFrame(frame: SceneFrame, previous: SceneModel | null): SceneModel {
    const model = frame.isFull ? frame.settings && new SceneModel(frame.settings) : previous;
    if (!model) throw new Error('The first frame must be full, and a full frame must have settings.');
    model.applyFrame(frame);
    return model;
  }

  private applyFrame({
    settings,
    removedIds = [],
    textures = [],
    nodes = [],
    values = '',
  }: SceneFrame): void {
    if (settings && settings.dimensions !== this.settings.dimensions)
      throw new Error('Only a full frame can change the dimensions.');
    this.settings = settings ?? this.settings;
    for (const id of removedIds) this.removeNode(this.nodes.get(id));
    for (const source of textures) {
      this.textures.push(source);
      this.resourceLength += source.length;
    }
    for (const description of nodes) this.describeNode(description);

    if (this.nodes.size > SCENE_LIMITS.nodeCount) throw new Error('The scene has too many nodes.');
    if (this.textures.length > SCENE_LIMITS.textureCount) throw new Error('The scene has too many textures.');
    if (this.resourceLength > SCENE_LIMITS.frameLength)
      throw new Error("The scene's meshes and images are too large.");
    this.applyValues(new Float32Array(decodeBase64(values)));
  }

  private removeNode(node: SceneNode | undefined): void {
    if (!node) return;
    for (const child of node.children) this.removeNode(child);
    (node.parent?.children ?? this.roots).delete(node);
    this.nodes.delete(node.description.id);
    this.resourceLength -= getResourceLength(node.description);
  }

  private describeNode(description: NodeDescription): void {
    const geometry = decodeGeometry(description);
    this.resourceLength += getResourceLength(description);
    const existingNode = this.nodes.get(description.id);
    // A node keeps its first parent, which rules out cycles.
    if (existingNode) {
      this.resourceLength -= getResourceLength(existingNode.description);
      Object.assign(existingNode, { description, geometry });
      return;
    }

    const parent = description.parentId === 0 ? null : this.nodes.get(description.parentId);
    if (parent === undefined) throw new Error(`The parent ${description.parentId} does not exist.`);
    const depth = (parent?.depth ?? 0) + 1;
    if (depth > SCENE_LIMITS.nodeDepth) throw new Error('The nodes are nested too deeply.');
    const node: SceneNode = {
      description,
      parent,
      depth,
      children: new Set(),
      position: [0, 0, 0],
      rotation: [0, 0, 0, 1],
      scale: [1, 1, 1],
      opacity: 1,
      color: 0xffffff,
      colorAlpha: 1,
      geometry,
    };
    this.nodes.set(description.id, node);
    (parent?.children ?? this.roots).add(node);
  }

  private applyValues(values: Float32Array): void {
    const { dimensions } = this.settings;
    let offset = 0;

    function readValue(): number {
      const value = values[offset++];
      if (value === undefined) throw new Error('A record of values is truncated.');
      // A body that the physics engine has thrown to infinity is not the program's fault.
      return Number.isFinite(value) ? value : 0;
    }

    function readValues(target: number[], count: number): void {
      for (let index = 0; index < count; index++) target[index] = readValue();
    }

    while (offset < values.length) {
      const header = readValue();
      const node = this.nodes.get(Math.floor(header / VALUE_FLAG_RANGE));
      if (!node) throw new Error(`The header ${header} names no node.`);
      if (header & VALUE_FLAGS.position) readValues(node.position, dimensions);
      if (header & VALUE_FLAGS.rotation) readValues(node.rotation, dimensions === 2 ? 1 : 4);
      if (header & VALUE_FLAGS.scale) readValues(node.scale, dimensions);
      if (header & VALUE_FLAGS.opacity) node.opacity = clampFraction(readValue());
      if (header & VALUE_FLAGS.color) {
        node.color = readValue() & 0xffffff;
        node.colorAlpha = clampFraction(readValue() / 255);
      }
    }
  }
}

const clampFraction = (value: number) => Math.min(Math.max(value, 0), 1);

function getResourceLength(description: NodeDescription): number {
  if (description.kind === 'polygon') return description.points.length;
  return description.kind === 'mesh' ? description.vertices.length + description.indices.length : 0;
}

function decodeGeometry(description: NodeDescription): SceneNode['geometry'] {
  if (description.kind !== 'polygon' && description.kind !== 'mesh') return null;
  const isPolygon = description.kind === 'polygon';
  const vertices = new Float32Array(decodeBase64(isPolygon ? description.points : description.vertices));
  if (!vertices.every(Number.isFinite)) throw new Error('A vertex is not finite.');
  if (isPolygon) return { vertices };

  const indices = new Uint16Array(decodeBase64(description.indices));
  const colors = description.colors ? new Uint8Array(decodeBase64(description.colors)) : undefined;
  const isConsistent =
    vertices.length % 3 === 0 &&
    indices.length % 3 === 0 &&
    indices.every((index) => index * 3 < vertices.length) &&
    (colors ?? vertices).length === vertices.length;
  if (!isConsistent) throw new Error("A mesh's vertices, indices and colours do not agree.");
  return { vertices, indices, colors };
}
