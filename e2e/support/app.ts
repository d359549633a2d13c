import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error in the app or a request to another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack || String(error)));
    page.on('request', (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(baseURL))
        faults.push(`Requested ${request.url()}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
