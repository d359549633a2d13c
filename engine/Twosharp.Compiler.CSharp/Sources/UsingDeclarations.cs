namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>
/// Script mode has no <c>using var</c>. Where a script always runs to its end, each one can be a plain
/// variable, which Watch can reach, and a statement behind the script can dispose it.
/// </summary>
/// <param name="Script">The script without the keywords of its using declarations.</param>
/// <param name="Disposal">The statements to run after the script.</param>
internal sealed record UsingDeclarations(string Script, string Disposal)
{
    /// <summary>A using directive that lacks its semicolon also parses as one, with its name on the next line.</summary>
    public static bool IsUsingDeclaration(LocalDeclarationStatementSyntax local) =>
        local.UsingKeyword != default
        && !local.Declaration.Type.GetTrailingTrivia().Any(SyntaxKind.EndOfLineTrivia);

    /// <summary>Returns null when the script has no such declaration, or may end early.</summary>
    public static UsingDeclarations? Lower(CompilationUnitSyntax regularRoot)
    {
        var statements = regularRoot
            .Members.OfType<GlobalStatementSyntax>()
            .Select(member => member.Statement)
            .ToList();
        var declarations = statements
            .OfType<LocalDeclarationStatementSyntax>()
            .Where(IsUsingDeclaration)
            .ToList();
        var mayEndEarly = statements
            .SelectMany(ScriptLayouts.GetNodesOutsideFunctions)
            .Any(node => node is ReturnStatementSyntax or GotoStatementSyntax);
        if (
            declarations.Count == 0
            || mayEndEarly
            || ((CSharpParseOptions)regularRoot.SyntaxTree.Options).LanguageVersion < LanguageVersion.CSharp8
        )
            return null;

        var characters = regularRoot.SyntaxTree.GetText().ToString().ToCharArray();
        foreach (var local in declarations)
            TextBlanking.Blank(characters, TextSpan.FromBounds(local.SpanStart, local.UsingKeyword.Span.End));

        var disposals = declarations.SelectMany(local =>
            local
                .Declaration.Variables.Where(variable => !variable.Identifier.IsMissing)
                .Select(variable => $"{local.AwaitKeyword} using ({variable.Identifier}) {{ }}\n")
        );
        return new UsingDeclarations(new string(characters), string.Concat(disposals.Reverse()));
    }
}
