module.exports = {
  preset: 'jest-expo',
  testTimeout: 120_000,
  maxWorkers: '50%',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  modulePathIgnorePatterns: ['<rootDir>/dev/(dist|public)/'],
};
