// Methods
// Give a piece of work a name, and reuse it.

// A method takes parameters and returns
// a result. This one returns a bool.
bool IsPrime(int number)
{
    for (var d = 2; d < number; d++)
    {
        // % is a division's remainder.
        if (number % d == 0)
            return false;
    }
    return number > 1;
}

// A method may call itself. After =>,
// its body is a single expression.
long Factorial(int n) =>
    n <= 1 ? 1 : n * Factorial(n - 1);

// Try: test the year you were born.
var year = 2027;
var isPrimeYear = IsPrime(year);

var orders = Factorial(10);
Console.WriteLine(isPrimeYear
    ? $"{year} is prime."
    : $"{year} is not prime.");
Console.WriteLine("10 books line up");
Console.WriteLine($"in {orders} ways");
