using Twosharp.Compiler.Protocol;

namespace Twosharp.Compiler;

/// <summary>Completes the files of a request, which <c>file-deltas.ts</c> has reduced to their changed lines.</summary>
internal sealed class FileContents
{
    private Dictionary<string, string> contentsByPath = [];

    public ProgramFile[] Restore(ProgramFile[] deltas)
    {
        var files = Array.ConvertAll(deltas, delta => new ProgramFile(delta.Path, GetContent(delta)));
        contentsByPath = [];
        foreach (var file in files)
            contentsByPath[file.Path] = file.Content;
        return files;
    }

    private string GetContent(ProgramFile delta)
    {
        var previous = contentsByPath.GetValueOrDefault(delta.Path, "");
        // The same instance makes each later comparison of an unchanged file immediate.
        return delta.Content == "" && delta.PrefixLength == previous.Length
            ? previous
            : string.Concat(
                previous.AsSpan(0, delta.PrefixLength),
                delta.Content,
                previous.AsSpan(^delta.SuffixLength)
            );
    }
}
