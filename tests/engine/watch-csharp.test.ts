import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createCSharpScript, createSharedEngine } from './support';
import { WatchClient } from './watch-client';

const engine = createSharedEngine();
const watch = new WatchClient(engine);
const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 60_000, interval: 100 });

const PROGRAM = `
class Counter {
    private int count;
    public int Reads;
    public int Count => count;
    public int Next => ++Reads;
    public int Broken => throw new InvalidOperationException("No value.");
    public int Add(int step = 1) => count += step;
    public async Task<int> AddLater() { await Task.Delay(50); return Add(); }
    public async Task FailLater() { await Task.Delay(1); throw new FormatException("Late."); }
    public async Task SpinLater() { await Task.Delay(1); while (true) { } }
    public T Echo<T>(T value) => value;
}
class Link { public Link Target; }
class Point(int x, int y);
class Vector { int x, y; public Vector(int x, int y) { this.x = x; this.y = y; } public Vector() { } }
class Box<T>(T item) { public T Item => item; }
record Pet(string Name, int Legs);
IEnumerable<int> Count() { for (var i = 0; ; i++) { produced++; yield return i; } }
int Spin() { while (true) { } }
var produced = 0;
var counter = new Counter();
var link = new Link();
link.Target = link;
var million = new List<int>(new int[1_000_000]);
var naturals = Count();
var pets = new[] { new Pet("cat", 4), new Pet("hen", 2) };
var ages = new Dictionary<string, int> { ["Ada"] = 36 };
`;

beforeEach(async () => {
  await watch.clear();
  expect((await engine.run(createCSharpScript(PROGRAM))).errors).toEqual([]);
});

describe('the value tree', () => {
  test('shows private fields, and runs no property', async () => {
    const { node } = await watch.add('counter');
    expect(node.children).toMatchObject([
      { name: 'count', text: '0', isPrivate: true },
      { name: 'Reads', text: '0' },
      { name: 'Count', kind: 'deferred' },
      { name: 'Next', kind: 'deferred' },
      { name: 'Broken', kind: 'deferred' },
    ]);
  });

  test('shows the numbers and texts of a framework object without a tap', async () => {
    const source = `#r "Twosharp.Game2D"
      class Hero() : Twosharp.Game2D.LabelNode("Ada") { public int Lives => 3; }
      var hero = new Hero { X = 5 };`;
    expect((await engine.run(createCSharpScript(source))).errors).toEqual([]);
    await watch.add('hero');
    expect((await watch.expand('hero')).children).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: 'X', text: '5', isExpandable: false }),
        expect.objectContaining({ name: 'Text', text: '"Ada"' }),
        expect.objectContaining({ name: 'Lives', kind: 'deferred' }),
      ]),
    );
  });

  test('reports a throwing getter on its row', async () => {
    await watch.add('counter');
    expect(await watch.expand('counter', 'Broken')).toMatchObject({
      kind: 'error',
      text: 'InvalidOperationException: No value.',
    });
  });

  test('expands a cycle one level at a time', async () => {
    await watch.add('link');
    const { children } = await watch.expand('link', 'Target', 'Target');
    expect(children).toEqual([expect.not.objectContaining({ children: expect.anything() })]);
  });

  test('pages a million items', async () => {
    await watch.add('million');
    const { children } = await watch.expand('million', '[990000 … 999999]', '[999900 … 999999]');
    expect(children).toHaveLength(100);
    expect(children.at(-1)).toMatchObject({ name: '[999999]', text: '0' });
  });

  test('enumerates an infinite sequence a page at a time, and only once', async () => {
    await watch.add('naturals');
    expect((await watch.add('produced')).text).toBe('0');
    const { children } = await watch.expand('naturals', 'Items', 'More items');
    await watch.refresh();
    expect(children[0]).toMatchObject({ name: '[100]', text: '100' });
    expect(watch.getResult('produced').text).toBe('200');
  });

  test.each([
    ['ages', { '["Ada"]': '36' }],
    ['(1, "a")', { Item1: '1', Item2: '"a"' }],
    ['(Id: 1, At: (X: 2, 3))', { Id: '1', At: '(X: 2, 3)' }],
    ['pets[0]', { Name: '"cat"', Legs: '4' }],
    ['new[,] { { 1 }, { 2 } }', { '[0, 0]': '1', '[1, 0]': '2' }],
  ])('lists the parts of %s', async (expression, expected) => {
    await watch.add(expression);
    await watch.expand(expression);
    expect(watch.getResult(expression).rows).toEqual(expected);
  });

  test.each([
    ['new[] { 1.5, 3 }', { kind: 'chart', values: [1.5, 3] }],
    ['System.Drawing.Color.Tomato', { kind: 'color', color: '#FF6347FF' }],
    [
      'pets',
      {
        kind: 'table',
        columns: ['Name', 'Legs'],
        rows: [
          ['"cat"', '4'],
          ['"hen"', '2'],
        ],
      },
    ],
  ])('previews %s', async (expression, expected) => {
    expect((await watch.add(expression)).node.preview).toMatchObject(expected);
  });
});

describe('a refresh', () => {
  test('shows what a method call changed in the live object', async () => {
    await watch.add('counter.Count * 10');
    await watch.add('counter.Add(2)');
    await watch.refresh();
    expect(watch.getResult('counter.Count * 10').text).toBe('20');
  });

  test('follows the clock', async () => {
    const { text } = await watch.add('DateTime.Now.Ticks');
    await watch.refresh();
    expect(watch.getResult('DateTime.Now.Ticks').text).not.toBe(text);
  });

  test.each(['counter?.Count + 1', '(int)(counter.Count * 1.5)'])('follows %s', async (expression) => {
    await watch.add(expression);
    await watch.add('counter.Add(2)');
    await watch.refresh();
    expect(watch.getResult(expression).text).toBe('3');
  });

  test.each(['counter.Add()', 'counter.Next', 'counter.Reads++', 'new Box<int>(counter.Next)'])(
    'does not repeat %s',
    async (expression) => {
      await watch.add(expression);
      await watch.refresh();
      expect((await watch.add('counter.Count + counter.Reads')).text).toBe('1');
    },
  );

  test('does not repeat an expanded getter that has an effect', async () => {
    await watch.add('counter');
    await watch.expand('counter', 'Next');
    await watch.refresh();
    await watch.refresh();
    expect(watch.getResult('counter').rows).toMatchObject({ Reads: '1', Next: '1' });
  });

  test.each([
    ['a timer', 'var timer = new Timer(_ => ticks++, null, 10, 10);'],
    ['a loop that sleeps', 'Task.Run(() => { for (; ; ticks++) Thread.Sleep(10); });'],
  ])('follows %s', async (_, code) => {
    await engine.run(createCSharpScript(`var ticks = 0;\n${code}`));
    const firstTicks = Number((await watch.add('ticks')).text);
    await waitUntil(async () => {
      await watch.refresh();
      expect(Number(watch.getResult('ticks').text)).toBeGreaterThan(firstTicks);
    });
  });
});

describe('instances and calls', () => {
  test.each(['Point', 'Vector'])('shows x and y of a new %s', async (typeName) => {
    expect((await watch.add(`new ${typeName}(1, 2)`, 'made')).rows).toEqual({ x: '1', y: '2' });
  });

  test('lets a later entry use a named instance', async () => {
    await watch.add('new Box<string>("a")', 'box');
    expect((await watch.add('box.Item.ToUpper()')).text).toBe('"A"');
  });

  test('awaits a task', async () => {
    await watch.add('counter.AddLater()');
    await waitUntil(() => expect(watch.getResult('counter.AddLater()').text).toBe('1'));
  });

  test('lists constructors with their overloads and type parameters', async () => {
    const targets = await watch.getTargets('instance');
    expect(targets.find(({ name }) => name === 'Vector').callables.map(({ signature }) => signature)).toEqual(
      ['Vector(int x, int y)', 'Vector()'],
    );
    expect(targets.find(({ name }) => name === 'Box').typeParameters).toEqual(['T']);
  });

  test('lists the methods of variables, instances and the script', async () => {
    await watch.add('new Counter()', 'other');
    const targets = await watch.getTargets('methodCall');
    expect(targets.map(({ name }) => name)).toEqual(expect.arrayContaining(['other', 'counter', '']));
    expect(targets[0].callables[0]).toMatchObject({
      signature: 'int Add(int step)',
      parameters: [{ defaultText: '1' }],
    });
    expect(targets.find(({ name }) => name === '').callables.map(({ name }) => name)).toEqual([
      'Count',
      'Spin',
    ]);
  });

  test('reaches the static members of a project', async () => {
    const source = 'namespace App; class Program { static int total; static void Main() => total = 7; }';
    await engine.run({ files: { 'Program.cs': source } });
    expect((await watch.add('Program.total')).text).toBe('7');
  });
});

describe('failing entries', () => {
  test.each([
    ['counter.Broken', 'No value.'],
    ['Spin()', 'possible infinite loop'],
    ['counter.FailLater()', 'Late.'],
    ['counter.SpinLater()', 'possible infinite loop'],
    ['missing', 'does not exist'],
  ])('%s reports on its own row and leaves the program running', async (expression, expectedError) => {
    await watch.add(expression);
    await waitUntil(() => expect(watch.getResult(expression).error).toContain(expectedError));
    expect((await watch.add('counter.Add()')).text).toBe('1');
    expect(engine.messages.findLast(({ type }) => type === 'runState')).toMatchObject({ state: 'running' });
  });
});

describe('a program that has ended', () => {
  test('can be inspected after Environment.Exit', async () => {
    await watch.add('total');
    await engine.run(createCSharpScript('var total = 8;\nEnvironment.Exit(2);'));
    await waitUntil(() => expect(watch.getResult('total').text).toBe('8'));
    expect((await watch.add('total + 1')).text).toBe('9');
  });

  test('keeps its results after a stop, and leaves a new entry for the next run', async () => {
    await watch.add('counter.Count');
    await engine.send({ type: 'stop' });
    await watch.refresh();
    expect(watch.getResult('counter.Count').text).toBe('0');
    expect(await watch.add('1 + 1')).toMatchObject({ node: undefined, error: undefined });
  });
});

describe('a new run', () => {
  test('evaluates the entries again, in order', async () => {
    await watch.add('new Counter()', 'made');
    await watch.add('made.Add(5)');
    await watch.add('made.Count');
    await engine.run(createCSharpScript(PROGRAM.replace('private int count;', 'private int count = 100;')));
    await watch.refresh();
    expect(watch.getResult('made.Count').text).toBe('105');
  });

  test('keeps an entry that no longer compiles, and evaluates it once it does', async () => {
    await watch.add('produced');
    await engine.run(createCSharpScript('var other = 1;'));
    await watch.refresh();
    expect(watch.getResult('produced').error).toContain('does not exist');
    await engine.run(createCSharpScript('var produced = 9;'));
    await watch.refresh();
    expect(watch.getResult('produced').text).toBe('9');
  });
});
