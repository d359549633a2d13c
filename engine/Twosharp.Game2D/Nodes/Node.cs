using System.Numerics;
using Twosharp.Scenes;
using Twosharp.UI.Rendering;

namespace Twosharp.Game2D;

/// <summary>A part of a 2D scene. A plain node draws nothing: it groups its children.</summary>
public class Node : SceneNode<Node>
{
    internal double rotation;

    /// <summary>Creates an empty group.</summary>
    public Node() { }

    /// <summary><see cref="SceneNode.X"/> and <see cref="SceneNode.Y"/> as a vector.</summary>
    public Vector2 Position
    {
        get => new((float)x, (float)y);
        set => MoveTo(value.X, value.Y);
    }

    /// <summary>The anticlockwise rotation in degrees.</summary>
    public double Rotation
    {
        get => rotation;
        set
        {
            rotation = Guard.RequireFinite(value);
            MarkMoved(NodeChanges.Rotation);
        }
    }

    /// <summary>The drawing order among the parent's children: higher is in front, and below 0 is behind the parent.</summary>
    public int ZIndex
    {
        get;
        set => SetAppearance(ref field, value);
    }

    /// <summary>
    /// Makes the node solid, with its own shape and size. It is null by default. A node with a body must be
    /// added to the scene itself.
    /// </summary>
    /// <example><code>ball.Body = Body.Dynamic(bounce: 0.8);</code></example>
    public Body? Body
    {
        get => (Body?)AttachedBody;
        set
        {
            if (value is not null)
                GetCollider();
            SetBody(value);
        }
    }

    /// <summary>Puts the node at a position in its parent, at once.</summary>
    public void MoveTo(double x, double y) => (X, Y) = (x, y);

    /// <summary>Returns the distance between the centres of this node and <paramref name="other"/>, which has the same parent.</summary>
    public double DistanceTo(Node other) => double.Hypot(other.x - x, other.y - y);

    /// <summary>Returns the node's unscaled shape for physics.</summary>
    internal virtual Collider GetCollider() =>
        throw new InvalidOperationException(
            $"A {GetType().Name} has no shape for a Body. Use a sprite, a circle, a rectangle or a polygon."
        );

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        if (ZIndex != 0)
            writer.Write("zIndex", ZIndex);
    }

    internal override int WriteTransform(float[] values, int index, NodeChanges changes)
    {
        if ((changes & NodeChanges.Position) != 0)
        {
            values[index++] = (float)x;
            values[index++] = (float)y;
        }
        if ((changes & NodeChanges.Rotation) != 0)
            values[index++] = (float)rotation;
        if ((changes & NodeChanges.Scale) != 0)
        {
            values[index++] = (float)scaleX;
            values[index++] = (float)scaleY;
        }
        return index;
    }

    /// <summary>Assigns a dimension that both the renderer and the body use.</summary>
    private protected void SetSize(ref double storage, double value, string name)
    {
        if (storage == Guard.RequireNonNegative(value, name))
            return;
        SetAppearance(ref storage, value);
        AttachedBody?.Invalidate();
    }
}
