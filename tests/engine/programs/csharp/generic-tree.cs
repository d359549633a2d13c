namespace Trees;

class Tree<T>
    where T : IComparable<T>
{
    private Node? root;

    public static int InstanceCount { get; private set; }

    public Tree()
    {
        InstanceCount++;
    }

    public void Add(T value)
    {
        ref var slot = ref root;
        while (slot is not null)
            slot = ref value.CompareTo(slot.Value) < 0 ? ref slot.Left : ref slot.Right;
        slot = new Node { Value = value };
    }

    public List<TResult> Map<TResult>(Func<T, TResult> selector)
    {
        var results = new List<TResult>();
        void Visit(Node? node)
        {
            if (node is null)
                return;
            Visit(node.Left);
            results.Add(selector(node.Value));
            Visit(node.Right);
        }
        Visit(root);
        return results;
    }

    private class Node
    {
        public required T Value;
        public Node? Left,
            Right;
    }
}

static class Program
{
    static int Main()
    {
        var numbers = new Tree<int>();
        foreach (var number in new[] { 5, 2, 8, 1, 9 })
            numbers.Add(number);
        Console.WriteLine(string.Join(" ", numbers.Map(number => number * 1.5)));
        Console.WriteLine($"{Tree<int>.InstanceCount} {Tree<string>.InstanceCount}");
        return 0;
    }
}
