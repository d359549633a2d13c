var stream = new MemoryStream();
using (var writer = new BinaryWriter(stream, System.Text.Encoding.UTF8, leaveOpen: true))
{
    writer.Write(1234);
    writer.Write("text");
    writer.Write(2.5);
}
stream.Position = 0;
var reader = new BinaryReader(stream);
Console.WriteLine($"{stream.Length} {reader.ReadInt32()} {reader.ReadString()} {reader.ReadDouble()}");

var path = Path.GetTempFileName();
File.WriteAllLines(path, ["first", "second"]);
File.AppendAllText(path, "third");
Console.WriteLine(string.Join("+", File.ReadLines(path)));
File.Delete(path);
Console.WriteLine($"{File.Exists(path)} {Path.ChangeExtension("notes.txt", "md")}");
