const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  testTimeout: 120_000,
  maxWorkers: 2,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // @exodus/bytes is published as ES modules only.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@exodus|')),
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  modulePathIgnorePatterns: ['<rootDir>/dev/(dist|public)/'],
};
