using System.Numerics;
using Twosharp.Scenes;
using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Game3D;

/// <summary>A shape of your own triangles. A static body follows them exactly; a moving one is their convex outline.</summary>
/// <remarks>A texture is laid over the mesh from above.</remarks>
public class MeshNode : ShapeNode
{
    private byte[]? vertexColors;

    /// <summary>Creates a mesh of up to 65,536 vertices.</summary>
    /// <param name="vertices">The corners, relative to the node's position.</param>
    /// <param name="triangles">Three indices into <paramref name="vertices"/> for each triangle, anticlockwise as seen from outside.</param>
    public MeshNode(Vector3[] vertices, int[] triangles)
        : base("mesh", MeasureSize(vertices))
    {
        Guard.RequireRange(triangles.Length / 3, 1, SceneLimits.MeshTriangleCount, "The number of triangles");
        if (triangles.Length % 3 != 0)
            throw new ArgumentException(
                $"triangles has {triangles.Length} indices, which is not a multiple of 3."
            );
        Vertices = [.. vertices];
        Indices = new ushort[triangles.Length];
        for (var index = 0; index < triangles.Length; index++)
            Indices[index] = (ushort)
                Guard.RequireRange(triangles[index], 0, vertices.Length - 1, "Each index");
    }

    internal Vector3[] Vertices { get; }
    internal ushort[] Indices { get; }

    /// <summary>Creates a square of land, centred on the node's position.</summary>
    /// <param name="size">The length of a side, in metres.</param>
    /// <param name="divisions">The number of squares along a side, from 1 to 255.</param>
    /// <param name="getHeight">Returns the height at an X and a Z.</param>
    /// <example><code>MeshNode.FromHeights(10, 40, (x, z) => Math.Sin(x) * Math.Cos(z))</code></example>
    public static MeshNode FromHeights(double size, int divisions, Func<double, double, double> getHeight)
    {
        var spacing = Guard.RequirePositive(size) / Guard.RequireRange(divisions, 1, 255);
        var rowLength = divisions + 1;
        var vertices = new Vector3[rowLength * rowLength];
        for (var index = 0; index < vertices.Length; index++)
        {
            var x = index % rowLength * spacing - size / 2;
            var z = index / rowLength * spacing - size / 2;
            vertices[index] = Vectors.Create(x, getHeight(x, z), z);
        }

        var triangles = new int[divisions * divisions * 6];
        for (var square = 0; square < divisions * divisions; square++)
        {
            var far = square / divisions * rowLength + square % divisions;
            var near = far + rowLength;
            ReadOnlySpan<int> corners = [far, near, far + 1, far + 1, near, near + 1];
            corners.CopyTo(triangles.AsSpan(square * 6));
        }
        return new MeshNode(vertices, triangles);
    }

    /// <summary>Colours each vertex with what <paramref name="getColor"/> returns for its position. The node's colour tints the result.</summary>
    public void Paint(Func<Vector3, Color> getColor)
    {
        var colors = new byte[Vertices.Length * 3];
        for (var index = 0; index < Vertices.Length; index++)
        {
            var vertexColor = getColor(Vertices[index]);
            colors[index * 3] = vertexColor.R;
            colors[index * 3 + 1] = vertexColor.G;
            colors[index * 3 + 2] = vertexColor.B;
        }
        SetAppearance(ref vertexColors, colors);
    }

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        base.WriteAppearance(writer, frame);
        writer.WriteUnescaped("vertices", FrameWriter.EncodeBase64<Vector3>(Vertices));
        writer.WriteUnescaped("indices", FrameWriter.EncodeBase64<ushort>(Indices));
        if (vertexColors is not null)
            writer.WriteUnescaped("colors", Convert.ToBase64String(vertexColors));
    }

    private static Vector3 MeasureSize(Vector3[] vertices)
    {
        Guard.RequireRange(vertices.Length, 3, SceneLimits.MeshVertexCount, "The number of vertices");
        var (minimum, maximum) = (vertices[0], vertices[0]);
        foreach (var vertex in vertices)
        {
            minimum = Vector3.Min(minimum, Vectors.RequireFinite(vertex, "Each vertex"));
            maximum = Vector3.Max(maximum, vertex);
        }
        return maximum - minimum;
    }
}
