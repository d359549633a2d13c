namespace Cards;

// An enum is a set of named values.
enum Suit
{
    Clubs, Diamonds, Hearts, Spades,
}

record Card(int Rank, Suit Suit)
{
    public override string ToString()
    {
        var rank = Rank switch
        {
            11 => "J",
            12 => "Q",
            13 => "K",
            14 => "A",
            _ => Rank.ToString(),
        };
        return rank + "♣♦♥♠"[(int)Suit];
    }
}
