// Exceptions
// Catch what goes wrong and carry on.

// Try: add "99999999999". Nothing
// catches that, so the program crashes.
string[] answers = ["4", "0", "six"];

int ShareSweets(string people) =>
    24 / int.Parse(people);

foreach (var answer in answers)
{
    Console.Write($"{answer} people: ");
    try
    {
        var each = ShareSweets(answer);
        Console.WriteLine(each);
    }
    catch (FormatException)
    {
        Console.WriteLine("use digits");
    }
    catch (DivideByZeroException)
    {
        Console.WriteLine("all mine!");
    }
}
