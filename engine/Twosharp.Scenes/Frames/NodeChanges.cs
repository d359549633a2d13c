namespace Twosharp.Scenes;

/// <summary>The parts of a node that the next frame must carry. The values are part of the frame format.</summary>
[Flags]
internal enum NodeChanges
{
    None = 0,
    Position = 1,
    Rotation = 2,
    Scale = 4,
    Opacity = 8,
    Color = 16,
    Numbers = Position | Rotation | Scale | Opacity | Color,
    Appearance = 32,
    All = Numbers | Appearance,
}
