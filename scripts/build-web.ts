// Builds the web app into dist/web, or the folder given, with compressed copies for the server.
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import esbuild from 'esbuild';
import sharp from 'sharp';
import { build, type Rolldown } from 'vite';

import { checkTexts, screenChunks } from './web-chunks';

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

const app = fileURLToPath(new URL('../app', import.meta.url));
const folder = path.resolve(process.argv[2] ?? path.join(app, '../dist/web'));

const forBrowsers = { bundle: true, minify: true, target: 'es2020' };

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
    ...forBrowsers,
    define: { BUILD_FILES: JSON.stringify(files) },
  });
}

/** `pages.mjs` is for the server, which has it write each page. */
async function buildPageRenderer(screens: Map<string, Rolldown.OutputChunk[]>) {
  const { metafile } = await esbuild.build({
    ...forBrowsers,
    entryPoints: [path.join(app, 'src/firstView/payScript.ts')],
    outdir: path.join(folder, 'assets'),
    entryNames: '[name]-[hash]',
    charset: 'utf8',
    metafile: true,
  });
  const payScript = `/assets/${path.basename(String(Object.keys(metafile.outputs)[0]))}`;
  const page = await readFile(path.join(folder, 'index.html'), 'utf8');
  const scripts = [...screens].map(([name, chunks]) => [
    name,
    chunks.map(({ fileName }) => `/${fileName}`).filter((file) => !page.includes(file)),
  ]);
  await esbuild.build({
    entryPoints: [path.join(app, 'src/firstView/renderPage.ts')],
    outfile: path.join(folder, 'pages.mjs'),
    bundle: true,
    format: 'esm',
    define: { BUILD: JSON.stringify({ page, payScript, scripts: Object.fromEntries(scripts) }) },
  });
}

async function writeCompressedCopies(file: string) {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await gzip(content, { level: 9 }));
  await writeFile(`${file}.br`, await brotli(content));
}

// Vite would otherwise follow the shell's setting, and bundle React's development build.
process.env.NODE_ENV = 'production';
const built = await build({ root: app, build: { outDir: folder, emptyOutDir: true } });
const { output } = built as Rolldown.RolldownOutput;
const screens = screenChunks(output.filter((file) => file.type === 'chunk'));
screens.forEach((chunks, name) => checkTexts(name, chunks));
await buildPageRenderer(screens);
await buildServiceWorker();
await sharp(path.join(app, 'assets/icon.png')).resize(48).toFile(path.join(folder, 'favicon.png'));

const files = await readdir(folder, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|css|html)$/.test(file))
    .map((file) => writeCompressedCopies(path.join(folder, file))),
);
