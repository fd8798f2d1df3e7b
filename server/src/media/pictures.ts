import { hash, randomBytes } from 'node:crypto';
import { nearestPictureWidth, PICTURE_WIDTHS } from '@showroom/domain/pictures';
import { DAY } from '@showroom/domain/time';
import { inArray, lte } from 'drizzle-orm';
import { now, nowDate } from '../clock';
import type { Sql } from '../database';
import type { FileStore, Storage } from '../storage';
import type { EncodedPicture } from './encode';
import { media } from './tables';
import { resizeInTurn } from './turns';

// sharp is loaded on first use: it would add to every start.
const encoder = () => import('./encode');

export const fileName = (key: string, width?: number, framed = false) =>
  width ? `${key}.${width}${framed ? '.framed' : ''}.webp` : `${key}.webp`;
const hashOf = (bytes: Buffer) => hash('sha256', bytes).slice(0, 32);

export type PublicPicture = typeof media.$inferInsert;

/**
 * Stores a catalogue picture under its content, so storing it again changes nothing. Pass the
 * result to `registerPictures` in the transaction that uses it.
 */
export async function storePublicPicture(
  files: FileStore,
  source: Buffer | EncodedPicture,
): Promise<PublicPicture> {
  const { webp, blurhash } = Buffer.isBuffer(source)
    ? await (
        await encoder()
      ).encodePicture(source, { formats: ['jpeg', 'png', 'webp'], patient: true })
    : source;
  const key = hashOf(webp);
  await files.write(fileName(key), webp);
  return { key, contentHash: key, blurhash, isPublic: true };
}

export async function registerPictures(tx: Sql, pictures: PublicPicture[]): Promise<void> {
  const batch = 1000;
  for (let start = 0; start < pictures.length; start += batch) {
    await tx
      .insert(media)
      .values(pictures.slice(start, start + batch))
      .onConflictDoNothing();
  }
}

/** An upload's key is random: it must not be found by guessing what the picture shows. */
export async function storeUpload(
  { db, files }: Storage,
  bytes: Buffer,
  whose: Pick<typeof media.$inferInsert, 'uploadedBy' | 'uploadedFor'>,
) {
  const { webp, blurhash } = await (
    await encoder()
  ).encodePicture(bytes, { formats: ['jpeg', 'png'], patient: false });
  const key = randomBytes(16).toString('hex');
  // The row comes first, so that a crash cannot leave a file that nothing will ever delete.
  await db.sql.insert(media).values({
    key,
    contentHash: hashOf(webp),
    blurhash,
    isPublic: false,
    ...whose,
    discardAt: new Date(now() + DAY),
  });
  await files.write(fileName(key), webp);
  await files.flush();
  return key;
}

async function makeCopy(files: FileStore, key: string, width: number, framed: boolean) {
  const name = fileName(key, width, framed);
  const stored = await files.read(name);
  if (stored) return stored;
  const { framePicture, resizePicture } = await encoder();
  const resized = await resizeInTurn(async () => {
    const full = await files.read(fileName(key));
    return full && resizePicture(framed ? await framePicture(full, width) : full, width);
  });
  // A folder that cannot be written is logged by the store; the picture is still worth showing.
  if (resized) await files.write(name, resized).catch(() => undefined);
  return resized;
}

const underway = new WeakMap<FileStore, Map<string, Promise<Buffer | undefined>>>();

/** Each width is made on first request and kept. Requests that come meanwhile share the work. */
export function readPicture(files: FileStore, key: string, wantedWidth?: number, framed = false) {
  if (!wantedWidth) return files.read(fileName(key));
  const width = nearestPictureWidth(wantedWidth);
  const name = fileName(key, width, framed);
  const copies = underway.get(files) ?? new Map<string, Promise<Buffer | undefined>>();
  const copy =
    copies.get(name) ?? makeCopy(files, key, width, framed).finally(() => copies.delete(name));
  underway.set(files, copies.set(name, copy));
  return copy;
}

const PREVIEW_WIDTH = 800;

/** For a chat app's preview of a link. Those ask once and keep it, so it is not stored. */
export async function readPreview(files: FileStore, key: string) {
  const framed = await readPicture(files, key, PREVIEW_WIDTH, true);
  return framed && resizeInTurn(async () => (await encoder()).asJpeg(framed));
}

export async function discardUnusedUploads({ db, files }: Storage): Promise<void> {
  const due = db.sql
    .select({ key: media.key })
    .from(media)
    .where(lte(media.discardAt, nowDate()))
    .limit(500)
    .for('update', { skipLocked: true });
  const gone = await db.sql.delete(media).where(inArray(media.key, due)).returning();
  for (const { key } of gone) {
    const copies = PICTURE_WIDTHS.flatMap((w) => [fileName(key, w), fileName(key, w, true)]);
    await Promise.all([fileName(key), ...copies].map((name) => files.remove(name)));
  }
}
