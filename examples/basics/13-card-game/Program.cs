// Card game
// A project with several files.

// Card and Deck are in the Cards folder.
using Cards;

// Try: another seed shuffles differently.
var deck = new Deck(seed: 7);

foreach (var player in new[] { "Ada", "Bo" })
{
    var hand = deck.Deal(5);
    var cards = string.Join(" ", hand);
    var points = hand.Sum(card => card.Rank);
    Console.WriteLine($"{player}: {cards}");
    Console.WriteLine($"  {points} points");
}

Console.WriteLine($"{deck.Count} cards left");
