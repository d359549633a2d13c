namespace Twosharp.UI;

/// <summary>Ready-made colours that go well together.</summary>
public static class Colors
{
    /// <summary>No colour: what is behind shows through.</summary>
    public static Color Transparent => default;

    /// <summary>The colour of ordinary text. It follows the light or dark theme.</summary>
    public static Color Text => Color.FromPacked(0x102030FF, 0xF3F4F8FF);

    /// <summary>The colour of captions and hints. It follows the light or dark theme.</summary>
    public static Color SecondaryText => Color.FromPacked(0x54667CFF, 0x959CA9FF);

    /// <summary>The colour of a page. It follows the light or dark theme.</summary>
    public static Color Background => Color.FromPacked(0xFBFCFEFF, 0x000000FF);

    /// <summary>The colour of a card or a field on a page. It follows the light or dark theme.</summary>
    public static Color Surface => Color.FromPacked(0xE9EEF4FF, 0x1F2228FF);

    /// <summary>The colour of buttons and other controls. It follows the light or dark theme.</summary>
    public static Color Accent => Color.FromPacked(0x1F62D6FF, 0x7AB0FFFF);

    /// <summary>Black, #000000.</summary>
    public static Color Black => new(0x00, 0x00, 0x00);

    /// <summary>White, #FFFFFF.</summary>
    public static Color White => new(0xFF, 0xFF, 0xFF);

    /// <summary>Gray, #8E8E93.</summary>
    public static Color Gray => new(0x8E, 0x8E, 0x93);

    /// <summary>Light gray, #D1D5DB.</summary>
    public static Color LightGray => new(0xD1, 0xD5, 0xDB);

    /// <summary>Dark gray, #3A3F47.</summary>
    public static Color DarkGray => new(0x3A, 0x3F, 0x47);

    /// <summary>Red, #E5484D.</summary>
    public static Color Red => new(0xE5, 0x48, 0x4D);

    /// <summary>Orange, #F76B15.</summary>
    public static Color Orange => new(0xF7, 0x6B, 0x15);

    /// <summary>Yellow, #FFD60A.</summary>
    public static Color Yellow => new(0xFF, 0xD6, 0x0A);

    /// <summary>Gold, #F5B841.</summary>
    public static Color Gold => new(0xF5, 0xB8, 0x41);

    /// <summary>Lime, #99D52A.</summary>
    public static Color Lime => new(0x99, 0xD5, 0x2A);

    /// <summary>Green, #30A46C.</summary>
    public static Color Green => new(0x30, 0xA4, 0x6C);

    /// <summary>Teal, #12A594.</summary>
    public static Color Teal => new(0x12, 0xA5, 0x94);

    /// <summary>Cyan, #22C3E6.</summary>
    public static Color Cyan => new(0x22, 0xC3, 0xE6);

    /// <summary>Sky blue, #7CC4FA.</summary>
    public static Color SkyBlue => new(0x7C, 0xC4, 0xFA);

    /// <summary>Blue, #2F7BF5.</summary>
    public static Color Blue => new(0x2F, 0x7B, 0xF5);

    /// <summary>Navy, #14213D.</summary>
    public static Color Navy => new(0x14, 0x21, 0x3D);

    /// <summary>Indigo, #5B5BD6.</summary>
    public static Color Indigo => new(0x5B, 0x5B, 0xD6);

    /// <summary>Purple, #8E4EC6.</summary>
    public static Color Purple => new(0x8E, 0x4E, 0xC6);

    /// <summary>Pink, #E93D82.</summary>
    public static Color Pink => new(0xE9, 0x3D, 0x82);

    /// <summary>Brown, #A1703F.</summary>
    public static Color Brown => new(0xA1, 0x70, 0x3F);
}
