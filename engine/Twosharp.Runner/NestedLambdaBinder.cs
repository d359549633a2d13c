using System.Reflection;
using System.Runtime.CompilerServices;

namespace Twosharp.Runner;

/// <summary>
/// Gives every nested lambda of a compiled expression tree a closure. System.Linq.Expressions binds one that
/// captures nothing to a null closure, and the interpreter (.NET 10.0.12) shifts the arguments of a tail call
/// to such a delegate. FSharp.Core calls each function in an evaluated quotation or query that way.
/// </summary>
internal sealed class NestedLambdaBinder
{
    private const string CacheTypeName =
        "System.Linq.Expressions.CachedReflectionInfo, System.Linq.Expressions";
    private const string CacheFieldName = "<MethodInfo_CreateDelegate_Type_Object>k__BackingField";

    public static void Install() =>
        Type.GetType(CacheTypeName, throwOnError: true)!
            .GetField(CacheFieldName, BindingFlags.NonPublic | BindingFlags.Static)!
            .SetValue(null, typeof(NestedLambdaBinder).GetMethod(nameof(CreateDelegate)));

    /// <summary>
    /// Replaces <see cref="MethodInfo.CreateDelegate(Type, object)"/> in the emitted IL. That IL uses
    /// <c>callvirt</c>, so this is an instance method, and its receiver is really the lambda's method.
    /// </summary>
    public Delegate CreateDelegate(Type delegateType, object? closure)
    {
        var method = Unsafe.As<MethodInfo>(this);
        closure ??= RuntimeHelpers.GetUninitializedObject(method.GetParameters()[0].ParameterType);
        return method.CreateDelegate(delegateType, closure);
    }
}
