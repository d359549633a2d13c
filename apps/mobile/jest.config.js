const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const CONTRACTS_DIRECTORY = '<rootDir>/test/contracts';

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // These packages are published as ES modules or TypeScript.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@exodus|@kingstinct|'),
  ),
  modulePathIgnorePatterns: ['<rootDir>/dev/(dist|public)/'],
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
      testPathIgnorePatterns: [CONTRACTS_DIRECTORY],
    },
    // The contracts run each platform's own JavaScript, beside the DOM that the stand-ins need.
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: [CONTRACTS_DIRECTORY],
      setupFiles: [...sharedConfig.setupFiles, `${CONTRACTS_DIRECTORY}/setup.ts`],
      testEnvironment: 'jsdom',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    })),
  ],
};
