for (var number = 1; number <= 15; number++)
{
    if (number % 15 == 0)
        Console.WriteLine("FizzBuzz");
    else if (number % 5 == 0)
        Console.Write("Buzz ");
    else if (number % 3 == 0)
        continue;
    else
        Console.Write($"{number} ");
}

var value = 27;
var stepCount = 0;
do
{
    value = value % 2 == 0 ? value / 2 : value * 3 + 1;
    stepCount++;
} while (value != 1);
Console.WriteLine(stepCount);

switch (stepCount % 3)
{
    case 0:
        Console.WriteLine("divisible");
        goto default;
    case 1:
        break;
    default:
        Console.WriteLine("done");
        break;
}
