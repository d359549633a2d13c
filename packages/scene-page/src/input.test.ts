import { expect, test } from 'vitest';

import { InputQueue } from './input';

const takeAll = (queue: InputQueue) =>
  queue.take((x) => ({ x })).map(({ kind, id, x }) => `${kind} ${id} ${x}`);

test("each finger's moves between two ticks merge into the last one", () => {
  const queue = new InputQueue();
  const kinds = ['touchDown', 'touchMove', 'touchMove', 'touchUp'] as const;
  kinds.forEach((kind, x) => [1, 2].forEach((id) => queue.add({ kind, id, viewPoint: { x, y: 0 } })));
  expect(takeAll(queue)).toEqual([
    'touchDown 1 0',
    'touchDown 2 0',
    'touchMove 1 2',
    'touchMove 2 2',
    'touchUp 1 3',
    'touchUp 2 3',
  ]);
  expect(takeAll(queue)).toEqual([]);
});

test('only the newest events wait for a program that does not answer', () => {
  const queue = new InputQueue();
  for (let id = 1; id <= 500; id++) queue.add({ kind: 'tap', id, viewPoint: { x: 0, y: 0 } });
  const inputs = takeAll(queue);
  expect([inputs.length, inputs.at(-1)]).toEqual([64, 'tap 500 0']);
});
