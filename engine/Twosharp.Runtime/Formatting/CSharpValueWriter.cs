using System.Reflection;

namespace Twosharp.Runtime.Formatting;

internal sealed class CSharpValueWriter(int maxLength) : ValueWriter(ProgramLanguage.CSharp, maxLength)
{
    protected override string ItemSeparator => ", ";

    protected override (string Open, string Close) GetBrackets(Type collectionType, ShapeKind kind) =>
        kind == ShapeKind.Dictionary ? ("{ ", " }") : ("[", "]");

    protected override (string Open, string Close) GetFieldBrackets(Type type, FieldInfo[] fields) =>
        (TypeNames.IsAnonymous(type) ? "{ " : TypeNames.Format(type, ProgramLanguage.CSharp) + " { ", " }");

    protected override void WritePair(object pair, FieldInfo key, FieldInfo value)
    {
        Text.Append('[');
        WriteField(pair, key);
        Text.Append("] = ");
        WriteField(pair, value);
    }
}
