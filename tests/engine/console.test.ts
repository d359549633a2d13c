import { describe, expect, it } from 'vitest';

import { createCSharpScript, createFSharpScript, createSharedEngine } from './support';

const engine = createSharedEngine();

let projectCount = 0;

/** Each program is a project of its own, so that it reads no other test's recorded input. */
const runCSharp = (source: string, input?: (string | null)[]) =>
  engine.run(createCSharpScript(source, { projectId: `project-${++projectCount}` }), input);

describe('output', () => {
  it('carries its colours and stream', async () => {
    const result = await runCSharp(`
      Console.ForegroundColor = ConsoleColor.Black;
      Console.BackgroundColor = ConsoleColor.Red;
      Console.Write("a");
      Console.ResetColor();
      Console.Error.Write("b");
      Console.Write("c\\0é😀");`);
    expect(result.getMessages('console')).toEqual([
      { type: 'console', text: 'a', foreground: 0, background: 12 },
      { type: 'console', text: 'b', stream: 'error' },
      { type: 'console', text: 'c\0é😀' },
    ]);
  });

  it('is cleared by Console.Clear', async () => {
    const { messages } = await runCSharp('Console.Write("old"); Console.Clear(); Console.Write("new");');
    const consoleMessages = messages.filter(({ type }) => type.startsWith('console'));
    expect(consoleMessages.slice(-2)).toEqual([{ type: 'consoleCleared' }, { type: 'console', text: 'new' }]);
  });

  it('follows and moves the cursor', async () => {
    const source =
      'Console.Write("a\\nb\\ncd"); Console.CursorTop--; Console.Write(Console.GetCursorPosition());';
    expect((await runCSharp(source)).output).toBe('a\nb\ncd\u001b[2;3H(2, 1)');
  });

  it('streams while the program sleeps', async () => {
    const written = engine.waitForMessage('console');
    void runCSharp('Console.Write("early"); Thread.Sleep(600_000);');
    expect((await written).text).toBe('early');
  });

  it('of ten thousand lines arrives whole', async () => {
    const { output } = await runCSharp('for (var i = 0; i < 10000; i++) Console.WriteLine(i);');
    expect(output).toBe(Array.from({ length: 10000 }, (_, index) => `${index}\n`).join(''));
  });
});

describe('the exit code', () => {
  it.each([
    ['void Main', 'static void Main() { Environment.ExitCode = 3; }'],
    ['int Main', 'static int Main(string[] args) => args.Length + 3;'],
    ['async Task Main', 'static async Task Main() { await Task.Delay(1); Environment.ExitCode = 3; }'],
    ['async Task<int> Main', 'static async Task<int> Main() { await Task.Delay(1); return 3; }'],
  ])('comes from %s', async (_, main) => {
    expect((await engine.run({ files: { 'Program.cs': `class Program { ${main} }` } })).exitCode).toBe(3);
  });

  it('comes from Environment.Exit, which runs no finally block', async () => {
    const result = await runCSharp(
      'try { Console.Write("a"); Environment.Exit(3); } finally { Console.Write("b"); }',
    );
    expect(result).toMatchObject({ output: 'a', exitCode: 3 });
  });

  it("comes from F#'s exit", async () => {
    const result = await engine.run(createFSharpScript('printf "a"\nif true then exit 3\nprintf "b"'));
    expect(result).toMatchObject({ output: 'a', exitCode: 3 });
  });
});

describe('input', () => {
  const GUESSING_GAME = `
    var secret = new Random().Next(1_000_000);
    var startTime = DateTime.Now.Ticks;
    while (true)
    {
        Console.WriteLine($"{secret} {startTime}");
        try { if (int.Parse(Console.ReadLine()) == secret) break; }
        catch { Console.WriteLine("caught"); }
    }
    Console.WriteLine("won");`;

  it('continues a program with the same random numbers and clock, and repeats no output', async () => {
    const result = await runCSharp(GUESSING_GAME, ['-1']);
    const [prompt] = result.output.split('\n');
    await engine.resume({ type: 'consoleInput', text: prompt!.split(' ')[0]! });
    expect(result.output).toBe(`${prompt}\n${prompt}\nwon\n`);
    expect(result.getMessages('inputConsumed')).toHaveLength(2);
  });

  it('is reused after an edit, with the same random numbers, until it is cleared', async () => {
    const createProgram = (label: string) =>
      createCSharpScript(`Console.Write($"${label} {Console.ReadLine()} {Random.Shared.Next()}");`, {
        projectId: 'edited',
      });
    const { output } = await engine.run(createProgram('first'), ['Ada']);
    expect((await engine.run(createProgram('second'))).output).toBe(output.replace('first', 'second'));
    expect(await engine.resume({ type: 'rerun', clearInput: true })).toMatchObject({
      type: 'inputRequested',
    });
  });

  it.each([
    [
      'Main.csx',
      'var pick = Enumerable.Range(0, 1000).Shuffle().First();\nConsole.Write($"{pick} ");\nConsole.ReadLine();\nConsole.Write(pick);',
    ],
    [
      'Main.fsx',
      'let pick = List.randomChoice [ 0 .. 999 ]\nprintf "%d " pick\nstdin.ReadLine() |> ignore\nprintf "%d" pick',
    ],
  ])("keeps a library's random choice in %s", async (path, source) => {
    const { output } = await engine.run({ projectId: path, files: { [path]: source } }, ['']);
    expect(output).toMatch(/^(\d+) \1$/);
  });

  it('serves Read and ReadKey', async () => {
    const result = await runCSharp(
      'Console.Write($"{Console.ReadKey().Key} {Console.ReadKey().Key} {Console.Read()} {Console.ReadLine()}");',
      ['y', '', 'abc'],
    );
    expect(result.output).toBe('Y Enter 97 bc');
    expect(result.getMessages('inputRequested').map(({ kind }) => kind)).toEqual(['key', 'key', 'line']);
  });

  it.each([
    ['ReadLine', 'while (Console.ReadLine() is { } line) Console.WriteLine(line);'],
    ['ReadToEnd', 'Console.Write(Console.In.ReadToEnd());'],
    ['Peek and Read', 'while (Console.In.Peek() >= 0) Console.Write((char)Console.Read());'],
    ['the standard stream', 'Console.Write(new StreamReader(Console.OpenStandardInput()).ReadToEnd());'],
  ])('ends for %s', async (_, source) => {
    expect(await runCSharp(source, ['a', '', 'b', null])).toMatchObject({ output: 'a\n\nb\n', exitCode: 0 });
  });

  it('can be read again after its end', async () => {
    const result = await runCSharp('Console.Write(Console.ReadLine() ?? Console.ReadLine());', [null, 'a']);
    expect(result.output).toBe('a');
  });

  it('ends at the same point in the next run', async () => {
    await runCSharp('Console.In.ReadToEnd();', ['a', null]);
    expect(await engine.resume({ type: 'rerun' })).toMatchObject({ type: 'entryPointReturned' });
  });

  it.each([
    ['sleeps', 'Thread.Sleep(1);'],
    ['awaits', 'await Task.Delay(1);'],
    ['spins', ''],
  ])('reaches a running loop that polls KeyAvailable and %s, also in a replay', async (_, wait) => {
    const result = await runCSharp(`var pollCount = 0;
      while (!Console.KeyAvailable) { if (++pollCount == 60) Console.Write("running "); ${wait} }
      Console.Write($"{Console.ReadKey(true).Key} {pollCount} ");
      Console.Write(Console.ReadLine() + pollCount);`);
    await expect.poll(() => result.output, { timeout: 60_000 }).toBe('running ');
    await engine.resume({ type: 'consoleInput', text: '↑' });
    await engine.resume({ type: 'consoleInput', text: '' });
    expect(result.output).toMatch(/^running UpArrow (\d+) \1$/);
  });

  it('is not recorded while the program polls', async () => {
    await runCSharp('while (!Console.KeyAvailable) Thread.Sleep(1);', ['a']);
    const { messages } = await engine.run(
      createCSharpScript('Console.ReadLine();', { projectId: `project-${projectCount}` }),
    );
    expect(messages.at(-1)).toEqual({ type: 'inputRequested', kind: 'line' });
  });

  it('is waited for, with a notice, by a poll that cannot be suspended', async () => {
    const source = 'lock ("gate") while (!Console.KeyAvailable) { }\nConsole.Write(Console.ReadKey().Key);';
    expect((await runCSharp(source, ['a'])).output).toMatch(/Waiting for a key.*\nA$/);
  });

  it('reaches a reader inside a task', async () => {
    const source =
      'try { Console.Write(await Task.Run(Console.ReadLine)); } catch { Console.Write("caught"); }';
    expect((await runCSharp(source, ['Ada'])).output).toBe('Ada');
  });

  it('reaches an F# async computation', async () => {
    const source =
      'async {\n  do! Async.Sleep 1\n  try printf "%s" (stdin.ReadLine()) with _ -> printf "caught" } |> Async.RunSynchronously';
    expect((await engine.run(createFSharpScript(source, { projectId: 'async' }), ['Ada'])).output).toBe(
      'Ada',
    );
  });

  it('lets timers run while the program waits, and keeps their effects', async () => {
    const result = await runCSharp(`var ticks = 0;
      var timer = new Timer(_ => { if (ticks < 3) Console.Write(++ticks); }, null, 10, 10);
      Console.ReadLine();
      Console.Write($" after {ticks}");`);
    await expect.poll(() => result.output, { timeout: 60_000 }).toBe('123');
    await engine.resume({ type: 'consoleInput', text: '' });
    expect(result.output).toBe('123 after 3');
  });

  it('repeats no call to the app, and reuses its reply', async () => {
    const requested = engine.waitForMessage('programMessage');
    const pendingResult = runCSharp(
      `var run = Type.GetType("Twosharp.Hosting.ProgramRun, Twosharp.Hosting").GetProperty("Current").GetValue(null);
      var call = (Task<string>)run.GetType().GetMethod("CallAsync").Invoke(run, ["device", "request"]);
      var reply = await call;
      Console.Write(Console.ReadLine() + " " + reply);`,
      ['Ada'],
    );
    await engine.send({
      type: 'programEvent',
      channel: 'device',
      payload: 'reply',
      callId: (await requested).callId,
    });
    const result = await pendingResult;
    expect(result.output).toBe('Ada reply');
    expect(result.getMessages('programMessage')).toHaveLength(1);
  });
});
