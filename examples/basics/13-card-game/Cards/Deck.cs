namespace Cards;

class Deck
{
    private readonly Stack<Card> pile;

    public Deck(int seed)
    {
        Card[] cards =
        [
            .. from s in Enum.GetValues<Suit>()
            from rank in Enumerable.Range(2, 13)
            select new Card(rank, s),
        ];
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
