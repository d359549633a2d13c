namespace Cards;

class Deck
{
    private readonly Stack<Card> pile;

    public Deck(int seed)
    {
        var cards = new Card[52];
        for (var i = 0; i < 52; i++)
        {
            var suit = (Suit)(i % 4);
            var rank = i / 4 + 2;
            cards[i] = new(rank, suit);
        }
        new Random(seed).Shuffle(cards);
        pile = new Stack<Card>(cards);
    }

    public int Count => pile.Count;

    public List<Card> Deal(int count)
    {
        List<Card> hand = [];
        while (hand.Count < count)
            hand.Add(pile.Pop());
        return hand;
    }
}
