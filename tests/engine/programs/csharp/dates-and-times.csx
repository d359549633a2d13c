using System.Globalization;

var launch = new DateTime(1969, 7, 16, 13, 32, 0, DateTimeKind.Utc);
var landing = DateTime.Parse("1969-07-20T20:17:40", CultureInfo.InvariantCulture);
var flight = landing - launch;
Console.WriteLine($"{flight} {flight.TotalHours:F1} {launch.DayOfWeek} {launch:O}");
Console.WriteLine(launch.AddMonths(7).ToString("dddd d MMMM yyyy", CultureInfo.InvariantCulture));
Console.WriteLine($"{DateTime.IsLeapYear(2100)} {new DateOnly(2024, 2, 28).AddDays(2):yyyy-MM-dd}");
Console.WriteLine(new DateTimeOffset(launch).ToOffset(TimeSpan.FromHours(-4)).ToString("HH:mm zzz"));
Console.WriteLine(1234.5.ToString("N1", new CultureInfo("de-DE")));
