using System.Globalization;

namespace Twosharp.UI;

/// <summary>A colour with red, green, blue and alpha parts. <see cref="Colors"/> has ready-made ones.</summary>
public readonly record struct Color
{
    /// <summary>The packed dark-theme colour, XOR this colour: 0 when the colour does not adapt.</summary>
    private readonly uint darkDifference;

    /// <summary>Creates a colour from parts between 0 and 255.</summary>
    public Color(int red, int green, int blue, int alpha = 255)
    {
        R = ClampToByte(red);
        G = ClampToByte(green);
        B = ClampToByte(blue);
        A = ClampToByte(alpha);
    }

    private Color(uint light, uint dark)
    {
        R = (byte)(light >> 24);
        G = (byte)(light >> 16);
        B = (byte)(light >> 8);
        A = (byte)light;
        darkDifference = light ^ dark;
    }

    /// <summary>The amount of red, from 0 to 255.</summary>
    public byte R { get; }

    /// <summary>The amount of green, from 0 to 255.</summary>
    public byte G { get; }

    /// <summary>The amount of blue, from 0 to 255.</summary>
    public byte B { get; }

    /// <summary>The opacity, from 0 (invisible) to 255 (solid).</summary>
    public byte A { get; }

    private uint Light => (uint)(R << 24 | G << 16 | B << 8 | A);
    private uint Dark => Light ^ darkDifference;

    /// <summary>Converts text such as <c>"#FF8800"</c> to a colour, as <see cref="FromHex"/> does.</summary>
    public static implicit operator Color(string hex) => FromHex(hex);

    /// <summary>Creates a solid colour from parts between 0 and 255.</summary>
    public static Color FromRgb(int red, int green, int blue) => new(red, green, blue);

    /// <summary>Creates a colour from text such as <c>"#F80"</c>, <c>"#FF8800"</c> or <c>"#FF880080"</c> (alpha last).</summary>
    /// <exception cref="FormatException"><paramref name="hex"/> has none of those forms.</exception>
    public static Color FromHex(string hex)
    {
        ArgumentNullException.ThrowIfNull(hex);
        var digits = hex.TrimStart('#');
        if (digits.Length == 3)
            digits = string.Concat(digits.Select(digit => new string(digit, 2)));
        if (digits.Length == 6)
            digits += "FF";
        if (
            digits.Length != 8
            || !uint.TryParse(digits, NumberStyles.AllowHexSpecifier, null, out var packed)
        )
            throw new FormatException($"\"{hex}\" is not a colour. Expected #RGB, #RRGGBB or #RRGGBBAA.");
        return new Color(packed, packed);
    }

    /// <summary>Creates a colour from its position on the colour wheel.</summary>
    /// <param name="hue">In degrees: 0 is red, 120 is green and 240 is blue.</param>
    /// <param name="saturation">From 0 (grey) to 1 (vivid).</param>
    /// <param name="lightness">From 0 (black) to 1 (white).</param>
    public static Color FromHsl(double hue, double saturation, double lightness)
    {
        var amplitude = saturation * Math.Min(lightness, 1 - lightness);
        var twelfths = (hue % 360 + 360) / 30;
        return new Color(GetChannel(0), GetChannel(8), GetChannel(4));

        int GetChannel(int offset)
        {
            var sector = (offset + twelfths) % 12;
            var level = Math.Clamp(Math.Min(sector - 3, 9 - sector), -1, 1);
            return (int)Math.Round(255 * (lightness - amplitude * level));
        }
    }

    /// <summary>Creates a colour that follows the app's theme. Bitmaps and games use <paramref name="light"/>.</summary>
    public static Color Adaptive(Color light, Color dark) => new(light.Light, dark.Dark);

    /// <summary>Mixes two colours: an <paramref name="amount"/> of 0 gives the first, and 1 the second.</summary>
    public static Color Lerp(Color start, Color end, double amount)
    {
        var light = new Color(
            Mix(start.R, end.R),
            Mix(start.G, end.G),
            Mix(start.B, end.B),
            Mix(start.A, end.A)
        );
        return start.darkDifference == 0 && end.darkDifference == 0
            ? light
            : Adaptive(light, Lerp(new(start.Dark, start.Dark), new(end.Dark, end.Dark), amount));

        int Mix(byte first, byte second) => (int)Math.Round(first + (second - first) * amount);
    }

    /// <summary>Returns this colour with an opacity from 0 (invisible) to 1 (solid).</summary>
    public Color WithAlpha(double alpha)
    {
        var alphaByte = ClampToByte((int)Math.Round(alpha * 255));
        return new Color(Light & 0xFFFFFF00 | alphaByte, Dark & 0xFFFFFF00 | alphaByte);
    }

    /// <summary>Returns the colour as one number, <c>0xRRGGBBAA</c>.</summary>
    public uint ToRgba() => Light;

    /// <summary>Returns <c>#RRGGBB</c>, or <c>#RRGGBBAA</c> when the colour is not solid.</summary>
    public override string ToString() => A == 255 ? $"#{Light >> 8:X6}" : $"#{Light:X8}";

    internal static Color FromPacked(uint light, uint dark) => new(light, dark);

    /// <summary>Returns the protocol form: <c>#RRGGBBAA</c>, followed by the dark-theme colour if it differs.</summary>
    internal string Serialize() =>
        darkDifference == 0
            ? "#" + Light.ToString("X8")
            : "#" + Light.ToString("X8") + "#" + Dark.ToString("X8");

    private static byte ClampToByte(int value) =>
        (byte)(
            value < 0 ? 0
            : value > 255 ? 255
            : value
        );
}
