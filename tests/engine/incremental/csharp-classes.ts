import type { EditableProgram } from './edits';

const FILES = {
  'Program.cs': `var zoo = new Zoo();
zoo.Admitted += animal => Console.WriteLine(animal.Describe());
zoo.Admit(new Dog());
zoo.Admit(new Cat());
Console.WriteLine(Report.Create(zoo));
foreach (var animal in zoo.Pen) Console.WriteLine((animal as INamed)?.GetName() + animal.Legs);
`,
  'Animals.cs': `interface INamed
{
    string GetName();
}
abstract class Animal
{
    public int Legs = 4;
    public string GetName() => GetType().Name;
    public abstract string Speak();
    public string Describe(string suffix = "!") => GetName() + " says " + Speak() + suffix;
}
class Dog : Animal, INamed
{
    public override string Speak() => "woof".Shout();
}
class Cat : Animal
{
    public override string Speak()
    {
        int unused;
        return "meow";
    }
}
`,
  'Zoo.cs': `class Zoo
{
    public Pen<Animal> Pen { get; } = new();
    public event Action<Animal>? Admitted;
    public void Admit(Animal animal)
    {
        Pen.Put(animal);
        Admitted?.Invoke(animal);
    }
    public string Rate(long stars) => "long " + stars;
}
class Pen<T> where T : class
{
    readonly List<T> items = new();
    public void Put(T item) => items.Add(item);
    public TResult Map<TResult>(Func<T, TResult> convert) => convert(items[0]);
    public IEnumerator<T> GetEnumerator()
    {
        foreach (var item in items) yield return item;
    }
}
`,
  'Report.cs': `static class Texts
{
    public static string Shout(this string text) => text.ToUpper();
}
struct Size
{
    public int Width, Height;
    public int GetArea() => Width * Height;
}
enum Mood { Calm, Loud }
static class Report
{
    public static string Create(Zoo zoo)
    {
        var size = new Size { Width = 2, Height = 3 };
        var legs = zoo.Pen.Map(animal => animal.Legs);
        return $"{zoo.Rate(5)} {size.GetArea()} {legs / 3} {(int)Mood.Loud}";
    }
}
`,
  // Its length keeps the other files a small share of the program.
  'Notes.cs': `// ${'A note about the zoo. '.repeat(120)}\n`,
};

/** A description, the strategy that it must get, and the texts before and after. */
export const DECLARATION_EDITS: [string, string, string, string][] = [
  [
    'a new private method',
    'partial',
    '=> "long " + stars;',
    '=> Join(stars);\n    string Join(long stars) => "*" + stars;',
  ],
  [
    'a better overload',
    'partial',
    '    public string Rate(long',
    '    public string Rate(int stars) => "int";\n    public string Rate(long',
  ],
  ['the type of a field', 'partial', 'public int Legs', 'public double Legs'],
  ['a field that becomes a property', 'partial', 'Legs = ', 'Legs { get; } = '],
  ['a default argument', 'partial', 'suffix = "!"', 'suffix = "?"'],
  ['a method that others use becoming private', 'partial', 'public int GetArea', 'private int GetArea'],
  [
    'a new abstract method',
    'partial',
    'string Speak();',
    'string Speak();\n    public abstract void Feed();',
  ],
  ['a new interface method', 'partial', 'string GetName();', 'string GetName();\n    void Rename();'],
  [
    'a new field of a generic class',
    'partial',
    '    readonly List<T>',
    '    T? last = null;\n    readonly List<T>',
  ],
  ['a constraint', 'partial', 'TResult> convert) =>', 'TResult> convert) where TResult : class =>'],
  ['an extension method', 'partial', 'this string text)', 'this string text, int count = 2)'],
  [
    'a new method of a struct',
    'partial',
    '    public int GetArea',
    '    public static int Zero() => 0;\n    public int GetArea',
  ],
  ['a new class above a warning', 'partial', 'class Cat ', 'record Visitor(string Name);\nclass Cat '],
  [
    'a new nested class',
    'partial',
    '    public event',
    '    class Gate { public int Width = 3; }\n    public event',
  ],
  [
    'a class that hides a library type',
    'full',
    'struct Size',
    'class Console\n{\n    public static void WriteLine(object text) { }\n}\nstruct Size',
  ],
  [
    'an inherited method that implements a new interface',
    'full',
    'class Dog ',
    'interface IDescribed { string Describe(string suffix); }\nabstract class Bird : Animal, IDescribed { }\nclass Dog ',
  ],
  ['a method that foreach calls', 'full', 'public IEnumerator<T>', 'public IEnumerator<object>'],
  ['a field of a struct', 'full', 'Width, Height;', 'Width, Depth, Height;'],
  ['an enum', 'full', 'Calm, Loud', 'Calm, Busy, Loud'],
  [
    'a constructor',
    'full',
    '    public void Put',
    '    public Pen(int capacity = 1) { }\n    public void Put',
  ],
];

export const CSHARP_CLASSES: EditableProgram = {
  name: 'C# project of several classes',
  files: FILES,
  optionalPath: 'Notes.cs',
  alternatives: DECLARATION_EDITS.map(([, , oldText, newText]) => [oldText, newText]),
};
