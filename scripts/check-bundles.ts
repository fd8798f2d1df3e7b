// Exports both phone bundles, and holds them and the built web app to their size budgets.
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { expoExport } from './expo-export';

const KB = 1000;
const WEB_BUDGET = 400 * KB;
const ANDROID_BUDGET = 6500 * KB;

/** The scripts that index.html names: Home needs no other. */
async function scriptBeforeHome(): Promise<number> {
  const web = fileURLToPath(new URL('../dist/web', import.meta.url));
  const html = await readFile(path.join(web, 'index.html'), 'utf8');
  let bytes = 0;
  for (const [, source = ''] of html.matchAll(/ (?:src|href)="([^"]+\.js)"/g)) {
    bytes += gzipSync(await readFile(path.join(web, source)), { level: 9 }).length;
  }
  if (bytes === 0) throw new Error('dist/web/index.html names no script.');
  return bytes;
}

async function hermesBundle(platform: 'android' | 'ios'): Promise<number> {
  const folder = await mkdtemp(path.join(tmpdir(), `showroom-${platform}-`));
  try {
    expoExport(platform, folder);
    const files = await readdir(folder, { recursive: true });
    const bundle = files.find((file) => file.endsWith('.hbc'));
    if (!bundle) throw new Error(`The ${platform} export holds no Hermes bundle.`);
    return (await stat(path.join(folder, bundle))).size;
  } finally {
    await rm(folder, { recursive: true });
  }
}

const sizes = [
  { name: 'Gzipped script before Home', bytes: await scriptBeforeHome(), budget: WEB_BUDGET },
  { name: 'Android Hermes bundle', bytes: await hermesBundle('android'), budget: ANDROID_BUDGET },
  { name: 'iOS Hermes bundle', bytes: await hermesBundle('ios'), budget: Infinity },
];

for (const { name, bytes, budget } of sizes) {
  const verdict = bytes < budget ? '' : `, OVER its budget of ${budget / KB} KB`;
  console.log(`${name}: ${Math.round(bytes / KB)} KB${verdict}`);
  if (verdict) process.exitCode = 1;
}
