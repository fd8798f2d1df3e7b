const { transform } = require('jest-expo/jest-preset');

// Packages that ship ES modules or Flow only, which Jest has to compile.
const compiled =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@formatjs|lucide';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${compiled}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // The first test of a file pays for compiling React Native.
  testTimeout: 180_000,
};
