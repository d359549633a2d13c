using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>A control with which the user chooses a number between two limits.</summary>
public abstract class RangeControl : View
{
    private (double Minimum, double Maximum) limits;

    private protected RangeControl(double minimum, double maximum, double value)
    {
        SetLimits(minimum, maximum);
        Value = value;
    }

    /// <summary>Occurs when <see cref="Value"/> changes, with the new value.</summary>
    public event EventHandler<double>? ValueChanged;

    /// <summary>The lowest value. Raising it past <see cref="Maximum"/> raises that too.</summary>
    public double Minimum
    {
        get => limits.Minimum;
        set => SetLimits(value, Maximum > value ? Maximum : value + 1);
    }

    /// <summary>The highest value. Lowering it past <see cref="Minimum"/> lowers that too.</summary>
    public double Maximum
    {
        get => limits.Maximum;
        set => SetLimits(Minimum < value ? Minimum : value - 1, value);
    }

    /// <summary>The distance between two values that the user can choose. A slider moves smoothly at 0.</summary>
    public double Increment
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>The chosen number. It is kept between <see cref="Minimum"/> and <see cref="Maximum"/>.</summary>
    public double Value
    {
        get;
        set
        {
            if (Set(ref field, Math.Clamp(value, Minimum, Maximum)))
                ValueChanged?.Invoke(this, field);
        }
    }

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("minimum", Minimum);
        writer.Write("maximum", Maximum);
        writer.Write("increment", Increment);
        writer.Write("value", Value);
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name == "number")
            Value = EventValue.ParseNumber(value);
    }

    private void SetLimits(double minimum, double maximum)
    {
        if (!(minimum < maximum))
            throw new ArgumentException(
                $"The minimum ({minimum}) must be less than the maximum ({maximum})."
            );
        Set(ref limits, (minimum, maximum));
        Value = Math.Clamp(Value, minimum, maximum);
    }
}

/// <summary>A knob that the user drags along a track to choose a number.</summary>
public class Slider : RangeControl
{
    /// <summary>Creates a slider from 0 to 1.</summary>
    public Slider()
        : this(0, 1, 0) { }

    /// <summary>Creates a slider between two limits, starting at <paramref name="value"/>.</summary>
    public Slider(double minimum, double maximum, double value)
        : base(minimum, maximum, value) { }

    /// <inheritdoc/>
    protected override string RendererName => "slider";
}

/// <summary>A number between minus and plus buttons.</summary>
public class Stepper : RangeControl
{
    /// <summary>Creates a stepper from 0 to 100.</summary>
    public Stepper()
        : this(0, 100, 0) { }

    /// <summary>Creates a stepper between two limits, starting at <paramref name="value"/> and moving by 1.</summary>
    public Stepper(double minimum, double maximum, double value)
        : base(minimum, maximum, value) => Increment = 1;

    /// <inheritdoc/>
    protected override string RendererName => "stepper";
}
