import sharp from 'sharp';
import { expect, it } from 'vitest';
import { useShop } from '../../__tests__/harness';

const shop = useShop();

/** Uploads a blue piece with a red border, on a margin of studio paper, and asks for it framed. */
async function framed(width, height, margin = 0) {
  const edge = Math.ceil(Math.min(width, height) / 10);
  const inner = { width: width - 2 * (margin + edge), height: height - 2 * (margin + edge) };
  const around = (side, background) => ({
    top: side,
    bottom: side,
    left: side,
    right: side,
    background,
  });
  const piece = sharp({ create: { ...inner, channels: 3, background: 'blue' } }).extend(
    around(edge, 'red'),
  );
  const photo = sharp(await piece.png().toBuffer()).extend(around(margin, '#f4f4f4'));
  const { key } = (await shop.staff.upload(await photo.png().toBuffer())).body;
  const picture = sharp(await shop.staff.get(`/media/${key}?w=400&framed=true`));
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const at = (x, y) => [...data.subarray(3 * (y * info.width + x)).subarray(0, 3)];
  return { key, size: [info.width, info.height], at };
}

const isRed = ([red, , blue]) => red > 200 && blue < 60;

it('shows a tall picture to its top and bottom edges, on a dimmer backdrop', async () => {
  const { size, at, key } = await framed(600, 900);
  expect(size).toEqual([400, 300]);
  expect([at(200, 4), at(200, 295), at(104, 150), at(295, 150)].every(isRed)).toBe(true);
  expect(Math.max(...at(50, 150))).toBeLessThan(130);
  expect((await sharp(await shop.staff.get(`/media/${key}?w=400`)).metadata()).height).toBe(600);
});

it('shows a wide picture to both ends', async () => {
  const { size, at } = await framed(1500, 500);
  expect(size).toEqual([400, 300]);
  expect([at(4, 150), at(395, 150)].every(isRed)).toBe(true);
});

it('carries a studio’s paper on to the edge of the frame', async () => {
  const { at } = await framed(800, 800, 80);
  for (const level of at(5, 150)) expect(Math.abs(level - 0xf4)).toBeLessThan(5);
});

it('never enlarges, and takes a sliver', async () => {
  expect((await framed(60, 90)).size).toEqual([120, 90]);
  expect((await framed(4, 3000)).size).toEqual([400, 300]);
});
