namespace Twosharp.Compiler.CSharp.Building;

/// <summary>Roslyn suggests an assembly reference for an unknown namespace, but only a framework can be added here.</summary>
internal static class MissingNamespaces
{
    private const string SuggestionStart = " (are you missing";

    /// <summary>Returns <paramref name="message"/> with a suggestion that the user can follow.</summary>
    public static string ReplaceSuggestion(Diagnostic diagnostic, string message)
    {
        if (diagnostic.Id is not ("CS0234" or "CS0246") || diagnostic.Location.SourceTree is not { } tree)
            return message;

        var node = tree.GetRoot().FindNode(diagnostic.Location.SourceSpan, getInnermostNodeForTie: true);
        var name = node.AncestorsAndSelf()
            .TakeWhile(part => part is NameSyntax or MemberAccessExpressionSyntax)
            .LastOrDefault()
            ?? node;
        var framework = BundledAssemblies.FrameworkNames.FirstOrDefault(candidate =>
            $"{name}.".StartsWith($"{candidate}.", StringComparison.Ordinal)
        );
        var isReferenceMissing =
            diagnostic.Id == "CS0234" && message.Contains("'Twosharp'", StringComparison.Ordinal);
        var suggestion =
            framework is not null && isReferenceMissing
                ? $"Add #r \"{framework}\" to a script, or turn on {framework} in a project's settings."
            : name.Parent is UsingDirectiveSyntax { Alias: null }
                ? "Check the spelling. Twosharp has the .NET standard library and its own frameworks, and can't add packages."
            : null;
        return suggestion is null ? message : $"{message.Split(SuggestionStart)[0]}. {suggestion}";
    }
}
