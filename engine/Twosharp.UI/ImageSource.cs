using Twosharp.Hosting;

namespace Twosharp.UI;

/// <summary>A picture that can be shared as a PNG file, such as a bitmap, a canvas or a plot.</summary>
public interface IPicture : IPreviewable;

/// <summary>The pixels that an <see cref="Image"/> shows: a file of the project, or a bitmap.</summary>
public abstract class ImageSource : IPicture
{
    /// <summary>Occurs when the pixels change.</summary>
    public event EventHandler? Changed;

    /// <summary>Reads a PNG or JPEG file of the project.</summary>
    /// <exception cref="FileNotFoundException">The project has no file at <paramref name="path"/>.</exception>
    public static ImageSource FromFile(string path) => new FileImageSource(path);

    /// <summary>Returns the image as a <c>data:</c> URI.</summary>
    public abstract string ToDataUri();

    /// <summary>Returns a snapshot of the image, which Watch draws.</summary>
    public string CreatePreview() => new Image(this).CreatePreview();

    /// <summary>Raises <see cref="Changed"/>.</summary>
    protected void OnChanged() => Changed?.Invoke(this, EventArgs.Empty);

    private sealed class FileImageSource : ImageSource
    {
        private readonly string dataUri;

        public FileImageSource(string path)
        {
            var bytes = File.ReadAllBytes(path);
            var format = bytes switch
            {
                [0x89, 0x50, 0x4E, 0x47, ..] => "png",
                [0xFF, 0xD8, ..] => "jpeg",
                _ => throw new InvalidDataException($"\"{path}\" is not a PNG or JPEG image."),
            };
            dataUri = $"data:image/{format};base64,{Convert.ToBase64String(bytes)}";
        }

        public override string ToDataUri() => dataUri;
    }
}
