namespace Twosharp.UI;

/// <summary>The stage of a drag.</summary>
public enum DragStatus
{
    /// <summary>The finger touched the view.</summary>
    Started,

    /// <summary>The finger moved.</summary>
    Moved,

    /// <summary>The finger was lifted.</summary>
    Completed,
}

/// <summary>One step of a finger's drag over a view.</summary>
/// <param name="Status">Whether the drag started, moved or ended.</param>
/// <param name="Position">Where the finger is now.</param>
/// <param name="Previous">Where the finger was at the previous step.</param>
/// <param name="Start">Where the drag started.</param>
public sealed record DragEventArgs(DragStatus Status, Point Position, Point Previous, Point Start)
{
    /// <summary>How far the finger has moved to the right since the drag started.</summary>
    public double TotalX => Position.X - Start.X;

    /// <summary>How far the finger has moved down since the drag started.</summary>
    public double TotalY => Position.Y - Start.Y;
}
