import { expect, test } from 'vitest';

import { createCSharpScript, createFSharpScript, createSharedEngine, type ProgramInput } from './support';

const engine = createSharedEngine();

/** Runs a program once for each literal, and returns the outputs. */
async function runWithLiterals(createProgram: (literal: string) => ProgramInput, literals: string[]) {
  const outputs = [];
  for (const [index, literal] of literals.entries()) {
    const result = await engine.run(createProgram(literal));
    if (index > 0) expect(result.built.strategy).toBe('literalPatch');
    outputs.push(result.output);
  }
  return outputs;
}

const NUMBERS = ['10', '20', '30', '40'];

test.each([
  [
    'C#',
    (literal: string) =>
      createCSharpScript(
        `var size = ${literal};\nConsole.Write(typeof(Box).TypeHandle.Value);\nclass Box { }`,
      ),
  ],
  [
    'F#',
    (literal: string) =>
      createFSharpScript(
        `type Box = Empty | Full of int\nlet size = ${literal}\nprintf "%d" (Empty.GetType().TypeHandle.Value)`,
      ),
  ],
])('further edits of a %s literal run in the same loaded assembly', async (_, createProgram) => {
  const [, ...handles] = await runWithLiterals(createProgram, NUMBERS);
  expect(new Set(handles).size).toBe(1);
});

test.each([
  ['a static field', 'Counter.Total', 'class Counter { public static int Total; }'],
  ['a static property', 'Counter.Total', 'class Counter { public static int Total { get; set; } }'],
  ['a thread-static field', 'Counter.Total', 'class Counter { [ThreadStatic] public static int Total; }'],
  ['a static struct', 'Counter.Pair.Item1', 'class Counter { public static (int, string) Pair; }'],
  ['a field of a generic type', 'Counter<char>.Total', 'class Counter<T> { public static int Total; }'],
  [
    'an initialized array',
    'Counter.Totals[0]',
    'class Counter { public static readonly int[] Totals = [0]; }',
  ],
])('%s starts each run in its initial state', async (_, variable, declaration) => {
  const createProgram = (literal: string) =>
    createCSharpScript(
      `var step = ${literal};\n${variable} += step;\nConsole.Write(${variable});\n${declaration}`,
    );
  expect(await runWithLiterals(createProgram, NUMBERS)).toEqual(NUMBERS);
});

test.each([
  ['a mutable value', 'let mutable total = 0\nlet add step = total <- total + step; total'],
  ['a collection', 'let steps = ResizeArray<int>()\nlet add step = steps.Add step; Seq.sum steps'],
  [
    'a static let',
    'type Counter() =\n    static let mutable total = 0\n    static member Add step = total <- total + step; total\nlet add = Counter.Add',
  ],
])('%s of F# starts each run in its initial state', async (_, declarations) => {
  const createProgram = (literal: string) =>
    createFSharpScript(`${declarations}\nlet size = ${literal}\nprintf "%d" (add size)`);
  expect(await runWithLiterals(createProgram, NUMBERS)).toEqual(NUMBERS);
});

test.each([
  ['a static constructor', 'new Greeter();', 'class Greeter { static Greeter() { Console.Write("hi"); } }'],
  [
    'the constructor of a JSON converter',
    'JsonSerializer.Serialize(Size.Small);',
    `[JsonConverter(typeof(Greeter))] enum Size { Small }
     class Greeter : JsonStringEnumConverter { public Greeter() { Console.Write("hi"); } }`,
  ],
])('%s runs again in each run', async (_, statement, declaration) => {
  const createProgram = (literal: string) =>
    createCSharpScript(
      `using System.Text.Json;\nusing System.Text.Json.Serialization;\nvar size = ${literal};\n${statement}\n${declaration}`,
    );
  expect(await runWithLiterals(createProgram, NUMBERS)).toEqual(['hi', 'hi', 'hi', 'hi']);
});

test('a pooled array and an entered monitor do not reach the next run', async () => {
  const createProgram = (literal: string) =>
    createCSharpScript(`var size = ${literal};
      var boxes = System.Buffers.ArrayPool<Box>.Shared.Rent(1);
      Console.Write($"{boxes[0] is null} {Monitor.IsEntered(typeof(Box))}");
      boxes[0] = new Box();
      System.Buffers.ArrayPool<Box>.Shared.Return(boxes);
      Monitor.Enter(typeof(Box));
      class Box { }`);
  expect(await runWithLiterals(createProgram, NUMBERS)).toEqual(NUMBERS.map(() => 'True False'));
});

test('a module initializer sees its edited literal', async () => {
  const createProgram = (literal: string) =>
    createCSharpScript(`Console.Write(Setup.Size);
      class Setup
      {
        public static int Size;
        [System.Runtime.CompilerServices.ModuleInitializer]
        public static void Run() { Size = ${literal}; }
      }`);
  expect(await runWithLiterals(createProgram, NUMBERS)).toEqual(NUMBERS);
});

test('an edited string is the same object as an equal literal', async () => {
  const createProgram = (literal: string) =>
    createCSharpScript(`object first = ${literal};\nobject second = "c";\nConsole.Write(first == second);`);
  expect(await runWithLiterals(createProgram, ['"a"', '"b"', '"c"'])).toEqual(['False', 'False', 'True']);
});

test('an edited fraction keeps every digit', async () => {
  const fractions = ['0.5', '0.30000000000000004', '5E-324'];
  const createProgram = (literal: string) =>
    createCSharpScript(`var size = ${literal};\nConsole.Write(size);`);
  expect(await runWithLiterals(createProgram, fractions)).toEqual(fractions);
});

test('more literals can be edited than the assembly has fields for', async () => {
  const values = [11, 12, 13, 14, 15, 16, 17];
  const createProgram = () =>
    createCSharpScript(
      values.map((value, index) => `var size${index} = ${value};\nConsole.Write(size${index});`).join('\n'),
    );
  await engine.run(createProgram());
  for (const index of values.keys()) {
    values[index] += 10;
    const { built, output } = await engine.run(createProgram());
    expect([built.strategy, output]).toEqual(['literalPatch', values.join('')]);
  }
});
