using System.Globalization;
using Twosharp.Hosting;
using Twosharp.Runtime;

namespace Twosharp.Runner;

/// <summary>
/// Runs programs. Except for Watch's methods, the arguments are fields as in <see cref="RunnerEvents"/>, and
/// a call ends with a <c>sliceEnded</c> event that says when <c>runSlice</c> is due.
/// </summary>
public sealed class RunnerWorkerService : IWorkerService
{
    private const string WatchServiceTypeName = "Twosharp.Watch.WatchService, Twosharp.Watch";

    private static readonly Task<WorkerReply> EmptyReply = Task.FromResult(new WorkerReply(""));

    private Dictionary<string, byte[]> nextDataFiles = [];
    private Func<string, string, byte[], Task<WorkerReply>>? handleWatchCall;

    public RunnerWorkerService() => NestedLambdaBinder.Install();

    public Task<WorkerReply> HandleAsync(string method, string json, byte[] payload)
    {
        Run.BeginSlice();
        var reply = EmptyReply;
        switch (method)
        {
            case "warmUp":
                WarmUp.Exercise(json == "fsharp" ? ProgramLanguage.FSharp : ProgramLanguage.CSharp);
                return reply;
            case "addDataFile":
                nextDataFiles[json] = payload;
                return reply;
            case "stop":
                Run.Stop();
                return reply;
            case "start":
                Start(json.Split(RunnerEvents.Separator), payload);
                break;
            case "consoleInput":
                Run.Current.Receive(new ExternalEvent(null, json));
                break;
            case "programEvent":
                var fields = json.Split(RunnerEvents.Separator, 3);
                Run.Current.Receive(
                    new ExternalEvent(fields[0], fields[2], fields[1] == "" ? null : fields[1])
                );
                break;
            case "runSlice":
                break;
            case ['w', 'a', 't', 'c', 'h', ..]:
                Run.Current.Loop.Execute(() => reply = CallWatchAsync(method, json, payload));
                break;
            default:
                throw new ArgumentException($"The runner has no method named {method}.", nameof(method));
        }
        RunnerEvents.Emit("sliceEnded", Run.Current.RunSlice()?.ToString(CultureInfo.InvariantCulture));
        return reply;
    }

    private void Start(string[] fields, byte[] payload)
    {
        var seed = int.Parse(fields[1], CultureInfo.InvariantCulture);
        var request = new RunRequest(
            fields[0],
            payload,
            nextDataFiles,
            seed,
            fields[2] == "true",
            fields[3..]
        );
        nextDataFiles = [];
        Run.Start(request);
    }

    /// <summary>Watch is found by name, so that it loads only when it is first used.</summary>
    private async Task<WorkerReply> CallWatchAsync(string method, string json, byte[] payload)
    {
        handleWatchCall ??= Type.GetType(WatchServiceTypeName, throwOnError: true)!
            .GetMethod(nameof(HandleAsync))!
            .CreateDelegate<Func<string, string, byte[], Task<WorkerReply>>>();
        return await handleWatchCall(method, json, payload);
    }
}
