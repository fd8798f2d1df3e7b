import { flood, line, painted, shade, type Point } from './canvas';
import { range } from './lists';
import { noise, seededRandom, type Random } from './random';

/** A grey texture, to be tinted by a material's colour. */
function grey(name: string, size: number, level: (x: number, y: number, random: Random) => number) {
  return () =>
    painted(name, [size, size], (pen) => {
      const random = seededRandom(1);
      flood(pen, '#fff');
      shade(pen, (x, y) => level(x, y, random));
    });
}

export const linenWeave = grey(
  'linen',
  512,
  (x, y, random) =>
    0.9 +
    0.1 * noise(x / 1.7, y / 12) +
    0.1 * noise(x / 12, y / 1.7, 3.3) +
    0.08 * (random() - 0.5),
);

export const velvetNap = grey(
  'velvet',
  512,
  (x, y, random) =>
    0.88 + 0.13 * noise(x / 70, y / 110) + 0.06 * noise(x / 17, y / 30) + 0.04 * (random() - 0.5),
);

export const chenilleTufts = grey(
  'chenille',
  512,
  (x, y) => 0.88 + 0.3 * noise(x / 5.3, y / 2.3) + 0.07 * noise(x / 40, y / 40),
);

export const leatherHide = grey(
  'leather',
  512,
  (x, y) =>
    0.87 +
    0.13 * noise(x / 90, y / 70) +
    0.07 * noise(x / 19, y / 19) +
    0.05 * noise(x / 2.3, y / 2.3),
);

export const plaster = grey(
  'plaster',
  512,
  (x, y) => 0.975 + 0.018 * noise(x / 80, y / 80) + 0.012 * noise(x / 17, y / 17),
);

function grain(x: number, y: number, board: number): number {
  const rings = Math.sin(y * 0.45 + 13 * noise(x / 260, y / 42, board));
  return (
    0.09 * noise(x / 70, y / 1.6, board) + 0.04 * rings + 0.11 * noise(x / 260, y / 25, board + 4)
  );
}

export const woodGrain = grey('wood', 768, (x, y) => 0.87 + grain(x, y, 1.5));

export const floorboards = grey('floorboards', 1024, (x, y) => {
  const row = Math.floor(y / 64);
  const along = x + row * 317;
  const board = row * 3.7 + Math.floor(along / 700) * 11.3;
  const joint = y % 64 < 1 || along % 700 < 1 ? 0.7 : 1;
  return (0.88 + 0.7 * grain(x, y * 1.4, board) + 0.1 * noise(board, board * 0.7)) * joint;
});

export function marbleVeins(ground: string, vein: string) {
  return painted(`marble ${ground}`, [1024, 1024], (pen) => {
    const random = seededRandom(4);
    flood(pen, ground);
    shade(pen, (x, y) => 0.97 + 0.06 * noise((x + y) / 150, (x - y) / 60));
    for (const index of range(30)) {
      const [start, slope] = [random() * 2000 - 700, 0.3 + random() * 0.8];
      const points = range(200).map((step): Point => [
        step * 5.2,
        start +
          step * 5.2 * slope +
          190 * noise(step / 40, index + 0.3) +
          30 * noise(step / 7, index + 0.6),
      ]);
      pen.globalAlpha = 0.07;
      line(pen, points, vein, 4 + random() * 16);
      pen.globalAlpha = 0.15 + random() * 0.55;
      line(pen, points, vein, 0.5 + random() ** 3 * 3.5);
    }
  });
}
