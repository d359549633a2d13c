// Async and await
// Wait for several slow things at once.

async Task Cook(string dish, int ms)
{
    Console.WriteLine($"Start {dish}");
    // await lets other work run.
    await Task.Delay(ms);
    Console.WriteLine($"Serve {dish}");
}

// Calling an async method starts it.
// Try: make the toast the slowest.
var eggs = Cook("eggs", 900);
var toast = Cook("toast", 300);
var tea = Cook("tea", 600);

// This takes 900 ms, not 1,800.
await Task.WhenAll(eggs, toast, tea);

Console.WriteLine("Breakfast!");
