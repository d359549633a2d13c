open System
open System.Globalization

let launch = DateTime(1969, 7, 16, 13, 32, 0)
let landing = launch + TimeSpan(4, 6, 45, 0)
printfn "%s" (landing.ToString("dddd d MMMM yyyy HH:mm", CultureInfo.InvariantCulture))
printfn "%O %A" (landing - launch) landing.DayOfWeek
printfn "%b" (DateTime.IsLeapYear 2000)
