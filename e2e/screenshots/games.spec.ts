import { expect, test } from '../support/app';
import { answerPermission, createExampleSeed, dragAcross, playProject } from '../support/play';
import { getScene } from '../support/scene';
import { captureScreenshots } from '../support/screenshots';

const examples = {
  '01-first-sprite.csx': (scene) => scene.tap(0.56, 0.46),
  '02-ball-pit.fsx': (scene) => scene.view.page().waitForTimeout(8000),
  '03-brick-breaker.csx': async (scene) => {
    await scene.tap(0.5, 0.7);
    await expect(scene.labels).toHaveText(/[1-9]/);
  },
  '04-flappy-flight.fsx': async (scene) => {
    // Flapping without a rest ends at the first pipe.
    while (!(await scene.labels.textContent()).includes('retry')) {
      await scene.tap(0.5, 0.5);
      await scene.view.page().waitForTimeout(450);
    }
  },
  '05-tilt-maze.csx': async (scene) => {
    const page = scene.view.page();
    await answerPermission(page, 'Allow');
    await page.getByTestId('simulated-tilt').click({ position: { x: 60, y: 60 } });
    await page.waitForTimeout(2000);
  },
  '06-shape-picker.csx': async (scene) => {
    await scene.tap(0.5, 0.5);
    await expect(scene.view.page().getByText("That's a ball")).toBeVisible();
  },
  '07-solar-system.fsx': (scene) =>
    dragAcross(scene.view, [
      [0.5, 0.5],
      [0.6, 0.47],
    ]),
  '08-tower.csx': (scene) => scene.tap(0.5, 0.45),
  '09-island.csx': (scene) => scene.tap(0.5, 0.56),
};

for (const [fileName, interact] of Object.entries(examples)) {
  test(`play games/${fileName}`, async ({ page }) => {
    await playProject(page, createExampleSeed(`games/${fileName}`));
    const scene = getScene(page);
    await scene.waitUntilDrawn();
    await interact(scene);
    await captureScreenshots(page, `play-${fileName.replace(/^\d+-|\.\w+$/g, '')}`);
  });
}
