import { build } from 'esbuild';
import root from '../package.json' with { type: 'json' };

// One bundle starts in a fraction of the time of a thousand modules. Only the root's own
// dependencies stay outside it: they load native code or WebAssembly from their folders.
await build({
  entryPoints: ['server/src/cli/main.ts'],
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(root.dependencies),
  // Bundled CommonJS packages still call require() for Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
