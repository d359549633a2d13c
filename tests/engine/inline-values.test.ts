import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { getActualInlineTexts, getExpectedInlineTexts } from './differential/inline-comments';
import { createCSharpScript, createFSharpScript, createSharedEngine } from './support';

const FIXTURES_DIRECTORY = join(import.meta.dirname, 'inline-values');

const engine = createSharedEngine();

it.each(readdirSync(FIXTURES_DIRECTORY))(
  'shows the values that %s states in its comments',
  async (fileName) => {
    const source = readFileSync(join(FIXTURES_DIRECTORY, fileName), 'utf8');
    const result = await engine.run({ files: { [fileName]: source } });
    expect(result.exitCode).toBe(0);
    expect(getActualInlineTexts(source, result)).toEqual(getExpectedInlineTexts(source));
  },
);

it('puts values on the right lines of a file with CRLF line ends', async () => {
  const result = await engine.run(createFSharpScript('let a = 1\r\n\r\nlet f x =\r\n    x + 1\r\nf a\r\n'));
  expect(result.inlineValues.map(({ line, text }) => [line, text])).toEqual([
    [1, '1'],
    [3, 'x = 1'],
    [4, '2'],
    [5, '2'],
  ]);
});

it('cuts a value at 80 characters and keeps more of it as the detail', async () => {
  const [value] = (await engine.run(createCSharpScript(`var text = new string('x', 100);`))).inlineValues;
  expect(value).toMatchObject({ text: `"${'x'.repeat(78)}…`, detail: `"${'x'.repeat(100)}"` });
});

it("keeps a loop's last value and count visible when its values are long", async () => {
  const source = `foreach (var text in Enumerable.Repeat(new string('x', 100), 50)) { }`;
  expect((await engine.run(createCSharpScript(source))).getInlineText(1)).toMatch(/… "x+… \(50×\)$/);
});

it("drops the type name, not the member, when a loop's enum values are too long", async () => {
  const source = 'foreach (var day in Enum.GetValues<DayOfWeek>()) { }';
  expect((await engine.run(createCSharpScript(source))).getInlineText(1)).toBe(
    'day = Sunday, Monday, Tuesday … Saturday (7×)',
  );
});

it.each([
  ['C#', createCSharpScript('var top = 1;\n{ var local = 2; }')],
  ['F#', createFSharpScript('let top = 1\ndo (let local = 2 in ignore local)')],
])('offers only a top-level %s variable to Watch', async (_, program) => {
  const { inlineValues } = await engine.run(program);
  expect(inlineValues.map(({ watchExpression }) => watchExpression)).toEqual(['top', undefined]);
});

it('updates values while a timer runs after the entry point has returned', async () => {
  await engine.run(
    createCSharpScript('var ticks = 0;\nvar timer = new Timer(_ =>\n  ticks++, null, 20, 20);'),
  );
  const { inlineValues } = await engine.waitForMessage('inlineValues', (message) =>
    message.inlineValues.some(({ text }) => text.includes('×')),
  );
  expect(inlineValues.at(-1)).toMatchObject({ line: 3, text: expect.stringMatching(/^ticks = 1, 2, 3 …/) });
});

describe('observing', () => {
  it("runs none of a C# program's code", async () => {
    const result = await engine.run(
      createCSharpScript(`
        IEnumerable<int> Generate() { Console.Write("enumerated"); yield return 1; }
        var loud = new Loud();
        var nested = (loud, new List<Loud> { loud }, new KeyValuePair<int, Loud>(1, loud));
        var sequence = Generate();
        var lazy = new Lazy<int>(() => { Console.Write("forced"); return 1; });
        var list = new LoudList();
        var wrapper = new System.Collections.ObjectModel.ReadOnlyCollection<int>(list);
        var error = new LoudException();
        class Loud
        {
            public int Property { get { Console.Write("getter"); return 1; } }
            public override string ToString() { Console.Write("ToString"); return ""; }
            public override int GetHashCode() { Console.Write("GetHashCode"); return 1; }
            public override bool Equals(object other) { Console.Write("Equals"); return true; }
        }
        class LoudList : List<int>, System.Collections.IEnumerable
        {
            System.Collections.IEnumerator System.Collections.IEnumerable.GetEnumerator() { Console.Write("enumerated"); yield break; }
        }
        class LoudException : Exception { public override string Message { get { Console.Write("Message"); return ""; } } }`),
    );
    expect(result.inlineValues).toHaveLength(7);
    expect(result.output).toBe('');
  });

  it('keeps F# tail calls as tail calls', async () => {
    const result = await engine.run(
      createFSharpScript(`
let rec isEven n = if n = 0 then true else isOdd (n - 1)
and isOdd n = if n = 0 then false else isEven (n - 1)
let rec count n next = if n = 0 then next 0 else count (n - 1) (fun total -> next (total + 1))
printfn "%b %d" (isEven 200000) (count 50000 id)`),
    );
    expect(result.output).toBe('true 50000\n');
  });

  it('leaves room for recursion that is 10,000 calls deep', async () => {
    const source = 'int Sum(int n) => n == 0 ? 0 : n + Sum(n - 1);\nSum(10000)';
    expect((await engine.run(createCSharpScript(source))).getInlineText(2)).toBe('50005000');
  });
});
