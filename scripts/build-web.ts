// Builds the web app into dist/web, or the folder given, with compressed copies for the server.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { expoExport } from './expo-export';

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

async function writeCompressedCopies(file: string) {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await gzip(content, { level: 9 }));
  await writeFile(`${file}.br`, await brotli(content));
}

const folder = path.resolve(
  process.argv[2] ?? fileURLToPath(new URL('../dist/web', import.meta.url)),
);
expoExport('web', folder);

const files = await readdir(folder, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|css|html|ttf)$/.test(file))
    .map((file) => writeCompressedCopies(path.join(folder, file))),
);
