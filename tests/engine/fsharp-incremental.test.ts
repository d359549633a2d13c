import { describe, expect, test } from 'vitest';

import { createFSharpScript, createSharedEngine, CURSOR, type ProgramInput, type RunResult } from './support';

const engine = createSharedEngine();

/** Long enough to separate what precedes it from what follows it into different units and assemblies. */
const createFiller = (name: string) => `let ${name} = "${'-'.repeat(520)}"\n`;

const FILLER = createFiller('filler');

const summarize = ({ diagnostics, output, inlineValues, runState }: RunResult) => ({
  diagnostics,
  output,
  inlineValues,
  crash: runState && [runState.error, runState.line],
});

/** Builds `before`, then `after`, and checks the second result against a full build. */
async function runEdit(before: string | ProgramInput, after: string | ProgramInput) {
  const toProgram = (source: string | ProgramInput) =>
    typeof source === 'string' ? createFSharpScript(source) : source;
  await engine.run(createFSharpScript('let unrelated = ()'));
  await engine.run(toProgram(before));
  const result = await engine.run(toProgram(after));
  const summary = summarize(result);
  expect(summary).toEqual(summarize(await engine.run({ ...toProgram(after), fullBuild: true })));
  return { ...summary, strategy: result.built.strategy };
}

describe('an edit without new code', () => {
  const source = 'let add a b = a + b + 0\nlet sum = add 1 2 // note\n1 + sum\nfailwith "end"';

  test.each([
    ['a comment', 'note', 'a longer note'],
    ['new lines', 'let sum', '\n(* a\n   b *)\nlet sum'],
    ['the width of a space', 'add 1', 'add    1'],
    ['trailing space', '+ 0', '+ 0   '],
  ])('to %s compiles nothing', async (_, oldText, newText) => {
    expect((await runEdit(source, source.replace(oldText, newText))).strategy).toBe('unchanged');
  });

  test.each([
    ['a space that turns a subtraction into an argument', 'let x = abs 3 - 1', 'let x = abs 3 -1'],
    [
      'indentation',
      'if false then\n    printf "a"\n    printf "b"',
      'if false then\n    printf "a"\nprintf "b"',
    ],
    ['a blank line in a string', 'printf "a\nb"', 'printf "a\n\nb"'],
    ['a comment that opens', 'printf "a"\n// \nprintf "b"\n// *)', 'printf "a"\n(* \nprintf "b"\n// *)'],
    ['a nested comment that opens', '(* a\n*)\nprintf "b"\n// *)', '(* (* a\n*)\nprintf "b"\n// *)'],
    ['a line before __LINE__', 'printf "%s" __LINE__', '\nprintf "%s" __LINE__'],
    [
      'the alignment of the next line',
      'let x = [ abs 1\n          abs 2 ]',
      'let x =   [ abs 1\n          abs 2 ]',
    ],
  ])('compiles for %s', async (_, before, after) => {
    expect((await runEdit(before, after)).strategy).not.toBe('unchanged');
  });
});

describe('an edit to a literal', () => {
  test.each([
    ['a top-level number', 'let x = 5\nprintfn "%d" (x * x)', '5', '120000'],
    ['an operand', 'let scale x = x * 2.5\nscale 2.0', '2.5', '10.25'],
    ['a negative argument', 'let twice (x: int) = x + x\ntwice -3', '-3', '-40'],
    ['a record field', 'type P = { X: int }\n{ X = 7 }', '7', '0'],
    ['the text of a format string', 'printfn "Total: %d" 3', 'Total', 'Grand total'],
  ])('patches %s', async (_, source, oldText, newText) => {
    expect((await runEdit(source, source.replace(oldText, newText))).strategy).toBe('literalPatch');
  });

  test.each([
    ['a folded operand', 'let x = 4 / 2', '2', '1'],
    ['a converted operand', 'let x = int (byte 200)', '200', '300'],
    ['the bound of a range', 'for i in 1 .. 4 do printf "%d" i', '1', '2'],
    ['an item of an array', '[| 1; 2; 3 |]', '3', '4'],
    [
      'an item of a parameter array',
      'type M =\n    static member Sum([<System.ParamArray>] items: int[]) = Array.sum items\nM.Sum(1, 2, 3, 4, 5, 6, 7)',
      '7',
      '4',
    ],
    ['a constant', '[<Literal>]\nlet Limit = 3\nprintfn "%d" Limit', '3', '4'],
    ['an inline function', 'let inline grow x = x + 3\ngrow 1', '3', '4'],
    ['a pattern', 'match abs 3 with\n| 5 -> "five"\n| _ -> "other"', '5', '3'],
    ['a format specifier', 'printfn "%d" 3', '%d', '%s'],
    ['a number out of range', 'let x = 3', '3', '3000000000'],
    ['the type of a number', 'let x = 3\nx / 2', '3', '3.0'],
  ])('compiles for %s', async (_, source, oldText, newText) => {
    expect((await runEdit(source, source.replace(oldText, newText))).strategy).not.toBe('literalPatch');
  });

  test('compiles for a constant of an earlier project file', async () => {
    const createProject = (size: number) => ({
      files: {
        'A.fs': `module A\nlet size = ${size}\nlet ready = [ size ]`,
        'B.fs': 'printf "%A" (A.size, A.ready)',
      },
    });
    expect((await runEdit(createProject(3), createProject(4))).output).toBe('(4, [4])');
  });

  test('restores a literal that an earlier edit patched', async () => {
    const createScript = (first: number, second: number) =>
      createFSharpScript(`let a = ${first}\nlet b = ${second}\nprintf "%d %d" a b`);
    await engine.run(createScript(1, 2));
    await engine.run(createScript(3, 2));
    expect((await engine.run(createScript(1, 4))).output).toBe('1 4');
  });
});

describe('an edit after other declarations', () => {
  test.each([
    [
      'types and private values',
      'type P = { X: int }\nlet private p = { X = 1 }',
      'printf "%A" { p with X = 2 }',
    ],
    ['an anonymous record', 'let inline make x = {| A = x |}', 'printf "%A %A" (make 1) {| B = 2 |}'],
    ['a mutable value', 'let mutable count = 1', 'count <- count + 1\nprintf "%d" count'],
    [
      'a static field',
      'type C() =\n    static let seed = 3\n    static member Seed = seed',
      'printf "%d" C.Seed',
    ],
    ['an entry point', 'printf "top"', '[<EntryPoint>]\nlet main _ =\n    printf "main"\n    0'],
    ['a warning before an error', 'let first (Some x) = x', 'missing'],
  ])('reuses %s', async (_, start, ending) => {
    const before = `${start}\n${FILLER}ignore filler\n`;
    expect((await runEdit(before, `${start}\n${FILLER}${ending}\n`)).strategy).toBe('partial');
  });

  test.each([
    ['a use that decides an earlier type', 'let half x = x / x', 'let y: float = half 2\nprintf "%A" y'],
    [
      'a use that decides a collection',
      'let items = ResizeArray()',
      'items.Add 1\nprintf "%O" (items.GetType())',
    ],
    [
      'a use that decides a member',
      'type C() =\n    member _.Add(a, b) = a + b',
      'printf "%s" (C().Add("a", "b"))',
    ],
    [
      'an error that aborts the check',
      "let f () =\n    let gap = System.String(' ', rows.Length)\n    [ for row in rows do gap + row + gap ]",
      'f ()',
    ],
    ['a duplicate', 'let x = 1', 'let x = 2'],
    ['a module named like a type', 'type T = A', 'module T =\n    let a = A\nprintf "%A" T.a'],
    [
      'an extension of a type',
      'type T = A',
      'type T with\n    member _.N = 1\nprintf "%b" (isNull (typeof<T>.GetProperty "N"))',
    ],
    ['a value restriction', 'let x = 1', 'let cell = ref []'],
    ['code after the entry point', `[<EntryPoint>]\nlet main _ = 0 // ${'-'.repeat(420)}`, 'let late = 1'],
  ])('means what the whole file means, with %s', async (_, start, ending) => {
    await runEdit(`${start}\n${FILLER}`, `${start}\n${FILLER}${ending}\n`);
  });

  test("reports a function named like an earlier value's accessor as a duplicate", async () => {
    const { errors } = await engine.build(createFSharpScript(`let p = [ 1 ]\n${FILLER}let get_p () = [ 2 ]`));
    expect(errors).toMatchObject([{ code: 'FS0037' }]);
  });

  test('suspends a thread that waits inside an earlier function', async () => {
    const start = [
      'open System.Threading',
      'let play (name: string) (own: AutoResetEvent) (other: AutoResetEvent) =',
      '    for _ in 1 .. 2 do',
      '        own.WaitOne() |> ignore',
      '        printf "%s" name',
      '        other.Set() |> ignore',
      `${FILLER}let ping, pong = new AutoResetEvent(true), new AutoResetEvent(false)`,
      'Thread(fun () -> play "a" ping pong).Start()',
      'play "b" pong ping',
    ].join('\n');
    expect((await runEdit(start, `${start}\nprintf "!"`)).output).toBe('abab!');
  });

  test("keeps a declaration that shadows one of the module's namespace", async () => {
    const createProject = (ending: string) => ({
      files: {
        'A.fs': 'namespace App\n[<AutoOpen>]\nmodule A =\n    let name = "namespace"',
        'B.fs': `module App.B\nlet name = "module"\n${FILLER}${ending}`,
      },
    });
    const result = await runEdit(createProject('ignore name'), createProject('printf "%s" name'));
    expect([result.strategy, result.output]).toEqual(['partial', 'module']);
  });

  test('links the last file of a large project to the assembly of the earlier ones', async () => {
    const createProject = (size: number, ending: string) => ({
      files: {
        'A.fs': [
          'module internal A',
          `// ${'-'.repeat(6000)}`,
          'type Color = Red = 1',
          'type Shape() =',
          '    abstract Area: int',
          `    default _.Area = ${size}`,
          'let mutable count = 0',
          'let describe (shape: Shape) = {| Area = shape.Area |}',
          'let fail () : int = failwith "failed"',
        ].join('\n'),
        'B.fs': [
          'type private Square() =',
          '    inherit A.Shape()',
          'A.count <- A.count + 1',
          'let private color = A.Color.Red',
          'printf "%b" (A.describe (Square()) = {| Area = 4 |})',
          ending,
        ].join('\n'),
      },
    });
    const result = await runEdit(createProject(4, ''), createProject(4, 'let late = A.fail ()'));
    expect(result).toMatchObject({ strategy: 'partial', output: 'true', crash: [expect.any(String), 9] });

    await engine.run(createProject(5, 'let late = A.fail ()'));
    expect((await engine.run(createProject(4, 'printf "!"'))).output).toBe('true!');
  });

  test('reports an error before the rest of the file is checked', async () => {
    const result = await engine.build(createFSharpScript(`let x = missing\n${FILLER}let y = absent\n`));
    expect(result.getMessages('diagnostics')).toMatchObject([{ diagnostics: [{ line: 1 }] }]);
    expect(result.errors).toHaveLength(2);
  });
});

describe('an edit before other declarations', () => {
  const createScript = (start: string, ending: string) =>
    `${start}\n${FILLER}${ending}\n${createFiller('end1')}`;

  /** The class of a closure gets a new name whenever it is compiled. */
  const PRINT_CLOSURE_NAME = 'printf "%O " (fun () -> ())';

  test.each([
    ['a function body', 'let f x = x + 1', 'let f x =\n    x + 2 + 4', 'f 3'],
    ['a method body', 'type C() =\n    member _.M = 1', 'type C() =\n    member _.M = 4 + 5', 'C().M'],
    ['a nested module', 'module M =\n    let x = 1', 'module M =\n    let y = 8\n    let x = y + 1', 'M.x'],
    ['an unused value', 'let x = 9', 'let unused = "a"\nlet x = 9', 'x'],
  ])('to %s does not compile them', async (_, before, after, expression) => {
    const ending = `${PRINT_CLOSURE_NAME}\nprintf "%d" (${expression})`;
    const [closureName] = (await engine.run(createFSharpScript(createScript(before, ending)))).output.split(
      ' ',
    );
    await engine.run(createFSharpScript(createScript(`${before} + missing`, ending)));
    expect((await engine.run(createFSharpScript(createScript(after, ending)))).output).toBe(
      `${closureName} 9`,
    );
  });

  test.each([
    ['an inferred type', 'let f () = 1', 'let f () = "a"', 'printf "%A" (f ())'],
    ['an arity', 'let f a b = a + b + 0', 'let f (a: int) = (+) a', 'printf "%d" (f 1 2)'],
    ['a tail call', 'let f (x: int) = x', 'let f x = List.length [ x + 1 ]', 'let g x = f x\ng 1'],
    ['an inline body', 'let inline f x = x + x', 'let inline f x = x + x + x', 'printf "%d" (f 1)'],
    ['a moved inline body', 'let inline f x = x + x', 'ignore 1\nlet inline f x = x + x', 'f 1'],
    ['a shadowing name', 'let a = 1', 'let a = 1\nlet max _ _ = 0', 'printf "%d" (max 1 2)'],
    ['a shadowing operator', 'let a = 1', 'let a = 1\nlet (+) _ _ = 0', 'printf "%d" (1 + 2)'],
    ['an open declaration', 'let a = 1', 'let a = 1\nopen Checked', 'printf "%d" (2147483647 + a)'],
    ['a warning and a crash that move', 'let a = 1', 'let a =\n    abs 1', 'let f Abc = Abc / 0\nf 1'],
    [
      'a match failure that moves',
      'let a = 1',
      'let a =\n    abs 1',
      'try (match a with 2 -> ()) with MatchFailureException(_, line, _) -> printf "%d" line',
    ],
  ])('gives the result of a full build, with %s', async (_, before, after, ending) => {
    await runEdit(createScript(before, ending), createScript(after, ending));
  });

  test('keeps apart the data of two arrays that were compiled on the same line', async () => {
    const ending = `// ${'-'.repeat(250)}\nlet b = [| 5; 6; 7; 8; 9; 0 |]\nprintf "%A" (a, b)`;
    const result = await runEdit(
      `let a = [| abs 1 |] ${ending}`,
      `let a =\n    [| 1; 2; 3; 4; 5; 6 |] ${ending}`,
    );
    expect(result.output).toContain('4; 5; 6');
  });

  test('suggests and completes a name that was added before reused code', async () => {
    const createEdited = (ending: string) =>
      createFSharpScript(createScript('let a = 1\nlet amount = 2', ending));
    await engine.run(createFSharpScript(createScript('let a = 1', 'a')));
    await engine.run(createEdited('a'));
    const { items } = await engine.request('getCompletions', createEdited(`am${CURSOR}`));
    expect(items.map(({ label }) => label)).toContain('amount');
    expect((await engine.build(createEdited('amuont'))).errors[0].message).toContain('amount');
  });

  test('colours and navigates code that has moved', async () => {
    const ending = 'let twice number = number * 2';
    await engine.run(createFSharpScript(`${createScript('let a = 1', ending)}twice a`));
    const source = createScript('let a =\n    abs 1', ending);
    await engine.run(createFSharpScript(`${source}twice a`));
    const moved = createFSharpScript(`${source}tw${CURSOR}ice a`);
    const { tokens } = await engine.request('getSemanticTokens', moved, { startLine: 4, endLine: 4 });
    expect(tokens).toContainEqual({ line: 4, column: 11, length: 6, kind: 'parameter' });
    const { references } = await engine.request('getReferences', moved);
    expect(references.map(({ line }) => line)).toEqual([4, 6]);
  });

  test('does not compile the later files of a project, which may refer to its fields', async () => {
    const createProject = (value: string) => ({
      files: {
        'A.fs': `module A\n${value}\n// ${'-'.repeat(6000)}`,
        'B.fs': `${PRINT_CLOSURE_NAME}\nprintf "%d" (System.Threading.Interlocked.Increment &A.count)`,
      },
    });
    const [closureName] = (await engine.run(createProject('let mutable count = 1'))).output.split(' ');
    expect((await engine.run(createProject('\nlet mutable count = abs 8'))).output).toBe(`${closureName} 9`);
  });

  test('turns a constant of an earlier file into a computed value', async () => {
    const createProject = (value: string) => ({
      files: { 'A.fs': `module A\nlet width = ${value}`, 'B.fs': 'printf "%d" A.width' },
    });
    expect((await runEdit(createProject('40'), createProject('max 40 50'))).output).toBe('50');
  });

  test('keeps the values of later lines while the edited code gains many of its own', async () => {
    const createEdited = (count: number) =>
      createScript(`let f () =\n${'    let a = abs 1\n'.repeat(count)}    a`, 'let b = f ()');
    await engine.run(createFSharpScript(createEdited(1)));
    await engine.run(createFSharpScript(createEdited(2)));
    const result = await engine.run(createFSharpScript(createEdited(70)));
    expect([result.getInlineText(71), result.getInlineText(74)]).toEqual(['1', '1']);
  });
});

describe('an edit between other declarations', () => {
  const createScript = (line: string) =>
    `let a = 1\nlet rec b () = 2\n${line}\nprintf "d"\nprintf "e" // *)\nprintf "f"\n`;

  test.each([
    ['continues the one before it', 'and c () = 3'],
    ['opens a comment that a later one closes', '(* note'],
    ['has a syntax error', 'let c = (3'],
    ['has an indentation error', 'let c ='],
  ])('is parsed as in the whole file when it %s', async (_, line) => {
    await runEdit(createScript('let c = 3'), createScript(line));
  });

  test('is parsed as in the whole file when it indents the first one', async () => {
    const source = createScript('let c = 3\nlet d = 4\nlet e = 5');
    await runEdit(source, ` ${source}`);
  });
});
