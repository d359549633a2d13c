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
    /// Returns the first run of top-level expressions behind <paramref name="start"/> that the parser misread, as it
    /// reads only statements. What it made of the code behind them is unreliable until they are removed.
    /// </summary>
    public static List<BareExpression> FindMisparsed(CompilationUnitSyntax root, int start)
    {
        var text = root.SyntaxTree.GetText().ToString();
        var expressions = new List<BareExpression>();
        foreach (
            var member in root.Members.Where(member => member.SpanStart >= start && MayBeMisparsed(member))
        )
        {
            for (
                var offset = member.SpanStart;
                Parse(text, offset, root.SyntaxTree.Options) is { } found;
                offset = found.StatementEnd
            )
                expressions.Add(found);
            if (expressions.Count > 0)
                break;
        }
        return expressions;
    }

    /// <summary>Returns the expression statements, at any depth, that C# itself would refuse.</summary>
    public static IEnumerable<BareExpression> FindInStatements(CompilationUnitSyntax root) =>
        root.DescendantNodes(CanContainStatements)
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

    private static bool MayBeMisparsed(MemberDeclarationSyntax member) =>
        member switch
        {
            BaseTypeDeclarationSyntax or BaseNamespaceDeclarationSyntax => false,
            { ContainsDiagnostics: true } or IncompleteMemberSyntax => true,
            GlobalStatementSyntax { Statement: ExpressionStatementSyntax statement } => statement
                .SemicolonToken
                .IsMissing,
            // `x` above `y = 1;` or `Run();` reads as a declaration of type `x`.
            FieldDeclarationSyntax field => IsNameAtLineEnd(field.Declaration.Type),
            MethodDeclarationSyntax { Body: null, ExpressionBody: null } method => IsNameAtLineEnd(
                method.ReturnType
            ),
            GlobalStatementSyntax { Statement: LocalDeclarationStatementSyntax local } => IsNameAtLineEnd(
                local.Declaration.Type
            ),
            _ => false,
        };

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
