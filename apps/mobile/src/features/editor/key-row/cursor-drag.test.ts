import { createCursorDrag } from './cursor-drag';

test('a sideways drag that drifts stays on its line', () => {
  const drag = createCursorDrag();
  const actions = Array.from({ length: 40 }).flatMap(() => drag.move(-4, 1));
  expect(actions).toEqual(Array(20).fill('cursorLeft'));
});

test('a vertical drag that drifts keeps its column', () => {
  const drag = createCursorDrag();
  const actions = Array.from({ length: 8 }).flatMap(() => drag.move(2, 11));
  expect(actions).toEqual(Array(4).fill('cursorDown'));
});
