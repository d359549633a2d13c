async Task<int> SquareAsync(int number)
{
    await Task.Delay(number);
    return number * number;
}

var squares = await Task.WhenAll(SquareAsync(3), SquareAsync(1), SquareAsync(2));
Console.WriteLine(string.Join(",", squares));

using (var source = new CancellationTokenSource())
{
    var waiting = Task.Delay(Timeout.Infinite, source.Token);
    source.Cancel();
    try
    {
        await waiting;
    }
    catch (OperationCanceledException)
    {
        Console.WriteLine(waiting.Status);
    }
}

var completion = new TaskCompletionSource<string>();
_ = Task.Run(() => completion.SetResult("completed"));
Console.WriteLine(await completion.Task);
