// Records and patterns
// Describe data, then match on its shape.

// Try: make the parcel heavier.
var parcel = new Parcel("Oslo", 1.5);

// "with" makes a changed copy.
var rushed =
    parcel with { IsExpress = true };

// Records with equal values are equal.
var twin = new Parcel("Oslo", 1.5);
var isSame = parcel == twin;

var price = GetPrice(parcel);
var rushedPrice = GetPrice(rushed);
Console.WriteLine(parcel);
Console.WriteLine($"Price: {price}");

// A pattern tests properties.
int GetPrice(Parcel item) => item switch
{
    { Kilos: > 20 } => 40,
    { IsExpress: true } => 15,
    { City: "Oslo", Kilos: < 2 } => 4,
    _ => 8,
};

record Parcel(
    string City,
    double Kilos,
    bool IsExpress = false);
