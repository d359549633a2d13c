namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>An expression that stands alone in a script. Positions are in the user's text.</summary>
/// <param name="StatementEnd">The end of its semicolon, or of the expression when it has none.</param>
internal sealed record BareExpression(TextSpan Span, int StatementEnd)
{
    private const string RecordCall = "global::Twosharp.Runtime.BareExpression.Record(";

    public bool HasSemicolon => StatementEnd > Span.End;

    public TextSpan StatementSpan => TextSpan.FromBounds(Span.Start, StatementEnd);

    public static bool IsRecordCall(InvocationExpressionSyntax call) => $"{call.Expression}(" == RecordCall;

    public IEnumerable<Insertion> GetInsertions() =>
        [
            new(Span.Start, RecordCall, InsertionKind.BareExpressionStart),
            new(Span.End, HasSemicolon ? ")" : ");", InsertionKind.BareExpressionEnd),
        ];
}

/// <summary>Finds the expressions of a script that are there to show their value.</summary>
internal static class BareExpressions
{
    /// <summary>
    /// Returns the first run of expressions behind <paramref name="start"/> that the parser misread, as it
    /// reads only statements. What it made of the code behind them is unreliable until they are removed.
    /// </summary>
    public static List<BareExpression> FindMisparsed(
        CompilationUnitSyntax root,
        List<SyntaxNode> statements,
        int start
    )
    {
        var text = root.SyntaxTree.GetText().ToString();
        var expressions = new List<BareExpression>();
        foreach (var statement in statements.Where(node => MayBeMisparsed(node) && node.SpanStart >= start))
        {
            for (
                var offset = statement.SpanStart;
                Parse(text, offset, root.SyntaxTree.Options) is { } found;
                offset = found.StatementEnd
            )
                expressions.Add(found);
            if (expressions.Count > 0)
                break;
        }
        return expressions;
    }

    /// <summary>Lists the members and statements at any depth, except those in lambdas.</summary>
    public static List<SyntaxNode> GetStatements(CompilationUnitSyntax root) =>
        [.. root.DescendantNodes(CanContainStatements)];

    /// <summary>Returns the expression statements that C# itself would refuse.</summary>
    public static IEnumerable<BareExpression> FindInStatements(List<SyntaxNode> statements) =>
        statements
            .OfType<ExpressionStatementSyntax>()
            .Where(statement => !IsValidStatement(statement.Expression) && IsComplete(statement))
            .Select(statement => new BareExpression(
                statement.Expression.Span,
                statement.GetLastToken().Span.End
            ));

    private static BareExpression? Parse(string text, int offset, ParseOptions options)
    {
        var expression = SyntaxFactory.ParseExpression(text, offset, options, consumeFullText: false);
        if (
            expression.ContainsDiagnostics
            || expression.GetLeadingTrivia().Any(trivia => trivia.IsDirective)
            || IsAssignment(expression)
        )
            return null;

        var span = new TextSpan(offset + expression.SpanStart, expression.Span.Length);
        var nextToken = SyntaxFactory.ParseToken(text, span.End);
        if (nextToken.IsKind(SyntaxKind.SemicolonToken))
            return IsValidStatement(expression)
                ? null
                : new BareExpression(span, span.End + nextToken.Span.End);

        var endsLine =
            nextToken.IsKind(SyntaxKind.EndOfFileToken)
            || nextToken.LeadingTrivia.Any(SyntaxKind.EndOfLineTrivia);
        return endsLine ? new BareExpression(span, span.End) : null;
    }

    private static bool CanContainStatements(SyntaxNode node) =>
        node switch
        {
            ExpressionStatementSyntax
            or LocalDeclarationStatementSyntax
            or ReturnStatementSyntax
            or BaseFieldDeclarationSyntax => false,
            StatementSyntax or MemberDeclarationSyntax or CompilationUnitSyntax => true,
            _ => node
                is ElseClauseSyntax
                    or SwitchSectionSyntax
                    or CatchClauseSyntax
                    or FinallyClauseSyntax
                    or AccessorListSyntax
                    or AccessorDeclarationSyntax,
        };

    private static bool IsComplete(ExpressionStatementSyntax statement) =>
        !statement.Expression.ContainsDiagnostics
        && (
            !statement.SemicolonToken.IsMissing
            || statement.Expression.GetTrailingTrivia().Any(SyntaxKind.EndOfLineTrivia)
        );

    private static bool MayBeMisparsed(SyntaxNode node) =>
        node switch
        {
            LocalDeclarationStatementSyntax local => MayBeExpression(local.Declaration.Type),
            LocalFunctionStatementSyntax { Body: null, ExpressionBody: null } function => MayBeExpression(
                function.ReturnType
            ),
            not MemberDeclarationSyntax { Parent: CompilationUnitSyntax }
            or BaseTypeDeclarationSyntax
            or BaseNamespaceDeclarationSyntax => false,
            { ContainsDiagnostics: true } or IncompleteMemberSyntax => true,
            GlobalStatementSyntax { Statement: ExpressionStatementSyntax statement } => statement
                .SemicolonToken
                .IsMissing,
            FieldDeclarationSyntax field => MayBeExpression(field.Declaration.Type),
            MethodDeclarationSyntax { Body: null, ExpressionBody: null } method => MayBeExpression(
                method.ReturnType
            ),
            _ => false,
        };

    /// <summary><c>x</c> above <c>y = 1;</c> reads as a declaration of type <c>x</c>, and <c>x * y</c> as that of a pointer.</summary>
    private static bool MayBeExpression(TypeSyntax type) =>
        type is PointerTypeSyntax
            ? !type.Ancestors()
                .Any(node => node.ChildTokens().Any(token => token.IsKind(SyntaxKind.UnsafeKeyword)))
            : IsNameAtLineEnd(type);

    private static bool IsNameAtLineEnd(TypeSyntax type) =>
        type is IdentifierNameSyntax { IsVar: false } or QualifiedNameSyntax { Right: IdentifierNameSyntax }
        && type.GetTrailingTrivia().Any(SyntaxKind.EndOfLineTrivia);

    public static bool IsAssignment(SyntaxNode expression) =>
        expression is AssignmentExpressionSyntax
        || expression.Kind()
            is SyntaxKind.PreIncrementExpression
                or SyntaxKind.PreDecrementExpression
                or SyntaxKind.PostIncrementExpression
                or SyntaxKind.PostDecrementExpression;

    private static bool IsValidStatement(ExpressionSyntax expression) =>
        expression switch
        {
            InvocationExpressionSyntax call => call.Expression
                is not IdentifierNameSyntax { Identifier.Text: "nameof" },
            ConditionalAccessExpressionSyntax access => IsValidStatement(access.WhenNotNull),
            BaseObjectCreationExpressionSyntax or AwaitExpressionSyntax => true,
            _ => IsAssignment(expression),
        };
}
