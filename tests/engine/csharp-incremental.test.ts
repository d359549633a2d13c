import { expect, test } from 'vitest';

import { CSHARP_CLASSES, DECLARATION_EDITS } from './incremental/csharp-classes';
import { createCSharpScript, createSharedEngine, type ProgramInput, type RunResult } from './support';

const engine = createSharedEngine();

const SCRIPT = `const int Bonus = 7;
var shop = new Shop();
var sizes = new int[3];
sizes[1] = 20;
Console.WriteLine(shop.Price(4) + " " + Shop.Pick(100) + " " + Shop.Sum(3, 4, 5));
Console.WriteLine(string.Join("/", shop.Count()) + Halve(Bonus + 2));

double Halve(int value) => value / 2.0 + sizes.Length;

class Shop
{
    int rate = 12;

    public int Price(int count)
    {
        int unused;
        return count * rate + 5;
    }

    public IEnumerable<int> Count()
    {
        yield return rate;
    }

    public static string Pick(byte value) => "byte";

    public static string Pick(long value) => "long";

    public static int Sum(params int[] values) => values.Sum();
}`;

const getObservations = ({ diagnostics, output, inlineValues, runState }: RunResult) => ({
  diagnostics,
  output,
  inlineValues,
  errorLine: runState?.line,
});

async function expectResultOfFullBuild(program: ProgramInput, strategy: string) {
  const result = await engine.run(program);
  const fullResult = await engine.run({ ...program, fullBuild: true });

  expect(getObservations(result)).toEqual(getObservations(fullResult));
  expect(result.built.strategy).toBe(strategy);
  return result;
}

test.each([
  ['a new comment', 'unchanged', 'var shop', '// Open.\n\nvar shop'],
  ['spacing', 'unchanged', 'count * rate', 'count*rate'],
  ['an integer', 'literalPatch', 'rate + 5', 'rate + 500'],
  ['a fraction', 'literalPatch', '2.0', '2.5'],
  ['a string', 'literalPatch', '"/"', '" and "'],
  ['a literal that is folded', 'partial', 'Bonus + 2', 'Bonus + 3'],
  ['a literal that selects an overload', 'partial', 'Pick(100)', 'Pick(300)'],
  ['a literal equal to the length of its params array', 'partial', 'Sum(3,', 'Sum(6,'],
  ['a literal in the label of a value', 'partial', 'sizes[1]', 'sizes[2]'],
  ['a method that gains a closure', 'partial', 'count * rate', 'new[] { rate }.Sum(\neach => each * count)'],
  ['an iterator', 'partial', 'yield return rate;', 'yield return rate;\nthrow new Exception();'],
  ['a field initializer', 'partial', 'rate = 12', 'rate = Sum(1)'],
  ['a top-level function', 'partial', '+ sizes.Length', '- sizes[1]'],
  ['a new top-level variable', 'partial', 'sizes[1] =', 'var extra = 1L;\nsizes[1] ='],
  ['a new tuple with names', 'partial', 'sizes[1] =', 'var pair = (Low: 1, High: 2);\nsizes[1] ='],
  ['an error in a method', 'partial', 'count * rate', 'count * missing'],
  ['the type of a variable that a function uses', 'partial', 'new int[3]', 'new long[3]'],
  ['a constant', 'partial', 'Bonus = 7', 'Bonus = 8'],
  ['a method that starts to sleep', 'full', 'int unused;', 'Thread.Sleep(1);'],
  ['the element names of a tuple', 'partial', 'int unused;', 'var pair = (Count: count, Rate: rate);'],
  ['a signature', 'full', 'Price(int', 'Price(long'],
])('an edit to %s is built as %s, with the result of a full build', async (_, strategy, oldText, newText) => {
  await engine.build(createCSharpScript(SCRIPT));
  await expectResultOfFullBuild(createCSharpScript(SCRIPT.replace(oldText, newText)), strategy);
});

function editClasses(edit: (content: string) => string) {
  const entries = Object.entries(CSHARP_CLASSES.files);
  return { files: Object.fromEntries(entries.map(([path, content]) => [path, edit(content)])) };
}

test.each(DECLARATION_EDITS)(
  'in a project, %s is built as %s, with the result of a full build',
  async (_, strategy, oldText, newText) => {
    await engine.build({ files: CSHARP_CLASSES.files });
    await expectResultOfFullBuild(
      editClasses((content) => content.replace(oldText, newText)),
      strategy,
    );
  },
);

test('a method is renamed in several files without a full build', async () => {
  await engine.build({ files: CSHARP_CLASSES.files });
  await expectResultOfFullBuild(
    editClasses((content) => content.replace('Admit(', 'Welcome(')),
    'partial',
  );
});

test('a script gains a function without a full build', async () => {
  const script = Object.values(CSHARP_CLASSES.files).join('');
  await engine.build(createCSharpScript(script));
  const edited = `int Twice(int value) => value * 2;\nTwice(4);\n${script}`;
  await expectResultOfFullBuild(createCSharpScript(edited), 'partial');
});

test('an error in the edited member is reported before a full build', async () => {
  await engine.build({ files: CSHARP_CLASSES.files });
  const addConstructor = (content: string) =>
    content.replace('    public void Put', '    public Pen() { missing++; }\n$&');

  const { messages } = await engine.build(editClasses(addConstructor));

  const diagnostics = [{ path: 'Zoo.cs', line: 15, code: 'CS0103' }];
  expect(messages).toMatchObject([
    { type: 'diagnostics', diagnostics },
    { type: 'built', strategy: 'full' },
  ]);
});

test('a name is ambiguous with a type of an assembly that the program did not use', async () => {
  const createProject = (expression: string) => ({
    files: {
      'Program.cs': `using App;\nConsole.Write(${expression});`,
      'Parallel.cs': 'namespace App;\nclass Parallel { }',
    },
  });
  await engine.build(createProject('1'));

  const { errors } = await expectResultOfFullBuild(createProject('new Parallel()'), 'partial');

  expect(errors).toMatchObject([{ code: 'CS0104' }]);
});

test('a collection builder that becomes private is an error where it is used unnamed', async () => {
  const createProject = (access: string) => ({
    files: {
      'Program.cs': 'Bag bag = [1, 2];',
      'Bag.cs': `[System.Runtime.CompilerServices.CollectionBuilder(typeof(Maker), "Make")]
        class Bag : List<int> { }
        class Maker { ${access} static Bag Make(ReadOnlySpan<int> items) => new(); }`,
      'Notes.cs': CSHARP_CLASSES.files['Notes.cs'],
    },
  });
  await engine.build(createProject('public'));

  const { errors } = await engine.build(createProject('private'));

  expect(errors).toMatchObject([{ path: 'Program.cs', code: 'CS9187' }]);
});

test('a comment that moves a caller line number changes the output', async () => {
  const script =
    'int GetLine([System.Runtime.CompilerServices.CallerLineNumber] int line = 0) => line;\nConsole.Write(GetLine());';
  await engine.build(createCSharpScript(script));
  expect((await engine.run(createCSharpScript(`// Moved.\n${script}`))).output).toBe('3');
});

test('a body in one file can start to use a type from another', async () => {
  const createProject = (expression: string) => ({
    files: {
      'Program.cs': 'Console.Write(App.Report.Create());',
      'Report.cs': `namespace App;\nstatic class Report\n{\n    public static object Create() => ${expression};\n}`,
      'Random.cs': 'namespace App;\nclass Random { }',
    },
  });
  await engine.build(createProject('null'));

  const result = await engine.run(createProject('new Random()'));

  expect([result.built.strategy, result.output]).toEqual(['partial', 'App.Random']);
});

test('top-level statements see the other parts of the Program class', async () => {
  const createProject = (statements: string) => ({
    files: {
      'Main.cs': `Greet();\n${statements}`,
      'Greeting.cs': 'partial class Program { static void Greet() => Console.Write("hi"); }',
    },
  });
  await engine.build(createProject(''));

  const result = await engine.run(createProject('Greet();'));

  expect([result.built.strategy, result.output]).toEqual(['partial', 'hihi']);
});

const BODIES = {
  'exception handlers': `try { try { return int.Parse("x"); } finally { Console.Write("finally "); } }
    catch (FormatException error) when (error.Message != "") { return error.GetType().Name; }`,
  'a switch':
    'switch (count) { case 1: return "one"; case 2: return "two"; case 3: return "three"; } return 0;',
  'constants of every width': 'return (5_000_000_000L + count, 1.5f * count, -2.5 * count, 1.25m, "é😀");',
  'a rectangular array': 'var grid = new T[2, count]; grid[1, 2] = item; return grid[1, 2];',
  'generic calls': 'var map = new Dictionary<T, List<int>> { [item] = new() }; return map.Keys.First();',
  'spans and pointers': `ReadOnlySpan<char> text = "abcd"; var array = new int[count];
    unsafe { fixed (int* start = array) start[1] = text[count]; } return array[1];`,
  'an assembly that was not referenced': 'return System.Numerics.BigInteger.Pow(count, 50);',
  'a dynamic call': 'dynamic text = item; return text.Length;',
  'a query expression':
    'foreach (var twice in from size in new[] { count } select size * 2) return twice; return 0;',
  'an extension method of another assembly': 'return new[] { count }.AsParallel().Max();',
  'an exception': 'var zero = count - 3;\nreturn count / zero;',
};

test.each(Object.entries(BODIES))('a body with %s replaces the one before it', async (_, body) => {
  const createScript = (text: string) =>
    createCSharpScript(`Console.Write(new Box<string>().Run("item", 3));
      class Box<T> where T : notnull
      {
        public object Run(T item, int count)
        {
          ${text}
        }
        object Use() => new List<int>().First();
      }`);
  await engine.run(createScript('return item;'));
  const { errors } = await expectResultOfFullBuild(createScript(body), 'partial');
  expect(errors).toEqual([]);
});

test('edits stay right while their references outgrow the tables of the first image', async () => {
  const TYPES = ['int', 'long', 'byte', 'char', 'bool', 'float', 'double', 'short', 'uint', 'ulong'];
  const pairs = TYPES.flatMap((first) => TYPES.map((second) => `${first}, ${second}`));
  for (const type of TYPES) {
    const names = pairs.flatMap((pair) =>
      ['Func', 'Action', 'Tuple'].map((name) => `${name}<${type}, ${pair}>`),
    );
    const script = `Console.Write(CountTypes());
      int CountTypes()
      {
        return new HashSet<Type> { ${names.map((name) => `typeof(${name})`).join(', ')} }.Count;
      }`;
    expect((await engine.run(createCSharpScript(script))).output).toBe('300');
  }
});
