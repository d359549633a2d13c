import { beforeEach, expect, test, vi } from 'vitest';

import { createFSharpScript, createSharedEngine } from './support';
import { WatchClient } from './watch-client';

const engine = createSharedEngine();
const watch = new WatchClient(engine);

const PROGRAM = `
type Point(x: int, y: int) = class end
type Pet = { Name: string; Legs: int }
type Shape =
    | Circle of radius: float
    | Dot
type Counter() =
    let mutable count = 0
    member _.Count = count
    member _.Add(?step: int) = count <- count + defaultArg step 1
let counter = Counter()
let add a b = a + b
let addLater step = async {
    do! Async.Sleep 20
    counter.Add step
    return counter.Count }
let work = addLater 1
let mutable score = 3
let pets = [ { Name = "cat"; Legs = 4 } ]
let naturals = Seq.initInfinite id
`;

beforeEach(async () => {
  await watch.clear();
  expect((await engine.run(createFSharpScript(PROGRAM))).errors).toEqual([]);
});

test.each([
  ['Point(1, 2)', { x: '1', y: '2' }],
  ['pets.Head', { Name: '"cat"', Legs: '4' }],
  ['ref 1', { contents: '1', Value: '' }],
  ['Circle 2.0', { radius: '2.0' }],
  ['Map [ "a", Some 1; "b", None ]', { '["a"]': 'Some 1', '["b"]': 'None' }],
])('lists the parts of %s', async (expression, expected) => {
  await watch.add(expression);
  await watch.expand(expression);
  expect(watch.getResult(expression).rows).toEqual(expected);
});

test.each([
  ['add 1', 'int -> int'],
  ['naturals', 'int seq'],
])('shows no generated type name for %s', async (expression, expectedText) => {
  const { node } = await watch.add(expression);
  expect(node.text).toBe(expectedText);
  expect(node.typeName).toBeUndefined();
});

test('previews a list of records as a table', async () => {
  expect((await watch.add('pets')).node.preview).toMatchObject({ kind: 'table', columns: ['Name', 'Legs'] });
});

test('pages an infinite sequence', async () => {
  await watch.add('naturals');
  expect((await watch.expand('naturals', 'Items')).children).toHaveLength(101);
});

test('refreshes values without repeating a call', async () => {
  await watch.add('counter.Count + score');
  expect((await watch.add('counter.Add 2')).text).toBe('Done');
  await watch.add('score <- score + 10');
  await watch.refresh();
  await watch.refresh();
  expect(watch.getResult('counter.Count + score').text).toBe('15');
});

test('awaits the async of a call, and does not start one that a value holds', async () => {
  await watch.add('work');
  await watch.add('addLater 5');
  await vi.waitFor(() => expect(watch.getResult('addLater 5').text).toBe('5'), { timeout: 60_000 });
});

test('lets a later entry use a named instance', async () => {
  await watch.add('({ Name = "hen"; Legs = 2 } : Pet)', 'hen');
  expect((await watch.add('hen.Legs')).text).toBe('2');
});

test('lists classes, records and union cases to construct', async () => {
  const targets = await watch.getTargets('instance');
  expect(
    Object.fromEntries(
      targets.map(({ name, callables }) => [name, callables.map(({ signature }) => signature)]),
    ),
  ).toMatchObject({
    Point: ['Point(x: int, y: int)'],
    Pet: ['{ Name: string; Legs: int }'],
    Shape: ['Circle of radius: float', 'Dot'],
  });
});

test('lists curried functions and optional parameters', async () => {
  const targets = await watch.getTargets('methodCall');
  expect(targets.find(({ name }) => name === '').callables[0]).toMatchObject({
    name: 'add',
    syntax: 'curried',
    argumentCounts: [1, 1],
  });
  expect(targets.find(({ name }) => name === 'counter').callables[0].parameters).toEqual([
    { name: 'step', typeName: 'int', defaultText: 'None' },
  ]);
});
