import { defineConfig } from 'vitest/config';

// These tests run the built command as real processes. They need PostgreSQL's programs, Kannel,
// kannel-extras, nginx and openssl installed, and start their own of each on loopback.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    maxWorkers: 2,
    expect: { poll: { timeout: 60_000, interval: 100 } },
  },
});
