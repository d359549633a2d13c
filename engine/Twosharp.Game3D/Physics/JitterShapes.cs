using System.Numerics;
using Jitter2.Collision.Shapes;
using Jitter2.LinearMath;

namespace Twosharp.Game3D;

/// <summary>Creates Jitter2's collision shapes for a node, at its current scale.</summary>
internal static class JitterShapes
{
    /// <summary>The engine rejects a shape without volume, which a scale of 0 would give.</summary>
    private const float MinimumSize = 0.01f;

    public static IEnumerable<RigidBodyShape> Create(ShapeNode node, bool canMove)
    {
        if (node is MeshNode mesh)
            return CreateForMesh(mesh, canMove);
        var size = Vector3.Max(Vector3.Abs(node.Size * node.ScaleVector), new Vector3(MinimumSize));
        var radius = Math.Max(size.X, size.Z) / 2;
        RigidBodyShape shape = node switch
        {
            BoxNode => new BoxShape(size.X, size.Y, size.Z),
            SphereNode => new SphereShape(Math.Max(radius, size.Y / 2)),
            ConeNode => new ConeShape(radius, size.Y),
            _ => new CylinderShape(size.Y, radius),
        };
        return [shape];
    }

    private static IEnumerable<RigidBodyShape> CreateForMesh(MeshNode mesh, bool canMove)
    {
        var scale = mesh.ScaleVector;
        var vertices = Array.ConvertAll(mesh.Vertices, vertex => (JVector)(vertex * scale));
        if (canMove)
            return [new PointCloudShape(vertices.AsSpan())];
        return TriangleShape.CreateAllShapes(
            new TriangleMesh(vertices, mesh.Indices, ignoreDegenerated: true)
        );
    }
}
