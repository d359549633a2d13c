import { captureScreenshots, expect, test } from '../support/app';
import { openSeededProject } from '../support/projects';

const SCRIPT = `Console.ForegroundColor = ConsoleColor.Green;
Console.WriteLine("Guess my number");
Console.ResetColor();
Console.Error.WriteLine("No cheating");
while (true) {
  Console.Write("> ");
  var guess = Console.ReadLine();
  Console.WriteLine("Higher");
}`;

test('console input', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.csx': SCRIPT } });
  const input = page.getByRole('textbox', { name: 'Console input' });
  await input.fill('12');
  await input.press('Enter');
  await expect(page.getByTestId('console-output')).toContainText('Higher');
  await captureScreenshots(page, 'console-input');
  await page.getByRole('button', { name: 'Hide console' }).click();
  await captureScreenshots(page, 'console-collapsed');
});
