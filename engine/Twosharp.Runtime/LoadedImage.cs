using System.Globalization;
using System.Reflection;

namespace Twosharp.Runtime;

/// <summary>One assembly of a program. Successive runs share it while its bytes stay the same.</summary>
internal sealed class LoadedImage
{
    private readonly byte[] payload;
    private readonly BinaryReader siteReader;
    private readonly RecordingSite?[] sites;
    private FieldInfo[]? staticFields;

    /// <param name="dependencies">The program's earlier assemblies.</param>
    public LoadedImage(byte[] payload, ProgramManifest manifest, LoadedImage[] dependencies)
    {
        this.payload = payload;
        Manifest = manifest;
        siteReader = new BinaryReader(new MemoryStream(manifest.SiteData));
        sites = new RecordingSite?[manifest.Sites.Length];
        Assembly = new ProgramLoadContext(dependencies).LoadPayload(payload);
        AssignLiterals();
    }

    public Assembly Assembly { get; }
    public ProgramManifest Manifest { get; private set; }
    public string Name => field ??= Assembly.GetName().Name!;

    public RecordingSite GetSite(int siteIndex)
    {
        var index = siteIndex - Manifest.FirstSiteIndex;
        if (sites[index] is { } site)
            return site;
        siteReader.BaseStream.Position = Manifest.Sites[index].DataOffset;
        return sites[index] = RecordingSite.Read(siteReader);
    }

    /// <summary>
    /// Gives this assembly the state of a new load of <paramref name="newPayload"/>, if that is possible. The
    /// interpreter then has its types and methods ready, which is most of the work of a short run.
    /// </summary>
    public bool TryReset(byte[] newPayload, ProgramManifest manifest)
    {
        if (
            manifest.StaticFieldTokens is not { } fieldTokens
            || !GetImage(payload).SequenceEqual(GetImage(newPayload))
            || !Manifest.SiteData.AsSpan().SequenceEqual(manifest.SiteData)
        )
            return false;

        Manifest = manifest;
        foreach (var field in staticFields ??= Array.ConvertAll(fieldTokens, ResolveField))
            field.SetValue(null, null);
        AssignLiterals();
        return true;
    }

    private static ReadOnlySpan<byte> GetImage(byte[] payload) =>
        payload.AsSpan(0, ProgramManifest.GetAssemblyLength(payload));

    private FieldInfo ResolveField(int token) => Assembly.ManifestModule.ResolveField(token)!;

    private void AssignLiterals()
    {
        foreach (var literal in Manifest.Literals)
        {
            var field = ResolveField(literal.FieldToken);
            var value = Convert.ChangeType(literal.Value, field.FieldType, CultureInfo.InvariantCulture);
            field.SetValue(null, value is string text ? string.Intern(text) : value);
        }
    }
}
