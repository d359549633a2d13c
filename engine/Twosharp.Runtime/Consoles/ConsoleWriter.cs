using System.Text;

namespace Twosharp.Runtime.Consoles;

/// <summary>The program's <c>Console.Out</c> or <c>Console.Error</c>.</summary>
internal sealed class ConsoleWriter(ConsoleOutput output, bool isError) : TextWriter
{
    public override Encoding Encoding => Encoding.UTF8;

    public override void Write(char value) => output.Write([value], isError);

    public override void Write(string? value) => output.Write(value, isError);

    public override void Write(char[] buffer, int index, int count) =>
        output.Write(buffer.AsSpan(index, count), isError);

    public override void Write(ReadOnlySpan<char> buffer) => output.Write(buffer, isError);
}
