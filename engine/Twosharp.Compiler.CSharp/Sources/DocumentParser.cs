namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>Turns successive versions of the file at <paramref name="path"/> into documents.</summary>
internal sealed class DocumentParser(string path)
{
    private readonly IncrementalParser originalParser = new(path);
    private readonly IncrementalParser regularParser = new(path);
    private readonly IncrementalParser loweredParser = new(path);
    private readonly IncrementalParser disposalParser = new($"<disposal of {path}>");
    private readonly IncrementalParser codeParser = new(path);
    private readonly IncrementalParser typesParser = new(TreePaths.GetTypesPath(path));
    private (SourceDocument Document, SourceSettings Settings, ScriptLayout? Layout)? last;

    /// <param name="layout">Overrides the layout that a script's syntax suggests.</param>
    public SourceDocument Parse(string content, SourceSettings settings, ScriptLayout? layout)
    {
        if (
            last is { } cached
            && cached.Document.Content == content
            && cached.Settings == settings
            && cached.Layout == layout
        )
            return cached.Document;

        var document =
            NestingLimits.FindDeepBracket(content) is { } offset ? CreateUnparsed(content, settings, offset)
            : ProgramFiles.HasExtension(path, ".csx") ? ParseScript(content, settings, layout)
            : ParseRegular(content, settings);
        last = (document, settings, layout);
        return document;
    }

    private SourceDocument CreateUnparsed(string content, SourceSettings settings, int deepBracketOffset)
    {
        var characters = content.ToCharArray();
        TextBlanking.Blank(characters, new TextSpan(0, content.Length));
        return new SourceDocument(path, content, [])
        {
            Trees = [codeParser.Parse(new string(characters), settings.ParseOptions)],
            DeepBracketOffset = deepBracketOffset,
        };
    }

    private SourceDocument ParseRegular(string content, SourceSettings settings)
    {
        var tree = originalParser.Parse(content, settings.ParseOptions);
        Insertion[] insertions = [.. settings.GetImplicitUsingInsertions(tree.GetCompilationUnitRoot())];
        return new SourceDocument(path, content, insertions)
        {
            Trees =
            [
                insertions.Length == 0
                    ? tree
                    : codeParser.Parse(Insertion.Apply(content, insertions), settings.ParseOptions),
            ],
        };
    }

    private SourceDocument ParseScript(string content, SourceSettings settings, ScriptLayout? forcedLayout)
    {
        CompilationUnitSyntax ParseAsRegular(string text) =>
            regularParser.Parse(text, settings.ParseOptions).GetCompilationUnitRoot();

        var root = originalParser.Parse(content, settings.ScriptParseOptions).GetCompilationUnitRoot();
        var usings =
            forcedLayout is null && root.ContainsDiagnostics
                ? UsingDeclarations.Lower(ParseAsRegular(content))
                : null;
        var script = usings?.Script ?? content;
        if (usings is not null)
            root = loweredParser.Parse(script, settings.ScriptParseOptions).GetCompilationUnitRoot();

        var layout = forcedLayout ?? ScriptLayouts.Choose(root, () => ParseAsRegular(script));
        if (layout == ScriptLayout.Regular)
            (script, usings) = (content, null);
        var directives = TextBlanking.GetDirectives(root).Where(directive => directive.IsActive).ToList();

        var (repairedRoot, bareExpressions) = FindBareExpressions(
            layout == ScriptLayout.Regular ? ParseAsRegular(script) : root
        );
        var parts = ScriptParts.Create(repairedRoot, bareExpressions);
        Insertion[] insertions =
        [
            .. settings
                .GetImplicitUsingInsertions(root)
                .Concat(
                    layout == ScriptLayout.Regular
                        ? ScriptLayouts.GetMainMethodInsertions(parts, settings)
                        : []
                )
                .Concat(bareExpressions.SelectMany(expression => expression.GetInsertions()))
                .OrderBy(insertion => (insertion.Offset, insertion.Kind)),
        ];

        var characters = script.ToCharArray();
        foreach (var directive in directives.Where(IsResolvedByTwosharp))
            TextBlanking.Blank(characters, directive.Span);

        return new SourceDocument(path, content, insertions)
        {
            Trees = ParseParts(characters, parts, insertions, settings, layout),
            Script = new ScriptOutline(
                layout,
                [.. GetReferences(directives)],
                [.. GetLoads(directives)],
                bareExpressions,
                usings is null ? null : disposalParser.Parse(usings.Disposal, settings.ScriptParseOptions)
            ),
        };
    }

    private SyntaxTree[] ParseParts(
        char[] characters,
        ScriptParts parts,
        Insertion[] insertions,
        SourceSettings settings,
        ScriptLayout layout
    )
    {
        var codeOptions =
            layout == ScriptLayout.Regular ? settings.ParseOptions : settings.ScriptParseOptions;
        if (
            parts.CodeStart is not null
            && parts.Types.Count > 0
            && layout != ScriptLayout.Nested
            && !parts.Types.Any(ScriptLayouts.IsFileLocal)
            && !parts.Root.Usings.Any(directive => directive.ContainsDiagnostics)
        )
        {
            return
            [
                codeParser.Parse(parts.GetCodeText(characters, insertions), codeOptions),
                typesParser.Parse(parts.GetTypesText(characters, insertions), settings.ParseOptions),
            ];
        }

        var content = Insertion.Apply(new string(characters), insertions);
        if (parts.CodeStart is null)
            return [typesParser.Parse(content, settings.ParseOptions)];

        var parsedTree = parts.Root.SyntaxTree;
        var isParsed = parsedTree.Options.Equals(codeOptions) && parsedTree.GetText().ToString() == content;
        return [isParsed ? parsedTree : codeParser.Parse(content, codeOptions)];
    }

    /// <summary>Returns the bare expressions, and the script as it parses without the misparsed ones.</summary>
    private static (CompilationUnitSyntax, List<BareExpression>) FindBareExpressions(
        CompilationUnitSyntax root
    )
    {
        var expressions = new List<BareExpression>();
        var statements = BareExpressions.GetStatements(root);
        while (
            BareExpressions.FindMisparsed(root, statements, expressions.LastOrDefault()?.StatementEnd ?? 0)
                is { Count: > 0 } found
        )
        {
            expressions.AddRange(found);
            var characters = root.SyntaxTree.GetText().ToString().ToCharArray();
            foreach (var expression in found)
                TextBlanking.Blank(characters, expression.StatementSpan);
            root = root
                .SyntaxTree.WithChangedText(new EditedText(new string(characters)))
                .GetCompilationUnitRoot();
            statements = BareExpressions.GetStatements(root);
        }
        expressions.AddRange(BareExpressions.FindInStatements(statements));
        return (root, [.. expressions.OrderBy(expression => expression.Span.Start)]);
    }

    private static bool IsResolvedByTwosharp(DirectiveTriviaSyntax directive) =>
        directive
            is ReferenceDirectiveTriviaSyntax { File.IsMissing: false }
                or LoadDirectiveTriviaSyntax { File.IsMissing: false }
                or ShebangDirectiveTriviaSyntax
                or IgnoredDirectiveTriviaSyntax;

    private static IEnumerable<ScriptDirective> GetReferences(List<DirectiveTriviaSyntax> directives)
    {
        const string packagePrefix = "package ";
        foreach (var directive in directives)
        {
            if (directive is ReferenceDirectiveTriviaSyntax { File.IsMissing: false } reference)
                yield return new ScriptDirective(reference.File.ValueText, directive.Span);
            else if (
                directive is IgnoredDirectiveTriviaSyntax { Content.Text: var text }
                && text.StartsWith(packagePrefix, StringComparison.Ordinal)
            )
                yield return new ScriptDirective(
                    $"nuget: {text[packagePrefix.Length..].Trim()}",
                    directive.Span
                );
        }
    }

    private static IEnumerable<ScriptDirective> GetLoads(List<DirectiveTriviaSyntax> directives) =>
        directives
            .OfType<LoadDirectiveTriviaSyntax>()
            .Where(load => !load.File.IsMissing)
            .Select(load => new ScriptDirective(load.File.ValueText, load.Span));
}
