namespace Twosharp.Hosting;

/// <summary>A value that Watch shows as a picture, such as a view or an image.</summary>
public interface IPreviewable
{
    /// <summary>Returns the payload that the app's preview component draws. It must not change the value.</summary>
    string CreatePreview();
}
