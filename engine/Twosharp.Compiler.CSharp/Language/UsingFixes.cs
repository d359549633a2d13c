using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Language;

/// <summary>Offers the <c>using</c> directives that would make an unknown name known.</summary>
internal static class UsingFixes
{
    public static IEnumerable<QuickFix> Get(CSharpProgram program, SourceDocument document, int position)
    {
        var model = program.Compilation.GetSemanticModel(document.GetTreeAt(position));
        if (
            SymbolFinder.FindName(document, position).Parent is not SimpleNameSyntax name
            || model.GetSymbolInfo(name).Symbol is not null
        )
            return [];

        var isMatch = CreateTypeFilter(model, name);
        var importedNamespaces = model
            .GetImportScopes(position)
            .SelectMany(scope => scope.Imports)
            .Select(import => import.NamespaceOrType.ToDisplayString());
        var referencedAssemblies = program
            .Compilation.ReferencedAssemblyNames.Select(identity => identity.Name)
            .ToHashSet();

        // A script can reference a framework by itself, so all of them are searched.
        var otherFrameworks = BundledAssemblies
            .ResolveFrameworks(document.Script is null ? [] : BundledAssemblies.FrameworkNames)
            .Except(referencedAssemblies)
            .ToList();
        var compilation =
            otherFrameworks.Count == 0
                ? program.Compilation
                : program.Compilation.AddReferences(otherFrameworks.Select(MetadataReferences.Get));

        return GetNamespaces(compilation.GlobalNamespace)
            .SelectMany(isMatch)
            .Where(type => type.DeclaredAccessibility == Accessibility.Public || type.Locations[0].IsInSource)
            .Select(type =>
                (
                    Namespace: type.ContainingNamespace.ToDisplayString(),
                    Assembly: type.ContainingAssembly.Name
                )
            )
            .ExceptBy(importedNamespaces, candidate => candidate.Namespace)
            .OrderBy(candidate => candidate.Namespace.Length)
            .Select(candidate =>
                CreateFix(
                    document,
                    candidate.Namespace,
                    otherFrameworks.Contains(candidate.Assembly) ? candidate.Assembly : null
                )
            );
    }

    /// <summary>Returns a function that lists the types of a namespace that would supply <paramref name="name"/>.</summary>
    private static Func<INamespaceSymbol, IEnumerable<INamedTypeSymbol>> CreateTypeFilter(
        SemanticModel model,
        SimpleNameSyntax name
    )
    {
        var text = name.Identifier.ValueText;
        if (name.Parent is MemberAccessExpressionSyntax access && access.Name == name)
        {
            var receiverType = model.GetTypeInfo(access.Expression).Type;
            return container =>
                container
                    .GetTypeMembers()
                    .Where(type =>
                        receiverType is not null
                        && type.IsStatic
                        && type.MightContainExtensionMethods
                        && type.GetMembers(text)
                            .OfType<IMethodSymbol>()
                            .Any(method =>
                                method.IsExtensionMethod
                                && method.ReduceExtensionMethod(receiverType) is not null
                            )
                    );
        }

        string[] typeNames =
            name.Parent is AttributeSyntax ? [text, text + SymbolFinder.AttributeSuffix] : [text];
        return container => typeNames.SelectMany(typeName => container.GetTypeMembers(typeName, name.Arity));
    }

    private static IEnumerable<INamespaceSymbol> GetNamespaces(INamespaceSymbol container) =>
        container.GetNamespaceMembers().SelectMany(member => GetNamespaces(member).Prepend(member));

    private static QuickFix CreateFix(SourceDocument document, string namespaceName, string? missingFramework)
    {
        var lineEnd = document.Content.Contains("\r\n", StringComparison.Ordinal) ? "\r\n" : "\n";
        var directive = $"using {namespaceName};";
        var edit = CreateUsingEdit(document, directive, lineEnd);
        if (missingFramework is null)
            return new QuickFix($"Add {directive}", [edit]);

        var reference = $"#r \"{missingFramework}\"";
        var referenceEdit = TextEdit.Create(
            EngineDiagnostics.GetFileStart(document.Path),
            reference + lineEnd
        );
        return new QuickFix(
            $"Add {reference} and {directive}",
            edit is { Line: 1, Column: 1 }
                ? [edit with { Text = referenceEdit.Text + edit.Text }]
                : [referenceEdit, edit]
        );
    }

    /// <summary>Inserts behind the file's last <c>using</c>, or else behind the directives that must come first.</summary>
    private static TextEdit CreateUsingEdit(SourceDocument document, string directive, string lineEnd)
    {
        var root = CSharpSyntaxTree
            .ParseText(document.Content, (CSharpParseOptions)document.Trees[0].Options)
            .GetCompilationUnitRoot();
        if (root.Usings.LastOrDefault(candidate => !candidate.ContainsDiagnostics) is { } last)
            return TextEdit.Create(
                document.GetUserRange(new TextSpan(last.Span.End, 0)),
                lineEnd + directive
            );

        var offset = SourceSettings.GetUsingsOffset(root);
        return TextEdit.Create(document.GetUserRange(new TextSpan(offset, 0)), directive + lineEnd);
    }
}
