using System.Xml.Linq;

var library = XElement.Parse(
    "<library><book year='1815'>Emma</book><book year='1876'>Strogoff</book></library>"
);
library.Add(new XElement("book", new XAttribute("year", 1851), "Moby & Dick"));

foreach (var book in library.Elements("book").OrderBy(book => (int)book.Attribute("year")!))
    Console.WriteLine(book);
