using Twosharp.UI.Rendering;

namespace Twosharp.Scenes;

/// <summary>The character of a generated sound.</summary>
public enum Waveform
{
    /// <summary>Pure, like a flute.</summary>
    Sine,

    /// <summary>Soft, like a music box.</summary>
    Triangle,

    /// <summary>Hollow, like an old game console.</summary>
    Square,

    /// <summary>Bright and buzzing.</summary>
    Sawtooth,

    /// <summary>A hiss or a rumble, without a pitch.</summary>
    Noise,
}

/// <summary>A short generated sound. Play it with <see cref="SceneBase.Play"/>.</summary>
public sealed class Sound
{
    private readonly double frequency;
    private readonly double endFrequency;
    private readonly double seconds;
    private readonly Waveform waveform;

    /// <summary>Creates a tone that fades out.</summary>
    /// <param name="frequency">The pitch in hertz, from 20 to 20,000. The note A is 440.</param>
    /// <param name="seconds">The duration, from 0.01 to 5.</param>
    /// <param name="waveform">The character of the tone.</param>
    /// <param name="slide">The final pitch as a multiple of the first: 2 rises an octave, and 0.5 falls one.</param>
    public Sound(
        double frequency,
        double seconds = 0.2,
        Waveform waveform = Waveform.Triangle,
        double slide = 1
    )
    {
        this.frequency = Guard.RequireRange(frequency, 20, 20_000);
        this.seconds = Guard.RequireRange(seconds, 0.01, 5);
        Guard.RequireRange((int)waveform, 0, (int)Waveform.Noise, nameof(waveform));
        this.waveform = waveform;
        endFrequency = Math.Clamp(frequency * Guard.RequirePositive(slide), 20, 20_000);
    }

    /// <summary>A short knock, for a bounce.</summary>
    public static Sound Bounce { get; } = new(330, 0.08, Waveform.Triangle, 0.7);

    /// <summary>A bright chime, for collecting something.</summary>
    public static Sound Coin { get; } = new(988, 0.18, Waveform.Square, 1.5);

    /// <summary>A rumble, for a crash.</summary>
    public static Sound Explosion { get; } = new(1200, 0.5, Waveform.Noise, 0.08);

    /// <summary>A rising chirp, for a jump.</summary>
    public static Sound Jump { get; } = new(300, 0.14, Waveform.Sine, 2.2);

    /// <summary>A falling zap, for a shot.</summary>
    public static Sound Laser { get; } = new(1400, 0.12, Waveform.Sawtooth, 0.25);

    /// <summary>A long falling tone, for a lost game.</summary>
    public static Sound Lose { get; } = new(330, 0.7, Waveform.Sawtooth, 0.25);

    /// <summary>A long rising tone, for a won game.</summary>
    public static Sound Win { get; } = new(523, 0.6, Waveform.Triangle, 2);

    internal void WriteEffect(PropertyWriter writer)
    {
        writer.WriteUnescaped("kind", "sound");
        writer.Write("waveform", (int)waveform);
        writer.Write("frequency", frequency);
        writer.Write("endFrequency", endFrequency);
        writer.Write("seconds", seconds);
    }
}
