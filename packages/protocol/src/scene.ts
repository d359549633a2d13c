// The messages between a game and its renderer. The renderer sends a tick; the program answers with one frame.
import * as z from 'zod';

/** The frameworks check the same limits (`SceneLimits.cs`), so that a program fails at its own line. */
export const SCENE_LIMITS = {
  nodeCount: 10_000,
  nodeDepth: 64,
  textureCount: 128,
  textLength: 1_000,
  polygonPointCount: 1_000,
  meshVertexCount: 65_536,
  meshTriangleCount: 131_072,
  effectsPerFrame: 32,
  particlesPerBurst: 500,
  /** In characters. It also bounds the meshes and images that a scene holds at one time. */
  frameLength: 8_000_000,
  stepsPerTick: 4,
} as const;

/** The duration of one simulation step. */
export const STEP_SECONDS = 1 / 60;

export const getSceneChannel = (sceneId: number) => `scene/${sceneId}`;

/** A program sends this when it creates a scene's view. The renderer then asks for a full frame. */
export const SCENE_STARTED_PAYLOAD = '{"type":"started"}';

const MAX_MAGNITUDE = 1e10;
const coordinate = z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
const length = z.number().min(0).max(MAX_MAGNITUDE);
const fraction = z.number().min(0).max(1);
const vector = z.tuple([coordinate, coordinate, coordinate]);
const color = z.string().regex(/^#[0-9A-F]{6}([0-9A-F]{2})?$/);
const textureId = z.int().min(0);
/** Base64 of at most `byteCount` little-endian bytes. */
const createBase64Schema = (byteCount: number) => z.string().max(Math.ceil(byteCount / 3) * 4);

const nodeBase = z.object({ id: z.int().min(1), parentId: z.int().min(0), zIndex: z.int().optional() });
const outlinedNode = nodeBase.extend({ stroke: z.object({ color, width: length }).optional() });
const solidNode = nodeBase.extend({
  size: vector,
  material: z
    .object({
      textureId: textureId.optional(),
      repeat: length,
      roughness: fraction,
      glow: fraction,
      isFaceted: z.boolean(),
      isWireframe: z.boolean(),
    })
    .optional(),
});

const nodeDescriptionSchema = z.discriminatedUnion('kind', [
  nodeBase.extend({ kind: z.enum(['group', 'camera']) }),
  nodeBase.extend({ kind: z.literal('sprite'), textureId, width: length, height: length }),
  outlinedNode.extend({ kind: z.literal('circle'), radius: length }),
  outlinedNode.extend({ kind: z.literal('rectangle'), width: length, height: length, cornerRadius: length }),
  /** `points` has two 32-bit floats for each point. */
  outlinedNode.extend({
    kind: z.literal('polygon'),
    points: createBase64Schema(SCENE_LIMITS.polygonPointCount * 8),
  }),
  nodeBase.extend({
    kind: z.literal('label'),
    text: z.string().max(SCENE_LIMITS.textLength),
    fontSize: z.number().min(0).max(1000),
    alignment: z.enum(['left', 'center', 'right']),
  }),
  nodeBase.extend({
    kind: z.literal('emitter'),
    rate: z.number().min(0).max(1000),
    lifetime: z.number().min(0).max(30),
    speed: coordinate,
    direction: coordinate,
    spread: coordinate,
    size: length,
    width: length,
    gravity: coordinate,
  }),
  nodeBase.extend({
    kind: z.literal('camera3d'),
    target: vector,
    fieldOfView: z.number().min(1).max(150),
    allowsOrbit: z.boolean(),
  }),
  nodeBase.extend({
    kind: z.literal('light'),
    lightType: z.enum(['ambient', 'sun', 'point', 'spot']),
    intensity: z.number().min(0).max(100),
    castsShadows: z.boolean().optional(),
    target: vector.optional(),
    angle: z.number().min(1).max(170).optional(),
  }),
  solidNode.extend({ kind: z.enum(['box', 'sphere', 'cylinder', 'cone', 'torus']) }),
  /** Three 32-bit floats and optionally three colour bytes for each vertex; three 16-bit indices for each triangle. */
  solidNode.extend({
    kind: z.literal('mesh'),
    vertices: createBase64Schema(SCENE_LIMITS.meshVertexCount * 12),
    colors: createBase64Schema(SCENE_LIMITS.meshVertexCount * 3).optional(),
    indices: createBase64Schema(SCENE_LIMITS.meshTriangleCount * 6),
  }),
]);
export type NodeDescription = z.infer<typeof nodeDescriptionSchema>;
export type DescriptionOf<Kind extends NodeDescription['kind']> = NodeDescription & { kind: Kind };

const settingsBase = z.object({ background: color, horizon: color });
const settingsSchema = z.discriminatedUnion('dimensions', [
  settingsBase.extend({
    dimensions: z.literal(2),
    width: length.positive(),
    height: length.positive(),
    fillsView: z.boolean(),
  }),
  settingsBase.extend({ dimensions: z.literal(3), hasStars: z.boolean(), fogDistance: length }),
]);
export type SceneSettings = z.infer<typeof settingsSchema>;

const frequency = z.number().min(20).max(20_000);
const effectSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('sound'),
    waveform: z.int().min(0).max(4),
    frequency,
    endFrequency: frequency,
    seconds: z.number().min(0.01).max(5),
  }),
  z.object({
    kind: z.literal('burst'),
    x: coordinate,
    y: coordinate,
    color,
    count: z.int().min(0).max(SCENE_LIMITS.particlesPerBurst),
  }),
]);
export type SceneEffect = z.infer<typeof effectSchema>;

/** The flags in the header of a record of `values`. The header is `nodeId * VALUE_FLAG_RANGE + flags`. */
export const VALUE_FLAGS = { position: 1, rotation: 2, scale: 4, opacity: 8, color: 16 } as const;
export const VALUE_FLAG_RANGE = 32;

export const sceneFrameSchema = z.object({
  type: z.literal('frame'),
  tickId: z.int(),
  /** The next tick returns it. If the program then has another revision, it answers with a full frame. */
  revision: z.int(),
  /** The simulation steps that passed: 0 while the scene is paused. */
  stepCount: z.int().min(0).max(SCENE_LIMITS.stepsPerTick),
  /** A full frame replaces everything before it. */
  isFull: z.boolean().optional(),
  settings: settingsSchema.optional(),
  removedIds: z.array(z.int()).max(SCENE_LIMITS.nodeCount).optional(),
  /** Appended to the scene's list, which `textureId` indexes: a built-in name or an image. */
  textures: z
    .array(z.string().regex(/^([a-z]{1,16}$|data:image\/(png|jpeg);base64,)/))
    .max(SCENE_LIMITS.textureCount)
    .optional(),
  /** New and changed nodes. A parent precedes its children. */
  nodes: z.array(nodeDescriptionSchema).max(SCENE_LIMITS.nodeCount).optional(),
  /**
   * Records of 32-bit floats: a header, then the flagged values in the order of `VALUE_FLAGS`. In 2D a position,
   * a rotation (degrees) and a scale have 2, 1 and 2 values; in 3D they have 3, 4 (a quaternion) and 3. A
   * colour is a packed RGB value and an alpha from 0 to 255.
   */
  values: createBase64Schema(SCENE_LIMITS.nodeCount * 14 * 4).optional(),
  effects: z.array(effectSchema).max(SCENE_LIMITS.effectsPerFrame).optional(),
});
export type SceneFrame = z.infer<typeof sceneFrameSchema>;

const INPUT_KINDS = ['touchDown', 'touchMove', 'touchUp', 'tap', 'keyDown', 'keyUp'] as const;

export interface SceneInput {
  kind: (typeof INPUT_KINDS)[number];
  /** A touch's id, or a value of `Twosharp.Scenes.Key`. */
  id: number;
  nodeId?: number;
  /** Scene coordinates in 2D; fractions of the view in 3D. */
  x?: number;
  y?: number;
  point?: [number, number, number];
  direction?: [number, number, number];
}

interface SceneTick {
  id: number;
  /** The revision of the last frame applied, or 0 to ask for a full frame. */
  revision: number;
  stepCount: number;
  inputs: SceneInput[];
}

/** A tick is a list of numbers, which the interpreter parses much faster than JSON (`Tick.cs`). */
export function encodeTick({ id, revision, stepCount, inputs }: SceneTick): string {
  const inputNumbers = inputs.flatMap((input) => [
    INPUT_KINDS.indexOf(input.kind),
    input.id,
    input.nodeId ?? 0,
    ...[input.x ?? 0, input.y ?? 0, ...(input.point ?? [0, 0, 0]), ...(input.direction ?? [0, 0, 0])].map(
      (value) => (Number.isFinite(value) ? Number(value.toFixed(4)) : 0),
    ),
  ]);
  return [id, revision, stepCount, ...inputNumbers].join(' ');
}

/** From the app to the scene page. The app passes a program's payload on without parsing it. */
export type ScenePageCommand = 'play' | 'sleep' | `program:${string}`;

export type SceneFailure = 'invalidFrame' | 'noGraphics';

/** From the scene page to the app. `drawn` follows each full frame. */
export type ScenePageEvent = 'ready' | 'drawn' | SceneFailure | `tick:${string}`;
