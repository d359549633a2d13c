import type { Page } from '@playwright/test';

/** Drives the Watch panel. */
export function getWatch(page: Page) {
  const panel = page.getByTestId('watch-panel');
  const press = (name: string | RegExp) => panel.getByRole('button', { name, exact: true }).click();
  const field = panel.getByRole('textbox', { name: 'Watch expression' });
  return {
    panel,
    field,
    press,
    entries: panel.getByTestId('watch-entry'),
    /** A wide window shows the panel from the start. */
    async open() {
      const toggle = page.getByRole('button', { name: 'Watch', exact: true });
      await toggle.waitFor();
      if (!(await panel.isVisible())) await toggle.click();
    },
    getRow: (label: string | RegExp) => panel.getByLabel(label, { exact: true }),
    fillArgument: (name: string, text: string) =>
      panel.getByRole('textbox', { name: `${name} (` }).fill(text),
    async add(expression: string) {
      await field.fill(expression);
      await field.press('Enter');
    },
  };
}
