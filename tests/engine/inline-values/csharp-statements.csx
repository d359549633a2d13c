var x = 2 + 3; // => 5
x * 2 // => 10
x += 1; // => 6
var (low, high) = (3, 4); // => low = 3, high = 4
if (int.TryParse("13", out var parsed)) { } // => 13
object boxed = 5; // => 5
if (boxed is int unboxed) { } // => 5
var numbers = new List<int> { 1, 2, 3, 4 }; // => [1, 2, 3, 4]
numbers[0] = 9; // => 9
numbers.Remove(9); // => true
numbers.Add(5); // => [2, 3, 4, 5]
var evens = numbers.Where(number => number % 2 == 0).ToList(); // => [2, 4]
var flags = new bool[2]; // => [false, false]
flags[1] = true; // => true
var word = x switch // => "many"
{
    1 => "one",
    _ => "many",
};
var answer = await Task.FromResult(42); // => 42
await Task.FromResult(43); // => 43
try { throw new FormatException("Bad."); }
catch (FormatException exception) { } // => FormatException("Bad.")

var sum = 0; // => 0
for (var i = 0; i < 100; i++) // => i = 0, 1, 2 … 99 (100×)
{
    sum += i; // => sum = 0, 1, 3 … 4950 (100×)
}
foreach (var number in evens) // => number = 2, 4
    Console.WriteLine(number);
for (var row = 0; row < 3; row++) for (var column = 0; column < 10; column++) { } // => row = 0, 1, 2; column = 0, 1, 2 … 9 (30×)
var half = 1.0; // => 1
while (half > 0.01)
    half /= 2; // => half = 0.5, 0.25, 0.125 … 0.0078125 (7×)
if (x < 0)
    x = 0; // =>
while (x++ < 8)
{
    var label = "text"; // => label = "text", "text"
} // =>
for (var n = 0; n < 2; n++) { var isNew = true; for (var k = 0; k < 2; k++) isNew = false; } // => n = 0, 1; isNew = true, false, false … false (6×); k = 0, 1, 0, 1
try { flags[2] = true; } catch { } // =>
var query = (
    from number in evens
    where number > 2 // => → false, true
    select number).ToList();
