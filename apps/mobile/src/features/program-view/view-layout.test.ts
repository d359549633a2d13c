import { isFillingWidth } from './view-layout';

function isStackFilling(isHorizontal: boolean, child: object, style = {}) {
  const stack = { type: 'stack', style, properties: { isHorizontal }, childIds: [1] };
  return isFillingWidth(stack, { nodes: new Map([[1, { style: {}, ...child }]]) });
}

test('a row with a growing child fills the width, and a column does not', () => {
  expect(isStackFilling(true, { type: 'label', style: { grow: 1 } })).toBe(true);
  expect(isStackFilling(false, { type: 'label', style: { grow: 1 } })).toBe(false);
});

test('a stack fills the width for a child without a natural width, unless it has a width', () => {
  expect(isStackFilling(true, { type: 'button' })).toBe(false);
  expect(isStackFilling(true, { type: 'entry' })).toBe(true);
  expect(isStackFilling(true, { type: 'entry' }, { width: 200 })).toBe(false);
});
