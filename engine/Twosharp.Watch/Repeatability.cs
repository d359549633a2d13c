using System.Reflection.Emit;
using Twosharp.Runtime.Shims;

namespace Twosharp.Watch;

/// <summary>
/// Decides from its IL whether code only reads, so that a refresh may run it again. It may read fields and
/// properties and apply operators. A store, a method call or a constructor makes it run once.
/// </summary>
internal static class Repeatability
{
    private const byte TwoByteOpCodePrefix = 0xFE;

    private static readonly Dictionary<short, OpCode> OpCodesByValue = typeof(OpCodes)
        .GetFields()
        .Select(field => (OpCode)field.GetValue(null)!)
        .ToDictionary(opCode => opCode.Value);

    /// <summary>Calls to these have no effect, and compilers emit them for operators, casts and our own checks.</summary>
    private static readonly HashSet<string> PureTypeNames =
    [
        "Math",
        "MathF",
        "String",
        "Decimal",
        "Unsafe",
        "IntrinsicFunctions",
        "HashCompare",
        nameof(Conversions),
        nameof(Guard),
        nameof(Recorder),
    ];

    /// <summary>In these shims, each method that starts with "Get" replaces a property's getter.</summary>
    private static readonly HashSet<string> PropertyShimNames =
    [
        nameof(DateTimeShim),
        nameof(DateTimeOffsetShim),
        nameof(StopwatchShim),
        nameof(EnvironmentShim),
        nameof(ThreadShim),
    ];

    public static bool IsRepeatable(MethodBase method) =>
        !Run.IsProgramAssembly(method.Module.Assembly) || OnlyReads(method, []);

    private static bool OnlyReads(MethodBase method, HashSet<MethodBase> visited)
    {
        if (!visited.Add(method))
            return true;
        var il = method.GetMethodBody()?.GetILAsByteArray() ?? [];
        var previous = OpCodes.Nop;
        for (var offset = 0; offset < il.Length; )
        {
            var opCode = OpCodesByValue[
                il[offset] == TwoByteOpCodePrefix
                    ? (short)(TwoByteOpCodePrefix << 8 | il[offset + 1])
                    : il[offset]
            ];
            offset += opCode.Size;
            if (IsStore(opCode, previous))
                return false;
            if (
                opCode.OperandType == OperandType.InlineMethod
                && !IsReadingCall(opCode, ResolveCallee(method, BitConverter.ToInt32(il, offset)), visited)
            )
                return false;
            offset += GetOperandSize(opCode, il, offset);
            previous = opCode;
        }
        return true;
    }

    private static bool IsStore(OpCode opCode, OpCode previous) =>
        opCode == OpCodes.Initobj
            ? previous != OpCodes.Ldloca && previous != OpCodes.Ldloca_S
            : opCode == OpCodes.Calli
                || opCode.Name!.Split('.')[0] is "stfld" or "stsfld" or "stelem" or "stind" or "stobj";

    private static MethodBase ResolveCallee(MethodBase caller, int token) =>
        caller.Module.ResolveMethod(
            token,
            caller.DeclaringType?.GetGenericArguments(),
            caller.IsGenericMethod ? caller.GetGenericArguments() : null
        )!;

    private static bool IsReadingCall(OpCode opCode, MethodBase callee, HashSet<MethodBase> visited)
    {
        var type = callee.DeclaringType!;
        var isAccessorOrOperator =
            callee.Name.StartsWith("get_", StringComparison.Ordinal)
            || callee.Name.StartsWith("op_", StringComparison.Ordinal);
        if (!Run.IsProgramAssembly(type.Assembly))
        {
            var createsTuple = opCode == OpCodes.Newobj && type.Name.Contains("Tuple`");
            var convertsNullable = type.Name == "Nullable`1" && callee.Name is ".ctor" or "GetValueOrDefault";
            return isAccessorOrOperator
                || createsTuple
                || convertsNullable
                || PureTypeNames.Contains(type.Name)
                || (
                    PropertyShimNames.Contains(type.Name)
                    && callee.Name.StartsWith("Get", StringComparison.Ordinal)
                )
                || (type.IsArray && callee.Name == "Get");
        }
        // The expression's own assembly holds only the wrappers that its compiler generated.
        if (!Run.Current.ProgramAssemblies.Contains(type.Assembly))
            return opCode == OpCodes.Newobj || OnlyReads(callee, visited);
        return isAccessorOrOperator
            && FindImplementations(callee).All(implementation => OnlyReads(implementation, visited));
    }

    private static IEnumerable<MethodBase> FindImplementations(MethodBase method) =>
        method.IsVirtual
            ? Run
                .Current.ProgramAssemblies.SelectMany(assembly => assembly.GetTypes())
                .SelectMany(type => type.GetMethods(TypeShape.DeclaredInstance))
                .Where(other => other.Name.EndsWith(method.Name, StringComparison.Ordinal))
            : [method];

    private static int GetOperandSize(OpCode opCode, byte[] il, int offset) =>
        opCode.OperandType switch
        {
            OperandType.InlineNone => 0,
            OperandType.ShortInlineBrTarget or OperandType.ShortInlineI or OperandType.ShortInlineVar => 1,
            OperandType.InlineVar => 2,
            OperandType.InlineI8 or OperandType.InlineR => 8,
            OperandType.InlineSwitch => 4 + 4 * BitConverter.ToInt32(il, offset),
            _ => 4,
        };
}
