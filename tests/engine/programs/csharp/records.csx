var original = new Employee("Ada", 36, new Address("London"));
var older = original with { Age = 37 };
Console.WriteLine(older);
Console.WriteLine($"{original == older} {original == older with { Age = 36 }}");
Console.WriteLine((Person)original == new Person("Ada", 36));

var size = new Size(2, 3);
size.Width = 4;
Console.WriteLine(size);

record Address(string City);

record Person(string Name, int Age);

record Employee(string Name, int Age, Address Office) : Person(Name, Age);

record struct Size(int Width, int Height)
{
    public readonly int Area => Width * Height;
}
