using Microsoft.FSharp.Core;

namespace Twosharp.Runtime.Shims;

/// <summary>
/// FSharp.Core invokes a converted delegate in a tail call, in which the interpreter passes wrong arguments to some
/// delegates that reflection creates. Each lambda here makes an ordinary call.
/// </summary>
public static class FuncConvertShim
{
    public static FSharpFunc<Unit, TResult> FromFunc<TResult>(Func<TResult> target) =>
        FuncConvert.FromFunc(() => target());

    public static FSharpFunc<T, TResult> FromFunc<T, TResult>(Func<T, TResult> target) =>
        FuncConvert.FromFunc<T, TResult>(argument => target(argument));

    public static FSharpFunc<T1, FSharpFunc<T2, TResult>> FromFunc<T1, T2, TResult>(
        Func<T1, T2, TResult> target
    ) => FuncConvert.FromFunc<T1, T2, TResult>((first, second) => target(first, second));

    public static FSharpFunc<T1, FSharpFunc<T2, FSharpFunc<T3, TResult>>> FromFunc<T1, T2, T3, TResult>(
        Func<T1, T2, T3, TResult> target
    ) => FuncConvert.FromFunc<T1, T2, T3, TResult>((first, second, third) => target(first, second, third));

    public static FSharpFunc<T1, FSharpFunc<T2, FSharpFunc<T3, FSharpFunc<T4, TResult>>>> FromFunc<
        T1,
        T2,
        T3,
        T4,
        TResult
    >(Func<T1, T2, T3, T4, TResult> target) =>
        FuncConvert.FromFunc<T1, T2, T3, T4, TResult>(
            (first, second, third, fourth) => target(first, second, third, fourth)
        );

    public static FSharpFunc<
        T1,
        FSharpFunc<T2, FSharpFunc<T3, FSharpFunc<T4, FSharpFunc<T5, TResult>>>>
    > FromFunc<T1, T2, T3, T4, T5, TResult>(Func<T1, T2, T3, T4, T5, TResult> target) =>
        FuncConvert.FromFunc<T1, T2, T3, T4, T5, TResult>(
            (first, second, third, fourth, fifth) => target(first, second, third, fourth, fifth)
        );

    public static FSharpFunc<Unit, Unit> FromAction(Action target) => FuncConvert.FromAction(() => target());

    public static FSharpFunc<T, Unit> FromAction<T>(Action<T> target) =>
        FuncConvert.FromAction<T>(argument => target(argument));

    public static FSharpFunc<T1, FSharpFunc<T2, Unit>> FromAction<T1, T2>(Action<T1, T2> target) =>
        FuncConvert.FromAction<T1, T2>((first, second) => target(first, second));

    public static FSharpFunc<T1, FSharpFunc<T2, FSharpFunc<T3, Unit>>> FromAction<T1, T2, T3>(
        Action<T1, T2, T3> target
    ) => FuncConvert.FromAction<T1, T2, T3>((first, second, third) => target(first, second, third));

    public static FSharpFunc<T1, FSharpFunc<T2, FSharpFunc<T3, FSharpFunc<T4, Unit>>>> FromAction<
        T1,
        T2,
        T3,
        T4
    >(Action<T1, T2, T3, T4> target) =>
        FuncConvert.FromAction<T1, T2, T3, T4>(
            (first, second, third, fourth) => target(first, second, third, fourth)
        );

    public static FSharpFunc<
        T1,
        FSharpFunc<T2, FSharpFunc<T3, FSharpFunc<T4, FSharpFunc<T5, Unit>>>>
    > FromAction<T1, T2, T3, T4, T5>(Action<T1, T2, T3, T4, T5> target) =>
        FuncConvert.FromAction<T1, T2, T3, T4, T5>(
            (first, second, third, fourth, fifth) => target(first, second, third, fourth, fifth)
        );

    public static FSharpFunc<T, Unit> ToFSharpFunc<T>(Action<T> target) => FromAction(target);

    public static FSharpFunc<T, TResult> ToFSharpFunc<T, TResult>(Converter<T, TResult> target) =>
        FuncConvert.FromFunc<T, TResult>(argument => target(argument));
}
