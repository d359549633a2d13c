import type { Locator } from '@playwright/test';

/** Holds `target` until `expectEffect` resolves. After a fixed delay, a busy page would see the release before its timer. */
export async function pressUntil(target: Locator, expectEffect: () => Promise<void>) {
  const { mouse } = target.page();
  await target.hover();
  await mouse.down();
  await expectEffect();
  await mouse.up();
}
