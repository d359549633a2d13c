namespace Twosharp.Scenes;

/// <summary>The renderer enforces the same limits (<c>SCENE_LIMITS</c> in the protocol package).</summary>
internal static class SceneLimits
{
    public const int NodeCount = 10_000;
    public const int NodeDepth = 64;
    public const int TextureCount = 128;
    public const int TextLength = 1_000;
    public const int PolygonPointCount = 1_000;
    public const int MeshVertexCount = 65_536;
    public const int MeshTriangleCount = 131_072;
    public const int EffectsPerFrame = 32;
    public const int ParticlesPerBurst = 500;
    public const int FrameLength = 8_000_000;
}
