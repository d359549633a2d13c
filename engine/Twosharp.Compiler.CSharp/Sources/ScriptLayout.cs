namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>How a script is presented to Roslyn.</summary>
internal enum ScriptLayout
{
    /// <summary>
    /// Top-level code compiles in script mode, so its variables are fields that Watch can reach. Types and
    /// namespaces compile as a regular file, so they have the names and abilities that they have on desktop.
    /// </summary>
    Split,

    /// <summary>Everything compiles in script mode, for types that use the script's static members.</summary>
    Nested,

    /// <summary>Top-level code compiles as the top-level statements of a regular program.</summary>
    Regular,
}

internal static class ScriptLayouts
{
    /// <summary>Errors about a variable that would be valid, or better reported, as a local of a synchronous method.</summary>
    private static readonly string[] NotALocalCodes =
    [
        "CS0212",
        "CS0610",
        "CS1674",
        "CS8410",
        "CS8417",
        "CS8418",
        "CS4012",
        "CS4007",
        "CS8177",
        "CS8345",
        "CS8352",
    ];

    /// <summary>Chooses from the script's syntax, given as it parses in either mode.</summary>
    public static ScriptLayout Choose(
        CompilationUnitSyntax scriptRoot,
        Func<CompilationUnitSyntax> parseAsRegular
    )
    {
        var needsRegular =
            scriptRoot.Members.Any(NeedsRegularProgram)
            || (scriptRoot.ContainsDiagnostics && parseAsRegular().Members.Any(NeedsRegularProgram));
        return needsRegular ? ScriptLayout.Regular : ScriptLayout.Split;
    }

    /// <summary>Returns the layout that avoids one of <paramref name="errors"/> of the split layout, if any does.</summary>
    public static ScriptLayout? ChooseFallback(CSharpProgram program, IEnumerable<Diagnostic> errors)
    {
        foreach (var error in errors.Where(error => error.Location.IsInSource))
        {
            var tree = error.Location.SourceTree!;
            var text = tree.GetText().ToString(error.Location.SourceSpan);
            if (tree.Options.Kind == SourceCodeKind.Script)
            {
                if (NotALocalCodes.Contains(error.Id) || (error.Id == "CS0246" && text == "Program"))
                    return ScriptLayout.Regular;
            }
            else if (error.Id == "CS1527" || (error.Id == "CS0103" && IsStaticScriptMember(program, text)))
            {
                return ScriptLayout.Nested;
            }
        }
        return null;
    }

    /// <summary>Returns the method that holds a regular layout's code, where C# has no top-level statements.</summary>
    public static Insertion[] GetMainMethodInsertions(ScriptParts parts, SourceSettings settings)
    {
        if (
            parts.CodeStart is not { } codeStart
            || settings.ParseOptions.LanguageVersion >= LanguageVersion.CSharp9
        )
            return [];

        var isAsync = parts
            .Code.SelectMany(GetNodesOutsideFunctions)
            .Any(node => node is AwaitExpressionSyntax);
        var returnType = isAsync ? "async global::System.Threading.Tasks.Task" : "void";
        return
        [
            new(
                codeStart,
                $"class Program {{ static {returnType} Main(string[] args) {{ ",
                InsertionKind.MainMethodStart
            ),
            new(parts.Root.FullSpan.End, "\n} }", InsertionKind.MainMethodEnd),
        ];
    }

    public static IEnumerable<SyntaxNode> GetNodesOutsideFunctions(SyntaxNode code) =>
        code.DescendantNodesAndSelf(node =>
            node is not (AnonymousFunctionExpressionSyntax or LocalFunctionStatementSyntax)
        );

    public static bool IsTypeOrNamespace(MemberDeclarationSyntax member) =>
        member is BaseTypeDeclarationSyntax or DelegateDeclarationSyntax or BaseNamespaceDeclarationSyntax;

    public static bool IsFileLocal(MemberDeclarationSyntax member) =>
        member.Modifiers.Any(SyntaxKind.FileKeyword);

    private static bool IsStaticScriptMember(CSharpProgram program, string name) =>
        program.Compilation.ScriptClass?.GetMembers(name).Any(member => member.IsStatic) ?? false;

    private static bool NeedsRegularProgram(MemberDeclarationSyntax member) =>
        member switch
        {
            GlobalStatementSyntax { Statement: LocalDeclarationStatementSyntax local } =>
                UsingDeclarations.IsUsingDeclaration(local) || IsStackOnly(local.Declaration),
            FieldDeclarationSyntax field => IsStackOnly(field.Declaration) || HasMisparsedAwait(field),
            ClassDeclarationSyntax { Identifier.Text: "Program" } type
                when type.Modifiers.Any(SyntaxKind.PartialKeyword) => true,
            _ => IsFileLocal(member),
        };

    /// <summary>In the initializer of a script's variable, the parser reads <c>await (task)</c> as a call.</summary>
    private static bool HasMisparsedAwait(FieldDeclarationSyntax field) =>
        field.ToString().Contains("await", StringComparison.Ordinal)
        && field
            .DescendantNodes()
            .Any(node =>
                node
                    is InvocationExpressionSyntax
                    {
                        Expression: IdentifierNameSyntax { Identifier.Text: "await" }
                    }
            );

    private static bool IsStackOnly(VariableDeclarationSyntax declaration) =>
        declaration.Type
            is RefTypeSyntax
                or ScopedTypeSyntax
                or GenericNameSyntax { Identifier.Text: "Span" or "ReadOnlySpan" };
}
