namespace Twosharp.Runtime;

/// <summary>Everything that a run and its replays start from.</summary>
/// <param name="Payload">The instrumented assembly with its manifest.</param>
/// <param name="Seed">Determines every random number that the program does not seed itself.</param>
/// <param name="RecordedInput">The console lines that the user entered during earlier runs.</param>
internal sealed record RunRequest(
    string RunId,
    byte[] Payload,
    IReadOnlyDictionary<string, byte[]> DataFiles,
    int Seed,
    bool HasTimeLimit,
    string[] RecordedInput
);
