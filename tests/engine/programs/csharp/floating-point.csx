var sum = 0.1 + 0.2;
Console.WriteLine($"{sum} {sum == 0.3} {0.1f + 0.2f} {0.1m + 0.2m}");
Console.WriteLine($"{1.0 / 0 > double.MaxValue} {double.IsNaN(0.0 / 0)} {1e21} {1e-7} {(Half)1.5}");
Console.WriteLine($"{Math.Round(2.5)} {Math.Round(3.5)} {Math.Round(2.5, MidpointRounding.AwayFromZero)}");
Console.WriteLine(
    $"{Math.Sqrt(2):F10} {Math.Sin(Math.PI / 6):F6} {Math.Log(1000, 10):F3} {Math.Pow(2, 0.5):F8}"
);

var balance = 1000m;
for (var year = 1; year <= 3; year++)
    balance = decimal.Round(balance * 1.035m, 2);
Console.WriteLine(balance);
