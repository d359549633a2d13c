using Twosharp.UI;

namespace Twosharp.Scenes;

/// <summary>A picture for a sprite or a 3D material. A built-in one takes the colour of its node.</summary>
public sealed class Texture
{
    private Texture(string source, Color defaultColor, bool isRound)
    {
        Source = source;
        DefaultColor = defaultColor;
        IsRound = isRound;
    }

    /// <summary>A glossy ball.</summary>
    public static Texture Ball { get; } = new("ball", Colors.Red, isRound: true);

    /// <summary>A bird that faces right.</summary>
    public static Texture Bird { get; } = new("bird", Colors.Yellow, isRound: true);

    /// <summary>A bevelled block.</summary>
    public static Texture Brick { get; } = new("brick", Colors.Orange, isRound: false);

    /// <summary>A cloud.</summary>
    public static Texture Cloud { get; } = new("cloud", Colors.White, isRound: false);

    /// <summary>A coin.</summary>
    public static Texture Coin { get; } = new("coin", Colors.Gold, isRound: true);

    /// <summary>A wooden crate.</summary>
    public static Texture Crate { get; } = new("crate", Colors.Brown, isRound: false);

    /// <summary>A flag on a pole.</summary>
    public static Texture Flag { get; } = new("flag", Colors.Red, isRound: false);

    /// <summary>A cut gem.</summary>
    public static Texture Gem { get; } = new("gem", Colors.Cyan, isRound: true);

    /// <summary>A friendly ghost.</summary>
    public static Texture Ghost { get; } = new("ghost", Colors.Pink, isRound: true);

    /// <summary>A heart.</summary>
    public static Texture Heart { get; } = new("heart", Colors.Red, isRound: true);

    /// <summary>An upright pipe, which can be stretched to any height.</summary>
    public static Texture Pipe { get; } = new("pipe", Colors.Green, isRound: false);

    /// <summary>An asteroid.</summary>
    public static Texture Rock { get; } = new("rock", Colors.Gray, isRound: true);

    /// <summary>A rocket that points up.</summary>
    public static Texture Rocket { get; } = new("rocket", Colors.Red, isRound: true);

    /// <summary>A star with five points.</summary>
    public static Texture Star { get; } = new("star", Colors.Yellow, isRound: true);

    /// <summary>A fir tree.</summary>
    public static Texture Tree { get; } = new("tree", Colors.Green, isRound: false);

    /// <summary>A chequered pattern, which can be repeated.</summary>
    public static Texture Checker { get; } = new("checker", Colors.White, isRound: false);

    /// <summary>Bands like those of a gas planet.</summary>
    public static Texture Stripes { get; } = new("stripes", Colors.Gold, isRound: false);

    /// <summary>The name of a built-in picture, or a <c>data:</c> URI.</summary>
    internal string Source { get; }

    internal Color DefaultColor { get; }

    /// <summary>Whether a sprite with this texture collides as a circle.</summary>
    internal bool IsRound { get; }

    /// <summary>Reads a PNG or JPEG file of the project. Load it once and share it between nodes.</summary>
    /// <exception cref="FileNotFoundException">The project has no file at <paramref name="path"/>.</exception>
    public static Texture FromFile(string path) => FromImage(ImageSource.FromFile(path));

    /// <summary>Copies the current pixels of <paramref name="image"/>, such as a bitmap of Twosharp.Drawing.</summary>
    public static Texture FromImage(ImageSource image)
    {
        ArgumentNullException.ThrowIfNull(image);
        return new Texture(image.ToDataUri(), Colors.White, isRound: false);
    }
}
