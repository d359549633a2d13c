using System.Runtime.InteropServices;
using StbImageSharp;
using Twosharp.UI;

namespace Twosharp.Drawing;

/// <summary>An image whose pixels you can read and change. Show it with <c>new Image(bitmap)</c>.</summary>
public sealed class Bitmap : ImageSource
{
    private const int MaximumPixelCount = 2048 * 2048;
    private const int BytesPerPixel = 4;

    private readonly byte[] pixels;

    /// <summary>The encoded image, or null when the pixels have changed since it was encoded.</summary>
    private string? dataUri;

    /// <summary>Creates a transparent bitmap of at most about four million pixels.</summary>
    public Bitmap(int width, int height)
    {
        ValidateSize(width, height);
        (Width, Height, pixels) = (width, height, new byte[width * height * BytesPerPixel]);
    }

    /// <summary>Creates a bitmap by calling <paramref name="getColor"/> with the x and y of each pixel.</summary>
    public Bitmap(int width, int height, Func<int, int, Color> getColor)
        : this(width, height)
    {
        ArgumentNullException.ThrowIfNull(getColor);
        for (var y = 0; y < height; y++)
        {
            for (var x = 0; x < width; x++)
                SetPixel(x, y, getColor(x, y));
        }
    }

    private Bitmap(ImageResult image) => (Width, Height, pixels) = (image.Width, image.Height, image.Data);

    /// <summary>The number of pixels in a row.</summary>
    public int Width { get; }

    /// <summary>The number of rows.</summary>
    public int Height { get; }

    /// <summary>The colour of one pixel. 0, 0 is the top left.</summary>
    public Color this[int x, int y]
    {
        get => GetPixel(x, y);
        set => SetPixel(x, y, value);
    }

    /// <summary>Reads a PNG, JPEG, GIF or BMP file of the project.</summary>
    /// <exception cref="FileNotFoundException">The project has no file at <paramref name="path"/>.</exception>
    /// <exception cref="InvalidDataException">The file is not an image.</exception>
    public static Bitmap Load(string path)
    {
        var bytes = File.ReadAllBytes(path);
        var header = ImageInfo.FromStream(new MemoryStream(bytes))
            ?? throw new InvalidDataException($"\"{path}\" is not a PNG, JPEG, GIF or BMP image.");
        ValidateSize(header.Width, header.Height);
        try
        {
            return new Bitmap(ImageResult.FromMemory(bytes, ColorComponents.RedGreenBlueAlpha));
        }
        catch (InvalidOperationException error)
        {
            throw new InvalidDataException($"\"{path}\" is damaged: {error.Message}", error);
        }
    }

    /// <summary>Returns the colour of one pixel. 0, 0 is the top left.</summary>
    public Color GetPixel(int x, int y)
    {
        var offset = GetOffset(x, y);
        return new Color(pixels[offset], pixels[offset + 1], pixels[offset + 2], pixels[offset + 3]);
    }

    /// <summary>Changes the colour of one pixel. 0, 0 is the top left.</summary>
    public void SetPixel(int x, int y, Color color)
    {
        var offset = GetOffset(x, y);
        pixels[offset] = color.R;
        pixels[offset + 1] = color.G;
        pixels[offset + 2] = color.B;
        pixels[offset + 3] = color.A;
        if (dataUri is null)
            return;
        dataUri = null;
        OnChanged();
    }

    /// <summary>Returns a copy with <paramref name="convert"/> applied to the colour of every pixel.</summary>
    public Bitmap Map(Func<Color, Color> convert) => new(Width, Height, (x, y) => convert(GetPixel(x, y)));

    /// <summary>Returns a copy of another size. Pixels are repeated or skipped, so pixel art stays sharp.</summary>
    public Bitmap Resize(int width, int height)
    {
        var result = new Bitmap(width, height);
        var source = MemoryMarshal.Cast<byte, uint>(pixels.AsSpan());
        var target = MemoryMarshal.Cast<byte, uint>(result.pixels.AsSpan());
        for (var y = 0; y < height; y++)
        {
            var sourceRow = (int)((long)y * Height / height) * Width;
            for (var x = 0; x < width; x++)
                target[y * width + x] = source[sourceRow + (int)((long)x * Width / width)];
        }
        return result;
    }

    /// <summary>Returns the bytes of a PNG file of this bitmap.</summary>
    public byte[] ToPng() => PngEncoder.Encode(pixels, Width, Height);

    /// <inheritdoc/>
    public override string ToDataUri() =>
        dataUri ??= "data:image/png;base64," + Convert.ToBase64String(ToPng());

    private static void ValidateSize(int width, int height)
    {
        if (width < 1 || height < 1 || (long)width * height > MaximumPixelCount)
        {
            throw new ArgumentException(
                $"A bitmap cannot be {width} x {height}: it must have 1 to {MaximumPixelCount} pixels (2048 x 2048)."
            );
        }
    }

    private int GetOffset(int x, int y) =>
        (uint)x < (uint)Width && (uint)y < (uint)Height
            ? (y * Width + x) * BytesPerPixel
            : throw new ArgumentOutOfRangeException(
                null,
                $"Pixel {x}, {y} is outside the {Width} x {Height} bitmap."
            );
}
