const { setupFiles, transform, transformIgnorePatterns } = require('./jest.config');

// The app's native code against the built shop, once for each system.
module.exports = {
  globalSetup: '<rootDir>/journeys/support/startShop.js',
  globalTeardown: '<rootDir>/journeys/support/stopShop.js',
  maxWorkers: 2,
  // The first launch on each system pays for compiling the app.
  testTimeout: 300_000,
  projects: ['android', 'ios'].map((system) => ({
    setupFiles,
    transform,
    transformIgnorePatterns,
    preset: `jest-expo/${system}`,
    roots: ['<rootDir>/journeys'],
    testMatch: ['**/*.test.ts'],
    testEnvironment: '<rootDir>/journeys/support/environment.js',
  })),
};
