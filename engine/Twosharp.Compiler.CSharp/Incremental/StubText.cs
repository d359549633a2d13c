using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>The text of a tree from which declarations and bodies are removed. Lines and directives stay.</summary>
internal sealed class StubText(SyntaxTree tree)
{
    private const string ThrowingBody = "{throw null;}";

    private readonly char[] characters = tree.GetText().ToString().ToCharArray();
    private readonly List<Insertion> insertions = [];

    public override string ToString() =>
        Insertion.Apply(new string(characters), [.. insertions.OrderBy(insertion => insertion.Offset)]);

    public void Remove(SyntaxNode node, string replacement = "")
    {
        TextBlanking.BlankNode(characters, node);
        if (replacement.Length > 0)
            Insert(node.SpanStart, replacement);
    }

    /// <summary>Keeps what other code can see of <paramref name="member"/>, and the number of its symbols.</summary>
    public void RemoveBody(MemberDeclarationSyntax member)
    {
        switch (member)
        {
            case MethodDeclarationSyntax method when CanBeExtern(method):
                // A method without a body costs the compiler least.
                RemoveAsyncModifier(method);
                Insert(method.ReturnType.SpanStart, "extern ");
                ReplaceBody(method.Body, method.ExpressionBody, method.SemicolonToken, ";");
                break;
            case BaseMethodDeclarationSyntax method:
                RemoveAsyncModifier(method);
                ReplaceBody(method.Body, method.ExpressionBody, method.SemicolonToken, ThrowingBody);
                break;
            case BasePropertyDeclarationSyntax property when !BuildUnit.MayDeclareBackingField(property):
                foreach (var accessor in property.AccessorList?.Accessors ?? [])
                    ReplaceBody(
                        accessor.Body,
                        accessor.ExpressionBody,
                        accessor.SemicolonToken,
                        ThrowingBody
                    );
                if (property is PropertyDeclarationSyntax { ExpressionBody: { } getter } declaration)
                    ReplaceBody(null, getter, declaration.SemicolonToken, $"{{get{ThrowingBody}}}");
                if (property is PropertyDeclarationSyntax { Initializer: { } initializer })
                    RemoveInitializer(initializer);
                break;
            case BaseFieldDeclarationSyntax field when !field.Modifiers.Any(SyntaxKind.ConstKeyword):
                if (field.Declaration.Type.IsVar)
                    Remove(field.Declaration.Type, "int");
                foreach (
                    var variable in field.Declaration.Variables.Where(variable =>
                        variable.Initializer is not null
                    )
                )
                    RemoveInitializer(variable.Initializer!);
                break;
        }
    }

    private static bool CanBeExtern(MethodDeclarationSyntax method) =>
        method.Parent is not (InterfaceDeclarationSyntax or ExtensionBlockDeclarationSyntax)
        && (method.Body is not null || method.ExpressionBody is not null)
        && !method.Modifiers.Any(SyntaxKind.PartialKeyword);

    /// <summary>An initializer must remain: a static one adds a constructor, which shifts the ordinals of other members.</summary>
    private void RemoveInitializer(EqualsValueClauseSyntax initializer)
    {
        if (
            initializer.Value is not LiteralExpressionSyntax
            || initializer.Parent?.Parent is VariableDeclarationSyntax { Type.IsVar: true }
        )
            Remove(initializer.Value, GetDefaultValue(initializer));
    }

    private static string GetDefaultValue(EqualsValueClauseSyntax initializer)
    {
        var type = initializer.Parent is PropertyDeclarationSyntax property
            ? property.Type
            : ((VariableDeclarationSyntax)initializer.Parent!.Parent!).Type;
        return type.IsVar ? "0" : $"default({type.ToString().ReplaceLineEndings(" ")})";
    }

    private void ReplaceBody(
        BlockSyntax? block,
        ArrowExpressionClauseSyntax? arrow,
        SyntaxToken semicolon,
        string replacement
    )
    {
        if ((block ?? (SyntaxNode?)arrow) is not { } body)
            return;
        Remove(body, replacement);
        if (!semicolon.IsKind(SyntaxKind.None))
            TextBlanking.Blank(characters, semicolon.Span);
    }

    private void RemoveAsyncModifier(MemberDeclarationSyntax member)
    {
        foreach (var modifier in member.Modifiers.Where(modifier => modifier.IsKind(SyntaxKind.AsyncKeyword)))
            TextBlanking.Blank(characters, modifier.Span);
    }

    private void Insert(int position, string text) =>
        insertions.Add(new Insertion(position, text, InsertionKind.Stub));
}
