// Text
// Cut, join and search strings.

// Try: write your own sentence.
var sentence = "Never odd or even";

var length = sentence.Length;
var loud = sentence.ToUpper();
var words = sentence.Split(' ');

// Counting starts at 0. ^1 is the last.
var firstWord = words[0];
var lastWord = words[^1];

// Is it the same when read backwards?
var letters = loud.Replace(" ", "");
var mirror =
    string.Concat(letters.Reverse());
var isPalindrome = letters == mirror;

var line = new string('─', length + 2);
Console.WriteLine($"┌{line}┐");
Console.WriteLine($"│ {sentence} │");
Console.WriteLine($"└{line}┘");
