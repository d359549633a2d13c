var count = 6;
Console.WriteLine($"head {count} {count switch { 6 => GetName(), _ => $"other {count}" }} tail");

string GetName()
{
    Thread.Sleep(1);
    return "six";
}
