using Twosharp.Scenes;

namespace Twosharp.Game2D;

/// <summary>
/// The centre of what a scene shows. Move it to scroll. Its children stay fixed on the screen, in front of
/// everything else, with their origin at the centre.
/// </summary>
public sealed class CameraNode : Node
{
    internal CameraNode() { }

    /// <summary>How large the scene appears: 2 shows half as much, at twice the size.</summary>
    public double Zoom
    {
        get => 1 / Scale;
        set => Scale = 1 / Guard.RequirePositive(value, nameof(Zoom));
    }

    internal override string Kind => "camera";
}
