using System.Reflection;
using System.Runtime.CompilerServices;

namespace Twosharp.Runtime.Formatting;

internal sealed class FSharpValueWriter(int maxLength) : ValueWriter(ProgramLanguage.FSharp, maxLength)
{
    protected override string ItemSeparator => "; ";

    protected override string FormatNull(Type? declaredType) => GetNullText(declaredType);

    public static string GetNullText(Type? declaredType) =>
        declaredType?.Name switch
        {
            "FSharpOption`1" => "None",
            "Unit" => "()",
            _ => "null",
        };

    protected override (string Open, string Close) GetBrackets(Type collectionType, ShapeKind kind) =>
        collectionType.Name switch
        {
            _ when collectionType.IsSZArray => ("[|", "|]"),
            _ when collectionType.IsArray => ("[", "]"),
            "FSharpList`1" => ("[", "]"),
            "FSharpSet`1" => ("set [", "]"),
            "FSharpMap`2" => ("map [", "]"),
            _ => (kind == ShapeKind.Dictionary ? "dict [" : "seq [", "]"),
        };

    protected override (string Open, string Close) GetFieldBrackets(Type type, FieldInfo[] fields)
    {
        if (TypeNames.IsAnonymous(type))
            return ("{| ", " |}");
        // The class of a record has a constructor parameter and a field named "Name@" for each record field.
        var isRecord = type.IsSealed && Array.TrueForAll(fields, field => field.Name.EndsWith('@'));
        return (isRecord ? "{ " : TypeNames.Format(type, ProgramLanguage.FSharp) + " { ", " }");
    }

    protected override void WritePair(object pair, FieldInfo key, FieldInfo value)
    {
        Text.Append('(');
        WriteField(pair, key);
        Text.Append(", ");
        WriteField(pair, value);
        Text.Append(')');
    }

    protected override void WriteTuple(ITuple tuple)
    {
        Text.Append(tuple is ValueType ? "struct " : "");
        base.WriteTuple(tuple);
    }
}
