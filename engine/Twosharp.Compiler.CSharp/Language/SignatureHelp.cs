using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Language;

internal static class SignatureHelp
{
    /// <summary>Describes the overloads of the innermost call whose arguments contain <paramref name="position"/>.</summary>
    public static SignatureHelpReply Get(SemanticModel model, int position)
    {
        foreach (var list in FindArgumentLists(model.SyntaxTree.GetRoot(), position))
        {
            var candidates = CallCandidates.Find(model, list).OrderBy(CallCandidates.GetComplexity).ToList();
            if (candidates.Count == 0)
                continue;

            var commas = list.ChildTokens().Where(token => token.IsKind(SyntaxKind.CommaToken));
            var argumentIndex = commas.Count(comma => comma.SpanStart < position);
            var arguments = list.ChildNodes().ToList();
            var name = (arguments.ElementAtOrDefault(argumentIndex) as ArgumentSyntax)?.NameColon;

            var chosen = GetDefinition(model.GetSymbolInfo(list.Parent!).Symbol);
            var active = candidates.Find(candidate =>
                SymbolEqualityComparer.Default.Equals(GetDefinition(candidate), chosen)
            ) ?? candidates.MaxBy(candidate => ScoreArguments(model, candidate, arguments))!;
            return new SignatureHelpReply(
                [.. candidates.Select(Describe)],
                candidates.IndexOf(active),
                CallCandidates.FindParameter(active, argumentIndex, name) is { } parameter
                    ? CallCandidates.GetParameters(active).IndexOf(parameter)
                    : argumentIndex
            );
        }
        return new SignatureHelpReply([], 0, 0);
    }

    private static IEnumerable<SyntaxNode> FindArgumentLists(SyntaxNode root, int position)
    {
        var token = root.FindToken(position);
        if (token.SpanStart >= position || token.IsKind(SyntaxKind.EndOfFileToken))
            token = token.GetPreviousToken();

        // The statements of a lambda's block are no longer about the call that takes the lambda.
        return (token.Parent?.AncestorsAndSelf() ?? [])
            .TakeWhile(node => node is not BlockSyntax)
            .Where(node => node is BaseArgumentListSyntax or AttributeArgumentListSyntax)
            .Where(list =>
                list.Parent is not InvocationExpressionSyntax call || !BareExpression.IsRecordCall(call)
            )
            .Where(list => position < list.Span.End || list.ChildTokens().Last().IsMissing);
    }

    private static ISymbol? GetDefinition(ISymbol? symbol) =>
        ((symbol as IMethodSymbol)?.ReducedFrom ?? symbol)?.OriginalDefinition;

    private static int ScoreArguments(SemanticModel model, ISymbol candidate, List<SyntaxNode> arguments) =>
        arguments
            .OfType<ArgumentSyntax>()
            .Select(
                (argument, index) =>
                    CallCandidates.FindParameter(candidate, index, argument.NameColon) is not { } parameter
                        ? -arguments.Count
                        : model.ClassifyConversion(argument.Expression, parameter.Type) switch
                        {
                            { IsIdentity: true } => 2,
                            { IsImplicit: true } => 1,
                            _ => 0,
                        }
            )
            .Sum();

    private static SignatureItem Describe(ISymbol candidate)
    {
        var description = SymbolDescriptions.Describe(candidate);
        var parameters = new List<SignatureParameter>();
        var end = description.Signature.Length;
        foreach (var parameter in CallCandidates.GetParameters(candidate).Reverse())
        {
            var text = parameter.ToDisplayString(SymbolDescriptions.MemberFormat);
            var start = description.Signature.AsSpan(0, end).LastIndexOf(text, StringComparison.Ordinal);
            parameters.Insert(
                0,
                start < 0 ? new(parameter.Name, end, end) : new(parameter.Name, start, start + text.Length)
            );
            end = parameters[0].Start;
        }
        return new SignatureItem(parameters)
        {
            Signature = description.Signature,
            DocumentationId = description.DocumentationId,
            DocumentationXml = description.DocumentationXml,
        };
    }
}
