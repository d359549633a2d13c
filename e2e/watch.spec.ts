import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import { openSeededProject } from './support/projects';
import { getWatch } from './support/watch';

const POINT_CLASSES = [
  ['a C# primary constructor', 'Main.csx', 'class Point(int x, int y);'],
  [
    'explicit C# fields',
    'Main.csx',
    'class Point {\n  public int x, y;\n  public Point(int x, int y) { this.x = x; this.y = y; }\n}',
  ],
  ['an F# class', 'Main.fsx', 'type Point(x: int, y: int) =\n    member _.Sum = x + y'],
];

const COUNTER_SCRIPT = `class Counter {
  int count;
  public int Add(int step = 1) => count += step;
}
var counter = new Counter();
int Twice(int n) {
  var result = n * 2;
  return result;
}
for (var i = 0; i < 9; i++) Twice(i);`;

async function openWatch(page, files) {
  await openSeededProject(page, { files });
  await getEditor(page).expectRunState('Running');
  const watch = getWatch(page);
  await watch.open();
  return watch;
}

for (const [description, path, source] of POINT_CLASSES) {
  test(`acceptance 6: New instance shows x = 1 and y = 2 for ${description}`, async ({ page }) => {
    const watch = await openWatch(page, { [path]: source });
    await watch.press('New instance');
    await watch.press(/^Point/);
    await watch.fillArgument('x', '1');
    await watch.fillArgument('y', '2');
    await watch.press('Create instance');
    await expect(watch.getRow(/^(private )?x = 1$/)).toBeVisible();
    await expect(watch.getRow(/^(private )?y = 2$/)).toBeVisible();
  });
}

test('Call method changes the live object, and the change is marked', async ({ page }) => {
  const watch = await openWatch(page, { 'Main.csx': COUNTER_SCRIPT });
  await watch.field.pressSequentially('coun');
  await watch.press('counter');
  await watch.field.press('Enter');
  await expect(watch.getRow('private count = 0')).toBeVisible();
  await watch.press('Call method');
  await watch.press(/^counter/);
  await watch.fillArgument('step', '20 + 1');
  await watch.press('Call');
  await expect(watch.getRow('private count = 21, changed')).toBeVisible();
});

test('a tapped value becomes an entry, which is still there after reopening', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.csx': 'var total = 6 * 7;' } });
  const watch = getWatch(page);
  await getEditor(page).expectRunState('Running');
  await getEditor(page).inlineValues.click();
  await expect(watch.getRow('42')).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page
    .getByRole('button', { name: /^Sample/ })
    .first()
    .click();
  await watch.open();
  await expect(watch.getRow('42')).toBeVisible();
});

test('resizing the window keeps a half-filled form', async ({ page }) => {
  const watch = await openWatch(page, { 'Main.csx': COUNTER_SCRIPT });
  await watch.press('Call method');
  await watch.press(/^This script/);
  await watch.fillArgument('n', '50');
  await page.setViewportSize({ width: 1024, height: 768 });
  await watch.press('Call');
  await expect(watch.getRow('100')).toBeVisible();
});
