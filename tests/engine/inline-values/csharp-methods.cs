class Program
{
    static int Fibonacci(int n) => n < 2 ? n : Fibonacci(n - 1) + Fibonacci(n - 2); // => n = 10, 9, 8 … 0 (177×) → 1, 0, 1 … 55 (177×)

    static bool HasOnlyDigits(string text) => text.All(letter => char.IsDigit(letter)); // => text = "12a" → false

    static T Identity<T>(T value) // => value = 1, "two"
    {
        return value; // => → 1, "two"
    }

    static IEnumerable<int> GetSquares(int count) // => count = 3
    {
        for (var i = 0; i < count; i++) // => i = 0, 1, 2
            yield return i * i; // => → 0, 1, 4
    }

    static async Task<int> AddLater(int left, int right) // => left = 1, right = 2
    {
        await Task.Yield();
        return left + right; // => 3
    }

    static void UseStackValues(out int result)
    {
        Span<int> buffer = stackalloc int[3]; // => [0, 0, 0]
        buffer[1] = 4; // => 4
        var tail = "hello".AsSpan(1); // => "ello"
        var enumerator = tail.GetEnumerator(); // =>
        var span = new TimeSpan(1, 2, 3); // => 01:02:03
        var pair = new Pair(); // => Pair
        pair[1] = 3; // => 3
        var second = pair[1]; // => 3
        result = 7; // => 7
    }

    static async Task Main()
    {
        var tenth = Fibonacci(10); // => 55
        HasOnlyDigits("12a"); // => false
        Identity(1); // => 1
        Identity("two"); // => "two"
        var squares = GetSquares(3).ToArray(); // => [0, 1, 4]
        var total = await AddLater(1, 2); // => 3
        UseStackValues(out var result); // => 7
        Func<int, int> twice = value => value * 2; // => value = 4 → 8
        twice(4); // => 8
        Func<int, int> increment = n => n + 1, negate = n => -n; // => n = 1 → 2, n = 5 → -5
        increment(1); // => 2
        negate(5); // => -5
        var account = new Account("Ada"); // => Account { depositCount = 0, Balance = 1, Owner = "Ada", Tags = null }
        account.Deposit(10);
        for (account.Tags = []; account.Tags.Length < 1; account.Tags = ["a"]) { } // => []
    }
}

[System.Runtime.CompilerServices.InlineArray(2)]
struct Pair
{
    private int element;
}

class Account
{
    private int depositCount = 0; // => 0
    public decimal Balance { get; private set; } = 1; // => 1
    public string Owner { get; } // =>

    public string[] Tags;

    public Account(string owner) // => owner = "Ada"
    {
        Owner = owner; // => "Ada"
    }

    public void Deposit(decimal amount, DayOfWeek day = DayOfWeek.Friday) // => amount = 10, day = DayOfWeek.Friday
    {
        Balance += amount; // => 11
        depositCount++; // => 1
    }
}
