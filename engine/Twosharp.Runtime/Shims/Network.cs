namespace Twosharp.Runtime.Shims;

public static class Network
{
    internal const string OfflineMessage = "Twosharp is offline: programs cannot use the network.";

    public static void ThrowOffline() => throw new NotSupportedException(OfflineMessage);
}

/// <summary>A client with a handler of the program's own still works.</summary>
public static class HttpClientShim
{
    public static HttpClient Create() => new(HttpClientHandlerShim.Create());
}

public static class HttpClientHandlerShim
{
    public static HttpClientHandler Create() => new OfflineHandler();

    private sealed class OfflineHandler : HttpClientHandler
    {
        protected override HttpResponseMessage Send(
            HttpRequestMessage request,
            CancellationToken cancellationToken
        ) => throw new HttpRequestException(Network.OfflineMessage);

        protected override Task<HttpResponseMessage> SendAsync(
            HttpRequestMessage request,
            CancellationToken cancellationToken
        ) => throw new HttpRequestException(Network.OfflineMessage);
    }
}
