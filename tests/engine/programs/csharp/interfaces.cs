using System.Collections;
using System.Numerics;

IGreeter greeter = new Formal();
Console.WriteLine(greeter.Greet("Ada"));
Console.WriteLine(string.Join(",", new Countdown(3)));
Console.WriteLine($"{Sum(1, 2, 3)} {Sum(0.5, 0.25)}");

static T Sum<T>(params T[] values)
    where T : INumber<T> => values.Aggregate(T.Zero, (total, value) => total + value);

interface IGreeter
{
    string Salutation { get; }

    string Greet(string name) => $"{Salutation}, {name}";
}

class Formal : IGreeter
{
    string IGreeter.Salutation => "Good day";
}

class Countdown(int start) : IEnumerable<int>
{
    public IEnumerator<int> GetEnumerator()
    {
        for (var number = start; number > 0; number--)
            yield return number;
    }

    IEnumerator IEnumerable.GetEnumerator() => GetEnumerator();
}
