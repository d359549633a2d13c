using System.Text.Json;
using System.Text.Json.Nodes;

var json = JsonSerializer.Serialize(new Order(7, ["pen", "ink"], 12.5m));
Console.WriteLine(json);
Console.WriteLine(JsonSerializer.Deserialize<Order>(json)!.Items[1]);

var node = JsonNode.Parse(json)!;
node["Total"] = 15;
node["Items"]!.AsArray().RemoveAt(0);
Console.WriteLine(node.ToJsonString());

record Order(int Id, List<string> Items, decimal Total);
