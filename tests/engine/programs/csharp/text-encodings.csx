using System.Text;

var text = "naïve 日本 🎈";
var bytes = Encoding.UTF8.GetBytes(text);
Console.WriteLine($"{text.Length} {bytes.Length} {text.EnumerateRunes().Count()}");
Console.WriteLine(Convert.ToBase64String(bytes));
Console.WriteLine(Convert.ToHexString("abc"u8));
Console.WriteLine(Encoding.Unicode.GetString(Encoding.Unicode.GetBytes(text)) == text);
Console.WriteLine(Uri.EscapeDataString("a b&ü"));
Console.WriteLine($"{char.IsLetter('ï')} {char.ToUpperInvariant('ï')} {char.GetNumericValue('7')}");
