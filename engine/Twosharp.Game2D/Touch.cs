using System.Numerics;

namespace Twosharp.Game2D;

/// <summary>A finger on a 2D scene.</summary>
/// <param name="Id">The same for every event of one finger, until it leaves the screen.</param>
/// <param name="X">The position from the left of the scene, in points. It allows for the camera.</param>
/// <param name="Y">The position from the bottom of the scene, in points. It allows for the camera.</param>
/// <param name="Node">The topmost visible node under the finger, or null.</param>
public sealed record Touch(int Id, double X, double Y, Node? Node)
{
    /// <summary><see cref="X"/> and <see cref="Y"/> as a vector.</summary>
    public Vector2 Position => new((float)X, (float)Y);
}
