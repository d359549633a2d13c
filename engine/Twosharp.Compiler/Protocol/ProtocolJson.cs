using System.Text.Json.Serialization;

namespace Twosharp.Compiler.Protocol;

/// <summary>Generated serializers: the reflection serializer is too slow in the interpreter.</summary>
[JsonSourceGenerationOptions(
    PropertyNamingPolicy = JsonKnownNamingPolicy.CamelCase,
    DefaultIgnoreCondition = JsonIgnoreCondition.WhenWritingNull
)]
[JsonSerializable(typeof(CompileRequest))]
[JsonSerializable(typeof(PositionRequest))]
[JsonSerializable(typeof(RenameRequest))]
[JsonSerializable(typeof(SemanticTokensRequest))]
[JsonSerializable(typeof(WatchRequest))]
[JsonSerializable(typeof(CompileReply))]
[JsonSerializable(typeof(CompileWatchReply))]
[JsonSerializable(typeof(EarlyDiagnosticsEvent))]
[JsonSerializable(typeof(CompletionsReply))]
[JsonSerializable(typeof(SignatureHelpReply))]
[JsonSerializable(typeof(SymbolReply))]
[JsonSerializable(typeof(ReferencesReply))]
[JsonSerializable(typeof(RenameEditsReply))]
[JsonSerializable(typeof(QuickFixesReply))]
[JsonSerializable(typeof(SemanticTokensReply))]
internal sealed partial class ProtocolJson : JsonSerializerContext;
