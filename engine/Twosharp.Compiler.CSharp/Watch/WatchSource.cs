using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Watch;

/// <summary>The source file that evaluates one Watch expression. Its own names start with two underscores.</summary>
internal sealed class WatchSource
{
    public const string TypeName = "TwosharpWatch";

    private readonly WatchScope scope;
    private readonly ExpressionSyntax expression;

    public WatchSource(WatchScope scope, string expressionText, IEnumerable<WatchInstance> instances)
    {
        this.scope = scope;
        expression = SyntaxFactory.ParseExpression(
            expressionText,
            options: scope.Build.Program.Settings.ScriptParseOptions.WithLanguageVersion(
                LanguageVersion.Latest
            )
        );
        Instances = [.. instances];
    }

    public IEnumerable<Diagnostic> SyntaxErrors =>
        expression.GetDiagnostics().Where(diagnostic => diagnostic.Severity == DiagnosticSeverity.Error);

    public IReadOnlyList<WatchInstance> Instances { get; }

    /// <summary>The simple names in the expression that it does not declare itself.</summary>
    public IEnumerable<SimpleNameSyntax> FreeNames =>
        expression.DescendantNodesAndSelf().OfType<SimpleNameSyntax>().Where(IsFree);

    /// <param name="isDeclared">Selects the instances that become local variables.</param>
    /// <param name="valueTypeNames">The instances that are structs. They are used in their boxes, so that a call changes them.</param>
    public GeneratedWatch Generate(
        Func<WatchInstance, bool> isDeclared,
        bool isVoid = false,
        ISet<string>? valueTypeNames = null
    )
    {
        var locals = Instances.Index().Where(entry => isDeclared(entry.Item)).ToList();
        var insertions = FreeNames
            .Select(name =>
                (name.SpanStart, Receiver: GetReceiver(name.Identifier.ValueText, valueTypeNames))
            )
            .Where(name => name.Receiver is not null)
            .Select(name => new Insertion(name.SpanStart, name.Receiver!, InsertionKind.Receiver))
            .ToList();
        var boxes = locals.Where(entry => valueTypeNames?.Contains(entry.Item.Name) ?? false).ToList();
        var isAsync = expression
            .DescendantNodesAndSelf(node => node is not AnonymousFunctionExpressionSyntax)
            .Any(node => node is AwaitExpressionSyntax);

        // The program's own names are imported in an inner scope, so that they win over the library's.
        var prefix = $$"""
            {{scope.FileUsings}}
            [assembly: System.Runtime.CompilerServices.IgnoresAccessChecksTo({{SymbolDisplay.FormatLiteral(
                scope.Build.Program.Compilation.AssemblyName!,
                quote: true
            )}})]
            namespace System.Runtime.CompilerServices { class IgnoresAccessChecksToAttribute : Attribute { public IgnoresAccessChecksToAttribute(string name) { } } }
            public static class {{TypeName}} { public static object Evaluate(object scriptInstance, object[] instances) => __Watch.__Expression.__Evaluate(scriptInstance, instances); }
            namespace __Watch {
            {{scope.ProgramUsings}}
            static class __Expression {
            public static {{(
                isAsync ? "async global::System.Threading.Tasks.Task<object>" : "object"
            )}} __Evaluate(object __script, object[] __instances) {
            {{string.Concat(
                locals.Except(boxes).Select(entry =>
                    $"var {entry.Item.Name} = ({entry.Item.TypeName})__instances[{entry.Index}];"
                )
            )}}
            {{(isVoid ? "" : "object __result = ")}}
            """;
        var boxProperties = boxes.Select(entry =>
            $"public ref {entry.Item.TypeName} {entry.Item.Name} => ref global::System.Runtime.CompilerServices.Unsafe.Unbox<{entry.Item.TypeName}>(__instances[{entry.Index}]);"
        );
        var boxesClass =
            boxes.Count == 0
                ? ""
                : $"class __Boxes(object[] __instances) {{ {string.Concat(boxProperties)} }}";
        var suffix = $"\n; return {(isVoid ? "null" : "__result")}; }} }} {boxesClass} }}";

        var document = new SourceDocument(
            "",
            expression.ToFullString(),
            [
                new(0, prefix, InsertionKind.MainMethodStart),
                .. insertions,
                new(expression.FullSpan.End, suffix, InsertionKind.MainMethodEnd),
            ]
        )
        {
            Trees = [],
        };
        return new GeneratedWatch(document, scope.CreateCompilation(document.CompiledContent), prefix.Length);
    }

    private string? GetReceiver(string name, ISet<string>? valueTypeNames)
    {
        if (Instances.Any(instance => instance.Name == name))
            return valueTypeNames?.Contains(name) ?? false ? "new __Boxes(__instances)." : null;
        return scope.ScriptMembers.Any(member => member.Name == name)
            ? $"((global::{CSharpProgram.ScriptClassName})__script)."
            : null;
    }

    private bool IsFree(SimpleNameSyntax name) =>
        name.Parent switch
        {
            MemberAccessExpressionSyntax access when access.Name == name => false,
            MemberBindingExpressionSyntax or BaseExpressionColonSyntax or NameEqualsSyntax => false,
            AssignmentExpressionSyntax { Parent: InitializerExpressionSyntax } assignment
                when assignment.Left == name => false,
            _ => !SyntaxFacts.IsInNamespaceOrTypeContext(name) && !IsDeclaredInExpression(name),
        };

    private bool IsDeclaredInExpression(SimpleNameSyntax name) =>
        expression
            .DescendantTokens()
            .Any(token =>
                token.IsKind(SyntaxKind.IdentifierToken)
                && token.ValueText == name.Identifier.ValueText
                && token.Parent is not SimpleNameSyntax
                && token.SpanStart < name.SpanStart
                && (
                    token
                        .Parent!.Ancestors()
                        .FirstOrDefault(node =>
                            node is AnonymousFunctionExpressionSyntax or QueryExpressionSyntax
                        )
                    ?? expression
                ).Contains(name)
            );
}

/// <param name="Document">Maps between the expression as the user wrote it and the generated file.</param>
/// <param name="ExpressionStart">The position of the expression in the generated file.</param>
internal sealed record GeneratedWatch(
    SourceDocument Document,
    CSharpCompilation Compilation,
    int ExpressionStart
)
{
    public SemanticModel Model { get; } = Compilation.GetSemanticModel(Compilation.SyntaxTrees[0]);
}
