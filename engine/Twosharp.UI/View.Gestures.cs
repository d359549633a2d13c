using Twosharp.UI.Rendering;

namespace Twosharp.UI;

public abstract partial class View
{
    private EventHandler<Point>? tapped;
    private EventHandler<Point>? longPressed;
    private EventHandler<DragEventArgs>? dragged;
    private DragEventArgs? lastDrag;

    /// <summary>Occurs when the view is tapped, with the position of the tap.</summary>
    public event EventHandler<Point>? Tapped
    {
        add => Set(ref tapped, tapped + value);
        remove => Set(ref tapped, tapped - value);
    }

    /// <summary>Occurs when a finger rests on the view for half a second, with its position.</summary>
    public event EventHandler<Point>? LongPressed
    {
        add => Set(ref longPressed, longPressed + value);
        remove => Set(ref longPressed, longPressed - value);
    }

    /// <summary>Occurs when a finger touches the view, each time it moves, and when it is lifted.</summary>
    public event EventHandler<DragEventArgs>? Dragged
    {
        add => Set(ref dragged, dragged + value);
        remove => Set(ref dragged, dragged - value);
    }

    /// <summary>Converts a position in a view of the given size to the coordinates that gesture events report.</summary>
    protected virtual Point ConvertGesturePosition(Point position, double width, double height) => position;

    /// <summary>Raises the gesture event <paramref name="name"/>, whose value is <c>x y width height</c>.</summary>
    private bool TryRaiseGesture(string name, string value)
    {
        switch (name)
        {
            case "tap":
                tapped?.Invoke(this, ParsePosition(value));
                return true;
            case "longPress":
                longPressed?.Invoke(this, ParsePosition(value));
                return true;
            case "dragStart":
                lastDrag = null;
                RaiseDragged(DragStatus.Started, ParsePosition(value));
                return true;
            case "dragMove":
                RaiseDragged(DragStatus.Moved, ParsePosition(value));
                return true;
            case "dragEnd":
                RaiseDragged(DragStatus.Completed, ParsePosition(value));
                return true;
            default:
                return false;
        }
    }

    private Point ParsePosition(string value)
    {
        var numbers = EventValue.ParseNumbers(value);
        return ConvertGesturePosition(new Point(numbers[0], numbers[1]), numbers[2], numbers[3]);
    }

    private void RaiseDragged(DragStatus status, Point position)
    {
        lastDrag = new DragEventArgs(
            status,
            position,
            lastDrag?.Position ?? position,
            lastDrag?.Start ?? position
        );
        dragged?.Invoke(this, lastDrag);
    }
}
