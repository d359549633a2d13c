using System.Text;

var sentence = "  The quick brown fox jumps over the lazy dog  ".Trim();
var words = sentence.Split(' ');
var wordCount = words.Length; // => 9
Console.WriteLine($"{wordCount} {sentence.IndexOf("fox")} {sentence[4..9]} {sentence[^3..].ToUpper()}");
Console.WriteLine(string.Join("-", words.Select(word => word[0])));
Console.WriteLine(sentence.Replace("o", "0").PadRight(46, '.'));
Console.WriteLine(string.Compare("apple", "Banana", StringComparison.OrdinalIgnoreCase) < 0);

var builder = new StringBuilder();
foreach (var word in words)
    builder.Insert(0, ' ').Insert(0, word);
Console.WriteLine(builder.ToString().TrimEnd());
