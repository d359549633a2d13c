import { describe, expect, test } from 'vitest';

import { createCSharpScript, createSharedEngine } from './support';

const engine = createSharedEngine();

const TYPES = `enum Color { Red, Green }
class Pen { public int Width { get; set; } public Color Color; private int ink; public static int Count; public virtual void Draw(int length) { } }
`;

const inMethod = (statements: string) => `class Desk { void Use(Pen pen) {\n${statements}\n} }`;

describe('completion', () => {
  const getItems = async (code: string) =>
    (await engine.request('getCompletions', createCSharpScript(TYPES + code))).items;
  const getLabels = async (code: string) => (await getItems(code)).map(({ label }) => label);

  test('groups overloads under one signature and summary', async () => {
    expect((await getItems('Math.$$')).filter(({ label }) => label === 'Max')).toMatchObject([
      {
        kind: 'method',
        signature: expect.stringContaining('Max('),
        summary: expect.stringContaining('larger'),
        overloadCount: 13,
      },
    ]);
  });

  test('shows the simplest overload of an extension method', async () => {
    const items = await getItems('new List<int>().$$');
    expect(items.find(({ label }) => label === 'Select')?.signature).toBe(
      'IEnumerable<TResult> Select<TResult>(Func<int, TResult> selector)',
    );
  });

  test("takes the summary from the user's own comment", async () => {
    const items = await getItems(
      '/// <summary>Doubles it.</summary>\nint Double(int value) => value * 2;\nDo$$',
    );
    expect(items).toContainEqual(expect.objectContaining({ label: 'Double', summary: 'Doubles it.' }));
  });

  test.each([
    ['extension methods', 'var sizes = new List<int>();\nsizes.$$\nsizes.Add(1);', 'Where', 'Empty'],
    ['accessible instance members', 'new Pen().$$', 'Width', 'ink'],
    ['static members', 'Pen.$$', 'Count', 'Width'],
    ['members behind ?.', 'Pen pen = null; pen?.$$', 'Draw', 'Count'],
    ['members above a declaration', inMethod('pen.$$\nvar next = 1;'), 'Width', 'Console'],
    ['members in an unfinished lambda', 'new[] { "a" }.Where(text => text.$$', 'Length', 'Rank'],
    ['names in an interpolation', 'var total = 1; var text = $"{t$$}";', 'total', 'text'],
    ['parameters and statement keywords', inMethod('$$'), 'foreach', 'namespace'],
    ['modifiers in a class', 'class Desk { $$ }', 'public', 'foreach'],
    ['operator keywords', inMethod('foreach (var size $$'), 'in', 'Console'],
    ['the unassigned members of an initializer', 'var pen = new Pen { Width = 1, $$', 'Color', 'Width'],
    ['attributes by their short name', '[$$]\nclass Desk { }', 'Obsolete', 'Console'],
    ['members to override', 'class Marker : Pen { public override $$ }', 'Draw', 'Width'],
  ])('offers %s', async (_, code, expectedLabel, unexpectedLabel) => {
    const labels = await getLabels(code);
    expect(labels).toContain(expectedLabel);
    expect(labels).not.toContain(unexpectedLabel);
  });

  test.each([
    ['Color color = $$', ['Color.Red', 'Color.Green']],
    [inMethod('switch (pen.Color) { case $$'), ['Color.Red', 'Color.Green']],
    ['List<Pen> pens = new $$', ['List<Pen>']],
  ])('prefers the expected type in `%s`', async (code, expectedLabels) => {
    const preferred = (await getItems(code)).filter(({ isPreferred }) => isPreferred);
    expect(preferred.map(({ label }) => label)).toEqual(expectedLabels);
  });

  test.each(['// Math.$$', 'var text = "Math.$$";', 'var na$$', 'var half = 0.$$'])(
    'is silent in `%s`',
    async (code) => {
      expect(await getLabels(code)).toEqual([]);
    },
  );
});

describe('signature help', () => {
  test.each([
    ['Math.Max(1, $$', 'int val2'],
    ['Math.Max(Math.Abs(1.5$$), 2)', 'double value'],
    ["void Pad(int width = 1, char fill = '.') { }\nPad(fill: $$", "char fill = '.'"],
    ['new List<int>(4$$', 'int capacity'],
  ])('marks the parameter in `%s`', async (code, expectedParameter) => {
    const help = await engine.request('getSignatureHelp', createCSharpScript(code));
    const { signature, parameters } = help.signatures[help.activeSignature]!;
    const { start, end } = parameters[help.activeParameter]!;
    expect(signature.slice(start, end)).toBe(expectedParameter);
  });

  test('ends behind the closing parenthesis', async () => {
    expect(
      (await engine.request('getSignatureHelp', createCSharpScript('Math.Max(1, 2)$$'))).signatures,
    ).toEqual([]);
  });
});

describe('navigation', () => {
  test('finds a definition in another file', async () => {
    const { symbol } = await engine.request('getSymbol', {
      files: { 'Program.cs': 'new Pen().Dr$$aw(1);', 'Pen.cs': TYPES },
    });
    expect(symbol).toMatchObject({
      signature: 'void Draw(int length)',
      definition: { path: 'Pen.cs', line: 2 },
    });
  });

  test('identifies the documentation of a library symbol', async () => {
    const { symbol } = await engine.request('getSymbol', createCSharpScript('new List<int>().A$$dd(1);'));
    expect(symbol).toMatchObject({
      documentationId: 'M:System.Collections.Generic.List`1.Add(`0)',
      definition: null,
    });
  });

  test('finds the references of a member, its overrides and its interface', async () => {
    const { references } = await engine.request('getReferences', {
      files: {
        'A.cs': 'interface IRun { void Run(); }\nclass A : IRun { public virtual void R$$un() { } }',
        'B.cs':
          'class B : A { public override void Run() { } }\nclass C { void Run() { }\nvoid Use(IRun other) => other.Run(); }',
      },
    });
    expect(references.map(({ path, line }) => `${path}:${line}`)).toEqual([
      'A.cs:1',
      'A.cs:2',
      'B.cs:1',
      'B.cs:3',
    ]);
  });
});

describe('rename', () => {
  const rename = (code: string, newName: string) =>
    engine.request('getRenameEdits', createCSharpScript(code), { newName });

  test("covers a record's parameter, its property and a bare expression", async () => {
    const { edits } = await rename('record Box(int Si$$ze);\nvar box = new Box(Size: 1);\nbox.Size', 'Width');
    expect(edits.map(({ line, column, text }) => `${line}:${column} ${text}`)).toEqual([
      '1:16 Width',
      '2:19 Width',
      '3:5 Width',
    ]);
  });

  test.each([
    ['a keyword', 'var a$$ = 1;', 'class', 'valid C# name'],
    ['a library symbol', 'Ma$$th.Abs(1);', 'Numbers', 'outside this project'],
    ['a duplicate', 'var a$$ = 1;\nvar b = 2;', 'b', 'error on line 2'],
    ['a name that would hide it', 'var a$$ = 1;\nint Add(int b) => a + b;', 'b', 'confused'],
  ])('refuses %s', async (_, code, newName, reason) => {
    expect(await rename(code, newName)).toMatchObject({ edits: [], error: expect.stringContaining(reason) });
  });
});

describe('quick fixes', () => {
  test.each([
    ['new $$StringBuilder();', { line: 1, text: 'using System.Text;\n' }],
    [
      'using System;\nnew[] { 1 }.$$ToImmutableArray();',
      { line: 1, column: 14, text: '\nusing System.Collections.Immutable;' },
    ],
    ['#r "Twosharp.UI"\n$$View view;', { line: 2, text: 'using Twosharp.UI;\n' }],
    ['$$View view;', { line: 1, text: '#r "Twosharp.UI"\nusing Twosharp.UI;\n' }],
  ])('imports the name in `%s`', async (code, expectedEdit) => {
    const { fixes } = await engine.request('getQuickFixes', createCSharpScript(code));
    expect(fixes[0]?.edits).toMatchObject([expectedEdit]);
  });
});

test('semantic tokens cover the requested lines', async () => {
  const code = `${TYPES}int Measure(Pen pen) {\nvar width = Math.Abs(pen.Width);\nreturn width; }`;
  const { tokens } = await engine.request('getSemanticTokens', createCSharpScript(code), {
    path: 'Main.csx',
    startLine: 4,
    endLine: 4,
  });
  expect(tokens.map(({ column, kind }) => `${column} ${kind}`)).toEqual([
    '5 local',
    '13 type',
    '18 method',
    '22 parameter',
    '26 property',
  ]);
});
