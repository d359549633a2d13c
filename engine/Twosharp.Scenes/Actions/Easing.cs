namespace Twosharp.Scenes;

/// <summary>How the speed of an action changes while it runs.</summary>
public enum Easing
{
    /// <summary>The same speed throughout.</summary>
    Linear,

    /// <summary>Starts slowly.</summary>
    In,

    /// <summary>Ends slowly.</summary>
    Out,

    /// <summary>Starts and ends slowly.</summary>
    InOut,

    /// <summary>Overshoots, then settles.</summary>
    Spring,
}
