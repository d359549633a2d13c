class InsufficientFundsException(decimal shortfall, Exception? inner = null)
    : Exception($"Short by {shortfall}", inner)
{
    public decimal Shortfall => shortfall;
}

class Program
{
    static void Attempt(Action action)
    {
        try
        {
            action();
        }
        catch (InsufficientFundsException exception) when (exception.Shortfall > 10)
        {
            Console.WriteLine($"large: {exception.Message}, {exception.InnerException?.Message}");
        }
        catch (Exception exception)
        {
            Console.WriteLine($"{exception.GetType().Name}: {exception.Message}");
        }
        finally
        {
            Console.WriteLine("finally");
        }
    }

    static void Main()
    {
        var zero = 0;
        Attempt(() => throw new InsufficientFundsException(25, new TimeoutException("late")));
        Attempt(() => throw new InsufficientFundsException(5));
        Attempt(() => Console.WriteLine(1 / zero));
        Attempt(() => Console.WriteLine((new int[2])[zero + 2]));
        Attempt(() => int.Parse("twelve"));
        Attempt(() => ArgumentOutOfRangeException.ThrowIfLessThan(zero + 3, 5));
    }
}
