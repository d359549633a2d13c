using System.Reflection;

var type = typeof(Account);
var account = Activator.CreateInstance(type, "Ada")!;
type.GetMethod("Deposit")!.Invoke(account, [25m]);

foreach (var property in type.GetProperties().OrderBy(property => property.Name, StringComparer.Ordinal))
{
    var label = property.GetCustomAttribute<LabelAttribute>()?.Text ?? property.Name;
    Console.WriteLine($"{label} ({property.PropertyType.Name}): {property.GetValue(account)}");
}

var field = type.GetField("depositCount", BindingFlags.NonPublic | BindingFlags.Instance)!;
Console.WriteLine(field.GetValue(account));
Console.WriteLine(typeof(List<>).MakeGenericType(type));

[AttributeUsage(AttributeTargets.Property)]
class LabelAttribute(string text) : Attribute
{
    public string Text => text;
}

class Account(string owner)
{
    private int depositCount;

    [Label("Account holder")]
    public string Owner { get; } = owner;

    public decimal Balance { get; private set; }

    public void Deposit(decimal amount)
    {
        depositCount++;
        Balance += amount;
    }
}
