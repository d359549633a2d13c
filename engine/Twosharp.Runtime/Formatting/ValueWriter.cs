using System.Collections;
using System.Globalization;
using System.Reflection;
using System.Runtime.CompilerServices;
using System.Text;

namespace Twosharp.Runtime.Formatting;

/// <summary>Writes a composite value, and stops reading it once the text is longer than <paramref name="maxLength"/>.</summary>
internal abstract class ValueWriter(ProgramLanguage language, int maxLength)
{
    private const int MaximumDepth = 12;
    private const int InitialCapacity = 128;

    private static readonly FieldInfo ExceptionMessage = typeof(Exception).GetField(
        "_message",
        TypeShape.DeclaredInstance
    )!;

    /// <summary>The objects that contain the value being written.</summary>
    private readonly List<object> ancestors = [];

    /// <summary>The names from the innermost declaration that has some.</summary>
    public TupleNames? TupleNames { get; set; }

    protected StringBuilder Text { get; } = new(InitialCapacity);

    protected abstract string ItemSeparator { get; }

    private bool IsFull => Text.Length > maxLength;

    public override string ToString() => Text.ToString();

    /// <param name="declaredType">The type of the field or element that holds the value, if it is known.</param>
    public void WriteValue(object? value, Type? declaredType)
    {
        if (value is null)
            Text.Append(FormatNull(declaredType));
        else if (Literals.Format(value, language, maxLength) is { } literal)
            Text.Append(literal);
        else if (IsFull || ancestors.Count == MaximumDepth || IsAncestor(value))
            Text.Append('…');
        else
        {
            ancestors.Add(value);
            WriteComposite(value, value.GetType());
            ancestors.RemoveAt(ancestors.Count - 1);
        }
    }

    protected virtual string FormatNull(Type? declaredType) => "null";

    protected abstract (string Open, string Close) GetBrackets(Type collectionType, ShapeKind kind);

    protected abstract void WritePair(object pair, FieldInfo key, FieldInfo value);

    /// <summary>Returns the text around the fields of a class, struct or record.</summary>
    protected abstract (string Open, string Close) GetFieldBrackets(Type type, FieldInfo[] fields);

    protected virtual void WriteTuple(ITuple tuple)
    {
        var types = tuple.GetType().GenericTypeArguments;
        Text.Append('(');
        for (var index = 0; index < tuple.Length && !IsFull; index++)
        {
            Text.Append(index > 0 ? ", " : "");
            if (TupleNames?.FindName(tuple.GetType(), index) is { } name)
                Text.Append(name).Append(": ");
            WriteValue(tuple[index], index < types.Length ? types[index] : null);
        }
        Text.Append(')');
    }

    protected void WriteField(object owner, FieldInfo field)
    {
        var (value, outerNames) = (field.GetValue(owner), TupleNames);
        if (language == ProgramLanguage.CSharp && value is ITuple or IEnumerable and not string)
            TupleNames = TupleNames.Create(value, field) ?? outerNames;
        WriteValue(value, field.FieldType);
        TupleNames = outerNames;
    }

    private bool IsAncestor(object value)
    {
        foreach (var ancestor in ancestors)
            if (ReferenceEquals(ancestor, value))
                return true;
        return false;
    }

    private void WriteComposite(object value, Type type)
    {
        switch (value)
        {
            case Array array:
                WriteArray(array, new int[array.Rank], 0);
                return;
            case Enum:
                var member = value.ToString()!;
                Text.Append(
                    char.IsLetter(member[0])
                        ? $"{type.Name}.{member.Replace(", ", $" | {type.Name}.")}"
                        : member
                );
                return;
            case StringBuilder builder:
                WriteValue(builder.ToString(0, Math.Min(builder.Length, maxLength)), null);
                return;
            case Exception
                when type.GetFields(TypeShape.DeclaredInstance) is [{ Name: [.., '@'] }, ..] fields:
                // An F# exception is written like a union case.
                WriteUnion(value, new UnionCase(type.Name, fields));
                return;
            case Exception:
                Text.Append(type.Name).Append('(');
                // A few library exceptions, such as JsonException, keep a message of their own.
                if (
                    (type.GetField("_message", TypeShape.DeclaredInstance) ?? ExceptionMessage).GetValue(
                        value
                    )
                    is string message
                )
                    WriteValue(message, null);
                Text.Append(')');
                return;
            case Type described when !Run.IsProgramAssembly(type.Assembly):
                Text.Append(TypeNames.Format(described, language));
                return;
        }

        var shape = TypeShape.Get(type);
        switch (shape.Kind)
        {
            case ShapeKind.Text:
                Text.Append(
                    FormatLibraryValue(value).ReplaceLineEndings(" ").Replace(RunnerEvents.Separator, ' ')
                );
                break;
            case ShapeKind.Collection or ShapeKind.Dictionary:
                WriteItems((IEnumerable)value, type, shape.Kind);
                break;
            case ShapeKind.Wrapper:
                WriteField(value, shape.Fields[0]);
                break;
            case ShapeKind.KeyValuePair:
                WritePair(value, shape.Fields[0], shape.Fields[1]);
                break;
            case ShapeKind.Tuple:
                WriteTuple((ITuple)value);
                break;
            case ShapeKind.Union:
                WriteUnion(value, UnionCases.GetCase(value));
                break;
            case ShapeKind.Fields when shape.Fields.Length > 0:
                WriteFields(value, type, shape);
                break;
            case ShapeKind.LazySequence:
                Text.Append(
                    TypeNames.Format(
                        Array.Find(type.GetInterfaces(), other => other.Name == "IEnumerable`1") ?? type,
                        language
                    )
                );
                break;
            default:
                var namedType = GetNamedType(type);
                // Inside another value, a function's signature would read as part of that value.
                Text.Append(
                    ancestors.Count > 1 && namedType.Name.StartsWith("FSharpFunc`", StringComparison.Ordinal)
                        ? "<fun>"
                        : TypeNames.Format(namedType, language)
                );
                break;
        }
    }

    /// <summary>Skips closure classes and a library's private subclasses, such as those of <see cref="Task"/>.</summary>
    private static Type GetNamedType(Type type) =>
        // The class of an F# object expression is known by its interface.
        type.Name.Contains('@')
        && type.BaseType == typeof(object)
        && type.GetInterfaces() is [var first, ..]
            ? first
        : (type.Name.Contains('@') || !(type.IsVisible || Run.IsProgramAssembly(type.Assembly)))
        && type.BaseType is { IsAbstract: false } or { IsGenericType: true }
            ? GetNamedType(type.BaseType!)
        : type;

    private static string FormatLibraryValue(object value) =>
        value switch
        {
            DateTime time => time.ToString("yyyy-MM-dd HH:mm:ss", CultureInfo.InvariantCulture),
            DateTimeOffset time => time.ToString("yyyy-MM-dd HH:mm:ss zzz", CultureInfo.InvariantCulture),
            DateOnly date => date.ToString("yyyy-MM-dd", CultureInfo.InvariantCulture),
            IFormattable when value.GetType().Name == "BigInteger" => BigIntegers.Format(value),
            IFormattable formattable => formattable.ToString(null, CultureInfo.InvariantCulture),
            _ => value.ToString() ?? "",
        };

    private void WriteArray(Array array, int[] indexes, int dimension)
    {
        var (open, close) = GetBrackets(array.GetType(), ShapeKind.Collection);
        var elementType = array.GetType().GetElementType()!;
        Text.Append(open);
        for (var index = 0; index < array.GetLength(dimension) && !IsFull; index++)
        {
            Text.Append(index > 0 ? ItemSeparator : "");
            indexes[dimension] = array.GetLowerBound(dimension) + index;
            if (dimension + 1 < array.Rank)
                WriteArray(array, indexes, dimension + 1);
            else if (elementType.IsPointer || elementType.IsFunctionPointer)
                Text.Append('…');
            else
                WriteValue(array.GetValue(indexes), elementType);
        }
        Text.Append(close);
    }

    private void WriteItems(IEnumerable items, Type type, ShapeKind kind)
    {
        var (open, close) = GetBrackets(type, kind);
        var itemType = type.GenericTypeArguments is [.., var last] ? last : null;
        var count = 0;
        if (type.Name == "Grouping`2")
        {
            Text.Append('[');
            WriteField(items, type.GetField("_key", TypeShape.DeclaredInstance)!);
            Text.Append("] = ");
        }
        Text.Append(open);
        foreach (var item in items)
        {
            if (IsFull)
                break;
            Text.Append(count++ > 0 ? ItemSeparator : "");
            WriteValue(item, itemType);
        }
        Text.Append(count == 0 ? close.TrimStart() : close);
    }

    private void WriteFields(object value, Type type, TypeShape shape)
    {
        var fields = shape.Fields;
        var (open, close) = shape.Brackets[(int)language] ??= GetFieldBrackets(type, fields);
        Text.Append(open);
        for (var index = 0; index < fields.Length && !IsFull; index++)
        {
            Text.Append(index > 0 ? ItemSeparator : "").Append(shape.FieldNames[index]).Append(" = ");
            WriteField(value, fields[index]);
        }
        Text.Append(close);
    }

    private void WriteUnion(object value, UnionCase unionCase)
    {
        var fields = unionCase.Fields;
        Text.Append(unionCase.Name);
        if (fields.Length == 0)
            return;
        var hasParentheses = fields.Length > 1 || IsCaseWithFields(fields[0].GetValue(value));
        Text.Append(hasParentheses ? " (" : " ");
        for (var index = 0; index < fields.Length; index++)
        {
            Text.Append(index > 0 ? ", " : "");
            WriteField(value, fields[index]);
        }
        Text.Append(hasParentheses ? ")" : "");
    }

    private static bool IsCaseWithFields(object? value) =>
        value is not (null or Array or string or Enum)
        && TypeShape.Get(value.GetType()).Kind == ShapeKind.Union
        && UnionCases.GetCase(value).Fields.Length > 0;

    /// <summary>A separate class, so that only a program that uses <c>BigInteger</c> loads its assembly.</summary>
    private static class BigIntegers
    {
        /// <summary>Conversion to decimal takes quadratic time.</summary>
        private const int MaximumBitLength = 8192;

        public static string Format(object value)
        {
            var number = (System.Numerics.BigInteger)value;
            var bitLength = number.GetBitLength();
            return bitLength <= MaximumBitLength
                ? number.ToString(CultureInfo.InvariantCulture)
                : $"BigInteger of about {(long)(bitLength * Math.Log10(2))} digits";
        }
    }
}
