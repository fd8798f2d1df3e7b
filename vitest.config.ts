import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The checkout model runs the app's own stores and services.
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['{domain,server}/src/**/*.test.ts', 'e2e/model/*.test.ts'],
    globalSetup: 'server/src/__tests__/template.ts',
    // Each file compiles PGlite anew, and ends before optimising much of it would pay.
    execArgv: ['--wasm-tiering-budget=100000000'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
