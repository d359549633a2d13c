import { createHash } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createCSharpScript, createFSharpScript, createSharedEngine } from './support';

const engine = createSharedEngine();
const runCSharp = (source: string) => engine.run(createCSharpScript(source));

describe('each run', () => {
  it('starts with fresh statics, culture, environment, console and files', async () => {
    const result = await runCSharp(`
      Console.Write($"{++Counter.Value} {1.5} {Environment.GetEnvironmentVariable("NAME")}{AppContext.GetData("key")} {Console.ForegroundColor} ");
      Console.Write($"{File.Exists("a.txt")} {File.Exists("/tmp/b.txt")} {Directory.GetCurrentDirectory()}");
      System.Globalization.CultureInfo.DefaultThreadCurrentCulture = new("de-DE");
      System.Globalization.CultureInfo.CurrentCulture = new("fr-FR");
      Environment.SetEnvironmentVariable("NAME", "set");
      Console.ForegroundColor = ConsoleColor.Red;
      AppContext.SetData("key", 1);
      Console.SetOut(TextWriter.Null);
      File.WriteAllText("a.txt", "");
      File.WriteAllText("/tmp/b.txt", "");
      Directory.SetCurrentDirectory("/tmp");
      class Counter { public static int Value; }`);
    await engine.resume({ type: 'rerun' });
    expect(result.output).toBe('1 1.5  Gray False False /project');
  });

  it('starts without the irreversible changes that the previous run made to the process', async () => {
    const result = await runCSharp(`new Mutex(true, "single-instance", out var isNew);
      Console.Write($"{isNew} {AppContext.TryGetSwitch("feature", out _)}");
      AppContext.SetSwitch("feature", true);`);
    await engine.resume({ type: 'rerun' });
    expect(result.output).toBe('True False');
  });

  it("ends the previous run's timers and tasks", async () => {
    await runCSharp(`
      var timer = new Timer(_ => Console.Write("timer"), null, 1, 1);
      Task.Run(async () => { while (true) { await Task.Yield(); Console.Write("task"); } });`);
    expect((await runCSharp('await Task.Delay(50); Console.Write("alone");')).output).toBe('alone');
  });

  it('has only its own first-chance exception handlers, which see no request for input', async () => {
    const script =
      createCSharpScript(`AppDomain.CurrentDomain.FirstChanceException += (_, _) => Console.Write("seen ");
      try { throw new Exception(); } catch { }
      Console.Write(Console.ReadLine());`);
    await engine.run(
      createCSharpScript('AppDomain.CurrentDomain.FirstChanceException += (_, _) => Console.Write("old");'),
    );
    expect((await engine.run({ ...script, projectId: 'first-chance' }, ['text'])).output).toBe('seen text');
  });

  it('has its own default cancellation token in F#', async () => {
    const script = `async {
  use! registration = Async.OnCancel(fun () -> printf "cancelled")
  do! Async.Sleep 100000 } |> Async.StartImmediate
`;
    await engine.run(createFSharpScript(script));
    expect((await engine.run(createFSharpScript(`${script}Async.CancelDefaultToken()`))).output).toBe(
      'cancelled',
    );
  });

  it('is announced as stopped, then running', async () => {
    await runCSharp('var x = 1;');
    const states = (await runCSharp('var x = 2;')).getMessages('runState').map(({ state }) => state);
    expect(states).toEqual(['stopped', 'running']);
  });

  it('finds only its own program by reflection', async () => {
    const result = await runCSharp(`
      var own = typeof(Marker).Assembly;
      Console.Write(AppDomain.CurrentDomain.GetAssemblies().Count(other => other.FullName == own.FullName));
      Console.Write(System.Reflection.Assembly.GetEntryAssembly() == own);
      class Marker { }`);
    expect(result.output).toBe('1True');
  });
});

it("a program reads its project's text and binary data files", async () => {
  const result = await engine.run({
    files: [
      {
        path: 'Main.csx',
        content: 'Console.Write(File.ReadAllText("data/name.txt") + File.ReadAllBytes("image.png")[1]);',
      },
      { path: 'data/name.txt', content: 'Zoë' },
      { path: 'image.png', content: Buffer.from([0, 255]).toString('base64'), encoding: 'base64' },
    ],
  });
  expect(result.output).toBe('Zoë255');
});

it.each([
  'await new HttpClient().GetStringAsync("https://example.invalid");',
  'await new HttpClient(new HttpClientHandler()).GetAsync("https://example.invalid");',
  'new System.Net.Sockets.TcpClient();',
  'System.Net.Dns.GetHostAddresses("example.invalid");',
])('the network call %s fails because Twosharp is offline', async (source) => {
  expect((await runCSharp(source)).runState).toMatchObject({
    state: 'crashed',
    error: expect.stringContaining('Twosharp is offline'),
    line: 1,
  });
});

it.each([
  'System.Reflection.Assembly.LoadFrom("Other.dll");',
  'System.Reflection.Assembly.Load(new byte[1]);',
  'Func<string, object> load = System.Reflection.Assembly.LoadFile;',
  'System.Runtime.Loader.AssemblyLoadContext.Default.LoadFromStream(Stream.Null);',
])('loading an outside assembly with %s is refused', async (source) => {
  const { errors } = await runCSharp(`var x = 1;\n${source}`);
  expect(errors).toMatchObject([{ line: 2, message: expect.stringContaining('outside assemblies') }]);
});

describe('an outside assembly that is loaded indirectly', () => {
  const WRITE_ASSEMBLY = `using System.Linq.Expressions; using System.Reflection; using System.Reflection.Emit;
    var builder = new PersistedAssemblyBuilder(new AssemblyName("Other"), typeof(object).Assembly);
    builder.DefineDynamicModule("Other");
    builder.Save("Other.dll");
    var load = typeof(Assembly).GetMethod("LoadFile");`;

  it.each([
    'Assembly.Load((dynamic)File.ReadAllBytes("Other.dll"))',
    'load.CreateDelegate<Func<string, Assembly>>()("/project/Other.dll")',
    'Expression.Lambda<Action>(Expression.Call(load, Expression.Constant("/project/Other.dll"))).Compile()()',
  ])('with %s ends the run at once', async (call) => {
    const result = await runCSharp(`${WRITE_ASSEMBLY}\ntry { ${call}; } finally { Console.Write("after"); }`);
    expect(result).toMatchObject({
      output: '',
      runState: { state: 'crashed', error: expect.stringContaining('outside assemblies') },
    });
  });

  it('from an invalid image is reported in the same words', async () => {
    const { runState } = await runCSharp(
      'var load = typeof(System.Reflection.Assembly).GetMethod("Load", [typeof(byte[])]);\nload.Invoke(null, [new byte[1]]);',
    );
    expect(runState).toMatchObject({ line: 2, error: expect.stringContaining('outside assemblies') });
  });
});

it('computes MD5, which the WebAssembly runtime lacks', async () => {
  const lengths = [0, 55, 56, 64, 200];
  const result = await runCSharp(`using System.Security.Cryptography;
    var algorithm = MD5.Create();
    foreach (var bytes in new[] { ${lengths} }.Select(length => Enumerable.Repeat((byte)7, length).ToArray()))
      Console.Write(Convert.ToHexStringLower(MD5.HashData(bytes)) + Convert.ToHexStringLower(algorithm.ComputeHash(bytes)));`);
  const hashes = lengths.map((length) => createHash('md5').update(Buffer.alloc(length, 7)).digest('hex'));
  expect(result.output).toBe(hashes.map((hash) => hash + hash).join(''));
});

it.each([
  [
    'Main.csx',
    'double large = 1e20, nan = double.NaN; float low = -1e20f;\nConsole.Write($"{(int)large} {(long)low} {(int)nan} {(uint)(large / 2)} {(ulong)-large} {(int)(-large / 4e19)}");',
  ],
  [
    'Main.fsx',
    'let large = 1e20\nprintf "%d %d %d %d %d %d" (int large) (int64 -1e20f) (int nan) (uint32 (large / 2.0)) (uint64 -large) (int (-large / 4e19))',
  ],
])('saturates conversions to integers in %s', async (path, source) => {
  expect((await engine.run({ files: { [path]: source } })).output).toBe(
    '2147483647 -9223372036854775808 0 4294967295 0 -2',
  );
});
