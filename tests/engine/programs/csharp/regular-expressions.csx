using System.Text.RegularExpressions;

var log = "2024-03-01 ERROR disk full\n2024-03-02 INFO started\n2024-04-15 ERROR timeout";
var pattern = new Regex(@"^(?<date>\d{4}-\d\d-\d\d) ERROR (?<message>.+)$", RegexOptions.Multiline);
foreach (Match match in pattern.Matches(log))
    Console.WriteLine($"{match.Groups["date"]}: {match.Groups["message"]}");

Console.WriteLine(
    Regex.Replace("width 12, height 30", @"\d+", match => (int.Parse(match.Value) * 2).ToString())
);
Console.WriteLine(string.Join("|", Regex.Split("a, b;c", @"[,;]\s*")));
