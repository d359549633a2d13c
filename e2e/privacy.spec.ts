import { expect, test } from './support/app';
import { getEditor } from './support/editor';
import { answerPermission, createFrameworkSeed } from './support/play';
import { openSeededProject, readStoredFiles } from './support/projects';
import { getWatch } from './support/watch';

test('Settings leads to the privacy policy and back', async ({ page }) => {
  await page.goto('/settings?engine=canned');
  await page.getByRole('button', { name: 'Privacy policy' }).click();
  await expect(page.getByTestId('privacy-screen')).toContainText('steps, distance and heart rate');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('settings-screen')).toBeVisible();
});

test('nothing that a program read from the health store is stored', async ({ page }) => {
  // The marker is assembled at run time, so only a stored result could contain it.
  const resultPattern = /steps=\d+/;
  const id = await openSeededProject(
    page,
    createFrameworkSeed(`var day = DateTime.Today.AddDays(-1);
var report = "steps=" + await Health.GetStepsAsync(day, day.AddDays(1));
Console.WriteLine(report);`),
  );
  const readStoredText = async () => JSON.stringify(await readStoredFiles(page));
  const editor = getEditor(page);
  const watch = getWatch(page);
  await answerPermission(page, 'Allow');
  await expect(page.getByTestId('console')).toContainText(resultPattern);
  await expect(editor.inlineValues.filter({ hasText: resultPattern }).first()).toBeVisible();
  await watch.open();
  await watch.add('report.Trim()');
  await expect(watch.entries).toContainText(resultPattern);

  // Leaving the Editor saves the run. Writes keep their order, so it is over once a later change is stored.
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect.poll(readStoredText).toContain('app/settings.json');
  expect(await readStoredText()).toContain('report.Trim()');
  expect(await readStoredText()).not.toMatch(resultPattern);

  // The same output from a run that reads no health data is stored.
  await page.goto(`/editor/${id}`);
  await expect(page.getByTestId('console')).toContainText(resultPattern);
  await editor.setText('Console.WriteLine("steps=" + 1);');
  await expect.poll(async () => (await readStoredText()).match(/steps=\d+/g)).toEqual(['steps=1']);
});
