import { expect, test } from '../support/app';
import { answerPermission, createExampleSeed, dragAcross, playProject } from '../support/play';
import { captureScreenshots } from '../support/screenshots';

const examples = {
  'ui/01-counter.csx': (view) => view.getByRole('button', { name: '+' }).click(),
  'ui/02-to-do-list.csx': async (view) => {
    await view.getByRole('textbox').fill('Water the plants on the balcony before the weekend');
    await view.getByRole('button', { name: 'Add' }).click();
  },
  'ui/03-calculator.fsx': async (view) => {
    for (const name of '1÷7=') await view.getByRole('button', { name }).click();
  },
  'ui/04-drawing-pad.csx': async (view) => {
    await view.getByRole('button', { name: '#E5484D' }).click();
    const spiral = Array.from({ length: 40 }, (_, step) => [
      0.5 + (step / 110) * Math.cos(step / 3),
      0.5 + (step / 165) * Math.sin(step / 3),
    ]);
    await dragAcross(view.locator('svg'), spiral as [number, number][]);
  },
  'ui/05-native-controls.csx': (view) => view.getByRole('switch').click(),
  'ui/06-turtle-tree.fsx': (view) => view.getByRole('slider').click({ position: { x: 90, y: 22 } }),
  'ui/07-plots.fsx': (view) => expect(view.getByText('A spring')).toBeVisible(),
  'ui/08-mandelbrot.csx': (view) =>
    view
      .getByRole('button')
      .first()
      .click({ position: { x: 165, y: 300 } }),
  'ui/09-focus-timer.fsx': async (view) => {
    await view.getByRole('button', { name: 'Start' }).click();
    await expect(view).not.toContainText('25:00');
  },
  'sensors/01-spirit-level.csx': tiltDevice,
  'sensors/02-step-counter.csx': (view) => answerPermission(view.page(), 'Allow'),
  'sensors/03-compass.fsx': tiltDevice,
};

async function tiltDevice(view) {
  await answerPermission(view.page(), 'Allow');
  await view
    .page()
    .getByTestId('simulated-tilt')
    .click({ position: { x: 50, y: 28 } });
}

for (const [path, interact] of Object.entries(examples)) {
  test(`play ${path}`, async ({ page }) => {
    await interact(await playProject(page, createExampleSeed(path)));
    await captureScreenshots(page, `play-${path.replace(/^.*\/\d+-|\.\w+$/g, '')}`);
  });
}
