var numbers = Enumerable.Range(1, 12).ToList();
var evenSquares = numbers.Where(number => number % 2 == 0).Select(number => number * number);
var total = evenSquares.Sum(); // => 364
Console.WriteLine(
    $"{total} {numbers.Aggregate(1L, (product, number) => product * number)} {numbers.Average()}"
);
Console.WriteLine(string.Join(" ", numbers.Chunk(5).Select(chunk => $"[{string.Join(",", chunk)}]")));
Console.WriteLine(string.Join(" ", numbers.Zip("abc", (number, letter) => $"{letter}{number}")));

var evaluationCount = 0;
var deferred = numbers.Select(number => ++evaluationCount * number);
Console.WriteLine(evaluationCount);
Console.WriteLine(deferred.Take(3).Last());
Console.WriteLine(evaluationCount);
