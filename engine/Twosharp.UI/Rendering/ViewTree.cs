using Twosharp.Hosting;

namespace Twosharp.UI.Rendering;

/// <summary>The views on screen in one run. It sends their changes to the app as one patch per turn.</summary>
internal sealed class ViewTree
{
    private const string Channel = "views";
    private const int RateWindowMilliseconds = 50;
    private const int MaximumPatchCountInWindow = 6;

    private readonly IProgramRun run = ProgramRun.Current;
    private readonly Dictionary<int, View> attachedViews = [];
    private readonly List<View> dirtyViews = [];
    private Window? window;
    private int lastViewId;
    private bool isFlushScheduled;
    private long rateWindowStart;
    private int patchCountInWindow;

    public static ViewTree Current => ProgramRun.Current.GetState<ViewTree>();

    /// <summary>The root view. The first access attaches it, which gives the program a screen.</summary>
    public Window Window
    {
        get
        {
            if (window is null)
            {
                window = new Window();
                window.Attach(this);
                run.Subscribe(Channel, DispatchEvent);
            }
            return window;
        }
    }

    public int CreateViewId() => ++lastViewId;

    public void Register(int viewId, View view) => attachedViews[viewId] = view;

    public void Unregister(int viewId) => attachedViews.Remove(viewId);

    public void MarkDirty(View view)
    {
        if (!view.IsDirty)
            dirtyViews.Add(view);
        view.IsDirty = true;
        ScheduleFlush();
    }

    private void ScheduleFlush()
    {
        if (isFlushScheduled)
            return;
        isFlushScheduled = true;
        run.ScheduleFlush(Flush);
    }

    /// <summary>Sends a patch, unless the program changes its views faster than the app can draw them.</summary>
    private void Flush()
    {
        var now = Environment.TickCount64;
        if (now - rateWindowStart >= RateWindowMilliseconds)
            (rateWindowStart, patchCountInWindow) = (now, 0);
        if (++patchCountInWindow == MaximumPatchCountInWindow + 1)
            ScheduleFlushInNextWindow();
        try
        {
            if (patchCountInWindow <= MaximumPatchCountInWindow && dirtyViews.Count > 0)
                SendPatch();
        }
        finally
        {
            isFlushScheduled = false;
        }
    }

    private async void ScheduleFlushInNextWindow()
    {
        await Task.Delay(RateWindowMilliseconds);
        ScheduleFlush();
    }

    private void SendPatch()
    {
        try
        {
            // Preparing a view can attach more views, which extends the list.
            for (var index = 0; index < dirtyViews.Count; index++)
                dirtyViews[index].PrepareToWrite();
            run.Send(
                Channel,
                CreatePatch(Window, dirtyViews.FindAll(view => view.IsAttached), view => view.Id)
            );
        }
        finally
        {
            foreach (var view in dirtyViews)
                view.IsDirty = false;
            dirtyViews.Clear();
        }
    }

    public static string CreatePatch(View root, List<View> views, Func<View, int> getId)
    {
        var writer = new PropertyWriter();
        writer.Write("rootId", getId(root));
        writer.StartArray("views");
        foreach (var view in views)
            view.WriteNode(writer, getId);
        writer.EndArray();
        return writer.ToString();
    }

    /// <summary>Handles an event of the form <c>viewId sequence name value</c>.</summary>
    private void DispatchEvent(string payload)
    {
        var parts = payload.Split(' ', 4);
        // A view can be removed while an event for it is in transit.
        if (attachedViews.TryGetValue(int.Parse(parts[0]), out var view))
            view.ReceiveEvent(int.Parse(parts[1]), parts[2], parts[3]);
    }
}
