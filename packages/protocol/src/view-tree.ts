import { type ViewNode, viewPatchSchema } from './views';

export const VIEW_TREE_LIMITS = {
  /** The characters of JSON in one patch, and in the whole tree. */
  characterCount: 8_000_000,
  viewCount: 5000,
  depth: 48,
  shapeCount: 20_000,
  /** Each scene holds a web view. */
  sceneCount: 4,
} as const;

export interface ViewTree {
  rootId: number;
  nodes: ReadonlyMap<number, SizedViewNode>;
}

type SizedViewNode = ViewNode & { characterCount: number };

/** Its message is for the program's author. */
export class ViewPatchError extends Error {}

type LimitName = keyof typeof VIEW_TREE_LIMITS;

const limitUnits: Record<LimitName, string> = {
  characterCount: 'characters of text, shapes and images',
  viewCount: 'views. A ListView suits long lists',
  depth: 'levels of views inside views',
  shapeCount: 'shapes. A Bitmap suits fine detail',
  sceneCount: 'game scenes',
};

function assertWithinLimit(name: LimitName, count: number): void {
  const limit = VIEW_TREE_LIMITS[name];
  if (count > limit)
    throw new ViewPatchError(`It has more than ${limit.toLocaleString('en')} ${limitUnits[name]}.`);
}

function parseJson(payload: string): unknown {
  try {
    return JSON.parse(payload);
  } catch {
    throw new ViewPatchError('Its description is not valid JSON.');
  }
}

function parsePatch(payload: string): ViewTree {
  assertWithinLimit('characterCount', payload.length);
  const json = parseJson(payload);
  const rawViews = (json as { views?: unknown } | null)?.views;
  if (!Array.isArray(rawViews)) throw new ViewPatchError('Its description has no list of views.');
  // The count is checked first, because validating a huge patch would itself block the app.
  assertWithinLimit('viewCount', rawViews.length);

  const result = viewPatchSchema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new ViewPatchError(`Its description is invalid at ${issue?.path.join('.')}: ${issue?.message}.`);
  }
  const nodes = result.data.views.map((node) => ({ ...node, characterCount: JSON.stringify(node).length }));
  return { rootId: result.data.rootId, nodes: new Map(nodes.map((node) => [node.id, node])) };
}

/**
 * Returns the tree after a patch from a program. Unchanged nodes keep their identity.
 *
 * @throws {ViewPatchError} if the patch is malformed, or the result is not a tree within `VIEW_TREE_LIMITS`.
 */
export function applyViewPatch(tree: ViewTree | null, payload: string): ViewTree {
  const patch = parsePatch(payload);
  const nodes = new Map<number, SizedViewNode>();
  const totals = { characterCount: 0, shapeCount: 0, sceneCount: 0 };

  function visitNode(id: number, depth: number): void {
    const node = patch.nodes.get(id) ?? tree?.nodes.get(id);
    if (!node) throw new ViewPatchError(`It contains view ${id}, which was never described.`);
    if (nodes.has(id)) throw new ViewPatchError(`It contains view ${id} more than once.`);
    assertWithinLimit('depth', depth);
    nodes.set(id, node);
    totals.characterCount += node.characterCount;
    if (node.type === 'canvasLayer') totals.shapeCount += node.properties.shapes.length;
    if (node.type === 'scene') totals.sceneCount++;
    for (const childId of node.childIds) visitNode(childId, depth + 1);
  }

  visitNode(patch.rootId, 1);
  assertWithinLimit('viewCount', nodes.size);
  assertWithinLimit('characterCount', totals.characterCount);
  assertWithinLimit('shapeCount', totals.shapeCount);
  assertWithinLimit('sceneCount', totals.sceneCount);
  return { rootId: patch.rootId, nodes };
}
