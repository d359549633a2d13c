using System.Runtime.CompilerServices;
using Twosharp.Runtime.Formatting;

namespace Twosharp.Runtime.InlineValues;

/// <summary>The first values, the last value and the number of values that one site has recorded.</summary>
public sealed class SiteHistory(RecordingSite site, ProgramLanguage language)
{
    private const int FirstValueCount = 5;

    /// <summary>Formatting is the main cost of recording, so only a site's first value has its full length.</summary>
    private const int FirstValueLength = 240;
    private const int LaterValueLength = 80;

    public long Count;
    public bool HasFirstValues;
    public long LastInteger;
    public double LastFloat;
    public object? LastObject;

    private readonly List<string> firstValues = new(FirstValueCount);

    /// <summary>The last value as it was first sent. An object may change after it was recorded.</summary>
    private (long Count, string? Text) sentLastValue;

    internal bool HasValues => firstValues.Count > 0;

    /// <summary>Formats the last value at once, because the program may go on to change it.</summary>
    [MethodImpl(MethodImplOptions.NoInlining)]
    public void KeepLastValue()
    {
        HasFirstValues = Count == FirstValueCount;
        firstValues.Add(FormatLastValue());
        // The program expects an object that it no longer references to be collected.
        LastObject = null;
    }

    internal void AddEventFields(List<string?> fields)
    {
        fields.Add(site.EventFields);
        fields.Add(Count.ToString());
        fields.Add(firstValues.Count.ToString());
        for (var index = 0; index < firstValues.Count; index++)
            fields.Add(firstValues[index]);
        if (Count == firstValues.Count)
            return;
        if (sentLastValue.Count != Count)
            sentLastValue = (Count, FormatLastValue());
        fields.Add(sentLastValue.Text);
    }

    private string FormatLastValue()
    {
        var value = GetLastValue();
        if (value is null && site.IsOption)
            return language == ProgramLanguage.FSharp ? "None" : "null";
        if (value is null && language == ProgramLanguage.FSharp && LastObject is Cell cell)
            return FSharpValueWriter.GetNullText(cell.GetType().GenericTypeArguments[0]);
        var tupleNames = site.TupleNames == "" ? null : TupleNames.Create(value, site.TupleNames.Split(','));
        return ValueFormatter.Format(
            value,
            language,
            Count == 1 ? FirstValueLength : LaterValueLength,
            tupleNames
        );
    }

    private object? GetLastValue() =>
        site.TypeCode switch
        {
            TypeCode.Boolean => (byte)LastInteger != 0,
            TypeCode.Char => (char)LastInteger,
            TypeCode.SByte => (sbyte)LastInteger,
            TypeCode.Byte => (byte)LastInteger,
            TypeCode.Int16 => (short)LastInteger,
            TypeCode.UInt16 => (ushort)LastInteger,
            TypeCode.Int32 => (int)LastInteger,
            TypeCode.UInt32 => (uint)LastInteger,
            TypeCode.Int64 => LastInteger,
            TypeCode.UInt64 => (ulong)LastInteger,
            TypeCode.Single => (float)LastFloat,
            TypeCode.Double => LastFloat,
            _ => LastObject is Cell cell ? cell.GetValue() : LastObject,
        };
}

/// <summary>Reusable storage for a value that would otherwise be boxed each time.</summary>
internal abstract class Cell
{
    public abstract object? GetValue();
}

internal sealed class ValueCell<T> : Cell
{
    public T? Value;

    public override object? GetValue() => Value;
}

internal sealed class SpanCell<T>(T[] buffer) : Cell
{
    public T[] Buffer => buffer;
    public int Length { get; set; }

    public override object GetValue() =>
        buffer is char[] text ? new string(text, 0, Length) : buffer[..Length];
}
