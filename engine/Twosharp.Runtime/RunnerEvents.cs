using Twosharp.Hosting;

namespace Twosharp.Runtime;

/// <summary>
/// Sends events to the runner's JavaScript, which <c>runner-events.ts</c> decodes. An event is a list of
/// fields, and only its last field may contain the separator. JSON would be slower: escaping a game's frame
/// in interpreted code takes longer than computing it.
/// </summary>
internal static class RunnerEvents
{
    public const char Separator = '\0';

    public static void Emit(params ReadOnlySpan<string?> fields) =>
        WorkerEvents.Emit(string.Join(Separator, fields));
}
