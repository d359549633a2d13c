using System.Numerics;

namespace Twosharp.Game2D;

/// <summary>A node's shape in points, described without the physics engine's types.</summary>
internal abstract record Collider;

internal sealed record CircleCollider(double Radius) : Collider;

internal sealed record PolygonCollider(Vector2[] Points) : Collider
{
    public static PolygonCollider CreateBox(double width, double height)
    {
        var (x, y) = ((float)width / 2, (float)height / 2);
        return new PolygonCollider([new(-x, -y), new(x, -y), new(x, y), new(-x, y)]);
    }
}
