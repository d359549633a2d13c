using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>
/// Arranges views in columns of equal width, filling one row after another. A view covers several columns
/// with <see cref="View.ColumnSpan"/>.
/// </summary>
public class Grid : Layout
{
    /// <summary>Creates a grid of <paramref name="children"/> with <paramref name="columnCount"/> columns.</summary>
    public Grid(int columnCount, params View[] children)
        : base(children) => ColumnCount = columnCount;

    /// <summary>The number of columns, from 1 to 64.</summary>
    public int ColumnCount
    {
        get;
        set
        {
            ArgumentOutOfRangeException.ThrowIfLessThan(value, 1, nameof(ColumnCount));
            ArgumentOutOfRangeException.ThrowIfGreaterThan(value, 64, nameof(ColumnCount));
            Set(ref field, value);
        }
    }

    /// <inheritdoc/>
    protected override string RendererName => "grid";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        base.WriteProperties(writer);
        writer.Write("columnCount", ColumnCount);
    }
}
