using System.Dynamic;
using System.Linq.Expressions;

dynamic bag = new ExpandoObject();
bag.Count = 2;
bag.Count *= 21;
Console.WriteLine(bag.Count);

Expression<Func<int, int, int>> formula = (width, height) => width * height + 1;
Console.WriteLine(formula);
Console.WriteLine(formula.Compile()(3, 4));
