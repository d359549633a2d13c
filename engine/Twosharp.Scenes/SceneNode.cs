using System.Runtime.CompilerServices;
using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Scenes;

/// <summary>What 2D and 3D nodes have in common: a position, a size, a colour and actions.</summary>
public abstract partial class SceneNode
{
    internal double x;
    internal double y;
    internal double z;
    internal double scaleX = 1;
    internal double scaleY = 1;
    internal double scaleZ = 1;
    internal Color color = Colors.White;
    private double opacity = 1;
    private bool isVisible = true;

    private protected SceneNode() { }

    /// <summary>A name of your choice, for finding the node or recognising it in a contact.</summary>
    public string Name { get; set; } = "";

    /// <summary>The position to the right of the parent's origin.</summary>
    public double X
    {
        get => x;
        set
        {
            x = Guard.RequireFinite(value);
            MarkMoved(NodeChanges.Position);
        }
    }

    /// <summary>The position above the parent's origin.</summary>
    public double Y
    {
        get => y;
        set
        {
            y = Guard.RequireFinite(value);
            MarkMoved(NodeChanges.Position);
        }
    }

    /// <summary>The magnification of the node and its children: 1 is the normal size.</summary>
    public double Scale
    {
        get => scaleY;
        set
        {
            scaleX = scaleY = scaleZ = Guard.RequireFinite(value);
            MarkChanged(NodeChanges.Scale);
        }
    }

    /// <summary>The magnification from left to right. A negative value mirrors the node.</summary>
    public double ScaleX
    {
        get => scaleX;
        set
        {
            scaleX = Guard.RequireFinite(value);
            MarkChanged(NodeChanges.Scale);
        }
    }

    /// <summary>The magnification from bottom to top. A negative value mirrors the node.</summary>
    public double ScaleY
    {
        get => scaleY;
        set
        {
            scaleY = Guard.RequireFinite(value);
            MarkChanged(NodeChanges.Scale);
        }
    }

    /// <summary>From 0 (invisible) to 1 (solid). It also fades the node's children.</summary>
    public double Opacity
    {
        get => opacity;
        set
        {
            opacity = Math.Clamp(Guard.RequireFinite(value), 0, 1);
            MarkChanged(NodeChanges.Opacity);
        }
    }

    /// <summary>Whether the node and its children are drawn. A hidden node still collides.</summary>
    public bool IsVisible
    {
        get => isVisible;
        set
        {
            isVisible = value;
            MarkChanged(NodeChanges.Opacity);
        }
    }

    /// <summary>The node's main colour.</summary>
    public Color Color
    {
        get => color;
        set
        {
            color = value;
            MarkChanged(NodeChanges.Color);
        }
    }

    internal NodeChanges Changes;

    /// <summary>The index of this node in <see cref="ChangeLog"/>'s list, while it has changes.</summary>
    internal int ChangeIndex;

    /// <summary>Whether the program moved or turned the node since the last physics step.</summary>
    internal bool WasMovedByProgram;

    /// <summary>The renderer's name for this type of node.</summary>
    internal virtual string Kind => "group";

    internal Action? TapHandlers { get; private set; }

    /// <summary>Calls <paramref name="handler"/> when the node or one of its children is tapped.</summary>
    public void OnTap(Action handler) => TapHandlers += handler;

    /// <summary>Writes the properties that the renderer needs to create this type of node.</summary>
    internal virtual void WriteAppearance(PropertyWriter writer, FrameWriter frame) { }

    /// <summary>Writes the position, rotation and scale that <paramref name="changes"/> names. Returns the next index.</summary>
    internal abstract int WriteTransform(float[] values, int index, NodeChanges changes);

    /// <summary>Assigns a property that <see cref="WriteAppearance"/> writes.</summary>
    private protected void SetAppearance<T>(ref T storage, T value)
    {
        if (EqualityComparer<T>.Default.Equals(storage, value))
            return;
        storage = value;
        MarkChanged(NodeChanges.Appearance);
    }

    [MethodImpl(MethodImplOptions.AggressiveInlining)]
    internal void MarkMoved(NodeChanges changes)
    {
        WasMovedByProgram = true;
        MarkChanged(changes);
    }

    [MethodImpl(MethodImplOptions.AggressiveInlining)]
    internal void MarkChanged(NodeChanges changes)
    {
        if (OwnerScene is null)
            return;
        if (Changes == NodeChanges.None)
            OwnerScene.ChangeLog.Add(this);
        Changes |= changes;
    }
}
