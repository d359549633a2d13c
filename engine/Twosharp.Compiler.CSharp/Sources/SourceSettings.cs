namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>What determines how a file's text becomes syntax trees.</summary>
internal sealed record SourceSettings(CSharpParseOptions ParseOptions, bool HasImplicitUsings)
{
    /// <summary>The implicit usings of the .NET SDK.</summary>
    public static readonly string[] ImplicitNamespaces =
    [
        "System",
        "System.Collections.Generic",
        "System.IO",
        "System.Linq",
        "System.Net.Http",
        "System.Threading",
        "System.Threading.Tasks",
    ];

    /// <summary>The symbols that the .NET SDK defines in a debug build.</summary>
    private static readonly string[] SdkSymbols =
    [
        "DEBUG",
        "TRACE",
        "NET",
        "NET10_0",
        "NETCOREAPP",
        "NETCOREAPP3_1_OR_GREATER",
        .. Enumerable.Range(5, 6).Select(major => $"NET{major}_0_OR_GREATER"),
    ];

    public CSharpParseOptions ScriptParseOptions => ParseOptions.WithKind(SourceCodeKind.Script);

    public bool SupportsGlobalUsings => ParseOptions.LanguageVersion >= LanguageVersion.CSharp10;

    public static SourceSettings Create(ProgramRequest request, bool isScript)
    {
        var version = request.LangVersion switch
        {
            "6" => LanguageVersion.CSharp6,
            "7" => LanguageVersion.CSharp7_3,
            _ => LanguageVersion.Latest,
        };
        var symbols = (request.Options.DefineConstants ?? []).Where(SyntaxFacts.IsValidIdentifier);
        var options = new CSharpParseOptions(
            version,
            DocumentationMode.None,
            preprocessorSymbols: [.. SdkSymbols, .. symbols]
        );

        // Roslyn analyzes the nullability of script code even when it can report nothing.
        var mayWarnAboutNull =
            request.Options.Nullable is "enable" or "warnings"
            || request.Files.Any(file => file.Content.Contains("nullable", StringComparison.Ordinal));
        return new SourceSettings(
            mayWarnAboutNull ? options : options.WithFeatures([new("run-nullable-analysis", "never")]),
            request.Options.ImplicitUsings ?? (isScript || version == LanguageVersion.Latest)
        );
    }

    /// <summary>Returns the first offset at which a using may stand: behind `#define`, `#r` and `extern alias`.</summary>
    public static int GetUsingsOffset(CompilationUnitSyntax root) =>
        root.Externs.Count > 0
            ? root.Externs.Span.End
            : root.GetLeadingTrivia().LastOrDefault(trivia => trivia.IsDirective).FullSpan.End;

    /// <summary>Returns the directives to insert into a file, where the language version has no global usings.</summary>
    public IEnumerable<Insertion> GetImplicitUsingInsertions(CompilationUnitSyntax root)
    {
        if (!HasImplicitUsings || SupportsGlobalUsings)
            yield break;

        var offset = GetUsingsOffset(root);
        if (offset == root.FullSpan.End)
            yield break;

        var declared = root
            .Usings.Where(directive => directive.Alias is null)
            .Select(directive => directive.Name?.ToString());
        var directives = ImplicitNamespaces.Except(declared).Select(name => $"using {name}; ");
        yield return new Insertion(offset, string.Concat(directives), InsertionKind.Usings);
    }
}
