while (Console.ReadLine() is { Length: > 0 } line)
{
    try
    {
        Console.WriteLine($"{line} = {new Parser(line).ParseSum()}");
    }
    catch (FormatException exception)
    {
        Console.WriteLine(exception.Message);
    }
}

class Parser
{
    private readonly string text;
    private int position;

    public Parser(string source)
    {
        text = source.Replace(" ", "") + '$';
    }

    public double ParseSum()
    {
        var value = ParseProduct();
        while (text[position] is '+' or '-')
            value = text[position++] == '+' ? value + ParseProduct() : value - ParseProduct();
        return value;
    }

    private double ParseProduct()
    {
        var value = ParseOperand();
        while (text[position] is '*' or '/')
            value = text[position++] == '*' ? value * ParseOperand() : value / ParseOperand();
        return value;
    }

    private double ParseOperand()
    {
        if (text[position] == '(')
        {
            position++;
            var value = ParseSum();
            position++;
            return value;
        }
        var start = position;
        while (char.IsDigit(text[position]))
            position++;
        return position > start
            ? int.Parse(text[start..position])
            : throw new FormatException($"No number at {start}");
    }
}
