Console.WriteLine("level".IsPalindrome());
Console.WriteLine(string.Join(",", new[] { 1, 2, 3, 4, 5 }.EveryOther()));
Console.WriteLine("two words".WordCount);
foreach (var number in 2..5)
    Console.Write(number);
Console.WriteLine();

static class Extensions
{
    public static bool IsPalindrome(this string text) => text.SequenceEqual(text.Reverse());

    public static IEnumerable<T> EveryOther<T>(this IEnumerable<T> items) =>
        items.Where((_, index) => index % 2 == 0);

    public static IEnumerator<int> GetEnumerator(this Range range)
    {
        for (var number = range.Start.Value; number < range.End.Value; number++)
            yield return number;
    }

    extension(string text)
    {
        public int WordCount => text.Split(' ').Length;
    }
}
