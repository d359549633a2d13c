using System.Numerics;
using Twosharp.Scenes;

namespace Twosharp.Game3D;

/// <summary>A part of a 3D scene. A plain node draws nothing: it groups its children.</summary>
public class Node : SceneNode<Node>
{
    private Quaternion orientation = Quaternion.Identity;

    /// <summary>The angles last set, in degrees. Null when they must be derived from the orientation.</summary>
    private (double X, double Y, double Z)? angles = (0, 0, 0);

    /// <summary>Creates an empty group.</summary>
    public Node() { }

    /// <summary>The position in front of the parent's origin, towards the default camera.</summary>
    public double Z
    {
        get => z;
        set
        {
            z = Guard.RequireFinite(value);
            MarkMoved(NodeChanges.Position);
        }
    }

    /// <summary>The position in the parent, in metres.</summary>
    public Vector3 Position
    {
        get => Vectors.Create(x, y, z);
        set => MoveTo(value.X, value.Y, value.Z);
    }

    /// <summary>The position in the scene, allowing for every parent.</summary>
    public Vector3 WorldPosition
    {
        get
        {
            var position = Position;
            for (var node = Parent; node is not null; node = node.Parent)
                position = Vector3.Transform(position * node.ScaleVector, node.orientation) + node.Position;
            return position;
        }
    }

    /// <summary>The magnification from back to front.</summary>
    public double ScaleZ
    {
        get => scaleZ;
        set
        {
            scaleZ = Guard.RequireFinite(value);
            MarkChanged(NodeChanges.Scale);
        }
    }

    /// <summary>The rotation around the X axis (pitch), in degrees.</summary>
    public double RotationX
    {
        get => Angles.X;
        set => RotateTo(value, Angles.Y, Angles.Z);
    }

    /// <summary>The rotation around the Y axis (yaw), in degrees.</summary>
    public double RotationY
    {
        get => Angles.Y;
        set => RotateTo(Angles.X, value, Angles.Z);
    }

    /// <summary>The rotation around the Z axis (roll), in degrees.</summary>
    public double RotationZ
    {
        get => Angles.Z;
        set => RotateTo(Angles.X, Angles.Y, value);
    }

    /// <summary>The rotation as a quaternion.</summary>
    public Quaternion Orientation
    {
        get => orientation;
        set
        {
            Guard.RequirePositive(value.Length(), "The length of Orientation");
            SetOrientation(Quaternion.Normalize(value));
            MarkMoved(NodeChanges.Rotation);
        }
    }

    /// <summary>
    /// Makes the node solid, with its own shape and size. It is null by default. A node with a body must be
    /// added to the scene itself.
    /// </summary>
    /// <example><code>ball.Body = Body.Dynamic(bounce: 0.6);</code></example>
    public Body? Body
    {
        get => (Body?)AttachedBody;
        set
        {
            if (value is not null && this is not ShapeNode)
                throw new InvalidOperationException(
                    $"A {GetType().Name} has no shape for a Body. Use a shape, such as a BoxNode."
                );
            SetBody(value);
        }
    }

    internal Vector3 ScaleVector => Vectors.Create(scaleX, scaleY, scaleZ);

    private (double X, double Y, double Z) Angles => angles ??= ToAngles(orientation);

    /// <summary>Puts the node at a position in its parent, at once.</summary>
    public void MoveTo(double x, double y, double z) => (X, Y, Z) = (x, y, z);

    /// <summary>Sets the rotation around each axis in degrees, at once. Z applies first, then X, then Y.</summary>
    public void RotateTo(double x, double y, double z)
    {
        orientation = Quaternion.CreateFromYawPitchRoll(ToRadians(y), ToRadians(x), ToRadians(z));
        angles = (x, y, z);
        MarkMoved(NodeChanges.Rotation);
    }

    /// <summary>Returns the distance in metres between the centres of this node and <paramref name="other"/>.</summary>
    public double DistanceTo(Node other) => Vector3.Distance(WorldPosition, other.WorldPosition);

    internal void SetOrientation(Quaternion value)
    {
        orientation = value;
        angles = null;
    }

    internal override int WriteTransform(float[] values, int index, NodeChanges changes)
    {
        if ((changes & NodeChanges.Position) != 0)
        {
            values[index++] = (float)x;
            values[index++] = (float)y;
            values[index++] = (float)z;
        }
        if ((changes & NodeChanges.Rotation) != 0)
        {
            values[index++] = orientation.X;
            values[index++] = orientation.Y;
            values[index++] = orientation.Z;
            values[index++] = orientation.W;
        }
        if ((changes & NodeChanges.Scale) != 0)
        {
            values[index++] = (float)scaleX;
            values[index++] = (float)scaleY;
            values[index++] = (float)scaleZ;
        }
        return index;
    }

    private static float ToRadians(double degrees) =>
        (float)double.DegreesToRadians(Guard.RequireFinite(degrees, "The rotation") % 360);

    private static (double X, double Y, double Z) ToAngles(Quaternion rotation)
    {
        var matrix = Matrix4x4.CreateFromQuaternion(rotation);
        var pitch = Math.Asin(Math.Clamp(-matrix.M32, -1, 1));
        // At a pitch of 90 degrees, yaw and roll turn around the same axis.
        var isLocked = Math.Abs(matrix.M32) > 0.99999;
        var yaw = isLocked ? Math.Atan2(-matrix.M13, matrix.M11) : Math.Atan2(matrix.M31, matrix.M33);
        var roll = isLocked ? 0 : Math.Atan2(matrix.M12, matrix.M22);
        return (double.RadiansToDegrees(pitch), double.RadiansToDegrees(yaw), double.RadiansToDegrees(roll));
    }
}
