class Base
{
    private readonly int baseField = Program.Trace("base field");

    public Base()
    {
        Program.Trace($"base constructor, after {baseField}");
    }
}

class Derived : Base
{
    private static readonly int StaticField = Program.Trace("static field");
    private readonly int derivedField = Program.Trace("derived field");

    static Derived()
    {
        Program.Trace($"static constructor, after {StaticField}");
    }

    public Derived()
        : this(Program.Trace("argument")) { }

    private Derived(int step)
    {
        Program.Trace($"derived constructor, after {step} and {derivedField}");
    }

    public int Size { get; init; } = 10;
}

static class Program
{
    private static int stepCount;

    public static int Trace(string step)
    {
        Console.WriteLine($"{++stepCount}. {step}");
        return stepCount;
    }

    static async Task Main()
    {
        var lazy = new Lazy<Derived>(() => new Derived { Size = Trace("initializer") });
        await Task.Yield();
        Console.WriteLine($"{lazy.IsValueCreated} {lazy.Value.Size}");
    }
}
