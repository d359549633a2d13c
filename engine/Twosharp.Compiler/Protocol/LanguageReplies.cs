using System.Text.Json.Serialization;

namespace Twosharp.Compiler.Protocol;

// These records mirror packages/protocol/src/language.ts, which lists the values of each Kind.

public abstract record SymbolDescription
{
    public string Signature { get; init; } = "";

    /// <summary>The engine host derives the summary from the documentation id or XML.</summary>
    public string Summary => "";

    public string? DocumentationId { get; init; }
    public string? DocumentationXml { get; init; }
}

public sealed record CompletionItem(string Label, string Kind) : SymbolDescription
{
    public string? InsertText { get; init; }
    public int? OverloadCount { get; init; }
    public bool? IsPreferred { get; init; }
}

public sealed record CompletionsReply(IReadOnlyList<CompletionItem> Items);

public sealed record SignatureParameter(string Name, int Start, int End);

public sealed record SignatureItem(IReadOnlyList<SignatureParameter> Parameters) : SymbolDescription;

public sealed record SignatureHelpReply(
    IReadOnlyList<SignatureItem> Signatures,
    int ActiveSignature,
    int ActiveParameter
);

public sealed record SymbolItem(
    string Name,
    string Kind,
    [property: JsonIgnore(Condition = JsonIgnoreCondition.Never)] SourceRange? Definition
) : SymbolDescription;

public sealed record SymbolReply(
    [property: JsonIgnore(Condition = JsonIgnoreCondition.Never)] SymbolItem? Symbol
);

public sealed record ReferencesReply(IReadOnlyList<SourceRange> References);

public sealed record TextEdit(string Path, int Line, int Column, int EndLine, int EndColumn, string Text)
{
    public static TextEdit Create(SourceRange range, string text) =>
        new(range.Path, range.Line, range.Column, range.EndLine, range.EndColumn, text);
}

public sealed record RenameEditsReply(
    IReadOnlyList<TextEdit> Edits,
    [property: JsonIgnore(Condition = JsonIgnoreCondition.Never)] string? Error
);

public sealed record QuickFix(string Title, IReadOnlyList<TextEdit> Edits);

public sealed record QuickFixesReply(IReadOnlyList<QuickFix> Fixes);

public sealed record SemanticToken(int Line, int Column, int Length, string Kind);

public sealed record SemanticTokensReply(IReadOnlyList<SemanticToken> Tokens);
