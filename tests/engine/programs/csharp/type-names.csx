Console.WriteLine(new Animal());
Console.WriteLine(typeof(Animal.Tag).FullName);
Console.WriteLine(new List<Animal>());
Console.WriteLine(new Zoo.Keeper());
Console.WriteLine($"{typeof(Animal).IsNested} {nameof(Zoo.Keeper)} {new int[0, 0]} {args.Length}");

class Animal
{
    public class Tag { }
}

namespace Zoo
{
    struct Keeper { }
}
