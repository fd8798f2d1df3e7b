// Builds the web app into dist/web, or the folder given, with compressed copies for the server.
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import esbuild from 'esbuild';
import sharp from 'sharp';
import { build } from 'vite';

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

const app = fileURLToPath(new URL('../app', import.meta.url));
const folder = path.resolve(process.argv[2] ?? path.join(app, '../dist/web'));

/** Stores what a buyer needs. A file with no revision has a hash in its name. */
async function buildServiceWorker() {
  const assets = await readdir(path.join(folder, 'assets'));
  const page = await readFile(path.join(folder, 'index.html'));
  const files = [
    { url: '/index.html', revision: createHash('sha256').update(page).digest('hex') },
    ...assets
      .filter((name) => !name.startsWith('staffScreens-'))
      .map((name) => ({ url: `/assets/${name}`, revision: null })),
  ];
  await esbuild.build({
    entryPoints: [path.join(app, 'service-worker.ts')],
    outdir: folder,
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { BUILD_FILES: JSON.stringify(files) },
  });
}

async function writeCompressedCopies(file: string) {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await gzip(content, { level: 9 }));
  await writeFile(`${file}.br`, await brotli(content));
}

// Vite would otherwise follow the shell's setting, and bundle React's development build.
process.env.NODE_ENV = 'production';
await build({ root: app, build: { outDir: folder, emptyOutDir: true } });
await buildServiceWorker();
await sharp(path.join(app, 'assets/icon.png')).resize(48).toFile(path.join(folder, 'favicon.png'));

const files = await readdir(folder, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|css|html)$/.test(file))
    .map((file) => writeCompressedCopies(path.join(folder, file))),
);
