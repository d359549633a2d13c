// Classes
// Make your own type, with data and behaviour.

// Each object has its own data.
// Try: give Rex more energy.
var rex = new Pet("Rex", 50);
var tom = new Pet("Tom", 10);

rex.Play();
tom.Play();
tom.Feed(30);
tom.Play();

// Open Watch and add rex. You can call
// his methods while the program runs.
var energyLeft = rex.Energy;

class Pet(string name, int energy)
{
    public string Name { get; } = name;

    // Only this class can change it.
    public int Energy
    {
        get; private set;
    } = energy;

    public void Feed(int grams)
    {
        Energy += grams;
        Say("Yum.");
    }

    public void Play()
    {
        if (Energy < 20)
        {
            Say("Zzz...");
            return;
        }
        Energy -= 20;
        Say("Again, again!");
    }

    private void Say(string words)
    {
        Console.Write($"{Name}: ");
        Console.WriteLine(words);
    }
}
