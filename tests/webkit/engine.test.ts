import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createCSharpScript, createFSharpScript, createProgram } from '../engine/support/programs';
import { createBrowserEngine } from './support/browser-engine';
import { launchWebKit, type WebKitBrowser } from './support/webkit-browser';

const PAUSE_MESSAGE = 'Program paused: possible infinite loop';

/** A worker in a loop uses a whole core when one is free, and its share of one on a loaded machine. */
const MAX_IDLE_CPU_USAGE = 0.1;

let browser: WebKitBrowser;
let engine: Awaited<ReturnType<typeof createBrowserEngine>>;

beforeAll(async () => {
  browser = await launchWebKit();
  engine = await createBrowserEngine(browser);
  await engine.load();
});

afterAll(async () => {
  engine.close();
  await browser.close();
});

/** Polls, because the JIT compiler and a starting spare runner are busy for a while. */
const expectIdleCores = () =>
  expect.poll(() => browser.measureCpuUsage(1000), { timeout: 90_000 }).toBeLessThan(MAX_IDLE_CPU_USAGE);

describe.each([
  {
    language: 'csharp',
    createScript: (value: number) =>
      createCSharpScript(`var y = 3;\nvar x = ${value} + y;\nConsole.WriteLine(x);`),
  },
  {
    language: 'fsharp',
    createScript: (value: number) => createFSharpScript(`let y = 3\nlet x = ${value} + y\nprintfn "%d" x`),
  },
])('the $language compiler', ({ language, createScript }) => {
  it('starts from its snapshot and runs a program', async () => {
    const result = await engine.run(createScript(2));
    expect(result.output).toBe('5\n');
    expect(result.getInlineText(2)).toMatch(/\b5$/);
    expect(engine.requestedPaths).toContain(`/snapshots/${language}-0.bin`);
    // Only a normal start loads the compiler's own assembly.
    expect(engine.requestedPaths.filter((path) => path.includes('Twosharp.Compiler'))).toEqual([]);
  });

  it('takes a shortcut for an edit', async () => {
    const result = await engine.run(createScript(4));
    expect(result.output).toBe('7\n');
    expect(result.built.strategy).not.toBe('full');
  });
});

it('completes a member with its summary', async () => {
  const position = { path: 'Main.csx', line: 1, column: 6 };
  const program = createProgram(createCSharpScript('Math.'));
  const { messages } = await engine.send({
    type: 'getCompletions',
    requestId: 'request',
    ...program,
    ...position,
  });
  expect(messages.at(-1)).toMatchObject({
    items: expect.arrayContaining([
      expect.objectContaining({ label: 'Max', summary: expect.stringContaining('larger') }),
    ]),
  });
});

describe('on a stack of 512 KB', () => {
  it.each([
    ['C# recursion', createCSharpScript('int Count(int n) => Count(n + 1) + 1;\nCount(0);')],
    [
      'C# recursion through LINQ',
      createCSharpScript('int Count(int n) => new[] { n }.Sum(Count);\nCount(0);'),
    ],
    [
      'C# recursion through reflection',
      createCSharpScript('class C { public C() { Activator.CreateInstance<C>(); } }\nnew C();'),
    ],
    [
      'C# recursion inside try',
      createCSharpScript('void Retry() { try { Retry(); } finally { } }\nRetry();'),
    ],
    [
      'a cyclic C# record',
      createCSharpScript(
        'record Node { public Node Next; }\nvar n = new Node();\nn.Next = n;\nn.GetHashCode();',
      ),
    ],
    ['F# recursion', createFSharpScript('let rec count n = 1 + count (n + 1)\ncount 0')],
  ])('%s crashes at a line of the program', async (_, program) => {
    const { runState } = await engine.run(program);
    expect(runState).toMatchObject({
      state: 'crashed',
      error: expect.stringMatching(/recursion|stack/i),
      line: expect.any(Number),
    });
  });

  it('F# tail calls run a million deep', async () => {
    const source =
      'let rec isEven n = n = 0 || isOdd (n - 1)\nand isOdd n = n <> 0 && isEven (n - 1)\nprintfn "%b" (isEven 1000000)';
    expect((await engine.run(createFSharpScript(source))).output).toBe('true\n');
  });

  it('F# compiles 40 branches of one conditional', async () => {
    const branches = Array.from(
      { length: 40 },
      (_, index) => `    elif n = ${index} then ${index * 2}\n`,
    ).join('');
    const source = `let double n =\n    if n < 0 then 0\n${branches}    else 0\nprintfn "%d" (double 39)`;
    expect((await engine.run(createFSharpScript(source))).output).toBe('78\n');
  });

  it.each([
    [
      'C#',
      createCSharpScript(`var x = ${'('.repeat(5000)}1${')'.repeat(5000)};`),
      createCSharpScript('Console.Write(1);'),
    ],
    [
      'F#',
      createFSharpScript(`let x = ${'('.repeat(5000)}1${')'.repeat(5000)}`),
      createFSharpScript('printf "1"'),
    ],
  ])('%s that is nested too deeply gets a diagnostic, and the next edit runs', async (_, nested, next) => {
    expect((await engine.run(nested)).errors).toMatchObject([
      { message: expect.stringMatching(/nest|complex/i) },
    ]);
    expect((await engine.run(next)).output).toBe('1');
  });
});

describe('a loop', () => {
  it.each([
    ['in C#', createCSharpScript('while (true) { }')],
    ['that catches everything', createCSharpScript('while (true) { try { while (true) { } } catch { } }')],
    ['of F# tail calls', createFSharpScript('let rec spin n : int = spin (n + 1)\nspin 0')],
  ])('%s is paused and leaves no core busy', async (_, program) => {
    expect((await engine.run(program)).runState).toMatchObject({
      state: 'paused',
      error: PAUSE_MESSAGE,
      line: 1,
    });
    await expectIdleCores();
  });

  // This test is last, because its worker may keep running until the browser closes.
  it('inside library code is paused, and the page asks to be recreated', async () => {
    const result = await engine.run(
      createCSharpScript('Enumerable.InfiniteSequence(0, 0).Distinct().ElementAt(1);'),
    );
    expect(result.runState).toMatchObject({ state: 'paused', error: PAUSE_MESSAGE });
    await engine.waitForMessage('restartRequested');
  });
});
