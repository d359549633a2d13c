import { test } from '../support/app';
import { DEMO_STATES, launchDemoState } from '../support/demo-states';
import { captureScreenshots } from '../support/screenshots';

for (const [name, state] of Object.entries(DEMO_STATES)) {
  test(`state ${name}`, async ({ page }) => {
    if (state.layout === 'wide') await page.setViewportSize({ width: 1180, height: 820 });
    await launchDemoState(page, name);
    await captureScreenshots(page, name, state);
  });
}
