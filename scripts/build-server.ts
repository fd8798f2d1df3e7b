import { existsSync, writeFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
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
  // Flattens `...{ a, b }`, which V8 would build and then copy field by field.
  minifySyntax: true,
  external: Object.keys(root.dependencies),
  // Bundled CommonJS packages still call require() for Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url); const __filename = import.meta.filename;",
  },
  logLevel: 'warning',
});

// Making an empty PGlite takes 3 seconds and 800 MB, so it is made here and copied at first start.
const EMPTY_DATABASE = 'dist/server/empty-database.tgz';
if (!existsSync(EMPTY_DATABASE)) {
  const client = await PGlite.create({ initDbStartParams: ['-c', 'shared_buffers=16MB'] });
  const dump = await client.dumpDataDir('gzip');
  await client.close();
  writeFileSync(EMPTY_DATABASE, Buffer.from(await dump.arrayBuffer()));
}
