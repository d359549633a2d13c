import { captureScreenshots, expect, test } from '../support/app';
import { getEditor } from '../support/editor';
import { openSeededProject } from '../support/projects';
import { getWatch } from '../support/watch';

const SCRIPT = `record Planet(string Name, double Mass);
class Account(string owner) {
  decimal balance = 120;
  public bool IsRich => balance > 1000;
  public override string ToString() => owner;
  public decimal Deposit(decimal amount,
    string note = "") => balance += amount;
}
var account = new Account("Ada");
var rain = new[] { 4, 9, 2, 7, 12, 5 };
Planet[] planets =
  [new("Earth", 1), new("Mars", 0.107)];
Console.WriteLine("Ready");`;

test('Watch', async ({ page }) => {
  await openSeededProject(page, { name: 'Bank', files: { 'Main.csx': SCRIPT } });
  await getEditor(page).expectRunState('Running');
  const watch = getWatch(page);
  await watch.open();
  await captureScreenshots(page, 'watch-empty');

  for (const expression of ['account', 'rain', 'planets', 'System.Drawing.Color.Tomato', 'acount'])
    await watch.add(expression);
  await expect(watch.entries.last().getByRole('alert')).toBeVisible();
  await captureScreenshots(page, 'watch-previews');

  await watch.press('New instance');
  await expect(watch.panel.getByText('Choose a type')).toBeVisible();
  await captureScreenshots(page, 'watch-types');

  await watch.press('Previous page');
  await watch.press('Call method');
  await watch.press(/^account/);
  await watch.press(/^decimal Deposit/);
  await watch.press('Call');
  await captureScreenshots(page, 'watch-arguments');

  await watch.fillArgument('amount', '30');
  await watch.press('Call');
  await expect(watch.getRow('private balance = 150, changed')).toBeAttached();
  await getEditor(page).type('oops ');
  await expect(page.getByTestId('program-card')).toContainText('stale');
  await page.getByTestId('program-card').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'watch-stale');
});
