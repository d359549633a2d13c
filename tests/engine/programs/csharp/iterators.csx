IEnumerable<long> Fibonacci()
{
    var (current, next) = (0L, 1L);
    try
    {
        while (true)
        {
            yield return current;
            (current, next) = (next, current + next);
        }
    }
    finally
    {
        Console.WriteLine("enumerator disposed");
    }
}

IEnumerable<string> Permute(string letters)
{
    if (letters.Length == 1)
    {
        yield return letters;
        yield break;
    }
    for (var index = 0; index < letters.Length; index++)
    {
        foreach (var rest in Permute(letters.Remove(index, 1)))
            yield return letters[index] + rest;
    }
}

Console.WriteLine(string.Join(" ", Fibonacci().TakeWhile(number => number < 100)));
Console.WriteLine(string.Join(" ", Permute("abc")));
