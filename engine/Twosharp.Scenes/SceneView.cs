using Twosharp.Hosting;
using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Scenes;

/// <summary>The view that draws a 2D or 3D scene. Get it from <see cref="SceneBase.View"/>.</summary>
/// <remarks>The scene advances only when the app's renderer asks for a frame, so it sleeps while it is hidden.</remarks>
public sealed class SceneView : View
{
    private const string StartedMessage = """{"type":"started"}""";

    private readonly SceneBase scene;
    private readonly FrameWriter frameWriter;
    private readonly IProgramRun run = ProgramRun.Current;
    private readonly int sceneId;
    private readonly string channel;

    internal SceneView(SceneBase scene)
    {
        this.scene = scene;
        frameWriter = new FrameWriter(scene);
        sceneId = ++run.GetState<SceneCounter>().Count;
        channel = "scene/" + sceneId;
        Grow = 1;
        run.Subscribe(channel, ReceiveTick);
        // A renderer that outlives the previous run still waits for that run's frame.
        run.ScheduleFlush(() => run.Send(channel, StartedMessage));
    }

    /// <inheritdoc/>
    protected override string RendererName => "scene";

    /// <inheritdoc/>
    protected override bool IsEdgeToEdge => true;

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer) => writer.Write("sceneId", sceneId);

    private void ReceiveTick(string payload)
    {
        var tick = Tick.Parse(payload);
        var isRendererCurrent = frameWriter.IsCurrent(tick.Revision);
        if (!isRendererCurrent)
            scene.ResetInput();
        foreach (var input in tick.Inputs)
            scene.ReceiveInput(input);
        var stepCount = scene.Advance(tick.StepCount);
        run.Send(channel, frameWriter.WriteFrame(tick.Id, stepCount, isRendererCurrent));
    }

    private sealed class SceneCounter
    {
        public int Count { get; set; }
    }
}
