// Card game
// A project with several files.

// Card and Deck are in other files.
using Cards;

// Try: shuffle with another seed.
var deck = new Deck(seed: 7);

string[] players = ["Ada", "Bo"];
foreach (var player in players)
{
    var hand = deck.Deal(5);
    var cards = string.Join(" ", hand);
    var points = hand.Sum(c => c.Rank);
    Console.Write($"{player} scores ");
    Console.WriteLine(points);
    Console.WriteLine(cards);
}

var cardsLeft = deck.Count;
