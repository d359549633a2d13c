namespace Twosharp.Compiler.Protocol;

// These records mirror the schemas in packages/protocol, which document each field.

public sealed record ProgramFile(string Path, string Content)
{
    /// <summary>On arrival, the length of the previous content's start that precedes <see cref="Content"/>.</summary>
    public int PrefixLength { get; set; }

    /// <summary>On arrival, the length of the previous content's end that follows <see cref="Content"/>.</summary>
    public int SuffixLength { get; set; }
}

public sealed record CompilerOptions
{
    public string? AssemblyName { get; set; }
    public string? OutputKind { get; set; }
    public string? Nullable { get; set; }
    public bool? ImplicitUsings { get; set; }
    public string[]? DefineConstants { get; set; }
    public bool? AllowUnsafeBlocks { get; set; }
}

/// <summary>Everything that determines a build.</summary>
public record ProgramRequest
{
    public string LangVersion { get; set; } = "latest";
    public ProgramFile[] Files { get; set; } = [];
    public string[] References { get; set; } = [];
    public string? EntryPath { get; set; }
    public CompilerOptions Options { get; set; } = new();
}

public sealed record CompileRequest : ProgramRequest
{
    public string? BuildId { get; set; }

    /// <summary>False builds for diagnostics only: Watch keeps its earlier build.</summary>
    public bool Run { get; set; } = true;

    /// <summary>True builds without reading or changing what earlier builds left for reuse.</summary>
    public bool FullBuild { get; set; }
}

public record PositionRequest : ProgramRequest
{
    public string Path { get; set; } = "";
    public int Line { get; set; }
    public int Column { get; set; }
}

public sealed record RenameRequest : PositionRequest
{
    public string NewName { get; set; } = "";
}

public sealed record SemanticTokensRequest : ProgramRequest
{
    public string Path { get; set; } = "";
    public int StartLine { get; set; }
    public int EndLine { get; set; }
}

public sealed record WatchInstance(string Name, string TypeName);

public sealed record WatchRequest
{
    public string Expression { get; set; } = "";

    /// <summary>The cursor's index in <see cref="Expression"/>, for completion.</summary>
    public int Offset { get; set; }

    public WatchInstance[] Instances { get; set; } = [];
}
