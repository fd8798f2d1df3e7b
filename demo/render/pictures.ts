import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { encode } from 'blurhash';
import sharp from 'sharp';
import type { Shot } from './variant';

const INDEX = 'blurhashes.json';

export const pictureName = ({ variant, scene }: Shot) => `${variant.sku}-${scene}.webp`;

/** The seed may read the folder during a render, and must never see half a file. */
async function writeAtomically(file: string, content: Buffer | string) {
  const draft = `${file}.${process.pid}.tmp`;
  await writeFile(draft, content);
  await rename(draft, file);
}

async function readIndex(folder: string): Promise<Record<string, string>> {
  const file = path.join(folder, INDEX);
  if (!existsSync(file)) return {};
  return JSON.parse(await readFile(file, 'utf8')) as Record<string, string>;
}

async function blurhashOf(image: Buffer): Promise<string> {
  const pixels = await sharp(image).resize(32, 24).ensureAlpha().raw().toBuffer();
  return encode(new Uint8ClampedArray(pixels), 32, 24, 4, 3);
}

/** A picture is finished once it is both on disk and in the index. */
export async function finishedPictures(folder: string): Promise<Set<string>> {
  const names = Object.keys(await readIndex(folder));
  return new Set(names.filter((name) => existsSync(path.join(folder, name))));
}

export async function savePicture(folder: string, name: string, png: Buffer) {
  const webp = await sharp(png)
    .removeAlpha()
    .webp({ quality: 80, smartSubsample: true })
    .toBuffer();
  await writeAtomically(path.join(folder, name), webp);

  const blurhash = await blurhashOf(webp);
  const entries = Object.entries({ ...(await readIndex(folder)), [name]: blurhash });
  const index = Object.fromEntries(entries.sort(([a], [b]) => a.localeCompare(b)));
  await writeAtomically(path.join(folder, INDEX), `${JSON.stringify(index, null, 2)}\n`);
}
