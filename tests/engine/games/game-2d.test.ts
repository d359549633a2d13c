import { describe, expect, test } from 'vitest';

import { createSharedEngine } from '../support';
import { ScenePlayer } from './scene-player';
import { BODY_LINE, runGame, startGame } from './start-game';

const engine = createSharedEngine();
const start = (body: string) =>
  startGame(engine, 'Game2D', `var log = new LabelNode(); scene.Add(log); ${body}`);

describe('frames', () => {
  test('a frame carries only what changed', async () => {
    const player = await start(`
      for (var i = 0; i < 50; i++) scene.Add(new CircleNode(5));
      var box = new RectangleNode(10, 20); scene.Add(box);
      scene.OnKeyDown(key => box.X = 7);`);
    expect(await player.tick()).toEqual({ type: 'frame', tickId: 2, revision: 2, stepCount: 1 });

    const frame = await player.tick(1, [{ kind: 'keyDown', id: 32 }]);
    expect(Buffer.from(frame.values, 'base64')).toHaveLength(12);
    expect(player.findNodes('rectangle')[0].position).toEqual([7, 0, 0]);
  });

  test('random changes to the tree give the same scene through deltas as through a full frame', async () => {
    const player = await start(`
      var random = new Random(1);
      var nodes = Enumerable.Range(0, 30).Select(i => new SpriteNode(i % 2 == 0 ? Texture.Star : Texture.Gem, i)).ToArray();
      scene.OnUpdate(dt => {
        for (var i = 0; i < 12; i++) {
          var index = random.Next(nodes.Length);
          var node = nodes[index];
          switch (random.Next(6)) {
            case 0: node.Remove(); break;
            case 1: node.Remove(); scene.Add(node); break;
            case 2: if (index > 0) { node.Remove(); nodes[random.Next(index)].Add(node); } break;
            case 3: node.X += 1; node.Rotation += 5; node.ScaleY = index; break;
            case 4: node.Color = new Color(index, i, 3, 200); node.IsVisible = i % 2 == 0; break;
            default: node.ZIndex = i; break;
          }
        }
      });`);
    await player.play(5);
    const newPlayer = new ScenePlayer(engine);
    expect(await newPlayer.tick(0)).toMatchObject({ isFull: true });

    const describeTree = ({ model }: ScenePlayer, nodes = model.roots) =>
      [...nodes].map(({ parent: _parent, children, description, ...values }) => ({
        ...values,
        description: { ...description, textureId: model.textures[description.textureId] },
        children: describeTree({ model }, children),
      }));
    expect(player.model.nodes.size).toBeGreaterThan(10);
    expect(describeTree(player)).toEqual(describeTree(newPlayer));
  });

  test('nodes that come and go while no frame is pulled reuse their ids', async () => {
    const player = await start(`
      var dot = new CircleNode(1);
      scene.OnKeyDown(key => { for (var i = 0; i < 25000; i++) { dot.Remove(); scene.Add(dot); } });`);
    expect(await player.tick(1, [{ kind: 'keyDown', id: 32 }])).toMatchObject({ isFull: true });
    expect(player.findNodes('circle').map(({ description }) => description.id < 10_010)).toEqual([true]);
  });

  test('sounds and bursts past the limit of a frame are dropped', async () => {
    const player = await start(`
      scene.Burst(1, 2, Colors.Red, 5);
      for (var i = 0; i < 100; i++) scene.Play(new Sound(440, 0.5, Waveform.Square, slide: 2));`);
    expect(player.frame.effects).toHaveLength(32);
    expect(player.frame.effects.slice(0, 2)).toEqual([
      { kind: 'burst', x: 1, y: 2, color: '#E5484D', count: 5 },
      { kind: 'sound', waveform: 2, frequency: 440, endFrequency: 880, seconds: 0.5 },
    ]);
  });
});

describe('actions', () => {
  test('a sequence passes unused time on, and relative moves add up', async () => {
    const player = await start(`
      var dot = new CircleNode(1); scene.Add(dot);
      dot.Run(Actions.Repeat(4, Actions.MoveBy(10, 0, 0.125), Actions.RotateBy(45, 0.125)));
      dot.Run(Actions.Group(Actions.MoveBy(0, 50, 0.5, Easing.InOut), Actions.FadeOut(1)), Actions.Call(() => log.Text = "done"));`);
    const [dot] = player.findNodes('circle');
    await player.play(0.5);
    expect([...dot.position, dot.rotation[0], dot.opacity]).toEqual([20, 50, 0, 90, 0.5]);
    expect(player.getLabelTexts()).toEqual(['']);
    await player.play(0.5);
    expect([...dot.position, dot.rotation[0], dot.opacity]).toEqual([40, 50, 0, 180, 0]);
    expect(player.getLabelTexts()).toEqual(['done']);
  });

  test('timers count played time, and rest while the scene is paused', async () => {
    const player = await start(`
      scene.Every(0.25, () => log.Text += "e");
      scene.After(0.6, () => scene.IsPaused = true);`);
    await player.play(1);
    expect(player.getLabelTexts()).toEqual(['ee']);
    expect(player.frame.stepCount).toBe(0);
  });

  test('an endless action that takes no time runs once a frame, until it stops itself', async () => {
    const player = await start(`
      log.Run(Actions.Forever(
        Actions.Call(() => { if (log.Text.Length == 4) log.StopActions(); else log.Text += "a"; }),
        Actions.Call(() => log.Text += "b")));`);
    await player.tick();
    expect(player.getLabelTexts()).toEqual(['ab']);
    await player.play(0.25);
    expect(player.getLabelTexts()).toEqual(['abab']);
  });
});

describe('input', () => {
  test('touches are tracked by finger, and a tap reaches the node and its parents', async () => {
    const player = await start(`
      var group = new Node(); var dot = new CircleNode(9) { Name = "dot" };
      group.Add(dot); scene.Add(group);
      group.OnTap(() => log.Text += "group;");
      scene.OnTap(touch => log.Text += $"{touch.Node.Name} {touch.X} {touch.Y} {scene.Touches.Single().Id}");`);
    const touch = { id: 1, x: 1.5, y: -2, nodeId: player.findNodes('circle')[0].description.id };
    await player.tick(1, [
      { kind: 'touchDown', ...touch },
      { kind: 'touchDown', id: 2 },
      { kind: 'touchUp', ...touch },
      { kind: 'tap', ...touch },
    ]);
    expect(player.getLabelTexts()).toEqual(['group;dot 1.5 -2 2']);
  });

  test('a key is down until it is released, or until the renderer is replaced', async () => {
    const player = await start(`scene.OnUpdate(dt => log.Text += scene.IsKeyDown(Key.Left) ? "1" : "0");`);
    for (const kind of ['keyDown', 'keyUp', 'keyDown']) await player.tick(1, [{ kind, id: 37 }]);
    const newPlayer = new ScenePlayer(engine);
    await newPlayer.tick();
    expect(newPlayer.getLabelTexts()).toEqual(['1010']);
  });
});

describe('physics', () => {
  test('a ball falls, passes through a sensor and rests on the floor', async () => {
    const player = await start(`
      scene.AddWalls();
      var ball = new CircleNode(10) { X = 100, Y = 300, Body = Body.Dynamic(bounce: 0) };
      scene.Add(ball, new SpriteNode(Texture.Coin) { Name = "coin", X = 100, Y = 150, Body = Body.Sensor() });
      ball.OnContact(other => { log.Text += other.Name + ";"; if (other.Name == "coin") other.Remove(); });`);
    await player.play(1.5);
    expect(player.getLabelTexts()).toEqual(['coin;wall;']);
    expect(player.findNodes('sprite')).toEqual([]);
    expect(player.findNodes('circle')[0].position[1]).toBeCloseTo(10, 0);
  });

  test('a fast, perfectly bouncy ball stays inside the walls and keeps its speed', async () => {
    const player = await start(`
      scene.GravityY = 0; scene.AddWalls();
      var ball = new CircleNode(4) { X = 100, Y = 300, Body = Body.Dynamic(bounce: 1, friction: 0) };
      ball.Body.Mass = 2; ball.Body.ApplyImpulse(3600, 4800); scene.Add(ball);
      scene.OnUpdate(dt => log.Text = $"{ball.Body.Speed:F0} {ball.X is > 0 and < 360 && ball.Y is > 0 and < 640}");`);
    await player.play(2);
    expect(player.getLabelTexts()).toEqual(['3000 True']);
  });

  test.each(['shelf.Remove()', 'shelf.X = 300', 'shelf.Body = null'])(
    'a sleeping body falls after %s',
    async (statement) => {
      const player = await start(`
        var shelf = new RectangleNode(80, 10) { X = 100, Y = 100, Body = Body.Static() };
        scene.Add(shelf, new PolygonNode(6, 10) { X = 100, Y = 120, Rotation = 30, Body = Body.Dynamic() });
        scene.After(2, () => ${statement});`);
      await player.play(1.9);
      expect(player.frame.values).toBeUndefined();
      await player.play(1);
      expect(player.findNodes('polygon')[0].position[1]).toBeLessThan(0);
    },
  );

  test('bodies without area, mirrored, concave or with many corners land on the floor', async () => {
    const player = await start(`
      scene.AddWalls();
      Node[] shapes = [
        new CircleNode(0),
        new RectangleNode(0, 5),
        new RectangleNode(10, 10) { ScaleX = -1 },
        new PolygonNode(40, 20),
        new PolygonNode(new Vector2(-20, -10), new(0, 0), new(20, -10), new(0, 20)),
      ];
      for (var i = 0; i < 5; i++) { shapes[i].MoveTo(30 + i * 60, 50); shapes[i].Body = Body.Dynamic(bounce: 0); }
      scene.Add(shapes);
      scene.OnUpdate(dt => log.Text = string.Join(" ", shapes.Select(shape => Math.Floor(shape.Y / 2.5) * 2.5)));`);
    await player.play(1.5);
    expect(player.getLabelTexts()).toEqual(['0 0 5 20 10']);
  });
});

test.each([
  ['new Node().X = double.NaN;', 'X must be a number'],
  ['new CircleNode(-1);', 'Radius must be a number from 0'],
  ['var a = new Node(); scene.Add(a, a);', 'already been added'],
  ['var a = new Node(); var b = new Node(); a.Add(b); b.Add(a);', 'cannot be added to itself'],
  ['new Node().Add(new CircleNode(1) { Body = Body.Static() });', 'must be added to the scene itself'],
  ['new LabelNode().Body = Body.Static();', 'has no shape for a Body'],
  ['while (true) scene.Add(new Node());', 'at most 10000 nodes'],
  ['var a = new Node(); while (true) { var b = new Node(); a.Add(b); a = b; }', 'at most 64 deep'],
])('%s crashes at its line', async (statement, message) => {
  const { runState } = await runGame(engine, 'Game2D', statement);
  expect(runState).toMatchObject({
    state: 'crashed',
    line: BODY_LINE,
    error: expect.stringContaining(message),
  });
});

test('an exception in an update handler crashes the program', async () => {
  const player = await start('scene.OnUpdate(dt => throw new Exception("in update"));');
  await expect(player.tick()).rejects.toThrow('in update');
});
