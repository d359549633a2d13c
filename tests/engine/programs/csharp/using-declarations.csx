using var outer = new Resource("outer");
using (new Resource("block"))
    Console.WriteLine("inside the block");
await using var inner = new Resource("inner");
Console.WriteLine("last statement");

class Resource(string name) : IDisposable, IAsyncDisposable
{
    public void Dispose()
    {
        Console.WriteLine($"disposed {name}");
    }

    public async ValueTask DisposeAsync()
    {
        await Task.Yield();
        Console.WriteLine($"disposed {name} asynchronously");
    }
}
