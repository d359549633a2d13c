var price = 1234.5678;
Console.WriteLine($"[{price, 12:N2}] [{price, -12:E2}] [{255:X4}] [{42:D5}] [{5:B}] [{0.25:0.0%}]");
Console.WriteLine("{1} before {0}, {{braces}}", "second", "first");
Console.WriteLine(@"C:\temp\""quoted""");

var name = "Ada";
Console.WriteLine(
    $$"""
    {
      "name": "{{name}}"
    }
    """
);

FormattableString deferred = $"{name} is {36}";
Console.WriteLine($"{deferred.Format} with {deferred.ArgumentCount} arguments");
