import type { Page } from '@playwright/test';

import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import { openSeededProject } from './support/projects';
import { getScene, openExample, playFullScreen } from './support/scene';

// Headless Chromium draws in software, so the cost of these tests grows with the window.
test.use({ viewport: { width: 320, height: 568 } });

const createGame = (framework: string, body: string) => ({
  files: {
    'Main.csx': `#r "Twosharp.${framework}"
using Twosharp.${framework}; using Twosharp.Scenes; using Twosharp.UI;
${body}`,
  },
});

const PADDLE_GAME = createGame(
  'Game2D',
  `var color = Colors.Red;
var scene = new Scene(100, 100) { Background = Colors.Black };
var paddle = new RectangleNode(20, 20, color) { X = 50, Y = 50 };
var label = new LabelNode("ready", 5) { X = 50, Y = 90 };
scene.Add(paddle, label);
scene.OnTouchDown(touch => label.Text = $"{scene.Touches.Length} fingers");
scene.OnTouchMove(touch => paddle.X = touch.X);
scene.OnKeyDown(key => label.Text = $"{key}");
paddle.OnTap(() => label.Text = "tapped");
scene.Show();`,
);

const RED = [229, 72, 77];
const BLUE = [47, 123, 245];
const BLACK = [0, 0, 0];

async function dispatchTouches(page: Page, steps: [type: string, points: { x: number; y: number }[]][]) {
  const session = await page.context().newCDPSession(page);
  for (const [type, points] of steps) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

test('a 2D game is steered by touch and keys, and survives the death of its page', async ({ page }) => {
  await openSeededProject(page, PADDLE_GAME);
  const scene = await playFullScreen(page);
  await expect.poll(() => scene.getColor(0.5, 0.5)).toEqual(RED);

  const start = await scene.getPoint(0.5, 0.5);
  const end = await scene.getPoint(0.2, 0.5);
  await dispatchTouches(page, [
    ['touchStart', [start]],
    ['touchMove', [end]],
    ['touchStart', [end, start]],
    ['touchEnd', []],
  ]);
  await expect(scene.labels).toHaveText('2 fingers');
  await expect.poll(() => scene.getColor(0.2, 0.5)).toEqual(RED);
  expect(await scene.getColor(0.5, 0.5)).toEqual(BLACK);

  await page.touchscreen.tap(end.x, end.y);
  await expect(scene.labels).toHaveText('tapped');
  await page.keyboard.press('ArrowLeft');
  await expect(scene.labels).toHaveText('Left');

  await scene.canvas.evaluate((canvas) => (canvas.dataset.isOld = 'true'));
  await scene.view.getByTestId('scene-page').dispatchEvent('terminated');
  await expect(scene.canvas).not.toHaveAttribute('data-is-old');
  await expect.poll(() => scene.getColor(0.2, 0.5)).toEqual(RED);
});

test('editing a constant restarts the game on the same canvas', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openSeededProject(page, PADDLE_GAME);
  const scene = getScene(page);
  await scene.waitUntilDrawn();
  await expect.poll(() => scene.getColor(0.5, 0.5)).toEqual(RED);
  await scene.canvas.evaluate((canvas) => (canvas.dataset.isOriginal = 'true'));

  const editor = getEditor(page);
  await editor.setText(PADDLE_GAME.files['Main.csx'].replace('Colors.Red', 'Colors.Blue'));
  await expect.poll(() => scene.getColor(0.5, 0.5)).toEqual(BLUE);
  await expect(scene.canvas).toHaveAttribute('data-is-original');
});

test('a 3D object in a layout is picked by touch, also after the graphics context is lost', async ({
  page,
}) => {
  await openSeededProject(
    page,
    createGame(
      'Game3D',
      `var scene = new Scene { Background = Colors.Black };
var label = new Label("Nothing picked");
scene.Camera.MoveTo(0, 0, 10);
scene.Add(new BoxNode(2, 2, 2) { Name = "box", X = -2 }, new SphereNode(1) { Name = "ball", X = 2 });
scene.OnTap(touch => label.Text = $"{touch.Node?.Name ?? "sky"} {touch.Point.Z > 0.5}");
App.Show(new VerticalStackLayout(label, scene.View));`,
    ),
  );
  const scene = await playFullScreen(page);
  await scene.tap(0.25, 0.5);
  await expect(page.getByText('box True')).toBeVisible();

  await scene.canvas.evaluate((canvas: HTMLCanvasElement) => {
    canvas.dataset.isLost = 'true';
    canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext();
  });
  await expect(scene.canvas).not.toHaveAttribute('data-is-lost');
  await expect.poll(async () => (await scene.getColor(0.75, 0.5))[0]).toBeGreaterThan(100);
  await scene.tap(0.75, 0.5);
  await expect(page.getByText('ball True')).toBeVisible();
});

test('an example opens as a copy, and plays', async ({ page }) => {
  await page.goto('/');
  await page
    .getByRole('button', { name: /examples/i })
    .first()
    .click();
  await openExample(page, 'brick-breaker');
  const scene = await playFullScreen(page);
  await expect(scene.labels).toHaveText('Touch to play');
  await scene.tap(0.5, 0.7);
  await expect(scene.labels).toHaveText(/Score [1-9]|You scored [1-9]/);
});
