import { captureScreenshots, expect, test } from '../support/app';
import {
  answerPermission,
  createExampleSeed,
  createFrameworkSeed,
  dragAcross,
  playProject,
} from '../support/play';
import { openSeededProject } from '../support/projects';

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

test('play controls, the console drawer, a dialog and a crash', async ({ page }) => {
  const view = await playProject(
    page,
    createFrameworkSeed(`
      Console.WriteLine("Ready.");
      var picture = new Image(new Bitmap(64, 32, (x, y) => Color.FromHsl(x * 5, 0.7, 0.3 + y / 80.0))) { Height = 80, CornerRadius = 14, Aspect = Aspect.AspectFill };
      var chips = new HorizontalStackLayout([.. Enumerable.Range(1, 9).Select(number => new Button($"Chip {number}") { Style = ButtonStyle.Secondary })]);
      App.Show(new VerticalStackLayout(
        picture, new Entry("Your name"), new Picker("Apple", "Pear"), new ScrollView(chips) { IsHorizontal = true },
        new Card(new Switch("Sound") { IsToggled = true }, new CheckBox("Remember me"), new Slider(0, 10, 3),
          new HorizontalStackLayout(new Label("Copies") { Grow = 1 }, new Stepper(1, 9, 2)), new ProgressBar { Progress = 0.4 }),
        new Grid(3, new Button("Ask", async () => await App.DisplayAlertAsync("Delete it?", "This cannot be undone.", "Delete", "Keep")),
          new Button("Crash", () => throw new InvalidOperationException("The list is empty.")) { Style = ButtonStyle.Plain },
          new Button("Off") { IsEnabled = false })));`),
  );
  await expect(view.getByText('Copies')).toBeVisible();
  await captureScreenshots(page, 'play-controls');
  await view.getByRole('button', { name: 'Ask' }).click();
  await captureScreenshots(page, 'play-dialog');
  await view.getByRole('button', { name: 'Keep' }).click();
  await view.getByRole('button', { name: 'Crash' }).click();
  await page.getByTestId('run-console-capsule').click();
  await captureScreenshots(page, 'play-crash-and-console');
});

test('play the program card and previews in Watch', async ({ page }) => {
  await openSeededProject(page, createExampleSeed('ui/04-drawing-pad.csx'));
  await expect(page.getByTestId('program-view')).toContainText('Sketch');
  await page.getByRole('textbox', { name: /expression/i }).fill('new Plot().AddFunction(Math.Sin, 0, 9)');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('img', { name: 'Preview' })).toBeAttached();
  await captureScreenshots(page, 'play-in-watch');
});

test('play permission prompt and settings', async ({ page }) => {
  await playProject(page, createExampleSeed('sensors/02-step-counter.csx'));
  await expect(page.getByTestId('permission-card')).toBeVisible();
  await captureScreenshots(page, 'permission-card');
  await answerPermission(page, 'Don’t allow');
  await page.getByTestId('run-console-capsule').click();
  await captureScreenshots(page, 'permission-denied');
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await captureScreenshots(page, 'permission-sheet');
});

const programsWithoutView = {
  console: [
    'Console.WriteLine("I am thinking of a number.");\nConsole.Write("Your guess: ");\nConsole.ReadLine();',
    'Your guess',
  ],
  empty: ['var answer = 42;', 'Nothing to show yet'],
  'build-error': ['var answer = 42 +', 'The code has an error'],
  'refused-view': [
    'View view = new Label(); for (var depth = 0; depth < 60; depth++) view = new Card(view); App.Show(view);',
    'can’t be shown',
  ],
};

for (const [name, [code, expectedText]] of Object.entries(programsWithoutView)) {
  test(`play ${name}`, async ({ page }) => {
    await playProject(page, createFrameworkSeed(code));
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreenshots(page, `play-${name}`);
  });
}
