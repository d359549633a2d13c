var ages = new Dictionary<string, int> { ["Ada"] = 36, ["Alan"] = 41 };
ages.TryAdd("Grace", 85);
if (ages.TryGetValue("Alan", out var age))
    Console.WriteLine(age);
foreach (var (name, years) in new SortedDictionary<string, int>(ages, StringComparer.Ordinal))
    Console.WriteLine($"{name}={years}");

HashSet<int> primes = [2, 3, 5, 7];
primes.IntersectWith([1, 3, 5, 9]);
List<int> merged = [0, .. primes, 10];
Console.WriteLine(string.Join(",", merged));

var stack = new Stack<char>("abc");
var queue = new Queue<char>("abc");
Console.WriteLine($"{stack.Pop()} {queue.Dequeue()}");

var tasks = new PriorityQueue<string, int>();
tasks.Enqueue("later", 5);
tasks.Enqueue("now", 1);
Console.WriteLine(tasks.Dequeue());
