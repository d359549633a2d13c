using Twosharp.Watch.Tree;

namespace Twosharp.Watch;

/// <summary>One compiled expression and its latest result in this run.</summary>
internal sealed class Entry
{
    private readonly Func<object?, object?[], object?> evaluate;
    private readonly string typeName;
    private readonly object?[] instances;
    private readonly bool isRepeatable;
    private readonly Task? startedTask;
    private readonly IsolatedContext context = new();
    private Evaluation result;

    /// <param name="typeName">The expression's static type, as source text.</param>
    public Entry(Assembly assembly, string typeName, object?[] instances)
    {
        var method = assembly.GetType("TwosharpWatch", throwOnError: true)!.GetMethod("Evaluate")!;
        evaluate = method.CreateDelegate<Func<object?, object?[], object?>>();
        this.typeName = typeName;
        this.instances = instances;
        isRepeatable = Repeatability.IsRepeatable(method);
        result = Evaluate();
        // An F# async that a variable holds is only a description of work, and looking at it must not start it.
        if (!isRepeatable && result.Value is { } value)
            startedTask = context.Execute(() => Awaitables.Start(value)).Value as Task;
    }

    public object? Value => result.Value;
    public EvaluationCache Cache { get; } = new();

    public void Refresh()
    {
        if (isRepeatable && result.IsQuick)
            result = Evaluate();
    }

    public Node GetRoot()
    {
        if ((result.Error ?? context.Error) is { } error)
            return new ErrorNode("", error);
        if (typeName is "void" or "unit")
            return new TextNode("", "value", "Done");
        if ((startedTask ?? result.Value as Task) is { } task)
            return Awaitables.GetResult(task);
        return result.Value is null && typeName.EndsWith(" option", StringComparison.Ordinal)
            ? new TextNode("", "value", "None")
            : new ValueNode("", result.Value) { TupleNames = FindTupleNames() };
    }

    private TupleNames? FindTupleNames() =>
        Run.Current.Language == ProgramLanguage.CSharp && typeName.Contains('(')
            ? TupleNames.Create(result.Value, TupleSyntax.ParseNames(typeName))
            : null;

    private Evaluation Evaluate() => context.Execute(() => evaluate(Run.Current.ScriptInstance, instances));
}
