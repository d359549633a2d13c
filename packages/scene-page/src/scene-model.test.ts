import { sceneFrameSchema } from '@twosharp/protocol/scene';
import { expect, test } from 'vitest';

import { SceneModel } from './scene-model';

const encode = (array: Float32Array | Uint16Array) => Buffer.from(array.buffer).toString('base64');
const encodeFloats = (...values: number[]) => encode(new Float32Array(values));
const createGroup = (id: number, parentId: number) => ({ id, parentId, kind: 'group' });
const createGroups = (count: number, getParentId: (id: number) => number) =>
  Array.from({ length: count }, (_, index) => createGroup(index + 2, getParentId(index + 2)));
const mesh = { id: 2, parentId: 1, kind: 'mesh', size: [1, 1, 1], vertices: encodeFloats(0, 0, 0) };

/** Applies each of `frames` to a 2D scene that has one root. */
function applyFrames(...frames: object[]): SceneModel {
  const settings = {
    dimensions: 2,
    width: 9,
    height: 9,
    fillsView: false,
    background: '#000000',
    horizon: '#000000',
  };
  return [{ isFull: true, settings, nodes: [createGroup(1, 0)] }, ...frames].reduce(
    (model, frame) =>
      SceneModel.fromFrame(
        sceneFrameSchema.parse({ type: 'frame', tickId: 1, revision: 1, stepCount: 1, ...frame }),
        model,
      ),
    null,
  );
}

test('removing a node removes its descendants, and an unknown id is ignored', () => {
  const model = applyFrames({ nodes: createGroups(3, (id) => id - 1) }, { removedIds: [3, 99] });
  expect([...model.nodes.keys()]).toEqual([1, 2]);
});

test('a node cannot be made its own ancestor', () => {
  const model = applyFrames({ nodes: [createGroup(2, 1), createGroup(1, 2)] });
  expect(model.nodes.get(1).parent).toBeNull();
});

test('values that are not finite or out of range become safe ones', () => {
  const model = applyFrames({ values: encodeFloats(32 + 1 + 8, NaN, Infinity, 7) });
  expect(model.nodes.get(1)).toMatchObject({ position: [0, 0, 0], opacity: 1 });
});

test.each([
  ['a missing parent', [{ nodes: [createGroup(2, 5)] }], 'does not exist'],
  ['deep nesting', [{ nodes: createGroups(64, (id) => id - 1) }], 'too deeply'],
  ['too many nodes', [{ nodes: createGroups(10_000, () => 1) }], 'too many nodes'],
  ['too many textures', Array(129).fill({ textures: ['ball'] }), 'too many textures'],
  [
    'images that add up',
    Array(3).fill({ textures: [`data:image/png;base64,${'A'.repeat(3e6)}`] }),
    'too large',
  ],
  ['a remote image', [{ textures: ['https://example.invalid/a.png'] }], 'textures'],
  ['values for no node', [{ values: encodeFloats(64 + 1, 0, 0) }], 'names no node'],
  ['truncated values', [{ values: encodeFloats(32 + 1, 0) }], 'truncated'],
  [
    'an index past the vertices',
    [{ nodes: [{ ...mesh, indices: encode(new Uint16Array([0, 0, 1])) }] }],
    'do not agree',
  ],
  ['a full frame without settings', [{ isFull: true }], 'must have settings'],
  ['CSS in a colour', [{ effects: [{ kind: 'burst', x: 0, y: 0, count: 1, color: 'url(a)' }] }], 'color'],
])('%s is refused', (_, frames, message) => {
  expect(() => applyFrames(...frames)).toThrow(message);
});
