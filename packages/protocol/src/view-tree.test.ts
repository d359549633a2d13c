import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { applyViewPatch, VIEW_TREE_LIMITS, ViewPatchError } from './view-tree';

const createNode = (id, type, properties, childIds = [], style = {}) => ({
  id,
  type,
  style,
  properties,
  childIds,
});
const createContainer = (id, childIds = []) => createNode(id, 'content', {}, childIds);
const createImage = (id, uri) => createNode(id, 'image', { uri, aspect: 0 });
const createLayer = (id, ...paths) =>
  createNode(id, 'canvasLayer', {
    shapes: paths.map((path) => ({ attributes: { kind: 'fill', color: '#000000FF' }, path })),
  });
const createPatch = (...views) => JSON.stringify({ rootId: 1, views });
const createRange = (start, count) => Array.from({ length: count }, (_, index) => start + index);

describe('a valid patch', () => {
  test('keeps the identity of the nodes that it does not name', () => {
    const tree = applyViewPatch(null, createPatch(createContainer(1, [2]), createContainer(2)));
    const nextTree = applyViewPatch(tree, createPatch(createContainer(1, [2, 3]), createContainer(3)));
    expect(nextTree.nodes.get(2)).toBe(tree.nodes.get(2));
    expect([...nextTree.nodes.keys()]).toEqual([1, 2, 3]);
  });

  test('drops the views that the root no longer reaches', () => {
    const tree = applyViewPatch(
      null,
      createPatch(createContainer(1, [2]), createContainer(2, [3]), createContainer(3)),
    );
    expect([...applyViewPatch(tree, createPatch(createContainer(1))).nodes.keys()]).toEqual([1]);
  });

  test('has its numbers clamped', () => {
    const patch = createPatch(createNode(1, 'content', {}, [], { width: 1e300, opacity: -4 }));
    expect(applyViewPatch(null, patch).nodes.get(1).style).toEqual({ width: 10_000, opacity: 0 });
  });

  test('has its paths converted to SVG path data', () => {
    const tree = applyViewPatch(null, createPatch(createLayer(1, [0, 0, 0, 1, 150, -25, 4])));
    expect(tree.nodes.get(1).properties).toMatchObject({ shapes: [{ path: 'M0 0L1.5 -0.25Z' }] });
  });
});

test.each([
  ['text that is not JSON', '{"rootId":', /not valid JSON/],
  ['null', 'null', /no list of views/],
  ['an unknown type', createPatch(createNode(1, 'constructor', {})), /views\.0\.type/],
  ['a missing property', createPatch(createNode(1, 'page', {})), /properties\.title/],
  [
    'a colour that is not hexadecimal',
    createPatch(createNode(1, 'content', {}, [], { backgroundColor: 'red' })),
    /backgroundColor/,
  ],
  ['an image that is not inline', createPatch(createImage(1, 'file:///photo.png')), /uri/],
  ['an SVG image', createPatch(createImage(1, 'data:image/svg+xml;base64,AAAA')), /uri/],
  ['a truncated path', createPatch(createLayer(1, [0, 5])), /path/],
  ['a path that does not start with a move', createPatch(createLayer(1, [1, 5, 5])), /path/],
  ['a child that was never described', createPatch(createContainer(1, [2])), /never described/],
  ['a cycle', createPatch(createContainer(1, [2]), createContainer(2, [1])), /more than once/],
  ['a view with two parents', createPatch(createContainer(1, [2, 2]), createContainer(2)), /more than once/],
  [
    'deep nesting',
    createPatch(...createRange(1, 100).map((id) => createContainer(id, [id + 1]))),
    /48 levels/,
  ],
  ['too many views', createPatch(...createRange(1, 5001).map((id) => createContainer(id))), /5,000 views/],
  ['too many shapes', createPatch(createLayer(1, ...createRange(0, 20_001).map(() => []))), /20,000 shapes/],
  ['too many characters', ' '.repeat(VIEW_TREE_LIMITS.characterCount + 1), /8,000,000 characters/],
  [
    'too many scenes',
    createPatch(
      createContainer(1, createRange(2, 5)),
      ...createRange(2, 5).map((id) => createNode(id, 'scene', { sceneId: id })),
    ),
    /4 game scenes/,
  ],
])('refuses %s', (_name, payload, reason) => {
  expect(() => applyViewPatch(null, payload)).toThrow(reason);
});

test('refuses a tree that outgrows the size limit over several patches', () => {
  const uri = `data:image/png;base64,${'A'.repeat(5_000_000)}`;
  const tree = applyViewPatch(null, createPatch(createContainer(1, [2]), createImage(2, uri)));
  expect(() => applyViewPatch(tree, createPatch(createContainer(1, [2, 3]), createImage(3, uri)))).toThrow(
    /characters/,
  );
});

test('throws nothing but ViewPatchError for arbitrary JSON', () => {
  const node = fc.record({
    id: fc.nat(3),
    type: fc.constantFrom('content', 'label', 'canvasLayer'),
    style: fc.jsonValue(),
    properties: fc.jsonValue(),
    childIds: fc.array(fc.nat(3)),
  });
  const payload = fc.oneof(
    fc.json(),
    fc.array(node).map((views) => createPatch(...views)),
  );
  const isHandled = (text) => {
    try {
      return applyViewPatch(null, text).nodes.has(1);
    } catch (error) {
      return error instanceof ViewPatchError;
    }
  };
  fc.assert(fc.property(payload, isHandled), { seed: 1 });
});
