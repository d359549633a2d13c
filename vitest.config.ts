import { defineConfig } from 'vitest/config';

// These suites start real .NET runtimes, browsers or bundlers, each of which occupies a core.
const slowSuite = { testTimeout: 120_000, hookTimeout: 300_000 };

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      { test: { name: 'unit', include: ['{packages,scripts}/**/*.test.ts'], testTimeout: 30_000 } },
      { test: { name: 'engine', include: ['tests/engine/**/*.test.ts'], ...slowSuite } },
      {
        test: {
          name: 'webkit',
          include: ['tests/webkit/**/*.test.ts'],
          fileParallelism: false,
          ...slowSuite,
        },
      },
      { test: { name: 'native', include: ['tests/native/**/*.test.ts'], ...slowSuite } },
    ],
  },
});
