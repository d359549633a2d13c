using System.Threading.Channels;

async IAsyncEnumerable<int> CountDownAsync(int start)
{
    for (var number = start; number > 0; number--)
    {
        await Task.Yield();
        yield return number;
    }
}

var channel = Channel.CreateBounded<int>(1);
var producer = Task.Run(async () =>
{
    await foreach (var number in CountDownAsync(3))
        await channel.Writer.WriteAsync(number * 10);
    channel.Writer.Complete();
});

await foreach (var number in channel.Reader.ReadAllAsync())
    Console.WriteLine(number);
await producer;
