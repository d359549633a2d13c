var text = "Ada\n"; // => "Ada\n"
var ratio = 3.14; // => 3.14
var price = 2.50m; // => 2.50
var largest = ulong.MaxValue; // => 18446744073709551615
int? missing = null; // => null
var day = DayOfWeek.Monday; // => DayOfWeek.Monday
var style = FileShare.Read | FileShare.Delete; // => FileShare.Read | FileShare.Delete
var date = new DateTime(2020, 1, 2); // => 2020-01-02 00:00:00
var power = System.Numerics.BigInteger.Pow(2, 100); // => 1267650600228229401496703205376
var builder = new System.Text.StringBuilder("ab"); // => "ab"
var letters = new[] { 'a', 'b' }; // => ['a', 'b']
var grid = new int[2, 2]; // => [[0, 0], [0, 0]]
var numbers = new List<int> { 1, 2, 3 }; // => [1, 2, 3]
var ages = new Dictionary<string, int> { ["Ada"] = 36 }; // => { ["Ada"] = 36 }
var names = ages.Keys; // => ["Ada"]
IReadOnlyList<int> pair = [1, 2]; // => [1, 2]
var doubled = numbers.Select(number => number * 2); // => IEnumerable<int>
var groups = numbers.GroupBy(number => number % 2).ToList(); // => [[1] = [1, 3], [0] = [2]]
var many = Enumerable.Range(100, 1000).ToArray(); // => [100, 101, 102, 103, 104, 105, 106, 107, 108, 109, 110, 111, 112, 113, 114, 115…
var tuple = (1, "one"); // => (1, "one")
var named = (Name: "Ada", Age: 36); // => (Name: "Ada", Age: 36)
var places = new List<(string City, (int X, int) At)> { ("Oslo", (1, 2)) }; // => [(City: "Oslo", At: (X: 1, 2))]
foreach (var place in places) { } // => (City: "Oslo", At: (X: 1, 2))
(int Low, int High) Order((int A, int B) ends) => (ends.B, ends.A); // => ends = (A: 2, B: 1) → (Low: 1, High: 2)
Order((2, 1)); // => (Low: 1, High: 2)
var pawn = new Pawn(); // => Pawn { Square = (File: 0, Rank: 0) }
Array.Reverse(letters); // => ['b', 'a']
foreach (var name in names) await Task.Delay(name.Length); // => "Ada"
var anonymous = new { Id = 1, Tags = new[] { "a" } }; // => { Id = 1, Tags = ["a"] }
var point = new Point(1, 2); // => Point { X = 1, Y = 2 }
var size = new Size { Width = 3 }; // => Size { Width = 3, Height = 0 }
var error = new InvalidOperationException("No."); // => InvalidOperationException("No.")
var node = new Node(); // => Node { Next = null }
node.Next = node; // => Node { Next = … }
node // => Node { Next = … }

record Point(int X, int Y); // => X = 1, Y = 2
struct Size { public int Width; public int Height; }
class Pawn { public (int File, int Rank) Square; }
class Node { public Node Next; }
