Func<int> CreateCounter()
{
    var count = 0;
    return () => ++count;
}

var first = CreateCounter();
var second = CreateCounter();
Console.WriteLine($"{first()} {first()} {second()}");

var actions = new List<Action>();
for (var shared = 0; shared < 3; shared++)
{
    var own = shared;
    actions.Add(() => Console.Write($"{shared}{own} "));
}
actions.ForEach(action => action());
Console.WriteLine();

Func<int, Func<int, int>> add = left => right => left + right;
var greet = (string name = "world") => $"Hello, {name}";
Console.WriteLine($"{add(2)(3)} {greet()}");
