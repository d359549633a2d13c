import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import { openSeededProject } from './support/projects';

const GUESSING_GAME = `var secret = 7;
while (true) {
  Console.Write("Guess: ");
  var guess = int.Parse(Console.ReadLine());
  if (guess == secret) break;
  Console.WriteLine(guess < secret ? "Higher" : "Lower");
}
Console.WriteLine("Right!");`;

test('a guessing game is playable, and its input is reused after an edit until it is cleared', async ({
  page,
}) => {
  await openSeededProject(page, { files: { 'Main.csx': GUESSING_GAME } });
  const output = page.getByTestId('console-output');
  const input = page.getByRole('textbox', { name: 'Console input' });
  await input.fill('3');
  await input.press('Enter');
  await expect(output).toHaveText('Guess: 3\nHigher\nGuess: ');
  await input.fill('7');
  await input.press('Enter');
  await expect(output).toHaveText('Guess: 3\nHigher\nGuess: 7\nRight!');

  await getEditor(page).setText(GUESSING_GAME.replace('Right!', 'Yes!'));
  await expect(output).toHaveText('Guess: 3\nHigher\nGuess: 7\nYes!');

  await page.getByRole('button', { name: 'Clear input' }).click();
  await expect(output).toHaveText('Guess: ');
});

test('End input finishes a loop that reads every line', async ({ page }) => {
  await openSeededProject(page, {
    files: { 'Main.csx': 'Console.Write(Console.In.ReadToEnd().ToUpper());' },
  });
  await page.getByRole('textbox', { name: 'Console input' }).fill('abc');
  await page.getByRole('button', { name: 'Send input' }).click();
  await page.getByRole('button', { name: 'End input', exact: true }).click();
  await expect(page.getByTestId('console-output')).toHaveText('abc\nEnd of input\nABC');
});

test('a console game redraws in place, and follows the arrow keys', async ({ page }) => {
  const game = String.raw`Console.Write("top\n\nbottom");
var column = 0;
while (true) {
  if (Console.KeyAvailable && Console.ReadKey(true).Key == ConsoleKey.RightArrow) column++;
  Console.SetCursorPosition(column, 1);
  Console.Write(".@");
  Thread.Sleep(50);
}`;
  await openSeededProject(page, { files: { 'Main.csx': game } });
  await page.getByRole('button', { name: 'Right arrow key' }).click();
  await expect(page.getByTestId('console-output')).toHaveText('top\n..@\nbottom');
});

test('a paused program can run without the time limit, and be stopped', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.csx': 'while (true) { }' } });
  await page.getByRole('button', { name: 'Run without time limit' }).click();
  await page.getByTestId('run-banner').getByRole('button', { name: 'Stop' }).click();
  await getEditor(page).expectRunState('Stopped');
});

test('a project that was open when the app died opens without running', async ({ page }) => {
  await openSeededProject(page, { files: { 'Main.csx': 'var x = 5;' } }, '?engine=canned');
  await getEditor(page).expectRunState('Running');
  // A second tab starts on the same storage while the first has had no chance to save.
  const nextLaunch = await page.context().newPage();
  await nextLaunch.goto(page.url());
  await expect(nextLaunch.getByTestId('run-banner')).toContainText('closed unexpectedly');
  await getEditor(nextLaunch).expectRunState('Not running');
  await nextLaunch.getByTestId('run-banner').getByRole('button', { name: 'Run' }).click();
  await getEditor(nextLaunch).expectRunState('Running');
});
