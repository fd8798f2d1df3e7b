import { defineConfig } from 'vitest/config';

// What phones get: the exported bundles and the generated projects. They need a build of the shop.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    testTimeout: 300_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
  },
});
