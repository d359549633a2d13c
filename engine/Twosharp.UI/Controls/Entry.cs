using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>The keys that an <see cref="Entry"/> offers.</summary>
public enum Keyboard
{
    /// <summary>Letters, with capitals and corrections.</summary>
    Text,

    /// <summary>Letters, exactly as typed.</summary>
    Plain,

    /// <summary>Digits and a decimal point.</summary>
    Numeric,

    /// <summary>Letters and the @ sign.</summary>
    Email,
}

/// <summary>A field in which the user types one line of text.</summary>
public class Entry : View
{
    /// <summary>Creates an empty field.</summary>
    public Entry() { }

    /// <summary>Creates an empty field that shows <paramref name="placeholder"/> until the user types.</summary>
    public Entry(string placeholder) => Placeholder = placeholder;

    /// <summary>Occurs when <see cref="Text"/> changes, with the new text.</summary>
    public event EventHandler<string>? TextChanged;

    /// <summary>Occurs when the user presses the return key, with the text.</summary>
    public event EventHandler<string>? Completed;

    /// <summary>The text in the field.</summary>
    public string Text
    {
        get;
        set
        {
            if (Set(ref field, value ?? ""))
                TextChanged?.Invoke(this, field);
        }
    } = "";

    /// <summary>The hint that shows while the field is empty.</summary>
    public string Placeholder
    {
        get;
        set => Set(ref field, value);
    } = "";

    /// <summary>The keys to offer.</summary>
    public Keyboard Keyboard
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>Whether the text shows as dots.</summary>
    public bool IsPassword
    {
        get;
        set => Set(ref field, value);
    }

    /// <inheritdoc/>
    protected override string RendererName => "entry";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("text", Text);
        writer.Write("placeholder", Placeholder);
        writer.Write("keyboard", (int)Keyboard);
        writer.Write("isPassword", IsPassword);
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name == "text")
            Text = value;
        else if (name == "submit")
            Completed?.Invoke(this, Text);
    }
}
