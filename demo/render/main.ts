import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { readShots } from './catalogue';
import { openStudio } from './chromium';
import { finishedPictures, pictureName, savePicture } from './pictures';
import { writeMissingQrCodes } from './qrCodes';
import type { Shot } from './variant';

const here = path.dirname(fileURLToPath(import.meta.url));
const folder = path.join(here, '..', 'pictures');

/** With no prefixes, picks what is missing; otherwise every picture whose name starts with one. */
async function chooseShots(shots: Shot[], prefixes: string[]): Promise<Shot[]> {
  if (prefixes.length === 0) {
    const finished = await finishedPictures(folder);
    return shots.filter((shot) => !finished.has(pictureName(shot)));
  }
  const chosen = prefixes.flatMap((prefix) => {
    const matches = shots.filter((shot) => pictureName(shot).startsWith(prefix));
    if (matches.length === 0) throw new Error(`No picture's name starts with "${prefix}".`);
    return matches;
  });
  return [...new Set(chosen)];
}

async function render(shots: Shot[]) {
  const studio = await openStudio(path.join(here, 'browser', 'entry.ts'));
  try {
    for (const [index, shot] of shots.entries()) {
      const started = performance.now();
      await savePicture(folder, pictureName(shot), await studio.photograph(shot));
      const seconds = ((performance.now() - started) / 1000).toFixed(1);
      console.log(`${index + 1}/${shots.length} ${pictureName(shot)} ${seconds} s`);
    }
  } finally {
    await studio.close();
  }
}

await mkdir(folder, { recursive: true });
await writeMissingQrCodes(folder);
const catalogue = await readShots(path.join(here, '..', 'catalogue.csv'));
const shots = await chooseShots(catalogue, process.argv.slice(2));
if (shots.length > 0) await render(shots);
else console.log('Every picture is already there.');
