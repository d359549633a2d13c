import { afterEach, describe, expect, it } from 'vitest';

import { createCSharpScript, createFSharpScript, createSharedEngine } from './support';

const PAUSE_MESSAGE = 'Program paused: possible infinite loop';

const engine = createSharedEngine();
const runCSharp = (source: string) => engine.run(createCSharpScript(source));

afterEach(async () => {
  expect((await runCSharp('Console.Write("next edit");')).output).toBe('next edit');
});

describe('an uncaught exception', () => {
  it("crashes at the throwing line, with the user's frames", async () => {
    const result = await runCSharp(`Console.Write("before");
      new Calculator().Divide(1, 0);
      class Calculator
      {
          public int Divide(int a, int b) =>
              new[] { a }.Sum(x => x / b);
      }`);
    expect(result.output).toBe('before');
    expect(result.runState).toMatchObject({
      state: 'crashed',
      error: 'DivideByZeroException: Attempted to divide by zero.',
      path: 'Main.csx',
      line: 6,
      stackFrames: [
        { method: 'lambda', line: 6 },
        { method: 'Calculator.Divide', line: 6 },
        { method: 'top level', line: 2 },
      ],
    });
  });

  it.each([
    [
      'an async void method',
      'async void Fail() { await Task.Delay(1);\nthrow new Exception("No."); }\nFail(); await Task.Delay(60000);',
    ],
    ['an awaited task', 'await Task.Run(() =>\n{ throw new Exception("No."); });'],
    [
      'a task whose result is read',
      'var task = Task.Run<int>(new Func<int>(() =>\nthrow new Exception("No.")));\ntask.Wait();',
    ],
    [
      'a timer callback',
      'var timer = new Timer(_ =>\nthrow new Exception("No."), null, 1, 1);\nThread.Sleep(60000);',
    ],
    ['a thread', 'new Thread(() =>\nthrow new Exception("No.")).Start();'],
    ['a static constructor', 'class C { static C() {\nthrow new Exception("No."); } }\nnew C();'],
  ])('in %s crashes at its line', async (_, source) => {
    expect((await runCSharp(source)).runState).toMatchObject({
      state: 'crashed',
      error: 'Exception: No.',
      line: 2,
    });
  });

  it('in F# crashes at its line', async () => {
    const { runState } = await engine.run(
      createFSharpScript('let check x =\n    if x > 1 then failwith "No."\n    x\ncheck 2'),
    );
    expect(runState).toMatchObject({ state: 'crashed', error: 'Exception: No.', line: 2 });
  });

  it.each([
    ['"No."', 'No.'],
    ['$"x is {x}."', 'x is 1.'],
    ['"No.", "Never."', 'No. Never.'],
    ['$"x is {x}.", $"Not {x + 1}."', 'x is 1. Not 2.'],
    ['"No.", "x is {0}.", x', 'No. x is 1.'],
  ])('from an assertion with the message %s crashes at its line', async (messageArguments, expected) => {
    const { runState } = await runCSharp(
      `var x = 1;\nSystem.Diagnostics.Debug.Assert(x == 2, ${messageArguments});`,
    );
    expect(runState).toMatchObject({ state: 'crashed', error: `Assertion failed. ${expected}`, line: 2 });
  });

  it.each(['Assert(false, "No.", "Never.")', 'Fail("No.", "Never.")'])(
    'from Trace.%s crashes with both messages',
    async (call) => {
      const { runState } = await runCSharp(`System.Diagnostics.Trace.${call};`);
      expect(runState).toMatchObject({ state: 'crashed', error: 'Assertion failed. No. Never.', line: 1 });
    },
  );
});

describe('infinite recursion', () => {
  const overflow = { state: 'crashed', error: expect.stringMatching(/^Stack overflow/), line: 1 };

  it.each([
    ['a method', 'int F(int n) => F(n + 1) + 1; F(0);'],
    ['a property', 'class C { public int P => P; } new C().P.ToString();'],
    ['ToString', 'class C { public override string ToString() => $"{this}"; } Console.Write(new C());'],
    ['a constructor', 'class C { C child = new C(); } new C();'],
    ['an iterator', 'IEnumerable<int> F() { foreach (var x in F()) yield return x; } F().Count();'],
    ['an async method', 'async Task F() => await F(); await F();'],
    ['LINQ', 'int F(int n) => new[] { n }.Sum(F); F(0);'],
    [
      'reflection',
      'class C { public static void M() => typeof(C).GetMethod("M").Invoke(null, null); } C.M();',
    ],
    ['a catch block', 'void F() { try { F(); } catch { F(); } } F();'],
    ['generated code', 'record R { public R Next; } var r = new R(); r.Next = r; r.GetHashCode();'],
  ])('through %s crashes at its line', async (_, source) => {
    expect((await runCSharp(source)).runState).toMatchObject(overflow);
  });

  it('in F# crashes at its line', async () => {
    const { runState } = await engine.run(createFSharpScript('let rec count n = 1 + count (n + 1)\ncount 0'));
    expect(runState).toMatchObject(overflow);
  });

  it('that ends the runtime still crashes with a plain message', async () => {
    await runCSharp('void F() { try { throw new Exception(); } finally { F(); } }\ntry { F(); } catch { }');
    // On a slow machine, the time limit pauses the first run before it gets that deep.
    const fault = engine.waitForMessage('runState', ({ error }) => error !== null);
    await engine.send({ type: 'rerun', withoutTimeLimit: true });
    expect(await fault).toMatchObject({ state: 'crashed', error: expect.stringMatching(/recurs/) });
  });
});

describe('runaway allocation', () => {
  it.each([
    ['arrays', 'var all = new List<byte[]>();\nwhile (true) all.Add(new byte[10_000_000]);'],
    ['one string', 'var text = "x";\nwhile (true) text += text;'],
    [
      'files',
      'var bytes = new byte[10_000_000];\nfor (var i = 0; ; i++) File.WriteAllBytes($"{i}.bin", bytes);',
    ],
  ])('of %s crashes at its line', async (_, source) => {
    const { runState } = await runCSharp(source);
    expect(runState).toMatchObject({ state: 'crashed', error: expect.stringContaining('512 MiB'), line: 2 });
  });
});

describe('an infinite loop', () => {
  it('that catches everything is paused, and runs no handler afterwards', async () => {
    const result = await runCSharp(`while (true)
      try { while (true) { } }
      catch { Console.Write("catch"); } finally { Console.Write("finally"); }`);
    expect(result.runState).toMatchObject({ state: 'paused', error: PAUSE_MESSAGE, line: 2 });
    expect(result.output).toBe('');
  });

  it('that floods the console is paused, and its output is limited', async () => {
    const result = await runCSharp(`var line = new string('x', 999);\nwhile (true) Console.WriteLine(line);`);
    expect(result.runState).toMatchObject({ state: 'paused', error: PAUSE_MESSAGE, line: 2 });
    expect(result.output).toContain('Some output is omitted');
    expect(result.output.length).toBeLessThan(5_000_000);
  });

  it('inside library code is paused', async () => {
    const { runState } = await runCSharp('Enumerable.InfiniteSequence(0, 0).Distinct().ElementAt(1);');
    expect(runState).toMatchObject({ state: 'paused', error: PAUSE_MESSAGE });
  });

  it('in a backtracking regular expression is paused', async () => {
    const { runState } = await runCSharp(
      String.raw`System.Text.RegularExpressions.Regex.IsMatch(new string('a', 50) + "!", @"^(\w+\s?)+$");`,
    );
    expect(runState).toMatchObject({ state: 'paused', error: PAUSE_MESSAGE });
  });

  it('runs past the time limit on request, until it is stopped', async () => {
    const source = `var stopwatch = System.Diagnostics.Stopwatch.StartNew();
      Console.Write("started");
      while (stopwatch.ElapsedMilliseconds < 6000) { }
      Console.Write("past the limit");
      while (true) { }`;
    const started = engine.waitForMessage('console');
    void runCSharp(source);
    await started;

    const pastLimit = engine.waitForMessage('console', ({ text }) => text === 'past the limit');
    await engine.send({ type: 'rerun', withoutTimeLimit: true });
    await pastLimit;
    await engine.send({ type: 'stop' });
    expect(engine.messages.at(-1)).toMatchObject({ type: 'runState', state: 'stopped' });
  });
});

it('a program that sleeps forever gives way to the next edit', async () => {
  const ticked = engine.waitForMessage('console');
  void runCSharp('while (true) { Console.Write("tick"); Thread.Sleep(10); }');
  expect((await ticked).text).toMatch(/^tick/);
});

it.each([
  ['C#', createCSharpScript(`var x = ${'('.repeat(5000)}1${')'.repeat(5000)};`)],
  ['F#', createFSharpScript(`let x = ${'('.repeat(5000)}1${')'.repeat(5000)}`)],
])('%s that is nested too deeply gets a diagnostic', async (_, program) => {
  expect((await engine.run(program)).errors).toMatchObject([
    { message: expect.stringMatching(/nest|complex/i) },
  ]);
});
