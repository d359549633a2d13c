using System.Numerics;

BigInteger Factorial(int number) => number <= 1 ? 1 : number * Factorial(number - 1);

Console.WriteLine(Factorial(30));
Console.WriteLine(BigInteger.ModPow(7, 560, 561));
Console.WriteLine(BigInteger.GreatestCommonDivisor(Factorial(20), BigInteger.Pow(2, 100)));
Console.WriteLine(Int128.MaxValue);

var root = Complex.Sqrt(-4);
Console.WriteLine($"{root.Imaginary} {(root * root).Real}");
Console.WriteLine(Vector3.Cross(Vector3.UnitX, Vector3.UnitY));
