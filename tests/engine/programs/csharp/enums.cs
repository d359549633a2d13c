var access = Access.Read | Access.Write;
access &= ~Access.Read;
access |= Access.Execute;
Console.WriteLine($"{access} {(int)access} {access.HasFlag(Access.Write)} {(Access)16}");

foreach (var suit in Enum.GetValues<Suit>())
    Console.Write($"{suit}={suit:D} ");
Console.WriteLine();
Console.WriteLine(
    $"{Enum.Parse<Suit>("hearts", ignoreCase: true) + 1} {Enum.TryParse<Suit>("Stars", out _)}"
);

[Flags]
enum Access
{
    None = 0,
    Read = 1,
    Write = 2,
    Execute = 4,
}

enum Suit : byte
{
    Clubs = 1,
    Hearts = 10,
    Spades,
}
