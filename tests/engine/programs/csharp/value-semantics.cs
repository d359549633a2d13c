class Program
{
    struct Counter
    {
        public int Count;

        public void Increment()
        {
            Count++;
        }
    }

    static readonly Counter Frozen = new Counter();

    static void IncrementCopy(Counter counter) => counter.Increment();

    static void IncrementOriginal(ref Counter counter) => counter.Increment();

    static void Main()
    {
        var counter = new Counter();
        IncrementCopy(counter);
        IncrementOriginal(ref counter);
        object boxed = counter;
        counter.Increment();
        Frozen.Increment();
        Console.WriteLine($"{counter.Count} {((Counter)boxed).Count} {Frozen.Count}");

        int? missing = null;
        var doubled = missing * 2;
        missing ??= 4;
        Console.WriteLine($"{doubled.HasValue} {doubled ?? -1} {missing + 1}");
    }
}
