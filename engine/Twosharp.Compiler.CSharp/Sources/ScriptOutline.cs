namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>The argument of an <c>#r</c> or <c>#load</c> directive. The span is in the user's text.</summary>
internal sealed record ScriptDirective(string Argument, TextSpan Span);

/// <summary>What a script holds beyond regular C#.</summary>
/// <param name="Disposal">Statements that dispose the variables of its using declarations.</param>
internal sealed record ScriptOutline(
    ScriptLayout Layout,
    IReadOnlyList<ScriptDirective> References,
    IReadOnlyList<ScriptDirective> Loads,
    IReadOnlyList<BareExpression> BareExpressions,
    SyntaxTree? Disposal
);
