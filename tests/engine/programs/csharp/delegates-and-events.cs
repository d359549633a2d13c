var thermostat = new Thermostat();
EventHandler<int> warn = (_, degrees) => Console.WriteLine($"warning at {degrees}");
thermostat.Changed += Log;
thermostat.Changed += warn;
thermostat.Degrees = 30;
thermostat.Degrees = 30;
thermostat.Changed -= warn;
thermostat.Degrees = 18;

Transform chain = text => text.ToUpper();
chain += delegate(string text)
{
    return text + "!";
};
Console.WriteLine($"{chain("last wins")} {chain.GetInvocationList().Length}");

static void Log(object? sender, int degrees) => Console.WriteLine($"{sender} is at {degrees}");

delegate string Transform(string text);

class Thermostat
{
    public event EventHandler<int>? Changed;

    public int Degrees
    {
        get;
        set
        {
            if (field == value)
                return;
            field = value;
            Changed?.Invoke(this, value);
        }
    }
}
