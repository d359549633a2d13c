using System.Numerics;

namespace Twosharp.Game3D;

/// <summary>A finger on a 3D scene.</summary>
/// <param name="Id">The same for every event of one finger, until it leaves the screen.</param>
/// <param name="X">The position across the view, from 0 (left) to 1 (right).</param>
/// <param name="Y">The position up the view, from 0 (bottom) to 1 (top).</param>
/// <param name="Node">The nearest visible shape under the finger, or null.</param>
/// <param name="Point">Where the finger points on that shape, in the scene. Without a shape, it is as far away as the camera's target.</param>
/// <param name="Direction">The direction from the camera to <paramref name="Point"/>, with a length of 1.</param>
public sealed record Touch(int Id, double X, double Y, Node? Node, Vector3 Point, Vector3 Direction);
