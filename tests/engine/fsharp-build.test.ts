import { describe, expect, test } from 'vitest';

import { createFSharpScript, createSharedEngine, type ProgramInput } from './support';

const engine = createSharedEngine();

const runScript = (source: string, rest?: Partial<ProgramInput>) =>
  engine.run(createFSharpScript(source, rest));

describe('scripts', () => {
  test('show the values of bindings and bare expressions, without a warning', async () => {
    const result = await runScript('let sq x = x * x\nsq 4\nlet five = 5\nfive = 5\n"a", 1');
    expect(result.diagnostics).toEqual([]);
    expect([2, 3, 4, 5].map((line) => result.getInlineText(line))).toEqual(['16', '5', 'true', '("a", 1)']);
  });

  test.each([
    ['is empty', '', ''],
    ['has only a comment', '// nothing\n', ''],
    ['starts with a module', 'module Tools.Text\nprintfn "run"', 'run\n'],
    ['starts with a namespace', 'namespace Tools\nmodule Text =\n    printfn "run"', 'run\n'],
    [
      'has an entry point',
      'printf "top "\n[<EntryPoint>]\nlet main _ =\n    printfn "main"\n    0',
      'top main\n',
    ],
    ['has a byte order mark and CRLF', '\uFEFFlet x = 1\r\nprintfn "%d" x\r\n', '1\n'],
    [
      'has a shebang and double semicolons',
      '#!/usr/bin/env -S dotnet fsi\nlet x = 1;;\nprintfn "%d" x;;',
      '1\n',
    ],
    ['ends its lines with CR', 'let x = 1\rprintfn "%d" x\r', '1\n'],
    ['tests INTERACTIVE', '#if INTERACTIVE\nprintfn "script"\n#endif', 'script\n'],
    ['reads the source directory', 'printfn "%s" __SOURCE_DIRECTORY__', '/project\n'],
  ])('run when the file %s', async (_, source, output) => {
    const result = await runScript(source);
    expect(result.diagnostics).toEqual([]);
    expect([result.output, result.exitCode]).toEqual([output, 0]);
  });

  test('define a name again after double semicolons, as F# Interactive does', async () => {
    const source =
      'let power x = x * x;;\nlet nine = power 3;;\nlet power x = x * x * x;;\n#r "System.Xml"\npower nine;;';
    const result = await runScript(source);
    expect([result.diagnostics, result.getInlineText(5)]).toEqual([[], '729']);
    expect((await runScript('let x = 1\nlet x = 2;;')).errors).toMatchObject([{ code: 'FS0037' }]);
  });

  test('run each loaded file once, in order', async () => {
    const files = {
      'Main.fsx': '#load "lib/Twice.fsx" "lib/Base.fs"\nprintfn "%d" (Twice.value + Base.value)',
      'lib/Twice.fsx': '#load "Base.fs"\nprintf "twice "\nlet value = 2 * Base.value',
      'lib/Base.fs': 'module Base\nprintf "base "\nlet value = 1',
      'Other.fsx': 'this is not loaded',
    };
    expect((await engine.run({ files, entryPath: 'Main.fsx' })).output).toBe('base twice 3\n');
  });

  test('use a bundled framework through #r', async () => {
    const result = await runScript(
      '#r "Twosharp.Drawing"\nprintfn "%s" typeof<Twosharp.Drawing.Bitmap>.Name',
    );
    expect(result.output).toBe('Bitmap\n');
  });

  test.each([
    ['a package', '#r "nuget: FSharp.Data"', 'TWO001'],
    ['an outside assembly', '#r "lib/Other.dll"', 'TWO001'],
    ['a missing file', '#load "Missing.fsx"', 'TWO003'],
  ])('refuse %s at its directive', async (_, directive, code) => {
    expect((await runScript(`// first\n${directive}`)).errors).toMatchObject([{ line: 2, code }]);
  });
});

describe('projects', () => {
  const library =
    'module Shapes\nprintfn "initialized"\nlet mutable scale = 2\nlet area side = side * side * 1';

  test('compile in the order given and return the exit code', async () => {
    const main = '[<EntryPoint>]\nlet main _ =\n    printfn "%d" (Shapes.area 3)\n    7';
    const result = await engine.run({ files: { 'Shapes.fs': library, 'Program.fs': main } });
    expect(result.exitCode).toBe(7);
    expect(result.output).toContain('9\n');
    const reversed = await engine.build({
      files: { 'Program.fs': `module P\n${main}`, 'Shapes.fs': library },
    });
    expect(reversed.errors).toContainEqual(expect.objectContaining({ path: 'Program.fs', code: 'FS0039' }));
  });

  test('initialize an earlier file when its value is first used, as desktop .NET does', async () => {
    const main = 'printfn "start"\nprintfn "%d" (System.Threading.Interlocked.Increment &Shapes.scale)';
    const result = await engine.run({ files: { 'Shapes.fs': library, 'Program.fs': main } });
    expect(result.output).toBe('start\ninitialized\n3\n');
  });

  test('hide what a signature file omits', async () => {
    const files = { 'Shapes.fsi': 'module Shapes\nval area: side: int -> int', 'Shapes.fs': library };
    const result = await engine.run({ files: { ...files, 'Program.fs': 'printfn "%d" (Shapes.area 2)' } });
    expect(result.output).toContain('4\n');
    const hidden = await engine.build({ files: { ...files, 'Program.fs': 'printfn "%d" Shapes.scale' } });
    expect(hidden.errors).toMatchObject([{ path: 'Program.fs', code: 'FS0039' }]);
  });

  test('warn about a discarded value, and still show it', async () => {
    const result = await engine.run({ files: { 'Program.fs': '1 + 2' } });
    expect(result.diagnostics).toMatchObject([{ severity: 'warning', code: 'FS0020' }]);
    expect(result.getInlineText(1)).toBe('3');
  });

  test('build as a library without an entry point', async () => {
    const files = { 'Shapes.fs': 'namespace Shapes\ntype Square = { Side: int }' };
    const result = await engine.run({ files, options: { outputKind: 'library' } });
    expect([result.diagnostics, result.exitCode]).toEqual([[], 0]);
  });

  test('take their options', async () => {
    const source =
      '#if EXTRA && COMPILED\nprintfn "%s" (System.Reflection.Assembly.GetExecutingAssembly().GetName().Name)\n#endif';
    const options = { defineConstants: ['EXTRA'], assemblyName: 'Shop' };
    expect((await engine.run({ files: { 'Program.fs': source }, options })).output).toBe('Shop\n');
  });

  test('check nullness when it is enabled', async () => {
    const files = { 'Program.fs': 'let getLength (text: string | null) = text.Length' };
    const result = await engine.build({ files, options: { nullable: 'enable' } });
    expect(result.diagnostics).toMatchObject([{ severity: 'warning', code: 'FS3261' }]);
  });
});

describe('diagnostics', () => {
  test('have the range and text of the compiler', async () => {
    expect((await runScript('let total = 1\nlet twice = totl * 2')).diagnostics).toEqual([
      {
        path: 'Main.fsx',
        line: 2,
        column: 13,
        endLine: 2,
        endColumn: 17,
        severity: 'error',
        code: 'FS0039',
        message: expect.stringMatching(/'totl' is not defined.*total/s),
      },
    ]);
  });

  test('obey #nowarn only while the file has it', async () => {
    const source = 'let first (Some value) = value';
    expect((await runScript(`#nowarn "25"\n${source}`)).diagnostics).toEqual([]);
    expect((await runScript(`\n${source}`)).diagnostics).toMatchObject([{ code: 'FS0025' }]);
  });

  test('name the version that newer syntax needs', async () => {
    expect((await runScript('printfn "%d" 4', { langVersion: '4' })).output).toBe('4\n');
    const { errors } = await runScript('printfn $"{4}"', { langVersion: '4' });
    expect(errors).toMatchObject([{ code: 'FS3350', message: expect.stringContaining('version to latest') }]);
  });

  test('report code that is nested too deeply, and the next build works', async () => {
    const { errors } = await runScript(`let y = 1\nlet x = ${'abs ('.repeat(2000)}1${')'.repeat(2000)}`);
    expect(errors).toMatchObject([{ code: 'TWO002' }]);
    expect((await runScript('1 + 1')).getInlineText(1)).toBe('2');
  });
});

test('compiles a function of 400 statements', async () => {
  const source = `let mutable count = 0\nlet run () =\n${'    count <- count + 1\n'.repeat(400)}    count\nrun ()`;
  expect((await runScript(source)).getInlineText(404)).toBe('400');
});

test('compiles a list of 2,000 items', async () => {
  const items = Array.from({ length: 2000 }, (_, index) => index);
  expect((await runScript(`let items = [ ${items.join('; ')} ]\nList.sum items`)).getInlineText(2)).toBe(
    '1999000',
  );
});
