namespace Twosharp.UI;

/// <summary>A column of views on a rounded, tinted background.</summary>
public class Card : VerticalStackLayout
{
    /// <summary>Creates a card around <paramref name="children"/>.</summary>
    public Card(params View[] children)
        : base(children)
    {
        BackgroundColor = Colors.Surface;
        CornerRadius = 18;
        Padding = 16;
    }
}
