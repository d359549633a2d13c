using System.Text;

namespace Twosharp.Runtime.Consoles;

/// <summary>A standard stream as UTF-8 bytes: it has either a reader or a writer.</summary>
internal sealed class ConsoleStream(ConsoleInput? reader, TextWriter? writer) : Stream
{
    private readonly Decoder decoder = Encoding.UTF8.GetDecoder();
    private MemoryStream unreadBytes = new();

    public override bool CanRead => reader is not null;
    public override bool CanWrite => writer is not null;
    public override bool CanSeek => false;
    public override long Length => throw new NotSupportedException();

    public override long Position
    {
        get => throw new NotSupportedException();
        set => throw new NotSupportedException();
    }

    public override int Read(byte[] buffer, int offset, int count)
    {
        if (unreadBytes.Position == unreadBytes.Length)
            unreadBytes = new MemoryStream(
                (reader ?? throw new NotSupportedException()).ReadLine() is { } line
                    ? Encoding.UTF8.GetBytes(line + "\n")
                    : []
            );
        return unreadBytes.Read(buffer, offset, count);
    }

    public override void Write(byte[] buffer, int offset, int count)
    {
        var characters = new char[Encoding.UTF8.GetMaxCharCount(count)];
        var length = decoder.GetChars(buffer, offset, count, characters, 0);
        (writer ?? throw new NotSupportedException()).Write(characters, 0, length);
    }

    public override void Flush() { }

    public override long Seek(long offset, SeekOrigin origin) => throw new NotSupportedException();

    public override void SetLength(long value) => throw new NotSupportedException();
}
