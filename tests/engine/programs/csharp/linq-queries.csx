var authors = new[] { new { Id = 1, Name = "Austen" }, new { Id = 2, Name = "Verne" } };
var books = new[]
{
    new
    {
        AuthorId = 1,
        Title = "Emma",
        Year = 1815,
    },
    new
    {
        AuthorId = 2,
        Title = "Michel Strogoff",
        Year = 1876,
    },
    new
    {
        AuthorId = 1,
        Title = "Persuasion",
        Year = 1817,
    },
};

var shelves =
    from book in books
    join author in authors on book.AuthorId equals author.Id
    let century = book.Year / 100 + 1
    orderby book.Year descending
    group book.Title by new { author.Name, century } into shelf
    select new { shelf.Key, Titles = string.Join("; ", shelf) };

foreach (var shelf in shelves)
    Console.WriteLine(shelf);
