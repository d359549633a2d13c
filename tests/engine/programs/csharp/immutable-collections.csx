using System.Collections.Concurrent;
using System.Collections.Immutable;
using System.Collections.ObjectModel;

var original = ImmutableList.Create(1, 2, 3);
var extended = original.Add(4).RemoveAt(0);
Console.WriteLine($"{string.Join(",", original)} {string.Join(",", extended)}");

var counts = new ConcurrentDictionary<char, int>();
foreach (var letter in "banana")
    counts.AddOrUpdate(letter, 1, (_, count) => count + 1);
Console.WriteLine(string.Join(" ", counts.OrderBy(pair => pair.Key)));

var observed = new ObservableCollection<string>();
observed.CollectionChanged += (_, change) => Console.WriteLine(change.Action);
observed.Add("first");
observed.Clear();
