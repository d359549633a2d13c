using System.Numerics;
using System.Runtime.CompilerServices;
using Twosharp.Scenes;
using Twosharp.UI.Rendering;

namespace Twosharp.Game3D;

internal static class Vectors
{
    public static Vector3 Create(double x, double y, double z) => new((float)x, (float)y, (float)z);

    public static Vector3 RequireFinite(Vector3 vector, [CallerMemberName] string name = "")
    {
        Guard.RequireFinite(vector.X, name);
        Guard.RequireFinite(vector.Y, name);
        Guard.RequireFinite(vector.Z, name);
        return vector;
    }

    public static void Write(this PropertyWriter writer, string name, Vector3 vector)
    {
        writer.StartArray(name);
        writer.Write(null, vector.X);
        writer.Write(null, vector.Y);
        writer.Write(null, vector.Z);
        writer.EndArray();
    }
}
