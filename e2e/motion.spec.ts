import type { Page } from '@playwright/test';

import { expect, test } from './support/app';
import { launchDemoState } from './support/demo-states';

/** Returns a function that describes each animation, so far, of the elements that match `selector`. */
async function recordAnimations(page: Page, selector: string) {
  const descriptions = await page.evaluateHandle((targetSelector) => {
    const recorded = new Set<string>();
    // A mutation is reported even when a slow frame outlasts the animation, which `animationstart` is not.
    new MutationObserver(() => {
      for (const animation of document.querySelector(targetSelector)?.getAnimations() ?? []) {
        const effect = animation.effect as KeyframeEffect;
        const { opacity, transform } = effect.getKeyframes().at(-1);
        const changes = [opacity && `opacity ${opacity}`, transform].filter(Boolean).join(', ');
        recorded.add(`${effect.getTiming().duration} ms to ${changes}`);
      }
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return recorded;
  }, selector);
  return () => descriptions.evaluate((recorded) => [...recorded]);
}

const EXPECTED_ANIMATIONS = {
  'no-preference': {
    sheet: ['250 ms to opacity 1, translateY(0px)', '150 ms to opacity 0, translateY(40px)'],
    press: ['120 ms to opacity 0.7', '120 ms to scale(0.98)'],
  },
  reduce: { sheet: ['250 ms to opacity 1', '150 ms to opacity 0'], press: ['120 ms to opacity 0.7'] },
};

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test.describe(`with the motion preference ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test('a sheet animates in and out', async ({ page }) => {
      await launchDemoState(page, 'home');
      const getAnimations = await recordAnimations(page, '[role=dialog]');
      await page.getByTestId('new-project').click();
      await page.getByRole('button', { name: 'Close New project' }).click();
      await expect(page.getByTestId('new-project-sheet')).toHaveCount(0);
      expect(await getAnimations()).toEqual(EXPECTED_ANIMATIONS[reducedMotion].sheet);
    });

    test('a button animates to its pressed look', async ({ page }) => {
      await launchDemoState(page, 'home');
      const getAnimations = await recordAnimations(page, '[data-testid=new-project]');
      await page.getByTestId('new-project').hover();
      await page.mouse.down();
      await expect.poll(getAnimations).toEqual(EXPECTED_ANIMATIONS[reducedMotion].press);
    });
  });
}

test('the Watch pane fades out', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await launchDemoState(page, 'watch');
  const getAnimations = await recordAnimations(page, '[data-testid=watch-panel]');
  await page.getByRole('button', { name: 'Close Watch' }).click();
  await expect(page.getByTestId('watch-panel')).toHaveCount(0);
  expect(await getAnimations()).toContain('150 ms to opacity 0');
});

test('a program’s answered dialog fades out', async ({ page }) => {
  await launchDemoState(page, 'run-dialog');
  const getAnimations = await recordAnimations(page, ':has(> [role=alertdialog])');
  await page.getByRole('button', { name: 'Keep' }).click();
  await expect(page.getByText('Delete it?')).toHaveCount(0);
  expect(await getAnimations()).toContain('150 ms to opacity 0');
});

test('a dismissed banner fades out', async ({ page }) => {
  await launchDemoState(page, 'home-damaged');
  const getAnimations = await recordAnimations(page, '[role=alert]');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByTestId('damage-notice')).toHaveCount(0);
  expect(await getAnimations()).toContain('150 ms to opacity 0');
});
