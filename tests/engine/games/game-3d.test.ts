import { expect, test } from 'vitest';

import { createSharedEngine } from '../support';
import { BODY_LINE, runGame, startGame } from './start-game';

const engine = createSharedEngine();
const start = (body: string) => startGame(engine, 'Game3D', body);
const FLOOR = 'var floor = new BoxNode(20, 1, 20) { Name = "floor", Y = -0.5, Body = Body.Static() };';

test('angles survive a conversion to a quaternion, and a child turns with its parent', async () => {
  const { output } = await runGame(
    engine,
    'Game3D',
    `var source = new Node(); source.RotateTo(20, 130, -40);
    var copy = new Node { Orientation = source.Orientation };
    Console.WriteLine($"{copy.RotationX:F1} {copy.RotationY:F1} {copy.RotationZ:F1}");
    var parent = new Node { RotationY = 90, Scale = 2, X = 1, Y = 5 }; var child = new Node { X = 1 };
    parent.Add(child);
    Console.Write($"{child.WorldPosition:F1}");`,
  );
  expect(output).toBe('20.0 130.0 -40.0\n<1.0, 5.0, -2.0>');
});

test('each shape falls and rests on the floor at its own height', async () => {
  const player = await start(`${FLOOR} scene.Add(floor);
    ShapeNode[] shapes = [new SphereNode(0.4), new CylinderNode(0.5, 1.2), new ConeNode(1, 2), new TorusNode(1, 0.2) { Scale = 1.5 }];
    for (var i = 0; i < 4; i++) { shapes[i].MoveTo(i * 4 - 6, 1.5, 0); shapes[i].Body = Body.Dynamic(); }
    scene.Add(shapes);`);
  await player.play(2);
  const heights = ['sphere', 'cylinder', 'cone', 'torus'].map(
    (kind) => player.findNodes(kind)[0].position[1],
  );
  expect(heights).toEqual([0.4, 0.6, 0.5, 0.3].map((height) => expect.closeTo(height, 1)));
});

test('both nodes hear of a contact once, and may remove each other', async () => {
  const player = await start(`${FLOOR}
    var ball = new SphereNode { Name = "ball", Y = 1, Body = Body.Dynamic() };
    var counter = new Node(); scene.Add(floor, ball, counter);
    ball.OnContact(other => { counter.X++; other.Remove(); });
    floor.OnContact(other => counter.Y += other == ball ? 1 : 100);`);
  await player.play(1.5);
  expect(player.findNodes('group').at(-1).position).toEqual([1, 1, 0]);
  expect(player.findNodes('sphere')[0].position[1]).toBeLessThan(-1);
});

test.each(['floor.Remove()', 'floor.X = 50'])('a sleeping body falls after %s', async (statement) => {
  const player = await start(`${FLOOR}
    scene.Add(floor, new CylinderNode { Y = 0.5, Body = Body.Dynamic() });
    scene.After(3, () => ${statement});`);
  await player.play(2.9);
  expect(player.frame.values).toBeUndefined();
  await player.play(1);
  expect(player.findNodes('cylinder')[0].position[1]).toBeLessThan(-1);
});

test('an impulse moves a body by its mass, and a kinematic body keeps its velocity', async () => {
  const player = await start(`scene.Gravity = Vector3.Zero;
    var ball = new SphereNode { Body = Body.Dynamic() };
    ball.Body.Mass = 4; ball.Body.CanRotate = false; ball.Body.ApplyImpulse(8, 0, 0);
    var lift = new BoxNode { Z = 5, Body = Body.Kinematic() }; lift.Body.VelocityY = 3;
    scene.Add(ball, lift);`);
  await player.play(1);
  expect(player.findNodes('sphere')[0].position[0]).toBeCloseTo(2, 1);
  expect(player.findNodes('box')[0].position[1]).toBeCloseTo(3, 1);
});

test('a painted terrain reaches the renderer, and a mesh body lands on it', async () => {
  const player = await start(`
    var land = MeshNode.FromHeights(8, 4, (x, z) => 2);
    land.Paint(point => point.X < 0 ? Colors.Black : Colors.White);
    land.Body = Body.Static();
    var pyramid = new MeshNode(
      [new(0, 1, 0), new(1, -0.3f, 0), new(-0.5f, -0.3f, 0.9f), new(-0.5f, -0.3f, -0.9f)],
      [0, 2, 1, 0, 3, 2, 0, 1, 3, 1, 2, 3]) { Y = 3, Body = Body.Dynamic() };
    scene.Add(land, pyramid);`);
  const [land, pyramid] = player.findNodes('mesh');
  expect([...land.geometry.vertices.slice(0, 6)]).toEqual([-4, 2, -4, -2, 2, -4]);
  expect([...land.geometry.colors.slice(3, 9)]).toEqual([0, 0, 0, 255, 255, 255]);
  await player.play(1.5);
  expect(pyramid.position[1]).toBeCloseTo(2.3, 1);
});

test('lights, materials and the camera reach the renderer', async () => {
  const player = await start(`scene.Camera.LookAt(1, 2, 3);
    scene.Add(new SpotLight(2) { Angle = 30 }, new BoxNode(1, 2, 3) { Material = new(Texture.Crate, glow: 0.5) });`);
  expect(player.frame).toMatchObject({
    textures: ['crate'],
    nodes: [
      { kind: 'group' },
      { lightType: 'spot', intensity: 2, angle: 30, castsShadows: true },
      { size: [1, 2, 3], material: { textureId: 0, glow: 0.5 } },
      { kind: 'camera3d', target: [1, 2, 3] },
    ],
  });
});

test.each([
  ['new BoxNode(0);', 'width must be a number from 0.001'],
  ['new MeshNode([Vector3.Zero, Vector3.UnitX, Vector3.UnitY], [0, 1, 3]);', 'Each index must be'],
  ['MeshNode.FromHeights(1, 2, (x, z) => 1 / x);', 'Each vertex must be'],
  ['new PointLight().Body = Body.Static();', 'has no shape for a Body'],
])('%s crashes at its line', async (statement, message) => {
  const { runState } = await runGame(engine, 'Game3D', statement);
  expect(runState).toMatchObject({
    state: 'crashed',
    line: BODY_LINE,
    error: expect.stringContaining(message),
  });
});
