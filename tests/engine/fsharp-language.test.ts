import type { TextEdit } from '@twosharp/protocol';
import { describe, expect, test } from 'vitest';

import { createFSharpScript, createSharedEngine, CURSOR, type ProgramInput } from './support';

const engine = createSharedEngine();

const toProgram = (source: string | ProgramInput) =>
  typeof source === 'string' ? createFSharpScript(source) : source;

async function getCompletions(source: string | ProgramInput) {
  return (await engine.request('getCompletions', toProgram(source))).items;
}

async function getLabels(source: string | ProgramInput) {
  return (await getCompletions(source)).map(({ label }) => label);
}

async function getCompletion(source: string, label: string) {
  return (await getCompletions(source)).find((item) => item.label === label);
}

/** Applies single-line edits, which are in source order. */
function applyEdits(source: string, edits: TextEdit[]) {
  const lines = source.replace(CURSOR, '').split('\n');
  for (const { line, column, endColumn, text } of edits.toReversed()) {
    lines[line - 1] = lines[line - 1]!.slice(0, column - 1) + text + lines[line - 1]!.slice(endColumn - 1);
  }
  return lines.join('\n');
}

/** Long enough to be checked as several groups of declarations. */
const FILLER = Array.from({ length: 30 }, (_, index) => `let filler${index} (x: int) = x + ${index}\n`).join(
  '',
);

describe('completion', () => {
  test('lists the functions of a module with signature and summary', async () => {
    expect(await getCompletion('List.$$', 'map')).toMatchObject({
      kind: 'method',
      signature: "map: mapping: ('T -> 'U) -> list: 'T list -> 'U list",
      summary: expect.stringContaining('Builds a new collection'),
    });
  });

  test('groups the overloads of a method', async () => {
    const item = await getCompletion('System.Math.$$', 'Max');
    expect(item?.overloadCount).toBeGreaterThan(5);
    expect(item?.signature).toBe('Max(val1: float, val2: float): float');
    expect(item?.summary).toContain('larger');
  });

  test('lists names in scope and keywords', async () => {
    const labels = await getLabels('let total = 1\nlet scale factor =\n    fa$$');
    expect(labels).toEqual(expect.arrayContaining(['total', 'factor', 'printfn', 'List', 'match']));
  });

  test('lists no keywords after a dot', async () => {
    const labels = await getLabels('let text = "a"\ntext.$$');
    expect(labels).toContain('ToUpper');
    expect(labels).not.toContain('match');
  });

  test('lists no keywords after the dot of a parenthesized expression', async () => {
    const labels = await getLabels('(id "a").$$');
    expect(labels).toContain('ToUpper');
    expect(labels).not.toContain('match');
  });

  test("lists a namespace's types only while it is open", async () => {
    expect(await getLabels('open System.Text\nlet value = S$$')).toContain('StringBuilder');
    expect(await getLabels('let value = S$$')).not.toContain('StringBuilder');
  });

  test("describes the user's value where it shadows a library's", async () => {
    expect((await getCompletion('let max = "a"\nlet value = m$$', 'max'))?.signature).toBe('max: string');
  });

  test('lists the extension methods of tuples and arrays only for those types', async () => {
    expect(await getLabels('open System\nlet pair = 1, 2\npair.$$')).toContain('ToValueTuple');
    expect(await getLabels('open System\nlet items = [| 1 |]\nitems.$$')).toContain('AsSpan');
    expect(await getLabels('open System\nlet items = [ 1 ]\nitems.$$')).not.toContain('AsSpan');
  });

  test("prefers a type's own overload to an extension method of the same name", async () => {
    await getCompletions('open System.Linq\nlet items = [ 1 ]\nitems.$$');
    const item = await getCompletion('open System.Linq\nlet text = "a"\ntext.$$', 'Contains');
    expect(item?.signature).toBe('Contains(value: string): bool');
  });

  test('lists the members of an expression with its type arguments', async () => {
    expect((await getCompletion('(ResizeArray<int>()).$$', 'Add'))?.signature).toBe('Add(item: int): unit');
    expect((await getCompletion('(ResizeArray<bool>()).$$', 'Add'))?.signature).toBe('Add(item: bool): unit');
  });

  test('lists record fields in a construction', async () => {
    const labels = await getLabels('type Point = { Across: int; Down: int }\nlet p = { Across = 1; D$$ }');
    expect(labels).toContain('Down');
    expect(labels).not.toContain('printfn');
  });

  test('lists extension methods of opened namespaces', async () => {
    expect(await getLabels('open System.Linq\nlet numbers = [| 1 |]\nnumbers.$$')).toContain('Where');
  });

  test('lists attributes without their suffix', async () => {
    expect(await getLabels('[<Entry$$>]\nlet main _ = 0')).toContain('EntryPoint');
  });

  test("summarizes the user's own comment", async () => {
    const item = await getCompletion('/// Doubles a number.\nlet double2 (x: int) = x * 2\ndou$$', 'double2');
    expect(item).toMatchObject({ signature: 'double2: x: int -> int', summary: 'Doubles a number.' });
  });

  test('inserts a name with spaces in backticks', async () => {
    expect((await getCompletion('let ``a b`` = 1\na$$', 'a b'))?.insertText).toBe('``a b``');
  });

  test('works after errors and inside an unclosed call', async () => {
    expect(await getLabels('let broken = missing + 1\nlet text = "a"\nprintfn "%s" (text.$$')).toContain(
      'Trim',
    );
  });

  test('sees earlier groups of a long file, and not later ones', async () => {
    const labels = await getLabels(`let first = 1\n${FILLER}let middle = fi$$\nlet last = 2\n`);
    expect(labels).toEqual(expect.arrayContaining(['first', 'filler29']));
    expect(labels).not.toContain('last');
  });

  test('works in a project file before the last one', async () => {
    const files = {
      'Units.fs': 'module App.Units\nlet metre = 1.0',
      'Shapes.fs': `module App.Shapes\n${FILLER}let side = Units.$$`,
      'Program.fs': 'printfn "done"',
    };
    expect(await getLabels({ files })).toEqual(['metre']);
  });

  test.each([
    ['a line comment', '// List.$$'],
    ['a block comment', 'let x = 1\n(*\n$$\n*)'],
    ['a string', 'let text = "List.$$"'],
    ['an unclosed string', 'let text = "List.$$'],
    ['a triple-quoted string', 'let text = """\nList.$$\n"""'],
    ['a number', 'let x = 1.$$'],
  ])('is silent in %s', async (_, source) => {
    expect(await getLabels(source)).toEqual([]);
  });

  test('works in the hole of an interpolated string', async () => {
    expect(await getLabels('let text = "a"\nlet line = $"{text.$$}"')).toContain('Length');
  });
});

describe('signature help', () => {
  async function getActiveParameter(source: string) {
    const reply = await engine.request('getSignatureHelp', createFSharpScript(source));
    const active = reply.signatures[reply.activeSignature];
    const parameter = active?.parameters[reply.activeParameter];
    return parameter && active.signature.slice(parameter.start, parameter.end);
  }

  test.each([
    ['System.Math.Pow($$', 'x: float'],
    ['System.Math.Pow(2.0, $$)', 'y: float'],
    ['System.Math.Pow(y = $$2.0, x = 1.0)', 'y: float'],
    ['System.Math.Pow(abs 2.0, $$)', 'y: float'],
    ['type Point(x: int, y: int) = class end\nPoint(1, $$)', 'y: int'],
    ['type Shape = Box of width: int * height: int\nBox(1, $$)', 'height: int'],
    ['Async.RunSynchronously(async { () }, $$)', '?timeout: int'],
    ['List.map $$', "mapping: ('T -> 'U)"],
    ['List.map (abs) $$', "list: 'T list"],
    ['let add (a: int) (b: int) = a + b\nlet sum = add 1 2$$', 'b: int'],
    ['let add (a: int) (b: int) = a + b\nSystem.Math.Abs(add 1 $$)', 'b: int'],
    ['[ 1 ] |> List.filter $$', "predicate: ('T -> bool)"],
    ['let x = 1 + $$', undefined],
  ])('in %j marks %s', async (source, expected) => {
    expect(await getActiveParameter(source)).toBe(expected);
  });
});

describe('symbols', () => {
  const files = {
    'Shapes.fs': 'module Shapes\nlet area (side: int) = side * side\nlet unit = area 1',
    'Program.fs': 'printfn "%d" (Shapes.ar$$ea 2)',
  };

  test('finds a definition in another file', async () => {
    const { symbol } = await engine.request('getSymbol', { files });
    expect(symbol).toMatchObject({
      name: 'area',
      signature: 'area: side: int -> int',
      definition: { path: 'Shapes.fs', line: 2, column: 5, endColumn: 9 },
    });
  });

  test('gives a library symbol its documentation and no definition', async () => {
    const { symbol } = await engine.request('getSymbol', createFSharpScript('System.Math.Sq$$rt 2.0'));
    expect(symbol).toMatchObject({ documentationId: 'M:System.Math.Sqrt(System.Double)', definition: null });
  });

  test('shows the type that a later use gives a function', async () => {
    const script = createFSharpScript(`let sq$$uare x = x * x\n${FILLER}square 1.5`);
    expect((await engine.request('getSymbol', script)).symbol?.signature).toBe('square: x: float -> float');
  });

  test('finds references across files', async () => {
    const { references } = await engine.request('getReferences', { files });
    expect(references.map(({ path, line, column }) => `${path}:${line}:${column}`)).toEqual([
      'Shapes.fs:2:5',
      'Shapes.fs:3:12',
      'Program.fs:1:22',
    ]);
  });
});

describe('rename', () => {
  const rename = (source: string, newName: string) =>
    engine.request('getRenameEdits', createFSharpScript(source), { newName });

  test('changes every use and leaves other symbols of the name', async () => {
    const source = `let to$$tal = 1\n${FILLER}let twice total = total * 2\ntwice total`;
    const { edits } = await rename(source, 'sum');
    expect(applyEdits(source, edits)).toBe(`let sum = 1\n${FILLER}let twice total = total * 2\ntwice sum`);
  });

  test('changes a type and the calls of its constructor', async () => {
    const source = 'type Box() = class end\nlet made: Box = Bo$$x()';
    const { edits } = await rename(source, 'Crate');
    expect(applyEdits(source, edits)).toBe('type Crate() = class end\nlet made: Crate = Crate()');
  });

  test.each([
    ['a library symbol', 'List.ma$$p', 'convert', 'belongs to a library'],
    ['a keyword as the name', 'let co$$unt = 1', 'match', "isn't a valid F# name"],
    ['a duplicate name', 'let fi$$rst = 1\nlet second = 2', 'second', 'would cause an error'],
    ['a name that captures a use', 'let outer = 1\nlet f in$$ner = inner + outer', 'outer', 'change what'],
  ])('refuses %s', async (_, source, newName, reason) => {
    expect(await rename(source, newName)).toMatchObject({
      edits: [],
      error: expect.stringContaining(reason),
    });
  });
});

describe('quick fixes', () => {
  test.each([
    ['a type', 'let text = $$StringBuilder()', 'open System.Text\n\nlet text = StringBuilder()'],
    [
      'an extension method, after the other opens',
      'open System\n\n[| 1 |].$$Any()',
      'open System\nopen System.Linq\n\n[| 1 |].Any()',
    ],
    [
      'a module of the file, after the module',
      'module Units =\n    let metre = 1\nlet x = $$metre',
      'module Units =\n    let metre = 1\nopen Units\n\nlet x = metre',
    ],
  ])('opens the container of %s', async (_, source, expected) => {
    const { fixes } = await engine.request('getQuickFixes', createFSharpScript(source));
    expect(applyEdits(source, fixes[0]!.edits)).toBe(expected);
  });

  test('opens a module of an earlier file', async () => {
    const files = { 'Units.fs': 'module App.Units\nlet furlong = 1', 'Program.fs': 'printfn "%d" $$furlong' };
    const { fixes } = await engine.request('getQuickFixes', { files });
    expect(fixes.map(({ title }) => title)).toEqual(['open App.Units']);
  });
});

test('classifies the names in the requested lines', async () => {
  const lines = [
    'type Point = { Across: int }',
    'let shift (point: Point) =',
    '    let moved = List.sum [ point.Across; 1 ]',
    '    moved',
  ];
  const range = { path: 'Main.fsx', startLine: 2, endLine: 3 };
  const { tokens } = await engine.request('getSemanticTokens', createFSharpScript(lines.join('\n')), range);
  const describeToken = ({ line, column, length, kind }: (typeof tokens)[number]) =>
    `${lines[line - 1]!.slice(column - 1, column - 1 + length)}: ${kind}`;
  expect(tokens.map(describeToken)).toEqual([
    'shift: method',
    'point: parameter',
    'Point: type',
    'moved: local',
    'List: type',
    'sum: method',
    'point: parameter',
    'Across: property',
  ]);
});
