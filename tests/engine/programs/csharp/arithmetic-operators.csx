var quotient = 17 / 5; // => 3
var remainder = -17 % 5; // => -2
Console.WriteLine($"{quotient} {remainder} {17 / 5.0} {1 << 10} {-16 >> 2} {-16 >>> 28}");
Console.WriteLine($"{0b1100 & 0b1010} {0b1100 | 0b1010} {0b1100 ^ 0b1010} {~0}");

var largest = int.MaxValue;
Console.WriteLine(unchecked(largest + 1));
try
{
    Console.WriteLine(checked(largest + 1));
}
catch (OverflowException exception)
{
    Console.WriteLine(exception.Message);
}

byte wrapped = 250;
wrapped += 10;
Console.WriteLine($"{wrapped} {(int)3.99} {(int)-3.99} {(char)('a' + 2)} {ulong.MaxValue / 3}");
