var half = new Fraction(1, 2);
var sum = half + new Fraction(1, 3) * 2;
Console.WriteLine($"{sum} {-sum} {(double)sum:F3} {sum > half} {half.Equals(new Fraction(2, 4))}");

readonly struct Fraction
{
    private readonly int numerator;
    private readonly int denominator;

    public Fraction(int numerator, int denominator)
    {
        var divisor = FindDivisor(Math.Abs(numerator), denominator);
        this.numerator = numerator / divisor;
        this.denominator = denominator / divisor;
    }

    public static implicit operator Fraction(int whole) => new(whole, 1);

    public static explicit operator double(Fraction value) => (double)value.numerator / value.denominator;

    public static Fraction operator +(Fraction left, Fraction right) =>
        new(
            left.numerator * right.denominator + right.numerator * left.denominator,
            left.denominator * right.denominator
        );

    public static Fraction operator *(Fraction left, Fraction right) =>
        new(left.numerator * right.numerator, left.denominator * right.denominator);

    public static Fraction operator -(Fraction value) => value * -1;

    public static bool operator >(Fraction left, Fraction right) => (double)left > (double)right;

    public static bool operator <(Fraction left, Fraction right) => right > left;

    public override string ToString() => $"{numerator}/{denominator}";

    private static int FindDivisor(int left, int right) =>
        right == 0 ? left : FindDivisor(right, left % right);
}
