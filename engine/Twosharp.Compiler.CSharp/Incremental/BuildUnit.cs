using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

internal enum BuildUnitKind
{
    /// <summary>A method, or a property or event with its accessors.</summary>
    Member,

    /// <summary>A type's constructors, with the initializers that are compiled into them.</summary>
    Constructors,

    /// <summary>A program's top-level statements, or a script's statements and variables.</summary>
    TopLevelCode,

    /// <summary>Whole types, among which all of a program's top-level code may be one.</summary>
    Types,
}

/// <summary>A part of a program that can be compiled again by itself.</summary>
/// <param name="Members">Its declarations, none of which shares a line with other code.</param>
internal sealed record BuildUnit(BuildUnitKind Kind, IReadOnlyList<MemberDeclarationSyntax> Members)
{
    /// <summary>Plans the build of the one body, or the top-level code, that <paramref name="edit"/> stays within.</summary>
    public static BuildPlan? CreatePlan(CSharpProgram oldProgram, CSharpProgram newProgram, DocumentEdit edit)
    {
        var units = FindAroundBody(edit) ?? FindTopLevelCode(oldProgram, newProgram, edit);
        return units is var (oldUnit, newUnit) && oldUnit.Members.Count > 0 && newUnit.Members.Count > 0
            ? new BuildPlan(
                oldUnit,
                newUnit,
                program => edit.MoveManifest(program, edit.MovePosition),
                diagnostic => edit.MoveDiagnostic(diagnostic, edit.MovePosition)
            )
            : null;
    }

    /// <summary>Returns the simple name of the type that a top-level declaration is compiled into.</summary>
    public static string GetOwnerName(MemberDeclarationSyntax member) =>
        member.SyntaxTree.Options.Kind == SourceCodeKind.Script
            ? CSharpProgram.ScriptClassName
            : Declarations.GetTypeName(member) ?? Declarations.TopLevelClassName;

    public static bool IsTopLevelCode(MemberDeclarationSyntax member) =>
        member is GlobalStatementSyntax
        || (
            member is FieldDeclarationSyntax { Parent: CompilationUnitSyntax }
            && !member.Modifiers.Any(SyntaxKind.StaticKeyword)
            && !member.Modifiers.Any(SyntaxKind.ConstKeyword)
        );

    /// <summary>Whether an accessor may use the <c>field</c> keyword, which declares a field.</summary>
    public static bool MayDeclareBackingField(MemberDeclarationSyntax member) =>
        member is PropertyDeclarationSyntax && member.ToString().Contains("field");

    public bool Contains(string path, int position) =>
        Members.Any(member =>
            member.Span.IntersectsWith(position)
            && TreePaths.GetDocumentPath(member.SyntaxTree.FilePath) == path
        );

    /// <summary>Returns a test for whether a line, counted from 1, holds code of this unit.</summary>
    public Func<string, int, bool> CreateLineFilter()
    {
        var spans = Members.Select(member => member.SyntaxTree.GetLineSpan(member.Span)).ToList();
        return (path, line) =>
            spans.Exists(span =>
                span.StartLinePosition.Line < line
                && line <= span.EndLinePosition.Line + 1
                && TreePaths.GetDocumentPath(span.Path) == path
            );
    }

    private static (BuildUnit, BuildUnit)? FindAroundBody(DocumentEdit edit)
    {
        if (
            FindBody(edit.Old, edit.OldSpan) is not { } oldBody
            || FindBody(edit.New, edit.NewSpan) is not { } newBody
        )
            return null;
        if (
            oldBody.RawKind != newBody.RawKind
            || newBody.Span != new TextSpan(oldBody.SpanStart, oldBody.Span.Length + edit.LengthChange)
        )
            return null;

        // A parameter of a primary constructor becomes a field only if some body uses it.
        var parameters = oldBody
            .Ancestors()
            .OfType<TypeDeclarationSyntax>()
            .SelectMany(type => type is RecordDeclarationSyntax ? [] : type.ParameterList?.Parameters ?? []);
        if (
            parameters.Any(parameter =>
                Mentions(oldBody, parameter.Identifier) != Mentions(newBody, parameter.Identifier)
            )
        )
            return null;
        return Create(edit.Old, oldBody) is { } oldUnit && Create(edit.New, newBody) is { } newUnit
            ? (oldUnit, newUnit)
            : null;
    }

    private static bool Mentions(SyntaxNode body, SyntaxToken name) =>
        body.DescendantTokens().Any(token => token.ValueText == name.ValueText);

    private static SyntaxNode? FindBody(SourceDocument document, TextSpan span) =>
        document
            .GetTreeAt(span.Start)
            .GetRoot()
            .FindToken(span.Start)
            .Parent?.AncestorsAndSelf()
            .LastOrDefault(node =>
                IsBody(node)
                && node.SpanStart < span.Start
                && span.End <= node.Span.End - (node is BlockSyntax ? 1 : 0)
            );

    public static bool IsBody(SyntaxNode node) =>
        node switch
        {
            BlockSyntax or ArrowExpressionClauseSyntax => node.Parent
                is BaseMethodDeclarationSyntax
                    or BasePropertyDeclarationSyntax
                    or AccessorDeclarationSyntax,
            EqualsValueClauseSyntax => node.Parent is PropertyDeclarationSyntax
                || node.Parent?.Parent?.Parent
                    is BaseFieldDeclarationSyntax { Parent: TypeDeclarationSyntax },
            _ => false,
        };

    private static BuildUnit? Create(SourceDocument document, SyntaxNode body)
    {
        var member = body.FirstAncestorOrSelf<MemberDeclarationSyntax>()!;
        if (
            member.Modifiers.Any(SyntaxKind.ConstKeyword)
            || member.Modifiers.Any(SyntaxKind.PartialKeyword)
            || MayDeclareBackingField(member)
            || member.Parent is ExtensionBlockDeclarationSyntax
        )
            return null;

        BuildUnit? unit =
            member is not ConstructorDeclarationSyntax && body is not EqualsValueClauseSyntax
                ? new(BuildUnitKind.Member, [member])
            : member.Parent is TypeDeclarationSyntax { ParameterList: null } type
            && !type.Modifiers.Any(SyntaxKind.PartialKeyword)
            && !type.Members.Any(MayDeclareBackingField)
                ? new(BuildUnitKind.Constructors, [.. type.Members.Where(RunsInConstructor)])
            : null;
        return unit is not null && unit.Members.All(candidate => HasOwnLines(document, candidate))
            ? unit
            : null;
    }

    private static bool RunsInConstructor(MemberDeclarationSyntax member) =>
        member is ConstructorDeclarationSyntax or PropertyDeclarationSyntax { Initializer: not null }
        || (
            member is BaseFieldDeclarationSyntax field
            && field.Declaration.Variables.Any(variable => variable.Initializer is not null)
        );

    private static (BuildUnit, BuildUnit)? FindTopLevelCode(
        CSharpProgram oldProgram,
        CSharpProgram newProgram,
        DocumentEdit edit
    )
    {
        var (oldOthers, newOthers) = (GetOtherDeclarations(edit.Old), GetOtherDeclarations(edit.New));
        var keepsOthers =
            oldOthers.Count == newOthers.Count
            && oldOthers
                .Zip(newOthers)
                .All(pair =>
                    (pair.First.Span.End <= edit.OldSpan.Start || pair.First.SpanStart >= edit.OldSpan.End)
                    && pair.Second.Span
                        == new TextSpan(edit.MovePosition(pair.First.SpanStart), pair.First.Span.Length)
                    && (
                        pair.First is not MemberDeclarationSyntax
                        || (HasOwnLines(edit.Old, pair.First) && HasOwnLines(edit.New, pair.Second))
                    )
                );
        return keepsOthers ? (CreateTopLevel(oldProgram), CreateTopLevel(newProgram)) : null;
    }

    private static BuildUnit CreateTopLevel(CSharpProgram program) =>
        new(
            BuildUnitKind.TopLevelCode,
            [
                .. program
                    .Compilation.SyntaxTrees.SelectMany(tree => tree.GetCompilationUnitRoot().Members)
                    .Where(IsTopLevelCode),
            ]
        );

    private static List<SyntaxNode> GetOtherDeclarations(SourceDocument document) =>
        [
            .. document
                .Trees.SelectMany(tree => tree.GetRoot().ChildNodes())
                .Where(node => node is not MemberDeclarationSyntax member || !IsTopLevelCode(member)),
        ];

    public static bool HasOwnLines(SourceDocument document, SyntaxNode node)
    {
        var before = document.CompiledContent.AsSpan(0, node.SpanStart).TrimEnd(" \t");
        var after = document.CompiledContent.AsSpan(node.Span.End).TrimStart(" \t");
        return before is [] or [.., '\n'] && after is [] or ['\n' or '\r', ..] or ['/', '/', ..];
    }
}
