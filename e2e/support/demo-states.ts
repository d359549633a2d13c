import type { Page } from '@playwright/test';

import type { DemoStates } from '../../apps/mobile/dev/demo/state';
import { requireAppModule } from './app-module';

export const DEMO_STATES: DemoStates = requireAppModule('dev/demo/states/index').DEMO_STATES;

/** Resolves when the demo state is on screen. */
export async function launchDemoState(page: Page, name: string) {
  await page.goto(`${DEMO_STATES[name].route}?state=${name}`, { waitUntil: 'commit' });
  await page.waitForFunction((expected) => document.documentElement.dataset.state === expected, name);
}
