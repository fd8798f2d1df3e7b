import { LIMITS } from '@showroom/domain/limits';
import { encode as toBlurhash } from 'blurhash';
import sharp, { type Sharp } from 'sharp';
import { logFailure } from '../log';
import { Refusal } from '../refusal';
import { encodeInTurn, tooBusy } from './turns';

export { framePicture } from './frame';

// Each picture is worked on once, so a cache would only hold memory.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

// Nearly all that WebP allows, so that a long screenshot of a receipt keeps its width.
const LARGEST = { width: 1600, height: 16_000 };
const CARD = { width: 400, bytes: 40_000 };

export interface EncodedPicture {
  webp: Buffer;
  blurhash: string;
}

function unreadable(): never {
  throw new Refusal('unsupported_media', 'The file is not a whole JPEG or PNG picture');
}

/** A want of memory is the shop's trouble, not the picture's. libvips says which only in words. */
function undecoded(error: Error): never {
  if (!/memory|alloc|unable to create thread/i.test(error.message)) unreadable();
  logFailure(error);
  throw tooBusy();
}

/** Decodes and re-encodes, which drops location data and anything else hidden in the file. */
export async function encodePicture(
  bytes: Buffer,
  { formats, patient }: { formats: string[]; patient: boolean },
): Promise<EncodedPicture> {
  if (bytes.length === 0) unreadable();
  const picture = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await picture.metadata().catch(undecoded);
  if (!formats.includes(format)) unreadable();
  if (width * height > LIMITS.uploadPixels) {
    throw new Refusal('too_large', 'The picture has more than 50 megapixels');
  }
  return encodeInTurn({ pixels: width * height, patient }, () =>
    reencode(picture).catch(undecoded),
  );
}

async function reencode(picture: Sharp): Promise<EncodedPicture> {
  const webp = await picture
    .autoOrient()
    .resize({ ...LARGEST, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
  const pixels = await sharp(webp).resize(24, 18, { fit: 'fill' }).ensureAlpha().raw().toBuffer();
  return { webp, blurhash: toBlurhash(new Uint8ClampedArray(pixels), 24, 18, 4, 3) };
}

/** Never enlarges. A busy pattern at card size gives up quality until it is light enough. */
export async function resizePicture(webp: Buffer, width: number, quality = 76): Promise<Buffer> {
  const picture = sharp(webp);
  if (width > CARD.width && (await picture.metadata()).width <= width) return webp;
  const resized = await picture
    .resize({ width, withoutEnlargement: true })
    .webp({ quality })
    .toBuffer();
  const tooHeavy = width <= CARD.width && resized.length >= CARD.bytes && quality > 20;
  return tooHeavy ? resizePicture(webp, width, quality - 14) : resized;
}

export const asJpeg = (picture: Buffer) => sharp(picture).jpeg({ quality: 78 }).toBuffer();
