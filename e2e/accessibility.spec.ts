import { findAccessibilityFaults } from './support/accessibility';
import { expect, test } from './support/app';
import { launchDemoState } from './support/demo-states';

// Together these show every screen and every shared control. `npm run screenshots` checks all states, at four widths.
const STATE_NAMES = [
  'home-damaged',
  'home-delete',
  'new-project',
  'examples',
  'settings',
  'project',
  'import-destination',
  'editor-errors',
  'editor-find',
  'editor-menu',
  'watch',
  'docs-chapter',
  'guide',
  'run-controls',
];

for (const name of STATE_NAMES) {
  test(`every control of ${name} has a name, a role and a target of 44 points`, async ({ page }) => {
    await launchDemoState(page, name);
    expect(await findAccessibilityFaults(page)).toEqual([]);
  });
}

test('the accessibility check reports each kind of fault', async ({ page }) => {
  await page.setContent(
    '<button style="width: 44px; height: 44px"></button><div tabindex="0">Open</div><button>Small</button>',
  );
  expect(await findAccessibilityFaults(page)).toEqual([
    expect.stringMatching(/^No name: <button/),
    expect.stringMatching(/^No role: .*Open/),
    expect.stringMatching(/^Target of .*Small/),
  ]);
});
