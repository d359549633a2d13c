namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>The unit that an edit changed, and how the edit moved the code outside it.</summary>
internal sealed record BuildPlan(
    BuildUnit OldUnit,
    BuildUnit NewUnit,
    Action<EditableProgram> MoveManifest,
    Func<SourceDiagnostic, SourceDiagnostic> MoveDiagnostic
);
