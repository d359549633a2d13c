// Tilt maze
// Tilt or drag to roll the ball to every gem.
#r "Twosharp.Game2D"
using Twosharp.Game2D;
using Twosharp.Scenes;
using Twosharp.UI;

// Try: draw your own maze.
// # is a wall, * a gem and o the ball.
string[] map =
[
    "#########",
    "#o  #  *#",
    "### # ###",
    "#   #   #",
    "# ##### #",
    "#     # #",
    "### # # #",
    "#*  #   #",
    "####### #",
    "#   #   #",
    "# # # ###",
    "# #   #*#",
    "# ##### #",
    "#*      #",
    "#########",
];

var scene = new Scene(360, 660);
var label = new LabelNode();
label.MoveTo(180, 630);
var ball = new SpriteNode(
    Texture.Ball, 28);
ball.Body = Body.Dynamic(friction: 0);
ball.Body.Damping = 1;
scene.Add(label);

Node CreateTile(char c) => c switch
{
    '#' => new SpriteNode(
        Texture.Brick, 40)
    {
        Color = Colors.Indigo,
        Body = Body.Static(),
    },
    '*' => new SpriteNode(
        Texture.Gem, 26)
    {
        Name = "gem",
        Body = Body.Sensor(),
    },
    _ => ball,
};

for (var y = 0; y < map.Length; y++)
for (var x = 0; x < map[y].Length; x++)
{
    if (map[y][x] == ' ')
        continue;
    var tile = CreateTile(map[y][x]);
    tile.X = 20 + x * 40;
    tile.Y = 580 - y * 40;
    scene.Add(tile);
}

void ShowProgress()
{
    var left =
        scene.FindAll("gem").Length;
    label.Text = left > 0
        ? $"Gems left: {left}"
        : $"Done in {scene.Time:F1} s!";
}

ball.OnContact(other =>
{
    if (other.Name != "gem")
        return;
    other.Remove();
    scene.Burst(
        other.X, other.Y, other.Color);
    scene.Play(Sound.Coin);
    ShowProgress();
});

// Gravity follows the tilt or a finger.
scene.OnUpdate(dt =>
{
    scene.GravityX = scene.TiltX * 1200;
    scene.GravityY = scene.TiltY * 1200;
    foreach (var touch in scene.Touches)
    {
        var x = touch.X - ball.X;
        var y = touch.Y - ball.Y;
        scene.GravityX = x * 4;
        scene.GravityY = y * 4;
    }
});

ShowProgress();
scene.Show();

// The app asks you first. Dragging
// works whatever you answer.
await scene.StartTiltAsync();
