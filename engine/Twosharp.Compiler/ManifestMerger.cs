using Twosharp.Runtime;

namespace Twosharp.Compiler;

internal static class ManifestMerger
{
    /// <summary>Combines the manifest of replaced methods with what remains valid of <paramref name="old"/>.</summary>
    /// <param name="siteCount">The number of old sites that precede those of <paramref name="added"/>.</param>
    /// <param name="findKeptToken">Maps a method's old token to its new one, or to null if its body is gone.</param>
    public static ProgramManifest Merge(
        ProgramManifest old,
        int siteCount,
        Func<int, int?> findKeptToken,
        ProgramManifest added
    )
    {
        var dataLength = siteCount < old.Sites.Length ? old.Sites[siteCount].DataOffset : old.SiteData.Length;
        var addedSites = Array.ConvertAll(added.Sites, site =>
            site with
            {
                DataOffset = dataLength + site.DataOffset,
            }
        );
        return added with
        {
            FirstSiteIndex = old.FirstSiteIndex,
            Sites = [.. old.Sites.AsSpan(0, siteCount), .. addedSites],
            SiteData = [.. old.SiteData.AsSpan(0, dataLength), .. added.SiteData],
            Statements = [.. GetKeptStatements(old.Statements, findKeptToken), .. added.Statements],
        };
    }

    private static Span<StatementOffset> GetKeptStatements(
        StatementOffset[] statements,
        Func<int, int?> findKeptToken
    )
    {
        var kept = new StatementOffset[statements.Length];
        var (count, oldToken) = (0, 0);
        int? newToken = null;
        foreach (var statement in statements)
        {
            if (statement.MethodToken != oldToken)
                newToken = findKeptToken(oldToken = statement.MethodToken);
            if (newToken is { } token)
                kept[count++] = statement with { MethodToken = token };
        }
        return kept.AsSpan(0, count);
    }
}
