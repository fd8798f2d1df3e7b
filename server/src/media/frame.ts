import { FRAME_RATIO } from '@showroom/domain/pictures';
import sharp from 'sharp';

/** A picture this near the frame's shape fills it with no loss that the eye would notice. */
const NEAR_ENOUGH = 0.01;
const SAMPLE = 48;
/** By channel, a factor and an offset: towards the warm dark of the app's cards. */
const DIMMED: [number[], number[]] = [
  [0.3, 0.26, 0.22],
  [24, 17, 12],
];
/** Levels of 255: how light and grey a studio's paper is, and how far a pixel may stray from it. */
const PAPER = { darkest: 190, tint: 24, stray: 12 };

/** The colour of the two edges that will meet the backdrop, if they are a studio's plain paper. */
async function paperOf(picture: Buffer, tall: boolean) {
  const pixels = await sharp(picture)
    .resize(SAMPLE, SAMPLE, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  const edge = Array.from({ length: 2 * SAMPLE }, (_, at) => {
    const [along, side] = [at >> 1, (at % 2) * (SAMPLE - 1)];
    return 3 * (tall ? along * SAMPLE + side : side * SAMPLE + along);
  });
  const levels = (channel: number) => edge.map((at) => pixels[at + channel] ?? 0);
  const median = (channel: number) => levels(channel).sort((a, b) => a - b)[SAMPLE] ?? 0;
  const [r, g, b] = [median(0), median(1), median(2)];
  const strays = levels(1).filter((level) => Math.abs(level - g) > PAPER.stray).length;
  const [least, most] = [Math.min(r, g, b), Math.max(r, g, b)];
  const plain = strays < edge.length / 4 && least >= PAPER.darkest && most - least <= PAPER.tint;
  return plain ? { r, g, b } : undefined;
}

/**
 * The whole picture in the catalogue's one frame, at most `widest` wide. A studio shot stands on
 * more of its own paper; anything else on a dim, blurred copy of itself.
 */
export async function framePicture(webp: Buffer, widest: number): Promise<Buffer> {
  const source = await sharp(webp).metadata();
  const shape = source.width / source.height / FRAME_RATIO;
  if (Math.abs(shape - 1) <= NEAR_ENOUGH) return webp;

  const width = Math.min(widest, Math.ceil(Math.max(source.width, source.height * FRAME_RATIO)));
  const height = Math.ceil(width / FRAME_RATIO);
  const input = await sharp(webp)
    .resize(width, height, { fit: 'inside' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const background = await paperOf(input, shape < 1);
  const backdrop = background
    ? sharp({ create: { width, height, channels: 3, background } })
    : sharp(
        await sharp(input)
          .resize(SAMPLE, SAMPLE)
          .blur(5)
          .linear(...DIMMED)
          .toBuffer(),
      ).resize(width, height);
  return backdrop.composite([{ input }]).removeAlpha().webp({ quality: 82 }).toBuffer();
}
