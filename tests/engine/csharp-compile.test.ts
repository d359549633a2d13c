import { describe, expect, test } from 'vitest';

import { createCSharpScript, createSharedEngine, type ProgramInput } from './support';

const engine = createSharedEngine();

async function getErrors(program: ProgramInput) {
  const { errors } = await engine.build(program);
  return errors.map(({ line, code }) => `${line}: ${code}`);
}

describe.each(['6', '7', 'latest'] as const)('a script at language version %s', (langVersion) => {
  const runScript = (content: string) => engine.run(createCSharpScript(content, { langVersion }));

  test('runs the Main method of a class in a namespace', async () => {
    const result = await runScript(
      'namespace App { class Start { static void Main() { Console.Write(new Start()); } } }',
    );
    expect(result.output).toBe('App.Start');
  });

  test('uses an extension class, and prints type names as desktop .NET does', async () => {
    const result = await runScript(`
      static class Names { public static string Describe(this object value) { return value.GetType().FullName; } }
      class Point { }
      Console.Write(new Point().Describe());`);
    expect(result.output).toBe('Point');
  });

  test('shows a bare expression on any line, with or without a semicolon', async () => {
    const result = await runScript(
      [
        'var x = 3;',
        'x',
        'x = 4;',
        'x * x;',
        'if (x > 0) {',
        '  x + 1',
        '}',
        'class A { }',
        'Math.Max(x, 9)',
      ].join('\n'),
    );
    expect([2, 4, 6, 9].map((line) => result.getInlineText(line))).toEqual(['3', '16', '5', '9']);
  });

  test('keeps a span in a top-level variable', async () => {
    const result = await runScript('var digits = "123".AsSpan();\nConsole.Write(digits.Length);');
    expect(result.output).toBe('3');
  });

  test('runs when it is empty', async () => {
    expect((await runScript('// Nothing yet.')).exitCode).toBe(0);
  });
});

describe('a script', () => {
  test('disposes its using declarations in reverse order, and keeps them in reach of Watch', async () => {
    const result = await engine.run(
      createCSharpScript(`using var first = new Log(1);
        using var second = new Log(2);
        Console.Write("body");
        record Log(int Id) : IDisposable { public void Dispose() => Console.Write(Id); }`),
    );
    expect(result.output).toBe('body21');
    expect(result.inlineValues[0]?.watchExpression).toBe('first');
  });

  test('disposes a using declaration when it returns early', async () => {
    const result = await engine.run(
      createCSharpScript(`using var log = new Log();
        if (log != null) return;
        class Log : IDisposable { public void Dispose() => Console.Write("disposed"); }`),
    );
    expect(result.output).toBe('disposed');
  });

  test('awaits an expression in parentheses in an initializer', async () => {
    const result = await engine.run(createCSharpScript('var sum = await (Task.FromResult(2)) + 1;'));
    expect(result.getInlineText(1)).toBe('3');
  });

  test.each(['i * i', 'i * i;', 'i * Math.Abs(i)', 'square\nsquare = 0;'])(
    'shows `%s` in a block, where it could start a declaration',
    async (code) => {
      const result = await engine.run(
        createCSharpScript(`var i = 3; var square = 9;\nif (i > 0) {\n${code}\n}`),
      );
      expect(result.getInlineText(3)).toBe('9');
    },
  );

  test('lets a class use a top-level constant', async () => {
    const result = await engine.run(
      createCSharpScript(
        'const int Size = 3;\nclass Row { public int Length = Size; }\nConsole.Write(new Row().Length);',
      ),
    );
    expect(result.output).toBe('3');
  });

  test('runs a top-level Main method, and takes its exit code', async () => {
    const result = await engine.run(
      createCSharpScript('async Task<int> Main() { await Task.Yield(); return 7; }'),
    );
    expect(result.exitCode).toBe(7);
  });

  test('runs each loaded file once, before its own code', async () => {
    const result = await engine.run({
      files: {
        'Main.csx': '#load "lib\\Greeting.csx"\n#load "lib/names.csx"\nConsole.Write(Greet(new Name()));',
        'lib/greeting.csx': '#load "names.csx"\nstring Greet(Name name) => $"hello {name}";',
        'lib/names.csx': '#load "../Main.csx"\nclass Name { }\nConsole.Write("loaded, ");',
      },
    });
    expect(result.output).toBe('loaded, hello Name');
  });

  test('reports a loaded file that does not exist', async () => {
    expect(await getErrors(createCSharpScript('\n#load "missing.csx"'))).toEqual(['2: TWO003']);
  });

  test('compiles with a byte order mark and Windows line ends', async () => {
    const result = await engine.run(createCSharpScript('\uFEFF#r "System.Xml"\r\nvar x = 2;\r\nx + 1\r\n'));
    expect(result.getInlineText(3)).toBe('3');
  });
});

describe('diagnostics', () => {
  const lines = [
    'using System.Text;',
    'var count = 1;',
    'count++;',
    'Console.WriteLine(count);',
    'int Double(int value) => value * 2;',
    'count = Double(count);',
  ];

  test.each(lines.map((text, index) => [text, index + 1] as const))(
    'deleting the semicolon of `%s` gives an error on its line',
    async (text, line) => {
      const content = lines.join('\n').replace(text, text.slice(0, -1));
      expect((await getErrors(createCSharpScript(content)))[0]).toMatch(new RegExp(`^${line}: CS100[23]`));
    },
  );

  test.each(['var x = 1', 'Console.WriteLine(1)'])('a last `%s` needs its semicolon', async (content) => {
    const { errors } = await engine.build(createCSharpScript(content));
    expect(errors).toMatchObject([{ code: 'CS1002', line: 1, column: content.length + 1 }]);
  });

  test.each([
    ['6', 'var pair = (1, 2);', 'language version to 7.'],
    ['7', 'using var stream = new MemoryStream();', 'language version to latest.'],
  ] as const)('C# %s suggests a higher version for `%s`', async (langVersion, content, advice) => {
    const { errors } = await engine.build(createCSharpScript(content, { langVersion }));
    expect(errors.map(({ message }) => message)).toEqual([expect.stringContaining(advice)]);
  });

  test('curly quotes give no follow-on errors', async () => {
    expect(await getErrors(createCSharpScript('var text = “hi”;'))).toEqual(['1: CS1056', '1: CS1056']);
  });

  test('columns are those of the text as written', async () => {
    const { errors } = await engine.build(createCSharpScript('1 + missing', { langVersion: '6' }));
    expect(errors).toMatchObject([{ code: 'CS0103', column: 5, endColumn: 12 }]);
  });

  test.each([
    ['parentheses', `var x = ${'('.repeat(5000)}1${')'.repeat(5000)};`],
    ['type arguments', `${'List<'.repeat(5000)}int${'>'.repeat(5000)} x;`],
    ['branches', `var x = 1; ${'if (x == 2) x++; else '.repeat(800)}x--;`],
  ])('too deeply nested %s are refused', async (_, content) => {
    expect(await getErrors(createCSharpScript(content))).toEqual(['1: TWO002']);
  });

  test('brackets in a string do not count as nesting', async () => {
    expect(await getErrors(createCSharpScript(`var x = "${'('.repeat(5000)}";`))).toEqual([]);
  });
});

describe('references', () => {
  test('a framework brings those that it depends on', async () => {
    const script = createCSharpScript('#r "twosharp.nativeui.dll"\nvar type = typeof(Twosharp.UI.View);');
    expect(await getErrors(script)).toEqual([]);
  });

  test.each([
    ['using Twosharp.UI;', '#r "Twosharp.UI"'],
    ['var button = new Twosharp.UI.Button();', '#r "Twosharp.UI"'],
    ['using Other.Json;', "can't add packages"],
  ])('the error for `%s` says what can be referenced', async (content, advice) => {
    const { errors } = await engine.build(createCSharpScript(content));
    expect(errors).toMatchObject([{ message: expect.stringContaining(advice) }]);
  });

  test.each(['#r "libs/Other.dll"', '#r "nuget: Other, 1.0.0"', '#:package Other@1.0.0'])(
    '%s is refused',
    async (directive) => {
      expect(await getErrors(createCSharpScript(`\n${directive}\nvar x = 1;`))).toEqual(['2: TWO001']);
    },
  );

  test('an outside reference of a project is refused', async () => {
    const { errors } = await engine.build({ files: { 'A.cs': 'class A { }' }, references: ['Other'] });
    expect(errors).toMatchObject([{ path: 'A.cs', message: expect.stringContaining('"Other"') }]);
  });
});

describe('a project', () => {
  test('reports an error in the file that has it', async () => {
    const { errors } = await engine.build({
      files: {
        'Program.cs': 'Tools.Run();',
        'Tools.cs': 'class Tools {\n static public void Run() { Missing(); } }',
      },
    });
    expect(errors).toMatchObject([{ path: 'Tools.cs', line: 2, code: 'CS0103' }]);
  });

  test('builds without an entry point, unless it is declared executable', async () => {
    const files = { 'A.cs': 'public class A { }' };
    expect(await getErrors({ files })).toEqual([]);
    expect(await getErrors({ files, options: { outputKind: 'executable' } })).toEqual(['1: CS5001']);
  });

  test('has implicit usings at C# 7 only when it asks for them', async () => {
    const program = { files: { 'A.cs': 'class A { List<int> items; }' }, langVersion: '7' } as const;
    expect(await getErrors(program)).toEqual(['1: CS0246']);
    expect(await getErrors({ ...program, options: { implicitUsings: true } })).toEqual([]);
  });

  test('follows its compiler options', async () => {
    const result = await engine.run({
      files: {
        'Program.cs': `#if SAMPLE
          string name = null;
          unsafe { Console.Write($"{name}{typeof(Program).Assembly.GetName().Name} {sizeof(int*) > 0}"); }
          #endif`,
      },
      options: {
        assemblyName: 'Sample',
        defineConstants: ['SAMPLE'],
        nullable: 'enable',
        allowUnsafeBlocks: true,
      },
    });
    expect(result.output).toBe('Sample True');
    expect(result.diagnostics).toMatchObject([{ severity: 'warning', code: 'CS8600' }]);
  });
});
