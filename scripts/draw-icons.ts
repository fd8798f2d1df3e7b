// Draws the app's icon, splash mark and notification glyph into app/assets.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const page = '#1C1410';
const action = '#E8845C';
const cream = '#F5F0EB';

/** The outline of two crossed squares, with its tips at `radius`. */
function star(radius: number, paint: string): string {
  const notch = (radius * Math.cos(Math.PI / 4)) / Math.cos(Math.PI / 8);
  const points = Array.from({ length: 16 }, (_, index) => {
    const reach = index % 2 === 0 ? radius : notch;
    const angle = (index * Math.PI) / 8;
    return `${reach * Math.cos(angle)},${reach * Math.sin(angle)}`;
  });
  return `<polygon points="${points.join(' ')}" ${paint}/>`;
}

const mark = (radius: number) =>
  star(radius, `fill="none" stroke="${action}" stroke-width="${radius / 14}"`) +
  star(radius * 0.68, `fill="${action}"`) +
  star(radius * 0.26, `fill="${cream}"`);

function draw(name: string, size: number, shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${shapes}</svg>`;
  return sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
}

await draw(
  'icon',
  1024,
  `<rect x="-50" y="-50" width="100" height="100" fill="${page}"/>${mark(36)}`,
);
// Android may mask anything outside the middle 61% of an adaptive icon.
await draw('mark', 1024, mark(27));
await draw('notification', 96, star(44, 'fill="#fff"'));
