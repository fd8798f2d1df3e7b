import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/src/**/*.test.ts'],
    globalSetup: 'server/src/__tests__/template.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
