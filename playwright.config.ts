import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

// Playwright sets this variable for its workers from the named group in `webServer.wait`.
const baseURL = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 45_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 45_000,
    colorScheme: 'dark',
    hasTouch: true,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'phone', testIgnore: 'screenshots/**' },
    {
      name: 'tablet',
      testIgnore: 'screenshots/**',
      grep: /acceptance \d+:/,
      use: { viewport: { width: 1180, height: 820 } },
    },
    // With reduced motion, a panel jumps to its position instead of springing there.
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.spec.ts',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: baseURL
    ? undefined
    : {
        // Port 0 is any free port.
        command: 'npx tsx scripts/serve-preview.ts 0',
        wait: { stdout: /Twosharp preview: (?<E2E_BASE_URL>\S+)/ },
        timeout: 900_000,
      },
});
