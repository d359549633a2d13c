using Twosharp.Compiler.CSharp.Building;
using Twosharp.Compiler.CSharp.Language;
using Twosharp.Compiler.CSharp.Sources;
using Twosharp.Instrumentation;

namespace Twosharp.Compiler.CSharp.Watch;

/// <summary>Compiles and completes expressions against the assembly of the running program.</summary>
internal static class WatchCompiler
{
    private static readonly SymbolDisplayFormat TypeNameFormat =
        SymbolDisplayFormat.FullyQualifiedFormat.WithGlobalNamespaceStyle(
            SymbolDisplayGlobalNamespaceStyle.Omitted
        );

    public static CompileWatchReply Compile(WatchScope scope, WatchRequest request)
    {
        var text = request.Expression.TrimEnd().TrimEnd(';');
        var source = new WatchSource(scope, text, request.Instances);
        var usedNames = source.FreeNames.Select(name => name.Identifier.ValueText).ToHashSet();
        bool IsUsed(WatchInstance instance) => usedNames.Contains(instance.Name);

        var watch = source.Generate(IsUsed);
        if (source.SyntaxErrors.Any())
            return CreateFailure(
                source.SyntaxErrors.Select(error =>
                    DiagnosticConverter.Convert(error, watch.Document.GetUserRange(error.Location.SourceSpan))
                )
            );

        var result = watch
            .Model.SyntaxTree.GetRoot()
            .FindToken(watch.ExpressionStart)
            .Parent!.Ancestors()
            .OfType<EqualsValueClauseSyntax>()
            .Last();
        var type = watch.Model.GetTypeInfo(result.Value).Type;
        var isVoid = type?.SpecialType == SpecialType.System_Void;
        var valueTypeNames = FindValueTypeNames(watch, source.Instances.Where(IsUsed));
        if (isVoid || valueTypeNames.Count > 0)
            watch = source.Generate(IsUsed, isVoid, valueTypeNames);

        using var image = new MemoryStream();
        var emitted = watch.Compilation.Emit(image);
        if (!emitted.Success)
            return CreateFailure(
                emitted
                    .Diagnostics.Where(diagnostic => diagnostic.Severity == DiagnosticSeverity.Error)
                    .Select(error => ConvertError(scope, watch, error))
            );

        var guarded = Instrumenter.AddGuards(image.ToArray());
        return guarded.Program is null
            ? CreateFailure(
                guarded.Errors.Select(error =>
                    SourceDiagnostic.Create(
                        EngineDiagnostics.GetFileStart(""),
                        Severities.Error,
                        error.Code,
                        error.Message
                    )
                )
            )
            : new CompileWatchReply([], GetTypeName(type), guarded.Program.ToPayload());
    }

    public static CompletionsReply GetCompletions(WatchScope scope, WatchRequest request)
    {
        var offset = Math.Clamp(request.Offset, 0, request.Expression.Length);
        var source = new WatchSource(
            scope,
            request.Expression.Insert(offset, Completions.Placeholder),
            request.Instances
        );
        var watch = source.Generate(_ => true);
        var items = Completions.Get(watch.Model, watch.Document.GetPosition(offset), scope.ScriptMembers);
        return new CompletionsReply([.. items.Where(item => item.Label != WatchSource.TypeName)]);
    }

    private static CompileWatchReply CreateFailure(IEnumerable<SourceDiagnostic> errors) =>
        new([.. errors], "void", null);

    private static HashSet<string> FindValueTypeNames(
        GeneratedWatch watch,
        IEnumerable<WatchInstance> instances
    ) =>
        [
            .. instances
                .Select(instance => instance.Name)
                .Where(name =>
                    watch.Model.LookupSymbols(watch.ExpressionStart, name: name)
                        is [
                            ILocalSymbol
                            {
                                Type:
                                {
                                    IsValueType: true,
                                    OriginalDefinition.SpecialType: not SpecialType.System_Nullable_T
                                }
                            },
                        ]
                ),
        ];

    /// <summary>An anonymous type, which comes from metadata here, has no name that source code can use.</summary>
    private static string GetTypeName(ITypeSymbol? type) =>
        type?.ToDisplayString(TypeNameFormat) is { } name
        && !name.Contains("<>")
        && !name.Contains("<anonymous")
            ? name
            : "object";

    private static SourceDiagnostic ConvertError(WatchScope scope, GeneratedWatch watch, Diagnostic error)
    {
        var diagnostic = DiagnosticConverter.Convert(
            error,
            watch.Document.GetRange(error.Location.SourceSpan)
        );
        var name = watch.Document.CompiledContent.Substring(
            error.Location.SourceSpan.Start,
            error.Location.SourceSpan.Length
        );
        return error.Id == "CS0103" && IsTopLevelLocal(scope.Build.Program, name)
            ? diagnostic with
            {
                Message =
                    $"'{name}' is a local variable of this program's Main method, which Watch can't reach. Make it a static field of a class.",
            }
            : diagnostic;
    }

    private static bool IsTopLevelLocal(CSharpProgram program, string name) =>
        program
            .Compilation.SyntaxTrees.SelectMany(tree => tree.GetCompilationUnitRoot().Members)
            .Any(member =>
                member is GlobalStatementSyntax { Statement: LocalDeclarationStatementSyntax local }
                && local.Declaration.Variables.Any(variable => variable.Identifier.ValueText == name)
            );
}
